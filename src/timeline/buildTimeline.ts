import {getWordMinute, getWordState} from '../card/activityWord';
import type {Activity, CardDay, SpecificCondition} from '../card/types';
import {appendOverlaidDays} from './overlayDays';
import {appendCardDay, appendSegment, GAP_STATE} from './segments';
import {clipPeriods, MINUTES_PER_DAY} from './time';
import type {DataBounds, EpochMinute, Period, Segment, StoredDay, Timeline} from './types';

function joinDays(days: StoredDay[], period: Period): Segment[] {
  const segments: Segment[] = [];
  let time = period.startTime;
  let index = 0;
  while (index < days.length) {
    const {epochDay} = days[index];
    let endIndex = index + 1;
    while (days[endIndex]?.epochDay === epochDay) {
      endIndex += 1;
    }
    appendSegment(segments, GAP_STATE, time, epochDay * MINUTES_PER_DAY);
    if (endIndex === index + 1) {
      appendCardDay(segments, days[index]);
    } else {
      appendOverlaidDays(segments, days.slice(index, endIndex));
    }
    time = (epochDay + 1) * MINUTES_PER_DAY;
    index = endIndex;
  }
  appendSegment(segments, GAP_STATE, time, period.endTime);
  return clipPeriods(segments, period);
}

function findRunningActivity(days: StoredDay[], dataEndTime: EpochMinute): Activity | null {
  for (let index = days.length - 1; index >= 0; index--) {
    const {epochDay, activityWords} = days[index];
    const lastWord = activityWords.at(-1);
    if (
      lastWord !== undefined &&
      epochDay * MINUTES_PER_DAY + getWordMinute(lastWord) === dataEndTime
    ) {
      return getWordState(lastWord).activity;
    }
  }
  return null;
}

/**
 * Joins `days`, sorted by `epochDay`, into the part of a holder's timeline that lies in `period`.
 * Without `period` it builds the whole history.
 */
export function buildTimeline(
  days: StoredDay[],
  conditions: SpecificCondition[],
  bounds: DataBounds,
  period: Period = {startTime: bounds.dataStartTime, endTime: bounds.dataEndTime},
): Timeline {
  const {dataStartTime, dataEndTime, completeSinceTime} = bounds;
  return {
    dataStartTime,
    dataEndTime,
    completeSinceTime,
    segments: joinDays(days, {
      startTime: Math.max(period.startTime, dataStartTime),
      endTime: Math.min(period.endTime, dataEndTime),
    }),
    conditions,
    runningActivity: findRunningActivity(days, dataEndTime),
  };
}

/** The time that the ascending `days` of one download cover; null if there are none. */
export function getCoveredPeriod(days: CardDay[]): Period | null {
  const lastDay = days.at(-1);
  if (!lastDay) {
    return null;
  }
  return {
    startTime: days[0].epochDay * MINUTES_PER_DAY,
    endTime: lastDay.epochDay * MINUTES_PER_DAY + lastDay.endMinute,
  };
}
