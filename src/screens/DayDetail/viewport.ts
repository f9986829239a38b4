/** The part of a day that the graph shows. Its bounds can be fractions of a minute. */
import {getDuration, getOverlapMinutes} from '../../timeline/time';
import type {EpochMinute, Period} from '../../timeline/types';

/** At this zoom, one minute is about 14 dp wide on a phone. */
export const MIN_VIEWPORT_MINUTES = 20;

function createViewport(startTime: EpochMinute, minutes: number, day: Period): Period {
  const clampedStartTime = Math.max(day.startTime, Math.min(startTime, day.endTime - minutes));
  return {startTime: clampedStartTime, endTime: clampedStartTime + minutes};
}

/** The time at `fraction` (0 to 1) of `period`. */
function interpolateTime(period: Period, fraction: number): EpochMinute {
  return period.startTime + fraction * getDuration(period);
}

/** Magnifies by `factor`, and keeps the time at `anchorFraction` of the width in its position. */
export function zoomViewport(
  viewport: Period,
  factor: number,
  anchorFraction: number,
  day: Period,
): Period {
  const minutes = Math.max(
    MIN_VIEWPORT_MINUTES,
    Math.min(getDuration(viewport) / factor, getDuration(day)),
  );
  const startTime = interpolateTime(viewport, anchorFraction) - anchorFraction * minutes;
  return createViewport(startTime, minutes, day);
}

/** Moves by `widthFraction` of the viewport's width; a positive value moves to later times. */
export function panViewport(viewport: Period, widthFraction: number, day: Period): Period {
  return createViewport(interpolateTime(viewport, widthFraction), getDuration(viewport), day);
}

export function centerViewport(viewport: Period, target: Period, day: Period): Period {
  const minutes = getDuration(viewport);
  return createViewport(interpolateTime(target, 0.5) - minutes / 2, minutes, day);
}

/** Centres on `target` unless a minute of it is already visible. */
export function revealPeriod(viewport: Period, target: Period, day: Period): Period {
  const isVisible = getOverlapMinutes(viewport, target) >= 1;
  return isVisible ? viewport : centerViewport(viewport, target, day);
}
