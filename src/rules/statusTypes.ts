/** The compliance status, as plain, serialisable data. */
import type {EpochMinute, Period} from '../timeline/types';
import type {Compensation} from './restTypes';

/** What ends a stretch of driving. */
export type DrivingLimit =
  | 'continuousDriving'
  | 'dailyDriving'
  | 'weeklyDriving'
  | 'fortnightDriving'
  | 'dailyRest'
  | 'weeklyRest'
  | 'compensation';

export interface DrivingCounter {
  usedMinutes: number;
  limitMinutes: number;
  /** `limitMinutes - usedMinutes`, at least 0. */
  remainingMinutes: number;
}

/** When the rest that runs at `evaluationTime` reaches each length. A past time is reached. */
export interface RestInProgress {
  startTime: EpochMinute;
  /** 0 for a rest that began at `evaluationTime`. */
  durationMinutes: number;
  fullBreakTime: EpochMinute;
  /** Null if no reduction is left or needed, or if the rest started too late for 9 h. */
  reducedDailyRestTime: EpochMinute | null;
  /** After 11 h, or 9 h for a split rest. Null if the rest started too late to be regular. */
  regularDailyRestTime: EpochMinute | null;
  reducedWeeklyRestTime: EpochMinute;
  regularWeeklyRestTime: EpochMinute;
}

/** True where the input of a value predates the complete data, so that it is an upper bound. */
export interface IncompleteValues {
  drivingAllowed: boolean;
  continuousDriving: boolean;
  /** Daily driving and the latest start of the daily rest. */
  daily: boolean;
  /** Weekly driving and the extensions left. */
  weeklyDriving: boolean;
  fortnightDriving: boolean;
  /** The weekly rest's deadline and length, and the reductions left. */
  weeklyRest: boolean;
  compensation: boolean;
}

/** The outer limits for a driver who starts driving at `evaluationTime`. Instants can be past. */
export interface ComplianceStatus {
  /** The timeline's `dataEndTime`. */
  evaluationTime: EpochMinute;
  /** Driving this long without a break adds no warning. */
  drivingAllowedMinutes: number;
  /** The limit that ends `drivingAllowedMinutes`; on a tie, the one that needs the longer rest. */
  drivingLimit: DrivingLimit;
  /** When resting from now on allows driving again; null unless `drivingAllowedMinutes` is 0. */
  drivingResumeTime: EpochMinute | null;

  /** Driving since the last full break. */
  continuousDriving: DrivingCounter;
  /** Driving since the last daily rest. The limit is 10 h while an extension is available. */
  dailyDriving: DrivingCounter;
  weeklyDriving: DrivingCounter;
  fortnightDriving: DrivingCounter;
  /** The daily driving left without an extension, that is, up to 9 h. */
  regularDailyDrivingRemainingMinutes: number;
  /** 0 to 2. The current period counts once it is over 9 h. */
  extensionsLeftCount: number;
  /** Monday 00:00 UTC of the week that contains `evaluationTime`. */
  weekStartTime: EpochMinute;

  /** 30 after a first part of 15 minutes, otherwise 45. */
  requiredBreakMinutes: number;

  /** The 24 h (crew: 30 h) from the end of the last daily rest. */
  window: Period;
  /** The longer window holds only while the second driver stays. */
  isCrew: boolean;
  /** 540 or 660. */
  requiredDailyRestMinutes: number;
  /** Whether 3 h of a split rest are taken, so that 9 h more use no reduction. */
  hasSplitRestFirstPart: boolean;
  latestDailyRestStartTime: EpochMinute;
  /** The latest start of a rest of 11 h. */
  latestRegularDailyRestStartTime: EpochMinute;
  /** 0 to 3. */
  reductionsLeftCount: number;

  /** 2700 if the last weekly rest was reduced, otherwise 1440. Excludes compensation. */
  requiredWeeklyRestMinutes: number;
  /** The latest start of the next weekly rest. */
  weeklyRestDeadlineTime: EpochMinute;
  /** Not repaid and not past their deadline, oldest first. */
  openCompensations: Compensation[];

  /** Null unless the data ends during a break, a rest or unknown time. */
  restInProgress: RestInProgress | null;
  incomplete: IncompleteValues;
}
