/** Encoders for the primitive types. Each returns the bytes of one field. */
import {createSinglebyteEncoder} from '@exodus/bytes/single-byte.js';
import {NATION_CODES} from '../../../src/card/nations';
import {ENCODING_BY_CODE_PAGE} from '../../../src/card/text';
import type {NationCode} from '../../../src/card/types';

const SPACE = 0x20;
const UNKNOWN_COORDINATE = 0x7fffff;
const UNSET_ODOMETER = 0xffffff;
const CODE_PAGES = Object.keys(ENCODING_BY_CODE_PAGE).map(Number);
const NUMERIC_CODE_BY_NATION = new Map(
  Object.entries(NATION_CODES).map(([numericCode, nation]) => [nation, Number(numericCode)]),
);

/** Big-endian; a negative `value` is written as two's complement. */
export function encodeInteger(value: number, byteCount: number): number[] {
  return [value >>> 24, (value >> 16) & 0xff, (value >> 8) & 0xff, value & 0xff].slice(-byteCount);
}

export function encodeTime(seconds: number | null): number[] {
  return encodeInteger(seconds ?? 0, 4);
}

export function encodeOdometer(kilometres: number | null): number[] {
  return encodeInteger(kilometres ?? UNSET_ODOMETER, 3);
}

export function encodeBcd16(value: number): number[] {
  return encodeInteger(parseInt(String(value % 10_000), 16), 2);
}

export function encodeNation(nation: NationCode | null): number {
  const numericCode = nation === null ? 0 : NUMERIC_CODE_BY_NATION.get(nation);
  if (numericCode === undefined) {
    throw new RangeError(`nation ${nation} has no numeric code`);
  }
  return numericCode;
}

/** The card's resolution is a tenth of an arc minute. */
export function encodeCoordinate(degrees: number | null): number[] {
  if (degrees === null) {
    return encodeInteger(UNKNOWN_COORDINATE, 3);
  }
  const minuteTenths = Math.round(Math.abs(degrees) * 600);
  const magnitude = Math.floor(minuteTenths / 600) * 1000 + (minuteTenths % 600);
  return encodeInteger(Math.sign(degrees) * magnitude, 3);
}

function encodeCharacters(text: string, codePage: number): number[] {
  return Array.from(createSinglebyteEncoder(ENCODING_BY_CODE_PAGE[codePage])(text));
}

function findCodePage(text: string): number {
  for (const codePage of CODE_PAGES) {
    try {
      encodeCharacters(text, codePage);
      return codePage;
    } catch {
      // The encoder throws for a character that its code page lacks.
    }
  }
  throw new RangeError(`no code page has all characters of text "${text}"`);
}

/** Cut or padded with spaces to `byteCount`. */
export function encodeText(text: string, byteCount: number, codePage: number = 1): number[] {
  const bytes = encodeCharacters(text, codePage).slice(0, byteCount);
  return bytes.concat(new Array<number>(byteCount - bytes.length).fill(SPACE));
}

/** `byteCount` includes the code page byte. */
export function encodeCodePageText(
  text: string,
  byteCount: number,
  codePage: number = findCodePage(text),
): number[] {
  return [codePage, ...encodeText(text, byteCount - 1, codePage)];
}
