import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {HolderGate, type HolderWithData} from '../../components/HolderGate';
import {Icon} from '../../components/Icon';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/StackHeader';
import type {Direction} from '../../components/SwipeArea';
import {Touchable} from '../../components/Touchable';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatter} from '../../hooks/useFormatter';
import {capitalizeText} from '../../i18n/formatter';
import type {RootScreenProps} from '../../navigation/types';
import {retainPreviousResult, useGetDayQuery} from '../../redux/calendarApi';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {getLocalDate, getPeriodRange} from '../../timeline/localDates';
import {findAdjacentDate} from '../../timeline/paging';
import type {LocalDate} from '../../timeline/types';
import {DayActions} from './DayActions';
import {DayContent} from './DayContent';
import {getDaySubtitle} from './dayDetailTexts';

interface AdjacentDayProps {
  direction: Direction;
  /** Null at the edge of the data. */
  date: LocalDate | null;
  onPress: (direction: Direction) => void;
}

function AdjacentDayButton({direction, date, onPress}: AdjacentDayProps): ReactElement {
  const {t, formatDate} = useFormatter();
  const isPrevious = direction < 0;
  const label = isPrevious ? t('calendar.previous.day') : t('calendar.next.day');
  return (
    <Touchable
      aria-label={label}
      disabled={date === null}
      onPress={() => onPress(direction)}
      style={[styles.dayButton, !isPrevious && styles.nextDayButton]}>
      <Icon name={isPrevious ? 'chevron-back' : 'chevron-forward'} color="accent" />
      <AppText variant="bodyStrong" color="accent" maxFontSizeMultiplier={1.4}>
        {date ? formatDate(date, 'weekdayDayMonth') : label}
      </AppText>
    </Touchable>
  );
}

interface DayDetailProps {
  holder: HolderWithData;
  date: LocalDate;
  onDateChange: (date: LocalDate) => void;
}

function DayDetail({holder, date, onDateChange}: DayDetailProps): ReactElement {
  const formatter = useFormatter();
  const {timeZone, formatDate} = formatter;
  const query = retainPreviousResult(useGetDayQuery({holderId: holder.id, date, timeZone}));
  const dataRange = getPeriodRange(holder.dataPeriod, timeZone);
  const isCurrentYear = date.startsWith(getLocalDate(useCurrentTime(), timeZone).slice(0, 4));

  function showAdjacentDay(direction: Direction): void {
    onDateChange(findAdjacentDate('day', date, direction, dataRange) ?? date);
  }

  return (
    <Screen
      header={
        <StackHeader
          title={capitalizeText(formatDate(date, isCurrentYear ? 'title' : 'full'))}
          subtitle={getDaySubtitle(formatter, query.currentData)}
          actions={query.currentData?.summary.hasData && <DayActions date={date} />}
        />
      }
      footer={
        <View style={styles.footer}>
          {([-1, 1] as const).map(direction => (
            <AdjacentDayButton
              key={direction}
              direction={direction}
              date={findAdjacentDate('day', date, direction, dataRange)}
              onPress={showAdjacentDay}
            />
          ))}
        </View>
      }>
      <DayContent holder={holder} query={query} onSwipe={showAdjacentDay} />
    </Screen>
  );
}

export function DayDetailScreen({route, navigation}: RootScreenProps<'DayDetail'>): ReactElement {
  const {t} = useTranslation();
  return (
    <HolderGate header={<StackHeader title={t('calendar.views.day')} />} icon="calendar-outline">
      {holder => (
        <DayDetail
          holder={holder}
          date={route.params.date}
          onDateChange={date => navigation.setParams({date})}
        />
      )}
    </HolderGate>
  );
}

const styles = StyleSheet.create({
  footer: {marginVertical: -SPACING.small, flexDirection: 'row', gap: SPACING.small},
  dayButton: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.tiny,
  },
  nextDayButton: {flexDirection: 'row-reverse'},
});
