import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {formatPastAllowance} from '../../components/compliance/limitNotes';
import {Icon} from '../../components/Icon';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatter} from '../../hooks/useFormatter';
import {capitalizeText} from '../../i18n/formatter';
import type {ComplianceStatus} from '../../rules/statusTypes';
import {SPACING} from '../../theme/tokens';
import {RestDeadlineColumns} from './RestDeadlineColumns';

/** States the past, so that an outdated value cannot be read as permission to drive now. */
export function OutdatedOverviewCard({status}: {status: ComplianceStatus}): ReactElement {
  const formatter = useFormatter();
  const {t, formatRelativeDate, formatRelativeTime} = formatter;
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const {evaluationTime, drivingResumeTime, isCrew} = status;
  return (
    <Card>
      <View accessible style={styles.summary}>
        <View style={styles.date}>
          <Icon name="time-outline" size={16} color="textMuted" />
          <AppText variant="captionStrong" color="textMuted">
            {capitalizeText(formatRelativeDate(evaluationTime, currentTime))}
          </AppText>
        </View>
        <AppText variant="headline" color="textMuted">
          {formatPastAllowance(status, formatter)}
        </AppText>
        {drivingResumeTime !== null && (
          <AppText variant="captionStrong">
            {t('dashboard.overview.hadToRest', {
              time: formatRelativeTime(drivingResumeTime, currentTime),
            })}
          </AppText>
        )}
        <AppText variant="caption">{t('dashboard.overview.outdated')}</AppText>
      </View>
      <View style={styles.actions}>
        <Button
          label={t('common.importFile')}
          onPress={() => navigation.navigate('Import', {opensPicker: true})}
          style={styles.action}
        />
        <Button
          variant="secondary"
          label={t('planner.title')}
          onPress={() => navigation.navigate('RestPlanner')}
          style={styles.action}
        />
      </View>
      <RestDeadlineColumns status={status} isMuted />
      {isCrew && (
        <AppText variant="caption" color="textMuted">
          {t('dashboard.overview.crew')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: {gap: SPACING.tiny},
  date: {flexDirection: 'row', alignItems: 'center', gap: 6},
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small},
  action: {flexGrow: 1, flexShrink: 1},
});
