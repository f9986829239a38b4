import {getWordMinute, getWordState} from '../card/activityWord';
import type {CardDay} from '../card/types';
import {MINUTES_PER_DAY} from './time';
import type {EpochMinute, Segment} from './types';

export type SegmentState = Omit<Segment, 'startTime' | 'endTime'>;

export const GAP_STATE: SegmentState = {
  activity: 'unknown',
  source: 'gap',
  slot: null,
  isCrew: false,
};

/** Appends [startTime, endTime) to `segments`, extending the last segment if its state is equal. */
export function appendSegment(
  segments: Segment[],
  state: SegmentState,
  startTime: EpochMinute,
  endTime: EpochMinute,
): void {
  if (endTime <= startTime) {
    return;
  }
  const {activity, source, slot, isCrew} = state;
  const last = segments[segments.length - 1];
  if (
    last?.activity === activity &&
    last.source === source &&
    last.slot === slot &&
    last.isCrew === isCrew
  ) {
    last.endTime = endTime;
  } else {
    segments.push({startTime, endTime, activity, source, slot, isCrew});
  }
}

/** Appends all 1440 minutes of `day`; minutes without an activity word become a gap. */
export function appendCardDay(segments: Segment[], day: CardDay): void {
  const midnightTime = day.epochDay * MINUTES_PER_DAY;
  const recordedEndTime = midnightTime + day.endMinute;
  let state: SegmentState = GAP_STATE;
  let startTime = midnightTime;
  for (const word of day.activityWords) {
    const changeTime = midnightTime + getWordMinute(word);
    appendSegment(segments, state, startTime, changeTime);
    state = getWordState(word);
    startTime = changeTime;
  }
  appendSegment(segments, state, startTime, recordedEndTime);
  appendSegment(segments, GAP_STATE, recordedEndTime, midnightTime + MINUTES_PER_DAY);
}
