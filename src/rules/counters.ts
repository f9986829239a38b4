/** The state of every limit at the end of an index's range, if the driver started driving then. */
import {clipPeriods, getDuration, getUtcWeekStart, MINUTES_PER_WEEK} from '../timeline/time';
import type {EpochMinute, Period} from '../timeline/types';
import type {ActivityIndex} from './activityIndex';
import {findDrivingPeriods, getRequiredBreakMinutes} from './continuousDriving';
import type {DrivingPeriod} from './continuousDriving';
import {findExtendedPeriods, findExtensionWeekStart, getDailyDrivingLimit} from './dailyDriving';
import {getRequiredDailyRestMinutes} from './dailyRest';
import {
  MAX_CONTINUOUS_DRIVING_MINUTES,
  MAX_DAILY_DRIVING_MINUTES,
  MAX_EXTENSION_COUNT,
  MAX_FORTNIGHT_DRIVING_MINUTES,
  MAX_REDUCTION_COUNT,
  MAX_WEEKLY_DRIVING_MINUTES,
  MAX_WEEKLY_REST_INTERVAL_MINUTES,
  REDUCED_DAILY_REST_MINUTES,
  REDUCED_WEEKLY_REST_MINUTES,
  REGULAR_DAILY_REST_MINUTES,
  REGULAR_WEEKLY_REST_MINUTES,
  SPLIT_REST_FIRST_PART_MINUTES,
} from './limits';
import {copyPeriod} from './periods';
import type {RestHistory} from './restHistory';
import {createWindow} from './restWindow';
import {sumMinutes} from './segmentSums';
import type {ComplianceStatus, DrivingCounter} from './statusTypes';
import {measureWeek} from './weeklyDriving';
import {findUnsettledCompensations} from './weeklyRestCompensation';
import {findFailedPairs, isRegularWeeklyRest} from './weeklyRestShort';

export type Counters = Omit<
  ComplianceStatus,
  'drivingAllowedMinutes' | 'drivingLimit' | 'drivingResumeTime' | 'restInProgress' | 'incomplete'
>;

type DailyDrivingCounters = Pick<
  Counters,
  'dailyDriving' | 'regularDailyDrivingRemainingMinutes' | 'extensionsLeftCount'
>;

type DailyRestCounters = Pick<
  Counters,
  | 'window'
  | 'isCrew'
  | 'requiredDailyRestMinutes'
  | 'hasSplitRestFirstPart'
  | 'latestDailyRestStartTime'
  | 'latestRegularDailyRestStartTime'
  | 'reductionsLeftCount'
>;

type WeeklyRestCounters = Pick<
  Counters,
  'requiredWeeklyRestMinutes' | 'weeklyRestDeadlineTime' | 'openCompensations'
>;

function createCounter(usedMinutes: number, limitMinutes: number): DrivingCounter {
  return {usedMinutes, limitMinutes, remainingMinutes: Math.max(0, limitMinutes - usedMinutes)};
}

/** The last driving period, unless a full break ended it before the last minute of the range. */
export function findLastDrivingPeriod(index: ActivityIndex): DrivingPeriod | undefined {
  const {endTime} = index.range;
  return findDrivingPeriods(index, {startTime: endTime - 1, endTime}).at(-1);
}

function getDailyDrivingCounters(
  {index, rests}: RestHistory,
  duty: Period,
  weekStartTime: EpochMinute,
): DailyDrivingCounters {
  const usedMinutes = sumMinutes(index.driving, duty);
  const isExtended = usedMinutes > MAX_DAILY_DRIVING_MINUTES;
  const ownWeekStartTime = isExtended
    ? findExtensionWeekStart(index, duty.startTime)
    : weekStartTime;
  const earlierWeeks = findExtendedPeriods(index, rests).map(period => period.weekStartTime);
  const earlierCount = earlierWeeks.filter(time => time === ownWeekStartTime).length;
  const allWeeks = isExtended ? earlierWeeks.concat(ownWeekStartTime) : earlierWeeks;
  const usedCount = allWeeks.filter(time => time === weekStartTime).length;
  return {
    dailyDriving: createCounter(usedMinutes, getDailyDrivingLimit(earlierCount)),
    regularDailyDrivingRemainingMinutes: Math.max(0, MAX_DAILY_DRIVING_MINUTES - usedMinutes),
    extensionsLeftCount: Math.max(0, MAX_EXTENSION_COUNT - usedCount),
  };
}

