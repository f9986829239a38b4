/** The one source of activity totals for every screen and report. */
import type {Activity} from '../card/types';
import {getDistanceKm} from './distance';
import {addDays, getLocalTime, listDates} from './localDates';
import {findFirstIndexEndingAfter, getDuration} from './time';
import type {DateRange, History, LocalDate, Period, Segment} from './types';

/** The shortest part of a daily rest. A shorter unbroken `break` is totalled as a break. */
const MIN_REST_MINUTES = 180;

export type ActivityCategory = Activity | 'rest';

export const ACTIVITY_CATEGORIES: readonly ActivityCategory[] = [
  'driving',
  'work',
  'availability',
  'break',
  'rest',
  'unknown',
];

export interface CategorizedSegment extends Segment {
  category: ActivityCategory;
}

export interface Totals {
  minutes: Record<ActivityCategory, number>;
  distanceKm: number;
}

export interface PeriodSummary {
  period: Period;
  /** Cut to `period`. Gaps are included; they count as unknown but are not listed to the user. */
  segments: CategorizedSegment[];
  totals: Totals;
  /** False if the card recorded nothing in `period`. */
  hasData: boolean;
}

export interface DaySummary extends PeriodSummary {
  date: LocalDate;
}

function createEmptyTotals(): Totals {
  return {
    minutes: {driving: 0, work: 0, availability: 0, break: 0, rest: 0, unknown: 0},
    distanceKm: 0,
  };
}

function getCategory(segments: Segment[], index: number): ActivityCategory {
  if (segments[index].activity !== 'break') {
    return segments[index].activity;
  }
  let firstIndex = index;
  let lastIndex = index;
  while (firstIndex > 0 && segments[firstIndex - 1].activity === 'break') {
    firstIndex -= 1;
  }
  while (segments[lastIndex + 1]?.activity === 'break') {
    lastIndex += 1;
  }
  const unbrokenMinutes = segments[lastIndex].endTime - segments[firstIndex].startTime;
  return unbrokenMinutes >= MIN_REST_MINUTES ? 'rest' : 'break';
}

function categorizeSegments(segments: Segment[], period: Period): CategorizedSegment[] {
  const categorized: CategorizedSegment[] = [];
  let index = findFirstIndexEndingAfter(segments, period.startTime);
  for (; index < segments.length && segments[index].startTime < period.endTime; index++) {
    const {startTime, endTime, activity, source, slot, isCrew} = segments[index];
    categorized.push({
      startTime: Math.max(startTime, period.startTime),
      endTime: Math.min(endTime, period.endTime),
      activity,
      source,
      slot,
      isCrew,
      category: getCategory(segments, index),
    });
  }
  return categorized;
}

export function summarizePeriod(history: History, period: Period): PeriodSummary {
  const segments = categorizeSegments(history.timeline.segments, period);
  const totals = createEmptyTotals();
  for (const segment of segments) {
    totals.minutes[segment.category] += getDuration(segment);
  }
  totals.distanceKm = getDistanceKm(history, period);
  return {period, segments, totals, hasData: segments.some(segment => segment.source !== 'gap')};
}

/** One summary per local date of `range`, with or without data. A day can have 23 or 25 hours. */
export function summarizeDays(history: History, range: DateRange, timeZone: string): DaySummary[] {
  let startTime = getLocalTime(range.firstDate, timeZone);
  return listDates(range).map(date => {
    const period = {startTime, endTime: getLocalTime(addDays(date, 1), timeZone)};
    startTime = period.endTime;
    return {date, ...summarizePeriod(history, period)};
  });
}

export function sumTotals(summaries: readonly {totals: Totals}[]): Totals {
  const sum = createEmptyTotals();
  for (const {totals} of summaries) {
    for (const category of ACTIVITY_CATEGORIES) {
      sum.minutes[category] += totals.minutes[category];
    }
    sum.distanceKm += totals.distanceKm;
  }
  return sum;
}
