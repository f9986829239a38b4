import {readFileSync} from 'node:fs';
import {geoArea, geoPath, type GeoPermissibleObjects} from 'd3-geo';
import type {MultiPolygon, Position} from 'geojson';
import {feature, mesh} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import {unprojectPoint, WORLD_PROJECTION} from '../../src/map/projection';
import type {Point} from '../../src/map/types';
import {isInCoverage} from './coverage';

type Atlas = Topology<{countries: GeometryCollection; land: GeometryCollection}>;

/** Simplification tolerances in world units. */
const DETAILED_TOLERANCE = 1.7;
const ARCTIC_TOLERANCE = 9;
const COARSE_TOLERANCE = 130;
const MIN_ARCTIC_LATITUDE = 58.5;
const MIN_RING_POINT_COUNT = 6;

/** Outside the coverage, coarse outlines keep the map from ending at an edge. */
function getTolerance(point: Point): number {
  const coordinate = unprojectPoint(point);
  if (!isInCoverage(coordinate)) {
    return COARSE_TOLERANCE;
  }
  return coordinate.latitude > MIN_ARCTIC_LATITUDE ? ARCTIC_TOLERANCE : DETAILED_TOLERANCE;
}

function getDistanceToLine(point: Point, start: Point, end: Point): number {
  const length = Math.hypot(end.x - start.x, end.y - start.y);
  const crossProduct =
    (end.x - start.x) * (point.y - start.y) - (end.y - start.y) * (point.x - start.x);
  return length === 0
    ? Math.hypot(point.x - start.x, point.y - start.y)
    : Math.abs(crossProduct) / length;
}

/** The Douglas-Peucker algorithm with a tolerance for each point. */
function simplifyLine(points: Point[]): Point[] {
  const tolerances = points.map(getTolerance);
  function listInnerPoints(startIndex: number, endIndex: number): Point[] {
    let splitIndex = -1;
    let maxError = 1;
    for (let index = startIndex + 1; index < endIndex; index++) {
      const error =
        getDistanceToLine(points[index], points[startIndex], points[endIndex]) / tolerances[index];
      if (error > maxError) {
        splitIndex = index;
        maxError = error;
      }
    }
    return splitIndex === -1
      ? []
      : listInnerPoints(startIndex, splitIndex).concat(
          points[splitIndex],
          listInnerPoints(splitIndex, endIndex),
        );
  }
  return [points[0], ...listInnerPoints(0, points.length - 1), points[points.length - 1]];
}

/** d3-geo cuts the lines at the antimeridian and at the edge of the world square. */
function projectLines(geometry: GeoPermissibleObjects): Point[][] {
  const lines: Point[][] = [];
  geoPath(WORLD_PROJECTION, {
    moveTo: (x, y) => lines.push([{x, y}]),
    lineTo: (x, y) => lines[lines.length - 1].push({x, y}),
    closePath() {},
    beginPath() {},
    arc() {},
  })(geometry);
  return lines.map(simplifyLine);
}

/** Alternating x and y, each as the difference from the previous point. */
function encodeLine(points: Point[]): number[] {
  const values = points.flatMap(({x, y}) => [Math.round(x), Math.round(y)]);
  return values.map((value, index) => value - (values[index - 2] ?? 0));
}

/** Natural Earth draws a line of control across the isthmus of Crimea. It is no state border. */
function isOnCrimeanIsthmus([longitude, latitude]: Position): boolean {
  return longitude > 33 && longitude < 35.5 && latitude > 45.5 && latitude < 46.5;
}

export function extractOutlines(): {land: number[][]; borders: number[][]} {
  const atlasPath = require.resolve('world-atlas/countries-10m.json');
  const atlas: Atlas = JSON.parse(readFileSync(atlasPath, 'utf8'));
  const land = feature(atlas, atlas.objects.land).features[0].geometry as MultiPolygon;
  const borders = mesh(atlas, atlas.objects.countries, (first, second) => first !== second);
  return {
    land: land.coordinates
      .map(coordinates => ({type: 'Polygon' as const, coordinates}))
      // Quantisation inverts a few islets, which would then cover the globe.
      .filter(polygon => geoArea(polygon) < 2 * Math.PI)
      .flatMap(projectLines)
      .filter(ring => ring.length >= MIN_RING_POINT_COUNT)
      .map(encodeLine),
    borders: projectLines({
      type: 'MultiLineString',
      coordinates: borders.coordinates.filter(line => !line.every(isOnCrimeanIsthmus)),
    }).map(encodeLine),
  };
}