function getDailyRestCounters(
  {index, runs, reductionCount}: RestHistory,
  duty: Period,
): DailyRestCounters {
  const window = createWindow(index, runs, duty.startTime, reductionCount);
  const hasSplitRestFirstPart = clipPeriods(runs, duty).some(
    run =>
      getDuration(run) >= SPLIT_REST_FIRST_PART_MINUTES &&
      getDuration(run) < REDUCED_DAILY_REST_MINUTES &&
      run.endTime <= window.endTime - REDUCED_DAILY_REST_MINUTES,
  );
  const requiredMinutes = getRequiredDailyRestMinutes(reductionCount, hasSplitRestFirstPart);
  return {
    window: copyPeriod(window),
    isCrew: window.isCrew,
    requiredDailyRestMinutes: requiredMinutes,
    hasSplitRestFirstPart,
    latestDailyRestStartTime: window.endTime - requiredMinutes,
    latestRegularDailyRestStartTime: window.endTime - REGULAR_DAILY_REST_MINUTES,
    reductionsLeftCount: Math.max(0, MAX_REDUCTION_COUNT - reductionCount),
  };
}

function getWeeklyRestCounters(
  history: RestHistory,
  weekStartTime: EpochMinute,
): WeeklyRestCounters {
  const {weeklyRests, index} = history;
  const lastRest = weeklyRests[weeklyRests.length - 1];
  const weekEndTime = weekStartTime + MINUTES_PER_WEEK;
  const isDueThisWeek = findFailedPairs(weeklyRests, index.range).at(-1)?.endTime === weekEndTime;
  return {
    requiredWeeklyRestMinutes: isRegularWeeklyRest(lastRest)
      ? REDUCED_WEEKLY_REST_MINUTES
      : REGULAR_WEEKLY_REST_MINUTES,
    weeklyRestDeadlineTime: Math.min(
      lastRest.endTime + MAX_WEEKLY_REST_INTERVAL_MINUTES,
      isDueThisWeek ? weekEndTime - 1 : Infinity,
    ),
    openCompensations: findUnsettledCompensations(history)
      .map(result => result.compensation)
      .filter(({deadlineTime}) => deadlineTime > index.range.endTime),
  };
}

/** `history` must have no end padding. */
export function getCounters(history: RestHistory): Counters {
  const {index, rests} = history;
  const evaluationTime = index.range.endTime;
  const weekStartTime = getUtcWeekStart(evaluationTime);
  const week = measureWeek(index, weekStartTime);
  const duty = {startTime: rests[rests.length - 1].endTime, endTime: evaluationTime};
  const lastPeriod = findLastDrivingPeriod(index);
  const openPeriod = lastPeriod?.fullBreak === null ? lastPeriod : null;
  return {
    evaluationTime,
    weekStartTime,
    continuousDriving: createCounter(
      openPeriod?.drivingMinutes ?? 0,
      MAX_CONTINUOUS_DRIVING_MINUTES,
    ),
    requiredBreakMinutes: getRequiredBreakMinutes(openPeriod?.firstBreakPart ?? null),
    weeklyDriving: createCounter(week.drivingMinutes, MAX_WEEKLY_DRIVING_MINUTES),
    fortnightDriving: createCounter(week.fortnightDrivingMinutes, MAX_FORTNIGHT_DRIVING_MINUTES),
    ...getDailyDrivingCounters(history, duty, weekStartTime),
    ...getDailyRestCounters(history, duty),
    ...getWeeklyRestCounters(history, weekStartTime),
  };
}
