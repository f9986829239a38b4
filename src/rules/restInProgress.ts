/** When the rest at the end of an index's range reaches each length, if it goes on. */
import {findFirstIndexEndingAfter} from '../timeline/time';
import type {EpochMinute} from '../timeline/types';
import type {ActivityIndex} from './activityIndex';
import {getRequiredBreakMinutes, isBreakSegment} from './continuousDriving';
import {findLastDrivingPeriod} from './counters';
import {
  MAX_REDUCTION_COUNT,
  REDUCED_DAILY_REST_MINUTES,
  REDUCED_WEEKLY_REST_MINUTES,
  REGULAR_DAILY_REST_MINUTES,
  REGULAR_WEEKLY_REST_MINUTES,
} from './limits';
import {sumOverlapMinutes} from './periods';
import {buildPaddedHistory} from './restHistory';
import type {Rest} from './restWindow';
import type {RestInProgress} from './statusTypes';

function findFullBreakTime(index: ActivityIndex): EpochMinute {
  const {segments, range} = index;
  let startTime = range.endTime;
  let segmentIndex = findFirstIndexEndingAfter(segments, startTime - 1);
  for (; segments[segmentIndex] && isBreakSegment(segments[segmentIndex]); segmentIndex--) {
    startTime = segments[segmentIndex].startTime;
  }
  const period = findLastDrivingPeriod(index);
  const isOpen = period !== undefined && (period.fullBreak?.startTime ?? startTime) === startTime;
  const firstPart = isOpen ? period.firstBreakPart : null;
  // A break cannot be its own first part.
  return startTime + getRequiredBreakMinutes(firstPart?.startTime === startTime ? null : firstPart);
}

/** When the runs of `rest` from `startTime` on add up to `minutes`. Its last run has no end. */
function findReachedTime(rest: Rest, startTime: EpochMinute, minutes: number): EpochMinute {
  let missingMinutes = minutes;
  let time = startTime;
  for (const run of rest.runs) {
    time = Math.max(run.startTime, startTime) + missingMinutes;
    if (time <= run.endTime) {
      break;
    }
    missingMinutes = Math.min(missingMinutes, time - run.endTime);
  }
  return time;
}

export function getRestInProgress(index: ActivityIndex): RestInProgress {
  const {range} = index;
  const {rests} = buildPaddedHistory(index);
  const rest = rests[rests.length - 1];
  const {kind, firstPart, earlierReductionCount} = rest.window;
  const startTime = Math.max(rest.startTime, range.startTime);
  const isRegular = kind === 'regular' || kind === 'split';
  const isSplit = isRegular && firstPart !== null;
  const canBeReduced =
    kind !== 'insufficient' &&
    !isSplit &&
    rest.runs.length === 1 &&
    earlierReductionCount < MAX_REDUCTION_COUNT;
  const regularMinutes = isSplit ? REDUCED_DAILY_REST_MINUTES : REGULAR_DAILY_REST_MINUTES;
  return {
    startTime,
    durationMinutes: sumOverlapMinutes(rest.runs, range),
    fullBreakTime: findFullBreakTime(index),
    reducedDailyRestTime: canBeReduced ? startTime + REDUCED_DAILY_REST_MINUTES : null,
    regularDailyRestTime: isRegular ? findReachedTime(rest, startTime, regularMinutes) : null,
    reducedWeeklyRestTime: findReachedTime(rest, startTime, REDUCED_WEEKLY_REST_MINUTES),
    regularWeeklyRestTime: findReachedTime(
      rest,
      rest.hasShortCrossing ? rest.runs[rest.runs.length - 1].startTime : startTime,
      REGULAR_WEEKLY_REST_MINUTES,
    ),
  };
}
