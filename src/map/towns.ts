import {geoDistance} from 'd3-geo';
import townData from '../assets/map/towns.json';
import type {Coordinate} from './types';

const EARTH_RADIUS_KM = 6371;
const MAX_TOWN_DISTANCE_KM = 50;
const MAX_LATITUDE_DIFFERENCE = (MAX_TOWN_DISTANCE_KM / EARTH_RADIUS_KM) * (180 / Math.PI);

export interface Town extends Coordinate {
  name: string;
}

/** By descending population. The file stores hundredths of a degree. */
export const TOWNS: readonly Town[] = townData.names.map((name, index) => ({
  name,
  latitude: townData.latitudes[index] / 100,
  longitude: townData.longitudes[index] / 100,
}));

/** Null if no bundled town lies within `MAX_TOWN_DISTANCE_KM`. */
export function findNearestTown({latitude, longitude}: Coordinate): Town | null {
  let nearestTown: Town | null = null;
  let nearestDistanceKm = MAX_TOWN_DISTANCE_KM;
  // A degree of longitude is shorter than one of latitude by the cosine of the latitude.
  const maxLongitudeDifference = MAX_LATITUDE_DIFFERENCE / Math.cos((latitude * Math.PI) / 180);
  for (const town of TOWNS) {
    if (
      Math.abs(town.latitude - latitude) < MAX_LATITUDE_DIFFERENCE &&
      Math.abs(town.longitude - longitude) < maxLongitudeDifference
    ) {
      const distanceKm =
        geoDistance([longitude, latitude], [town.longitude, town.latitude]) * EARTH_RADIUS_KM;
      if (distanceKm < nearestDistanceKm) {
        nearestTown = town;
        nearestDistanceKm = distanceKm;
      }
    }
  }
  return nearestTown;
}
