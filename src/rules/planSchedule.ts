/** Lays out a drive with the breaks and rests that the rules require, for an early arrival. */
import {getDuration} from '../timeline/time';
import type {Period, Timeline} from '../timeline/types';
import {extendIndex} from './activityIndex';
import {getDrivingAllowance} from './drivingAllowance';
import type {DrivingAllowance} from './drivingAllowance';
import {getAllowanceAfterRest, listRestEndTimes} from './drivingResume';
import {
  FULL_BREAK_MINUTES,
  MAX_DAILY_DRIVING_MINUTES,
  REDUCED_WEEKLY_REST_MINUTES,
  REGULAR_WEEKLY_REST_MINUTES,
} from './limits';
import {buildPlanStartIndex} from './projectWarnings';
import type {DrivingPlan, RestStep, Schedule, ScheduleStep} from './planTypes';
import type {DrivingLimit} from './statusTypes';
import {isRegularWeeklyRest} from './weeklyRestShort';

/** The shortest stint for which a driver sets off. */
const MIN_STINT_MINUTES = 15;
/** A planned rest lasts until at least this much driving is allowed. */
const MIN_STINT_AFTER_REST_MINUTES = 60;

function getElapsedPeriod(before: DrivingAllowance, after: DrivingAllowance): Period {
  return {startTime: before.counters.evaluationTime, endTime: after.counters.evaluationTime};
}

/** Whether the rest up to `allowance` is a reduced weekly rest straight after another one. */
function endsSecondReducedRest({history, counters}: DrivingAllowance): boolean {
  const lastRests = history.weeklyRests.slice(-2);
  return (
    lastRests.at(-1)?.endTime === counters.evaluationTime && !lastRests.some(isRegularWeeklyRest)
  );
}

/** The state after the shortest rest that allows `stintMinutes` of driving. */
function restUntilAllowed(before: DrivingAllowance, stintMinutes: number): DrivingAllowance {
  for (const endTime of listRestEndTimes(before)) {
    const after = getAllowanceAfterRest(before.history.index, endTime);
    if (after.minutes >= stintMinutes && !endsSecondReducedRest(after)) {
      return after;
    }
  }
  throw new Error(
    `No rest from evaluationTime ${before.counters.evaluationTime} allows ${stintMinutes} minutes of driving`,
  );
}

function createRestStep(
  before: DrivingAllowance,
  after: DrivingAllowance,
  reason: DrivingLimit,
): RestStep {
  const period = getElapsedPeriod(before, after);
  const {rests, runs, index} = after.history;
  const rest = rests[rests.length - 1];
  if (rest.endTime !== period.endTime) {
    const isBreak = reason === 'continuousDriving' && getDuration(period) <= FULL_BREAK_MINUTES;
    const totalRestMinutes = getDuration(runs[runs.length - 1]);
    return {
      kind: isBreak ? 'break' : 'wait',
      period,
      reason,
      totalRestMinutes,
      usesReduction: false,
    };
  }
  const paddingMinutes = Math.max(0, index.range.startTime - rest.startTime);
  const isWeekly = rest.durationMinutes >= REDUCED_WEEKLY_REST_MINUTES;
  return {
    kind: isWeekly ? 'weeklyRest' : 'dailyRest',
    period,
    reason,
    totalRestMinutes: rest.durationMinutes - paddingMinutes,
    usesReduction: isWeekly
      ? rest.durationMinutes < REGULAR_WEEKLY_REST_MINUTES
      : rest.window.kind === 'reduced',
  };
}

/** Shortens the stint before the last one, if the last one would otherwise be too short. */
function getStintMinutes(allowedMinutes: number, remainingMinutes: number): number {
  if (remainingMinutes <= allowedMinutes) {
    return remainingMinutes;
  }
  return Math.min(
    allowedMinutes,
    Math.max(MIN_STINT_MINUTES, remainingMinutes - MIN_STINT_MINUTES),
  );
}

/** A schedule that adds no warning. The driver rests from the data end until the plan's start. */
export function planSchedule(timeline: Timeline, plan: DrivingPlan): Schedule {
  const steps: ScheduleStep[] = [];
  let current = getDrivingAllowance(buildPlanStartIndex(timeline, plan));
  let remainingMinutes = plan.drivingMinutes;
  while (remainingMinutes > 0) {
    if (current.minutes < Math.min(remainingMinutes, MIN_STINT_MINUTES)) {
      const stintMinutes = Math.min(remainingMinutes, MIN_STINT_AFTER_REST_MINUTES);
      const rested = restUntilAllowed(current, stintMinutes);
      steps.push(createRestStep(current, rested, current.limit));
      current = rested;
    }
    const {history, counters} = current;
    const stintMinutes = getStintMinutes(current.minutes, remainingMinutes);
    const endTime = counters.evaluationTime + stintMinutes;
    const driven = getDrivingAllowance(
      extendIndex(history.index, 'driving', endTime, counters.isCrew),
    );
    remainingMinutes -= stintMinutes;
    // A new week can lift the limit that ended a stint, which then simply goes on.
    const continued = steps.at(-1)?.kind === 'drive' ? steps.pop() : undefined;
    steps.push({
      kind: 'drive',
      period: {startTime: continued?.period.startTime ?? counters.evaluationTime, endTime},
      reason: remainingMinutes === 0 ? 'arrival' : driven.limit,
      usesExtension: driven.counters.dailyDriving.usedMinutes > MAX_DAILY_DRIVING_MINUTES,
    });
    current = driven;
  }
  return {steps, arrivalTime: current.counters.evaluationTime};
}
