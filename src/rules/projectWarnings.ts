import type {Timeline} from '../timeline/types';
import {buildLatestIndex} from './activityIndex';
import type {ActivityIndex} from './activityIndex';
import {getCounters} from './counters';
import {checkAppendedDriving} from './drivingAllowance';
import {extendTimeline} from './extendTimeline';
import {buildRecordedHistory} from './restHistory';
import type {DrivingPlan} from './planTypes';
import type {RuleWarning} from './warningTypes';
import {compareWarnings, completeWarning, getWarningId} from './warningDraft';
import type {WarningDraft} from './warningDraft';

/** The index of `timeline` with rest appended until the start of `plan`. */
export function buildPlanStartIndex(timeline: Timeline, plan: DrivingPlan): ActivityIndex {
  const {startTime, drivingMinutes} = plan;
  if (!Number.isInteger(startTime) || !Number.isInteger(drivingMinutes) || drivingMinutes < 0) {
    throw new RangeError(
      `startTime (${startTime}) and drivingMinutes (${drivingMinutes}) must be integers, and drivingMinutes at least 0`,
    );
  }
  return buildLatestIndex(extendTimeline(timeline, 'break', startTime));
}

function getDeviationMinutes({actualMinutes, limitMinutes}: WarningDraft): number {
  return Math.abs(actualMinutes - limitMinutes);
}

/** The new or worsened warnings if the driver rests until the plan's start and then drives. */
export function projectWarnings(timeline: Timeline, plan: DrivingPlan): RuleWarning[] {
  const startIndex = buildPlanStartIndex(timeline, plan);
  const {isCrew} = getCounters(buildRecordedHistory(startIndex));
  const existingDrafts = checkAppendedDriving(startIndex, 0, isCrew).drafts;
  const deviationById = new Map(
    existingDrafts.map(draft => [getWarningId(draft), getDeviationMinutes(draft)]),
  );
  const {index, drafts} = checkAppendedDriving(startIndex, plan.drivingMinutes, isCrew);
  return drafts
    .filter(draft => getDeviationMinutes(draft) > (deviationById.get(getWarningId(draft)) ?? 0))
    .map(draft => completeWarning(draft, index))
    .sort(compareWarnings);
}
