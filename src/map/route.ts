/** The route model that both maps and the list of places render. */
import type {NationCode, Place, PlaceType} from '../card/types';
import {listCountries} from '../timeline/records';
import {projectCoordinate} from './projection';
import type {Coordinate, Point} from './types';

/** The first and the last point of a route are its `origin` and `destination`. */
export type PointKind = PlaceType | 'origin' | 'destination';

/** A place that has a position. `x` and `y` are world units. */
export interface RoutePoint extends Point, Coordinate {
  placeIndex: number;
  kind: PointKind;
}

export interface Route {
  /** In time order, with or without a position. */
  places: Place[];
  /** In time order. */
  points: RoutePoint[];
  countries: NationCode[];
  crossingCount: number;
}

function markEndpoint(point: RoutePoint, kind: PointKind): void {
  if (point.kind !== 'border') {
    point.kind = kind;
  }
}

/** `places` must be in time order. */
export function buildRoute(places: Place[]): Route {
  const points: RoutePoint[] = [];
  places.forEach(({type, latitude, longitude}, placeIndex) => {
    if (latitude !== null && longitude !== null) {
      const {x, y} = projectCoordinate({latitude, longitude});
      points.push({x, y, latitude, longitude, placeIndex, kind: type});
    }
  });
  if (points.length > 1) {
    markEndpoint(points[0], 'origin');
    markEndpoint(points[points.length - 1], 'destination');
  }
  return {
    places,
    points,
    countries: listCountries(places),
    crossingCount: places.filter(place => place.type === 'border').length,
  };
}

/** `PT › ES`, with a question mark for a country that is not recorded. */
export function formatCrossingCodes({countryLeft, country}: Place): string {
  return `${countryLeft ?? '?'} › ${country ?? '?'}`;
}
