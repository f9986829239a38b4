import type {CardEvent} from '../../card/types';
import type {Formatter} from '../../i18n/formatter';
import {convertSecondsToTime} from '../../timeline/time';
import {createRows, type ColumnDefinition} from '../tables';
import type {ReportContent, ReportSource} from '../types';
import {createCountOverview} from './countOverview';

function createEventColumns({t, formatEventCode}: Formatter): ColumnDefinition<CardEvent>[] {
  return [
    {
      type: 'dateTime',
      label: t('reports.columns.start'),
      getValue: ({beginSeconds}) => convertSecondsToTime(beginSeconds),
    },
    {
      type: 'dateTime',
      label: t('reports.columns.end'),
      getValue: ({endSeconds}) => (endSeconds === null ? null : convertSecondsToTime(endSeconds)),
    },
    {
      type: 'text',
      label: t('reports.columns.kind'),
      role: 'subtitle',
      getValue: ({kind}) => t(`day.eventKinds.${kind}`),
    },
    {
      type: 'text',
      label: t('reports.columns.description'),
      role: 'title',
      getValue: ({code}) => formatEventCode(code),
    },
    {type: 'text', label: t('reports.columns.vehicle'), getValue: item => item.vehicleRegistration},
  ];
}

export function buildEventsReport({history}: ReportSource, formatter: Formatter): ReportContent {
  const {t} = formatter;
  const {events} = history;
  const columns = createEventColumns(formatter);
  const descriptions = events.map(({code}) => formatter.formatEventCode(code));
  return {
    figures: (['event', 'fault'] as const).map(kind => ({
      label: t(`reports.events.counts.${kind}`),
      cell: {type: 'integer', value: events.filter(event => event.kind === kind).length},
    })),
    notes: [{tone: 'neutral', text: t('reports.events.capacity')}],
    overview: createCountOverview(descriptions, t('reports.columns.description'), formatter),
    columns,
    sections: [{title: t('reports.tables.events'), rows: createRows(columns, events)}],
  };
}
