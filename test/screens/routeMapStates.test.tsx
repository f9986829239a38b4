import {screen} from '@testing-library/react-native';
import {BURGOS} from '../map/fixtures';
import {createTripPhone, getTripSeconds, openRouteMap, TRIP_PLACES} from '../support/routeMap';

const [START, CROSSING, , , END] = TRIP_PLACES;

test('a complete route has only the note about the position interval', async () => {
  await openRouteMap(await createTripPhone());

  expect(screen.getByText(/about every three hours of driving/)).toBeOnTheScreen();
  expect(screen.queryByText(/missing|incomplete|records no|Only one/)).toBeNull();
});

test('a first-generation card lists its countries without a map', async () => {
  await openRouteMap(await createTripPhone({format: 'gen1', places: [START, END]}, true));

  expect(screen.getByText('This card records no positions')).toBeOnTheScreen();
  expect(screen.getByText('No map is shown, so nothing uses the network.')).toBeOnTheScreen();
  expect(screen.getAllByText('France')).not.toHaveLength(0);
  expect(screen.queryByTestId('tile-map')).toBeNull();
});

test('a version 1 smart card says that it records no crossings', async () => {
  await openRouteMap(await createTripPhone({format: 'gen2v1', places: [START, END]}));

  expect(screen.getByText('This card records no border crossings')).toBeOnTheScreen();
});

test('a day before the oldest position says that older positions are missing', async () => {
  const timeSeconds = Date.parse('2026-06-25T09:00:00Z') / 1000;
  const places = [{...BURGOS, timeSeconds, type: 'position' as const}];
  await openRouteMap(await createTripPhone({places}));

  expect(screen.getByText('Older positions are missing')).toBeOnTheScreen();
});

test('a smart card without any position says when positions are recorded', async () => {
  await openRouteMap(await createTripPhone({places: []}));

  expect(screen.getByText('No positions for these dates')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Choose other dates'})).toBeOnTheScreen();
});

test('a single position gets a pin and an explanation', async () => {
  const places = [{...BURGOS, timeSeconds: getTripSeconds('09:00'), type: 'position' as const}];
  await openRouteMap(await createTripPhone({places}));

  expect(screen.getByText('Only one position')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Position · 23 Jun, 09:00'})).toBeOnTheScreen();
});

test('a crossing without a position is listed and has no pin', async () => {
  const places = [START, {...CROSSING, latitude: null, longitude: null}, END];
  await openRouteMap(await createTripPhone({places}));

  expect(screen.getByText('Some crossings are incomplete')).toBeOnTheScreen();
  expect(screen.getByText(/^No position · Odometer/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Border crossing/})).toBeNull();
});

test('a crossing without a country keeps its pin', async () => {
  await openRouteMap(await createTripPhone({places: [START, {...CROSSING, country: null}, END]}));

  expect(screen.getByText('Portugal › Unknown country')).toBeOnTheScreen();
  expect(screen.getByRole('button', {name: 'Border crossing PT › ?'})).toBeOnTheScreen();
});

test('a crossing into the rest of the world is explained', async () => {
  await openRouteMap(await createTripPhone({places: [START, {...CROSSING, country: 'WLD'}, END]}));

  expect(screen.getByText('Some crossings name no country')).toBeOnTheScreen();
});
