/** Numeric types of Annex IC, Appendix 1. Integers are big-endian. */
import type {EpochSecond} from './types';

export const SECONDS_PER_DAY = 86_400;

const UNSET_TIME = 0xffffffff;
const UNSET_ODOMETER = 0xffffff;

export function readUint16(bytes: Uint8Array, offset: number): number {
  return (bytes[offset] << 8) | bytes[offset + 1];
}

function readUint24(bytes: Uint8Array, offset: number): number {
  return (bytes[offset] << 16) | (bytes[offset + 1] << 8) | bytes[offset + 2];
}

/** TimeReal (2.162): 4 bytes of seconds since 1970. Null if all bits are equal. */
export function readTime(bytes: Uint8Array, offset: number): EpochSecond | null {
  const seconds =
    bytes[offset] * 0x1000000 +
    ((bytes[offset + 1] << 16) | (bytes[offset + 2] << 8) | bytes[offset + 3]);
  return seconds === 0 || seconds === UNSET_TIME ? null : seconds;
}

/** OdometerShort (2.113): 3 bytes of kilometres. Null if not set. */
export function readOdometer(bytes: Uint8Array, offset: number): number | null {
  const kilometres = readUint24(bytes, offset);
  return kilometres === UNSET_ODOMETER ? null : kilometres;
}

/** BCDString (2.7) of 2 bytes: four decimal digits. */
export function readBcd16(bytes: Uint8Array, offset: number): number {
  const high = bytes[offset];
  const low = bytes[offset + 1];
  return (high >> 4) * 1000 + (high & 0xf) * 100 + (low >> 4) * 10 + (low & 0xf);
}

/**
 * One half of GeoCoordinates (2.76): a signed 24-bit ±DDDMM.M × 10, as decimal degrees.
 * Null beyond ±`maxDegrees`, which includes the "unknown" value 0x7FFFFF.
 */
export function readCoordinate(
  bytes: Uint8Array,
  offset: number,
  maxDegrees: number,
): number | null {
  const value = (readUint24(bytes, offset) << 8) >> 8;
  const magnitude = value < 0 ? -value : value;
  const minuteTenths = magnitude % 1000;
  const degrees = (magnitude - minuteTenths) / 1000 + minuteTenths / 600;
  if (degrees > maxDegrees) {
    return null;
  }
  return value < 0 ? -degrees : degrees;
}
