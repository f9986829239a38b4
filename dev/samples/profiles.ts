/** How each sample driver works. */
import {MINUTES_PER_DAY, MINUTES_PER_HOUR} from '../../src/timeline/time';
import {CREW_ROUTE, INTERNATIONAL_ROUTE, REGIONAL_ROUTE, type Waypoint} from './routes';
import type {Rota} from './schedule';
import type {Infringement, ShiftStyle} from './shifts';
import type {Vehicle} from './Tachograph';

export interface DriverProfile {
  seed: number;
  isCrew: boolean;
  route: Waypoint[];
  speedKmPerHour: number;
  rota: Rota;
  style: ShiftStyle;
  vehicles: Vehicle[];
  isCardOutAtNight: boolean;
  /** The share of the periods with the card out that the driver enters as rest. */
  manualEntryPercent: number;
  /** The share of the shifts with an event or a fault. */
  eventPercent: number;
  /** Counted back from the last weekly rest: 1 is the shift before it. */
  infringementByShiftsAgo: Partial<Record<number, Infringement>>;
}

const WEEKDAY_ROTA: Rota = {shiftsPerWeek: 5, cycleMinutes: MINUTES_PER_DAY};

export const INTERNATIONAL_PROFILE: DriverProfile = {
  seed: 1,
  isCrew: false,
  route: INTERNATIONAL_ROUTE,
  speedKmPerHour: 79,
  rota: WEEKDAY_ROTA,
  style: {drivingMinutes: [425, 520], manoeuvreCount: [1, 3]},
  vehicles: [
    {
      registration: 'BC-47-TL',
      registrationNation: 'PT',
      vin: 'YV2RT40A5RB000471',
      odometerKm: 184_230,
    },
    {
      registration: 'AX-09-RM',
      registrationNation: 'PT',
      vin: 'XLRTEH4300G000918',
      odometerKm: 412_870,
    },
  ],
  isCardOutAtNight: false,
  manualEntryPercent: 88,
  eventPercent: 6,
  infringementByShiftsAgo: {2: 'lateBreak', 6: 'shortDailyRest', 9: 'longDailyDriving'},
};

export const REGIONAL_PROFILE: DriverProfile = {
  seed: 2,
  isCrew: false,
  route: REGIONAL_ROUTE,
  speedKmPerHour: 61,
  rota: WEEKDAY_ROTA,
  style: {drivingMinutes: [250, 400], manoeuvreCount: [1, 2]},
  vehicles: [
    {registration: 'PO 4L782', registrationNation: 'PL', vin: null, odometerKm: 538_410},
    {registration: 'PZ 915KC', registrationNation: 'PL', vin: null, odometerKm: 671_055},
  ],
  isCardOutAtNight: true,
  manualEntryPercent: 60,
  eventPercent: 4,
  infringementByShiftsAgo: {},
};

export const CREW_PROFILE: DriverProfile = {
  seed: 3,
  isCrew: true,
  route: CREW_ROUTE,
  speedKmPerHour: 78,
  rota: {shiftsPerWeek: 4, cycleMinutes: 30 * MINUTES_PER_HOUR},
  style: {drivingMinutes: [410, 500], manoeuvreCount: [1, 2]},
  vehicles: [
    {
      registration: 'AR 27 TLN',
      registrationNation: 'RO',
      vin: 'W1T96340310000627',
      odometerKm: 296_540,
    },
  ],
  isCardOutAtNight: false,
  manualEntryPercent: 100,
  eventPercent: 8,
  infringementByShiftsAgo: {},
};
