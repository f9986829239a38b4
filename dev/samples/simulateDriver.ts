/** Runs a driver's or a crew's schedule, and turns the result into card files. */
import type {CardEvent} from '../../src/card/types';
import {MILLISECONDS_PER_MINUTE, MINUTES_PER_DAY, MINUTES_PER_HOUR} from '../../src/timeline/time';
import type {EpochMinute, Period} from '../../src/timeline/types';
import {buildCardFile} from '../../test/support/cardBuilder/buildCardFile';
import type {ActivityEntry, CardOptions} from '../../test/support/cardBuilder/types';
import type {DriverProfile} from './profiles';
import {createRandomInteger} from './random';
import {planShifts} from './schedule';
import {
  FINAL_SHIFT_MINUTES,
  type Infringement,
  recordCrewShift,
  recordFerryCrossing,
  recordFinalShift,
  recordSoloShift,
  type ShiftContext,
} from './shifts';
import {type LoggedActivity, Tachograph, type Vehicle} from './Tachograph';

const DAILY_REST_MINUTES = 11 * MINUTES_PER_HOUR + 5;
/** More than a card holds of these drivers' days, so the card's buffer decides what remains. */
const DOWNLOAD_HISTORY_MINUTES = 400 * MINUTES_PER_DAY;
/** Enough places to fill each of a card's four files of places. */
const DOWNLOAD_PLACE_COUNT = 12_000;

/** Power interruption, session not closed properly, sensor fault, motion data error. */
const EVENT_CYCLE: [CardEvent['kind'], number][] = [
  ['event', 0x08],
  ['event', 0x06],
  ['fault', 0x35],
  ['event', 0x09],
];

/** Rests until `startTime`. The card is out for days off, and at night if the profile says so. */
function restUntil(
  {tachograph, random}: ShiftContext,
  profile: DriverProfile,
  startTime: EpochMinute,
  vehicle: Vehicle,
): void {
  const minutes = startTime - tachograph.time;
  if (tachograph.isCardInserted && !profile.isCardOutAtNight && minutes < 2 * MINUTES_PER_DAY) {
    tachograph.recordActivity('break', minutes);
    return;
  }
  tachograph.withdrawCard();
  const isEntered = random(1, 100) <= profile.manualEntryPercent;
  tachograph.recordActivity(isEntered ? 'break' : 'unknown', minutes, {manualEntry: isEntered});
  tachograph.insertCard(vehicle);
}

/** Works one shift, and returns the earliest time at which the next may start. */
function workShift(
  context: ShiftContext,
  profile: DriverProfile,
  infringement: Infringement | undefined,
): EpochMinute {
  const {tachograph, random} = context;
  let isAtFerryPort = false;
  tachograph.recordPlace('begin');
  if (profile.isCrew) {
    isAtFerryPort = recordCrewShift(context);
  } else {
    recordSoloShift(context, infringement);
  }
  if (random(1, 100) <= profile.eventPercent) {
    const [kind, code] = EVENT_CYCLE[tachograph.events.length % EVENT_CYCLE.length];
    tachograph.recordEvent(kind, code, random(20, 400));
  }
  tachograph.recordPlace('end');
  if (isAtFerryPort) {
    recordFerryCrossing(context);
    return tachograph.time;
  }
  return tachograph.time + (infringement === 'shortDailyRest' ? 0 : DAILY_REST_MINUTES);
}

/** Simulates `period`, which ends in the middle of a shift. */
export function simulateDriver(
  profile: DriverProfile,
  period: Period,
  onShiftEnd?: (tachograph: Tachograph) => void,
): Tachograph {
  const random = createRandomInteger(profile.seed);
  const vehicles = profile.vehicles.map(vehicle => ({...vehicle}));
  const {route, speedKmPerHour} = profile;
  const tachograph = new Tachograph(period.startTime, vehicles[0], route, speedKmPerHour);
  const context: ShiftContext = {tachograph, random, style: profile.style};
  const finalStartTime = period.endTime - FINAL_SHIFT_MINUTES;
  const schedule = planShifts(period.startTime, finalStartTime, profile.rota, random);
  const {regularStartTimes, leadInStartTimes} = schedule;
  let earliestStartTime = period.startTime;
  [...regularStartTimes, ...leadInStartTimes].forEach((plannedTime, index) => {
    // The last vehicle of a profile is a spare that is used now and then.
    const vehicle = vehicles[random(0, 5) === 0 ? vehicles.length - 1 : 0];
    restUntil(context, profile, Math.max(plannedTime, earliestStartTime), vehicle);
    const infringement = profile.infringementByShiftsAgo[regularStartTimes.length - index];
    earliestStartTime = workShift(context, profile, infringement);
    onShiftEnd?.(tachograph);
  });
  restUntil(context, profile, finalStartTime, vehicles[0]);
  tachograph.recordPlace('begin');
  recordFinalShift(context, profile.isCrew);
  return tachograph;
}

/** The tachograph records availability for the co-driver while the vehicle moves. */
function convertToCrewEntry(logged: LoggedActivity, memberIndex: number): ActivityEntry {
  const coDriver = logged.driverIndex !== memberIndex;
  const activity = coDriver && logged.activity === 'driving' ? 'availability' : logged.activity;
  return [activity, logged.minutes, {...logged.flags, crew: true, coDriver}];
}

/** The card as it is now. `crewMemberIndex` is 0 or 1 for a crew, and absent for a solo driver. */
export function downloadCard(
  tachograph: Tachograph,
  options: CardOptions,
  crewMemberIndex?: number,
): Uint8Array {
  const {activities, vehicleUses, places, events, kilometresByEpochDay} = tachograph;
  const recentActivities = activities.filter(
    ({startTime}) => startTime > tachograph.time - DOWNLOAD_HISTORY_MINUTES,
  );
  const isCrew = crewMemberIndex !== undefined;
  return buildCardFile({
    startTime: new Date(recentActivities[0].startTime * MILLISECONDS_PER_MINUTE).toISOString(),
    activities: recentActivities.map(logged =>
      isCrew
        ? convertToCrewEntry(logged, crewMemberIndex)
        : [logged.activity, logged.minutes, logged.flags],
    ),
    runningActivityFlags: {
      crew: isCrew,
      coDriver: isCrew && crewMemberIndex !== tachograph.driverIndex,
    },
    distanceKmByEpochDay: kilometresByEpochDay,
    vehicleUses,
    places: places.slice(-DOWNLOAD_PLACE_COUNT),
    events,
    ...options,
  });
}
