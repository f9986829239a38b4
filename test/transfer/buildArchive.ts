import {deflateSync, strToU8} from 'fflate';
import {computeCrc32} from '../../src/transfer/zip/crc32';

/** An entry whose header fields can contradict its content. */
export interface EntryInput {
  name: string | Uint8Array;
  content: Uint8Array;
  flags?: number;
  method?: number;
  /** Replaces the deflated `content`. */
  data?: Uint8Array;
  sizeBytes?: number;
  crc32?: number;
  extraFields?: Uint8Array;
  usesZip64?: boolean;
}

export const DATA_DESCRIPTOR_FLAG = 0x0008;
const ZIP64_PLACEHOLDER = 0xffffffff;

/** Little-endian integers. */
export function encodeIntegers(byteCount: 2 | 4 | 8, ...values: number[]): Buffer {
  return Buffer.concat(
    values.map(value => {
      const bytes = Buffer.alloc(8);
      bytes.writeUIntLE(value, 0, 6);
      return bytes.subarray(0, byteCount);
    }),
  );
}

function encodeEntry(entry: EntryInput, offset: number) {
  const {content, flags = 0, method = 8, usesZip64} = entry;
  const {data = deflateSync(content), sizeBytes = content.length} = entry;
  const {crc32 = computeCrc32(content), extraFields = new Uint8Array(0)} = entry;
  const name = typeof entry.name === 'string' ? strToU8(entry.name) : entry.name;
  const versionToDate = encodeIntegers(2, 20, flags, method, 0, 0);
  const crcAndSizes = encodeIntegers(4, crc32, data.length, sizeBytes);
  const hasDescriptor = (flags & DATA_DESCRIPTOR_FLAG) !== 0;
  const localRecord = Buffer.concat([
    encodeIntegers(4, 0x04034b50),
    versionToDate,
    hasDescriptor ? Buffer.alloc(12) : crcAndSizes,
    encodeIntegers(2, name.length, 0),
    name,
    data,
    ...(hasDescriptor ? [encodeIntegers(4, 0x08074b50), crcAndSizes] : []),
  ]);
  const directoryFields = usesZip64
    ? Buffer.concat([encodeIntegers(2, 1, 16), encodeIntegers(8, sizeBytes, data.length)])
    : extraFields;
  const directoryHeader = Buffer.concat([
    encodeIntegers(4, 0x02014b50),
    encodeIntegers(2, 20),
    versionToDate,
    usesZip64 ? encodeIntegers(4, crc32, ZIP64_PLACEHOLDER, ZIP64_PLACEHOLDER) : crcAndSizes,
    encodeIntegers(2, name.length, directoryFields.length, 0, 0, 0),
    encodeIntegers(4, 0, offset),
    name,
    directoryFields,
  ]);
  return {localRecord, directoryHeader};
}

export function buildArchive(entries: EntryInput[], comment = ''): Uint8Array {
  let offset = 0;
  const encodedEntries = entries.map(entry => {
    const encodedEntry = encodeEntry(entry, offset);
    offset += encodedEntry.localRecord.length;
    return encodedEntry;
  });
  const directory = Buffer.concat(encodedEntries.map(entry => entry.directoryHeader));
  return new Uint8Array(
    Buffer.concat([
      ...encodedEntries.map(entry => entry.localRecord),
      directory,
      encodeIntegers(4, 0x06054b50, 0),
      encodeIntegers(2, entries.length, entries.length),
      encodeIntegers(4, directory.length, offset),
      encodeIntegers(2, comment.length),
      strToU8(comment),
    ]),
  );
}
