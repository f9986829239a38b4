import {fireEvent, render, screen} from '@testing-library/react-native';
import {NativeTileMap} from '../../src/services/native/NativeTileMap';
import type {TileMapProps} from '../../src/services/tileMap';
import {BORDEAUX, IRUN, PORTO} from '../map/fixtures';

const mockFitToCoordinates = jest.fn();

jest.mock('react-native-maps', () => {
  const {useImperativeHandle} = require('react');
  const {View} = require('react-native');
  function MockMapView({ref, ...props}: {ref: unknown}) {
    useImperativeHandle(ref, () => ({fitToCoordinates: mockFitToCoordinates}));
    return <View testID="map" {...props} />;
  }
  return {
    __esModule: true,
    default: MockMapView,
    Marker: (props: object) => <View testID="marker" {...props} />,
    Polyline: (props: object) => <View testID="polyline" {...props} />,
  };
});

const REGION = {...PORTO, latitudeDelta: 1, longitudeDelta: 1};
const MARKER = {id: 7, coordinate: IRUN, color: '#152D5E', title: 'Irun', isSelected: false};
const PROPS: TileMapProps = {
  path: [PORTO, BORDEAUX],
  pathColor: '#2563EB',
  markers: [{...MARKER, label: 'ES › FR'}],
  targetBounds: [PORTO, BORDEAUX],
  padding: {top: 40, bottom: 300},
  isDark: false,
  isAnimated: true,
  onMarkerPress: jest.fn(),
  onRegionChange: jest.fn(),
};

function fireMapEvent(eventName: string, payload?: object) {
  fireEvent(screen.getByTestId('map'), eventName, payload);
}

function startMap() {
  fireMapEvent('mapReady');
  fireMapEvent('layout');
}

beforeEach(() => {
  jest.clearAllMocks();
  render(<NativeTileMap {...PROPS} />);
});

test.each(['mapReady', 'layout'])('does not fit the bounds after %s alone', eventName => {
  fireMapEvent(eventName);

  expect(mockFitToCoordinates).not.toHaveBeenCalled();
});

test('fits the first bounds at once and animates to later ones', () => {
  startMap();
  screen.rerender(<NativeTileMap {...PROPS} targetBounds={[IRUN, BORDEAUX]} />);

  expect(mockFitToCoordinates.mock.calls).toEqual([
    [[PORTO, BORDEAUX], {animated: false}],
    [[IRUN, BORDEAUX], {animated: true}],
  ]);
});

test('reports regions only after the first fit', () => {
  fireMapEvent('regionChangeComplete', {...REGION, latitude: 0});
  startMap();
  fireMapEvent('regionChangeComplete', REGION);

  expect(jest.mocked(PROPS.onRegionChange).mock.calls).toEqual([[REGION]]);
});

test('draws the line and the country codes of a crossing', () => {
  expect(screen.getByTestId('polyline').props.coordinates).toEqual([PORTO, BORDEAUX]);
  expect(screen.getByText('ES › FR')).toBeOnTheScreen();
});

test('uses a stock pin for a marker without a label', () => {
  screen.rerender(<NativeTileMap {...PROPS} markers={[{...MARKER, label: null}]} />);

  expect(screen.getByTestId('marker')).toBeEmptyElement();
});

test('reports the id of a pressed marker', () => {
  fireEvent.press(screen.getByTestId('marker'));

  expect(PROPS.onMarkerPress).toHaveBeenCalledWith(7);
});

test('neither asks for the location nor offers directions', () => {
  const {showsUserLocation, toolbarEnabled} = screen.getByTestId('map').props;

  expect([showsUserLocation, toolbarEnabled]).toEqual([undefined, false]);
});
