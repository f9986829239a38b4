/** What drivers do during a shift. Every shift is lawful unless it is given an infringement. */
import {MINUTES_PER_HOUR} from '../../src/timeline/time';
import type {EpochMinute} from '../../src/timeline/types';
import type {RandomInteger} from './random';
import type {StopType} from './routes';
import type {Tachograph} from './Tachograph';

export type Infringement = 'lateBreak' | 'shortDailyRest' | 'longDailyDriving';

export interface ShiftStyle {
  drivingMinutes: [minimum: number, maximum: number];
  /** How often the vehicle is moved in a yard before and after the day's driving. */
  manoeuvreCount: [minimum: number, maximum: number];
}

export interface ShiftContext {
  tachograph: Tachograph;
  random: RandomInteger;
  style: ShiftStyle;
}

/** These leave room for manoeuvres and a cargo stop within the legal limits. */
const MAX_CONTINUOUS_DRIVING_MINUTES = 258;
const LAST_DRIVING_MINUTE = 10.5 * MINUTES_PER_HOUR;
const CREW_LAST_DRIVING_MINUTE = 16.5 * MINUTES_PER_HOUR;
const CREW_STINT_COUNT = 4;
const CROSSING_MINUTES = 11 * MINUTES_PER_HOUR;

const LATE_BREAK_DRIVING_MINUTES = 292;
const LONG_DAILY_DRIVING_MINUTES = 618;
const LONG_SHIFT_MINUTES = 15 * MINUTES_PER_HOUR + 35;

function recordManoeuvres({tachograph, random, style}: ShiftContext): void {
  for (let count = random(...style.manoeuvreCount); count > 0; count--) {
    tachograph.recordActivity('work', random(2, 6));
    tachograph.recordActivity('driving', random(1, 2));
  }
  tachograph.recordActivity('work', random(3, 9));
}

function recordCargoStop({tachograph, random}: ShiftContext, stopType: StopType): void {
  tachograph.recordActivity(random(0, 2) === 0 ? 'availability' : 'work', random(5, 22));
  tachograph.recordActivity('driving', random(1, 3));
  tachograph.recordPlace(stopType === 'load' ? 'load' : 'unload');
  tachograph.recordActivity('work', random(14, 26));
  if (stopType === 'exchange') {
    tachograph.recordActivity('driving', 1);
    tachograph.recordPlace('load');
    tachograph.recordActivity('work', random(12, 22));
  }
}

/** A stop to refuel, for a coffee or for a short break; none ends the driving period. */
function recordShortStop({tachograph, random}: ShiftContext): void {
  if (random(0, 2) === 0) {
    tachograph.recordActivity('work', random(6, 14));
  } else {
    tachograph.recordActivity('break', random(4, 22));
  }
}

/** Waits for a load that is ready only shortly before `endTime`. */
function recordLateLoad(tachograph: Tachograph, endTime: EpochMinute): void {
  const workMinutes = 35;
  tachograph.recordActivity('availability', endTime - workMinutes - tachograph.time);
  tachograph.recordPlace('load');
  tachograph.recordActivity('work', workMinutes);
}

