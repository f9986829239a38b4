import {readdirSync, statSync} from 'node:fs';
import path from 'node:path';
import {layOutMapLabels} from '../../src/map/mapLabels';
import {projectCoordinate} from '../../src/map/projection';
import {findNearestTown} from '../../src/map/towns';
import {centerPoint} from '../../src/map/transform';
import type {Box} from '../../src/map/types';
import {BURGOS, SCREEN_BOX} from './fixtures';

function layOutAroundBurgos(scale: number, occupiedBoxes: Box[] = []) {
  const transform = centerPoint(projectCoordinate(BURGOS), scale, SCREEN_BOX);
  return layOutMapLabels({transform, canvasBox: SCREEN_BOX, occupiedBoxes, getCountryName: String});
}

test.each([
  ['Burgos', 42.36, -3.64],
  ['Madrid', 40.39, -3.66],
  ['Berlin', 52.48, 13.44],
  ['Tangier', 35.76, -5.83],
  ['Tbilisi', 41.72, 44.79],
  ['Las Palmas de Gran Canaria', 28.11, -15.43],
])('a position in %s is named after the city, not a district', (expected, latitude, longitude) => {
  expect(findNearestTown({latitude, longitude})?.name).toBe(expected);
});

test('a position on the open sea has no town', () => {
  expect(findNearestTown({latitude: 45.5, longitude: -6})).toBeNull();
});

test('a small scale names countries and large cities only', () => {
  const {countries, towns} = layOutAroundBurgos(0.03);

  expect(countries.map(label => label.text)).toContain('FR');
  expect(towns.map(label => label.text)).not.toContain('Burgos');
});

test('a large scale names towns and no country', () => {
  const {countries, towns} = layOutAroundBurgos(0.7);

  expect(towns.map(label => label.text)).toContain('Burgos');
  expect(countries).toEqual([]);
});

test('no name is drawn over an occupied box', () => {
  const {towns} = layOutAroundBurgos(0.7, [{left: -500, top: 0, right: 900, bottom: 250}]);

  expect(towns.length).toBeGreaterThan(0);
  expect(towns.filter(label => label.y < 250)).toEqual([]);
});

test('the bundled map data is under 700 KB', () => {
  const directory = path.join(__dirname, '../../src/assets/map');
  const sizes = readdirSync(directory).map(name => statSync(path.join(directory, name)).size);

  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(700_000);
});
