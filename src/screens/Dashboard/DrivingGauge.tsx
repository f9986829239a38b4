import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {AppText} from '../../components/AppText';
import {useFormatter} from '../../hooks/useFormatter';
import {MAX_CONTINUOUS_DRIVING_MINUTES} from '../../rules/limits';
import type {ComplianceStatus} from '../../rules/statusTypes';
import {useTheme} from '../../theme/ThemeProvider';
import {formatUpperBound} from '../../components/compliance/upperBound';

const SIZE = 120;
const STROKE_WIDTH = 10;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const START_ANGLE = 0.75 * Math.PI;
const SWEEP_ANGLE = 1.5 * Math.PI;
/** The arc is open at the bottom, so it needs less height than width. */
const HEIGHT = 106;

function formatArcPoint(angle: number): string {
  return `${SIZE / 2 + RADIUS * Math.cos(angle)} ${SIZE / 2 + RADIUS * Math.sin(angle)}`;
}

function createArcPath(fraction: number): string {
  const angle = SWEEP_ANGLE * fraction;
  const largeArcFlag = angle > Math.PI ? 1 : 0;
  const endPoint = formatArcPoint(START_ANGLE + angle);
  return `M${formatArcPoint(START_ANGLE)}A${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${endPoint}`;
}

/** The driving allowed at the data end, out of 4 h 30 min. It never counts down. */
export function DrivingGauge({status}: {status: ComplianceStatus}): ReactElement {
  const {t, formatTime, formatDuration, formatCompactDuration} = useFormatter();
  const {colors} = useTheme();
  const {drivingAllowedMinutes: minutes} = status;
  const time = formatTime(status.evaluationTime);
  const isUpperBound = status.incomplete.drivingAllowed;
  const stroke = {fill: 'none', strokeWidth: STROKE_WIDTH, strokeLinecap: 'round'} as const;
  return (
    <View
      accessible
      role="img"
      aria-label={t('dashboard.overview.gaugeLabel', {
        time,
        duration: formatUpperBound(formatDuration(minutes), isUpperBound, t),
      })}
      style={styles.gauge}>
      <Svg width={SIZE} height={HEIGHT} style={StyleSheet.absoluteFill}>
        <Path {...stroke} d={createArcPath(1)} stroke={colors.onStrongTrack} />

        <Path
          {...stroke}
          d={createArcPath(minutes / MAX_CONTINUOUS_DRIVING_MINUTES)}
          stroke={colors.onStrongAccent}
        />
      </Svg>
      {isUpperBound && (
        <AppText variant="smallLabel" color="onStrongMuted" maxFontSizeMultiplier={1}>
          {t('dashboard.overview.atMost')}
        </AppText>
      )}
      <AppText variant="screenTitle" color="onStrong" maxFontSizeMultiplier={1}>
        {formatCompactDuration(minutes)}
      </AppText>
      <AppText variant="smallLabel" color="onStrongMuted" align="center" maxFontSizeMultiplier={1}>
        {t('dashboard.overview.left', {time})}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: {
    width: SIZE,
    height: HEIGHT,
    paddingTop: SIZE - HEIGHT,
    paddingHorizontal: 18,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
