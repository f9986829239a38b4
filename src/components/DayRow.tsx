import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useFormatter} from '../hooks/useFormatter';
import {MISSING_VALUE} from '../i18n/formatter';
import {MIN_TOUCH_SIZE, SPACING} from '../theme/tokens';
import {getDayCategory} from '../timeline/dayCategory';
import type {DaySummary} from '../timeline/totals';
import {ActivityIcon} from './ActivityIcon';
import {ActivityStrip} from './ActivityStrip';
import {AppText} from './AppText';
import {describeDay} from './dayTexts';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** Column widths at a font scale of 1. They are fixed so that the strips of all rows align. */
const DATE_WIDTH = 56;
const FIGURE_WIDTH = 44;
const ICON_SIZE = 18;
const MAX_FONT_SCALE = 1.5;

interface ColumnsProps {
  date?: ReactNode;
  /** Fills the column of the strip. */
  children: ReactNode;
  figure?: ReactNode;
  icon?: ReactNode;
}

/** The columns of a `DayRow`. An axis uses them to align with the strips. */
export function DayRowColumns({date, children, figure, icon}: ColumnsProps): ReactElement {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return (
    <View style={styles.columns}>
      <View style={{width: DATE_WIDTH * fontScale}}>{date}</View>
      <View style={styles.strip}>{children}</View>
      <View style={[styles.figure, {width: FIGURE_WIDTH * fontScale}]}>{figure}</View>
      <View style={styles.icon}>{icon}</View>
    </View>
  );
}

function DayFigure({day}: {day: DaySummary}): ReactElement {
  const {formatCompactDuration} = useFormatter();
  const category = getDayCategory(day);
  if (category !== 'driving' && category !== 'noData') {
    return <ActivityIcon category={category} size={ICON_SIZE} />;
  }
  return (
    <AppText
      variant="captionStrong"
      color={day.hasData ? 'text' : 'textMuted'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}>
      {day.hasData ? formatCompactDuration(day.totals.minutes.driving) : MISSING_VALUE}
    </AppText>
  );
}

interface Props {
  day: DaySummary;
  hasWarning?: boolean;
  onPress?: () => void;
}

/** One day on one line: its date, its activities and its driving time. */
export function DayRow({day, hasWarning = false, onPress}: Props): ReactElement {
  const formatter = useFormatter();
  const {t, formatDate} = formatter;
  const label = [
    formatDate(day.date, 'weekdayDayMonth'),
    describeDay(formatter, day),
    ...(hasWarning ? [t('calendar.legend.warning')] : []),
  ].join('. ');
  const content = (
    <DayRowColumns
      date={
        <AppText
          variant="captionStrong"
          color={day.hasData ? 'text' : 'textMuted'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatDate(day.date, 'weekdayDay')}
        </AppText>
      }
      figure={<DayFigure day={day} />}
      icon={
        hasWarning ? (
          <Icon name="alert-circle" size={ICON_SIZE} color="error" />
        ) : (
          onPress && <Icon name="chevron-forward" size={ICON_SIZE} color="textMuted" />
        )
      }>
      <ActivityStrip summary={day} />
    </DayRowColumns>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.tiny, justifyContent: 'center'},
  columns: {flexDirection: 'row', alignItems: 'center', gap: SPACING.tiny},
  strip: {flex: 1},
  figure: {alignItems: 'flex-end'},
  icon: {width: ICON_SIZE, marginRight: -SPACING.tiny},
});
