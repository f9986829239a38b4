/** Simulates a vehicle on its route, and records what its tachograph writes to a card. */
import type {
  Activity,
  CardEvent,
  EpochDay,
  NationCode,
  Place,
  PlaceType,
  VehicleUse,
} from '../../src/card/types';
import {getEpochDay, MINUTES_PER_DAY, SECONDS_PER_MINUTE} from '../../src/timeline/time';
import type {EpochMinute} from '../../src/timeline/types';
import type {ActivityFlags} from '../../test/support/cardBuilder/types';
import {estimateRoadKm, type StopType, type Waypoint} from './routes';

const POSITION_INTERVAL_MINUTES = 180;
const MANOEUVRE_KM_PER_MINUTE = 0.1;

export interface Vehicle extends Pick<VehicleUse, 'registration' | 'registrationNation' | 'vin'> {
  odometerKm: number;
}

export interface LoggedActivity {
  startTime: EpochMinute;
  activity: Activity;
  minutes: number;
  flags: ActivityFlags;
  /** Which member of a crew has the driver slot. */
  driverIndex: number;
}

export class Tachograph {
  readonly activities: LoggedActivity[] = [];
  readonly vehicleUses: Partial<VehicleUse>[] = [];
  readonly places: Partial<Place>[] = [];
  readonly events: Partial<CardEvent>[] = [];
  readonly kilometresByEpochDay = new Map<EpochDay, number>();
  time: EpochMinute;
  driverIndex = 0;
  /** All driving since the simulation began. */
  drivingMinutes = 0;

  private readonly route: Waypoint[];
  private readonly speedKmPerHour: number;
  private vehicle: Vehicle;
  private openUse: Partial<VehicleUse> | null = null;
  private country: NationCode | null;
  private waypointIndex = 0;
  private minutesOnLeg = 0;

  constructor(startTime: EpochMinute, vehicle: Vehicle, route: Waypoint[], speedKmPerHour: number) {
    this.time = startTime;
    this.vehicle = vehicle;
    this.route = route;
    this.speedKmPerHour = speedKmPerHour;
    this.country = route[0].location[2];
  }

  get isCardInserted(): boolean {
    return this.openUse !== null;
  }

  insertCard(vehicle: Vehicle): void {
    this.vehicle = vehicle;
    this.openUse = {
      firstUseSeconds: this.time * SECONDS_PER_MINUTE,
      odometerBeginKm: Math.round(vehicle.odometerKm),
      registration: vehicle.registration,
      registrationNation: vehicle.registrationNation,
      vin: vehicle.vin,
    };
    this.vehicleUses.push(this.openUse);
  }

  withdrawCard(): void {
    if (this.openUse) {
      this.openUse.lastUseSeconds = this.time * SECONDS_PER_MINUTE - 1;
      this.openUse.odometerEndKm = Math.round(this.vehicle.odometerKm);
    }
    this.openUse = null;
  }

  /** Spends `minutes` without advancing on the route; driving is a manoeuvre in a yard. */
  recordActivity(activity: Activity, minutes: number, flags: ActivityFlags = {}): void {
    this.logActivity(activity, minutes, flags);
    this.advanceTime(minutes, activity === 'driving' ? MANOEUVRE_KM_PER_MINUTE : 0);
  }

  /** Drives on for `maxMinutes`, or until a stop, whose type it then returns. */
  driveRoute(maxMinutes: number): StopType | null {
    const endTime = this.time + maxMinutes;
    let stopType: StopType | null = null;
    while (this.time < endTime && stopType === null) {
      const {kilometres, minutes: legMinutes} = this.getLeg();
      const minutes = Math.min(
        endTime - this.time,
        legMinutes - this.minutesOnLeg,
        POSITION_INTERVAL_MINUTES - (this.drivingMinutes % POSITION_INTERVAL_MINUTES),
      );
      this.logActivity('driving', minutes, {});
      this.minutesOnLeg += minutes;
      this.advanceTime(minutes, kilometres / legMinutes);
      if (this.minutesOnLeg === legMinutes) {
        stopType = this.reachNextWaypoint();
      }
    }
    return stopType;
  }

