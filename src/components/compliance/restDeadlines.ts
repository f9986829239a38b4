/** The deadlines of the daily and the weekly rest, as the Dashboard and the planner word them. */
import {capitalizeText, type Formatter} from '../../i18n/formatter';
import {
  REGULAR_DAILY_REST_MINUTES,
  REGULAR_WEEKLY_REST_MINUTES,
  SPLIT_REST_FIRST_PART_MINUTES,
} from '../../rules/limits';
import type {ComplianceStatus} from '../../rules/statusTypes';
import type {Tone} from '../../theme/tokens';
import type {EpochMinute} from '../../timeline/types';
import type {IconName} from '../Icon';

/**
 * `elapsed`: it passed after the data end, so the outcome is unknown. `started`: a rest that began
 * in time was still running at the data end. `overdue`: the data shows that it was missed.
 */
export type DeadlineState = 'upcoming' | 'elapsed' | 'started' | 'overdue';

export interface RestDeadline {
  kind: 'daily' | 'weekly';
  icon: IconName;
  label: string;
  timeText: string;
  lengthText: string;
  badge: {label: string; tone: Tone} | null;
}

/** Whether the data ends in a rest that is longer than a break, but not yet a complete daily rest. */
function isDailyRestInProgress({
  restInProgress,
  window,
  evaluationTime,
}: ComplianceStatus): boolean {
  return (
    (restInProgress?.durationMinutes ?? 0) >= SPLIT_REST_FIRST_PART_MINUTES &&
    window.startTime < evaluationTime
  );
}

function getDeadlineState(
  deadlineTime: EpochMinute,
  status: ComplianceStatus,
  currentTime: EpochMinute,
): DeadlineState {
  const {evaluationTime, restInProgress} = status;
  const hasStartedInTime = restInProgress !== null && restInProgress.startTime <= deadlineTime;
  if (deadlineTime < evaluationTime) {
    return hasStartedInTime ? 'started' : 'overdue';
  }
  if (deadlineTime >= currentTime) {
    return 'upcoming';
  }
  // A night’s rest says nothing about a weekly deadline that lies beyond it.
  const isDailyDeadline = deadlineTime <= status.latestDailyRestStartTime;
  return isDailyDeadline && isDailyRestInProgress(status) ? 'started' : 'elapsed';
}

/** The regular rest of 11 h comes first, unless it was missed or only 9 h are still possible. */
function selectDailyRest(
  status: ComplianceStatus,
  currentTime: EpochMinute,
): 'regular' | 'reduced' | 'split' | 'splitIfInterrupted' | 'noReductionLeft' {
  if (status.hasSplitRestFirstPart) {
    return isDailyRestInProgress(status) ? 'splitIfInterrupted' : 'split';
  }
  if (status.requiredDailyRestMinutes === REGULAR_DAILY_REST_MINUTES) {
    return 'noReductionLeft';
  }
  const state = getDeadlineState(status.latestRegularDailyRestStartTime, status, currentTime);
  const isOnlyReducedPossible =
    state === 'elapsed' && status.latestDailyRestStartTime >= currentTime;
  return state === 'overdue' || isOnlyReducedPossible ? 'reduced' : 'regular';
}

export function describeRestDeadlines(
  status: ComplianceStatus,
  currentTime: EpochMinute,
  {t, formatTime, formatRelativeTime}: Formatter,
): RestDeadline[] {
  function describeDeadline(
    kind: RestDeadline['kind'],
    time: EpochMinute,
    isIncomplete: boolean,
  ): Omit<RestDeadline, 'icon' | 'lengthText'> {
    const state = getDeadlineState(time, status, currentTime);
    const badges: Record<DeadlineState, RestDeadline['badge']> = {
      upcoming: isIncomplete
        ? {label: t('dashboard.deadlines.possiblyEarlier'), tone: 'caution'}
        : null,
      elapsed: null,
      started: {label: t('dashboard.deadlines.started'), tone: 'success'},
      overdue: {label: t('dashboard.deadlines.overdue'), tone: 'error'},
    };
    return {
      kind,
      label: t(`dashboard.deadlines.${kind}.${state === 'upcoming' ? 'upcoming' : 'elapsed'}`),
      timeText: capitalizeText(formatRelativeTime(time, currentTime)),
      badge: badges[state],
    };
  }

  const {latestDailyRestStartTime, latestRegularDailyRestStartTime, incomplete} = status;
  const dailyRest = selectDailyRest(status, currentTime);
  const [dailyTime, alternativeTime] =
    dailyRest === 'regular'
      ? [latestRegularDailyRestStartTime, latestDailyRestStartTime]
      : [latestDailyRestStartTime, latestRegularDailyRestStartTime];
  return [
    {
      ...describeDeadline('daily', dailyTime, incomplete.daily),
      icon: 'moon-outline',
      lengthText: t(`dashboard.deadlines.dailyLength.${dailyRest}`, {
        time: formatTime(alternativeTime),
      }),
    },
    {
      ...describeDeadline('weekly', status.weeklyRestDeadlineTime, incomplete.weeklyRest),
      icon: 'home-outline',
      lengthText:
        status.requiredWeeklyRestMinutes === REGULAR_WEEKLY_REST_MINUTES
          ? t('dashboard.deadlines.weeklyRegular')
          : t('dashboard.deadlines.weeklyReducible'),
    },
  ];
}
