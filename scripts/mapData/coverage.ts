import type {Coordinate} from '../../src/map/types';

/** Europe, Iceland, the Canaries, the Maghreb, Turkey, the Caucasus and Russia up to the Urals. */
export function isInCoverage({latitude, longitude}: Coordinate): boolean {
  const isInMiddleEast = longitude > 12 && latitude < 34.4;
  const isInCentralAsia = longitude > 50.5 && latitude < 50;
  const isInBounds = latitude > 27 && latitude < 71.5 && longitude > -25 && longitude < 62;
  return isInBounds && !isInMiddleEast && !isInCentralAsia;
}
