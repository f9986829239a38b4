/** Turns a list of activities into day records and conditions, and those into the cyclic buffer. */
import {MINUTES_PER_DAY} from '../../../src/card/activityWord';
import {SECONDS_PER_DAY} from '../../../src/card/primitives';
import type {Activity, ConditionType, SpecificCondition} from '../../../src/card/types';
import {getEpochDay, SECONDS_PER_MINUTE} from '../../../src/timeline/time';
import type {EpochMinute} from '../../../src/timeline/types';
import {encodeBcd16, encodeInteger, encodeTime} from './encodeFields';
import type {ActivityEntry, ActivityFlags, DayInput} from './types';

/** 72 km/h. */
const KILOMETRES_PER_DRIVING_MINUTE = 1.2;
const CODE_BY_ACTIVITY = {break: 0, availability: 1, work: 2, driving: 3};

/** The activity word for a change at `minute` after 00:00 UTC. */
export function encodeWord(activity: Activity, minute: number, flags: ActivityFlags = {}): number {
  if (activity === 'unknown') {
    // A withdrawn card repeats the mode that was selected last, which is usually work.
    return 0x2000 | (CODE_BY_ACTIVITY.work << 11) | minute;
  }
  const insertedStatus = (flags.coDriver ? 0x8000 : 0) | (flags.crew ? 0x4000 : 0);
  return (
    (flags.manualEntry ? 0x6000 : insertedStatus) | (CODE_BY_ACTIVITY[activity] << 11) | minute
  );
}

/** Splits `activities` at each 00:00 UTC. Every entry writes a word, also one of 0 minutes. */
export function splitIntoDays(
  startTime: EpochMinute,
  activities: readonly ActivityEntry[],
): DayInput[] {
  const firstDay = getEpochDay(startTime);
  const leadingMinutes = startTime - firstDay * MINUTES_PER_DAY;
  const leadingRest: ActivityEntry[] =
    leadingMinutes > 0 ? [['break', leadingMinutes, {manualEntry: true}]] : [];
  const days: {activityWords: number[]; drivingMinutes: number}[] = [];
  let elapsedMinutes = 0;
  for (const [activity, minutes, flags] of leadingRest.concat(activities)) {
    const endMinutes = elapsedMinutes + minutes;
    do {
      const dayIndex = Math.floor(elapsedMinutes / MINUTES_PER_DAY);
      const partEndMinutes = Math.min(endMinutes, (dayIndex + 1) * MINUTES_PER_DAY);
      days[dayIndex] ??= {activityWords: [], drivingMinutes: 0};
      days[dayIndex].activityWords.push(
        encodeWord(activity, elapsedMinutes % MINUTES_PER_DAY, flags),
      );
      days[dayIndex].drivingMinutes += activity === 'driving' ? partEndMinutes - elapsedMinutes : 0;
      elapsedMinutes = partEndMinutes;
    } while (elapsedMinutes < endMinutes);
  }
  return days.map(({activityWords, drivingMinutes}, dayIndex) => ({
    epochDay: firstDay + dayIndex,
    activityWords,
    distanceKm: Math.round(drivingMinutes * KILOMETRES_PER_DRIVING_MINUTE),
  }));
}

/** A begin and an end record for each run of `activities` with the flag `ferry` or `outOfScope`. */
export function deriveConditions(
  startTime: EpochMinute,
  activities: readonly ActivityEntry[],
): Partial<SpecificCondition>[] {
  const conditions: Partial<SpecificCondition>[] = [];
  let time = startTime;
  let previousFlags: ActivityFlags = {};
  for (const [, minutes, flags = {}] of activities) {
    for (const flag of ['ferry', 'outOfScope'] as const) {
      if (Boolean(flags[flag]) !== Boolean(previousFlags[flag])) {
        const type: ConditionType = `${flag}${flags[flag] ? 'Begin' : 'End'}`;
        conditions.push({timeSeconds: time * SECONDS_PER_MINUTE, type});
      }
    }
    previousFlags = flags;
    time += minutes;
  }
  return conditions;
}

function getRecordLength(day: DayInput): number {
  return 12 + 2 * day.activityWords.length;
}

/**
 * EF Driver_Activity_Data. Like a card, it writes all `days` in turn from `bufferOffset`, so the
 * newest overwrite the oldest and leave stale bytes.
 */
export function encodeActivityFile(
  days: DayInput[],
  bufferBytes: number,
  bufferOffset: number,
): Uint8Array {
  const lengths = days.map(getRecordLength);
  let oldestIndex = 0;
  let usedBytes = lengths.reduce((sum, length) => sum + length, 0);
  while (usedBytes > bufferBytes) {
    usedBytes -= lengths[oldestIndex++];
  }
  const file = new Uint8Array(4 + bufferBytes);
  let offset = bufferOffset % bufferBytes;
  days.forEach((day, index) => {
    if (index === oldestIndex) {
      file.set(encodeInteger(offset, 2), 0);
    }
    file.set(encodeInteger(offset, 2), 2);
    const record = [
      ...encodeInteger(index > oldestIndex ? lengths[index - 1] : 0, 2),
      ...encodeInteger(lengths[index], 2),
      ...encodeTime(day.epochDay * SECONDS_PER_DAY),
      ...encodeBcd16(day.presenceCounter ?? index + 1),
      ...encodeInteger(day.distanceKm ?? 0, 2),
    ];
    for (const word of day.activityWords) {
      record.push(word >> 8, word & 0xff);
    }
    for (const byte of record) {
      file[4 + offset] = byte;
      offset = (offset + 1) % bufferBytes;
    }
  });
  return file;
}
