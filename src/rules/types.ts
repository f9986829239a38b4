/** The public results of the rules engine. All of them are plain, serialisable data. */
import type {EpochMinute, Period} from '../timeline/types';

/** The categories of Regulation 2016/403, Annex I. */
export type Seriousness = 'minor' | 'serious' | 'verySerious' | 'mostSerious';

/** `period` runs from the first to the last driving minute between two full breaks. */
export interface ContinuousDrivingDetails {
  rule: 'continuousDriving';
  /** The longest break inside `period`; 0 if there was none. */
  longestBreakMinutes: number;
  /** The first break of at least 15 minutes, after which 30 minutes would have been enough. */
  firstBreakPart: Period | null;
}

/** `period` runs from the end of one daily rest to the start of the next. */
export interface DailyDrivingDetails {
  rule: 'dailyDriving';
  /** Earlier periods over 9 h in the same week. From 2 on, the limit is 9 h and not 10 h. */
  earlierExtensionCount: number;
}

/** `period` is the UTC week. */
export interface WeeklyDrivingDetails {
  rule: 'weeklyDriving';
}

/** `period` is the two UTC weeks. */
export interface FortnightDrivingDetails {
  rule: 'fortnightDriving';
  firstWeekMinutes: number;
  secondWeekMinutes: number;
}

/** `period` is the window of 24 h (crew: 30 h), and `actualMinutes` the part of `rest` in it. */
export interface DailyRestDetails {
  rule: 'dailyRest';
  /** `tooShort`: under 9 h in the window. `noReductionLeft`: 9 h or more, but 11 h were due. */
  cause: 'tooShort' | 'noReductionLeft';
  /** The rest with the most minutes in the window, not cut to it; null if none is recorded. */
  rest: Period | null;
  /** Whether `rest` lasted beyond the window, so that it started too late. */
  isRestCutByWindow: boolean;
  isCrew: boolean;
  /** Reduced daily rests since the last weekly rest, before this window. */
  earlierReductionCount: number;
}

/** `period` runs from the end of one weekly rest to the start of the next. */
export interface WeeklyRestLateDetails {
  rule: 'weeklyRestLate';
  /** Six 24-hour periods after the start of `period`. */
  dueTime: EpochMinute;
}

/** `period` is the two UTC weeks. */
export interface WeeklyRestShortDetails {
  rule: 'weeklyRestShort';
  /**
   * `noRegularRest`: two or more weekly rests, all reduced; the derogation for international goods
   * transport may apply. `missingRest`: fewer than two weekly rests.
   */
  cause: 'noRegularRest' | 'missingRest';
  /** The weekly rests that count for the two weeks. */
  weeklyRests: Period[];
  /** The rest that gives `actualMinutes`; null if there is none. */
  longestRest: Period | null;
}

/**
 * `period` runs from the start of the reduced rest to the deadline. `limitMinutes` is the time
 * owed, and `actualMinutes` the most that one later rest could repay.
 */
export interface WeeklyRestCompensationDetails {
  rule: 'weeklyRestCompensation';
  reducedRest: Period;
  reducedRestMinutes: number;
  deadlineTime: EpochMinute;
}

export type WarningDetails =
  | ContinuousDrivingDetails
  | DailyDrivingDetails
  | WeeklyDrivingDetails
  | FortnightDrivingDetails
  | DailyRestDetails
  | WeeklyRestLateDetails
  | WeeklyRestShortDetails
  | WeeklyRestCompensationDetails;

export type RuleName = WarningDetails['rule'];

export interface WarningBase {
  /** The rule and the start of `period`; it stays the same when later data arrives. */
  id: string;
  /** What the rule measured. It can extend beyond the data. */
  period: Period;
  /** The minute that decides which day shows the warning; always inside the data. */
  occurrenceTime: EpochMinute;
  /** The time past the limit, inside the data; null for a rule that has no such time. */
  excessPeriod: Period | null;
  actualMinutes: number;
  limitMinutes: number;
  seriousness: Seriousness;
  /** The provision of Regulation (EC) 561/2006 without a prefix, such as `6(1)`. */
  article: string;
  /** Whether `actualMinutes` assumes rest outside the data, so that it can become worse. */
  isProvisional: boolean;
  /** Unknown time inside `period`, which the rules count as rest. */
  unknownMinutes: number;
}

/** A possible infringement. Narrow it by `rule` to read the details. */
export type RuleWarning = WarningBase & WarningDetails;

export type NoticeKind = 'break' | 'dailyRest' | 'weeklyRest';

/** A required break or rest that is long enough only because unknown time counts as rest. */
export interface RuleNotice {
  id: string;
  kind: NoticeKind;
  /** The break or rest; of a longer rest, its first four weeks. */
  period: Period;
  /** The first unknown minute of `period`. */
  occurrenceTime: EpochMinute;
  unknownMinutes: number;
}

/** `insufficient`: less than 9 h lay inside the window. */
export type DailyRestKind = 'regular' | 'split' | 'reduced' | 'insufficient';

export type WeeklyRestKind = 'regular' | 'reduced';

/** The time that a reduced weekly rest owes. */
export interface Compensation {
  reducedRest: Period;
  owedMinutes: number;
  /** The end of the third week after the week in which the reduced rest ended. */
  deadlineTime: EpochMinute;
  /** One week earlier if the reduced rest lies across Monday 00:00 UTC, else `deadlineTime`. */
  safeDeadlineTime: EpochMinute;
  /** The end of the rest that repaid it; null if none has. */
  settledTime: EpochMinute | null;
}

/** A daily or weekly rest. One that is in progress is classified by its length so far. */
export interface ClassifiedRest {
  period: Period;
  /** Excludes the interruptions of a ferry rest. */
  durationMinutes: number;
  unknownMinutes: number;
  /** How the rest counts for its window. A weekly rest is also the daily rest of its window. */
  dailyKind: DailyRestKind;
  /** Null for a rest under 24 h. If set, it is the better label. */
  weeklyKind: WeeklyRestKind | null;
  /** Whether the rules are met without this weekly rest; it then owes no compensation. */
  isAdditional: boolean;
  /** The 24 h (crew: 30 h) in which the rest was due; null if `isStartCut`. */
  window: Period | null;
  minutesInWindow: number;
  /** For `dailyKind` `reduced`, its number since the last weekly rest, from 1; otherwise null. */
  reductionNumber: number | null;
  /** For `dailyKind` `split`, the earlier part of at least 3 h; otherwise null. */
  firstPart: Period | null;
  isCrew: boolean;
  /** Whether a ferry or train crossing interrupted the rest. The bunk or cabin is assumed. */
  isFerry: boolean;
  /** Whether the rest was still running at `dataEndTime`. */
  isInProgress: boolean;
  /** Whether it began before the data, or over 8 weeks before the requested period. */
  isStartCut: boolean;
  /** Whether it is in progress, or ends over 5 weeks after the requested period. */
  isEndCut: boolean;
  compensation: Compensation | null;
}

/** Each list is in time order. */
export interface PeriodEvaluation {
  warnings: RuleWarning[];
  notices: RuleNotice[];
  rests: ClassifiedRest[];
}

export interface LegalWeek {
  /** Monday 00:00 UTC to the next Monday 00:00 UTC. */
  period: Period;
  /** Excludes driving that is out of scope. */
  drivingMinutes: number;
  /** The driving of this week and the previous one. */
  fortnightDrivingMinutes: number;
}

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
