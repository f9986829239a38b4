import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {DetailRow} from '../../components/DetailRow';
import {DividedList} from '../../components/ListGroup';
import {ProgressBar} from '../../components/ProgressBar';
import type {CalendarWeek} from '../../database/views/loadCalendar';
import {useFormatter} from '../../hooks/useFormatter';
import {MAX_FORTNIGHT_DRIVING_MINUTES, MAX_WEEKLY_DRIVING_MINUTES} from '../../rules/limits';
import {SPACING} from '../../theme/tokens';

interface LimitProps {
  label: string;
  usedMinutes: number;
  limitMinutes: number;
}

function LimitRow({label, usedMinutes, limitMinutes}: LimitProps): ReactElement {
  const {t, formatDuration} = useFormatter();
  const isExceeded = usedMinutes > limitMinutes;
  const value = t('calendar.week.usedOfLimit', {
    used: formatDuration(usedMinutes),
    limit: formatDuration(limitMinutes),
  });
  return (
    <View accessible aria-label={`${label}: ${value}`} style={styles.limit}>
      <View>
        <AppText variant="caption" color="textMuted">
          {label}
        </AppText>
        <AppText variant="cardTitle" color={isExceeded ? 'error' : 'text'}>
          {value}
        </AppText>
      </View>
      <ProgressBar fraction={usedMinutes / limitMinutes} color={isExceeded ? 'error' : 'driving'} />
    </View>
  );
}

/** The legal week's driving against 56 h and 90 h, and the local week's where it differs. */
export function WeekLimitsCard({week}: {week: CalendarWeek}): ReactElement {
  const {t, formatDuration} = useFormatter();
  const {drivingMinutes, fortnightDrivingMinutes} = week.legalWeek;
  const localDrivingMinutes = week.totals.minutes.driving;
  return (
    <Card>
      <LimitRow
        label={t('calendar.week.driving')}
        usedMinutes={drivingMinutes}
        limitMinutes={MAX_WEEKLY_DRIVING_MINUTES}
      />
      <LimitRow
        label={t('calendar.week.fortnightDriving')}
        usedMinutes={fortnightDrivingMinutes}
        limitMinutes={MAX_FORTNIGHT_DRIVING_MINUTES}
      />
      {localDrivingMinutes !== drivingMinutes && (
        <View>
          <DividedList>
            <DetailRow
              label={t('calendar.week.legalDriving')}
              value={formatDuration(drivingMinutes)}
            />
            <DetailRow
              label={t('calendar.week.localDriving')}
              value={formatDuration(localDrivingMinutes)}
            />
          </DividedList>
          <AppText variant="caption" color="textMuted">
            {t('calendar.week.legalWeekNote')}
          </AppText>
        </View>
      )}
      {!week.isFortnightComplete && (
        <AppText variant="caption" color="textMuted">
          {t('calendar.week.incompleteNote')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  limit: {gap: SPACING.tiny},
});
