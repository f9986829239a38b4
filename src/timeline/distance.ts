import {clipPeriods, getDuration, getEpochDay, getOverlapMinutes, MINUTES_PER_DAY} from './time';
import type {EpochMinute, History, Period} from './types';

/** The distance from the start of the UTC day `epochDay` up to `time`, in whole kilometres. */
function getDistanceUpTo(history: History, epochDay: number, time: EpochMinute): number {
  const distanceKm = history.distanceKmByEpochDay.get(epochDay) ?? 0;
  const startTime = epochDay * MINUTES_PER_DAY;
  const endTime = Math.min(startTime + MINUTES_PER_DAY, history.timeline.dataEndTime);
  if (distanceKm === 0 || time <= startTime) {
    return 0;
  }
  if (time >= endTime) {
    return distanceKm;
  }
  const elapsedPeriod = {startTime, endTime: time};
  let drivingMinutes = 0;
  let elapsedDrivingMinutes = 0;
  for (const segment of clipPeriods(history.timeline.segments, {startTime, endTime})) {
    if (segment.activity === 'driving') {
      drivingMinutes += getDuration(segment);
      elapsedDrivingMinutes += getOverlapMinutes(segment, elapsedPeriod);
    }
  }
  if (drivingMinutes === 0) {
    // A co-driver's card records distance without driving. It counts in the middle of the day.
    return time > (startTime + endTime) / 2 ? distanceKm : 0;
  }
  return Math.round((distanceKm * elapsedDrivingMinutes) / drivingMinutes);
}

/**
 * The card records distance per UTC day; `period` gets a share in proportion to driving time.
 * Rounding the running total, not each share, makes adjacent periods add up exactly.
 */
export function getDistanceKm(history: History, period: Period): number {
  let distanceKm = 0;
  const lastEpochDay = getEpochDay(period.endTime - 1);
  for (let epochDay = getEpochDay(period.startTime); epochDay <= lastEpochDay; epochDay++) {
    distanceKm +=
      getDistanceUpTo(history, epochDay, period.endTime) -
      getDistanceUpTo(history, epochDay, period.startTime);
  }
  return distanceKm;
}
