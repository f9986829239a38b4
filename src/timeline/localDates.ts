/** Calendar dates in the display time zone. Weeks start on Monday. */
import moment from 'moment-timezone';
import {
  convertMillisecondsToTime,
  getEpochDay,
  getUtcWeekStart,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_DAY,
} from './time';
import type {DateRange, EpochMinute, LocalDate, Period} from './types';

function convertDateToUtcMidnight(date: LocalDate): EpochMinute {
  return convertMillisecondsToTime(Date.parse(`${date}T00:00:00Z`));
}

function getUtcDate(time: EpochMinute): LocalDate {
  return new Date(time * MILLISECONDS_PER_MINUTE).toISOString().slice(0, 10);
}

const zonesByName = new Map<string, moment.MomentZone | null>();

/** moment normalises the name on each look-up, and a report needs thousands of offsets. */
function findZone(timeZone: string): moment.MomentZone | null {
  const zone = zonesByName.get(timeZone) ?? moment.tz.zone(timeZone);
  zonesByName.set(timeZone, zone);
  return zone;
}

export function isKnownTimeZone(timeZone: string): boolean {
  return findZone(timeZone) !== null;
}

/** Minutes that `timeZone` is ahead of UTC at `time`. */
export function getUtcOffsetMinutes(time: EpochMinute, timeZone: string): number {
  const zone = findZone(timeZone);
  if (!zone) {
    throw new Error(`Unknown timeZone "${timeZone}"`);
  }
  return 0 - zone.utcOffset(time * MILLISECONDS_PER_MINUTE);
}

export function getLocalDate(time: EpochMinute, timeZone: string): LocalDate {
  return getUtcDate(time + getUtcOffsetMinutes(time, timeZone));
}

/** The wall clock's minutes since midnight at `time`. */
export function getLocalMinuteOfDay(time: EpochMinute, timeZone: string): number {
  const wallClockTime = time + getUtcOffsetMinutes(time, timeZone);
  return wallClockTime - getEpochDay(wallClockTime) * MINUTES_PER_DAY;
}

/** The instant at which the wall clock shows `hour` o'clock on `date`. */
export function getLocalTime(date: LocalDate, timeZone: string, hour = 0): EpochMinute {
  const [year, month, day] = date.split('-').map(Number);
  return convertMillisecondsToTime(moment.tz([year, month - 1, day, hour], timeZone).valueOf());
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return getUtcDate(convertDateToUtcMidnight(date) + dayCount * MINUTES_PER_DAY);
}

/** The first day of the month that is `monthCount` months after that of `date`. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  const [year, month] = date.split('-').map(Number);
  return getUtcDate(convertMillisecondsToTime(Date.UTC(year, month - 1 + monthCount, 1)));
}

/** Negative if `lastDate` is before `firstDate`. */
export function countDaysBetween(firstDate: LocalDate, lastDate: LocalDate): number {
  return getEpochDay(convertDateToUtcMidnight(lastDate) - convertDateToUtcMidnight(firstDate));
}

export function getWeekRange(date: LocalDate): DateRange {
  const firstDate = getUtcDate(getUtcWeekStart(convertDateToUtcMidnight(date)));
  return {firstDate, lastDate: addDays(firstDate, 6)};
}

export function getMonthRange(date: LocalDate): DateRange {
  return {firstDate: addMonths(date, 0), lastDate: addDays(addMonths(date, 1), -1)};
}

export function getIsoWeekNumber(date: LocalDate): number {
  return moment.utc(Date.parse(date)).isoWeek();
}

export function listDates({firstDate, lastDate}: DateRange): LocalDate[] {
  const length = countDaysBetween(firstDate, lastDate) + 1;
  return Array.from({length}, (_, index) => addDays(firstDate, index));
}

/** From local midnight of the first date to local midnight after the last. */
export function getRangePeriod(range: DateRange, timeZone: string): Period {
  return {
    startTime: getLocalTime(range.firstDate, timeZone),
    endTime: getLocalTime(addDays(range.lastDate, 1), timeZone),
  };
}

/** The local dates that the non-empty `period` touches, or the date of its start if it is empty. */
export function getPeriodRange(period: Period, timeZone: string): DateRange {
  return {
    firstDate: getLocalDate(period.startTime, timeZone),
    lastDate: getLocalDate(Math.max(period.startTime, period.endTime - 1), timeZone),
  };
}
