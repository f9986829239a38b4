/** Art. 6(1): 9 h of driving between daily rests, or 10 h twice a week. */
import {findFirstIndexEndingAfter, getDuration, getUtcWeekStart} from '../timeline/time';
import type {EpochMinute, Period} from '../timeline/types';
import type {ActivityIndex, RestRun} from './activityIndex';
import {
  DRIVING_PERIOD_END_REST_MINUTES,
  MAX_DAILY_DRIVING_MINUTES,
  MAX_EXTENDED_DAILY_DRIVING_MINUTES,
  MAX_EXTENSION_COUNT,
  REDUCED_DAILY_REST_MINUTES,
} from './limits';
import {copyPeriod} from './periods';
import {dependsOnPadding} from './restHistory';
import type {RestHistory} from './restHistory';
import {createRest} from './restWindow';
import type {Rest} from './restWindow';
import {findExcessPeriod, findFirstMinuteOver} from './segmentSums';
import type {WarningDraft} from './warningDraft';

/** A daily driving period of more than 9 h. */
export interface ExtendedPeriod extends Period {
  drivingMinutes: number;
  /** The week that contains its 541st driving minute. */
  weekStartTime: EpochMinute;
  earlierExtensionCount: number;
  previousRest: Rest;
  nextRest: Rest;
}

export function getDailyDrivingLimit(earlierExtensionCount: number): number {
  return earlierExtensionCount < MAX_EXTENSION_COUNT
    ? MAX_EXTENDED_DAILY_DRIVING_MINUTES
    : MAX_DAILY_DRIVING_MINUTES;
}

/** The week of the 541st driving minute after `startTime`. */
export function findExtensionWeekStart(index: ActivityIndex, startTime: EpochMinute): EpochMinute {
  return getUtcWeekStart(findFirstMinuteOver(index.driving, startTime, MAX_DAILY_DRIVING_MINUTES));
}

/** The periods of more than 9 h of driving between consecutive `rests`. */
export function findExtendedPeriods(index: ActivityIndex, rests: Rest[]): ExtendedPeriod[] {
  const periods: ExtendedPeriod[] = [];
  for (let restIndex = 1; restIndex < rests.length; restIndex++) {
    const previousRest = rests[restIndex - 1];
    const nextRest = rests[restIndex];
    const previousRun = previousRest.runs[previousRest.runs.length - 1];
    const drivingMinutes = nextRest.runs[0].drivingBeforeMinutes - previousRun.drivingBeforeMinutes;
    if (drivingMinutes > MAX_DAILY_DRIVING_MINUTES) {
      const weekStartTime = findExtensionWeekStart(index, previousRest.endTime);
      const last = periods.at(-1);
      periods.push({
        startTime: previousRest.endTime,
        endTime: nextRest.startTime,
        drivingMinutes,
        weekStartTime,
        earlierExtensionCount:
          last?.weekStartTime === weekStartTime ? last.earlierExtensionCount + 1 : 0,
        previousRest,
        nextRest,
      });
    }
  }
  return periods;
}

/** The daily rests, and the other runs of 7 h that overlap a failed window, in time order. */
function listPeriodEndingRests({runs, rests, shortWindows}: RestHistory): Rest[] {
  const restByRun = new Map<RestRun, Rest>();
  for (const window of shortWindows.filter(({kind}) => kind === 'insufficient')) {
    let runIndex = findFirstIndexEndingAfter(runs, window.startTime);
    for (; runIndex < runs.length && runs[runIndex].startTime < window.endTime; runIndex++) {
      const run = runs[runIndex];
      if (
        getDuration(run) >= DRIVING_PERIOD_END_REST_MINUTES &&
        !rests[findFirstIndexEndingAfter(rests, run.startTime)].runs.includes(run)
      ) {
        restByRun.set(run, createRest(window, run));
      }
    }
  }
  return restByRun.size === 0
    ? rests
    : rests.concat([...restByRun.values()]).sort((a, b) => a.startTime - b.startTime);
}

export function checkDailyDriving(history: RestHistory): WarningDraft[] {
  const {index} = history;
  return findExtendedPeriods(index, listPeriodEndingRests(history))
    .filter(period => period.drivingMinutes > getDailyDrivingLimit(period.earlierExtensionCount))
    .map(period => {
      const {drivingMinutes, earlierExtensionCount} = period;
      const limitMinutes = getDailyDrivingLimit(earlierExtensionCount);
      return {
        rule: 'dailyDriving',
        period: copyPeriod(period),
        excessPeriod: findExcessPeriod(index.driving, period, limitMinutes, drivingMinutes),
        actualMinutes: drivingMinutes,
        limitMinutes,
        isProvisional: [period.previousRest, period.nextRest].some(rest =>
          dependsOnPadding(rest, REDUCED_DAILY_REST_MINUTES, index.range),
        ),
        earlierExtensionCount,
      };
    });
}
