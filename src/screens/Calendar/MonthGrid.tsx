import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import type {CalendarPeriod} from '../../database/views/loadCalendar';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatter} from '../../hooks/useFormatter';
import {SPACING} from '../../theme/tokens';
import {addDays, getLocalDate, getWeekRange, listDates} from '../../timeline/localDates';
import type {DateRange, LocalDate} from '../../timeline/types';
import {DayCell, MAX_CELL_FONT_SCALE} from './DayCell';
import {MonthLegend} from './MonthLegend';

/** The seven dates of each week that overlaps `range`. */
function listWeeks(range: DateRange): LocalDate[][] {
  const weeks = [];
  let week = getWeekRange(range.firstDate);
  while (week.firstDate <= range.lastDate) {
    weeks.push(listDates(week));
    week = getWeekRange(addDays(week.lastDate, 1));
  }
  return weeks;
}

interface Props {
  month: CalendarPeriod;
  onDayPress: (date: LocalDate) => void;
}

export function MonthGrid({month, onDayPress}: Props): ReactElement {
  const {formatDate, timeZone} = useFormatter();
  const today = getLocalDate(useCurrentTime(), timeZone);
  const weeks = listWeeks(month.range);

  function renderCell(date: LocalDate): ReactElement {
    const day = month.days.find(candidate => candidate.date === date);
    return (
      <View key={date} style={styles.column}>
        {day && <DayCell day={day} isToday={date === today} onPress={() => onDayPress(date)} />}
      </View>
    );
  }

  return (
    <Card style={styles.card}>
      <View>
        <View aria-hidden style={[styles.week, styles.weekdays]}>
          {weeks[0].map(date => (
            <AppText
              key={date}
              variant="label"
              color="textMuted"
              align="center"
              maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
              style={styles.column}>
              {formatDate(date, 'weekdayInitial')}
            </AppText>
          ))}
        </View>
        {weeks.map(dates => (
          <View key={dates[0]} style={styles.week}>
            {dates.map(renderCell)}
          </View>
        ))}
      </View>
      <MonthLegend />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingHorizontal: SPACING.small, paddingVertical: SPACING.gap, gap: SPACING.small},
  week: {flexDirection: 'row'},
  weekdays: {marginBottom: SPACING.tiny},
  column: {flex: 1},
});
