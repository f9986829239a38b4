/** How long a driver may drive from the end of an index's range without adding a warning. */
import {extendIndex} from './activityIndex';
import type {ActivityIndex} from './activityIndex';
import {checkRules} from './checkRules';
import {getCounters} from './counters';
import type {Counters} from './counters';
import {buildRecordedHistory} from './restHistory';
import type {RestHistory} from './restHistory';
import type {DrivingLimit} from './statusTypes';
import type {RuleName} from './warningTypes';
import {getWarningId} from './warningDraft';
import type {WarningDraft} from './warningDraft';

interface LimitedMinutes {
  minutes: number;
  limit: DrivingLimit;
}

export interface DrivingAllowance extends LimitedMinutes {
  history: RestHistory;
  counters: Counters;
}

const LIMIT_BY_RULE: Record<RuleName, DrivingLimit> = {
  continuousDriving: 'continuousDriving',
  dailyDriving: 'dailyDriving',
  weeklyDriving: 'weeklyDriving',
  fortnightDriving: 'fortnightDriving',
  dailyRest: 'dailyRest',
  weeklyRestLate: 'weeklyRest',
  weeklyRestShort: 'weeklyRest',
  weeklyRestCompensation: 'compensation',
};

function findNearestLimit(counters: Counters): LimitedMinutes {
  const {evaluationTime} = counters;
  const compensationMinutes = counters.openCompensations
    .map(({deadlineTime, owedMinutes}) => deadlineTime - owedMinutes - evaluationTime)
    .filter(minutes => minutes >= 0);
  // On a tie the earlier entry wins, since it needs the longer rest.
  const candidates: [DrivingLimit, number][] = [
    ['compensation', Math.min(...compensationMinutes)],
    ['fortnightDriving', counters.fortnightDriving.remainingMinutes],
    ['weeklyDriving', counters.weeklyDriving.remainingMinutes],
    ['weeklyRest', Math.max(0, counters.weeklyRestDeadlineTime - evaluationTime)],
    ['dailyDriving', counters.dailyDriving.remainingMinutes],
    ['dailyRest', Math.max(0, counters.latestDailyRestStartTime - evaluationTime)],
    ['continuousDriving', counters.continuousDriving.remainingMinutes],
  ];
  const [limit, minutes] = candidates.reduce((best, next) => (next[1] < best[1] ? next : best));
  return {limit, minutes};
}

/** The warnings that driving appended to `index` can change, with `drivingMinutes` of it. */
export function checkAppendedDriving(
  index: ActivityIndex,
  drivingMinutes: number,
  isCrew: boolean,
): {index: ActivityIndex; drafts: WarningDraft[]} {
  const {endTime} = index.range;
  const extended = extendIndex(index, 'driving', endTime + drivingMinutes, isCrew);
  const drafts = checkRules(extended, {startTime: endTime - 1, endTime: Infinity});
  return {index: extended, drafts};
}

/**
 * Shortens `nearest` until the rules themselves find no new warning. The counters miss some
 * limits, for example that a rest in progress would end as a fourth reduction.
 */
function verifyLimit(
  {index, rests}: RestHistory,
  nearest: LimitedMinutes,
  isCrew: boolean,
): LimitedMinutes {
  const existingIds = new Set(checkAppendedDriving(index, 0, isCrew).drafts.map(getWarningId));
  // One minute is tried first, but not after a complete daily rest. It could only regroup a ferry
  // rest there, which no length of rest would cure.
  const isRested = rests[rests.length - 1].endTime === index.range.endTime;
  let minutes = isRested ? nearest.minutes : 1;
  let {limit} = nearest;
  let safeMinutes = 0;
  let unsafeMinutes = Infinity;
  while (minutes > safeMinutes) {
    const added = checkAppendedDriving(index, minutes, isCrew).drafts.find(
      draft => !existingIds.has(getWarningId(draft)),
    );
    if (added) {
      unsafeMinutes = minutes;
      limit = LIMIT_BY_RULE[added.rule];
    } else {
      safeMinutes = minutes;
    }
    minutes = Math.min(nearest.minutes, Math.floor((safeMinutes + unsafeMinutes) / 2));
  }
  return {limit, minutes: safeMinutes};
}

export function getDrivingAllowance(index: ActivityIndex): DrivingAllowance {
  const history = buildRecordedHistory(index);
  const counters = getCounters(history);
  const nearest = findNearestLimit(counters);
  const {limit, minutes} =
    nearest.minutes > 0 ? verifyLimit(history, nearest, counters.isCrew) : nearest;
  return {limit, minutes, history, counters};
}
