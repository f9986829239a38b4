/** Statements that several reports make. */
import type {Formatter} from '../i18n/formatter';
import type {RuleWarning} from '../rules/warningTypes';
import {findLostPeriods} from '../timeline/completeness';
import {getPeriodRange, getRangePeriod} from '../timeline/localDates';
import {clipPeriods, unitePeriods} from '../timeline/time';
import type {Note, ReportSource} from './types';

/** Says where the data starts or ends inside the requested range, and whether days are lost. */
export function listDataNotes(source: ReportSource, formatter: Formatter): Note[] {
  const {t, formatDate, formatDateTime} = formatter;
  const {requestedRange, range, period} = source;
  const {dataEndTime} = source.history.timeline;
  const notes: Note[] = [];
  if (requestedRange.firstDate < range.firstDate) {
    const date = formatDate(range.firstDate);
    notes.push({tone: 'neutral', text: t('reports.notes.dataStart', {date})});
  }
  if (dataEndTime < period.endTime || range.lastDate < requestedRange.lastDate) {
    const time = formatDateTime(dataEndTime);
    notes.push({tone: 'neutral', text: t('reports.notes.dataEnd', {time})});
  }
  const lostPeriods = findLostPeriods(source.history, period);
  if (lostPeriods.length > 0) {
    notes.push({tone: 'caution', text: formatter.formatLostDays(lostPeriods)});
  }
  return notes;
}

/** Says so if the imported files hold records of `kind` for only some dates of the range. */
export function listCoverageNotes(
  {history, period, range}: ReportSource,
  kind: 'vehicles' | 'places',
  {t, timeZone, formatDateRange}: Formatter,
): Note[] {
  const wholeDayPeriods = history.recordCoverage[kind].map(covered =>
    getRangePeriod(getPeriodRange(covered, timeZone), timeZone),
  );
  const coveredRanges = clipPeriods(unitePeriods(wholeDayPeriods), period).map(covered =>
    getPeriodRange(covered, timeZone),
  );
  const firstRange = coveredRanges.at(0);
  if (!firstRange) {
    return [{tone: 'caution', text: t(`reports.coverage.${kind}.none`)}];
  }
  if (firstRange.firstDate === range.firstDate && firstRange.lastDate === range.lastDate) {
    return [];
  }
  const dates = coveredRanges.map(formatDateRange).join('; ');
  return [{tone: 'caution', text: t(`reports.coverage.${kind}.partial`, {dates})}];
}

export function createWarningNote(warning: RuleWarning, formatter: Formatter): Note {
  const {t, formatDateTime, formatDuration} = formatter;
  const text = t('reports.notes.warning', {
    rule: t(`rules.${warning.rule}`),
    time: formatDateTime(warning.occurrenceTime, 'weekdayDayMonth'),
    actual: formatDuration(warning.actualMinutes),
    limit: formatDuration(warning.limitMinutes),
  });
  return {tone: 'error', text};
}

export function listUnknownTimeNotes(unknownMinutes: number, formatter: Formatter): string[] {
  const duration = formatter.formatDuration(unknownMinutes);
  return unknownMinutes > 0 ? [formatter.t('reports.notes.unknownTime', {duration})] : [];
}
