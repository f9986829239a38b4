import {MINUTES_PER_WEEK} from '../timeline/time';
import type {EpochMinute, Period, Timeline} from '../timeline/types';
import {buildLatestIndex} from './activityIndex';
import {isRestingAtDataEnd} from './classifiedRests';
import {getDrivingAllowance} from './drivingAllowance';
import type {DrivingAllowance} from './drivingAllowance';
import {findDrivingResumeTime} from './drivingResume';
import {endInterruptedRest} from './extendTimeline';
import {
  COMPENSATION_WEEK_COUNT,
  FULL_BREAK_MINUTES,
  REDUCED_DAILY_REST_MINUTES,
  REDUCED_WEEKLY_REST_MINUTES,
} from './limits';
import {getRestInProgress} from './restInProgress';
import type {ComplianceStatus, IncompleteValues} from './statusTypes';

function findIncompleteValues(
  {history, counters}: DrivingAllowance,
  completeSinceTime: EpochMinute,
): IncompleteValues {
  const {runs, rests, weeklyRests} = history;
  const {weekStartTime} = counters;
  const hasNoRecorded = (periods: Period[], minimumMinutes: number): boolean =>
    !periods.some(
      ({startTime, endTime}) => endTime - Math.max(startTime, completeSinceTime) >= minimumMinutes,
    );
  const values = {
    continuousDriving: hasNoRecorded(runs, FULL_BREAK_MINUTES),
    daily: hasNoRecorded(rests, REDUCED_DAILY_REST_MINUTES),
    weeklyDriving: weekStartTime < completeSinceTime,
    fortnightDriving: weekStartTime - MINUTES_PER_WEEK < completeSinceTime,
    weeklyRest: hasNoRecorded(weeklyRests, REDUCED_WEEKLY_REST_MINUTES),
    compensation: weekStartTime - COMPENSATION_WEEK_COUNT * MINUTES_PER_WEEK < completeSinceTime,
  };
  return {...values, drivingAllowed: Object.values(values).includes(true)};
}

function findResumeTime(timeline: Timeline): EpochMinute {
  return findDrivingResumeTime(getDrivingAllowance(buildLatestIndex(endInterruptedRest(timeline))));
}

/**
 * The limits at `dataEndTime`. `timeline` must include the evaluation period of a period that
 * holds that time.
 */
export function getComplianceStatus(timeline: Timeline): ComplianceStatus {
  const index = buildLatestIndex(timeline);
  const allowance = getDrivingAllowance(index);
  return {
    ...allowance.counters,
    drivingAllowedMinutes: allowance.minutes,
    drivingLimit: allowance.limit,
    drivingResumeTime: allowance.minutes === 0 ? findResumeTime(timeline) : null,
    restInProgress: isRestingAtDataEnd(timeline) ? getRestInProgress(index) : null,
    incomplete: findIncompleteValues(allowance, timeline.completeSinceTime),
  };
}
