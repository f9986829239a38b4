/** Moves between the days, weeks or months that hold data. */
import {addDays, addMonths, getMonthRange, getWeekRange} from './localDates';
import type {DateRange, LocalDate} from './types';

export type PeriodUnit = 'month' | 'week' | 'day';

export function clampDate(date: LocalDate, {firstDate, lastDate}: DateRange): LocalDate {
  if (date < firstDate) {
    return firstDate;
  }
  return date > lastDate ? lastDate : date;
}

export function getUnitRange(unit: PeriodUnit, date: LocalDate): DateRange {
  if (unit === 'day') {
    return {firstDate: date, lastDate: date};
  }
  return unit === 'week' ? getWeekRange(date) : getMonthRange(date);
}

/** A date of `dataRange` in the nearest `unit` before (-1) or after (1) `date`; null if none is. */
export function findAdjacentDate(
  unit: PeriodUnit,
  date: LocalDate,
  direction: -1 | 1,
  dataRange: DateRange,
): LocalDate | null {
  const {firstDate, lastDate} = getUnitRange(unit, date);
  if (direction < 0 ? firstDate <= dataRange.firstDate : lastDate >= dataRange.lastDate) {
    return null;
  }
  const adjacentDate =
    unit === 'month'
      ? addMonths(date, direction)
      : addDays(date, direction * (unit === 'week' ? 7 : 1));
  return clampDate(adjacentDate, dataRange);
}
