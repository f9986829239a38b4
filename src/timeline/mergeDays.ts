import type {CardDay} from '../card/types';
import {MINUTES_PER_DAY} from './time';
import type {EpochMinute} from './types';

/** The download that supplied a day. */
export interface DaySource {
  sourceEndTime: EpochMinute;
  isSourceDamaged: boolean;
}

export type DayCopy = CardDay & DaySource;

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

/** A damaged file's bytes can be wrong, so its copy only completes a day that was cut short. */
function completesDay(damaged: CardDay, intact: CardDay): boolean {
  return intact.endMinute < MINUTES_PER_DAY && damaged.knownMinutes > intact.knownMinutes;
}

/**
 * A later download can hold a worse copy of a day, so the copy with the most known minutes wins; on
 * a tie, the one from the download that ends later, then the incoming one.
 */
function replacesCopy(incoming: DayCopy, stored: DayCopy): boolean {
  if (incoming.isSourceDamaged !== stored.isSourceDamaged) {
    return incoming.isSourceDamaged
      ? completesDay(incoming, stored)
      : !completesDay(stored, incoming);
  }
  return incoming.knownMinutes === stored.knownMinutes
    ? incoming.sourceEndTime >= stored.sourceEndTime
    : incoming.knownMinutes > stored.knownMinutes;
}

/** Merges a download into the stored days of the same card. */
export function mergeDays(
  storedDays: DayCopy[],
  incomingDays: CardDay[],
  source: DaySource,
): DayMerge {
  const storedByEpochDay = new Map(storedDays.map(day => [day.epochDay, day]));
  const merge: DayMerge = {daysToStore: [], newDayCount: 0, updatedDayCount: 0};
  for (const day of incomingDays) {
    const stored = storedByEpochDay.get(day.epochDay);
    if (!stored) {
      merge.daysToStore.push(day);
      merge.newDayCount += 1;
    } else if (replacesCopy({...day, ...source}, stored)) {
      merge.daysToStore.push(day);
      merge.updatedDayCount += hasEqualContent(day, stored) ? 0 : 1;
    }
  }
  return merge;
}
