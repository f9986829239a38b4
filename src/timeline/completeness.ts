import {clipPeriods, MINUTES_PER_WEEK} from './time';
import type {History, Period} from './types';

/** The parts of `period` whose days are missing from the imported files. */
export function findLostPeriods({lostPeriods}: History, period: Period): Period[] {
  return clipPeriods(lostPeriods, period);
}

/** Whether the data holds all of the legal `week` so far, and the week before it. */
export function isFortnightComplete(history: History, week: Period): boolean {
  const fortnight = {startTime: week.startTime - MINUTES_PER_WEEK, endTime: week.endTime};
  return (
    fortnight.startTime >= history.timeline.dataStartTime &&
    findLostPeriods(history, fortnight).length === 0
  );
}
