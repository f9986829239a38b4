import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {ActivityIcon} from '../../components/ActivityIcon';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {formatNextAction, listLimitNotes} from '../../components/compliance/limitNotes';
import type {CurrentVariant} from '../../components/compliance/overviewVariant';
import {Icon} from '../../components/Icon';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatter} from '../../hooks/useFormatter';
import type {ComplianceStatus} from '../../rules/statusTypes';
import {createStylesHook} from '../../theme/ThemeProvider';
import {RADII, SPACING} from '../../theme/tokens';
import {getLocalDate} from '../../timeline/localDates';
import {DrivingGauge} from './DrivingGauge';
import {RestDeadlineColumns} from './RestDeadlineColumns';

/** At a font scale of 1. With less room the answer moves below the gauge. */
const MIN_ANSWER_WIDTH = 116;

interface Props {
  status: ComplianceStatus;
  variant: CurrentVariant;
}

/** Until when the driver may drive, or from when again. Only for a time that is still ahead. */
export function OverviewCard({status, variant}: Props): ReactElement {
  const formatter = useFormatter();
  const {t, formatTime, formatRelativeDate, timeZone} = formatter;
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const currentTime = useCurrentTime();
  const mayDrive = variant.kind === 'mayDrive';
  const isToday = getLocalDate(variant.time, timeZone) === getLocalDate(currentTime, timeZone);
  const notes = listLimitNotes(status, formatter);
  if (!mayDrive) {
    notes.unshift(t('dashboard.overview.ifResting', {time: formatTime(status.evaluationTime)}));
  }
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        {mayDrive ? (
          <DrivingGauge status={status} />
        ) : (
          <View accessible style={styles.restBadge}>
            <ActivityIcon category="rest" size={34} color="caution" />
            <AppText
              variant="captionStrong"
              color="caution"
              align="center"
              maxFontSizeMultiplier={1.2}>
              {t('dashboard.overview.noDrivingLeft')}
            </AppText>
          </View>
        )}
        <View accessible style={[styles.answer, {flexBasis: MIN_ANSWER_WIDTH * fontScale}]}>
          <AppText variant="rowTitle" color="onStrongMuted">
            {mayDrive
              ? t('dashboard.overview.mayDriveUntil')
              : t('dashboard.overview.mayDriveAgain')}
          </AppText>
          <View style={styles.time}>
            <AppText variant="display" color="onStrong" maxFontSizeMultiplier={1.5}>
              {formatTime(variant.time)}
            </AppText>
            {!isToday && (
              <AppText variant="bodyStrong" color="onStrong">
                {formatRelativeDate(variant.time, currentTime)}
              </AppText>
            )}
          </View>
          <AppText variant="rowTitle" color="onStrong">
            {mayDrive
              ? formatNextAction(status, formatter)
              : t(`dashboard.overview.reached.${status.drivingLimit}`)}
          </AppText>
        </View>
      </View>
      {notes.map(note => (
        <View key={note} style={styles.note}>
          <Icon name="information-circle-outline" size={16} color="onStrongAccent" />
          <AppText variant="caption" color="onStrong">
            {note}
          </AppText>
        </View>
      ))}
      <RestDeadlineColumns status={status} />
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {backgroundColor: colors.overviewCard},
  summary: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.margin},
  restBadge: {
    width: 108,
    minHeight: 104,
    padding: SPACING.small,
    borderRadius: RADII.card,
    backgroundColor: colors.cautionBackground,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
  },
  answer: {flexGrow: 1, flexShrink: 1},
  time: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 6},
  note: {flexDirection: 'row', gap: 6},
}));
