/** Art. 4(o) and 8(5): a crew has 30 h for its daily rest. */
import {clipPeriods, findFirstIndexEndingAfter, getDuration} from '../timeline/time';
import type {EpochMinute} from '../timeline/types';
import type {ActivityIndex, RestRun} from './activityIndex';
import {
  CREW_DAILY_WINDOW_MINUTES,
  CREW_OPTIONAL_MINUTES,
  REDUCED_DAILY_REST_MINUTES,
} from './limits';

function findSpanEndTime(
  runs: RestRun[],
  startTime: EpochMinute,
  latestTime: EpochMinute,
): EpochMinute {
  let runIndex = findFirstIndexEndingAfter(runs, startTime);
  for (; runIndex < runs.length && runs[runIndex].startTime < latestTime; runIndex++) {
    if (getDuration(runs[runIndex]) >= REDUCED_DAILY_REST_MINUTES) {
      return runs[runIndex].startTime;
    }
  }
  return latestTime;
}

/** Whether the duty from `startTime` has a second driver for all driving after its first hour. */
export function isCrewWindow(
  index: ActivityIndex,
  runs: RestRun[],
  startTime: EpochMinute,
): boolean {
  const {crewSegments, range} = index;
  const latestTime = Math.min(startTime + CREW_DAILY_WINDOW_MINUTES, range.endTime);
  const crewSegment = crewSegments[findFirstIndexEndingAfter(crewSegments, startTime)];
  if (crewSegment === undefined || crewSegment.startTime >= latestTime) {
    return false;
  }
  const endTime = findSpanEndTime(runs, startTime, latestTime);
  if (Math.max(crewSegment.startTime, startTime) >= endTime) {
    return false;
  }
  const driving = clipPeriods(index.driving.segments, {startTime, endTime});
  return driving.every(
    segment => segment.isCrew || segment.endTime <= driving[0].startTime + CREW_OPTIONAL_MINUTES,
  );
}
