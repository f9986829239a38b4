/** Walks the consecutive daily windows of a range. Every rest rule reads the result. */
import {clipPeriods, MINUTES_PER_WEEK} from '../timeline/time';
import type {Period} from '../timeline/types';
import type {ActivityIndex, RestRun} from './activityIndex';
import {findFerryGroups} from './ferry';
import {
  MAX_REDUCTION_COUNT,
  REDUCED_WEEKLY_REST_MINUTES,
  REGULAR_DAILY_REST_MINUTES,
} from './limits';
import {isInside, sumOverlapMinutes} from './periods';
import {classifyWindow, createWindow} from './restWindow';
import type {Rest, RestWindow} from './restWindow';
import {sumMinutesBefore} from './segmentSums';

/** The rest assumed outside the range: the best case for the driver. */
const PADDING_MINUTES = 6 * MINUTES_PER_WEEK;

export interface RestHistory {
  index: ActivityIndex;
  /** The rest runs of the range, with the padding. */
  runs: RestRun[];
  /** The windows that failed or used a reduction. */
  shortWindows: RestWindow[];
  /** The daily and weekly rests. The first one is the start padding. */
  rests: Rest[];
  weeklyRests: Rest[];
  /** Reduced daily rests since the last weekly rest. */
  reductionCount: number;
}

/** A run of `padding` that has absorbed `adjacentRun`, if there is one. */
function createPaddedRun(index: ActivityIndex, padding: Period, adjacentRun?: RestRun): RestRun {
  const {range, driving} = index;
  const edgeTime = Math.max(padding.startTime, range.startTime);
  return {
    startTime: Math.min(padding.startTime, adjacentRun?.startTime ?? Infinity),
    endTime: Math.max(padding.endTime, adjacentRun?.endTime ?? -Infinity),
    drivingBeforeMinutes: sumMinutesBefore(driving, edgeTime),
  };
}

function listStartPaddedRuns(index: ActivityIndex): RestRun[] {
  const {startTime} = index.range;
  const runs = clipPeriods(index.restRuns, index.range);
  const adjacentRun = runs[0]?.startTime === startTime ? runs.shift() : undefined;
  const padding = {startTime: startTime - PADDING_MINUTES, endTime: startTime};
  runs.unshift(createPaddedRun(index, padding, adjacentRun));
  return runs;
}

/** A rest in progress that would be a fourth reduction is not yet a daily rest. */
function isPrematureRest(rest: Rest, range: Period): boolean {
  return (
    rest.endTime === range.endTime &&
    rest.window.kind === 'reduced' &&
    rest.window.earlierReductionCount >= MAX_REDUCTION_COUNT &&
    rest.durationMinutes < REGULAR_DAILY_REST_MINUTES
  );
}

function walkWindows(index: ActivityIndex, runs: RestRun[], period: Period): RestHistory {
  const restRuns = {runs, ferryGroups: findFerryGroups(index, runs)};
  const shortWindows: RestWindow[] = [];
  const rests: Rest[] = [];
  const weeklyRests: Rest[] = [];
  let reductionCount = 0;
  let runIndex = 0;
  let time = period.startTime;
  while (time < period.endTime) {
    const window = createWindow(index, runs, time, reductionCount);
    runIndex = classifyWindow(window, restRuns, runIndex);
    const {rest, kind} = window;
    if (rest === null ? window.endTime > period.endTime : isPrematureRest(rest, period)) {
      break;
    }
    if (kind === 'reduced' || kind === 'insufficient') {
      shortWindows.push(window);
      reductionCount += kind === 'reduced' ? 1 : 0;
    }
    if (rest !== null) {
      rests.push(rest);
      if (rest.durationMinutes >= REDUCED_WEEKLY_REST_MINUTES) {
        weeklyRests.push(rest);
        reductionCount = 0;
      }
    }
    time = (rest ?? window).endTime;
  }
  return {index, runs, shortWindows, rests, weeklyRests, reductionCount};
}

/** For warnings: rest is assumed before and after the range, so only the unavoidable remains. */
export function buildPaddedHistory(index: ActivityIndex): RestHistory {
  const {endTime} = index.range;
  const runs = listStartPaddedRuns(index);
  const adjacentRun = runs[runs.length - 1].endTime === endTime ? runs.pop() : undefined;
  const padding = {startTime: endTime, endTime: endTime + PADDING_MINUTES};
  runs.push(createPaddedRun(index, padding, adjacentRun));
  return walkWindows(index, runs, {startTime: runs[0].startTime, endTime: padding.endTime});
}

/** For the status and the list of rests: a rest in progress ends with the range. */
export function buildRecordedHistory(index: ActivityIndex): RestHistory {
  const runs = listStartPaddedRuns(index);
  return walkWindows(index, runs, {startTime: runs[0].startTime, endTime: index.range.endTime});
}

/** Whether `rest` reaches `minimumMinutes` only with the time outside `range`. */
export function dependsOnPadding(rest: Rest, minimumMinutes: number, range: Period): boolean {
  return !isInside(rest, range) && sumOverlapMinutes(rest.runs, range) < minimumMinutes;
}
