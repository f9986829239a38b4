import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {useFormatter} from '../../hooks/useFormatter';
import {retainPreviousResult, useGetDayQuery} from '../../redux/calendarApi';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {DayActions} from '../DayDetail/DayActions';
import {DayContent} from '../DayDetail/DayContent';
import {getDaySubtitle} from '../DayDetail/dayDetailTexts';
import type {PeriodViewProps} from './periodViewProps';

export function CalendarDayView({holder, date, onSwipe}: PeriodViewProps): ReactElement {
  const formatter = useFormatter();
  const {timeZone} = formatter;
  const query = retainPreviousResult(useGetDayQuery({holderId: holder.id, date, timeZone}));
  const header = query.currentData?.summary.hasData && (
    <View style={styles.header}>
      <AppText variant="caption" color="textMuted" style={styles.subtitle}>
        {getDaySubtitle(formatter, query.currentData)}
      </AppText>
      <DayActions date={date} />
    </View>
  );
  return <DayContent holder={holder} query={query} header={header} onSwipe={onSwipe} />;
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TOUCH_SIZE,
    marginBottom: -SPACING.small,
    paddingLeft: SPACING.margin,
    flexDirection: 'row',
    alignItems: 'center',
  },
  subtitle: {flex: 1},
});
