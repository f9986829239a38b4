/** Calendar dates in the display time zone. Weeks start on Monday. */
import moment from 'moment-timezone';
import {
  containsTime,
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

/** A period in which a zone's offset does not change. */
interface OffsetPeriod extends Period {
  timeZone: string;
  offsetMinutes: number;
}

function findOffsetPeriod(time: EpochMinute, timeZone: string): OffsetPeriod {
  const zone = moment.tz.zone(timeZone);
  if (!zone) {
    throw new Error(`Unknown timeZone "${timeZone}"`);
  }
  const index = zone.untils.findIndex(until => time * MILLISECONDS_PER_MINUTE < until);
  return {
    timeZone,
    startTime: (zone.untils[index - 1] ?? -Infinity) / MILLISECONDS_PER_MINUTE,
    endTime: zone.untils[index] / MILLISECONDS_PER_MINUTE,
    offsetMinutes: 0 - zone.offsets[index],
  };
}

/** A report needs thousands of offsets, nearly all from the same period as the one before. */
let lastOffsetPeriod: OffsetPeriod | undefined;

export function isKnownTimeZone(timeZone: string): boolean {
  return moment.tz.zone(timeZone) !== null;
}

/** Minutes that `timeZone` is ahead of UTC at `time`. */
export function getUtcOffsetMinutes(time: EpochMinute, timeZone: string): number {
  if (lastOffsetPeriod?.timeZone !== timeZone || !containsTime(lastOffsetPeriod, time)) {
    lastOffsetPeriod = findOffsetPeriod(time, timeZone);
  }
  return lastOffsetPeriod.offsetMinutes;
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
