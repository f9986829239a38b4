import {capitalizeText, type Formatter} from '../../i18n/formatter';
import {evaluatePeriod} from '../../rules/evaluatePeriod';
import {getLocalDate} from '../../timeline/localDates';
import {listCountries} from '../../timeline/records';
import {convertSecondsToTime, getDuration} from '../../timeline/time';
import {
  ACTIVITY_CATEGORIES,
  summarizeDays,
  sumTotals,
  type CategorizedSegment,
  type DaySummary,
} from '../../timeline/totals';
import {createWarningNote} from '../notes';
import {
  createRows,
  createRowsWithTotal,
  createTotalsColumns,
  groupItems,
  type ColumnDefinition,
} from '../tables';
import type {Note, ReportContent, ReportSource} from '../types';

/** A day's date, chart and totals. The weekly summary has the same columns. */
export function createDayColumns(formatter: Formatter): ColumnDefinition<DaySummary>[] {
  const {t} = formatter;
  return [
    {type: 'date', label: t('reports.columns.date'), role: 'title', getValue: day => day.date},
    {type: 'strip', label: t('reports.columns.activities'), getValue: day => day},
    ...createTotalsColumns(ACTIVITY_CATEGORIES, formatter),
  ];
}

function createSegmentColumns({t}: Formatter): ColumnDefinition<CategorizedSegment>[] {
  // A year has about 10,000 rows, so the texts are read once and not through `t` each time.
  const activityNames = t('activities', {returnObjects: true});
  const slotNames = t('reports.slots', {returnObjects: true});
  const entryNames = t('day.entry', {returnObjects: true});
  function getEntryName({source, isCrew}: CategorizedSegment): string {
    if (source === 'manualEntry') {
      return entryNames.manualEntry;
    }
    return isCrew ? entryNames.crew : '';
  }
  return [
    {type: 'timeRange', label: t('reports.columns.time'), role: 'subtitle', getValue: item => item},
    {
      type: 'text',
      label: t('reports.columns.activity'),
      role: 'title',
      getValue: ({category}) => activityNames[category],
    },
    {
      type: 'text',
      label: t('reports.columns.slot'),
      role: 'subtitle',
      getValue: ({slot}) => (slot ? slotNames[slot] : ''),
    },
    {type: 'text', label: t('reports.columns.details'), role: 'subtitle', getValue: getEntryName},
    {type: 'duration', label: t('reports.columns.duration'), role: 'figure', getValue: getDuration},
  ];
}

export function buildDailyReport(source: ReportSource, formatter: Formatter): ReportContent {
  const {t, timeZone} = formatter;
  const {history, range, period} = source;
  const days = summarizeDays(history, range, timeZone);
  const {warnings} = evaluatePeriod(history.timeline, period);
  const getDate = (seconds: number): string =>
    getLocalDate(convertSecondsToTime(seconds), timeZone);
  const usesByDate = groupItems(history.vehicleUses, use => getDate(use.firstUseSeconds));
  const placesByDate = groupItems(history.places, place => getDate(place.timeSeconds));
  const warningsByDate = groupItems(warnings, item => getLocalDate(item.occurrenceTime, timeZone));

  function describeVehiclesAndCountries({date}: DaySummary): string {
    const registrations = new Set(usesByDate.get(date)?.map(use => use.registration));
    const countries = listCountries(placesByDate.get(date) ?? []).map(formatter.formatCountry);
    return [[...registrations].join(', '), countries.join(', ')].filter(Boolean).join(' · ');
  }

  function listWarningNotes({date}: DaySummary): Note[] {
    return (warningsByDate.get(date) ?? []).map(warning => createWarningNote(warning, formatter));
  }

  const columns = createSegmentColumns(formatter);
  const dayColumns = createDayColumns(formatter);
  return {
    totals: sumTotals(days),
    figures: [],
    notes: [],
    overview: {
      title: t('reports.tables.byDay'),
      columns: dayColumns,
      repeatsSectionTotals: true,
      ...createRowsWithTotal(dayColumns, days, formatter),
    },
    columns,
    sections: days.map(day => ({
      title: capitalizeText(formatter.formatDate(day.date, 'full')),
      subtitle: describeVehiclesAndCountries(day),
      day,
      totals: day.totals,
      notes: listWarningNotes(day),
      rows: createRows(
        columns,
        day.segments.filter(segment => segment.source !== 'gap'),
        ({category}) => ({category}),
      ),
    })),
  };
}
