/** The round trips of the sample drivers. A driver repeats their route from its first waypoint. */
import {type Location, type LocationName, LOCATIONS} from './waypoints';

/** `ferry` boards a ferry to the next waypoint; the other stops handle cargo. */
export type StopType = 'load' | 'unload' | 'exchange' | 'ferry';

export interface Waypoint {
  location: Location;
  stopType: StopType | null;
}

type RouteEntry = LocationName | [LocationName, StopType];

const EARTH_RADIUS_KM = 6371;
/** Roads are longer than the straight line between two waypoints. */
const DETOUR_FACTOR = 1.12;

export function estimateRoadKm(from: Location, to: Location): number {
  const radiansPerDegree = Math.PI / 180;
  const longitudeScale = Math.cos(((from[0] + to[0]) / 2) * radiansPerDegree);
  const degrees = Math.hypot(to[0] - from[0], (to[1] - from[1]) * longitudeScale);
  return degrees * radiansPerDegree * EARTH_RADIUS_KM * DETOUR_FACTOR;
}

function createRoute(...sections: RouteEntry[][]): Waypoint[] {
  return sections.flat().map(entry => {
    const [name, stopType] = typeof entry === 'string' ? [entry, null] : entry;
    return {location: LOCATIONS[name], stopType};
  });
}

function reverseSection(section: RouteEntry[]): RouteEntry[] {
  return [...section].reverse();
}

const PORTUGAL: RouteEntry[] = ['albergaria', 'viseu', 'guarda', 'vilarFormoso', 'salamanca'];
const ATLANTIC: RouteEntry[] = ['burgos', 'vitoria', 'sanSebastian', 'irun', 'bayonne'];
const LOIRE: RouteEntry[] = ['poitiers', 'tours', 'orleans'];
const RHINE: RouteEntry[] = ['karlsruhe', 'freiburg', 'ottmarsheim', 'mulhouse', 'besancon'];
const MEDITERRANEAN: RouteEntry[] = ['orange', 'montpellier', 'narbonne', 'perpignan', 'lePerthus'];

/** From Porto: a tour through Belgium, Germany and Catalonia, then Paris and back. */
export const INTERNATIONAL_ROUTE = createRoute(
  [['porto', 'exchange'], ...PORTUGAL, 'valladolid', ...ATLANTIC, ['bordeaux', 'exchange']],
  [...LOIRE, 'paris', 'lille', 'rekkem', ['ghent', 'unload'], ['antwerp', 'load'], 'liege'],
  ['lichtenbusch', ['cologne', 'exchange'], ['frankfurt', 'exchange'], ...RHINE, 'beaune'],
  [['lyon', 'exchange'], ...MEDITERRANEAN, 'girona', ['barcelona', 'exchange'], 'lleida'],
  ['zaragoza', ['madrid', 'exchange'], 'avila', ...reverseSection(PORTUGAL)],
  [['porto', 'exchange'], ...PORTUGAL, ['valladolid', 'exchange'], ...ATLANTIC, 'bordeaux'],
  [...LOIRE, ['paris', 'exchange'], ...reverseSection(LOIRE), ['bordeaux', 'exchange']],
  [...reverseSection(ATLANTIC), 'valladolid', ...reverseSection(PORTUGAL)],
);

/** Three delivery rounds from a depot in Poznań. */
export const REGIONAL_ROUTE = createRoute(
  [
    ['poznan', 'load'],
    ['gniezno', 'unload'],
    ['bydgoszcz', 'unload'],
    ['torun', 'unload'],
  ],
  ['gniezno', ['poznan', 'load'], ['konin', 'unload'], ['kalisz', 'unload']],
  [['poznan', 'load'], ['leszno', 'unload'], ['wroclaw', 'unload'], 'leszno'],
);

const DANUBE: RouteEntry[] = ['nadlac', 'szeged', 'budapest', 'gyor', 'hegyeshalom', 'vienna'];
const BAVARIA: RouteEntry[] = ['linz', 'suben', 'regensburg', 'nuremberg', 'wurzburg'];
const LOWER_RHINE: RouteEntry[] = ['frankfurt', 'cologne', 'venlo', 'eindhoven'];
const ARAD_TO_ROTTERDAM = [...DANUBE, ...BAVARIA, ...LOWER_RHINE];

/** From Arad to Manchester and back, by the ferry between Rotterdam and Hull. */
export const CREW_ROUTE = createRoute(
  [['arad', 'exchange'], ...ARAD_TO_ROTTERDAM, ['europoort', 'ferry'], 'hull', 'leeds'],
  [['manchester', 'exchange'], 'leeds', ['hull', 'ferry'], 'europoort'],
  reverseSection(ARAD_TO_ROTTERDAM),
);
