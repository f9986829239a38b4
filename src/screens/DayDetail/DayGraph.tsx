import {useState, type Dispatch, type ReactElement, type SetStateAction} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Gesture, GestureDetector} from 'react-native-gesture-handler';
import type {DayEntry, DayView} from '../../database/views/loadDay';
import {useFormatter} from '../../hooks/useFormatter';
import {createStylesHook} from '../../theme/ThemeProvider';
import {MAX_CONTENT_WIDTH, SPACING} from '../../theme/tokens';
import {getDuration} from '../../timeline/time';
import type {Period} from '../../timeline/types';
import {GraphDrawing} from './GraphDrawing';
import {findTouchedSegment, getSpan, PLOT_LEFT, PLOT_RIGHT_MARGIN} from './graphGeometry';
import {panViewport, zoomViewport} from './viewport';

const PAN_ACTIVATION_DISTANCE = 8;

interface Props {
  day: DayView;
  viewport: Period;
  onViewportChange: Dispatch<SetStateAction<Period>>;
  selectedEntry: DayEntry | null;
  onSelect: (entry: DayEntry | null) => void;
}

/** The 24-hour graph. A tap selects, a pinch zooms, and a drag pans while it is zoomed. */
export function DayGraph(props: Props): ReactElement {
  const {day, viewport, onViewportChange, selectedEntry, onSelect} = props;
  const styles = useStyles();
  const {t, formatDuration} = useFormatter();
  const columnWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const [measuredWidth, setMeasuredWidth] = useState(0);
  const width = measuredWidth || columnWidth - 4 * SPACING.margin;
  const plotWidth = width - PLOT_LEFT - PLOT_RIGHT_MARGIN;
  const scale = {viewport, plotWidth};
  const {period, totals} = day.summary;
  const isZoomed = getDuration(viewport) < getDuration(period);

  const tap = Gesture.Tap()
    .withTestId('graph-tap')
    .runOnJS(true)
    .maxDistance(PAN_ACTIVATION_DISTANCE)
    .onStart(point => onSelect(findTouchedSegment(scale, day.entries, point)));
  const pan = Gesture.Pan()
    .runOnJS(true)
    .enabled(isZoomed)
    .activeOffsetX([-PAN_ACTIVATION_DISTANCE, PAN_ACTIVATION_DISTANCE])
    .onChange(({changeX}) =>
      onViewportChange(current => panViewport(current, -changeX / plotWidth, period)),
    );
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({scaleChange, focalX}) =>
      onViewportChange(current =>
        zoomViewport(current, scaleChange, (focalX - PLOT_LEFT) / plotWidth, period),
      ),
    );

  const thumb = getSpan({viewport: period, plotWidth}, viewport);
  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(pan, pinch), tap)}
      touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={t('day.graph.summary', {
          driving: formatDuration(totals.minutes.driving),
          work: formatDuration(totals.minutes.work),
          availability: formatDuration(totals.minutes.availability),
          break: formatDuration(totals.minutes.break),
          rest: formatDuration(totals.minutes.rest),
          unknown: formatDuration(totals.minutes.unknown),
        })}
        collapsable={false}
        onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}>
        <GraphDrawing day={day} scale={scale} selectedEntry={selectedEntry} />
        <View style={[styles.scrollTrack, !isZoomed && styles.hidden]}>
          <View style={[styles.thumb, {left: thumb.x - PLOT_LEFT, width: thumb.width}]} />
        </View>
      </View>
    </GestureDetector>
  );
}

const useStyles = createStylesHook(colors => ({
  scrollTrack: {
    height: 4,
    marginTop: 2,
    marginLeft: PLOT_LEFT,
    marginRight: PLOT_RIGHT_MARGIN,
    borderRadius: 2,
    backgroundColor: colors.neutralBackground,
  },
  thumb: {position: 'absolute', height: 4, borderRadius: 2, backgroundColor: colors.textMuted},
  hidden: {opacity: 0},
}));
