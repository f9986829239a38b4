import './mockFileLibraries';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Platform} from 'react-native';
import {Config} from 'react-native-config';
import {AndroidDateTimePicker} from '../../src/services/native/AndroidDateTimePicker';
import {createNativeServices} from '../../src/services/native/createNativeServices';
import {IosDateTimePicker} from '../../src/services/native/IosDateTimePicker';

jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: jest.fn(async () => 'pl'),
  setItem: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({configure: jest.fn()}));
jest.mock('@react-native-documents/picker', () => require('./fakeDocumentPicker'));
jest.mock('react-native-config', () => ({Config: {}}));
jest.mock('react-native-localize', () => ({
  getLocales: () => [
    {languageCode: 'pt', countryCode: 'PT', languageTag: 'pt-PT', isRTL: false},
    {languageCode: 'en', countryCode: 'GB', languageTag: 'en-GB', isRTL: false},
  ],
  getTimeZone: () => 'Europe/Lisbon',
  uses24HourClock: () => true,
}));
jest.mock('react-native-nitro-sqlite', () => ({}));

const mockRecordEvaluation = jest.fn();
jest.mock('react-native-html-to-pdf', () => mockRecordEvaluation('pdf'));
jest.mock('react-native-maps', () => mockRecordEvaluation('maps'));
jest.mock('react-native-share', () => mockRecordEvaluation('share'));

test('evaluates no map, PDF or share library at start-up', () => {
  createNativeServices();
  expect(mockRecordEvaluation).not.toHaveBeenCalled();
});

test.each([
  ['android', undefined, false],
  ['android', '', false],
  ['android', ' ', false],
  ['android', 'key', true],
  ['ios', undefined, true],
] as const)('on %s with the maps key %p, TileMap is available: %s', (os, apiKey, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  Config.GOOGLE_MAPS_API_KEY = apiKey;
  expect(createNativeServices().TileMap !== null).toBe(expected);
});

test.each([
  ['android', AndroidDateTimePicker],
  ['ios', IosDateTimePicker],
] as const)('selects the date picker for %s', (os, expected) => {
  jest.replaceProperty(Platform, 'OS', os);
  expect(createNativeServices().DateTimePicker).toBe(expected);
});

test('computes the SHA-256 of a view as lower-case hexadecimal', () => {
  const bytes = new TextEncoder().encode('-abc-').subarray(1, 4);
  expect(createNativeServices().crypto.computeSha256(bytes)).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});

test("reads the device's languages, zone and clock format", () => {
  const {deviceLocale} = createNativeServices();
  expect(deviceLocale.getLanguageTags()).toEqual(['pt-PT', 'en-GB']);
  expect(deviceLocale.getTimeZone()).toBe('Europe/Lisbon');
  expect(deviceLocale.uses24HourClock()).toBe(true);
});

test('reads the system clock', () => {
  const {clock} = createNativeServices();
  jest.spyOn(Date, 'now').mockReturnValueOnce(1234);
  expect(clock.getEpochMilliseconds()).toBe(1234);
});

test('reads a preference from the default store', async () => {
  expect(await createNativeServices().preferences.getItem('language')).toBe('pl');
  expect(AsyncStorage.getItem).toHaveBeenCalledWith('language');
});

test('rejects if a preference cannot be written', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));
  const {preferences} = createNativeServices();
  await expect(preferences.setItem('language', 'de')).rejects.toThrow('disk is full');
});
