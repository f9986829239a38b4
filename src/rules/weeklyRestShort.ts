/** Art. 8(6) and 8(9): two consecutive weeks hold two weekly rests, one of them regular. */
import {
  containsTime,
  findFirstIndexEndingAfter,
  getDuration,
  getUtcWeekStart,
  MINUTES_PER_WEEK,
} from '../timeline/time';
import type {Period} from '../timeline/types';
import {
  DOUBLE_WEEKLY_REST_MINUTES,
  REDUCED_WEEKLY_REST_MINUTES,
  REGULAR_WEEKLY_REST_MINUTES,
} from './limits';
import {copyPeriod, findLongestPeriod, intersectPeriods} from './periods';
import type {RestHistory} from './restHistory';
import type {Rest} from './restWindow';
import type {WarningDraft} from './warningDraft';

/** Two consecutive weeks that lack a weekly rest. */
export interface FailedPair extends Period {
  /** The rests that count for it, including the one across its end. */
  rests: Rest[];
}

export function isRegularWeeklyRest(rest: Rest): boolean {
  return rest.durationMinutes >= REGULAR_WEEKLY_REST_MINUTES;
}

function satisfiesPair(rests: Rest[]): boolean {
  return rests.length >= 2 && rests.some(isRegularWeeklyRest);
}

/** Evaluates the pairs that start in `range` and whose second week has begun by its end. */
export function findFailedPairs(weeklyRests: Rest[], range: Period): FailedPair[] {
  const failedPairs: FailedPair[] = [];
  const claimedRests: Rest[] = [];
  let firstIndex = 0;
  let startTime = getUtcWeekStart(range.startTime + MINUTES_PER_WEEK - 1);
  for (; startTime + MINUTES_PER_WEEK <= range.endTime; startTime += MINUTES_PER_WEEK) {
    const middleTime = startTime + MINUTES_PER_WEEK;
    const endTime = middleTime + MINUTES_PER_WEEK;
    const rests: Rest[] = [];
    let restAcrossEnd: Rest | null = null;
    while (firstIndex < weeklyRests.length && weeklyRests[firstIndex].endTime <= startTime) {
      firstIndex += 1;
    }
    let index = firstIndex;
    for (; index < weeklyRests.length && weeklyRests[index].startTime < endTime; index++) {
      const rest = weeklyRests[index];
      if (rest.durationMinutes >= DOUBLE_WEEKLY_REST_MINUTES) {
        rests.push(rest);
        if (rest.startTime < middleTime && rest.endTime > middleTime) {
          rests.push(rest);
        }
      } else if (rest.endTime > endTime) {
        restAcrossEnd = rest;
      } else if (rest.startTime >= startTime || !claimedRests.includes(rest)) {
        rests.push(rest);
      }
    }
    if (!satisfiesPair(rests)) {
      const allRests = restAcrossEnd ? rests.concat(restAcrossEnd) : rests;
      if (restAcrossEnd && satisfiesPair(allRests)) {
        claimedRests.push(restAcrossEnd);
      } else {
        failedPairs.push({startTime, endTime, rests: allRests});
      }
    }
  }
  return failedPairs;
}

type Shortfall = Pick<
  Extract<WarningDraft, {rule: 'weeklyRestShort'}>,
  'cause' | 'actualMinutes' | 'limitMinutes' | 'longestRest'
>;

function measureShortfall({runs}: RestHistory, pair: FailedPair): Shortfall {
  if (pair.rests.length >= 2) {
    const longest = pair.rests.reduce((a, b) => (b.durationMinutes > a.durationMinutes ? b : a));
    return {
      cause: 'noRegularRest',
      actualMinutes: longest.durationMinutes,
      limitMinutes: REGULAR_WEEKLY_REST_MINUTES,
      longestRest: copyPeriod(longest),
    };
  }
  const longest = findLongestPeriod(
    runs
      .slice(
        findFirstIndexEndingAfter(runs, pair.startTime),
        findFirstIndexEndingAfter(runs, pair.endTime) + 1,
      )
      .filter(
        run => containsTime(pair, run.startTime) && getDuration(run) < REDUCED_WEEKLY_REST_MINUTES,
      ),
  );
  return {
    cause: 'missingRest',
    actualMinutes: longest ? getDuration(longest) : 0,
    limitMinutes: REDUCED_WEEKLY_REST_MINUTES,
    longestRest: longest && copyPeriod(longest),
  };
}

export function checkWeeklyRestShort(history: RestHistory): WarningDraft[] {
  const {range} = history.index;
  return findFailedPairs(history.weeklyRests, range).map(pair => ({
    rule: 'weeklyRestShort',
    period: copyPeriod(pair),
    excessPeriod: null,
    isProvisional: pair.endTime > range.endTime,
    weeklyRests: pair.rests
      .map(rest => intersectPeriods(rest, range))
      .filter(period => getDuration(period) > 0),
    ...measureShortfall(history, pair),
  }));
}
