/** Regulation 2016/403, Annex I, as amended by Regulation 2022/694. */
import {MINUTES_PER_HOUR} from '../timeline/time';
import {
  MAX_CONTINUOUS_DRIVING_MINUTES,
  MAX_DAILY_DRIVING_MINUTES,
  MAX_EXTENDED_DAILY_DRIVING_MINUTES,
  MAX_FORTNIGHT_DRIVING_MINUTES,
  MAX_WEEKLY_DRIVING_MINUTES,
  MAX_WEEKLY_REST_INTERVAL_MINUTES,
  REDUCED_DAILY_REST_MINUTES,
  REDUCED_WEEKLY_REST_MINUTES,
  REGULAR_DAILY_REST_MINUTES,
  REGULAR_WEEKLY_REST_MINUTES,
} from './limits';
import type {RuleName, Seriousness} from './warningTypes';

const CATEGORIES: Seriousness[] = ['minor', 'serious', 'verySerious', 'mostSerious'];

/** By rule and limit, the hours that bound `serious`, `verySerious` and `mostSerious`. */
const THRESHOLD_HOURS: Record<RuleName, Record<number, number[] | undefined>> = {
  continuousDriving: {[MAX_CONTINUOUS_DRIVING_MINUTES]: [5, 6]},
  dailyDriving: {
    [MAX_DAILY_DRIVING_MINUTES]: [10, 11, 13.5],
    [MAX_EXTENDED_DAILY_DRIVING_MINUTES]: [11, 12, 15],
  },
  weeklyDriving: {[MAX_WEEKLY_DRIVING_MINUTES]: [60, 65, 70]},
  fortnightDriving: {[MAX_FORTNIGHT_DRIVING_MINUTES]: [100, 105, 112.5]},
  dailyRest: {[REGULAR_DAILY_REST_MINUTES]: [10, 8.5], [REDUCED_DAILY_REST_MINUTES]: [8, 7]},
  weeklyRestShort: {
    [REDUCED_WEEKLY_REST_MINUTES]: [22, 20],
    [REGULAR_WEEKLY_REST_MINUTES]: [42, 36],
  },
  weeklyRestLate: {[MAX_WEEKLY_REST_INTERVAL_MINUTES]: [147, 156]},
  // The Annex has no row for a missing compensation, so it is always minor.
  weeklyRestCompensation: {},
};

/** A maximum reaches a category at its threshold, a minimum below it. */
export function getSeriousness(
  rule: RuleName,
  actualMinutes: number,
  limitMinutes: number,
): Seriousness {
  const isMaximum = actualMinutes > limitMinutes;
  const reached = (THRESHOLD_HOURS[rule][limitMinutes] ?? []).filter(hours =>
    isMaximum
      ? actualMinutes >= hours * MINUTES_PER_HOUR
      : actualMinutes < hours * MINUTES_PER_HOUR,
  );
  return CATEGORIES[reached.length];
}
