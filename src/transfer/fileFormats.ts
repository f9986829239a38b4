export type ForeignFormat = 'rar' | 'sevenZip' | 'gzip' | 'pdf';

export const FORMAT_HEADER_BYTES = 4;

/** No card file begins with any of these bytes. */
const SIGNATURES: [format: 'zip' | ForeignFormat, signature: number[]][] = [
  ['zip', [0x50, 0x4b, 0x03, 0x04]],
  // An archive without entries, and the first segment of a split archive.
  ['zip', [0x50, 0x4b, 0x05, 0x06]],
  ['zip', [0x50, 0x4b, 0x07, 0x08]],
  ['rar', [0x52, 0x61, 0x72, 0x21]],
  ['sevenZip', [0x37, 0x7a, 0xbc, 0xaf]],
  ['gzip', [0x1f, 0x8b]],
  ['pdf', [0x25, 0x50, 0x44, 0x46]],
];

/** Null if `header` has none of the signatures, in which case the card parser decides. */
export function detectFileFormat(header: Uint8Array): 'zip' | ForeignFormat | null {
  const match = SIGNATURES.find(([, signature]) =>
    signature.every((byte, index) => header[index] === byte),
  );
  return match?.[0] ?? null;
}
