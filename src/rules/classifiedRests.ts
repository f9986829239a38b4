/** The daily and weekly rests as reports and screens show them. */
import {getDuration, getOverlapMinutes} from '../timeline/time';
import type {Period, Timeline} from '../timeline/types';
import {isRestActivity} from './activityIndex';
import type {ActivityIndex} from './activityIndex';
import {
  REDUCED_DAILY_REST_MINUTES,
  REDUCED_WEEKLY_REST_MINUTES,
  REGULAR_WEEKLY_REST_MINUTES,
  SPLIT_REST_FIRST_PART_MINUTES,
} from './limits';
import type {MonthIndex} from './monthIndices';
import {copyPeriod, intersectPeriods, sumOverlapMinutes} from './periods';
import {buildRecordedHistory} from './restHistory';
import type {RestHistory} from './restHistory';
import {createRest, getDailyRestKind} from './restWindow';
import type {Rest} from './restWindow';
import {sumMinutes} from './segmentSums';
import type {ClassifiedRest, WeeklyRestKind} from './restTypes';
import {findRequiredRests, settleCompensations} from './weeklyRestCompensation';

/** Whether a rest that reaches `dataEndTime` goes on after it. */
export function isRestingAtDataEnd({runningActivity, segments}: Timeline): boolean {
  const activity = runningActivity ?? segments.at(-1)?.activity;
  return activity !== undefined && isRestActivity(activity);
}

function getWeeklyRestKind(durationMinutes: number): WeeklyRestKind | null {
  if (durationMinutes < REDUCED_WEEKLY_REST_MINUTES) {
    return null;
  }
  return durationMinutes < REGULAR_WEEKLY_REST_MINUTES ? 'reduced' : 'regular';
}

/** The daily rests, and the longest rest of at least 3 h in each failed window, in time order. */
function listRests({rests, shortWindows}: RestHistory): Rest[] {
  const listed = rests.slice();
  for (const window of shortWindows) {
    const run = window.longestRun;
    if (
      window.kind === 'insufficient' &&
      run !== null &&
      window.minutesInWindow >= SPLIT_REST_FIRST_PART_MINUTES &&
      !listed.some(rest => rest.runs.includes(run))
    ) {
      listed.push(createRest(window, run));
    }
  }
  return listed.sort((a, b) => a.startTime - b.startTime);
}

function classifyRests(timeline: Timeline, {month, index}: MonthIndex): ClassifiedRest[] {
  const {range} = index;
  const history = buildRecordedHistory(index);
  const requiredRests = findRequiredRests(history);
  const compensations = settleCompensations(history, requiredRests);

  function classifyRest(rest: Rest): ClassifiedRest {
    const {window} = rest;
    const period = intersectPeriods(rest, range);
    const isStartCut = rest.startTime < range.startTime;
    const durationMinutes = Math.min(rest.durationMinutes, sumOverlapMinutes(rest.runs, range));
    const minutesInWindow = isStartCut ? durationMinutes : sumOverlapMinutes(rest.runs, window);
    const weeklyKind = getWeeklyRestKind(durationMinutes);
    const isInProgress = rest.endTime === timeline.dataEndTime && isRestingAtDataEnd(timeline);
    return {
      period,
      durationMinutes,
      unknownMinutes: sumMinutes(index.unknown, period),
      dailyKind: isStartCut ? getDailyRestKind(durationMinutes, false) : window.kind,
      weeklyKind,
      isAdditional: weeklyKind !== null && !requiredRests.includes(rest),
      window: isStartCut ? null : copyPeriod(window),
      minutesInWindow,
      reductionNumber: window.kind === 'reduced' ? window.earlierReductionCount + 1 : null,
      firstPart: window.kind === 'split' && window.firstPart ? copyPeriod(window.firstPart) : null,
      isCrew: window.isCrew,
      isFerry: rest.runs.length > 1,
      isInProgress,
      isStartCut,
      isEndCut:
        isInProgress || (rest.endTime === range.endTime && range.endTime < timeline.dataEndTime),
      compensation: compensations.find(result => result.rest === rest)?.compensation ?? null,
    };
  }

  return listRests(history)
    .filter(rest => getOverlapMinutes(rest, month) > 0)
    .map(classifyRest)
    .filter(rest => !rest.isStartCut || rest.durationMinutes >= REDUCED_DAILY_REST_MINUTES);
}

/** Joins two views of a rest that is too long for one month's range. */
function joinRests(
  earlier: ClassifiedRest,
  later: ClassifiedRest,
  index: ActivityIndex,
): ClassifiedRest {
  const added: Period = {startTime: earlier.period.endTime, endTime: later.period.endTime};
  return {
    ...earlier,
    period: {startTime: earlier.period.startTime, endTime: added.endTime},
    durationMinutes: earlier.durationMinutes + getDuration(added),
    unknownMinutes: earlier.unknownMinutes + sumMinutes(index.unknown, added),
    isInProgress: later.isInProgress,
    isEndCut: later.isEndCut,
  };
}

/** The rests that overlap the months. One that overlaps several is taken from the last. */
export function collectRests(timeline: Timeline, monthIndices: MonthIndex[]): ClassifiedRest[] {
  const rests: ClassifiedRest[] = [];
  for (const monthIndex of monthIndices) {
    for (const rest of classifyRests(timeline, monthIndex)) {
      const last = rests.at(-1);
      if (last && last.period.endTime > rest.period.startTime) {
        rests[rests.length - 1] = rest.isStartCut ? joinRests(last, rest, monthIndex.index) : rest;
      } else {
        rests.push(rest);
      }
    }
  }
  return rests;
}
