/** Art. 8(6b) and 8(7): a reduction is repaid in one block by the end of the third week after. */
import {getUtcWeekStart, MINUTES_PER_WEEK} from '../timeline/time';
import type {EpochMinute} from '../timeline/types';
import {
  COMPENSATION_WEEK_COUNT,
  MAX_WEEKLY_REST_INTERVAL_MINUTES,
  REDUCED_DAILY_REST_MINUTES,
  REGULAR_WEEKLY_REST_MINUTES,
} from './limits';
import {copyPeriod, sumOverlapMinutes} from './periods';
import type {RestHistory} from './restHistory';
import type {Rest} from './restWindow';
import type {Compensation} from './restTypes';
import type {WarningDraft} from './warningDraft';
import {findFailedPairs, isRegularWeeklyRest} from './weeklyRestShort';

export interface CompensationResult {
  rest: Rest;
  compensation: Compensation;
  /** The most that one later rest could repay. */
  largestUsableMinutes: number;
}

/**
 * The weekly rests without which a rule would fail; the others are additional. The first and the
 * last one lack a neighbour, so they are always required.
 */
export function findRequiredRests({weeklyRests, index}: RestHistory): Rest[] {
  const innerRests = weeklyRests.slice(1, -1);
  const candidates = innerRests
    .filter(rest => !isRegularWeeklyRest(rest))
    .concat(innerRests.filter(isRegularWeeklyRest));
  let failedStartTimes: EpochMinute[] | undefined;
  let required = weeklyRests;
  for (const rest of candidates) {
    const restIndex = required.indexOf(rest);
    const intervalMinutes = required[restIndex + 1].startTime - required[restIndex - 1].endTime;
    if (intervalMinutes <= MAX_WEEKLY_REST_INTERVAL_MINUTES) {
      failedStartTimes ??= findFailedPairs(weeklyRests, index.range).map(pair => pair.startTime);
      const remaining = required.filter(other => other !== rest);
      const failedPairs = findFailedPairs(remaining, index.range);
      if (failedPairs.every(pair => failedStartTimes?.includes(pair.startTime))) {
        required = remaining;
      }
    }
  }
  return required;
}

function getDeadline(time: EpochMinute): EpochMinute {
  return getUtcWeekStart(time) + (1 + COMPENSATION_WEEK_COUNT) * MINUTES_PER_WEEK;
}

/** Settles what each reduced one of `requiredRests` owes, oldest first. */
export function settleCompensations(
  {rests}: RestHistory,
  requiredRests: Rest[],
): CompensationResult[] {
  const usedMinutesByRest = new Map<Rest, number>();
  return requiredRests
    .filter(rest => !isRegularWeeklyRest(rest))
    .map(rest => {
      const owedMinutes = REGULAR_WEEKLY_REST_MINUTES - rest.durationMinutes;
      const deadlineTime = getDeadline(rest.endTime - 1);
      const repaymentPeriod = {startTime: rest.endTime, endTime: deadlineTime};
      let largestUsableMinutes = 0;
      let settledTime: EpochMinute | null = null;
      let index = rests.indexOf(rest) + 1;
      for (; index < rests.length && rests[index].startTime < deadlineTime; index++) {
        const later = rests[index];
        const minimumMinutes = requiredRests.includes(later)
          ? REGULAR_WEEKLY_REST_MINUTES
          : REDUCED_DAILY_REST_MINUTES;
        const usedMinutes = usedMinutesByRest.get(later) ?? 0;
        const surplusMinutes = later.durationMinutes - minimumMinutes - usedMinutes;
        if (surplusMinutes > largestUsableMinutes) {
          const timelyMinutes = sumOverlapMinutes(later.runs, repaymentPeriod);
          const usableMinutes = Math.min(surplusMinutes, timelyMinutes);
          largestUsableMinutes = Math.max(largestUsableMinutes, usableMinutes);
        }
        if (largestUsableMinutes >= owedMinutes) {
          usedMinutesByRest.set(later, usedMinutes + owedMinutes);
          settledTime = later.endTime;
          break;
        }
      }
      const compensation = {
        reducedRest: copyPeriod(rest),
        owedMinutes,
        deadlineTime,
        safeDeadlineTime: getDeadline(rest.startTime),
        settledTime,
      };
      return {rest, compensation, largestUsableMinutes};
    });
}

export function findUnsettledCompensations(history: RestHistory): CompensationResult[] {
  if (history.weeklyRests.every(isRegularWeeklyRest)) {
    return [];
  }
  return settleCompensations(history, findRequiredRests(history)).filter(
    ({compensation}) => compensation.settledTime === null,
  );
}

export function checkWeeklyRestCompensation(history: RestHistory): WarningDraft[] {
  return findUnsettledCompensations(history).map(({rest, compensation, largestUsableMinutes}) => ({
    rule: 'weeklyRestCompensation',
    period: {startTime: rest.startTime, endTime: compensation.deadlineTime},
    excessPeriod: null,
    actualMinutes: largestUsableMinutes,
    limitMinutes: compensation.owedMinutes,
    isProvisional: compensation.deadlineTime > history.index.range.endTime,
    reducedRest: compensation.reducedRest,
    reducedRestMinutes: rest.durationMinutes,
    deadlineTime: compensation.deadlineTime,
  }));
}
