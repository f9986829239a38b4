import {findFirstIndexEndingAfter} from '../timeline/time';
import type {EpochMinute, Period, Segment} from '../timeline/types';

/** The segments of one activity with their prefix sums. */
export interface SegmentSums {
  segments: Segment[];
  /** `totals[i]` is the duration of the first `i` segments, so there is one more than segments. */
  totals: number[];
}

export function sumMinutesBefore({segments, totals}: SegmentSums, time: EpochMinute): number {
  const index = findFirstIndexEndingAfter(segments, time);
  const partialMinutes = index < segments.length ? time - segments[index].startTime : 0;
  return totals[index] + Math.max(0, partialMinutes);
}

export function sumMinutes(sums: SegmentSums, period: Period): number {
  return sumMinutesBefore(sums, period.endTime) - sumMinutesBefore(sums, period.startTime);
}

/** The first minute of the activity after `limitMinutes` of it from `startTime`; it must exist. */
export function findFirstMinuteOver(
  {segments, totals}: SegmentSums,
  startTime: EpochMinute,
  limitMinutes: number,
): EpochMinute {
  let index = findFirstIndexEndingAfter(segments, startTime);
  const skippedMinutes = Math.max(0, startTime - segments[index].startTime);
  const totalMinutes = totals[index] + skippedMinutes + limitMinutes;
  while (totals[index + 1] <= totalMinutes) {
    index += 1;
  }
  return segments[index].startTime + totalMinutes - totals[index];
}

/** From the first minute over `limitMinutes` to the last of the `actualMinutes` in `period`. */
export function findExcessPeriod(
  sums: SegmentSums,
  period: Period,
  limitMinutes: number,
  actualMinutes: number,
): Period {
  return {
    startTime: findFirstMinuteOver(sums, period.startTime, limitMinutes),
    endTime: findFirstMinuteOver(sums, period.startTime, actualMinutes - 1) + 1,
  };
}
