/** The planner's input and schedule, as plain, serialisable data. */
import type {EpochMinute, Period} from '../timeline/types';
import type {DrivingLimit} from './statusTypes';

/** What the driver did since the data end. */
export type AssumedActivity = 'break' | 'work' | 'driving';

/** The driver rests until `startTime`; a `startTime` before the data end means the data end. */
export interface DrivingPlan {
  startTime: EpochMinute;
  drivingMinutes: number;
}

export interface DriveStep {
  kind: 'drive';
  period: Period;
  /** The limit that ends the stint, or `arrival` for the last one. */
  reason: DrivingLimit | 'arrival';
  /** Whether the stint takes the daily driving over 9 h. */
  usesExtension: boolean;
}

export interface RestStep {
  /** `wait` is longer than a break needs to be, or ends with the week, but is no daily rest. */
  kind: 'break' | 'dailyRest' | 'weeklyRest' | 'wait';
  period: Period;
  /** The limit that stopped the driving. */
  reason: DrivingLimit;
  /** The whole rest. For a first step it includes the rest taken before the plan's start. */
  totalRestMinutes: number;
  /** Whether it is a reduced daily rest, or a reduced weekly rest. */
  usesReduction: boolean;
}

export type ScheduleStep = DriveStep | RestStep;

export interface Schedule {
  /** Contiguous, from the plan's start to `arrivalTime`. */
  steps: ScheduleStep[];
  arrivalTime: EpochMinute;
}
