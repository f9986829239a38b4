/** Builds timelines from lists of activities. */
import type {Activity, ConditionType, SpecificCondition} from '../../src/card/types';
import {evaluatePeriod} from '../../src/rules/evaluatePeriod';
import {findWarnings} from '../../src/rules/findWarnings';
import {appendSegment} from '../../src/timeline/segments';
import type {SegmentState} from '../../src/timeline/segments';
import {SECONDS_PER_MINUTE} from '../../src/timeline/time';
import type {Period, Segment, Timeline} from '../../src/timeline/types';
import {parseTime} from '../support/times';

export interface Flags {
  crew?: boolean;
  ferry?: boolean;
  outOfScope?: boolean;
  manualEntry?: boolean;
}

export type Entry = [activity: Activity, minutes: number, flags?: Flags];

/** Monday, 06:00 UTC. */
export const DUTY_START_TIME = parseTime('2026-01-12T06:00Z');

export function createCondition(type: ConditionType, time: number): SpecificCondition {
  return {type, timeSeconds: time * SECONDS_PER_MINUTE, occurrenceIndex: 0};
}

function getState(activity: Activity, {crew = false, manualEntry}: Flags): SegmentState {
  if (activity === 'unknown' || manualEntry) {
    return {activity, source: manualEntry ? 'manualEntry' : 'cardOut', slot: null, isCrew: false};
  }
  const slot = crew && activity === 'availability' ? 'coDriver' : 'driver';
  return {activity, source: 'tachograph', slot, isCrew: crew};
}

export function createTimeline(dataStartTime: number, entries: Entry[]): Timeline {
  const segments: Segment[] = [];
  const conditions: SpecificCondition[] = [];
  let time = dataStartTime;
  for (const [activity, minutes, flags = {}] of entries) {
    const endTime = time + minutes;
    appendSegment(segments, getState(activity, flags), time, endTime);
    if (flags.ferry) {
      conditions.push(createCondition('ferryBegin', time), createCondition('ferryEnd', endTime));
    }
    if (flags.outOfScope) {
      conditions.push(
        createCondition('outOfScopeBegin', time),
        createCondition('outOfScopeEnd', endTime),
      );
    }
    time = endTime;
  }
  return {
    dataStartTime,
    dataEndTime: time,
    completeSinceTime: dataStartTime,
    segments,
    conditions: conditions.sort((a, b) => a.timeSeconds - b.timeSeconds),
    runningActivity: entries.at(-1)?.[0] ?? null,
  };
}

/** A regular weekly rest, and then `entries` from `DUTY_START_TIME`. */
export function createRestedTimeline(...entries: Entry[]) {
  return createTimeline(DUTY_START_TIME - 2700, [['break', 2700], ...entries]);
}

/** The period between two offsets, in minutes, from `DUTY_START_TIME`. */
export function getDutyPeriod(startMinutes: number, endMinutes: number): Period {
  return {startTime: DUTY_START_TIME + startMinutes, endTime: DUTY_START_TIME + endMinutes};
}

export function repeatEntries(count: number, ...entries: Entry[]) {
  return Array.from({length: count}, () => entries).flat();
}

/** Days of 24 h that break no rule: 2 h of driving, 6 h of work and 16 h of rest. */
export function createShortDays(count: number) {
  return repeatEntries(count, ['driving', 120], ['work', 360], ['break', 960]);
}

/** Days of 24 h that each end with a reduced rest of 9 h. */
export function createReducedDays(count: number) {
  return repeatEntries(count, ['driving', 120], ['work', 780], ['break', 540]);
}

/** Days of 24 h with 9 h of driving. */
export function createFullDays(count: number) {
  return repeatEntries(count, ['driving', 270], ['break', 45], ['driving', 270], ['break', 855]);
}

export function getDataPeriod(timeline: Timeline): Period {
  return {startTime: timeline.dataStartTime, endTime: timeline.dataEndTime};
}

export function findAllWarnings(timeline: Timeline) {
  return findWarnings(timeline, getDataPeriod(timeline));
}

export function findAllRests(timeline: Timeline) {
  return evaluatePeriod(timeline, getDataPeriod(timeline)).rests;
}