  /** Moves to the next waypoint, and records a border crossing if the country changes. */
  reachNextWaypoint(): StopType | null {
    this.waypointIndex += 1;
    this.minutesOnLeg = 0;
    const countryLeft = this.country;
    this.country = this.getWaypoint(0).location[2] ?? this.getWaypoint(1).location[2];
    if (this.country !== countryLeft) {
      this.recordPlace('border', countryLeft);
    }
    return this.getWaypoint(0).stopType;
  }

  recordPlace(type: PlaceType, countryLeft: NationCode | null = null): void {
    const from = this.getWaypoint(0).location;
    const to = this.getWaypoint(1).location;
    const progress = this.minutesOnLeg / this.getLeg().minutes;
    this.places.push({
      timeSeconds: this.time * SECONDS_PER_MINUTE,
      type,
      country: this.country,
      countryLeft,
      regionCode: this.country === 'ES' ? (from[3] ?? to[3] ?? null) : null,
      latitude: from[0] + (to[0] - from[0]) * progress,
      longitude: from[1] + (to[1] - from[1]) * progress,
      odometerKm: Math.round(this.vehicle.odometerKm),
    });
  }

  /** Records an event or a fault that ends now. */
  recordEvent(kind: CardEvent['kind'], code: number, durationSeconds: number): void {
    const endSeconds = this.time * SECONDS_PER_MINUTE;
    this.events.push({
      kind,
      code,
      beginSeconds: endSeconds - durationSeconds,
      endSeconds,
      vehicleRegistration: this.vehicle.registration,
    });
  }

  private getWaypoint(lookAhead: number): Waypoint {
    return this.route[(this.waypointIndex + lookAhead) % this.route.length];
  }

  private getLeg(): {kilometres: number; minutes: number} {
    const kilometres = estimateRoadKm(this.getWaypoint(0).location, this.getWaypoint(1).location);
    return {kilometres, minutes: Math.ceil((kilometres / this.speedKmPerHour) * 60)};
  }

  private logActivity(activity: Activity, minutes: number, flags: ActivityFlags): void {
    const {time: startTime, driverIndex} = this;
    const last = this.activities.at(-1);
    if (activity === 'driving' && last?.activity === activity && last.driverIndex === driverIndex) {
      last.minutes += minutes;
    } else if (minutes > 0) {
      this.activities.push({startTime, activity, minutes, flags, driverIndex});
    }
  }

  /** A tachograph closes the distance and the vehicle use of each day at 00:00 UTC. */
  private advanceTime(minutes: number, kilometresPerMinute: number): void {
    const endTime = this.time + minutes;
    while (this.time < endTime) {
      const epochDay = getEpochDay(this.time);
      const midnightTime = (epochDay + 1) * MINUTES_PER_DAY;
      const stepMinutes = Math.min(endTime, midnightTime) - this.time;
      const previousKm = Math.round(this.vehicle.odometerKm);
      this.vehicle.odometerKm += stepMinutes * kilometresPerMinute;
      const dayKm = this.kilometresByEpochDay.get(epochDay) ?? 0;
      const stepKm = Math.round(this.vehicle.odometerKm) - previousKm;
      this.kilometresByEpochDay.set(epochDay, dayKm + stepKm);
      this.time += stepMinutes;
      if (this.time === midnightTime && this.isCardInserted) {
        this.withdrawCard();
        this.insertCard(this.vehicle);
      }
    }
    if (kilometresPerMinute > 0) {
      this.drivingMinutes += minutes;
      if (this.drivingMinutes % POSITION_INTERVAL_MINUTES < minutes) {
        this.recordPlace('position');
      }
    }
  }
}
