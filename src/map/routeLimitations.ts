/** Why a route is missing or incomplete. */
import type {Place} from '../card/types';
import {clipPeriods, getDuration} from '../timeline/time';
import type {CardHolder, History, Period} from '../timeline/types';
import type {Route} from './route';

/** A position is recorded at each multiple of three hours of accumulated driving (Annex IC, 108). */
const POSITION_INTERVAL_MINUTES = 180;

export type RouteLimitation =
  | 'firstGeneration'
  | 'positionsOverwritten'
  | 'noPositions'
  | 'singlePosition'
  | 'noBorderRecords'
  | 'incompleteCrossings'
  | 'unmappedCrossings';

function sumDrivingMinutes({timeline}: History, period: Period): number {
  return clipPeriods(timeline.segments, period)
    .filter(segment => segment.activity === 'driving')
    .reduce((minutes, segment) => minutes + getDuration(segment), 0);
}

/** Driving before the oldest position proves a loss only if it was long enough to record one. */
function hasOverwrittenPositions(history: History, period: Period): boolean {
  const coverage = history.recordCoverage.positions;
  const coveredPeriods = clipPeriods(coverage, period);
  const uncoveredMinutes = coveredPeriods.reduce(
    (minutes, coveredPeriod) => minutes - sumDrivingMinutes(history, coveredPeriod),
    sumDrivingMinutes(history, period),
  );
  const toleranceMinutes = coveredPeriods.length > 0 ? POSITION_INTERVAL_MINUTES : 0;
  const hasLaterPositions = coverage.some(({startTime}) => startTime > period.startTime);
  return hasLaterPositions && uncoveredMinutes > toleranceMinutes;
}

function isIncompleteCrossing({type, latitude, country, countryLeft}: Place): boolean {
  return type === 'border' && (latitude === null || country === null || countryLeft === null);
}

/** The tachograph records `WLD` where its own map has no country (Annex IC, Appendix 1, 2.11b). */
function isUnmappedCrossing({type, country, countryLeft}: Place): boolean {
  return type === 'border' && (country === 'WLD' || countryLeft === 'WLD');
}

/** If `route` has no point, the first limitation says why. */
export function listRouteLimitations(
  route: Route,
  history: History,
  period: Period,
  card: Pick<CardHolder, 'generation' | 'version'>,
): RouteLimitation[] {
  if (card.generation === 1 && route.points.length === 0) {
    return ['firstGeneration'];
  }
  const isOverwritten = hasOverwrittenPositions(history, period);
  const conditions: [RouteLimitation, boolean][] = [
    ['positionsOverwritten', isOverwritten],
    ['noPositions', route.points.length === 0 && !isOverwritten],
    ['singlePosition', route.points.length === 1],
    ['noBorderRecords', card.version === 1],
    ['incompleteCrossings', route.places.some(isIncompleteCrossing)],
    ['unmappedCrossings', route.places.some(isUnmappedCrossing)],
  ];
  return conditions.filter(([, applies]) => applies).map(([limitation]) => limitation);
}
