/** Web Mercator, which the tile maps use too. The bundled outlines are stored in its world units. */
import {geoMercator} from 'd3-geo';
import type {Coordinate, Point} from './types';

/** The side of the world square. One world unit is about 200 m in central Europe. */
export const WORLD_SIZE = 2 ** 17;

/** Mercator is unbounded at the poles. */
const MAX_LATITUDE = 85;

export const WORLD_PROJECTION = geoMercator()
  .scale(WORLD_SIZE / (2 * Math.PI))
  .translate([WORLD_SIZE / 2, WORLD_SIZE / 2])
  .precision(0);

export function projectCoordinate({latitude, longitude}: Coordinate): Point {
  const boundedLatitude = Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, latitude));
  const [x, y] = WORLD_PROJECTION([longitude, boundedLatitude])!;
  return {x, y};
}

export function unprojectPoint({x, y}: Point): Coordinate {
  const [longitude, latitude] = WORLD_PROJECTION.invert!([x, y])!;
  return {latitude, longitude};
}
