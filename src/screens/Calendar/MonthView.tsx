import {useState, type ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {QueryView} from '../../components/QueryView';
import {ScreenScrollView} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {SegmentedControl} from '../../components/SegmentedControl';
import {SwipeArea} from '../../components/SwipeArea';
import {TotalsGrid} from '../../components/TotalsGrid';
import {useFormatter} from '../../hooks/useFormatter';
import {retainPreviousResult, useGetMonthQuery} from '../../redux/calendarApi';
import {DayStrips, type DayListProps} from './DayStrips';
import {DayTable} from './DayTable';
import {MonthGrid} from './MonthGrid';
import type {PeriodViewProps} from './periodViewProps';

const SKELETON_HEIGHTS = [360, 120];
const LAYOUTS = ['strips', 'table'] as const;

/** The days within the data, newest first, as strips or as a table. */
function MonthDays({days, onDayPress}: DayListProps): ReactElement {
  const {t} = useFormatter();
  const [layout, setLayout] = useState<(typeof LAYOUTS)[number]>('strips');
  const DayList = layout === 'strips' ? DayStrips : DayTable;
  return (
    <>
      <SectionHeader title={t('calendar.byDay')} />
      <SegmentedControl
        options={LAYOUTS.map(value => ({value, label: t(`calendar.layouts.${value}`)}))}
        value={layout}
        onChange={setLayout}
      />
      <DayList
        days={days.filter(day => day.segments.length > 0).reverse()}
        onDayPress={onDayPress}
      />
    </>
  );
}

export function MonthView({holder, date, onSwipe, onDayPress}: PeriodViewProps): ReactElement {
  const {t, timeZone} = useFormatter();
  const query = retainPreviousResult(useGetMonthQuery({holderId: holder.id, date, timeZone}));
  return (
    <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
      {month => {
        const hasData = month.days.some(day => day.hasData);
        return (
          <ScreenScrollView>
            <SwipeArea onSwipe={onSwipe}>
              <MonthGrid month={month} onDayPress={onDayPress} />
              {hasData ? (
                <Card>
                  <TotalsGrid totals={month.totals} />
                </Card>
              ) : (
                <Banner tone="neutral" message={t('calendar.emptyMonth')} />
              )}
            </SwipeArea>
            {hasData && <MonthDays days={month.days} onDayPress={onDayPress} />}
          </ScreenScrollView>
        );
      }}
    </QueryView>
  );
}
