/**
 * The structure that the cyclic record files share (Annex IC, Appendix 2, 4.2): an optional index
 * of the newest record, then records of one size. A record whose time is not set is empty.
 */
import type {ElementaryFile} from '../blocks';
import {readTime, readUint16} from '../primitives';
import type {EpochSecond} from '../types';

export interface RecordLayout {
  /** The size of the newest record's index; 0 if the file has none. */
  pointerBytes: 0 | 1 | 2;
  recordBytes: number;
  /** The offset of the record's time within the record. */
  timeOffset: number;
}

/** Returns null to skip the record at `offset`. */
type RecordDecoder<T> = (offset: number, timeSeconds: EpochSecond) => T | null;

function getOldestIndex(bytes: Uint8Array, {pointerBytes}: RecordLayout): number {
  if (pointerBytes === 0 || bytes.length < pointerBytes) {
    return 0;
  }
  return (pointerBytes === 1 ? bytes[0] : readUint16(bytes, 0)) + 1;
}

/** Decodes the complete, non-empty records of `file` in the order in which they were written. */
export function readRecords<T>(
  file: ElementaryFile,
  layout: RecordLayout,
  decodeRecord: RecordDecoder<T>,
): T[] {
  const {bytes} = file;
  const {pointerBytes, recordBytes, timeOffset} = layout;
  const slotCount = Math.floor((file.declaredByteCount - pointerBytes) / recordBytes);
  const oldestIndex = getOldestIndex(bytes, layout);
  const lastOffset = bytes.length - recordBytes;
  const records: T[] = [];
  for (let index = oldestIndex; index < oldestIndex + slotCount; index++) {
    const offset = pointerBytes + (index % slotCount) * recordBytes;
    const timeSeconds = offset <= lastOffset ? readTime(bytes, offset + timeOffset) : null;
    if (timeSeconds === null) {
      continue;
    }
    const record = decodeRecord(offset, timeSeconds);
    if (record !== null) {
      records.push(record);
    }
  }
  return records;
}
