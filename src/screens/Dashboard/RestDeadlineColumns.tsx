import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Chip} from '../../components/Chip';
import {describeRestDeadlines} from '../../components/compliance/restDeadlines';
import {Icon} from '../../components/Icon';
import {useCurrentTime} from '../../hooks/useCurrentTime';
import {useFormatter} from '../../hooks/useFormatter';
import type {ComplianceStatus} from '../../rules/statusTypes';
import {createStylesHook} from '../../theme/ThemeProvider';
import {SPACING} from '../../theme/tokens';

/** At a font scale of 1. With less room the columns are stacked. */
const MIN_COLUMN_WIDTH = 136;

interface Props {
  status: ComplianceStatus;
  isMuted?: boolean;
}

/** The lower part of the overview card: when the daily and the weekly rest must start. */
export function RestDeadlineColumns({status, isMuted = false}: Props): ReactElement {
  const styles = useStyles();
  const {fontScale} = useWindowDimensions();
  const formatter = useFormatter();
  const {t, formatTime} = formatter;
  const deadlines = describeRestDeadlines(status, useCurrentTime(), formatter);
  const {restInProgress, window, evaluationTime} = status;
  const assumesRestEnd = restInProgress !== null && window.startTime === evaluationTime;
  const captionColor = isMuted ? 'textMuted' : 'onStrongMuted';
  return (
    <View style={[styles.columns, isMuted && styles.mutedColumns]}>
      {deadlines.map(({kind, icon, label, timeText, lengthText, badge}) => (
        <View
          key={kind}
          accessible
          style={[styles.column, {flexBasis: MIN_COLUMN_WIDTH * fontScale}]}>
          <View style={styles.label}>
            <Icon name={icon} size={14} color={captionColor} />
            <AppText variant="caption" color={captionColor}>
              {label}
            </AppText>
          </View>
          <AppText
            variant={isMuted ? 'bodyStrong' : 'cardTitle'}
            color={isMuted ? 'text' : 'onStrong'}>
            {timeText}
          </AppText>
          <AppText variant="caption" color={captionColor}>
            {lengthText}
          </AppText>
          {badge && (
            <View style={styles.badge}>
              <Chip {...badge} />
            </View>
          )}
        </View>
      ))}
      {assumesRestEnd && (
        <AppText variant="caption" color={captionColor} style={styles.footnote}>
          {t('dashboard.deadlines.countedFrom', {time: formatTime(evaluationTime)})}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  columns: {
    paddingTop: SPACING.gap,
    borderTopWidth: 1,
    borderTopColor: colors.onStrongTrack,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.gap,
  },
  mutedColumns: {borderTopColor: colors.border},
  column: {flexGrow: 1, flexShrink: 1, gap: 1},
  label: {flexDirection: 'row', alignItems: 'center', gap: 6},
  footnote: {width: '100%'},
  badge: {marginTop: SPACING.tiny, flexDirection: 'row'},
}));
