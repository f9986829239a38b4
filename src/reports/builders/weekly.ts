import type {Formatter} from '../../i18n/formatter';
import {evaluatePeriod} from '../../rules/evaluatePeriod';
import {getLegalWeeks, selectLegalWeek} from '../../rules/getLegalWeeks';
import {MAX_FORTNIGHT_DRIVING_MINUTES, MAX_WEEKLY_DRIVING_MINUTES} from '../../rules/limits';
import type {LegalWeek} from '../../rules/restTypes';
import {isFortnightComplete} from '../../timeline/completeness';
import {
  getIsoWeekNumber,
  getLocalDate,
  getRangePeriod,
  getWeekRange,
} from '../../timeline/localDates';
import {ACTIVITY_CATEGORIES, summarizeDays, sumTotals} from '../../timeline/totals';
import type {DateRange, History} from '../../timeline/types';
import {createWarningNote} from '../notes';
import {splitRangeByWeek} from '../ranges';
import {
  createRowsWithTotal,
  createTotalsColumns,
  groupItems,
  type ColumnDefinition,
} from '../tables';
import type {Note, ReportContent, ReportSource} from '../types';
import {createDayColumns} from './daily';

/** The title and subtitle of a week's section. */
export function describeWeek(
  range: DateRange,
  {t, formatDateRange}: Formatter,
): {title: string; subtitle: string} {
  return {
    title: t('calendar.weekNumber', {number: getIsoWeekNumber(range.firstDate)}),
    subtitle: formatDateRange(range),
  };
}

export function createWeekColumns({t}: Formatter): ColumnDefinition<{range: DateRange}>[] {
  return [
    {
      type: 'text',
      label: t('reports.columns.week'),
      getValue: ({range}) => String(getIsoWeekNumber(range.firstDate)),
    },
    {type: 'date', label: t('reports.range.firstDate'), getValue: ({range}) => range.firstDate},
  ];
}

function listLegalWeekNotes(history: History, week: LegalWeek, formatter: Formatter): Note[] {
  const {t, formatDateTime, formatDuration} = formatter;
  const text = t('reports.notes.legalWeek', {
    start: formatDateTime(week.period.startTime, 'weekdayDayMonth'),
    week: formatDuration(week.drivingMinutes),
    weekLimit: formatDuration(MAX_WEEKLY_DRIVING_MINUTES),
    fortnight: formatDuration(week.fortnightDrivingMinutes),
    fortnightLimit: formatDuration(MAX_FORTNIGHT_DRIVING_MINUTES),
  });
  const notes: Note[] = [{tone: 'neutral', text}];
  if (!isFortnightComplete(history, week.period)) {
    notes.push({tone: 'caution', text: t('calendar.week.incompleteNote')});
  }
  return notes;
}

export function buildWeeklyReport(source: ReportSource, formatter: Formatter): ReportContent {
  const {t, timeZone} = formatter;
  const {history, period} = source;
  const {warnings} = evaluatePeriod(history.timeline, period);
  const warningsByDate = groupItems(warnings, item => getLocalDate(item.occurrenceTime, timeZone));
  const legalWeeks = getLegalWeeks(history.timeline, period);
  const weeks = splitRangeByWeek(source.range).map(range => {
    const days = summarizeDays(history, range, timeZone);
    return {range, days, totals: sumTotals(days)};
  });

  const columns = createDayColumns(formatter);
  const weekColumns: ColumnDefinition<(typeof weeks)[number]>[] = [
    ...createWeekColumns(formatter),
    {type: 'bar', label: t('totals.driving'), getValue: ({totals}) => totals.minutes.driving},
    ...createTotalsColumns(ACTIVITY_CATEGORIES, formatter),
  ];
  return {
    totals: sumTotals(weeks),
    figures: [],
    notes: [],
    overview: {
      title: t('reports.tables.byWeek'),
      columns: weekColumns,
      repeatsSectionTotals: true,
      ...createRowsWithTotal(weekColumns, weeks, formatter),
    },
    columns,
    sections: weeks.map(({range, days, totals}) => {
      const localWeek = getRangePeriod(getWeekRange(range.firstDate), timeZone);
      return {
        ...describeWeek(range, formatter),
        totals,
        notes: [
          ...listLegalWeekNotes(history, selectLegalWeek(legalWeeks, localWeek), formatter),
          ...days
            .flatMap(day => warningsByDate.get(day.date) ?? [])
            .map(warning => createWarningNote(warning, formatter)),
        ],
        ...createRowsWithTotal(columns, days, formatter, ({date}) => ({
          tone: warningsByDate.has(date) ? 'error' : undefined,
        })),
      };
    }),
  };
}
