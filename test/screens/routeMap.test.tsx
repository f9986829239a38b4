import {act, fireEvent, screen} from '@testing-library/react-native';
import {StyleSheet} from 'react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {BORDEAUX, PORTO} from '../map/fixtures';
import {flushUpdates, pressControl} from '../support/renderApp';
import {createTripPhone, getTripSeconds, openRouteMap, TRIP_PLACES} from '../support/routeMap';

const FIRST_CROSSING = 'Border crossing PT › ES';
const SECOND_CROSSING = 'Border crossing ES › FR';

function getPinLeft(name: string): number {
  return StyleSheet.flatten(screen.getByRole('button', {name}).props.style).left;
}

function getCrossingSpacing(): number {
  return getPinLeft(SECOND_CROSSING) - getPinLeft(FIRST_CROSSING);
}

describe('the choice of map', () => {
  it('shows the tile map and its notice when online', async () => {
    await openRouteMap(await createTripPhone({}, true));

    expect(screen.getByTestId('tile-map').props.path).toHaveLength(5);
    expect(screen.getByText(/base tiles use the network/)).toBeOnTheScreen();
  });

  it('changes to the built-in map when the connection is lost', async () => {
    const {device} = await openRouteMap(await createTripPhone({}, true));

    act(() => device.setOnline(false));

    expect(screen.queryByTestId('tile-map')).toBeNull();
    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  });

  it('mounts no tile map until the network state is known', async () => {
    const phone = await createTripPhone({}, true);
    phone.services.network.subscribe = () => () => true;
    await openRouteMap(phone);

    expect(screen.queryByTestId('tile-map')).toBeNull();
    expect(screen.getByText('This built-in map does not use the network.')).toBeOnTheScreen();
  });

  it('offers no choice where no tile map can run', async () => {
    const phone = await createTripPhone({}, true);
    phone.services.TileMap = null;
    await openRouteMap(phone);

    expect(screen.getByRole('img', {name: /Map of the route/})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Choose the map'})).toBeNull();
  });

  it('lets the user choose the built-in map', async () => {
    await openRouteMap(await createTripPhone({}, true));

    await pressControl('Choose the map');
    await pressControl(/Built-in map/, 'radio');

    expect(screen.queryByTestId('tile-map')).toBeNull();
    expect(screen.getByText('This built-in map does not use the network.')).toBeOnTheScreen();
  });
});

describe.each([
  ['built-in map', false],
  ['tile map', true],
])('selection on the %s', (_name, isOnline) => {
  beforeEach(async () => {
    await openRouteMap(await createTripPhone({}, isOnline));
  });

  it('selects the pin of a pressed row', async () => {
    await pressControl(/Spain › France/);

    expect(screen.getByRole('button', {name: SECOND_CROSSING})).toBeSelected();
  });

  it('selects the row of a pressed pin', async () => {
    await pressControl(FIRST_CROSSING);

    expect(screen.getByRole('button', {name: /Portugal › Spain/})).toBeSelected();
  });
});

describe('the camera of the built-in map', () => {
  beforeEach(async () => {
    await openRouteMap(await createTripPhone());
  });

  it('halves the scale on Zoom out', async () => {
    const fittedSpacing = getCrossingSpacing();

    await pressControl('Zoom out');

    expect(getCrossingSpacing()).toBeCloseTo(fittedSpacing / 2);
  });

  it('returns to the whole route on the fit button', async () => {
    const fittedSpacing = getCrossingSpacing();
    await pressControl('Zoom in');

    await pressControl('Show the whole route');

    expect(getCrossingSpacing()).toBeCloseTo(fittedSpacing);
  });

  it('draws the map again where a pan ends', async () => {
    const fittedLeft = getPinLeft(FIRST_CROSSING);

    fireGestureHandler(getByGestureTestId('map-pan'), [
      {state: State.BEGAN, translationX: 0},
      {state: State.ACTIVE, translationX: 0},
      {translationX: 60},
    ]);
    await flushUpdates();

    expect(getPinLeft(FIRST_CROSSING)).toBeCloseTo(fittedLeft + 60);
  });

  it('draws the map again at the scale where a pinch ends', async () => {
    const fittedSpacing = getCrossingSpacing();

    fireGestureHandler(getByGestureTestId('map-pinch'), [
      {state: State.BEGAN, scale: 1},
      {state: State.ACTIVE, scale: 1},
      {scale: 0.5},
    ]);
    await flushUpdates();

    expect(getCrossingSpacing()).toBeCloseTo(fittedSpacing / 2);
  });
});

test('a pressed group separates into its pins', async () => {
  const loading = {latitude: 41.2, longitude: -8.5, timeSeconds: getTripSeconds('06:30')};
  await openRouteMap(await createTripPhone({places: [...TRIP_PLACES, {...loading, type: 'load'}]}));

  await pressControl('2 places. Zoom in');

  expect(screen.getByRole('button', {name: 'Loading · 23 Jun, 06:30'})).toBeOnTheScreen();
});

describe('the camera of the tile map', () => {
  beforeEach(async () => {
    await openRouteMap(await createTripPhone({}, true));
  });

  it('starts with bounds around the route', () => {
    const [northWest, southEast] = screen.getByTestId('tile-map').props.targetBounds;

    expect(northWest.longitude).toBeLessThan(PORTO.longitude);
    expect(northWest.latitude).toBeGreaterThan(BORDEAUX.latitude);
    expect(southEast.longitude).toBeGreaterThan(BORDEAUX.longitude);
    expect(southEast.latitude).toBeLessThan(PORTO.latitude);
  });

  it('gets no new target for a move that it reported itself', () => {
    const {targetBounds} = screen.getByTestId('tile-map').props;

    fireEvent(screen.getByTestId('tile-map'), 'regionChange', {...PORTO, longitudeDelta: 2});

    expect(screen.getByTestId('tile-map').props.targetBounds).toBe(targetBounds);
  });

  it('zooms in on the region that it reported', async () => {
    fireEvent(screen.getByTestId('tile-map'), 'regionChange', {...PORTO, longitudeDelta: 2});

    await pressControl('Zoom in');

    const [northWest, southEast] = screen.getByTestId('tile-map').props.targetBounds;
    expect(northWest.longitude).toBeCloseTo(PORTO.longitude - 0.5);
    expect(southEast.longitude).toBeCloseTo(PORTO.longitude + 0.5);
  });
});
