import type {ReactElement} from 'react';
import {View} from 'react-native';
import {ActivityIcon} from '../../components/ActivityIcon';
import {AppText} from '../../components/AppText';
import {describeDay} from '../../components/dayTexts';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import type {CalendarDay} from '../../database/views/loadCalendar';
import {useFormatter} from '../../hooks/useFormatter';
import {createStylesHook, useTheme, type Theme} from '../../theme/ThemeProvider';
import {applyOpacity, RADII, SPACING} from '../../theme/tokens';
import {getDayCategory} from '../../timeline/dayCategory';
import {getDrivingLevel, listLevelColors, type CellColors} from './drivingLevels';

/** Seven columns leave no room for more. The list by day repeats the figures in larger type. */
export const MAX_CELL_FONT_SCALE = 1.2;

function getCellColors(theme: Theme, day: CalendarDay): CellColors {
  const category = getDayCategory(day);
  if (category === 'noData') {
    return {backgroundColor: theme.colors.card, textColor: 'textMuted'};
  }
  return category === 'driving'
    ? listLevelColors(theme)[getDrivingLevel(day.totals.minutes.driving)]
    : {backgroundColor: applyOpacity(theme.colors[category], 0.12), textColor: 'text'};
}

interface Props {
  day: CalendarDay;
  isToday: boolean;
  onPress: () => void;
}

export function DayCell({day, isToday, onPress}: Props): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const {t, formatDate, formatCompactDuration} = formatter;
  const {backgroundColor, textColor} = getCellColors(useTheme(), day);
  const category = getDayCategory(day);
  const label = [
    formatDate(day.date, 'full'),
    describeDay(formatter, day),
    ...(day.warningCount > 0 ? [t('calendar.warningCount', {count: day.warningCount})] : []),
  ].join('. ');
  return (
    <Touchable
      aria-label={label}
      testID={day.hasData ? 'calendar-day-with-data' : undefined}
      onPress={onPress}
      style={styles.target}>
      {isToday && <View style={styles.todayOutline} />}
      <View
        style={[
          styles.cell,
          {backgroundColor},
          category === 'unknown' && styles.unknownCell,
          category === 'noData' && styles.emptyCell,
        ]}>
        <AppText
          variant={day.hasData ? 'bodyStrong' : 'body'}
          color={textColor}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          {formatDate(day.date, 'day')}
        </AppText>
        <View style={styles.figure}>
          {category === 'driving' && (
            <AppText
              variant="smallLabel"
              color={textColor}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
              {formatCompactDuration(day.totals.minutes.driving)}
            </AppText>
          )}
          {category !== 'driving' && category !== 'noData' && (
            <ActivityIcon category={category} size={14} />
          )}
        </View>
      </View>
      {day.warningCount > 0 && (
        <View style={styles.badge}>
          <Icon name="alert-circle" size={16} color="error" />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(colors => ({
  target: {padding: 2},
  cell: {
    minHeight: 46,
    paddingVertical: SPACING.tiny,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
  emptyCell: {borderWidth: 1, borderColor: colors.border},
  unknownCell: {borderWidth: 1, borderStyle: 'dashed', borderColor: colors.unknown},
  todayOutline: {
    position: 'absolute',
    inset: -1,
    borderWidth: 2,
    borderRadius: RADII.tile + 3,
    borderColor: colors.text,
  },
  figure: {minHeight: 15, justifyContent: 'center'},
  badge: {position: 'absolute', top: -3, right: -2, borderRadius: 8, backgroundColor: colors.card},
}));
