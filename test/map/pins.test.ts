import {getCrossingText, layOutPins} from '../../src/map/pinLabels';
import {groupPins} from '../../src/map/pins';
import {WORLD_SIZE} from '../../src/map/projection';
import type {Route} from '../../src/map/route';
import {BORDEAUX, BURGOS, createRoute, IRUN, PORTO, SCREEN_BOX} from './fixtures';

const WORLD_BOX = {left: 0, top: 0, right: WORLD_SIZE, bottom: WORLD_SIZE};
const NEAR_IRUN = {latitude: 43.3, longitude: -1.98};
const CROSSING = {...IRUN, type: 'border', countryLeft: 'ES', country: 'FR'} as const;

function listGroups(route: Route, scale: number, selectedPlaceIndex: number | null = null) {
  return groupPins(route.points, scale, WORLD_BOX, selectedPlaceIndex).map(pin =>
    pin.points.map(point => point.placeIndex),
  );
}

describe('a stop 18 km before a crossing', () => {
  const route = createRoute(PORTO, {...NEAR_IRUN, type: 'end'}, CROSSING, BORDEAUX);

  it('joins the pin of the crossing at a small scale', () => {
    expect(listGroups(route, 0.1)).toEqual([[0], [3], [2, 1]]);
  });

  it('has its own pin at a large scale', () => {
    expect(listGroups(route, 1)).toEqual([[0], [3], [2], [1]]);
  });

  it('anchors the pin while it is selected', () => {
    expect(listGroups(route, 0.1, 1)[0]).toEqual([1, 2]);
  });
});

test('a periodic position under another pin is left out', () => {
  expect(listGroups(createRoute(PORTO, NEAR_IRUN, CROSSING, BORDEAUX), 0.1)).toContainEqual([2]);
});

test('the end of a shift and the next start count as one location', () => {
  const route = createRoute(PORTO, {...BURGOS, type: 'end'}, {...BURGOS, type: 'begin'}, BORDEAUX);

  expect(groupPins(route.points, 1, WORLD_BOX, null)[2]).toMatchObject({
    points: {length: 2},
    locationCount: 1,
  });
});

test('points outside worldBox get no pin', () => {
  expect(groupPins(createRoute(PORTO).points, 1, SCREEN_BOX, null)).toEqual([]);
});

test('a pin with several crossings names the first and counts the others', () => {
  const route = createRoute(CROSSING, {...CROSSING, countryLeft: 'FR', country: 'ES'}, CROSSING);
  const [pin] = groupPins(route.points, 1, WORLD_BOX, null);

  expect(getCrossingText(pin, route.places)).toBe('ES › FR +2');
});

test('colliding labels go above, then below, and are then left out', () => {
  const [point] = createRoute(CROSSING).points;
  const pins = [0, 28, 56].map(x => ({anchor: {...point, x, y: 0}, points: [], locationCount: 1}));

  const layout = layOutPins(pins, {scale: 1, x: 0, y: 0}, () => 'ES › FR');

  expect(layout.pins.map(pin => pin.label?.side)).toEqual(['above', 'below', undefined]);
});
