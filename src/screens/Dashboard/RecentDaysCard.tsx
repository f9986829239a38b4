import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {Touchable} from '../../components/Touchable';
import type {RecentDay} from '../../database/views/loadDashboard';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatter} from '../../hooks/useFormatter';
import {MISSING_VALUE} from '../../i18n/formatter';
import {MAX_EXTENDED_DAILY_DRIVING_MINUTES} from '../../rules/limits';
import {createStylesHook} from '../../theme/ThemeProvider';
import {SPACING} from '../../theme/tokens';
import {getLocalDate} from '../../timeline/localDates';
import type {EpochMinute} from '../../timeline/types';

const MAX_BAR_HEIGHT = 60;
const MIN_BAR_HEIGHT = 3;
const MAX_LABEL_FONT_SCALE = 1.2;

function DayBar({day, scaleMinutes}: {day: RecentDay; scaleMinutes: number}): ReactElement {
  const {t, formatDate, formatDuration, formatCompactDuration} = useFormatter();
  const navigation = useNavigation();
  const styles = useStyles();
  const {date, drivingMinutes, hasData, hasWarning} = day;
  const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * drivingMinutes) / scaleMinutes);
  const labelKey = hasData ? 'day' : 'dayWithoutData';
  return (
    <Touchable
      aria-label={t(`dashboard.recentDays.${hasWarning ? 'dayWithWarning' : labelKey}`, {
        date: formatDate(date, 'title'),
        duration: formatDuration(drivingMinutes),
      })}
      onPress={() => navigation.navigate('DayDetail', {date})}
      style={styles.day}>
      {hasWarning && <Icon name="alert-circle" size={15} color="error" />}
      <AppText
        variant="smallLabel"
        color={hasWarning ? 'error' : 'textMuted'}
        maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {hasData ? formatCompactDuration(drivingMinutes) : MISSING_VALUE}
      </AppText>
      <View style={[styles.bar, drivingMinutes === 0 && styles.emptyBar, {height}]} />
      <AppText variant="smallLabel" color="textMuted" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {formatDate(date, 'weekday')}
      </AppText>
      <AppText variant="label" maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}>
        {formatDate(date, 'day')}
      </AppText>
    </Touchable>
  );
}

interface Props {
  days: RecentDay[];
  lastImportTime: EpochMinute;
}

/** The driving of each day as a bar that opens that day. */
export function RecentDaysCard({days, lastImportTime}: Props): ReactElement {
  const {t, formatRelativeDate, timeZone} = useFormatter();
  const styles = useStyles();
  const currentTime = useCurrentTime();
  const endsToday = days.at(-1)?.date === getLocalDate(currentTime, timeZone);
  const scaleMinutes = Math.max(
    MAX_EXTENDED_DAILY_DRIVING_MINUTES,
    ...days.map(day => day.drivingMinutes),
  );
  return (
    <Card>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong">
          {endsToday ? t('dashboard.recentDays.title') : t('dashboard.recentDays.pastTitle')}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t('dashboard.recentDays.imported', {
            date: formatRelativeDate(lastImportTime, currentTime),
          })}
        </AppText>
      </View>
      <View style={styles.days}>
        {days.map(day => (
          <DayBar key={day.date} day={day} scaleMinutes={scaleMinutes} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.gap,
  },
  // The bars use the card's padding, so that seven touch targets fit a narrow phone.
  days: {marginHorizontal: -SPACING.gap, flexDirection: 'row'},
  day: {flex: 1, alignItems: 'center', justifyContent: 'flex-end'},
  bar: {width: 22, marginVertical: SPACING.tiny, borderRadius: 6, backgroundColor: colors.driving},
  emptyBar: {backgroundColor: colors.border},
}));