export function recordSoloShift(context: ShiftContext, infringement?: Infringement): void {
  const {tachograph, random, style} = context;
  const startTime = tachograph.time;
  const isLongDay = infringement === 'longDailyDriving';
  const endDrivingMinutes =
    tachograph.drivingMinutes +
    (isLongDay ? LONG_DAILY_DRIVING_MINUTES : random(...style.drivingMinutes));
  const lastDrivingTime = startTime + LAST_DRIVING_MINUTE + (isLongDay ? 4 * MINUTES_PER_HOUR : 0);
  let isBreakLate = infringement === 'lateBreak';
  let breakDueMinutes =
    tachograph.drivingMinutes +
    (isBreakLate ? LATE_BREAK_DRIVING_MINUTES : MAX_CONTINUOUS_DRIVING_MINUTES);

  function getRemainingMinutes(): number {
    return Math.min(
      endDrivingMinutes - tachograph.drivingMinutes,
      lastDrivingTime - tachograph.time,
    );
  }

  recordManoeuvres(context);
  while (getRemainingMinutes() > 0) {
    const minutesUntilBreak = breakDueMinutes - tachograph.drivingMinutes;
    if (minutesUntilBreak <= (isBreakLate ? 0 : 25)) {
      tachograph.recordActivity('break', random(46, 58));
      breakDueMinutes = tachograph.drivingMinutes + MAX_CONTINUOUS_DRIVING_MINUTES;
      isBreakLate = false;
      continue;
    }
    const stintMinutes = Math.min(random(70, 215), minutesUntilBreak, getRemainingMinutes());
    const stopType = tachograph.driveRoute(stintMinutes);
    if (stopType) {
      recordCargoStop(context, stopType);
    } else if (minutesUntilBreak - stintMinutes > 25 && getRemainingMinutes() > 0) {
      recordShortStop(context);
    }
  }
  const hasTimeToManoeuvre =
    breakDueMinutes - tachograph.drivingMinutes >= 2 * style.manoeuvreCount[1];
  if (hasTimeToManoeuvre) {
    recordManoeuvres(context);
  }
  if (infringement === 'shortDailyRest') {
    recordLateLoad(tachograph, startTime + LONG_SHIFT_MINUTES);
  }
}

/** The drivers take turns. Returns true if the shift ends at a ferry port. */
export function recordCrewShift(context: ShiftContext): boolean {
  const {tachograph, random, style} = context;
  const lastDrivingTime = tachograph.time + CREW_LAST_DRIVING_MINUTE;
  recordManoeuvres(context);
  for (let stint = 0; stint < CREW_STINT_COUNT && tachograph.time < lastDrivingTime; stint++) {
    const stintMinutes = Math.floor(random(...style.drivingMinutes) / 2);
    const endTime = Math.min(tachograph.time + stintMinutes, lastDrivingTime);
    while (tachograph.time < endTime) {
      const stopType = tachograph.driveRoute(endTime - tachograph.time);
      if (stopType === 'ferry') {
        tachograph.recordActivity('work', random(8, 15));
        return true;
      }
      if (stopType) {
        recordCargoStop(context, stopType);
      }
    }
    recordShortStop(context);
    tachograph.driverIndex = 1 - tachograph.driverIndex;
  }
  return false;
}

/** A daily rest that boarding and leaving the ferry interrupt. It goes on at the far port. */
export function recordFerryCrossing({tachograph, random}: ShiftContext): void {
  tachograph.recordActivity('break', random(50, 90));
  tachograph.recordActivity('driving', random(6, 10));
  tachograph.recordActivity('break', CROSSING_MINUTES, {ferry: true});
  tachograph.reachNextWaypoint();
  tachograph.recordActivity('driving', random(6, 10));
  tachograph.recordActivity('break', random(30, 45));
}

/** The shift in progress at the download: it ends with 3 hours of driving since the break. */
const FINAL_SHIFT = [
  ['work', 14],
  ['driving', 137],
  ['break', 47],
  ['driving', 104],
  ['work', 9],
  ['driving', 76],
] as const;

export const FINAL_SHIFT_MINUTES = FINAL_SHIFT.reduce((sum, [, minutes]) => sum + minutes, 0);

/** Takes exactly `FINAL_SHIFT_MINUTES`: it passes cargo stops, and waits if it reaches a ferry. */
export function recordFinalShift({tachograph}: ShiftContext, isCrew: boolean): void {
  const shiftEndTime = tachograph.time + FINAL_SHIFT_MINUTES;
  for (const [activity, minutes] of FINAL_SHIFT) {
    const endTime = tachograph.time + minutes;
    if (activity !== 'driving') {
      tachograph.recordActivity(activity, minutes);
    }
    while (tachograph.time < endTime) {
      if (tachograph.driveRoute(endTime - tachograph.time) === 'ferry') {
        tachograph.recordActivity('availability', shiftEndTime - tachograph.time);
        return;
      }
    }
    if (isCrew && activity === 'break') {
      tachograph.driverIndex = 1 - tachograph.driverIndex;
    }
  }
}
