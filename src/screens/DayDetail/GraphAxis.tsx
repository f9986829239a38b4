import {Fragment, useMemo, type ReactElement} from 'react';
import {Line, Text} from 'react-native-svg';
import {formatAxisHour} from '../../components/dayTexts';
import {useFormatter} from '../../hooks/useFormatter';
import {useTheme} from '../../theme/ThemeProvider';
import {TYPOGRAPHY} from '../../theme/tokens';
import {getClockTicks} from '../../timeline/hourTicks';
import {getDuration, MINUTES_PER_HOUR} from '../../timeline/time';
import type {Period} from '../../timeline/types';
import {
  AXIS_BASELINE,
  getX,
  PLOT_HEIGHT,
  PLOT_LEFT,
  PLOT_RIGHT_MARGIN,
  PLOT_TOP,
  type Scale,
} from './graphGeometry';

const STEPS_MINUTES = [5, 15, 30, 60, 120, 180];
const MAX_STEP_MINUTES = 360;
const CHARACTER_WIDTH = 6.5;

/** The smallest step whose labels do not collide. */
function chooseStepMinutes({viewport, plotWidth}: Scale, uses24HourClock: boolean): number {
  const hourSpacing = uses24HourClock ? 25 : 50;
  const timeSpacing = uses24HourClock ? 48 : 66;
  const hasRoom = (stepMinutes: number): boolean =>
    (stepMinutes / getDuration(viewport)) * plotWidth >=
    (stepMinutes < MINUTES_PER_HOUR ? timeSpacing : hourSpacing);
  return STEPS_MINUTES.find(hasRoom) ?? MAX_STEP_MINUTES;
}

/** The grid lines and local times of the graph. Render it inside an `Svg`. */
export function GraphAxis({scale, day}: {scale: Scale; day: Period}): ReactElement {
  const {colors} = useTheme();
  const formatter = useFormatter();
  const {timeZone, uses24HourClock, formatTime} = formatter;
  const stepMinutes = chooseStepMinutes(scale, uses24HourClock);
  const ticks = useMemo(
    () => getClockTicks(day, timeZone, stepMinutes),
    [day, timeZone, stepMinutes],
  );
  const graphWidth = PLOT_LEFT + scale.plotWidth + PLOT_RIGHT_MARGIN;
  return (
    <>
      {ticks
        .filter(({time}) => time >= scale.viewport.startTime && time <= scale.viewport.endTime)
        .map(({time, minuteOfDay}) => {
          const x = getX(scale, time);
          const label =
            stepMinutes < MINUTES_PER_HOUR
              ? formatTime(time)
              : formatAxisHour(formatter, minuteOfDay / MINUTES_PER_HOUR);
          return (
            <Fragment key={time}>
              <Line
                x1={x}
                x2={x}
                y1={PLOT_TOP}
                y2={PLOT_TOP + PLOT_HEIGHT + 4}
                stroke={colors.border}
              />
              <Text
                x={Math.min(x, graphWidth - (label.length * CHARACTER_WIDTH) / 2)}
                y={AXIS_BASELINE}
                textAnchor="middle"
                fontFamily={TYPOGRAPHY.smallLabel.fontFamily}
                fontSize={TYPOGRAPHY.smallLabel.fontSize}
                fill={colors.textMuted}>
                {label}
              </Text>
            </Fragment>
          );
        })}
    </>
  );
}
