/** What the rules derive from the segments once, and then share between evaluations. */
import type {Activity} from '../card/types';
import {clipPeriods} from '../timeline/time';
import type {EpochMinute, Period, Segment, Timeline} from '../timeline/types';
import {
  convertOutOfScopeDriving,
  findFerryPeriods,
  findFerryTimes,
  findOutOfScopePeriods,
} from './conditions';
import {getMonthRange, getUtcMonth} from './evaluationPeriod';
import type {SegmentSums} from './segmentSums';

/** A maximal sequence of `break` and `unknown`. */
export interface RestRun extends Period {
  /** The index's driving before this run. */
  drivingBeforeMinutes: number;
}

export interface ActivityIndex {
  /** The time that the rules evaluate. The lists below may cover more. */
  range: Period;
  /** Out-of-scope driving is work here. */
  segments: Segment[];
  restRuns: RestRun[];
  driving: SegmentSums;
  unknown: SegmentSums;
  crewSegments: Segment[];
  outOfScopePeriods: Period[];
  ferryPeriods: Period[];
  ferryTimes: EpochMinute[];
}

export function isRestActivity(activity: Activity): boolean {
  return activity === 'break' || activity === 'unknown';
}

/** Adds `segments` to the derived lists of `index`, which it mutates. */
function addSegments(index: ActivityIndex, segments: Segment[]): void {
  const {restRuns, driving, unknown, crewSegments} = index;
  let drivingMinutes = driving.totals[driving.segments.length];
  let unknownMinutes = unknown.totals[unknown.segments.length];
  let run: RestRun | undefined = restRuns[restRuns.length - 1];
  for (let segmentIndex = 0; segmentIndex < segments.length; segmentIndex++) {
    const segment = segments[segmentIndex];
    const {activity, startTime, endTime} = segment;
    if (activity === 'driving') {
      drivingMinutes += endTime - startTime;
      driving.segments.push(segment);
      driving.totals.push(drivingMinutes);
    } else if (isRestActivity(activity)) {
      if (run?.endTime === startTime) {
        run.endTime = endTime;
      } else {
        run = {startTime, endTime, drivingBeforeMinutes: drivingMinutes};
        restRuns.push(run);
      }
      if (activity === 'unknown') {
        unknownMinutes += endTime - startTime;
        unknown.segments.push(segment);
        unknown.totals.push(unknownMinutes);
      }
    }
    if (segment.isCrew) {
      crewSegments.push(segment);
    }
  }
}

/** Indexes the part of `timeline` that lies in `period`. */
export function buildActivityIndex(timeline: Timeline, period: Period): ActivityIndex {
  const {conditions, dataEndTime} = timeline;
  const segments = clipPeriods(timeline.segments, period);
  const range = {
    startTime: segments[0]?.startTime ?? dataEndTime,
    endTime: segments.at(-1)?.endTime ?? dataEndTime,
  };
  const outOfScopePeriods = findOutOfScopePeriods(segments, conditions, range);
  const index: ActivityIndex = {
    range,
    segments: convertOutOfScopeDriving(segments, outOfScopePeriods),
    restRuns: [],
    driving: {segments: [], totals: [0]},
    unknown: {segments: [], totals: [0]},
    crewSegments: [],
    outOfScopePeriods,
    ferryPeriods: findFerryPeriods(segments, conditions, range),
    ferryTimes: findFerryTimes(conditions),
  };
  addSegments(index, index.segments);
  return index;
}

/** Indexes the range of the month that holds `dataEndTime`. */
export function buildLatestIndex(timeline: Timeline): ActivityIndex {
  return buildActivityIndex(timeline, getMonthRange(getUtcMonth(timeline.dataEndTime)));
}

/** The index of `timeline` for the range of `month`. It shares the lists of the wider `index`. */
export function selectMonthIndex(
  timeline: Timeline,
  index: ActivityIndex,
  month: Period,
): ActivityIndex {
  const monthRange = getMonthRange(month);
  const startTime = Math.max(monthRange.startTime, index.range.startTime);
  const endTime = Math.max(startTime, Math.min(monthRange.endTime, index.range.endTime));
  // A timeline loaded for this month alone cannot tell whether an earlier condition is still open.
  const hasEarlierCondition = index.outOfScopePeriods.some(
    period => period.startTime < startTime && period.endTime > startTime,
  );
  return hasEarlierCondition
    ? buildActivityIndex(timeline, monthRange)
    : {...index, range: {startTime, endTime}};
}

function copySums({segments, totals}: SegmentSums): SegmentSums {
  return {segments: segments.slice(), totals: totals.slice()};
}

/** A segment that the driver is assumed to record. */
export function createAssumedSegment(activity: Activity, period: Period, isCrew: boolean): Segment {
  const {startTime, endTime} = period;
  return {startTime, endTime, activity, source: 'tachograph', slot: 'driver', isCrew};
}

/** A copy of `index`, whose lists end with its range, with `activity` appended up to `endTime`. */
export function extendIndex(
  index: ActivityIndex,
  activity: Activity,
  endTime: EpochMinute,
  isCrew = false,
): ActivityIndex {
  const {range} = index;
  if (endTime <= range.endTime) {
    return index;
  }
  const segment = createAssumedSegment(activity, {startTime: range.endTime, endTime}, isCrew);
  const lastRun = index.restRuns.at(-1);
  const extended: ActivityIndex = {
    ...index,
    range: {startTime: range.startTime, endTime},
    segments: index.segments.concat(segment),
    restRuns: lastRun ? index.restRuns.slice(0, -1).concat({...lastRun}) : [],
    driving: copySums(index.driving),
    unknown: copySums(index.unknown),
    crewSegments: index.crewSegments.slice(),
  };
  addSegments(extended, [segment]);
  return extended;
}
