/** Art. 4(g) and 8(2): finds and classifies the daily rest of one 24-hour window. */
import {findFirstIndexEndingAfter, getDuration} from '../timeline/time';
import type {EpochMinute, Period} from '../timeline/types';
import type {ActivityIndex, RestRun} from './activityIndex';
import {isCrewWindow} from './crew';
import type {FerryGroup} from './ferry';
import {
  CREW_DAILY_WINDOW_MINUTES,
  DAILY_WINDOW_MINUTES,
  REDUCED_DAILY_REST_MINUTES,
  REGULAR_DAILY_REST_MINUTES,
  SPLIT_REST_FIRST_PART_MINUTES,
} from './limits';
import {sumOverlapMinutes} from './periods';
import type {DailyRestKind} from './restTypes';

/** A daily or weekly rest: one rest run, or the runs of a ferry group. */
export interface Rest extends Period {
  runs: RestRun[];
  durationMinutes: number;
  hasShortCrossing: boolean;
  window: RestWindow;
}

export interface RestWindow extends Period {
  isCrew: boolean;
  earlierReductionCount: number;
  /** `insufficient` means that the window failed. */
  kind: DailyRestKind;
  /** The run with the most minutes in the window; for a ferry group, its first run. */
  longestRun: RestRun | null;
  minutesInWindow: number;
  /** A run before `longestRun` with at least 3 h in the window. */
  firstPart: RestRun | null;
  /** The rest at whose end the next window starts. A failed window can have one. */
  rest: Rest | null;
}

export interface RestRuns {
  runs: RestRun[];
  ferryGroups: Record<number, FerryGroup | undefined>;
}

export function createWindow(
  index: ActivityIndex,
  runs: RestRun[],
  startTime: EpochMinute,
  earlierReductionCount: number,
): RestWindow {
  const isCrew = index.crewSegments.length > 0 && isCrewWindow(index, runs, startTime);
  return {
    startTime,
    endTime: startTime + (isCrew ? CREW_DAILY_WINDOW_MINUTES : DAILY_WINDOW_MINUTES),
    isCrew,
    earlierReductionCount,
    kind: 'insufficient',
    longestRun: null,
    minutesInWindow: 0,
    firstPart: null,
    rest: null,
  };
}

export function createRest(window: RestWindow, run: RestRun): Rest {
  const {startTime, endTime} = run;
  const durationMinutes = endTime - startTime;
  return {startTime, endTime, runs: [run], durationMinutes, hasShortCrossing: false, window};
}

export function getDailyRestKind(minutesInWindow: number, hasFirstPart: boolean): DailyRestKind {
  if (minutesInWindow >= REGULAR_DAILY_REST_MINUTES) {
    return 'regular';
  }
  if (minutesInWindow < REDUCED_DAILY_REST_MINUTES) {
    return 'insufficient';
  }
  return hasFirstPart ? 'split' : 'reduced';
}

/** Makes `group` the rest of `window` if it is regular; a reduced rest cannot be interrupted. */
function acceptFerryGroup(
  window: RestWindow,
  group: FerryGroup,
  firstPart: RestRun | null,
): boolean {
  const minutesInWindow = sumOverlapMinutes(group.runs, window);
  const kind = getDailyRestKind(minutesInWindow, firstPart !== null);
  if (kind !== 'regular' && kind !== 'split') {
    return false;
  }
  window.kind = kind;
  window.longestRun = group.runs[0];
  window.minutesInWindow = minutesInWindow;
  window.firstPart = firstPart;
  window.rest = {
    ...createRest(window, group.runs[0]),
    ...group,
    endTime: group.runs[group.runs.length - 1].endTime,
  };
  return true;
}

/**
 * Fills in the rest of `window` from `runs[firstRunIndex]` on, the first run that ends after its
 * start. Returns the index of the first run that ends after the start of the next window.
 */
export function classifyWindow(
  window: RestWindow,
  {runs, ferryGroups}: RestRuns,
  firstRunIndex: number,
): number {
  const {startTime, endTime} = window;
  let firstPart: RestRun | null = null;
  let runIndex = firstRunIndex;
  for (; runIndex < runs.length; runIndex++) {
    const run = runs[runIndex];
    const runStartTime = run.startTime;
    const runEndTime = run.endTime;
    if (runStartTime >= endTime) {
      break;
    }
    const group = ferryGroups[runIndex];
    if (group !== undefined && acceptFerryGroup(window, group, firstPart)) {
      return runIndex + group.runs.length;
    }
    // getOverlapMinutes is inlined: this loop visits every run in every month's range.
    const minutesInWindow =
      (runEndTime < endTime ? runEndTime : endTime) -
      (runStartTime > startTime ? runStartTime : startTime);
    if (minutesInWindow >= window.minutesInWindow) {
      window.longestRun = run;
      window.minutesInWindow = minutesInWindow;
      window.firstPart = firstPart;
    }
    if (minutesInWindow >= SPLIT_REST_FIRST_PART_MINUTES) {
      if (minutesInWindow >= REDUCED_DAILY_REST_MINUTES) {
        window.kind = getDailyRestKind(minutesInWindow, firstPart !== null);
        window.rest = createRest(window, run);
        return runIndex + 1;
      }
      firstPart = run;
    }
  }

  // The window failed. A full rest that is running at its end, or starts then, still ends the duty.
  const nextIndex = findFirstIndexEndingAfter(runs, endTime);
  const lateRun: RestRun | undefined = runs[nextIndex];
  if (
    lateRun !== undefined &&
    lateRun.startTime <= endTime &&
    getDuration(lateRun) >= REDUCED_DAILY_REST_MINUTES
  ) {
    window.rest = createRest(window, lateRun);
    return nextIndex + 1;
  }
  return nextIndex;
}
