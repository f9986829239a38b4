import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ActivityIcon} from '../../components/ActivityIcon';
import {AppText} from '../../components/AppText';
import {DayRow} from '../../components/DayRow';
import {ActivityTile} from '../../components/IconTile';
import {useFormatter} from '../../hooks/useFormatter';
import {formatCell, formatFigure, isChartColumn} from '../../reports/formatCell';
import type {Cell, Column, Row} from '../../reports/types';
import {SPACING, TONES} from '../../theme/tokens';

/** A list row leaves out what a table has to fill in: empty text and a duration of zero. */
function isBlank({type, value}: Cell): boolean {
  return value === '' || (type === 'duration' && value === 0);
}

/** A cell without a role: its pictogram or label, then its value. */
function LabelledValue({column, text}: {column: Column; text: string}): ReactElement {
  return (
    <View aria-label={`${column.label}: ${text}`} style={styles.value}>
      {column.category ? (
        <ActivityIcon category={column.category} size={14} />
      ) : (
        <AppText variant="caption" color="textMuted">
          {column.label}
        </AppText>
      )}
      <AppText variant="caption">{text}</AppText>
    </View>
  );
}

/** One table row as a list row, since a phone is too narrow for the PDF's columns. */
export function PreviewRow({columns, row}: {columns: Column[]; row: Row}): ReactElement {
  const formatter = useFormatter();
  const day = row.cells.find(cell => cell.type === 'strip')?.value;
  if (day) {
    return <DayRow day={day} hasWarning={row.tone === 'error'} />;
  }

  function joinTexts(role: Column['role'], format: typeof formatCell): string {
    const cells = row.cells.filter((_, index) => columns[index].role === role);
    return cells
      .map(cell => format(cell, formatter))
      .filter(Boolean)
      .join(' · ');
  }

  const subtitle = joinTexts('subtitle', formatCell);
  const values = columns
    .map((column, index) => ({column, cell: row.cells[index]}))
    .filter(({column, cell}) => !column.role && !isChartColumn(column) && !isBlank(cell));
  return (
    <View accessible style={styles.row}>
      {row.category && <ActivityTile category={row.category} />}
      <View style={styles.content}>
        <View style={styles.titleLine}>
          <AppText variant="rowTitle" color={row.tone && TONES[row.tone].foreground}>
            {joinTexts('title', formatCell)}
          </AppText>
          <AppText variant="bodyStrong">{joinTexts('figure', formatFigure)}</AppText>
        </View>
        {!!subtitle && (
          <AppText variant="caption" color="textMuted">
            {subtitle}
          </AppText>
        )}
        {values.length > 0 && (
          <View style={styles.values}>
            {values.map(({column, cell}, index) => (
              <LabelledValue key={index} column={column} text={formatCell(cell, formatter)} />
            ))}
          </View>
        )}
        {!!row.notes?.length && (
          <AppText variant="caption" color="textMuted">
            {row.notes.join(' ')}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: SPACING.gap},
  content: {flex: 1, gap: 2},
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  values: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.gap, rowGap: 2},
  value: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.tiny,
  },
});
