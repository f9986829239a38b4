/** Applies the planner's inputs to the card data, with the same engine that finds the warnings. */
import type {Activity} from '../../card/types';
import {endInterruptedRest, extendTimeline} from '../../rules/extendTimeline';
import {getComplianceStatus} from '../../rules/getComplianceStatus';
import {planSchedule} from '../../rules/planSchedule';
import {projectWarnings} from '../../rules/projectWarnings';
import type {AssumedActivity, DrivingPlan, Schedule} from '../../rules/planTypes';
import type {ComplianceStatus} from '../../rules/statusTypes';
import type {RuleWarning} from '../../rules/warningTypes';
import type {EpochMinute, Timeline} from '../../timeline/types';

const ASSUMED_ACTIVITIES: Record<Activity, AssumedActivity> = {
  driving: 'driving',
  work: 'work',
  availability: 'work',
  break: 'break',
  unknown: 'break',
};

/** The state from which the plan starts: the data end, or the current time under an assumption. */
export interface PlanningState {
  timeline: Timeline;
  status: ComplianceStatus;
}

export interface PlanResult {
  /** The warnings if the stretch is driven without a stop. */
  warnings: RuleWarning[];
  schedule: Schedule;
  stopCount: number;
  /** The rest that is due first after the arrival. */
  nextRest: {kind: 'daily' | 'weekly'; time: EpochMinute};
}

export function getInitialAssumedActivity({runningActivity}: Timeline): AssumedActivity {
  return ASSUMED_ACTIVITIES[runningActivity ?? 'unknown'];
}

export function getRecordedState(timeline: Timeline): PlanningState {
  return {timeline: endInterruptedRest(timeline), status: getComplianceStatus(timeline)};
}

/** The driver spent the time since the data end on `activity` and drives from `currentTime`. */
export function getAssumedState(
  recorded: Timeline,
  activity: AssumedActivity,
  currentTime: EpochMinute,
): PlanningState {
  const timeline = extendTimeline(endInterruptedRest(recorded), activity, currentTime);
  return {timeline, status: {...getComplianceStatus(timeline), restInProgress: null}};
}

export function evaluatePlan(timeline: Timeline, plan: DrivingPlan): PlanResult {
  const schedule = planSchedule(timeline, plan);
  const arrivalTimeline = schedule.steps.reduce(
    (current, {kind, period}) =>
      extendTimeline(current, kind === 'drive' ? 'driving' : 'break', period.endTime),
    extendTimeline(timeline, 'break', plan.startTime),
  );
  const {latestDailyRestStartTime, weeklyRestDeadlineTime} = getComplianceStatus(arrivalTimeline);
  return {
    warnings: projectWarnings(timeline, plan),
    schedule,
    stopCount: schedule.steps.filter(step => step.kind !== 'drive').length,
    nextRest:
      weeklyRestDeadlineTime <= latestDailyRestStartTime
        ? {kind: 'weekly', time: weeklyRestDeadlineTime}
        : {kind: 'daily', time: latestDailyRestStartTime},
  };
}
