/** Warnings and notices, as plain, serialisable data. */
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
