import type {Formatter} from '../../i18n/formatter';
import {MAX_DAILY_DRIVING_MINUTES} from '../../rules/limits';
import type {ComplianceStatus} from '../../rules/statusTypes';
import {formatUpperBound} from './upperBound';

/** What the allowed driving depends on: an extension, a reduction, a crew or missing history. */
export function listLimitNotes(status: ComplianceStatus, {t, formatTime}: Formatter): string[] {
  const {evaluationTime, drivingAllowedMinutes, regularDailyDrivingRemainingMinutes} = status;
  const notes: string[] = [];
  if (drivingAllowedMinutes > regularDailyDrivingRemainingMinutes) {
    notes.push(
      status.dailyDriving.usedMinutes > MAX_DAILY_DRIVING_MINUTES
        ? t('dashboard.overview.isExtended')
        : t('dashboard.overview.usesExtension', {
            time: formatTime(evaluationTime + regularDailyDrivingRemainingMinutes),
          }),
    );
  }
  if (
    drivingAllowedMinutes > 0 &&
    !status.hasSplitRestFirstPart &&
    evaluationTime + drivingAllowedMinutes > status.latestRegularDailyRestStartTime
  ) {
    notes.push(t('dashboard.overview.usesReduction'));
  }
  if (status.isCrew) {
    notes.push(t('dashboard.overview.crew'));
  }
  if (status.incomplete.drivingAllowed) {
    notes.push(t('dashboard.overview.incomplete'));
  }
  return notes;
}

/** What the driver must do when the allowed driving ends. */
export function formatNextAction(status: ComplianceStatus, {t, formatDuration}: Formatter): string {
  return t(`dashboard.overview.then.${status.drivingLimit}`, {
    duration: formatDuration(status.requiredBreakMinutes),
  });
}

/** `At 13:30 you had 1 h 30 min left`, for a status that no longer applies. */
export function formatPastAllowance(
  status: ComplianceStatus,
  {t, formatTime, formatDuration}: Formatter,
): string {
  const {evaluationTime, drivingAllowedMinutes, incomplete} = status;
  const time = formatTime(evaluationTime);
  if (drivingAllowedMinutes === 0) {
    return t('dashboard.overview.hadNoneLeft', {time});
  }
  const duration = formatUpperBound(
    formatDuration(drivingAllowedMinutes),
    incomplete.drivingAllowed,
    t,
  );
  return t('dashboard.overview.hadLeft', {time, duration});
}
