/** Text types of Annex IC, Appendix 1, and the code pages of its chapter 4. */
import {createSinglebyteDecoder} from '@exodus/bytes/single-byte.js';

const LATIN_1_CODE_PAGE = 1;

export const ENCODING_BY_CODE_PAGE: Readonly<Record<number, string>> = {
  1: 'iso-8859-1',
  2: 'iso-8859-2',
  3: 'iso-8859-3',
  5: 'iso-8859-5',
  7: 'iso-8859-7',
  9: 'iso-8859-9',
  13: 'iso-8859-13',
  15: 'iso-8859-15',
  16: 'iso-8859-16',
  80: 'koi8-r',
  85: 'koi8-u',
};

/** Everything outside the printable ranges: the C0 controls, DEL and the C1 controls. */
const CONTROL_CHARACTERS = /[^ -~\u00a0-\uffff]/g;

type TextDecode = (bytes: Uint8Array) => string;
export type TextReader = (bytes: Uint8Array, offset: number, byteCount: number) => string;

const decoderByCodePage: Record<number, TextDecode> = {};

/** An unlisted `codePage` is read as Latin-1. An unassigned byte becomes U+FFFD. */
function getDecoder(codePage: number): TextDecode {
  decoderByCodePage[codePage] ??= createSinglebyteDecoder(
    ENCODING_BY_CODE_PAGE[codePage] ?? ENCODING_BY_CODE_PAGE[LATIN_1_CODE_PAGE],
    true,
  );
  return decoderByCodePage[codePage];
}

function isPadding(byte: number): boolean {
  return byte <= 0x20 || byte === 0xff;
}

function decodeText(bytes: Uint8Array, start: number, end: number, codePage: number): string {
  while (start < end && isPadding(bytes[start])) {
    start += 1;
  }
  while (end > start && isPadding(bytes[end - 1])) {
    end -= 1;
  }
  return getDecoder(codePage)(bytes.subarray(start, end)).replace(CONTROL_CHARACTERS, '');
}

/** IA5String: text without a code page byte. */
export function readAsciiText(bytes: Uint8Array, offset: number, byteCount: number): string {
  return decodeText(bytes, offset, offset + byteCount, LATIN_1_CODE_PAGE);
}

/** A code page byte followed by text; `byteCount` includes the code page byte. */
export function readCodePageText(bytes: Uint8Array, offset: number, byteCount: number): string {
  return decodeText(bytes, offset + 1, offset + byteCount, bytes[offset]);
}

function hasEqualBytes(bytes: Uint8Array, first: number, second: number, count: number): boolean {
  const end = first + count;
  while (first < end && bytes[first] === bytes[second]) {
    first += 1;
    second += 1;
  }
  return first === end;
}

/**
 * Reads fields of `byteCount` bytes with `readText`, and reuses the last result while the bytes
 * repeat. Consecutive records mostly name the same vehicle.
 */
export function createCachedTextReader(
  bytes: Uint8Array,
  byteCount: number,
  readText: TextReader,
): (offset: number) => string {
  let cachedOffset = -1;
  let cachedText = '';
  return offset => {
    if (cachedOffset < 0 || !hasEqualBytes(bytes, offset, cachedOffset, byteCount)) {
      cachedOffset = offset;
      cachedText = readText(bytes, offset, byteCount);
    }
    return cachedText;
  };
}
