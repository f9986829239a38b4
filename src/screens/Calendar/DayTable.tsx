import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {ActivityIcon} from '../../components/ActivityIcon';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {DividedList} from '../../components/ListGroup';
import {Touchable} from '../../components/Touchable';
import type {CalendarDay} from '../../database/views/loadCalendar';
import {useFormatter} from '../../hooks/useFormatter';
import {MISSING_VALUE} from '../../i18n/formatter';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {ACTIVITY_CATEGORIES} from '../../timeline/totals';
import type {DayListProps} from './DayStrips';

/** Column widths at a font scale of 1. A table that is wider than the card scrolls. */
const DATE_WIDTH = 50;
const FIGURE_WIDTH = 40;

/** Each day's totals in figures. The column for unknown time appears only if there is some. */
export function DayTable({days, onDayPress}: DayListProps): ReactElement {
  const {t, formatDate, formatDuration, formatCompactDuration, formatDistance, formatNumber} =
    useFormatter();
  const {fontScale} = useWindowDimensions();
  const dateStyle = {width: DATE_WIDTH * fontScale};
  const figureStyle = [styles.figure, {width: FIGURE_WIDTH * fontScale}];
  const categories = ACTIVITY_CATEGORIES.filter(
    category => category !== 'unknown' || days.some(day => day.totals.minutes.unknown > 0),
  );

  function renderRow({date, totals: {minutes, distanceKm}}: CalendarDay): ReactElement {
    const label = [
      formatDate(date, 'medium'),
      ...categories.map(
        category => `${t(`totals.${category}`)}: ${formatDuration(minutes[category])}`,
      ),
      `${t('totals.distance')}: ${formatDistance(distanceKm)}`,
    ].join('. ');
    const renderFigure = (key: string, value: number, text: string): ReactElement => (
      <View key={key} style={figureStyle}>
        <AppText variant="smallLabel" color={value > 0 ? 'text' : 'textMuted'}>
          {value > 0 ? text : MISSING_VALUE}
        </AppText>
      </View>
    );
    return (
      <Touchable key={date} aria-label={label} onPress={() => onDayPress(date)} style={styles.row}>
        <AppText variant="label" style={dateStyle}>
          {formatDate(date, 'weekdayDay')}
        </AppText>
        {categories.map(category =>
          renderFigure(category, minutes[category], formatCompactDuration(minutes[category])),
        )}
        {renderFigure('distance', distanceKm, formatNumber(distanceKm))}
      </Touchable>
    );
  }

  return (
    <Card style={styles.card}>
      <ScrollView horizontal persistentScrollbar contentContainerStyle={styles.content}>
        <View style={styles.content}>
          <DividedList>
            <View aria-hidden style={styles.row}>
              <View style={dateStyle} />
              {categories.map(category => (
                <View key={category} style={figureStyle}>
                  <ActivityIcon category={category} size={18} />
                </View>
              ))}
              <View style={figureStyle}>
                <AppText variant="label" color="textMuted">
                  {t('formats.kilometreUnit')}
                </AppText>
              </View>
            </View>
            {days.map(renderRow)}
          </DividedList>
        </View>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: SPACING.gap, paddingVertical: 2},
  content: {flexGrow: 1},
  row: {minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center'},
  figure: {flexGrow: 1, alignItems: 'flex-end'},
});
