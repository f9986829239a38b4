/** Art. 9(1): a rest on a ferry or train may be interrupted twice, for one hour in all. */
import {containsTime, findFirstIndexEndingAfter, getDuration} from '../timeline/time';
import type {ActivityIndex, RestRun} from './activityIndex';
import {
  MAX_FERRY_BOARDING_MINUTES,
  MAX_FERRY_INTERRUPTION_COUNT,
  MAX_FERRY_INTERRUPTION_MINUTES,
  REGULAR_WEEKLY_REST_CROSSING_MINUTES,
  REGULAR_WEEKLY_REST_MINUTES,
} from './limits';
import {sumDurations} from './periods';

/** Two or three consecutive rest runs that can count as one rest. */
export interface FerryGroup {
  runs: RestRun[];
  /** The rest in `runs`; at most one minute under 45 h unless it can be a regular weekly rest. */
  durationMinutes: number;
  /** Whether the crossing is under 8 h, so that only one run of 45 h makes a regular rest. */
  hasShortCrossing: boolean;
}

function findFerryRunIndices(index: ActivityIndex, runs: RestRun[]): Set<number> {
  const runIndices = new Set<number>();
  for (const {startTime, endTime} of index.ferryPeriods) {
    if (containsTime(index.range, startTime)) {
      let runIndex = findFirstIndexEndingAfter(runs, startTime);
      for (; runIndex < runs.length && runs[runIndex].startTime < endTime; runIndex++) {
        runIndices.add(runIndex);
      }
    }
  }
  for (const time of index.ferryTimes) {
    if (containsTime(index.range, time)) {
      const runIndex = findFirstIndexEndingAfter(runs, time);
      if (runIndex < runs.length && runs[runIndex].startTime <= time + MAX_FERRY_BOARDING_MINUTES) {
        runIndices.add(runIndex);
      }
    }
  }
  return runIndices;
}

/** The first and last index of the group around `runs[ferryIndex]` that holds the most rest. */
function findBestGroup(runs: RestRun[], ferryIndex: number): [number, number] | null {
  let best: [number, number] | null = null;
  let bestMinutes = 0;
  const lowestIndex = Math.max(0, ferryIndex - MAX_FERRY_INTERRUPTION_COUNT);
  for (let first = lowestIndex; first <= ferryIndex; first++) {
    const highestIndex = Math.min(runs.length - 1, first + MAX_FERRY_INTERRUPTION_COUNT);
    for (let last = Math.max(first + 1, ferryIndex); last <= highestIndex; last++) {
      const restMinutes = sumDurations(runs.slice(first, last + 1));
      const interruptionMinutes = runs[last].endTime - runs[first].startTime - restMinutes;
      if (interruptionMinutes <= MAX_FERRY_INTERRUPTION_MINUTES && restMinutes > bestMinutes) {
        best = [first, last];
        bestMinutes = restMinutes;
      }
    }
  }
  return best;
}

function createGroup(runs: RestRun[], ferryRuns: RestRun[]): FerryGroup {
  const hasShortCrossing = sumDurations(ferryRuns) < REGULAR_WEEKLY_REST_CROSSING_MINUTES;
  const canBeRegularWeeklyRest =
    !hasShortCrossing || runs.some(run => getDuration(run) >= REGULAR_WEEKLY_REST_MINUTES);
  const maxMinutes = canBeRegularWeeklyRest ? Infinity : REGULAR_WEEKLY_REST_MINUTES - 1;
  return {runs, durationMinutes: Math.min(sumDurations(runs), maxMinutes), hasShortCrossing};
}

/** The ferry groups among `runs`, by the index of their first run. */
export function findFerryGroups(
  index: ActivityIndex,
  runs: RestRun[],
): Record<number, FerryGroup | undefined> {
  const groups: Record<number, FerryGroup> = {};
  const ferryRunIndices = findFerryRunIndices(index, runs);
  for (const ferryIndex of ferryRunIndices) {
    const best = findBestGroup(runs, ferryIndex);
    if (best) {
      const [first, last] = best;
      const groupRuns = runs.slice(first, last + 1);
      const ferryRuns = groupRuns.filter((_, offset) => ferryRunIndices.has(first + offset));
      groups[first] = createGroup(groupRuns, ferryRuns);
    }
  }
  return groups;
}
