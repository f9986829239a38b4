import {formatCrossingCodes} from '../../src/map/route';
import {BORDEAUX, BURGOS, createPlace, createRoute, IRUN, PORTO} from './fixtures';

test('a place without a position is listed but is no point', () => {
  const route = createRoute(PORTO, {type: 'border'}, BURGOS);

  expect(route.places).toHaveLength(3);
  expect(route.points.map(point => point.placeIndex)).toEqual([0, 2]);
});

test('the first and the last point are the origin and the destination', () => {
  const {points} = createRoute(PORTO, {...BURGOS, type: 'load'}, BORDEAUX);

  expect(points.map(point => point.kind)).toEqual(['origin', 'load', 'destination']);
});

test('a crossing at the end of a route stays a crossing', () => {
  expect(createRoute(BURGOS, {...IRUN, type: 'border'}).points[1].kind).toBe('border');
});

test('a western longitude lies left of an eastern one, and north lies above south', () => {
  const [west, east] = createRoute(PORTO, {latitude: 48, longitude: 8.61}).points;

  expect(west.x).toBeLessThan(east.x);
  expect(east.y).toBeLessThan(west.y);
});

test('a position at a pole projects to a finite point', () => {
  expect(createRoute({latitude: -90, longitude: 10}).points[0].y).toBeLessThan(Infinity);
});

test('a crossing shows a question mark for an unrecorded country', () => {
  expect(formatCrossingCodes(createPlace({countryLeft: 'ES'}))).toBe('ES › ?');
});
