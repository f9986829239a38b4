import type {Formatter} from '../../i18n/formatter';
import {createRowsWithTotal, groupItems, type ColumnDefinition} from '../tables';
import type {Overview} from '../types';

/** How often each of `names` occurs, most frequent first. */
export function createCountOverview(
  names: string[],
  nameLabel: string,
  formatter: Formatter,
): Overview {
  const {t} = formatter;
  const groups = [...groupItems(names, name => name).values()].sort((a, b) => b.length - a.length);
  const columns: ColumnDefinition<string[]>[] = [
    {type: 'text', label: nameLabel, role: 'title', getValue: ([name]) => name},
    {type: 'bar', label: '', getValue: group => group.length},
    {
      type: 'integer',
      label: t('reports.columns.count'),
      role: 'figure',
      isSummed: true,
      getValue: group => group.length,
    },
  ];
  return {
    title: t('reports.tables.byKind'),
    columns,
    ...createRowsWithTotal(columns, groups, formatter),
  };
}
