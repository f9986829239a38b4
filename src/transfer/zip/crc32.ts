import {ZipPassThrough} from 'fflate';

/** Unsigned. fflate exposes its CRC-32 only as the `crc` of a finished ZIP stream. */
export function computeCrc32(bytes: Uint8Array): number {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc >>> 0;
}
