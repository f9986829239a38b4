/** Each verdict comes from the range around one UTC month, so that the view cannot change it. */
import {
  convertMillisecondsToTime,
  MILLISECONDS_PER_MINUTE,
  MINUTES_PER_WEEK,
} from '../timeline/time';
import type {EpochMinute, Period} from '../timeline/types';

const RANGE_BEFORE_MONTH_MINUTES = 8 * MINUTES_PER_WEEK;
const RANGE_AFTER_MONTH_MINUTES = 5 * MINUTES_PER_WEEK;

/** The most that a warning's `occurrenceTime` precedes the end of its period. */
export const MAX_OCCURRENCE_LEAD_MINUTES = MINUTES_PER_WEEK;

export function getUtcMonth(time: EpochMinute): Period {
  const date = new Date(time * MILLISECONDS_PER_MINUTE);
  const year = date.getUTCFullYear();
  const monthIndex = date.getUTCMonth();
  return {
    startTime: convertMillisecondsToTime(Date.UTC(year, monthIndex)),
    endTime: convertMillisecondsToTime(Date.UTC(year, monthIndex + 1)),
  };
}

/** The time that the evaluation of `month` reads. */
export function getMonthRange(month: Period): Period {
  return {
    startTime: month.startTime - RANGE_BEFORE_MONTH_MINUTES,
    endTime: month.endTime + RANGE_AFTER_MONTH_MINUTES,
  };
}

function getLastMonth(period: Period): Period {
  return getUtcMonth(period.endTime - 1 + MAX_OCCURRENCE_LEAD_MINUTES - 1);
}

/** The months that can hold a verdict on `period`, up to the one of the last recorded minute. */
export function listMonths(period: Period, data: Period): Period[] {
  const months: Period[] = [];
  const recordedEndTime = Math.min(period.endTime, data.endTime);
  let time = Math.max(period.startTime, data.startTime);
  if (time >= recordedEndTime) {
    return months;
  }
  const endTime = Math.min(
    getLastMonth({startTime: time, endTime: recordedEndTime}).endTime,
    data.endTime,
  );
  while (time < endTime) {
    const month = getUtcMonth(time);
    months.push(month);
    time = month.endTime;
  }
  return months;
}

/**
 * The part of the history that the rules read to answer for `period`. For the compliance status
 * and the planner, `period` must start at or before `dataEndTime` and end at or after it.
 */
export function getEvaluationPeriod(period: Period): Period {
  return {
    startTime: getMonthRange(getUtcMonth(period.startTime)).startTime,
    endTime: getMonthRange(getLastMonth(period)).endTime,
  };
}
