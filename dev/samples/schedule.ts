/** Plans when shifts start: Monday to Friday, then a last run of shifts that leads up to the end. */
import {getUtcWeekStart, MINUTES_PER_HOUR, MINUTES_PER_WEEK} from '../../src/timeline/time';
import type {EpochMinute} from '../../src/timeline/types';
import type {RandomInteger} from './random';

export interface Rota {
  shiftsPerWeek: number;
  /** From the start of one shift to the start of the next. */
  cycleMinutes: number;
}

export interface Schedule {
  regularStartTimes: EpochMinute[];
  /** The shifts between the last weekly rest and the final shift. */
  leadInStartTimes: EpochMinute[];
}

const LEAD_IN_SHIFT_COUNT = 2;
/** With the rest that ends a cycle, this makes a regular weekly rest before the lead-in. */
const DAYS_OFF_MINUTES = 46 * MINUTES_PER_HOUR;
/** Lengthens the lead-in's cycles, so that no delay can move the final shift. */
const LEAD_IN_SLACK_RATIO = 0.07;

/** The shifts from `startTime` that lawfully precede one at `finalStartTime`, on any weekday. */
export function planShifts(
  startTime: EpochMinute,
  finalStartTime: EpochMinute,
  {shiftsPerWeek, cycleMinutes}: Rota,
  random: RandomInteger,
): Schedule {
  const leadInCycleMinutes = Math.round(cycleMinutes * (1 + LEAD_IN_SLACK_RATIO));
  const leadInStartTimes = Array.from(
    {length: LEAD_IN_SHIFT_COUNT},
    (_, index) => finalStartTime - (LEAD_IN_SHIFT_COUNT - index) * leadInCycleMinutes,
  );
  const latestStartTime = leadInStartTimes[0] - DAYS_OFF_MINUTES - cycleMinutes;
  const regularStartTimes: EpochMinute[] = [];
  for (let week = getUtcWeekStart(startTime); week < latestStartTime; week += MINUTES_PER_WEEK) {
    const mondayStartTime = week + random(4 * MINUTES_PER_HOUR, 6 * MINUTES_PER_HOUR);
    for (let index = 0; index < shiftsPerWeek; index++) {
      regularStartTimes.push(mondayStartTime + index * cycleMinutes + random(0, 45));
    }
  }
  return {
    regularStartTimes: regularStartTimes.filter(time => time > startTime && time < latestStartTime),
    leadInStartTimes: leadInStartTimes.filter(time => time > startTime),
  };
}
