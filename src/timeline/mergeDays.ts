import type {CardDay} from '../card/types';
import type {EpochMinute} from './types';

/** A day together with the data end of the download that supplied it. */
export interface DayCopy extends CardDay {
  sourceEndTime: EpochMinute;
}

export interface DayMerge {
  /** The incoming days that are new or replace the stored copy. */
  daysToStore: CardDay[];
  newDayCount: number;
  /** Replaced days whose content differs from the stored copy. */
  updatedDayCount: number;
}

function hasEqualContent(first: CardDay, second: CardDay): boolean {
  return (
    first.distanceKm === second.distanceKm &&
    first.endMinute === second.endMinute &&
    first.activityWords.join() === second.activityWords.join()
  );
}

/**
 * Merges a download into the stored days of the same card. A later download can hold a worse copy
 * of a day, so the copy with the most known minutes wins; on a tie, the one from the download that
 * ends later, then the incoming one.
 */
export function mergeDays(
  storedDays: DayCopy[],
  incomingDays: CardDay[],
  incomingEndTime: EpochMinute,
): DayMerge {
  const storedByEpochDay = new Map(storedDays.map(day => [day.epochDay, day]));
  const merge: DayMerge = {daysToStore: [], newDayCount: 0, updatedDayCount: 0};
  for (const day of incomingDays) {
    const stored = storedByEpochDay.get(day.epochDay);
    if (!stored) {
      merge.daysToStore.push(day);
      merge.newDayCount += 1;
    } else if (
      day.knownMinutes > stored.knownMinutes ||
      (day.knownMinutes === stored.knownMinutes && incomingEndTime >= stored.sourceEndTime)
    ) {
      merge.daysToStore.push(day);
      merge.updatedDayCount += hasEqualContent(day, stored) ? 0 : 1;
    }
  }
  return merge;
}
