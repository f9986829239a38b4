import type {Place} from '../../src/card/types';
import {buildRoute} from '../../src/map/route';

export const PORTO = {latitude: 41.15, longitude: -8.61};
export const VILAR_FORMOSO = {latitude: 40.61, longitude: -6.82};
export const BURGOS = {latitude: 42.35, longitude: -3.7};
export const IRUN = {latitude: 43.34, longitude: -1.76};
export const BORDEAUX = {latitude: 44.84, longitude: -0.58};

export const SCREEN_BOX = {left: 0, top: 0, right: 390, bottom: 500};

export function createPlace(fields: Partial<Place>): Place {
  return {
    timeSeconds: 0,
    type: 'position',
    country: null,
    countryLeft: null,
    regionCode: null,
    latitude: null,
    longitude: null,
    odometerKm: null,
    occurrenceIndex: 0,
    ...fields,
  };
}

export function createRoute(...places: Partial<Place>[]) {
  return buildRoute(places.map(createPlace));
}
