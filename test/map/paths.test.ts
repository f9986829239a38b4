import {buildMapPaths} from '../../src/map/mapPaths';
import {projectCoordinate} from '../../src/map/projection';
import {buildSvgPath} from '../../src/map/svgPath';
import {centerPoint} from '../../src/map/transform';
import type {Coordinate} from '../../src/map/types';
import {BURGOS, createRoute, SCREEN_BOX} from './fixtures';

function buildPath(...points: [number, number][]) {
  const worldPoints = points.map(([x, y]) => ({x, y}));
  return buildSvgPath(worldPoints, {scale: 1, x: 0, y: 0}, SCREEN_BOX);
}

/** Counts the edges of the land path that a ray from the centre of the screen crosses. */
function isDrawnAsLand(coordinate: Coordinate) {
  const transform = centerPoint(projectCoordinate(coordinate), 0.5, SCREEN_BOX);
  const rings = buildMapPaths(createRoute(), transform, SCREEN_BOX).land.split('M').slice(1);
  const crossedEdges = rings.flatMap(ring => {
    const vertices = ring.split('L').map(vertex => vertex.split(' ').map(parseFloat));
    return vertices.filter(([x, y], index) => {
      const [previousX, previousY] = vertices.at(index - 1)!;
      const crossingX = x + ((previousX - x) * (250 - y)) / (previousY - y);
      return y > 250 !== previousY > 250 && crossingX > 195;
    });
  });
  return crossedEdges.length % 2 === 1;
}

test('a point next to its predecessor is left out', () => {
  expect(buildPath([0, 0], [0.5, 0.5], [50, 50])).toBe('M0 0L50 50');
});

test('of a run beyond one edge, only the first and the last point remain', () => {
  expect(buildPath([9, 9], [-20, 9], [-90, 50], [-20, 99], [9, 99])).toBe('M9 9L-20 9L-20 99L9 99');
});

test('a segment that crosses the screen between two outside points remains', () => {
  expect(buildPath([-90, 9], [-20, 9], [900, 9], [990, 9])).toContain('-20 9L900 9');
});

test('a single point draws no line', () => {
  expect(buildPath([9, 9])).toBe('');
});

test.each([
  ['Burgos', BURGOS, true],
  ['Moscow', {latitude: 55.75, longitude: 37.6}, true],
  ['Tenerife', {latitude: 28.27, longitude: -16.6}, true],
  ['Almaty', {latitude: 43.25, longitude: 76.9}, true],
  ['the Bay of Biscay', {latitude: 44.2, longitude: -2.5}, false],
  ['the Caspian Sea', {latitude: 42, longitude: 50.5}, false],
])('%s is drawn on the correct side of the coast', (_name, coordinate, expected) => {
  expect(isDrawnAsLand(coordinate)).toBe(expected);
});
