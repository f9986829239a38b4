import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {ActivityIcon} from '../../components/ActivityIcon';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import {useFormatter} from '../../hooks/useFormatter';
import {createStylesHook, useTheme} from '../../theme/ThemeProvider';
import {SPACING} from '../../theme/tokens';
import {LEVEL_BOUNDS_MINUTES, listLevelColors} from './drivingLevels';

function LegendItem({label, children}: {label: string; children: ReactNode}): ReactElement {
  return (
    <View style={useStyles().item}>
      {children}
      <AppText variant="smallLabel" color="textMuted">
        {label}
      </AppText>
    </View>
  );
}

export function MonthLegend(): ReactElement {
  const styles = useStyles();
  const {t, formatCompactDuration} = useFormatter();

  function getLevelLabel(level: number): string {
    return level < LEVEL_BOUNDS_MINUTES.length
      ? t('calendar.legend.upTo', {duration: formatCompactDuration(LEVEL_BOUNDS_MINUTES[level])})
      : t('calendar.legend.over', {
          duration: formatCompactDuration(LEVEL_BOUNDS_MINUTES[level - 1]),
        });
  }

  return (
    <View style={styles.legend}>
      <View style={styles.line}>
        <LegendItem label={t('activities.driving')}>
          <ActivityIcon category="driving" size={14} />
        </LegendItem>
        {listLevelColors(useTheme()).map(({backgroundColor}, level) => (
          <LegendItem key={level} label={getLevelLabel(level)}>
            <View style={[styles.swatch, {backgroundColor}]} />
          </LegendItem>
        ))}
      </View>
      <View style={styles.line}>
        {(['rest', 'work', 'availability', 'unknown'] as const).map(category => (
          <LegendItem key={category} label={t(`activities.${category}`)}>
            <ActivityIcon category={category} size={14} />
          </LegendItem>
        ))}
        <LegendItem label={t('calendar.dayCategories.noData')}>
          <View style={[styles.swatch, styles.emptySwatch]} />
        </LegendItem>
        <LegendItem label={t('calendar.legend.warning')}>
          <Icon name="alert-circle" size={14} color="error" />
        </LegendItem>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  legend: {paddingHorizontal: SPACING.small, gap: SPACING.tiny},
  line: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: SPACING.tiny},
  item: {flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny},
  swatch: {width: 12, height: 12, borderRadius: 4},
  emptySwatch: {borderWidth: 1, borderColor: colors.border},
}));
