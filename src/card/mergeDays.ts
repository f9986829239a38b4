/** Merges the day records of a card's applications into one list of days. */
import {countKnownMinutes, getWordMinute, MINUTES_PER_DAY} from './activityWord';
import type {DayRecord} from './files/driverActivity';
import type {CardDay, EpochDay} from './types';

function createDay(record: DayRecord, isCutShort: boolean): CardDay {
  const {epochDay, presenceCounter, distanceKm, activityWords} = record;
  const endMinute = isCutShort ? getWordMinute(activityWords.at(-1) ?? 0) : MINUTES_PER_DAY;
  const knownMinutes = countKnownMinutes(activityWords, endMinute);
  return {epochDay, presenceCounter, distanceKm, activityWords, endMinute, knownMinutes};
}

/** Where a date repeats within one application, the record written last counts. */
function indexByDate(records: DayRecord[]): Map<EpochDay, DayRecord> {
  const recordByDay = new Map<EpochDay, DayRecord>();
  for (const record of records) {
    recordByDay.set(record.epochDay, record);
  }
  return recordByDay;
}

/**
 * Keeps, for each date, the copy with the most known minutes; the earlier application in
 * `recordsByApplication` wins a tie. The latest date ends at its last word, also in a damaged
 * file, where running it to 24:00 could invent hours of driving.
 */
export function mergeDays(recordsByApplication: DayRecord[][]): CardDay[] {
  const latestDay = recordsByApplication
    .flat()
    .reduce((latest, record) => Math.max(latest, record.epochDay), 0);
  const dayByEpochDay = new Map<EpochDay, CardDay>();
  for (const records of recordsByApplication) {
    indexByDate(records).forEach((record, epochDay) => {
      const day = createDay(record, epochDay === latestDay);
      if (day.knownMinutes > (dayByEpochDay.get(epochDay)?.knownMinutes ?? -1)) {
        dayByEpochDay.set(epochDay, day);
      }
    });
  }
  return Array.from(dayByEpochDay.values()).sort((a, b) => a.epochDay - b.epochDay);
}
