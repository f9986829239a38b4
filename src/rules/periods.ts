import {getDuration, getOverlapMinutes} from '../timeline/time';
import type {Period} from '../timeline/types';

export function isInside(period: Period, range: Period): boolean {
  return period.startTime >= range.startTime && period.endTime <= range.endTime;
}

export function copyPeriod({startTime, endTime}: Period): Period {
  return {startTime, endTime};
}

/** The part of `period` inside `range`; it has no duration if they do not overlap. */
export function intersectPeriods(period: Period, range: Period): Period {
  const startTime = Math.max(period.startTime, range.startTime);
  return {startTime, endTime: Math.max(startTime, Math.min(period.endTime, range.endTime))};
}

export function sumDurations(periods: Period[]): number {
  return periods.reduce((total, period) => total + getDuration(period), 0);
}

export function sumOverlapMinutes(periods: Period[], range: Period): number {
  return periods.reduce((total, period) => total + getOverlapMinutes(period, range), 0);
}

/** The longest of `periods`, the first on a tie; null if there are none. */
export function findLongestPeriod<T extends Period>(periods: T[]): T | null {
  return periods.reduce<T | null>(
    (longest, period) =>
      longest && getDuration(longest) >= getDuration(period) ? longest : period,
    null,
  );
}
