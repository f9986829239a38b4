import townData from '../assets/map/towns.json';
import type {Coordinate} from './types';

const KM_PER_LATITUDE_DEGREE = 111.2;
const MAX_TOWN_DISTANCE_KM = 50;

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
  // Over such distances the Earth is flat enough for Pythagoras.
  const kmPerLongitudeDegree = KM_PER_LATITUDE_DEGREE * Math.cos((latitude * Math.PI) / 180);
  let nearestTown: Town | null = null;
  let minSquaredDistance = MAX_TOWN_DISTANCE_KM ** 2;
  for (const town of TOWNS) {
    const northKm = (town.latitude - latitude) * KM_PER_LATITUDE_DEGREE;
    const eastKm = (town.longitude - longitude) * kmPerLongitudeDegree;
    const squaredDistance = northKm * northKm + eastKm * eastKm;
    if (squaredDistance < minSquaredDistance) {
      nearestTown = town;
      minSquaredDistance = squaredDistance;
    }
  }
  return nearestTown;
}
