import {containsPoint, expandBox} from '../../src/map/geometry';
import {
  applyTransform,
  fitPoints,
  invertTransform,
  MAX_SCALE,
  MIN_SCALE,
  zoomTransform,
} from '../../src/map/transform';
import {BORDEAUX, BURGOS, createRoute, PORTO, SCREEN_BOX} from './fixtures';

const TRANSFORM = {scale: 0.5, x: -100, y: 40};
const FOCAL_POINT = {x: 120, y: 300};

test('a fitted route spans the box and stays inside it', () => {
  const {points} = createRoute(PORTO, BURGOS, BORDEAUX);
  const transform = fitPoints(points, SCREEN_BOX);
  const screenPoints = points.map(point => applyTransform(transform, point));

  expect(screenPoints[2].x - screenPoints[0].x).toBeCloseTo(390);
  expect(screenPoints.every(point => containsPoint(expandBox(SCREEN_BOX, 0.01), point))).toBe(true);
});

test('a single point is centred with its surroundings', () => {
  const {points} = createRoute(BURGOS);
  const transform = fitPoints(points, SCREEN_BOX);

  expect(transform.scale).toBeLessThan(MAX_SCALE);
  expect(applyTransform(transform, points[0])).toEqual({
    x: expect.closeTo(195),
    y: expect.closeTo(250),
  });
});

test('zooming keeps the focal point in place', () => {
  const zoomedTransform = zoomTransform(TRANSFORM, 2, FOCAL_POINT, MAX_SCALE);

  expect(applyTransform(zoomedTransform, invertTransform(TRANSFORM, FOCAL_POINT))).toEqual(
    FOCAL_POINT,
  );
});

test.each([
  [1000, MAX_SCALE],
  [0.001, MIN_SCALE],
])('zooming by %p stops at the scale %p', (factor, expectedScale) => {
  expect(zoomTransform(TRANSFORM, factor, FOCAL_POINT, MAX_SCALE).scale).toBe(expectedScale);
});
