import {buildRoute, type Route} from '../../map/route';
import {listRouteLimitations, type RouteLimitation} from '../../map/routeLimitations';
import type {SqlDatabase} from '../../services/types';
import {getDistanceKm} from '../../timeline/distance';
import {getRangePeriod} from '../../timeline/localDates';
import type {CardHolder, DateRange} from '../../timeline/types';
import {loadHistory} from '../loadHistory';

export interface RouteArguments extends Pick<CardHolder, 'generation' | 'version'> {
  holderId: string;
  range: DateRange;
  timeZone: string;
}

export interface RouteView extends Route {
  range: DateRange;
  distanceKm: number;
  limitations: RouteLimitation[];
}

export async function loadRoute(
  database: SqlDatabase,
  {holderId, range, timeZone, ...card}: RouteArguments,
): Promise<RouteView> {
  const period = getRangePeriod(range, timeZone);
  const history = await loadHistory(database, holderId, period);
  const route = buildRoute(history.places);
  return {
    ...route,
    range,
    distanceKm: getDistanceKm(history, period),
    limitations: listRouteLimitations(route, history, period, card),
  };
}
