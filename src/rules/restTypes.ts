/** Classified rests, legal weeks and the evaluation of a period, as plain, serialisable data. */
import type {EpochMinute, Period} from '../timeline/types';
import type {RuleNotice, RuleWarning} from './warningTypes';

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
