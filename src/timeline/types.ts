import type {WordSource} from '../card/activityWord';
import type {
  Activity,
  CardDay,
  CardIdentification,
  CardRecords,
  Slot,
  SpecificCondition,
} from '../card/types';

/** Whole minutes since 1970-01-01 00:00 UTC. Fields of this type end in `Time`. */
export type EpochMinute = number;

/** A calendar date in the display time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

/** The half-open interval [startTime, endTime). */
export interface Period {
  startTime: EpochMinute;
  endTime: EpochMinute;
}

/** Both dates are included. */
export interface DateRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** `gap` is time for which the card holds no record; its activity is `unknown`. */
export type SegmentSource = WordSource | 'gap';

export interface Segment extends Period {
  activity: Activity;
  source: SegmentSource;
  /** Null unless `source` is `tachograph`. */
  slot: Slot | null;
  isCrew: boolean;
}

/** A day as stored: days are kept per card, since one holder can have several cards. */
export interface StoredDay extends CardDay {
  /** Orders the cards of one holder; the newer card has the higher rank. */
  cardRank: number;
}

/** The extent of a card holder's whole history. */
export interface DataBounds {
  /** 00:00 UTC of the oldest day. */
  dataStartTime: EpochMinute;
  /** The time of the last activity word of the newest day. */
  dataEndTime: EpochMinute;
  /** `dataStartTime`, or the end of the latest lost day. */
  completeSinceTime: EpochMinute;
}

/** A card holder's activities in UTC, for all of the history or for a part of it. */
export interface Timeline extends DataBounds {
  /** Contiguous, ascending and not empty in duration. Equal neighbours are joined. */
  segments: Segment[];
  /** Sorted by time. */
  conditions: SpecificCondition[];
  /** The activity that began at `dataEndTime`; null if this part does not include that day. */
  runningActivity: Activity | null;
}

export type RecordKind = 'vehicles' | 'places' | 'positions';

/** What a screen or a report reads about one card holder. Records lie in the requested period. */
export interface History extends Omit<CardRecords, 'conditions'> {
  /** Extends beyond the requested period as far as the rules need. */
  timeline: Timeline;
  /** The distance recorded for each UTC day of `timeline`, by epoch day. */
  distanceKmByEpochDay: Map<number, number>;
  /** The days of `timeline` that no imported file holds, although the card may have been used. */
  lostPeriods: Period[];
  /**
   * The ascending, disjoint periods for which imported files hold each kind of record. A card
   * keeps far fewer days of records than of activities.
   */
  recordCoverage: Record<RecordKind, Period[]>;
}

/** The person behind one or more cards. The card fields describe the newest card. */
export interface CardHolder extends CardIdentification {
  id: string;
  /** The user's own name for this holder. */
  label: string | null;
  generation: 1 | 2;
  version: 1 | 2;
  /** From `dataStartTime` to `dataEndTime`; null if no imported file holds a day. */
  dataPeriod: Period | null;
  lastImportTime: EpochMinute;
}
