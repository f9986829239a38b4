/**
 * EF Driver_Activity_Data (0504): CardDriverActivity and CardActivityDailyRecord, Annex IC,
 * Appendix 1, 2.17 and 2.9. Both generations use the same layout.
 *
 * File: offset of the oldest record 0+2, offset of the newest record 2+2, cyclic buffer.
 * Record: previous record's length 0+2, length 2+2, date 4+4, presence counter 8+2 (BCD),
 * distance 10+2, activity words.
 */
import {getWordMinute, MINUTE_MASK, MINUTES_PER_DAY} from '../activityWord';
import type {ElementaryFile} from '../blocks';
import {readBcd16, readTime, readUint16, SECONDS_PER_DAY} from '../primitives';
import type {EpochDay} from '../types';
import {DAY_HEADER_BYTES, locateDayRecords} from './activityBuffer';

export interface DayRecord {
  /** 0 if the date is not set. */
  epochDay: EpochDay;
  /** Whether the date field is at 00:00 UTC, as the regulation requires. */
  isDatedAtMidnight: boolean;
  presenceCounter: number;
  distanceKm: number;
  /** Strictly ascending minutes below 1440. */
  activityWords: number[];
}

export interface DriverActivity {
  /** In write order. */
  records: DayRecord[];
  /** Whether a pointer, a length or a word is invalid, or bytes of a record are missing. */
  isDamaged: boolean;
}

/**
 * Appends the words in [`start`, `end`) to `words`. A word replaces the earlier words from its own
 * minute onward, which resolves clocks that were set back. Returns false if a minute is invalid.
 */
function appendWords(words: number[], bytes: Uint8Array, start: number, end: number): boolean {
  let isValid = true;
  let lastMinute = -1;
  for (let offset = start; offset < end; offset += 2) {
    const word = (bytes[offset] << 8) | bytes[offset + 1];
    // This loop runs for every word of the card, so it applies the mask without a call.
    const minute = word & MINUTE_MASK;
    if (minute >= MINUTES_PER_DAY) {
      // A change at 24:00 has no duration, so nothing is lost with it.
      isValid &&= minute === MINUTES_PER_DAY;
      continue;
    }
    while (lastMinute >= minute) {
      words.pop();
      lastMinute = words.length > 0 ? getWordMinute(words[words.length - 1]) : -1;
    }
    words.push(word);
    lastMinute = minute;
  }
  return isValid;
}

export function readDriverActivity(file: ElementaryFile): DriverActivity {
  const {bytes, spans, isDamaged} = locateDayRecords(file);
  const activity: DriverActivity = {records: [], isDamaged};
  for (const {start, end} of spans) {
    const dateSeconds = readTime(bytes, start + 4) ?? 0;
    const activityWords: number[] = [];
    if (!appendWords(activityWords, bytes, start + DAY_HEADER_BYTES, end)) {
      activity.isDamaged = true;
    }
    activity.records.push({
      epochDay: Math.floor(dateSeconds / SECONDS_PER_DAY),
      isDatedAtMidnight: dateSeconds % SECONDS_PER_DAY === 0,
      presenceCounter: readBcd16(bytes, start + 8),
      distanceKm: readUint16(bytes, start + 10),
      activityWords,
    });
  }
  return activity;
}
