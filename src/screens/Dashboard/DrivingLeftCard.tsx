import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {ListGroup} from '../../components/ListGroup';
import {ProgressBar} from '../../components/ProgressBar';
import {Touchable} from '../../components/Touchable';
import {useFormatter} from '../../hooks/useFormatter';
import type {Formatter} from '../../i18n/formatter';
import {MAX_DAILY_DRIVING_MINUTES} from '../../rules/limits';
import type {ComplianceStatus} from '../../rules/statusTypes';
import {MIN_TOUCH_SIZE, SPACING} from '../../theme/tokens';
import {formatUpperBound} from '../../components/compliance/upperBound';

const COUNTER_NAMES = [
  'continuousDriving',
  'dailyDriving',
  'weeklyDriving',
  'fortnightDriving',
] as const;

interface Props {
  status: ComplianceStatus;
  isOutdated: boolean;
}

/** Splits the daily driving left into the regular 9 h and the extension; null without one. */
function formatExtension(status: ComplianceStatus, {t, formatDuration}: Formatter): string | null {
  const {dailyDriving, regularDailyDrivingRemainingMinutes: regularMinutes} = status;
  const extensionMinutes = dailyDriving.remainingMinutes - regularMinutes;
  if (extensionMinutes === 0) {
    return null;
  }
  return dailyDriving.usedMinutes > MAX_DAILY_DRIVING_MINUTES
    ? t('dashboard.drivingLeft.extensionInUse')
    : t('dashboard.drivingLeft.withExtension', {
        regular: formatDuration(regularMinutes),
        extension: formatDuration(extensionMinutes),
      });
}

function CounterRow({
  name,
  status,
  isOutdated,
}: Props & {name: (typeof COUNTER_NAMES)[number]}): ReactElement {
  const formatter = useFormatter();
  const {t, formatDuration} = formatter;
  const {remainingMinutes, limitMinutes} = status[name];
  const isDaily = name === 'dailyDriving';
  const isUpperBound = remainingMinutes > 0 && status.incomplete[isDaily ? 'daily' : name];
  const label = t(`dashboard.drivingLeft.${isOutdated ? 'past' : 'current'}.${name}`);
  const value = formatUpperBound(formatDuration(remainingMinutes), isUpperBound, t);
  const extensionText = isDaily ? formatExtension(status, formatter) : null;
  return (
    <View
      accessible
      aria-label={`${label}: ${value}`}
      accessibilityHint={extensionText ?? undefined}
      style={styles.counter}>
      <View style={styles.line}>
        <View style={styles.label}>
          <AppText variant="rowTitle">{label}</AppText>
          {!isOutdated && status.drivingLimit === name && (
            <Chip
              tone="caution"
              label={
                remainingMinutes === 0
                  ? t('dashboard.drivingLeft.limitReached')
                  : t('dashboard.drivingLeft.nextLimit')
              }
            />
          )}
        </View>
        <AppText variant="bodyStrong" color={isOutdated ? 'textMuted' : 'text'} align="right">
          {value}
        </AppText>
      </View>
      <ProgressBar
        fraction={remainingMinutes / limitMinutes}
        color={isOutdated ? 'unknown' : 'driving'}
      />
      {!!extensionText && (
        <AppText variant="caption" color="textMuted">
          {extensionText}
        </AppText>
      )}
    </View>
  );
}

export function DrivingLeftCard({status, isOutdated}: Props): ReactElement {
  const {t} = useFormatter();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <View style={styles.line}>
        <AppText role="heading" variant="bodyStrong">
          {isOutdated ? t('dashboard.drivingLeft.pastTitle') : t('dashboard.drivingLeft.title')}
        </AppText>
        <Touchable onPress={() => navigation.navigate('RestPlanner')} style={styles.link}>
          <AppText variant="bodyStrong" color="accent" align="right">
            {t('dashboard.planRest')}
          </AppText>
        </Touchable>
      </View>
      {COUNTER_NAMES.map(name => (
        <CounterRow key={name} name={name} status={status} isOutdated={isOutdated} />
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.small,
  },
  link: {maxWidth: '60%', minHeight: MIN_TOUCH_SIZE + SPACING.tiny, justifyContent: 'center'},
  counter: {paddingTop: 10, paddingBottom: SPACING.gap, gap: 6},
  label: {
    flex: 1,
    minWidth: '45%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
});
