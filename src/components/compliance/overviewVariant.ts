/** Decides whether a status, which is always from the past, still applies at the phone's time. */
import type {ComplianceStatus} from '../../rules/statusTypes';
import {MINUTES_PER_DAY} from '../../timeline/time';
import type {EpochMinute} from '../../timeline/types';

const MAX_DATA_AGE_MINUTES = MINUTES_PER_DAY;

export type DataAge = 'recent' | 'stale' | 'aheadOfClock';

/** `time` is the end of the allowed driving, or the time at which driving may resume. */
export interface CurrentVariant {
  kind: 'mayDrive' | 'mustRest';
  time: EpochMinute;
}

export type OverviewVariant = CurrentVariant | {kind: 'outdated'};

export function getDataAge(dataEndTime: EpochMinute, currentTime: EpochMinute): DataAge {
  if (dataEndTime > currentTime) {
    return 'aheadOfClock';
  }
  return currentTime - dataEndTime > MAX_DATA_AGE_MINUTES ? 'stale' : 'recent';
}

export function getOverviewVariant(
  status: Pick<ComplianceStatus, 'evaluationTime' | 'drivingAllowedMinutes' | 'drivingResumeTime'>,
  currentTime: EpochMinute,
): OverviewVariant {
  const {evaluationTime, drivingAllowedMinutes, drivingResumeTime} = status;
  const variant: CurrentVariant =
    drivingResumeTime === null
      ? {kind: 'mayDrive', time: evaluationTime + drivingAllowedMinutes}
      : {kind: 'mustRest', time: drivingResumeTime};
  return getDataAge(evaluationTime, currentTime) === 'recent' && variant.time > currentTime
    ? variant
    : {kind: 'outdated'};
}
