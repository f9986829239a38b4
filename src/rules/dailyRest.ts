/** Art. 8(2) to 8(5): 11 h of rest in each window, or 9 h three times between weekly rests. */
import {clipPeriods, getDuration} from '../timeline/time';
import type {Period} from '../timeline/types';
import {
  MAX_REDUCTION_COUNT,
  REDUCED_DAILY_REST_MINUTES,
  REGULAR_DAILY_REST_MINUTES,
} from './limits';
import {copyPeriod, intersectPeriods} from './periods';
import type {RestHistory} from './restHistory';
import type {RestWindow} from './restWindow';
import type {WarningDraft} from './warningDraft';

export function getRequiredDailyRestMinutes(reductionCount: number, hasFirstPart: boolean): number {
  return reductionCount < MAX_REDUCTION_COUNT || hasFirstPart
    ? REDUCED_DAILY_REST_MINUTES
    : REGULAR_DAILY_REST_MINUTES;
}

/** From the first to the last minute of duty in the time that the rest should have filled. */
function findMissingRest(history: RestHistory, window: RestWindow, limitMinutes: number): Period {
  const {rest} = window;
  const startTime = Math.min(window.endTime - limitMinutes, rest?.startTime ?? Infinity);
  const endTime = startTime + limitMinutes;
  const runs = clipPeriods(history.runs, {startTime, endTime});
  const lastRun = runs.at(-1);
  return {
    startTime: runs[0]?.startTime === startTime ? runs[0].endTime : startTime,
    endTime: lastRun?.endTime === endTime ? lastRun.startTime : endTime,
  };
}

export function checkDailyRest(history: RestHistory): WarningDraft[] {
  const {range} = history.index;
  const drafts: WarningDraft[] = [];
  for (const window of history.shortWindows) {
    const {earlierReductionCount, longestRun, minutesInWindow} = window;
    const limitMinutes = getRequiredDailyRestMinutes(
      earlierReductionCount,
      window.firstPart !== null,
    );
    if (minutesInWindow < limitMinutes) {
      const recordedRest = longestRun && intersectPeriods(longestRun, range);
      drafts.push({
        rule: 'dailyRest',
        period: copyPeriod(window),
        excessPeriod: findMissingRest(history, window, limitMinutes),
        actualMinutes: minutesInWindow,
        limitMinutes,
        isProvisional:
          longestRun !== null && Math.min(longestRun.endTime, window.endTime) > range.endTime,
        cause: window.kind === 'reduced' ? 'noReductionLeft' : 'tooShort',
        rest: recordedRest && getDuration(recordedRest) > 0 ? recordedRest : null,
        isRestCutByWindow: longestRun !== null && longestRun.endTime > window.endTime,
        isCrew: window.isCrew,
        earlierReductionCount,
      });
    }
  }
  return drafts;
}
