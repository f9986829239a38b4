/** Static SVG. Activities differ in position or height as well as in colour, for grey printing. */
import type {Activity} from '../../card/types';
import type {Formatter} from '../../i18n/formatter';
import {PICTOGRAM_PATHS} from '../../theme/pictograms';
import {CATEGORY_COLORS, LIGHT_COLORS as COLORS} from '../../theme/tokens';
import {getHourTicks} from '../../timeline/hourTicks';
import {getDuration, MINUTES_PER_DAY} from '../../timeline/time';
import type {ActivityCategory, DaySummary} from '../../timeline/totals';
import type {Period} from '../../timeline/types';
import {escapeHtml, type Block} from './html';
import {CONTENT_WIDTH, ICON_SIZE, TEXT_STYLES} from './styles';

export const LOGO_SIZE = 40;
const STRIP_HEIGHT = TEXT_STYLES.cell.lineHeight;
const STRIP_BAR_HEIGHTS: Record<Exclude<Activity, 'unknown'>, number> = {
  driving: STRIP_HEIGHT,
  work: 9,
  availability: 6,
  break: 3,
};
const GRAPH_LANES: ActivityCategory[] = ['driving', 'work', 'availability', 'rest', 'unknown'];
const LANE_HEIGHT = 16;
const GRAPH_LEFT = 24;
const GRAPH_WIDTH = CONTENT_WIDTH - 2 * GRAPH_LEFT;
const AXIS_HEIGHT = 14;
const TICK_STEP_HOURS = 2;
/** Keeps a segment of one minute visible. */
const MIN_SEGMENT_WIDTH = 0.5;

function getColor(category: ActivityCategory): string {
  return COLORS[CATEGORY_COLORS[category]];
}

export const LOGO =
  `<svg width="${LOGO_SIZE}" height="${LOGO_SIZE}" viewBox="-7 -7 38 38">` +
  `<rect x="-7" y="-7" width="38" height="38" rx="10" fill="${COLORS.overviewCard}"/>` +
  `<path d="${PICTOGRAM_PATHS.driving}" fill="none" stroke="${COLORS.onStrong}" stroke-width="2"/></svg>`;

/** `attributes` position the icon inside another SVG. */
export function renderIcon(category: ActivityCategory, attributes = ''): string {
  return (
    `<svg class="icon" viewBox="0 0 24 24" width="${ICON_SIZE}" height="${ICON_SIZE}"${attributes}>` +
    `<path d="${PICTOGRAM_PATHS[category]}" stroke="${getColor(category)}"/></svg>`
  );
}

function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

/** The day's segments of `activity` as horizontal lines at `y`. Unknown time is dashed. */
function renderActivityLines(
  {period, segments}: DaySummary,
  activity: Activity,
  {width, y, thickness}: {width: number; y: number; thickness: number},
): string {
  const scale = width / getDuration(period);
  let path = '';
  for (const segment of segments) {
    if (segment.activity === activity) {
      const x = roundCoordinate((segment.startTime - period.startTime) * scale);
      path += `M${x} ${y}h${Math.max(MIN_SEGMENT_WIDTH, roundCoordinate(getDuration(segment) * scale))}`;
    }
  }
  const dashes = activity === 'unknown' ? ' stroke-dasharray="1 1.5"' : '';
  return (
    path &&
    `<path d="${path}" stroke="${getColor(activity)}" stroke-width="${thickness}"${dashes}/>`
  );
}

/** A day in one table cell. As on a tachograph chart, the bar's height shows the activity. */
export function renderStrip(day: DaySummary, width: number): string {
  const heights = {...STRIP_BAR_HEIGHTS, unknown: STRIP_BAR_HEIGHTS.break};
  const lines = (Object.keys(heights) as Activity[]).map(activity => {
    const thickness = heights[activity];
    return renderActivityLines(day, activity, {width, y: STRIP_HEIGHT - thickness / 2, thickness});
  });
  return `<svg width="${width}" height="${STRIP_HEIGHT}">${lines.join('')}</svg>`;
}

/** `fraction` is from 0 to 1. */
export function renderBar(fraction: number, width: number): string {
  const barWidth = roundCoordinate(fraction * width);
  return (
    `<svg width="${width}" height="${STRIP_HEIGHT}">` +
    `<rect y="3" width="${width}" height="7" rx="2" fill="${COLORS.neutralBackground}"/>` +
    `<rect y="3" width="${barWidth}" height="7" rx="2" fill="${COLORS.accent}"/></svg>`
  );
}

function getGraphHeight(laneCount: number): number {
  return laneCount * LANE_HEIGHT + AXIS_HEIGHT;
}

/** The grid, the lanes' pictograms and the hour labels. */
function renderGraphFrame(period: Period, lanes: ActivityCategory[], formatter: Formatter): string {
  const labelY = getGraphHeight(lanes.length) - 2;
  let grid = '';
  let labels = '';
  for (const {time, hour} of getHourTicks(period, formatter.timeZone, TICK_STEP_HOURS)) {
    const x = roundCoordinate(((time - period.startTime) * GRAPH_WIDTH) / getDuration(period));
    const label = hour === 24 && formatter.uses24HourClock ? '24:00' : formatter.formatTime(time);
    grid += `M${x} 0v${lanes.length * LANE_HEIGHT + 2}`;
    labels += `<text x="${x}" y="${labelY}">${escapeHtml(label)}</text>`;
  }
  const icons = lanes.map((lane, index) => {
    const y = (index + 0.5) * LANE_HEIGHT;
    grid += `M0 ${y}h${GRAPH_WIDTH}`;
    return renderIcon(lane, ` x="${3 - GRAPH_LEFT}" y="${y - ICON_SIZE / 2}"`);
  });
  return (
    `<path d="${grid}" stroke="${COLORS.border}"/>${icons.join('')}` +
    `<g class="label" fill="${COLORS.textMuted}" text-anchor="middle">${labels}</g>`
  );
}

/** Returns the function that draws a day's graph: one lane per activity, over local time. */
export function createDayGraphFactory(formatter: Formatter): (day: DaySummary) => Block {
  // Days of 24 hours share a frame. The axis of a day with a clock change is its own.
  const framesByKey = new Map<string, string>();
  return day => {
    const lanes = GRAPH_LANES.filter(lane => lane !== 'unknown' || day.totals.minutes.unknown > 0);
    const key = `${lanes.length} ${getDuration(day.period) === MINUTES_PER_DAY ? '' : day.date}`;
    const frame = framesByKey.get(key) ?? renderGraphFrame(day.period, lanes, formatter);
    framesByKey.set(key, frame);
    const lines = lanes.map((lane, index) =>
      renderActivityLines(day, lane === 'rest' ? 'break' : lane, {
        width: GRAPH_WIDTH,
        y: (index + 0.5) * LANE_HEIGHT,
        thickness: LANE_HEIGHT - 5,
      }),
    );
    const height = getGraphHeight(lanes.length);
    const html =
      `<svg width="${CONTENT_WIDTH}" height="${height}">` +
      `<g transform="translate(${GRAPH_LEFT})">${frame}${lines.join('')}</g></svg>`;
    return {html, height};
  };
}
