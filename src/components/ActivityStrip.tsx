import {useId, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Rect} from 'react-native-svg';
import {createStylesHook, useTheme} from '../theme/ThemeProvider';
import {CATEGORY_COLORS} from '../theme/tokens';
import {getDuration} from '../timeline/time';
import type {PeriodSummary} from '../timeline/totals';
import {HatchPattern} from './HatchPattern';

/** Rest fills most of a day, so it is drawn lighter than the working time. */
const REST_OPACITY = 0.35;

interface Props {
  summary: Pick<PeriodSummary, 'period' | 'segments'>;
  height?: number;
}

/** A period's activities on one line. Decorative: its row states the figures. */
export function ActivityStrip({summary: {period, segments}, height = 14}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  const hatchId = useId();
  // react-native-svg resolves percentages again only when `width` changes, as it must on rotation.
  const [width, setWidth] = useState<number | string>('100%');
  const convertToPercent = (minutes: number): string => `${(100 * minutes) / getDuration(period)}%`;
  return (
    <View
      aria-hidden
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.track}>
      <Svg width={width} height={height}>
        <HatchPattern id={hatchId} />
        {segments.map(segment => (
          <Rect
            key={segment.startTime}
            x={convertToPercent(segment.startTime - period.startTime)}
            width={convertToPercent(getDuration(segment))}
            height={height}
            fill={
              segment.category === 'unknown'
                ? `url(#${hatchId})`
                : colors[CATEGORY_COLORS[segment.category]]
            }
            fillOpacity={segment.activity === 'break' ? REST_OPACITY : 1}
          />
        ))}
      </Svg>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  track: {borderRadius: 4, backgroundColor: colors.neutralBackground, overflow: 'hidden'},
}));
