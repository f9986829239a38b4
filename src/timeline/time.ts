/** Arithmetic on UTC instants and periods. Nothing here depends on a time zone. */
import {MINUTES_PER_DAY} from '../card/activityWord';
import type {EpochDay, EpochSecond} from '../card/types';
import type {EpochMinute, Period} from './types';

export {MINUTES_PER_DAY};
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_WEEK = 7 * MINUTES_PER_DAY;
export const SECONDS_PER_MINUTE = 60;
export const MILLISECONDS_PER_MINUTE = 60_000;

/** 1970-01-05, the first Monday after the epoch. */
const FIRST_MONDAY_TIME = 4 * MINUTES_PER_DAY;

export function convertSecondsToTime(seconds: EpochSecond): EpochMinute {
  return Math.floor(seconds / SECONDS_PER_MINUTE);
}

export function convertMillisecondsToTime(milliseconds: number): EpochMinute {
  return Math.floor(milliseconds / MILLISECONDS_PER_MINUTE);
}

export function getEpochDay(time: EpochMinute): EpochDay {
  return Math.floor(time / MINUTES_PER_DAY);
}

/** Monday 00:00 UTC of the legal week that contains `time`. */
export function getUtcWeekStart(time: EpochMinute): EpochMinute {
  const weekIndex = Math.floor((time - FIRST_MONDAY_TIME) / MINUTES_PER_WEEK);
  return FIRST_MONDAY_TIME + weekIndex * MINUTES_PER_WEEK;
}

export function getDuration(period: Period): number {
  return period.endTime - period.startTime;
}

export function getOverlapMinutes(first: Period, second: Period): number {
  const startTime = Math.max(first.startTime, second.startTime);
  return Math.max(0, Math.min(first.endTime, second.endTime) - startTime);
}

export function containsTime(period: Period, time: EpochMinute): boolean {
  return time >= period.startTime && time < period.endTime;
}

/** The index of the first of the ascending, disjoint `periods` that ends after `time`. */
export function findFirstIndexEndingAfter(periods: readonly Period[], time: EpochMinute): number {
  let low = 0;
  let high = periods.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (periods[middle].endTime > time) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}

/** The parts of the ascending, disjoint `periods` that lie within `bounds`. */
export function clipPeriods<T extends Period>(periods: readonly T[], bounds: Period): T[] {
  if (bounds.endTime <= bounds.startTime) {
    return [];
  }
  const firstIndex = findFirstIndexEndingAfter(periods, bounds.startTime);
  let endIndex = findFirstIndexEndingAfter(periods, bounds.endTime);
  if (endIndex < periods.length && periods[endIndex].startTime < bounds.endTime) {
    endIndex += 1;
  }
  const clipped = periods.slice(firstIndex, endIndex);
  const lastIndex = clipped.length - 1;
  if (lastIndex >= 0 && clipped[0].startTime < bounds.startTime) {
    clipped[0] = {...clipped[0], startTime: bounds.startTime};
  }
  if (lastIndex >= 0 && clipped[lastIndex].endTime > bounds.endTime) {
    clipped[lastIndex] = {...clipped[lastIndex], endTime: bounds.endTime};
  }
  return clipped;
}

/** Joins overlapping and adjacent periods into ascending, disjoint ones. */
export function unitePeriods(periods: readonly Period[]): Period[] {
  const united: Period[] = [];
  for (const {startTime, endTime} of [...periods].sort((a, b) => a.startTime - b.startTime)) {
    const last = united.at(-1);
    if (last && startTime <= last.endTime) {
      last.endTime = Math.max(last.endTime, endTime);
    } else {
      united.push({startTime, endTime});
    }
  }
  return united;
}
