/** Words the steps of a schedule and its arrival. */
import type {Formatter} from '../../i18n/formatter';
import type {ScheduleStep} from '../../rules/planTypes';
import {getDuration} from '../../timeline/time';
import type {ActivityCategory} from '../../timeline/totals';
import type {EpochMinute} from '../../timeline/types';
import type {PlanResult} from './restPlan';

export interface ScheduleRow {
  time: EpochMinute;
  /** Null for the arrival. */
  category: ActivityCategory | null;
  title: string;
  subtitle?: string;
  badge?: string;
}

function describeStep(step: ScheduleStep, {t, formatDuration}: Formatter): ScheduleRow {
  const minutes = getDuration(step.period);
  const row = {
    time: step.period.startTime,
    title: t(`planner.steps.${step.kind}`, {duration: formatDuration(minutes)}),
  };
  if (step.kind === 'drive') {
    const badge = step.usesExtension ? t('planner.steps.usesExtension') : undefined;
    return {...row, category: 'driving', badge};
  }
  return {
    ...row,
    category: step.kind === 'break' ? 'break' : 'rest',
    subtitle:
      step.totalRestMinutes > minutes
        ? t('planner.steps.totalRest', {duration: formatDuration(step.totalRestMinutes)})
        : t(`dashboard.overview.reached.${step.reason}`),
    badge: step.usesReduction ? t('planner.steps.reduced') : undefined,
  };
}

export function listScheduleRows(
  {schedule, nextRest}: PlanResult,
  formatter: Formatter,
): ScheduleRow[] {
  const {t, formatDateTime} = formatter;
  return [
    ...schedule.steps.map(step => describeStep(step, formatter)),
    {
      time: schedule.arrivalTime,
      category: null,
      title: t('planner.steps.arrive'),
      subtitle: t(`planner.steps.${nextRest.kind}RestAfterArrival`, {
        time: formatDateTime(nextRest.time, 'weekday'),
      }),
    },
  ];
}
