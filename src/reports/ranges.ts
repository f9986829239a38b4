import {
  addDays,
  addMonths,
  getMonthRange,
  getPeriodRange,
  getWeekRange,
} from '../timeline/localDates';
import type {CardHolder, DateRange, LocalDate} from '../timeline/types';

/** `latestData` follows the card's data; the others follow the phone's clock. */
export const RANGE_PRESETS = [
  'latestData',
  'thisWeek',
  'lastWeek',
  'thisMonth',
  'lastMonth',
  'last28Days',
  'roadsideCheck',
] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

/** Regulation 165/2014, Art. 36: a roadside check covers the current day and the previous 56. */
const ROADSIDE_CHECK_PREVIOUS_DAY_COUNT = 56;

export function getPresetRange(
  preset: RangePreset,
  today: LocalDate,
  lastDataDate: LocalDate,
): DateRange {
  switch (preset) {
    case 'latestData':
      return {
        firstDate: addDays(getWeekRange(lastDataDate).firstDate, -21),
        lastDate: lastDataDate,
      };
    case 'thisWeek':
      return getWeekRange(today);
    case 'lastWeek':
      return getWeekRange(addDays(today, -7));
    case 'thisMonth':
      return getMonthRange(today);
    case 'lastMonth':
      return getMonthRange(addMonths(today, -1));
    case 'last28Days':
      return {firstDate: addDays(today, -27), lastDate: today};
    case 'roadsideCheck':
      return {firstDate: addDays(today, -ROADSIDE_CHECK_PREVIOUS_DAY_COUNT), lastDate: today};
  }
}

/** Null if the ranges have no date in common. */
function intersectRanges(first: DateRange, second: DateRange): DateRange | null {
  const firstDate = first.firstDate > second.firstDate ? first.firstDate : second.firstDate;
  const lastDate = first.lastDate < second.lastDate ? first.lastDate : second.lastDate;
  return firstDate <= lastDate ? {firstDate, lastDate} : null;
}

/** The part of `range` between the holder's first and last day; null if there is none. */
export function cutRangeToData(
  range: DateRange,
  {dataPeriod}: CardHolder,
  timeZone: string,
): DateRange | null {
  return dataPeriod && intersectRanges(range, getPeriodRange(dataPeriod, timeZone));
}

/** Splits `range` at each Monday. The first and the last week can be partial. */
export function splitRangeByWeek(range: DateRange): DateRange[] {
  const weeks: DateRange[] = [];
  let week = intersectRanges(range, getWeekRange(range.firstDate));
  while (week) {
    weeks.push(week);
    week = intersectRanges(range, getWeekRange(addDays(getWeekRange(week.firstDate).lastDate, 1)));
  }
  return weeks;
}

/** Sets one end of `range` to `date`. The other end follows if it would be on the wrong side. */
export function moveRangeEnd(range: DateRange, end: keyof DateRange, date: LocalDate): DateRange {
  const moved = {...range, [end]: date};
  return moved.firstDate <= moved.lastDate ? moved : {firstDate: date, lastDate: date};
}

export function selectHoldersWithData(
  holders: CardHolder[],
  range: DateRange,
  timeZone: string,
): CardHolder[] {
  return holders.filter(holder => cutRangeToData(range, holder, timeZone) !== null);
}
