import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {DayRow, DayRowColumns} from '../../components/DayRow';
import {formatAxisHour} from '../../components/dayTexts';
import {DividedList} from '../../components/ListGroup';
import type {CalendarDay} from '../../database/views/loadCalendar';
import {useFormatter} from '../../hooks/useFormatter';
import {SPACING} from '../../theme/tokens';
import type {LocalDate} from '../../timeline/types';

const LABEL_WIDTH = 48;

function HourAxis(): ReactElement {
  const formatter = useFormatter();
  const hours = formatter.uses24HourClock ? [0, 6, 12, 18, 24] : [0, 12, 24];
  return (
    <DayRowColumns>
      <View aria-hidden style={styles.axis}>
        {hours.map(hour => (
          <AppText
            key={hour}
            variant="smallLabel"
            color="textMuted"
            align="center"
            maxFontSizeMultiplier={1.2}
            style={[styles.label, {left: `${(100 * hour) / 24}%`}]}>
            {formatAxisHour(formatter, hour)}
          </AppText>
        ))}
      </View>
    </DayRowColumns>
  );
}

export interface DayListProps {
  days: CalendarDay[];
  onDayPress: (date: LocalDate) => void;
}

/** One 24-hour strip per day, under a common axis. */
export function DayStrips({days, onDayPress}: DayListProps): ReactElement {
  return (
    <Card style={styles.card}>
      <HourAxis />
      <DividedList>
        {days.map(day => (
          <DayRow
            key={day.date}
            day={day}
            hasWarning={day.warningCount > 0}
            onPress={() => onDayPress(day.date)}
          />
        ))}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: SPACING.gap, paddingBottom: SPACING.tiny, gap: 0},
  axis: {height: 16},
  label: {position: 'absolute', width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2},
});
