/** Turns the card's specific condition records into periods (Annex IC, requirement 62). */
import type {ConditionType, SpecificCondition} from '../card/types';
import {appendSegment} from '../timeline/segments';
import {
  clipPeriods,
  containsTime,
  convertSecondsToTime,
  findFirstIndexEndingAfter,
} from '../timeline/time';
import type {EpochMinute, Period, Segment} from '../timeline/types';

/** The periods that begin in `range`. Each ends at the next record of its kind at the latest. */
function listRecordedPeriods(
  conditions: SpecificCondition[],
  beginType: ConditionType,
  endType: ConditionType,
  range: Period,
): Period[] {
  const records = conditions.filter(({type}) => type === beginType || type === endType);
  const periods: Period[] = [];
  records.forEach((record, index) => {
    const startTime = convertSecondsToTime(record.timeSeconds);
    if (record.type === beginType && containsTime(range, startTime)) {
      const next = records[index + 1];
      const endTime = next ? convertSecondsToTime(next.timeSeconds) : range.endTime;
      periods.push({startTime, endTime: Math.min(endTime, range.endTime)});
    }
  });
  return periods;
}

/** Ends each period at the first segment after its first minute for which `isEnding` holds. */
function applyEndings(
  periods: Period[],
  segments: Segment[],
  isEnding: (segment: Segment, previous: Segment) => boolean,
): Period[] {
  return periods
    .map(({startTime, endTime}) => {
      let previous = segments[findFirstIndexEndingAfter(segments, startTime)];
      let index = findFirstIndexEndingAfter(segments, startTime + 1);
      for (; index < segments.length && segments[index].startTime < endTime; index++) {
        const segment = segments[index];
        if (isEnding(segment, previous)) {
          const endingTime = Math.max(segment.startTime, startTime + 1);
          return {startTime, endTime: Math.min(endTime, endingTime)};
        }
        previous = segment;
      }
      return {startTime, endTime};
    })
    .filter(period => period.endTime > period.startTime);
}

/** `slot` is null while the card is out, so it changes at every insertion and withdrawal. */
function isInsertionOrWithdrawal(segment: Segment, previous: Segment): boolean {
  return segment.slot !== previous.slot;
}

function isDrivingOrWithdrawal(segment: Segment, previous: Segment): boolean {
  return (
    segment.activity === 'driving' ||
    (previous.slot !== null && isInsertionOrWithdrawal(segment, previous))
  );
}

/** `segments` must cover `range`. A condition that began before `range` is ignored. */
export function findOutOfScopePeriods(
  segments: Segment[],
  conditions: SpecificCondition[],
  range: Period,
): Period[] {
  const periods = listRecordedPeriods(conditions, 'outOfScopeBegin', 'outOfScopeEnd', range);
  return applyEndings(periods, segments, isInsertionOrWithdrawal);
}

/** The crossings of a second-generation card that begin in `range`, which `segments` cover. */
export function findFerryPeriods(
  segments: Segment[],
  conditions: SpecificCondition[],
  range: Period,
): Period[] {
  const periods = listRecordedPeriods(conditions, 'ferryBegin', 'ferryEnd', range);
  return applyEndings(periods, segments, isDrivingOrWithdrawal);
}

/** The crossings of a first-generation card, which records one instant for each. */
export function findFerryTimes(conditions: SpecificCondition[]): EpochMinute[] {
  return conditions
    .filter(({type}) => type === 'ferryInstant')
    .map(({timeSeconds}) => convertSecondsToTime(timeSeconds));
}

/** Replaces the driving inside `outOfScopePeriods` with work (Art. 6(5)). */
export function convertOutOfScopeDriving(
  segments: Segment[],
  outOfScopePeriods: Period[],
): Segment[] {
  if (outOfScopePeriods.length === 0) {
    return segments;
  }
  const parts: Segment[][] = [];
  let time = -Infinity;
  for (const period of outOfScopePeriods) {
    const converted: Segment[] = [];
    for (const segment of clipPeriods(segments, period)) {
      const state: Segment =
        segment.activity === 'driving' ? {...segment, activity: 'work'} : segment;
      appendSegment(converted, state, segment.startTime, segment.endTime);
    }
    parts.push(clipPeriods(segments, {startTime: time, endTime: period.startTime}), converted);
    time = period.endTime;
  }
  parts.push(clipPeriods(segments, {startTime: time, endTime: Infinity}));
  return parts.flat();
}
