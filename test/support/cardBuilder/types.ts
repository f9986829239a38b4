import type {
  Activity,
  CardEvent,
  CardIdentification,
  EpochDay,
  EpochSecond,
  Place,
  SpecificCondition,
  VehicleUse,
} from '../../../src/card/types';

export type CardFormat = 'gen1' | 'gen2v1' | 'gen2v2';

export interface ActivityFlags {
  crew?: boolean;
  coDriver?: boolean;
  /** Entered by hand, with the card out. */
  manualEntry?: boolean;
  /** Adds a ferry condition around the activity. */
  ferry?: boolean;
  /** Adds an out-of-scope condition around the activity. */
  outOfScope?: boolean;
}

export type ActivityEntry = readonly [activity: Activity, minutes: number, flags?: ActivityFlags];

/** One day record, written as given. */
export interface DayInput {
  epochDay: EpochDay;
  activityWords: number[];
  distanceKm?: number;
  presenceCounter?: number;
}

/** Records in write order. A record without a time gets the card's `startTime`. */
export interface RecordInputs {
  vehicleUses?: readonly Partial<VehicleUse>[];
  places?: readonly Partial<Place>[];
  events?: readonly Partial<CardEvent>[];
  conditions?: readonly Partial<SpecificCondition>[];
}

/** What can differ between the two applications of a smart card. */
export interface ApplicationInput extends RecordInputs {
  /** Replaces the days that `activities` gives. */
  days?: DayInput[];
  previousDownloadSeconds?: EpochSecond;
}

export interface CardOptions extends ApplicationInput {
  /** Default: `gen2v2`. */
  format?: CardFormat;
  /** Default: Marta Costa, PT, card number PT00000012344201, valid from 2024 to 2029. */
  identification?: Partial<CardIdentification>;
  /** ISO 8601. The time before it on the first day is manually entered rest. */
  startTime?: string;
  /** Consecutive from `startTime`. Default: one lawful shift. */
  activities?: readonly ActivityEntry[];
  /** The further word that ends the last of `activities`. Default: `work`. */
  runningActivity?: Activity;
  runningActivityFlags?: ActivityFlags;
  /** Replaces the distance that each day's driving minutes give. */
  distanceKmByEpochDay?: ReadonlyMap<EpochDay, number>;

  /** Overrides for one application only. */
  generation1?: ApplicationInput;
  generation2?: ApplicationInput;
  /** The offset in the activity buffer at which the first day is written. Default: 0. */
  bufferOffset?: number;
  /** Default: 13776. */
  bufferBytes?: number;
  /** 1 driver (default), 2 workshop, 3 control, 4 company. */
  cardType?: number;
  /** The code page of the names. Default: the first one that has all of a name's characters. */
  codePage?: number;
  /** Starts the file with `76 06`, as a download through a vehicle unit does. */
  hasVehicleUnitPrefix?: boolean;
}

export interface Block {
  fileId: number;
  appendix: number;
  value: Uint8Array;
}
