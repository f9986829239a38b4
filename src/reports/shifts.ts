/** Shifts for the timesheet. */
import type {NationCode} from '../card/types';
import {isRestActivity} from '../rules/activityIndex';
import {SPLIT_REST_FIRST_PART_MINUTES} from '../rules/limits';
import {sumOverlapMinutes} from '../rules/periods';
import {getDistanceKm} from '../timeline/distance';
import {addDays, getLocalTime, getPeriodRange, listDates} from '../timeline/localDates';
import {listCountries} from '../timeline/records';
import {clipPeriods, containsTime, convertSecondsToTime} from '../timeline/time';
import {summarizePeriod, type Totals} from '../timeline/totals';
import type {History, Period, Segment} from '../timeline/types';

export const NIGHT_START_HOUR = 22;
export const NIGHT_END_HOUR = 6;
/** The shortest part of a daily rest. It is also where the calendar's breaks end and rests begin. */
export const SHIFT_SEPARATION_MINUTES = SPLIT_REST_FIRST_PART_MINUTES;

export interface Shift {
  /** Cut to the requested period. */
  period: Period;
  isStartCut: boolean;
  isEndCut: boolean;
  totals: Totals;
  /** Driving and other work between `NIGHT_START_HOUR` and `NIGHT_END_HOUR`, local time. */
  nightMinutes: number;
  countries: NationCode[];
}

/** The shifts that overlap `period`. One that crosses an edge of `period` extends beyond it. */
function findShiftPeriods(segments: Segment[], period: Period): Period[] {
  const shifts: Period[] = [];
  const searchPeriod = {
    startTime: period.startTime - SHIFT_SEPARATION_MINUTES,
    endTime: period.endTime + SHIFT_SEPARATION_MINUTES,
  };
  for (const {activity, startTime, endTime} of clipPeriods(segments, searchPeriod)) {
    if (isRestActivity(activity)) {
      continue;
    }
    const last = shifts.at(-1);
    if (last && startTime - last.endTime < SHIFT_SEPARATION_MINUTES) {
      last.endTime = endTime;
    } else {
      shifts.push({startTime, endTime});
    }
  }
  return shifts;
}

function sumNightMinutes(segments: Segment[], period: Period, timeZone: string): number {
  const workSegments = segments.filter(
    ({activity}) => activity === 'driving' || activity === 'work',
  );
  const {firstDate, lastDate} = getPeriodRange(period, timeZone);
  return listDates({firstDate: addDays(firstDate, -1), lastDate}).reduce((sum, date) => {
    const startTime = getLocalTime(date, timeZone, NIGHT_START_HOUR);
    const endTime = getLocalTime(addDays(date, 1), timeZone, NIGHT_END_HOUR);
    return sum + sumOverlapMinutes(workSegments, {startTime, endTime});
  }, 0);
}

/** The part of `bounds` that is nearer to the shift at `index` than to its neighbours. */
function getAttributionPeriod(shifts: Period[], index: number, bounds: Period): Period {
  const getMidpointAfter = (earlierIndex: number): number =>
    Math.floor((shifts[earlierIndex].endTime + shifts[earlierIndex + 1].startTime) / 2);
  return {
    startTime: index === 0 ? bounds.startTime : getMidpointAfter(index - 1),
    endTime: index === shifts.length - 1 ? bounds.endTime : getMidpointAfter(index),
  };
}

/**
 * The shifts in `bounds`, cut at its edges so that their totals add up to the calendar's. A place
 * or a co-driver's distance that is recorded between two shifts counts for the nearer one.
 */
export function listShifts(history: History, bounds: Period, timeZone: string): Shift[] {
  const uncutPeriods = findShiftPeriods(history.timeline.segments, bounds);
  const periods = clipPeriods(uncutPeriods, bounds);
  const crossesTime = (time: number): boolean =>
    uncutPeriods.some(({startTime, endTime}) => startTime < time && time < endTime);
  const selectPlaces = (places: History['places'], period: Period): History['places'] =>
    places.filter(place => containsTime(period, convertSecondsToTime(place.timeSeconds)));
  const places = selectPlaces(history.places, bounds);

  return periods.map((period, index) => {
    const {segments, totals} = summarizePeriod(history, period);
    const attributionPeriod = getAttributionPeriod(periods, index, bounds);
    return {
      period,
      isStartCut: crossesTime(period.startTime),
      isEndCut: crossesTime(period.endTime),
      totals: {...totals, distanceKm: getDistanceKm(history, attributionPeriod)},
      nightMinutes: sumNightMinutes(segments, period, timeZone),
      countries: listCountries(selectPlaces(places, attributionPeriod)),
    };
  });
}
