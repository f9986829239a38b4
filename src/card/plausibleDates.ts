/** Finds day records with a corrupt date, so that none of them becomes the newest data. */
import type {DayRecord} from './files/driverActivity';
import {SECONDS_PER_DAY} from './primitives';
import type {EpochDay, EpochSecond, VehicleUse} from './types';

/** 2005-01-01. No digital tachograph is older. */
const FIRST_PLAUSIBLE_DAY: EpochDay = 12_784;
const MAX_DAYS_FROM_MEDIAN = 3653;

/** How far the latest date may lie after every other date and vehicle use of the file. */
const MAX_LEAD_DAYS = {
  notAtMidnight: 1,
  /** For a record that was not written last, or that is dated after the card's expiry. */
  inconsistent: 31,
  consistent: 366,
};

/** What the rest of the file says about when the card was in use. */
export interface DateEvidence {
  vehicleUses: VehicleUse[];
  expirySeconds: EpochSecond | null;
}

/** A changed byte moves a date off midnight; such a date counts only if it keeps the order. */
function fitsWriteOrder(record: DayRecord, index: number, records: DayRecord[]): boolean {
  return (
    record.isDatedAtMidnight ||
    (record.epochDay > (records[index - 1]?.epochDay ?? -Infinity) &&
      record.epochDay < (records[index + 1]?.epochDay ?? Infinity))
  );
}

function getMaxLeadDays(
  latestDay: EpochDay,
  recordsByApplication: DayRecord[][],
  expirySeconds: EpochSecond | null,
): number {
  const isDatedAtMidnight = recordsByApplication.some(records =>
    records.some(record => record.epochDay === latestDay && record.isDatedAtMidnight),
  );
  if (!isDatedAtMidnight) {
    return MAX_LEAD_DAYS.notAtMidnight;
  }
  const isWrittenLast = recordsByApplication.some(
    records => records.at(-1)?.epochDay === latestDay,
  );
  const isExpired = expirySeconds !== null && latestDay * SECONDS_PER_DAY > expirySeconds;
  return isWrittenLast && !isExpired ? MAX_LEAD_DAYS.consistent : MAX_LEAD_DAYS.inconsistent;
}

/**
 * The latest of `sortedDays` that does not stand alone. A real return to work after a long absence
 * does not, because inserting the card also writes a vehicle use.
 */
function findLastPlausibleDay(
  sortedDays: Int32Array,
  recordsByApplication: DayRecord[][],
  evidence: DateEvidence,
): EpochDay {
  const {vehicleUses, expirySeconds} = evidence;
  const latestDay = sortedDays[sortedDays.length - 1];
  const previousDay = sortedDays[sortedDays.indexOf(latestDay) - 1] ?? latestDay;
  if (latestDay - previousDay <= MAX_LEAD_DAYS.notAtMidnight) {
    return latestDay;
  }
  const earlierDays = sortedDays.subarray(0, sortedDays.indexOf(latestDay));
  const previousPlausibleDay = findLastPlausibleDay(earlierDays, recordsByApplication, evidence);
  const maxLeadDays = getMaxLeadDays(latestDay, recordsByApplication, expirySeconds);
  const isSupported =
    latestDay - previousPlausibleDay <= maxLeadDays ||
    vehicleUses.some(
      use => Math.abs(Math.floor(use.firstUseSeconds / SECONDS_PER_DAY) - latestDay) <= maxLeadDays,
    );
  return isSupported ? latestDay : previousPlausibleDay;
}

/** Returns each application's records without those whose date is implausible. */
export function removeImplausibleDates(
  recordsByApplication: DayRecord[][],
  evidence: DateEvidence,
): DayRecord[][] {
  const candidatesByApplication = recordsByApplication.map(records =>
    records.filter(record => record.epochDay >= FIRST_PLAUSIBLE_DAY).filter(fitsWriteOrder),
  );
  const candidateDays = candidatesByApplication.flat().map(record => record.epochDay);
  if (candidateDays.length === 0) {
    return candidatesByApplication;
  }
  const sortedDays = new Int32Array(candidateDays).sort();
  const medianDay = sortedDays[(sortedDays.length - 1) >> 1];
  const nearbyDays = sortedDays.filter(day => Math.abs(day - medianDay) <= MAX_DAYS_FROM_MEDIAN);
  const firstDay = nearbyDays[0];
  const lastDay = findLastPlausibleDay(nearbyDays, candidatesByApplication, evidence);
  return candidatesByApplication.map(records =>
    records.filter(record => record.epochDay >= firstDay && record.epochDay <= lastDay),
  );
}
