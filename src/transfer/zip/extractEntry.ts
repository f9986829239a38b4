/**
 * Local header (PKWARE APPNOTE 4.3.7): lengths of name 26+2 and extra fields 28+2, name 30. Its
 * sizes and CRC-32 are zero if a data descriptor follows, so those of the directory are used.
 */
import {Inflate} from 'fflate';
import {MAX_CARD_FILE_BYTES} from '../../card/limits';
import {computeCrc32} from './crc32';
import {createDataView, type ZipEntry} from './readDirectory';

const STORED_METHOD = 0;
export const DEFLATE_METHOD = 8;
const LOCAL_HEADER_BYTES = 30;
/** One byte of a DEFLATE stream yields at most this many bytes. */
const MAX_DEFLATE_RATIO = 1032;
const MIN_CHUNK_BYTES = 16;

type UnsupportedEntryCode = 'encryptedArchive' | 'unsupportedCompression';

export type ExtractionResult =
  | {bytes: Uint8Array; errorCode?: never}
  | {bytes?: never; errorCode: UnsupportedEntryCode | 'fileTooLarge' | 'corruptEntry'};

export function findUnsupportedFeature(entry: ZipEntry): UnsupportedEntryCode | null {
  if (entry.isEncrypted) {
    return 'encryptedArchive';
  }
  const isSupported = [STORED_METHOD, DEFLATE_METHOD].includes(entry.compressionMethod);
  return isSupported ? null : 'unsupportedCompression';
}

function getEntryData(archive: Uint8Array, entry: ZipEntry): Uint8Array {
  const header = createDataView(archive.subarray(entry.localHeaderOffset));
  const headerBytes = LOCAL_HEADER_BYTES + header.getUint16(26, true) + header.getUint16(28, true);
  const startOffset = entry.localHeaderOffset + headerBytes;
  return archive.subarray(startOffset, startOffset + entry.compressedBytes);
}

/**
 * Throws as soon as `data` yields more than `sizeBytes`. fflate cannot be interrupted within a
 * chunk, so each chunk is too short to take the output past MAX_CARD_FILE_BYTES.
 */
function inflateData(data: Uint8Array, sizeBytes: number): Uint8Array {
  // No encoder expands its input this much, and fflate copies surplus input on every push.
  if (data.length > sizeBytes * 1.25 + 1024) {
    throw new RangeError(`${data.length} compressed bytes are too many for sizeBytes ${sizeBytes}`);
  }
  const output = new Uint8Array(sizeBytes);
  let outputLength = 0;
  const stream = new Inflate(chunk => {
    // `set` throws a RangeError if the chunk does not fit.
    output.set(chunk, outputLength);
    outputLength += chunk.length;
  });
  let offset = 0;
  while (offset < data.length) {
    const chunkBytes = Math.floor((MAX_CARD_FILE_BYTES - outputLength) / MAX_DEFLATE_RATIO);
    const endOffset = offset + Math.max(chunkBytes, MIN_CHUNK_BYTES);
    stream.push(data.subarray(offset, endOffset), endOffset >= data.length);
    offset = endOffset;
  }
  return output.subarray(0, outputLength);
}

/** Returns the content of `entry` only if its size and CRC-32 match the directory. */
export function extractEntry(archive: Uint8Array, entry: ZipEntry): ExtractionResult {
  const unsupportedFeature = findUnsupportedFeature(entry);
  if (unsupportedFeature) {
    return {errorCode: unsupportedFeature};
  }
  if (entry.sizeBytes > MAX_CARD_FILE_BYTES) {
    return {errorCode: 'fileTooLarge'};
  }
  try {
    const data = getEntryData(archive, entry);
    const isStored = entry.compressionMethod === STORED_METHOD;
    const bytes = isStored ? data : inflateData(data, entry.sizeBytes);
    const isIntact = bytes.length === entry.sizeBytes && computeCrc32(bytes) === entry.crc32;
    return isIntact ? {bytes} : {errorCode: 'corruptEntry'};
  } catch {
    return {errorCode: 'corruptEntry'};
  }
}
