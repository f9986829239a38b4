import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {Chip} from '../../components/Chip';
import {ActivityTile} from '../../components/IconTile';
import {ListGroup} from '../../components/ListGroup';
import {ListRow} from '../../components/ListRow';
import {QueryView} from '../../components/QueryView';
import {ScreenScrollView} from '../../components/Screen';
import {SectionHeader} from '../../components/SectionHeader';
import {SwipeArea} from '../../components/SwipeArea';
import {TotalsGrid} from '../../components/TotalsGrid';
import {WarningList} from '../../components/warnings/WarningList';
import type {WeeklyRest} from '../../database/views/loadCalendar';
import {useFormatter} from '../../hooks/useFormatter';
import {retainPreviousResult, useGetWeekQuery} from '../../redux/calendarApi';
import {formatRestDuration} from '../DayDetail/dayDetailTexts';
import {DayStrips} from './DayStrips';
import {DayTable} from './DayTable';
import type {PeriodViewProps} from './periodViewProps';
import {WeekLimitsCard} from './WeekLimitsCard';

const SKELETON_HEIGHTS = [116, 348];

function WeeklyRests({rests}: {rests: WeeklyRest[]}): ReactElement {
  const formatter = useFormatter();
  const {t, formatDateTime} = formatter;
  if (rests.length === 0) {
    return <Banner tone="neutral" message={t('calendar.week.noWeeklyRest')} />;
  }
  return (
    <ListGroup>
      {rests.map(rest => (
        <ListRow
          key={rest.period.startTime}
          leading={<ActivityTile category="rest" />}
          title={t(`restKinds.weekly.${rest.weeklyKind}`)}
          badges={
            <>
              <Chip tone="success" label={formatRestDuration(formatter, rest)} />
              {rest.unknownMinutes > 0 && (
                <Chip tone="caution" label={t('calendar.week.includesUnknown')} />
              )}
            </>
          }
          subtitle={[rest.period.startTime, rest.period.endTime]
            .map(time => formatDateTime(time, 'weekdayDayMonth'))
            .join(' – ')}
        />
      ))}
    </ListGroup>
  );
}

export function WeekView({holder, date, onSwipe, onDayPress}: PeriodViewProps): ReactElement {
  const {t, timeZone} = useFormatter();
  const navigation = useNavigation();
  const query = retainPreviousResult(useGetWeekQuery({holderId: holder.id, date, timeZone}));
  return (
    <QueryView query={query} skeletonHeights={SKELETON_HEIGHTS}>
      {week => (
        <ScreenScrollView>
          <SwipeArea onSwipe={onSwipe}>
            <WeekLimitsCard week={week} />
            <DayStrips days={week.days} onDayPress={onDayPress} />
            <Card>
              <TotalsGrid totals={week.totals} />
            </Card>
          </SwipeArea>
          {week.warnings.length > 0 && (
            <WarningList holderId={holder.id} warnings={week.warnings} showsDate />
          )}
          <SectionHeader title={t('calendar.week.weeklyRest')} />
          <WeeklyRests rests={week.weeklyRests} />
          <SectionHeader title={t('calendar.byDay')} />
          <DayTable days={week.days} onDayPress={onDayPress} />
          <Button
            variant="secondary"
            icon="document-text-outline"
            label={t('calendar.week.report')}
            onPress={() => navigation.navigate('Report', {reportType: 'weekly', range: week.range})}
          />
        </ScreenScrollView>
      )}
    </QueryView>
  );
}
