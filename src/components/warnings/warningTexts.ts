/** Puts a warning into a driver's words. */
import type {Formatter} from '../../i18n/formatter';
import {MAX_DAILY_DRIVING_MINUTES, REDUCED_DAILY_REST_MINUTES} from '../../rules/limits';
import type {
  ContinuousDrivingDetails,
  DailyRestDetails,
  RuleWarning,
} from '../../rules/warningTypes';
import {getLocalDate} from '../../timeline/localDates';
import {getDuration} from '../../timeline/time';
import type {EpochMinute, Period} from '../../timeline/types';

/** The placeholders that the texts of all rules share. */
type WarningValues = Record<'actual' | 'limit' | 'difference' | 'start' | 'end' | 'period', string>;

/** `Mon 22 Jun, 06:10`. */
export function formatWarningTime(time: EpochMinute, formatter: Formatter): string {
  return formatter.formatDateTime(time, 'weekdayDayMonth');
}

/** `Mon 22 Jun, 06:10 – 11:10`. The end has its own date if that differs. */
export function formatWarningPeriod({startTime, endTime}: Period, formatter: Formatter): string {
  const {timeZone, formatTime} = formatter;
  const isOneDay = getLocalDate(startTime, timeZone) === getLocalDate(endTime, timeZone);
  const endText = isOneDay ? formatTime(endTime) : formatWarningTime(endTime, formatter);
  return `${formatWarningTime(startTime, formatter)} – ${endText}`;
}

function formatValues(warning: RuleWarning, formatter: Formatter): WarningValues {
  const {actualMinutes, limitMinutes, period} = warning;
  return {
    actual: formatter.formatDuration(actualMinutes),
    limit: formatter.formatDuration(limitMinutes),
    difference: formatter.formatDuration(Math.abs(actualMinutes - limitMinutes)),
    start: formatWarningTime(period.startTime, formatter),
    end: formatWarningTime(period.endTime, formatter),
    period: formatWarningPeriod(period, formatter),
  };
}

export function formatWarningTitle(warning: RuleWarning, formatter: Formatter): string {
  return formatter.t(`warnings.title.${warning.rule}`, formatValues(warning, formatter));
}

/** One line with the actual value and the limit. */
export function formatWarningSummary(warning: RuleWarning, formatter: Formatter): string {
  return formatter.t(`warnings.summary.${warning.rule}`, {
    ...formatValues(warning, formatter),
    time: formatter.formatTime(warning.period.startTime),
  });
}

function explainBreaks(
  {firstBreakPart, longestBreakMinutes}: ContinuousDrivingDetails,
  {t, formatDuration, formatTimeRange}: Formatter,
): string {
  if (firstBreakPart) {
    return t('warnings.explanation.firstBreakPart', {
      duration: formatDuration(getDuration(firstBreakPart)),
      time: formatTimeRange(firstBreakPart),
    });
  }
  return longestBreakMinutes > 0
    ? t('warnings.explanation.shortBreak', {duration: formatDuration(longestBreakMinutes)})
    : t('warnings.explanation.noBreak');
}

function explainDailyRest(
  {rest, isRestCutByWindow}: DailyRestDetails,
  values: WarningValues,
  formatter: Formatter,
): string {
  if (!rest) {
    return formatter.t('warnings.explanation.noRest', values);
  }
  return formatter.t(
    isRestCutByWindow ? 'warnings.explanation.lateRest' : 'warnings.explanation.shortRest',
    {...values, time: formatWarningTime(rest.startTime, formatter)},
  );
}

/** The arithmetic behind `warning`, as whole sentences. */
export function explainWarning(warning: RuleWarning, formatter: Formatter): string[] {
  const {t, formatDuration} = formatter;
  const values = formatValues(warning, formatter);
  switch (warning.rule) {
    case 'continuousDriving':
      return [
        t('warnings.explanation.continuousDriving', values),
        explainBreaks(warning, formatter),
      ];
    case 'dailyDriving':
      return [
        t('warnings.explanation.dailyDriving', values),
        warning.limitMinutes > MAX_DAILY_DRIVING_MINUTES
          ? t('warnings.explanation.extensionExceeded', values)
          : t('warnings.explanation.noExtensionLeft', values),
      ];
    case 'weeklyDriving':
      return [
        t('warnings.explanation.weeklyDriving', values),
        t('warnings.explanation.weekBoundary'),
      ];
    case 'fortnightDriving':
      return [
        t('warnings.explanation.fortnightDriving', {
          ...values,
          firstWeek: formatDuration(warning.firstWeekMinutes),
          secondWeek: formatDuration(warning.secondWeekMinutes),
        }),
        t('warnings.explanation.weekBoundary'),
      ];
    case 'dailyRest':
      return [
        t(
          warning.isCrew ? 'warnings.explanation.crewWindow' : 'warnings.explanation.window',
          values,
        ),
        explainDailyRest(warning, values, formatter),
        ...(warning.limitMinutes > REDUCED_DAILY_REST_MINUTES
          ? [t('warnings.explanation.noReductionLeft')]
          : []),
      ];
    case 'weeklyRestLate':
      return [
        t('warnings.explanation.weeklyRestLate', {
          ...values,
          due: formatWarningTime(warning.dueTime, formatter),
        }),
      ];
    case 'weeklyRestShort':
      return [t(`warnings.explanation.${warning.cause}`, values)];
    case 'weeklyRestCompensation':
      return [
        t('warnings.explanation.weeklyRestCompensation', {
          ...values,
          duration: formatDuration(warning.reducedRestMinutes),
        }),
      ];
  }
}

/** The reasons why the verdict may not stand. */
export function listWarningNotes(warning: RuleWarning, {t, formatDuration}: Formatter): string[] {
  const notes: string[] = [];
  if (warning.isProvisional) {
    notes.push(t('warnings.notes.provisional'));
  }
  if (warning.rule === 'weeklyRestShort' && warning.cause === 'noRegularRest') {
    notes.push(t('warnings.notes.derogation'));
  }
  if (warning.unknownMinutes > 0) {
    notes.push(t('warnings.notes.unknownTime', {duration: formatDuration(warning.unknownMinutes)}));
  }
  return notes;
}
