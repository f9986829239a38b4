/** Axis ticks of a local day. A clock change omits or repeats the ticks of the affected hour. */
import {getLocalMinuteOfDay} from './localDates';
import {MINUTES_PER_DAY, MINUTES_PER_HOUR} from './time';
import type {EpochMinute, Period} from './types';

/** Every UTC offset and every clock change is a multiple of this. */
const OFFSET_RESOLUTION_MINUTES = 15;

export interface ClockTick {
  time: EpochMinute;
  minuteOfDay: number;
}

export interface HourTick {
  time: EpochMinute;
  hour: number;
}

/**
 * The instants of the local day `period` at which the wall clock shows a multiple of `stepMinutes`,
 * then the end of the day as minute 1440. `stepMinutes` must be a divisor or a multiple of 15.
 */
export function getClockTicks(period: Period, timeZone: string, stepMinutes: number): ClockTick[] {
  const incrementMinutes = Math.min(stepMinutes, OFFSET_RESOLUTION_MINUTES);
  const ticks: ClockTick[] = [];
  for (let time = period.startTime; time < period.endTime; time += incrementMinutes) {
    const minuteOfDay = getLocalMinuteOfDay(time, timeZone);
    if (minuteOfDay % stepMinutes === 0) {
      ticks.push({time, minuteOfDay});
    }
  }
  return [...ticks, {time: period.endTime, minuteOfDay: MINUTES_PER_DAY}];
}

/** The ticks of the local day `period` at every `stepHours`, then the end of the day as hour 24. */
export function getHourTicks(period: Period, timeZone: string, stepHours: number): HourTick[] {
  return getClockTicks(period, timeZone, stepHours * MINUTES_PER_HOUR).map(
    ({time, minuteOfDay}) => ({time, hour: minuteOfDay / MINUTES_PER_HOUR}),
  );
}
