/** Positions and SVG paths of the day graph, in dp. */
import type {Activity} from '../../card/types';
import {containsTime, getDuration} from '../../timeline/time';
import type {EpochMinute, Period, Segment} from '../../timeline/types';

export const GRAPH_ROWS = ['driving', 'work', 'availability', 'break'] as const;

export const PLOT_LEFT = 26;
/** Leaves room for half of the last axis label. */
export const PLOT_RIGHT_MARGIN = 8;
export const PLOT_TOP = 10;
export const BAR_HEIGHT = 22;
const ROW_PITCH = 30;
export const PLOT_HEIGHT = ROW_PITCH * (GRAPH_ROWS.length - 1) + BAR_HEIGHT;
export const AXIS_BASELINE = PLOT_TOP + PLOT_HEIGHT + 18;
export const GRAPH_HEIGHT = AXIS_BASELINE + 4;

const MIN_BAR_WIDTH = 1;
const TOUCH_TOLERANCE = 10;

export interface Scale {
  viewport: Period;
  plotWidth: number;
}

export function getX({viewport, plotWidth}: Scale, time: EpochMinute): number {
  return PLOT_LEFT + ((time - viewport.startTime) / getDuration(viewport)) * plotWidth;
}

/** Unknown time belongs to no row, so it spans all four. */
export function getBand(activity: Activity): {top: number; height: number} {
  return activity === 'unknown'
    ? {top: PLOT_TOP, height: PLOT_HEIGHT}
    : {top: PLOT_TOP + GRAPH_ROWS.indexOf(activity) * ROW_PITCH, height: BAR_HEIGHT};
}

/** The horizontal extent of `period`, wide enough to be seen. */
export function getSpan(scale: Scale, period: Period): {x: number; width: number} {
  const x = getX(scale, period.startTime);
  return {x, width: Math.max(MIN_BAR_WIDTH, getX(scale, period.endTime) - x)};
}

/** One path for all bars of a row, so that 300 segments do not need 300 native views. */
export function buildBarsPath(scale: Scale, periods: Period[], activity: Activity): string {
  const {top, height} = getBand(activity);
  return periods
    .map(period => {
      const {x, width} = getSpan(scale, period);
      return `M${x.toFixed(2)} ${top}h${width.toFixed(2)}v${height}H${x.toFixed(2)}z`;
    })
    .join('');
}

/** A vertical line at each change between two rows. `segments` must be contiguous. */
export function buildConnectorsPath(scale: Scale, segments: Segment[]): string {
  return segments
    .slice(1)
    .map(({startTime, activity}, index) => {
      const previousActivity = segments[index].activity;
      if (activity === 'unknown' || previousActivity === 'unknown') {
        return '';
      }
      const startY = getBand(previousActivity).top + BAR_HEIGHT / 2;
      const endY = getBand(activity).top + BAR_HEIGHT / 2;
      return `M${getX(scale, startTime).toFixed(2)} ${startY}V${endY}`;
    })
    .join('');
}

/** The nearest segment of the touched row within the tolerance, else the one at the touched time. */
export function findTouchedSegment<T extends Segment>(
  scale: Scale,
  segments: T[],
  {x, y}: {x: number; y: number},
): T | null {
  const rowIndex = Math.floor((y - PLOT_TOP + (ROW_PITCH - BAR_HEIGHT) / 2) / ROW_PITCH);
  const minutesPerDp = getDuration(scale.viewport) / scale.plotWidth;
  const time = scale.viewport.startTime + (x - PLOT_LEFT) * minutesPerDp;
  const getDistance = ({startTime, endTime}: Period): number =>
    Math.max(startTime - time, time - endTime, 0) / minutesPerDp;
  const nearbySegments = segments
    .filter(({activity}) => activity === GRAPH_ROWS[rowIndex])
    .filter(segment => getDistance(segment) <= TOUCH_TOLERANCE)
    .sort((a, b) => getDistance(a) - getDistance(b));
  return nearbySegments.at(0) ?? segments.find(segment => containsTime(segment, time)) ?? null;
}
