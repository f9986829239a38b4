import type {SpecificCondition} from '../card/types';
import {appendSegment} from '../timeline/segments';
import {SECONDS_PER_MINUTE} from '../timeline/time';
import type {EpochMinute, Timeline} from '../timeline/types';
import {buildLatestIndex, createAssumedSegment, isRestActivity} from './activityIndex';
import {isRestingAtDataEnd} from './classifiedRests';
import {getCounters} from './counters';
import {buildRecordedHistory} from './restHistory';
import type {AssumedActivity} from './planTypes';

/** Ends any out-of-scope condition at the data end, so that assumed driving counts as driving. */
function closeConditions({conditions, dataEndTime}: Timeline): SpecificCondition[] {
  const timeSeconds = dataEndTime * SECONDS_PER_MINUTE;
  return conditions
    .filter(condition => condition.timeSeconds < timeSeconds)
    .concat({type: 'outOfScopeEnd', timeSeconds, occurrenceIndex: 0});
}

/**
 * `timeline`, which must reach its data end, as if the driver had spent the time until `endTime`
 * on `activity`. A crew is assumed to stay together while it works or drives.
 */
export function extendTimeline(
  timeline: Timeline,
  activity: AssumedActivity,
  endTime: EpochMinute,
): Timeline {
  const {dataEndTime} = timeline;
  if (endTime <= dataEndTime) {
    return timeline;
  }
  const isCrew =
    activity !== 'break' && getCounters(buildRecordedHistory(buildLatestIndex(timeline))).isCrew;
  const assumed = createAssumedSegment(activity, {startTime: dataEndTime, endTime}, isCrew);
  // appendSegment can lengthen the last segment, so that one is copied.
  const tail = timeline.segments.slice(-1).map(segment => ({...segment}));
  appendSegment(tail, assumed, dataEndTime, endTime);
  return {
    ...timeline,
    dataEndTime: endTime,
    segments: timeline.segments.slice(0, -1).concat(tail),
    conditions: closeConditions(timeline),
    runningActivity: activity,
  };
}

/**
 * If the activity that began at the data end interrupts a break or rest, adds its first minute, so
 * that rest which is assumed afterwards starts again from zero.
 */
export function endInterruptedRest(timeline: Timeline): Timeline {
  const lastSegment = timeline.segments.at(-1);
  const isInterrupted =
    lastSegment !== undefined &&
    isRestActivity(lastSegment.activity) &&
    !isRestingAtDataEnd(timeline);
  return isInterrupted ? extendTimeline(timeline, 'work', timeline.dataEndTime + 1) : timeline;
}
