import {screen} from '@testing-library/react-native';
import type {Place} from '../../src/card/types';
import {BORDEAUX, BURGOS, IRUN, PORTO, VILAR_FORMOSO} from '../map/fixtures';
import {buildCardFile} from './cardBuilder/buildCardFile';
import type {CardOptions} from './cardBuilder/types';
import type {FakePhone} from './fakeServices';
import {createPhone, flushUpdates, launchApp, openTab, pressControl} from './renderApp';

/** `clockTime` is UTC, on the day that `openRouteMap` opens. */
export function getTripSeconds(clockTime: string): number {
  return Date.parse(`2026-06-23T${clockTime}:00Z`) / 1000;
}

export const TRIP_PLACES: Partial<Place>[] = [
  {...PORTO, timeSeconds: getTripSeconds('06:00'), type: 'begin', country: 'PT'},
  {
    ...VILAR_FORMOSO,
    timeSeconds: getTripSeconds('08:30'),
    type: 'border',
    countryLeft: 'PT',
    country: 'ES',
    odometerKm: 412_310,
  },
  {...BURGOS, timeSeconds: getTripSeconds('09:00'), type: 'position'},
  {...IRUN, timeSeconds: getTripSeconds('13:40'), type: 'border', countryLeft: 'ES', country: 'FR'},
  {...BORDEAUX, timeSeconds: getTripSeconds('15:45'), type: 'end', country: 'FR'},
];

export function createTripPhone(card: CardOptions = {}, isOnline = false): Promise<FakePhone> {
  const bytes = buildCardFile({
    startTime: '2026-06-23T06:00:00Z',
    activities: [
      ['driving', 270],
      ['break', 45],
      ['driving', 270],
      ['break', 48 * 60],
    ],
    places: TRIP_PLACES,
    ...card,
  });
  return createPhone({cards: [bytes], isOnline, now: '2026-06-25T16:00:00Z'});
}

/** Starts the app and opens the map of 23 June 2026 from Day detail. */
export async function openRouteMap(phone: FakePhone): Promise<FakePhone> {
  await launchApp(phone);
  await openTab('Calendar');
  await pressControl(/23 June/);
  await pressControl('Route map');
  await screen.findByText(/network/);
  await flushUpdates();
  return phone;
}
