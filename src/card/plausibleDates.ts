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

function getMaxLeadDays(copies: DayRecord[], expirySeconds: EpochSecond | null): number {
  if (!copies.some(copy => copy.isDatedAtMidnight)) {
    return MAX_LEAD_DAYS.notAtMidnight;
  }
  const isExpired = expirySeconds !== null && copies[0].epochDay * SECONDS_PER_DAY > expirySeconds;
  const isConsistent = !isExpired && copies.some(copy => copy.isNewest);
  return isConsistent ? MAX_LEAD_DAYS.consistent : MAX_LEAD_DAYS.inconsistent;
}

/**
 * Whether `latestDay` stands alone, long after `previousDay`. A real return to work after a long
 * absence does not, because inserting the card also writes a vehicle use.
 */
function isIsolatedDay(
  latestDay: EpochDay,
  previousDay: EpochDay,
  records: DayRecord[],
  evidence: DateEvidence,
): boolean {
  const copies = records.filter(record => record.epochDay === latestDay);
  const maxLeadDays = getMaxLeadDays(copies, evidence.expirySeconds);
  return (
    latestDay - previousDay > maxLeadDays &&
    !evidence.vehicleUses.some(
      use => Math.abs(Math.floor(use.firstUseSeconds / SECONDS_PER_DAY) - latestDay) <= maxLeadDays,
    )
  );
}

/** The last plausible date of `records`, given that none after `lastDay` is plausible. */
function findLastPlausibleDay(
  records: DayRecord[],
  sortedDays: Int32Array,
  lastDay: EpochDay,
  evidence: DateEvidence,
): EpochDay {
  let index = sortedDays.length - 1;
  while (sortedDays[index] > lastDay) {
    index -= 1;
  }
  const latestDay = sortedDays[index];
  const previousIndex = sortedDays.indexOf(latestDay) - 1;
  return previousIndex >= 0 &&
    isIsolatedDay(latestDay, sortedDays[previousIndex], records, evidence)
    ? sortedDays[previousIndex]
    : latestDay;
}

/** Returns each application's records without those whose date is implausible. */
export function removeImplausibleDates(
  recordsByApplication: DayRecord[][],
  evidence: DateEvidence,
): DayRecord[][] {
  const candidatesByApplication = recordsByApplication.map(records =>
    records.filter(record => record.epochDay >= FIRST_PLAUSIBLE_DAY).filter(fitsWriteOrder),
  );
  const candidates = candidatesByApplication.flat();
  if (candidates.length === 0) {
    return candidatesByApplication;
  }
  const sortedDays = new Int32Array(candidates.map(record => record.epochDay)).sort();
  const medianDay = sortedDays[(sortedDays.length - 1) >> 1];
  const firstDay = medianDay - MAX_DAYS_FROM_MEDIAN;
  const lastDay = findLastPlausibleDay(
    candidates,
    sortedDays,
    medianDay + MAX_DAYS_FROM_MEDIAN,
    evidence,
  );
  return candidatesByApplication.map(records =>
    records.filter(record => record.epochDay >= firstDay && record.epochDay <= lastDay),
  );
}
