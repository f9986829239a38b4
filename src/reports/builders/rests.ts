import type {Formatter} from '../../i18n/formatter';
import {evaluatePeriod} from '../../rules/evaluatePeriod';
import type {ClassifiedRest, Compensation} from '../../rules/restTypes';
import type {Tone} from '../../theme/tokens';
import {getDuration} from '../../timeline/time';
import type {EpochMinute} from '../../timeline/types';
import {listUnknownTimeNotes} from '../notes';
import {createRows, groupItems, type ColumnDefinition} from '../tables';
import type {Figure, Overview, ReportContent, ReportSource} from '../types';

const COMPENSATION_TONES = {repaid: 'success', open: 'caution', overdue: 'error'} as const;

function getKindName({weeklyKind, dailyKind}: ClassifiedRest, {t}: Formatter): string {
  return weeklyKind ? t(`restKinds.weekly.${weeklyKind}`) : t(`restKinds.daily.${dailyKind}`);
}

function getRestTone({weeklyKind, dailyKind, isInProgress}: ClassifiedRest): Tone | undefined {
  if (weeklyKind) {
    return 'accent';
  }
  if (isInProgress || dailyKind === 'regular' || dailyKind === 'split') {
    return undefined;
  }
  return dailyKind === 'reduced' ? 'caution' : 'error';
}

function listRestNotes(rest: ClassifiedRest, formatter: Formatter): string[] {
  const {t, formatDuration, formatDateTime} = formatter;
  const {compensation, firstPart, dailyKind} = rest;
  const isShortInWindow =
    (dailyKind === 'reduced' || dailyKind === 'insufficient') &&
    rest.minutesInWindow < rest.durationMinutes;
  const notes = [
    rest.isInProgress && t('reports.rests.inProgress'),
    (rest.isStartCut || (rest.isEndCut && !rest.isInProgress)) && t('reports.rests.cut'),
    isShortInWindow &&
      t('reports.rests.inWindow', {duration: formatDuration(rest.minutesInWindow)}),
    firstPart &&
      !rest.weeklyKind &&
      t('reports.rests.firstPart', {duration: formatDuration(getDuration(firstPart))}),
    rest.isFerry && t('reports.rests.ferry'),
    rest.isAdditional && rest.weeklyKind === 'reduced' && t('reports.rests.additional'),
    compensation &&
      t('reports.rests.compensation', {
        duration: formatDuration(compensation.owedMinutes),
        time: formatDateTime(compensation.deadlineTime),
      }),
    ...listUnknownTimeNotes(rest.unknownMinutes, formatter),
  ];
  return notes.filter(note => typeof note === 'string');
}

function createRestColumns(formatter: Formatter): ColumnDefinition<ClassifiedRest>[] {
  const {t} = formatter;
  return [
    {
      type: 'text',
      label: t('reports.columns.kind'),
      role: 'title',
      getValue: rest => getKindName(rest, formatter),
    },
    {type: 'dateTime', label: t('reports.columns.start'), getValue: rest => rest.period.startTime},
    {type: 'dateTime', label: t('reports.columns.end'), getValue: rest => rest.period.endTime},
    {type: 'bar', label: '', getValue: rest => rest.durationMinutes},
    {
      type: 'duration',
      label: t('reports.columns.duration'),
      role: 'figure',
      getValue: rest => rest.durationMinutes,
    },
  ];
}

function createCompensationOverview(
  compensations: Compensation[],
  dataEndTime: EpochMinute,
  {t}: Formatter,
): Overview {
  function getStatus({settledTime, deadlineTime}: Compensation): keyof typeof COMPENSATION_TONES {
    if (settledTime !== null) {
      return 'repaid';
    }
    return deadlineTime <= dataEndTime ? 'overdue' : 'open';
  }
  const columns: ColumnDefinition<Compensation>[] = [
    {
      type: 'text',
      label: t('reports.columns.status'),
      role: 'title',
      getValue: item => t(`reports.rests.statuses.${getStatus(item)}`),
    },
    {
      type: 'dateTime',
      label: t('restKinds.weekly.reduced'),
      getValue: item => item.reducedRest.startTime,
    },
    {type: 'dateTime', label: t('reports.columns.due'), getValue: item => item.deadlineTime},
    {type: 'dateTime', label: t('reports.columns.repaid'), getValue: item => item.settledTime},
    {
      type: 'duration',
      label: t('reports.columns.owed'),
      role: 'figure',
      getValue: item => item.owedMinutes,
    },
  ];
  return {
    title: t('reports.tables.compensation'),
    columns,
    rows: createRows(columns, compensations, item => ({tone: COMPENSATION_TONES[getStatus(item)]})),
  };
}

export function buildRestsReport(source: ReportSource, formatter: Formatter): ReportContent {
  const {timeline} = source.history;
  const {rests} = evaluatePeriod(timeline, source.period);
  const compensations = rests.flatMap(rest => rest.compensation ?? []);
  const restsByKind = groupItems(rests, rest => getKindName(rest, formatter));
  const columns = createRestColumns(formatter);
  const rows = createRows(columns, rests, rest => ({
    tone: getRestTone(rest),
    notes: listRestNotes(rest, formatter),
  }));
  return {
    figures: [...restsByKind].map(([label, group]): Figure => ({
      label,
      cell: {type: 'integer', value: group.length},
    })),
    notes: [],
    overview: createCompensationOverview(compensations, timeline.dataEndTime, formatter),
    columns,
    sections: [{title: formatter.t('reports.tables.rests'), rows}],
  };
}
