import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING} from '../theme/tokens';
import {AppText} from './AppText';
import {FigureText} from './FigureText';

/** The window width, at a font scale of 1, from which each column count fits. */
const MIN_WIDTH_FOR_THREE_COLUMNS = 380;
const MIN_WIDTH_FOR_TWO_COLUMNS = 260;

export interface LabelledFigure {
  icon?: ReactNode;
  label: string;
  value: string;
}

function useColumnCount(figureCount: number): number {
  const {width, fontScale} = useWindowDimensions();
  // Four figures form two rows of two, and not three and one.
  if (width / fontScale >= MIN_WIDTH_FOR_THREE_COLUMNS && figureCount !== 4) {
    return 3;
  }
  return width / fontScale >= MIN_WIDTH_FOR_TWO_COLUMNS ? 2 : 1;
}

export function FigureGrid({figures}: {figures: LabelledFigure[]}): ReactElement {
  const widthPercent = Math.floor(100 / useColumnCount(figures.length));
  return (
    <View style={styles.grid}>
      {figures.map(({icon, label, value}) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.cell, {width: `${widthPercent}%`}]}>
          <View style={styles.label}>
            {icon}
            <AppText variant="smallLabel" color="textMuted" style={!icon && styles.plainLabel}>
              {label}
            </AppText>
          </View>
          <FigureText>{value}</FigureText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.gap},
  cell: {paddingRight: SPACING.tiny, justifyContent: 'space-between', gap: 2},
  plainLabel: {paddingRight: SPACING.small},
  label: {flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny},
});
