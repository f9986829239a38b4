import type {Formatter} from '../../i18n/formatter';
import {
  countDaysBetween,
  getLocalDate,
  getLocalTime,
  getPeriodRange,
  getRangePeriod,
} from '../../timeline/localDates';
import {sumTotals, type ActivityCategory, type Totals} from '../../timeline/totals';
import type {DateRange} from '../../timeline/types';
import {listCoverageNotes} from '../notes';
import {splitRangeByWeek} from '../ranges';
import {
  listShifts,
  NIGHT_END_HOUR,
  NIGHT_START_HOUR,
  SHIFT_SEPARATION_MINUTES,
  type Shift,
} from '../shifts';
import {createRowsWithTotal, createTotalsColumns, type ColumnDefinition} from '../tables';
import type {Note, ReportContent, ReportSource} from '../types';
import {createWeekColumns, describeWeek} from './weekly';

const SHIFT_CATEGORIES: ActivityCategory[] = [
  'driving',
  'work',
  'availability',
  'break',
  'unknown',
];

type ShiftTotals = Pick<Shift, 'totals' | 'nightMinutes'>;

function getWorkingMinutes({minutes}: Totals): number {
  return minutes.driving + minutes.work;
}

function sumShifts(shifts: ShiftTotals[]): ShiftTotals {
  return {
    totals: sumTotals(shifts),
    nightMinutes: shifts.reduce((sum, shift) => sum + shift.nightMinutes, 0),
  };
}

function createShiftTotalsColumns(formatter: Formatter): ColumnDefinition<ShiftTotals>[] {
  const {t} = formatter;
  return [
    {
      type: 'duration',
      label: t('reports.columns.workingTime'),
      role: 'figure',
      isSummed: true,
      getValue: ({totals}) => getWorkingMinutes(totals),
    },
    ...createTotalsColumns(SHIFT_CATEGORIES, formatter),
    {
      type: 'duration',
      label: t('reports.columns.nightHours'),
      isSummed: true,
      getValue: ({nightMinutes}) => nightMinutes,
    },
  ];
}

function createShiftColumns(formatter: Formatter): ColumnDefinition<Shift>[] {
  const {t, timeZone} = formatter;
  return [
    {
      type: 'date',
      label: t('reports.columns.date'),
      role: 'title',
      getValue: ({period}) => getLocalDate(period.startTime, timeZone),
    },
    {
      type: 'timeRange',
      label: t('reports.columns.shift'),
      role: 'subtitle',
      getValue: ({period}) => {
        const {firstDate, lastDate} = getPeriodRange(period, timeZone);
        return {...period, endDayOffset: countDaysBetween(firstDate, lastDate)};
      },
    },
    ...createShiftTotalsColumns(formatter),
    {
      type: 'text',
      label: t('reports.columns.countries'),
      getValue: ({countries}) => countries.join(', ') || null,
    },
  ];
}

function listMethodNotes({firstDate}: DateRange, formatter: Formatter): Note[] {
  const {t, timeZone, formatTime, formatDuration} = formatter;
  const texts = [
    t('reports.timesheet.method', {
      start: formatTime(getLocalTime(firstDate, timeZone, NIGHT_START_HOUR)),
      end: formatTime(getLocalTime(firstDate, timeZone, NIGHT_END_HOUR)),
    }),
    t('reports.timesheet.shifts', {duration: formatDuration(SHIFT_SEPARATION_MINUTES)}),
  ];
  return texts.map(text => ({tone: 'neutral', text}));
}

export function buildTimesheetReport(source: ReportSource, formatter: Formatter): ReportContent {
  const {t, timeZone} = formatter;
  const weeks = splitRangeByWeek(source.range).map(range => {
    const shifts = listShifts(source.history, getRangePeriod(range, timeZone), timeZone);
    return {range, shifts, ...sumShifts(shifts)};
  });
  const {totals, nightMinutes} = sumShifts(weeks);

  function listShiftNotes({period, isStartCut, isEndCut}: Shift): string[] {
    const endsWithData = period.endTime === source.history.timeline.dataEndTime;
    return [
      ...(isStartCut ? [t('reports.timesheet.startCut')] : []),
      ...(isEndCut ? [t('reports.timesheet.endCut')] : []),
      ...(endsWithData ? [t('reports.timesheet.endsWithData')] : []),
    ];
  }

  const columns = createShiftColumns(formatter);
  const weekColumns: ColumnDefinition<(typeof weeks)[number]>[] = [
    ...createWeekColumns(formatter),
    {
      type: 'bar',
      label: '',
      getValue: week => getWorkingMinutes(week.totals),
    },
    ...createShiftTotalsColumns(formatter),
  ];
  return {
    figures: [
      {
        label: t('reports.columns.workingTime'),
        cell: {type: 'duration', value: getWorkingMinutes(totals)},
      },
      ...(['driving', 'work', 'availability'] as const).map(category => ({
        label: t(`totals.${category}`),
        category,
        cell: {type: 'duration' as const, value: totals.minutes[category]},
      })),
      {label: t('reports.columns.nightHours'), cell: {type: 'duration', value: nightMinutes}},
      {label: t('totals.distance'), cell: {type: 'distance', value: totals.distanceKm}},
    ],
    notes: [
      ...listCoverageNotes(source, 'places', formatter),
      ...listMethodNotes(source.range, formatter),
    ],
    overview: {
      title: t('reports.tables.byWeek'),
      columns: weekColumns,
      repeatsSectionTotals: true,
      ...createRowsWithTotal(weekColumns, weeks, formatter),
    },
    columns,
    sections: weeks.map(({range, shifts}) => ({
      ...describeWeek(range, formatter),
      ...createRowsWithTotal(columns, shifts, formatter, shift => ({notes: listShiftNotes(shift)})),
    })),
  };
}
