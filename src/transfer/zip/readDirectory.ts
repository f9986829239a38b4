/**
 * The central directory of a ZIP archive (PKWARE APPNOTE 4.3.12 to 4.3.16, little-endian). fflate's
 * own reader reports neither the encryption flag nor the CRC-32 of an entry.
 *
 * End record: entry count 10+2, directory offset 16+4. ZIP64 end record: 32+8 and 48+8.
 * Directory header: flags 8+2, method 10+2, CRC-32 16+4, compressed size 20+4, size 24+4, lengths of
 * name 28+2, extra fields 30+2 and comment 32+2, local header offset 42+4, name 46.
 */
import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {MAX_ARCHIVE_ENTRY_COUNT} from '../limits';

const END_RECORD_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const END_RECORD_BYTES = 22;
const ZIP64_LOCATOR_BYTES = 20;
const DIRECTORY_HEADER_BYTES = 46;
const MAX_COMMENT_BYTES = 0xffff;
const ENCRYPTION_FLAG = 0x0001;
const ZIP64_FIELD_ID = 0x0001;
/** The value of a 32-bit field whose real value is in the ZIP64 extra field. */
const ZIP64_PLACEHOLDER = 0xffffffff;
/** The UTF-8 form of a name in a legacy code page: version 0+1, CRC-32 1+4, name 5. */
const UNICODE_PATH_FIELD_ID = 0x7075;
const UNICODE_PATH_OFFSET = 5;

export interface ZipEntry {
  /** With `/` as the separator. A byte that is not UTF-8 becomes U+FFFD. */
  path: string;
  isEncrypted: boolean;
  compressionMethod: number;
  crc32: number;
  compressedBytes: number;
  /** As the directory claims it. */
  sizeBytes: number;
  localHeaderOffset: number;
}

export type DirectoryResult =
  | {entries: ZipEntry[]; errorCode?: never}
  | {entries?: never; errorCode: 'corruptArchive' | 'tooManyEntries'};

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

function findEndRecordOffset(view: DataView): number {
  const lastOffset = view.byteLength - END_RECORD_BYTES;
  for (let offset = lastOffset; offset >= Math.max(0, lastOffset - MAX_COMMENT_BYTES); offset--) {
    if (view.getUint32(offset, true) === END_RECORD_SIGNATURE) {
      return offset;
    }
  }
  throw new RangeError('The archive has no end of central directory record');
}

function readEndRecord(view: DataView): {entryCount: number; directoryOffset: number} {
  const offset = findEndRecordOffset(view);
  const locatorOffset = offset - ZIP64_LOCATOR_BYTES;
  if (locatorOffset >= 0 && view.getUint32(locatorOffset, true) === ZIP64_LOCATOR_SIGNATURE) {
    const zip64Offset = readUint64(view, locatorOffset + 8);
    return {
      entryCount: readUint64(view, zip64Offset + 32),
      directoryOffset: readUint64(view, zip64Offset + 48),
    };
  }
  return {
    entryCount: view.getUint16(offset + 10, true),
    directoryOffset: view.getUint32(offset + 16, true),
  };
}

/** Extra field: identifier 0+2, value length 2+2, value. */
function findExtraField(fields: Uint8Array, fieldId: number): Uint8Array | null {
  const view = createDataView(fields);
  let offset = 0;
  while (offset + 4 <= fields.length) {
    const endOffset = offset + 4 + view.getUint16(offset + 2, true);
    if (view.getUint16(offset, true) === fieldId) {
      return fields.subarray(offset + 4, endOffset);
    }
    offset = endOffset;
  }
  return null;
}

/** The ZIP64 field holds one 64-bit value for each placeholder among `values`, in their order. */
function resolveZip64Values(values: number[], extraFields: Uint8Array): number[] {
  const field = findExtraField(extraFields, ZIP64_FIELD_ID);
  let valueIndex = 0;
  return values.map(value =>
    field && value === ZIP64_PLACEHOLDER
      ? readUint64(createDataView(field), 8 * valueIndex++)
      : value,
  );
}

function readHeader(header: Uint8Array): {entry: ZipEntry; headerBytes: number} {
  const view = createDataView(header);
  if (view.getUint32(0, true) !== DIRECTORY_HEADER_SIGNATURE) {
    throw new RangeError('A directory offset does not point to a directory header');
  }
  const nameEnd = DIRECTORY_HEADER_BYTES + view.getUint16(28, true);
  const extraEnd = nameEnd + view.getUint16(30, true);
  const extraFields = header.subarray(nameEnd, extraEnd);
  const nameBytes =
    findExtraField(extraFields, UNICODE_PATH_FIELD_ID)?.subarray(UNICODE_PATH_OFFSET) ??
    header.subarray(DIRECTORY_HEADER_BYTES, nameEnd);
  const [sizeBytes, compressedBytes, localHeaderOffset] = resolveZip64Values(
    [24, 20, 42].map(offset => view.getUint32(offset, true)),
    extraFields,
  );
  return {
    entry: {
      // Windows PowerShell writes backslashes.
      path: utf8toStringLoose(nameBytes).replaceAll('\\', '/'),
      isEncrypted: (view.getUint16(8, true) & ENCRYPTION_FLAG) !== 0,
      compressionMethod: view.getUint16(10, true),
      crc32: view.getUint32(16, true),
      compressedBytes,
      sizeBytes,
      localHeaderOffset,
    },
    headerBytes: extraEnd + view.getUint16(32, true),
  };
}

function readEntries(archive: Uint8Array): DirectoryResult {
  const {entryCount, directoryOffset} = readEndRecord(createDataView(archive));
  if (entryCount > MAX_ARCHIVE_ENTRY_COUNT) {
    return {errorCode: 'tooManyEntries'};
  }
  const entries: ZipEntry[] = [];
  let offset = directoryOffset;
  while (entries.length < entryCount) {
    const {entry, headerBytes} = readHeader(archive.subarray(offset));
    entries.push(entry);
    offset += headerBytes;
  }
  // Entries that share their data would multiply the work that one archive can cause.
  const dataBytes = entries.reduce((sum, entry) => sum + entry.compressedBytes, 0);
  return dataBytes > directoryOffset ? {errorCode: 'corruptArchive'} : {entries};
}

/** Lists the entries of `archive` without inflating any. It never throws. */
export function readDirectory(archive: Uint8Array): DirectoryResult {
  try {
    return readEntries(archive);
  } catch {
    // DataView throws a RangeError for every offset outside the archive.
    return {errorCode: 'corruptArchive'};
  }
}
