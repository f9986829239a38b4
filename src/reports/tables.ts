/** Turns a builder's items into rows of typed cells. */
import type {Formatter} from '../i18n/formatter';
import type {ActivityCategory, Totals} from '../timeline/totals';
import type {Cell, CellType, CellValues, Column, Row, RowDetails} from './types';

export type ColumnDefinition<Item> = Column & {isSummed?: boolean} & {
    [Type in CellType]: {type: Type; getValue: (item: Item) => CellValues[Type] | null};
  }[CellType];

export function createRows<Item>(
  columns: ColumnDefinition<Item>[],
  items: readonly Item[],
  getDetails?: (item: Item) => RowDetails,
): Row[] {
  return items.map(item => ({
    cells: columns.map(column => ({type: column.type, value: column.getValue(item)}) as Cell),
    ...getDetails?.(item),
  }));
}

/** Ignores null values; null if there is no other. */
export function sumKnownValues(values: readonly (number | null)[]): number | null {
  const knownValues = values.filter(value => value !== null);
  return knownValues.length === 0 ? null : knownValues.reduce((sum, value) => sum + value, 0);
}

/** Sums the numeric columns that have `isSummed`. The first column holds the row's label. */
function createTotalRow<Item>(
  columns: ColumnDefinition<Item>[],
  items: readonly Item[],
  {t}: Formatter,
): Row {
  const cells = columns.map((column, index): Cell => {
    const isNumeric =
      column.type === 'duration' || column.type === 'distance' || column.type === 'integer';
    if (isNumeric && column.isSummed) {
      return {type: column.type, value: sumKnownValues(items.map(column.getValue))};
    }
    return {type: 'text', value: index === 0 ? t('reports.columns.total') : ''};
  });
  return {cells};
}

/** One row per item, and their total. */
export function createRowsWithTotal<Item>(
  columns: ColumnDefinition<Item>[],
  items: readonly Item[],
  formatter: Formatter,
  getDetails?: (item: Item) => RowDetails,
): {rows: Row[]; totalRow: Row} {
  return {
    rows: createRows(columns, items, getDetails),
    totalRow: createTotalRow(columns, items, formatter),
  };
}

/** One duration column per category, then the distance. */
export function createTotalsColumns(
  categories: readonly ActivityCategory[],
  {t}: Formatter,
): ColumnDefinition<{totals: Totals}>[] {
  return [
    ...categories.map((category): ColumnDefinition<{totals: Totals}> => ({
      type: 'duration',
      label: t(`totals.${category}`),
      category,
      isSummed: true,
      getValue: ({totals}) => totals.minutes[category],
    })),
    {
      type: 'distance',
      label: t('totals.distance'),
      isSummed: true,
      getValue: ({totals}) => totals.distanceKm,
    },
  ];
}

/** The groups are in order of first appearance. */
export function groupItems<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}
