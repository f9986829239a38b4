/** Finds how long a driver must rest before driving is allowed again. */
import {getUtcWeekStart, MINUTES_PER_WEEK} from '../timeline/time';
import type {EpochMinute} from '../timeline/types';
import {extendIndex} from './activityIndex';
import type {ActivityIndex} from './activityIndex';
import {getDrivingAllowance} from './drivingAllowance';
import type {DrivingAllowance} from './drivingAllowance';
import {
  COMPENSATION_WEEK_COUNT,
  REDUCED_DAILY_REST_MINUTES,
  REGULAR_DAILY_REST_MINUTES,
  REGULAR_WEEKLY_REST_MINUTES,
  SPLIT_REST_FIRST_PART_MINUTES,
} from './limits';
import {getRestInProgress} from './restInProgress';

/** After a rest this long, nothing recorded before it limits driving. */
const LONGEST_REQUIRED_REST_MINUTES = (COMPENSATION_WEEK_COUNT + 2) * MINUTES_PER_WEEK;

/** The ascending times at which resting from now on can lift a limit. The last one lifts all. */
export function listRestEndTimes({history, counters}: DrivingAllowance): EpochMinute[] {
  const {evaluationTime, openCompensations} = counters;
  const rest = getRestInProgress(history.index);
  const lastRun = history.runs[history.runs.length - 1];
  const runStartTime = lastRun.endTime === evaluationTime ? lastRun.startTime : evaluationTime;
  const mondayTime = getUtcWeekStart(evaluationTime) + MINUTES_PER_WEEK;
  const times = [
    rest.fullBreakTime,
    runStartTime + SPLIT_REST_FIRST_PART_MINUTES,
    runStartTime + REDUCED_DAILY_REST_MINUTES,
    runStartTime + REGULAR_DAILY_REST_MINUTES,
    rest.regularDailyRestTime ?? evaluationTime,
    rest.reducedWeeklyRestTime,
    rest.regularWeeklyRestTime,
    mondayTime,
    mondayTime + MINUTES_PER_WEEK,
    evaluationTime + LONGEST_REQUIRED_REST_MINUTES,
  ];
  let owedMinutes = 0;
  for (const compensation of openCompensations) {
    owedMinutes += compensation.owedMinutes;
    for (const minimumMinutes of [REDUCED_DAILY_REST_MINUTES, REGULAR_WEEKLY_REST_MINUTES]) {
      times.push(runStartTime + minimumMinutes + compensation.owedMinutes);
      times.push(runStartTime + minimumMinutes + owedMinutes);
    }
  }
  return [...new Set(times)].filter(time => time > evaluationTime).sort((a, b) => a - b);
}

export function getAllowanceAfterRest(index: ActivityIndex, time: EpochMinute): DrivingAllowance {
  return getDrivingAllowance(extendIndex(index, 'break', time));
}

/** The earliest time at which resting makes `allowance`, which is 0, positive. */
export function findDrivingResumeTime(allowance: DrivingAllowance): EpochMinute {
  const {index} = allowance.history;
  const isAllowed = (time: EpochMinute): boolean => getAllowanceAfterRest(index, time).minutes > 0;
  const endTimes = listRestEndTimes(allowance);
  const endTimeIndex = endTimes.findIndex(isAllowed);
  let forbiddenTime = endTimes[endTimeIndex - 1] ?? index.range.endTime;
  let allowedTime = endTimes[endTimeIndex];
  // The listed time is nearly always exact, so the bisection starts one minute before it.
  let time = allowedTime - 1;
  while (time > forbiddenTime) {
    if (isAllowed(time)) {
      allowedTime = time;
    } else {
      forbiddenTime = time;
    }
    time = Math.floor((forbiddenTime + allowedTime) / 2);
  }
  return allowedTime;
}
