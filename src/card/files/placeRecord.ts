/** The fields that the four files of places share. */
import {readCoordinate, readOdometer} from '../primitives';
import type {EpochSecond, Place, PlaceType} from '../types';

const MAX_LATITUDE = 90;
const MAX_LONGITUDE = 180;

/**
 * A place without countries. `coordinatesOffset` addresses GeoCoordinates (Annex IC, Appendix 1,
 * 2.76: latitude 0+3, longitude 3+3), and is null for a record that has none.
 */
export function readPlace(
  bytes: Uint8Array,
  type: PlaceType,
  timeSeconds: EpochSecond,
  odometerOffset: number,
  coordinatesOffset: number | null,
): Place {
  let latitude: number | null = null;
  let longitude: number | null = null;
  if (coordinatesOffset !== null) {
    latitude = readCoordinate(bytes, coordinatesOffset, MAX_LATITUDE);
    longitude = readCoordinate(bytes, coordinatesOffset + 3, MAX_LONGITUDE);
  }
  // A record without a position fix can keep the zeros with which the card was initialised.
  const hasPosition =
    latitude !== null && longitude !== null && (latitude !== 0 || longitude !== 0);
  return {
    timeSeconds,
    type,
    country: null,
    countryLeft: null,
    regionCode: null,
    latitude: hasPosition ? latitude : null,
    longitude: hasPosition ? longitude : null,
    odometerKm: readOdometer(bytes, odometerOffset),
    occurrenceIndex: 0,
  };
}
