import type {Formatter} from '../../i18n/formatter';
import {evaluatePeriod} from '../../rules/evaluatePeriod';
import type {RuleWarning, Seriousness} from '../../rules/warningTypes';
import {listUnknownTimeNotes} from '../notes';
import {createRows, type ColumnDefinition} from '../tables';
import type {Note, ReportContent, ReportSource} from '../types';
import {createCountOverview} from './countOverview';

const SERIOUSNESS_LEVELS: Seriousness[] = ['minor', 'serious', 'verySerious', 'mostSerious'];

function createWarningColumns({t}: Formatter): ColumnDefinition<RuleWarning>[] {
  return [
    {
      type: 'text',
      label: t('reports.columns.rule'),
      role: 'title',
      getValue: ({rule}) => t(`rules.${rule}`),
    },
    {type: 'dateTime', label: t('reports.columns.start'), getValue: item => item.period.startTime},
    {type: 'dateTime', label: t('reports.columns.end'), getValue: item => item.period.endTime},
    {
      type: 'duration',
      label: t('reports.columns.actual'),
      role: 'figure',
      getValue: warning => warning.actualMinutes,
    },
    {type: 'duration', label: t('reports.columns.limit'), getValue: item => item.limitMinutes},
    {
      type: 'text',
      label: t('reports.columns.seriousness'),
      role: 'subtitle',
      getValue: ({seriousness}) => t(`seriousness.${seriousness}`),
    },
    {type: 'text', label: t('reports.columns.article'), getValue: warning => warning.article},
  ];
}

export function buildWarningsReport(source: ReportSource, formatter: Formatter): ReportContent {
  const {t} = formatter;
  const {warnings, notices} = evaluatePeriod(source.history.timeline, source.period);
  const notes: Note[] = [{tone: 'neutral', text: t('reports.warnings.source')}];
  if (notices.length > 0) {
    notes.unshift({tone: 'caution', text: t('reports.warnings.notices', {number: notices.length})});
  }

  const columns = createWarningColumns(formatter);
  const ruleNames = warnings.map(({rule}) => t(`rules.${rule}`));
  const rows = createRows(columns, warnings, warning => ({
    tone: 'error',
    notes: [
      t(`reports.warnings.measures.${warning.rule}`),
      ...(warning.isProvisional ? [t('reports.warnings.provisional')] : []),
      ...listUnknownTimeNotes(warning.unknownMinutes, formatter),
    ],
  }));
  return {
    figures: SERIOUSNESS_LEVELS.map(level => ({
      label: t(`seriousness.${level}`),
      cell: {type: 'integer', value: warnings.filter(item => item.seriousness === level).length},
    })),
    notes,
    overview: createCountOverview(ruleNames, t('reports.columns.rule'), formatter),
    columns,
    sections: [{title: t('reports.tables.warnings'), rows}],
    requiresSignatures: true,
  };
}
