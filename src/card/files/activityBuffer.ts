/**
 * Finds the day records in the cyclic buffer of EF Driver_Activity_Data (see driverActivity.ts).
 *
 * Each record's length is stored twice: in its own header and in that of the next record. Where
 * the two disagree or bytes are missing, reading resumes at the next recognisable header.
 */
import {MINUTES_PER_DAY} from '../activityWord';
import type {ElementaryFile} from '../blocks';
import {readTime, readUint16, SECONDS_PER_DAY} from '../primitives';

export const DAY_HEADER_BYTES = 12;
const POINTER_BYTES = 4;
/** The length of a day with a change in every minute; bounds only the search for a header. */
const MAX_EXPECTED_RECORD_BYTES = DAY_HEADER_BYTES + 2 * MINUTES_PER_DAY;
/** Three words of "rest from 00:00" at the end of a record are unused buffer, not activities. */
const UNUSED_TAIL_BYTES = 6;

/** The buffer, rotated so that the oldest record is at offset 0 and no record wraps. */
interface RotatedBuffer {
  /** Bytes that a truncated file lacks are 0. */
  bytes: Uint8Array;
  /** The offset in the file's buffer that became offset 0. */
  origin: number;
  /** How many bytes of the file's buffer are present. */
  presentByteCount: number;
  /** -1 if the pointer lies outside the buffer. */
  newestOffset: number;
}

interface RecordSpan {
  start: number;
  end: number;
}

interface LocatedRecords extends Pick<RotatedBuffer, 'bytes'> {
  /** In write order. */
  spans: RecordSpan[];
  isDamaged: boolean;
}

function rotateBuffer(file: ElementaryFile): RotatedBuffer {
  const size = Math.max(0, file.declaredByteCount - POINTER_BYTES);
  const presentBytes = file.bytes.subarray(POINTER_BYTES);
  const oldestPointer = readUint16(file.bytes, 0);
  const newestPointer = readUint16(file.bytes, 2);
  const origin = oldestPointer < size ? oldestPointer : 0;
  const bytes = new Uint8Array(size);
  bytes.set(presentBytes.subarray(origin));
  bytes.set(presentBytes.subarray(0, origin), size - origin);
  return {
    bytes,
    origin,
    presentByteCount: presentBytes.length,
    newestOffset: newestPointer < size ? (newestPointer - origin + size) % size : -1,
  };
}

function isPresent(buffer: RotatedBuffer, start: number, byteCount: number): boolean {
  const size = buffer.bytes.length;
  return (
    start + byteCount <= size &&
    (buffer.presentByteCount === size ||
      ((buffer.origin + start) % size) + byteCount <= buffer.presentByteCount)
  );
}

function isReadableRecord(buffer: RotatedBuffer, start: number, length: number): boolean {
  return length >= DAY_HEADER_BYTES && length % 2 === 0 && isPresent(buffer, start, length);
}

function isExpectedLength(length: number): boolean {
  return length % 2 === 0 && length <= MAX_EXPECTED_RECORD_BYTES;
}

/** The offset of the first header after the one at `start`; null if there is none. */
function findNextHeader({bytes, newestOffset}: RotatedBuffer, start: number): number | null {
  // The bytes after the newest record are stale.
  const lastOffset = start < newestOffset ? newestOffset : bytes.length - DAY_HEADER_BYTES;
  const storedEnd = start + readUint16(bytes, start + 2);
  for (let offset = start + 1; offset <= lastOffset; offset++) {
    const dateSeconds = readTime(bytes, offset + 4);
    if (
      dateSeconds !== null &&
      dateSeconds % SECONDS_PER_DAY === 0 &&
      (offset === storedEnd || isExpectedLength(readUint16(bytes, offset))) &&
      isExpectedLength(readUint16(bytes, offset + 2)) &&
      readUint16(bytes, offset + 2) >= DAY_HEADER_BYTES
    ) {
      return offset;
    }
  }
  return null;
}

function isZeroFilled(bytes: Uint8Array, start: number, end: number): boolean {
  return bytes.subarray(start, end).every(byte => byte === 0);
}

/** No later header confirms the newest record's length, so its contents must. */
function isReadableNewestRecord(buffer: RotatedBuffer, start: number, length: number): boolean {
  const end = start + length;
  const hasUnusedTail =
    length >= DAY_HEADER_BYTES + UNUSED_TAIL_BYTES &&
    isZeroFilled(buffer.bytes, end - UNUSED_TAIL_BYTES, end);
  return isReadableRecord(buffer, start, length) && !hasUnusedTail;
}

/** The length of a record whose two stored lengths disagree; null if neither is credible. */
function recoverLength(buffer: RotatedBuffer, start: number, next: number | null): number | null {
  const {bytes} = buffer;
  const storedLength = readUint16(bytes, start + 2);
  const isNextHeaderCut = !isPresent(buffer, start + storedLength, DAY_HEADER_BYTES);
  if (next !== null && readUint16(bytes, next) === next - start) {
    return next - start;
  }
  return next === start + storedLength || isNextHeaderCut ? storedLength : null;
}

export function locateDayRecords(file: ElementaryFile): LocatedRecords {
  const buffer = rotateBuffer(file);
  const {bytes, newestOffset} = buffer;
  const spans: RecordSpan[] = [];
  if (newestOffset === 0 && isZeroFilled(bytes, 0, DAY_HEADER_BYTES)) {
    // The card has never been used.
    return {bytes, spans, isDamaged: false};
  }
  let isDamaged = buffer.origin !== readUint16(file.bytes, 0);
  let start: number | null = 0;
  while (start !== null && start !== newestOffset) {
    const storedLength = readUint16(bytes, start + 2);
    const end: number = start + storedLength;
    if (isReadableRecord(buffer, start, storedLength) && readUint16(bytes, end) === storedLength) {
      spans.push({start, end});
      start = end;
      continue;
    }
    const next = findNextHeader(buffer, start);
    const length = recoverLength(buffer, start, next);
    if (length !== null && isReadableRecord(buffer, start, length)) {
      spans.push({start, end: start + length});
    }
    // A wrong backward link alone loses nothing.
    isDamaged ||= next !== end;
    start = next;
  }
  const newestLength = readUint16(bytes, newestOffset + 2);
  if (start !== null && isReadableNewestRecord(buffer, start, newestLength)) {
    spans.push({start, end: start + newestLength});
  } else {
    isDamaged = true;
  }
  return {bytes, spans, isDamaged};
}
