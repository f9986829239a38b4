/** Seconds since 1970-01-01 00:00 UTC. Fields of this type end in `Seconds`. */
export type EpochSecond = number;

/** Days since 1970-01-01 UTC. */
export type EpochDay = number;

/** ISO 3166 alpha-2 code, or `EC`, `EUR` (rest of Europe) or `WLD` (rest of the world). */
export type NationCode = string;

/** `unknown` is time with the card out of the tachograph and no manual entry. */
export type Activity = 'driving' | 'work' | 'availability' | 'break' | 'unknown';

export type Slot = 'driver' | 'coDriver';

export interface CardIdentification {
  /** 16 characters: 14 identify the driver, then the replacement and the renewal index. */
  cardNumber: string;
  issuingNation: NationCode | null;
  surname: string;
  firstNames: string;
  issueSeconds: EpochSecond | null;
  expirySeconds: EpochSecond | null;
}

/** One UTC day of the activity buffer. */
export interface CardDay {
  epochDay: EpochDay;
  presenceCounter: number;
  distanceKm: number;
  /** Activity words (see activityWord.ts) with strictly ascending minutes below 1440. */
  activityWords: number[];
  /** 1440, or the minute of the last word on the day that the download cut short. */
  endMinute: number;
  /** Minutes before `endMinute` whose activity is not `unknown`. */
  knownMinutes: number;
}

interface CardRecord {
  /** Counts, from 0, the records of one application that have the same natural key. */
  occurrenceIndex: number;
}

/** Natural key: `firstUseSeconds`. */
export interface VehicleUse extends CardRecord {
  firstUseSeconds: EpochSecond;
  /** Null while the record is open. */
  lastUseSeconds: EpochSecond | null;
  odometerBeginKm: number | null;
  odometerEndKm: number | null;
  registration: string;
  registrationNation: NationCode | null;
  vin: string | null;
}

export type PlaceType = 'begin' | 'end' | 'border' | 'load' | 'unload' | 'loadUnload' | 'position';

/** Natural key: `timeSeconds`, `type` and `country`. */
export interface Place extends CardRecord {
  timeSeconds: EpochSecond;
  type: PlaceType;
  /** For a border crossing, the country entered. Null for positions and load operations. */
  country: NationCode | null;
  /** Set for border crossings only. */
  countryLeft: NationCode | null;
  /** Spanish region code; null if none is recorded. */
  regionCode: number | null;
  /** Decimal degrees. Both coordinates are set, or both are null. */
  latitude: number | null;
  longitude: number | null;
  odometerKm: number | null;
}

/** Natural key: `kind`, `code` and `beginSeconds`. */
export interface CardEvent extends CardRecord {
  kind: 'event' | 'fault';
  code: number;
  beginSeconds: EpochSecond;
  endSeconds: EpochSecond | null;
  vehicleRegistration: string | null;
}

/** `ferryInstant` is the first generation's crossing record, which has no end. */
export type ConditionType =
  'outOfScopeBegin' | 'outOfScopeEnd' | 'ferryInstant' | 'ferryBegin' | 'ferryEnd';

/** Natural key: `timeSeconds` and `type`. */
export interface SpecificCondition extends CardRecord {
  timeSeconds: EpochSecond;
  type: ConditionType;
}

/** A part of the card that a partial file lacks, wholly or in part. */
export type MissingPart = 'activities' | 'vehicles' | 'places' | 'events' | 'conditions';

/** Why a file could be read only in part. */
export type DamageCause = 'truncatedFile' | 'corruptRecord' | 'implausibleDate';

export interface CardDamage {
  causes: DamageCause[];
  /** Empty if the damage affects only signatures or files that are not decoded. */
  missingParts: MissingPart[];
}

/** Each record list is sorted by time; records with equal times keep their write order. */
export interface CardRecords {
  vehicleUses: VehicleUse[];
  places: Place[];
  events: CardEvent[];
  conditions: SpecificCondition[];
}

/** The contents of one download, with both applications of a smart card merged. */
export interface DriverCard extends CardRecords {
  generation: 1 | 2;
  /** 2 for a second-generation card of version 2, otherwise 1. */
  version: 1 | 2;
  identification: CardIdentification;
  /** The time of the download before this one, if the card recorded it. */
  previousDownloadSeconds: EpochSecond | null;
  /** Ascending and unique by `epochDay`. The last day ends at its last activity word. */
  days: CardDay[];
  /** Null if the whole file was read. */
  damage: CardDamage | null;
}

/** `joinedDownloads` is several card files that were concatenated. */
export type ForeignFileKind =
  'vehicleUnit' | 'workshopCard' | 'controlCard' | 'companyCard' | 'joinedDownloads' | 'other';

export type CardError =
  | {code: 'notDriverCard'; fileKind: ForeignFileKind}
  | {code: 'corruptFile'}
  | {code: 'fileTooLarge'};

export type ParseResult = {card: DriverCard; error?: never} | {card?: never; error: CardError};
