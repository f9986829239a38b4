import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {HolderButton} from '../../components/HolderButton';
import {HolderGate, type HolderWithData} from '../../components/HolderGate';
import {Screen} from '../../components/Screen';
import {SegmentedControl} from '../../components/SegmentedControl';
import type {Direction} from '../../components/SwipeArea';
import {TabHeader} from '../../components/TabHeader';
import {useFormatter} from '../../hooks/useFormatter';
import {getPeriodRange} from '../../timeline/localDates';
import {clampDate, findAdjacentDate, getUnitRange, type PeriodUnit} from '../../timeline/paging';
import type {LocalDate} from '../../timeline/types';
import {CalendarDayView} from './CalendarDayView';
import {MonthView} from './MonthView';
import {PeriodPager} from './PeriodPager';
import {WeekView} from './WeekView';

const UNITS: PeriodUnit[] = ['month', 'week', 'day'];
const VIEW_BY_UNIT = {month: MonthView, week: WeekView, day: CalendarDayView};

function CalendarHeader(): ReactElement {
  const {t} = useTranslation();
  return <TabHeader title={t('tabs.Calendar')} action={<HolderButton />} />;
}

interface CalendarProps {
  holder: HolderWithData;
  unit: PeriodUnit;
  onUnitChange: (unit: PeriodUnit) => void;
}

function Calendar({holder, unit, onUnitChange}: CalendarProps): ReactElement {
  const {t, timeZone} = useFormatter();
  const navigation = useNavigation();
  const [chosenDate, setChosenDate] = useState<LocalDate | null>(null);
  const dataRange = getPeriodRange(holder.dataPeriod, timeZone);
  const date = clampDate(chosenDate ?? dataRange.lastDate, dataRange);
  const PeriodView = VIEW_BY_UNIT[unit];

  function showAdjacentPeriod(direction: Direction): void {
    setChosenDate(findAdjacentDate(unit, date, direction, dataRange) ?? date);
  }

  return (
    <Screen
      header={
        <>
          <CalendarHeader />
          <SegmentedControl
            options={UNITS.map(value => ({value, label: t(`calendar.views.${value}`)}))}
            value={unit}
            onChange={onUnitChange}
          />
          <PeriodPager
            unit={unit}
            date={date}
            dataRange={dataRange}
            onStep={showAdjacentPeriod}
            onJump={setChosenDate}
          />
        </>
      }>
      <PeriodView
        holder={holder}
        date={getUnitRange(unit, date).firstDate}
        onSwipe={showAdjacentPeriod}
        onDayPress={dayDate => navigation.navigate('DayDetail', {date: dayDate})}
      />
    </Screen>
  );
}

export function CalendarScreen(): ReactElement {
  const [unit, setUnit] = useState<PeriodUnit>('month');
  return (
    <HolderGate header={<CalendarHeader />} icon="calendar-outline">
      {holder => (
        // An import changes the key, which returns the calendar to the latest data.
        <Calendar
          key={`${holder.lastImportTime}-${holder.dataPeriod.endTime}`}
          holder={holder}
          unit={unit}
          onUnitChange={setUnit}
        />
      )}
    </HolderGate>
  );
}
