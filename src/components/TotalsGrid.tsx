import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useFormatter} from '../hooks/useFormatter';
import {SPACING} from '../theme/tokens';
import {ACTIVITY_CATEGORIES, type Totals} from '../timeline/totals';
import {ActivityIcon} from './ActivityIcon';
import {AppText} from './AppText';
import {FigureText} from './FigureText';
import {Icon} from './Icon';

/** The window width, at a font scale of 1, from which each column count fits. */
const MIN_WIDTH_FOR_THREE_COLUMNS = 380;
const MIN_WIDTH_FOR_TWO_COLUMNS = 260;

function useColumnCount(): number {
  const {width, fontScale} = useWindowDimensions();
  if (width / fontScale >= MIN_WIDTH_FOR_THREE_COLUMNS) {
    return 3;
  }
  return width / fontScale >= MIN_WIDTH_FOR_TWO_COLUMNS ? 2 : 1;
}

function TotalCell({
  icon,
  label,
  value,
}: {
  icon: ReactNode;
  label: string;
  value: string;
}): ReactElement {
  const columnCount = useColumnCount();
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      style={[styles.cell, {width: `${Math.floor(100 / columnCount)}%`}]}>
      <View style={styles.label}>
        {icon}
        <AppText variant="smallLabel" color="textMuted">
          {label}
        </AppText>
      </View>
      <FigureText>{value}</FigureText>
    </View>
  );
}

/** Each activity's total and the distance. Unknown time appears only if there is some. */
export function TotalsGrid({totals}: {totals: Totals}): ReactElement {
  const {t} = useTranslation();
  const {formatDuration, formatDistance} = useFormatter();
  const categories = ACTIVITY_CATEGORIES.filter(
    category => category !== 'unknown' || totals.minutes.unknown > 0,
  );
  return (
    <View style={styles.grid}>
      {categories.map(category => (
        <TotalCell
          key={category}
          icon={<ActivityIcon category={category} size={14} />}
          label={t(`totals.${category}`)}
          value={formatDuration(totals.minutes[category])}
        />
      ))}
      <TotalCell
        icon={<Icon name="navigate-outline" size={14} color="textMuted" />}
        label={t('totals.distance')}
        value={formatDistance(totals.distanceKm)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.gap},
  cell: {paddingRight: SPACING.tiny, gap: 2},
  label: {flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny},
});
