/** Figures derived from vehicle and place records. */
import type {NationCode, Place, VehicleUse} from '../card/types';

/** End minus begin; null if an odometer is unset or the result is negative. */
export function getVehicleDistanceKm({odometerBeginKm, odometerEndKm}: VehicleUse): number | null {
  if (odometerBeginKm === null || odometerEndKm === null || odometerEndKm < odometerBeginKm) {
    return null;
  }
  return odometerEndKm - odometerBeginKm;
}

/** The countries that `places` name, in order of first appearance. */
export function listCountries(places: readonly Place[]): NationCode[] {
  const countries = places.flatMap(place => [place.countryLeft, place.country]);
  return [...new Set(countries.filter(country => country !== null))];
}
