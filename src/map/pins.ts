/** Groups the points of a route that would overlap on the screen. */
import {containsPoint, isWithinDistance} from './geometry';
import type {PointKind, RoutePoint} from './route';
import type {Box} from './types';

/** In dp. */
const GROUP_DISTANCE = 27;
/** In world units: about 1 km. The end of a shift and the start of the next share a location. */
const SAME_LOCATION_DISTANCE = 5;

/** A pin stands on the point whose kind has the lowest rank. */
const RANK_BY_KIND: Record<PointKind, number> = {
  origin: 0,
  destination: 0,
  border: 1,
  load: 2,
  unload: 2,
  loadUnload: 2,
  begin: 3,
  end: 3,
  position: 4,
};

export interface Pin {
  anchor: RoutePoint;
  /** Starts with `anchor`. */
  points: RoutePoint[];
  /** The number of distinct locations among `points`. */
  locationCount: number;
}

function addPoint(pin: Pin, point: RoutePoint): void {
  if (!pin.points.some(other => isWithinDistance(other, point, SAME_LOCATION_DISTANCE))) {
    pin.locationCount++;
  }
  pin.points.push(point);
}

/**
 * The pins inside `worldBox` at `scale`, most important first. The selected point always anchors a
 * pin. A periodic position joins no group: it is left out where another pin stands.
 */
export function groupPins(
  points: readonly RoutePoint[],
  scale: number,
  worldBox: Box,
  selectedPlaceIndex: number | null,
): Pin[] {
  function getRank({placeIndex, kind}: RoutePoint): number {
    return placeIndex === selectedPlaceIndex ? -1 : RANK_BY_KIND[kind];
  }
  const rankedPoints = points
    .filter(point => containsPoint(worldBox, point))
    .sort((first, second) => getRank(first) - getRank(second));
  const groupDistance = GROUP_DISTANCE / scale;
  const pins: Pin[] = [];
  for (const point of rankedPoints) {
    const pin = pins.find(({anchor}) => isWithinDistance(anchor, point, groupDistance));
    if (!pin) {
      pins.push({anchor: point, points: [point], locationCount: 1});
    } else if (point.kind !== 'position') {
      addPoint(pin, point);
    }
  }
  return pins;
}
