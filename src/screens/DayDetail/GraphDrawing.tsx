import {useId, type ReactElement} from 'react';
import Svg, {G, Path, Rect} from 'react-native-svg';
import {HatchPattern} from '../../components/HatchPattern';
import type {DayEntry, DayView} from '../../database/views/loadDay';
import {PICTOGRAM_PATHS} from '../../theme/pictograms';
import {useTheme} from '../../theme/ThemeProvider';
import {CATEGORY_COLORS} from '../../theme/tokens';
import {clipPeriods, unitePeriods} from '../../timeline/time';
import {GraphAxis} from './GraphAxis';
import {
  BAR_HEIGHT,
  buildBarsPath,
  buildConnectorsPath,
  getBand,
  getSpan,
  GRAPH_HEIGHT,
  GRAPH_ROWS,
  PLOT_HEIGHT,
  PLOT_LEFT,
  PLOT_RIGHT_MARGIN,
  PLOT_TOP,
  type Scale,
} from './graphGeometry';

const SELECTION_PADDING = 2;

function GraphRows({plotWidth}: {plotWidth: number}): ReactElement {
  const {colors} = useTheme();
  return (
    <>
      {GRAPH_ROWS.map(activity => (
        <G key={activity} transform={`translate(0 ${getBand(activity).top})`}>
          <Path
            d={PICTOGRAM_PATHS[activity === 'break' ? 'rest' : activity]}
            transform="translate(0 2) scale(0.75)"
            fill="none"
            stroke={colors[CATEGORY_COLORS[activity]]}
            strokeWidth={2.1}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Rect x={PLOT_LEFT} width={plotWidth} height={BAR_HEIGHT} fill={colors.background} />
        </G>
      ))}
    </>
  );
}

function SelectionMark({scale, entry}: {scale: Scale; entry: DayEntry}): ReactElement {
  const {colors} = useTheme();
  const {x, width} = getSpan(scale, entry);
  const {top, height} = getBand(entry.activity);
  return (
    <>
      <Rect
        x={x}
        y={PLOT_TOP}
        width={width}
        height={PLOT_HEIGHT}
        fill={colors.accent}
        fillOpacity={0.12}
      />
      <Rect
        x={x - SELECTION_PADDING}
        y={top - SELECTION_PADDING}
        width={width + 2 * SELECTION_PADDING}
        height={height + 2 * SELECTION_PADDING}
        rx={3}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.5}
      />
    </>
  );
}

interface Props {
  day: DayView;
  scale: Scale;
  selectedEntry: DayEntry | null;
}

export function GraphDrawing({day, scale, selectedEntry}: Props): ReactElement {
  const {colors} = useTheme();
  const hatchId = useId();
  const {viewport, plotWidth} = scale;
  const segments = clipPeriods(day.summary.segments, viewport);
  const warningPeriods = clipPeriods(
    unitePeriods(day.warnings.map(({period}) => period)),
    viewport,
  );
  const excessPeriods = clipPeriods(
    day.entries.flatMap(entry => entry.excessPeriods),
    viewport,
  );
  const visibleSelection = selectedEntry && clipPeriods([selectedEntry], viewport).at(0);

  return (
    <Svg aria-hidden width={PLOT_LEFT + plotWidth + PLOT_RIGHT_MARGIN} height={GRAPH_HEIGHT}>
      <HatchPattern id={hatchId} />
      <GraphRows plotWidth={plotWidth} />
      <GraphAxis scale={scale} day={day.summary.period} />
      <Path
        d={buildConnectorsPath(scale, segments)}
        stroke={colors.unknown}
        strokeOpacity={0.6}
        strokeWidth={0.8}
      />
      {(['unknown', ...GRAPH_ROWS] as const).map(activity => (
        <Path
          key={activity}
          d={buildBarsPath(
            scale,
            segments.filter(segment => segment.activity === activity),
            activity,
          )}
          fill={activity === 'unknown' ? `url(#${hatchId})` : colors[CATEGORY_COLORS[activity]]}
        />
      ))}
      <Path d={buildBarsPath(scale, excessPeriods, 'driving')} fill={colors.error} />
      {warningPeriods.map(period => (
        <Rect
          key={period.startTime}
          testID="graph-warning-period"
          {...getSpan(scale, period)}
          y={1}
          height={4}
          rx={2}
          fill={colors.error}
        />
      ))}
      {visibleSelection && <SelectionMark scale={scale} entry={visibleSelection} />}
    </Svg>
  );
}
