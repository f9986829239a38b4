import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useFormatter} from '../../hooks/useFormatter';
import {createStylesHook} from '../../theme/ThemeProvider';
import {SPACING} from '../../theme/tokens';
import {getDuration} from '../../timeline/time';
import {ACTIVITY_CATEGORIES, type PeriodSummary} from '../../timeline/totals';
import type {Period} from '../../timeline/types';
import {ActivityIcon} from '../ActivityIcon';
import {ActivityStrip} from '../ActivityStrip';
import {AppText} from '../AppText';
import {formatWarningPeriod, formatWarningTime} from './warningTexts';

interface Props {
  summary: PeriodSummary;
  excessPeriod: Period | null;
}

/** The activities of a warning's period, with a red line above the time past the limit. */
export function WarningChart({summary, excessPeriod}: Props): ReactElement {
  const formatter = useFormatter();
  const {t} = formatter;
  const styles = useStyles();
  const {period, totals} = summary;
  const start = formatWarningTime(period.startTime, formatter);
  const end = formatWarningTime(period.endTime, formatter);
  return (
    <View
      accessible
      role="img"
      aria-label={t('warnings.chartLabel', {period: formatWarningPeriod(period, formatter)})}
      style={styles.chart}>
      {excessPeriod && (
        <View style={styles.excessTrack}>
          <View style={{flex: excessPeriod.startTime - period.startTime}} />
          <View style={[styles.excess, {flex: getDuration(excessPeriod)}]} />
          <View style={{flex: Math.max(0, period.endTime - excessPeriod.endTime)}} />
        </View>
      )}
      <ActivityStrip summary={summary} height={28} />
      <View style={styles.axis}>
        <AppText variant="smallLabel" color="textMuted">
          {start}
        </AppText>
        <AppText variant="smallLabel" color="textMuted" align="right">
          {end}
        </AppText>
      </View>
      <View style={styles.legend}>
        {ACTIVITY_CATEGORIES.filter(category => totals.minutes[category] > 0).map(category => (
          <View key={category} style={styles.legendItem}>
            <ActivityIcon category={category} size={14} />
            <AppText variant="smallLabel">{t(`activities.${category}`)}</AppText>
          </View>
        ))}
        {excessPeriod && (
          <View style={styles.legendItem}>
            <View style={[styles.excess, styles.excessSample]} />
            <AppText variant="smallLabel">{t('warnings.excess')}</AppText>
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  chart: {gap: SPACING.tiny},
  excessTrack: {flexDirection: 'row'},
  excess: {minWidth: 4, height: 4, borderRadius: 2, backgroundColor: colors.error},
  excessSample: {width: 14},
  axis: {flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.gap},
  legend: {
    marginTop: SPACING.tiny,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.gap,
    rowGap: SPACING.tiny,
  },
  legendItem: {flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny},
}));
