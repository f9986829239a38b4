/** Merges the vehicle uses, places, events and conditions of a card's two applications. */
import type {
  CardEvent,
  CardRecords,
  EpochSecond,
  Place,
  SpecificCondition,
  VehicleUse,
} from './types';

interface RecordKind<T> {
  getSeconds: (record: T) => EpochSecond;
  /** The natural key, equal for the two applications' copies of a record. */
  getKey: (record: T) => string | number;
  /** Completes the second generation's copy with what only the first generation's holds. */
  completeRecord?: (record: T, generation1Record: T) => void;
}

const VEHICLE_USES: RecordKind<VehicleUse> = {
  getSeconds: use => use.firstUseSeconds,
  getKey: use => use.firstUseSeconds,
  completeRecord: (use, generation1Use) => {
    if (use.lastUseSeconds === null && generation1Use.lastUseSeconds !== null) {
      use.lastUseSeconds = generation1Use.lastUseSeconds;
      use.odometerEndKm = generation1Use.odometerEndKm;
    }
  },
};

const PLACES: RecordKind<Place> = {
  getSeconds: place => place.timeSeconds,
  getKey: place => place.timeSeconds + place.type + place.country,
};

const EVENTS: RecordKind<CardEvent> = {
  getSeconds: event => event.beginSeconds,
  getKey: event => event.beginSeconds + event.kind + event.code,
};

const CONDITIONS: RecordKind<SpecificCondition> = {
  getSeconds: condition => condition.timeSeconds,
  // The first generation's instant and the second generation's begin record the same crossing.
  getKey: ({timeSeconds, type}) => timeSeconds + (type === 'ferryInstant' ? 'ferryBegin' : type),
};

/** Sets the `occurrenceIndex` of each record, and returns the records grouped by key. */
function indexOccurrences<T extends {occurrenceIndex: number}>(
  records: T[],
  {getKey}: RecordKind<T>,
): Map<string | number, T[]> {
  const recordsByKey = new Map<string | number, T[]>();
  for (const record of records) {
    const key = getKey(record);
    const group = recordsByKey.get(key);
    if (group) {
      record.occurrenceIndex = group.length;
      group.push(record);
    } else {
      recordsByKey.set(key, [record]);
    }
  }
  return recordsByKey;
}

function mergeLists<T extends {occurrenceIndex: number}>(
  generation1Records: T[],
  generation2Records: T[],
  kind: RecordKind<T>,
): T[] {
  const {getKey, getSeconds, completeRecord} = kind;
  indexOccurrences(generation1Records, kind);
  const generation2RecordsByKey = indexOccurrences(generation2Records, kind);
  const unmatchedRecords: T[] = [];
  for (const record of generation1Records) {
    const match = generation2RecordsByKey.get(getKey(record))?.[record.occurrenceIndex];
    if (match) {
      completeRecord?.(match, record);
    } else {
      unmatchedRecords.push(record);
    }
  }
  return unmatchedRecords.concat(generation2Records).sort((a, b) => getSeconds(a) - getSeconds(b));
}

/**
 * The union of both applications' records, sorted by time. Of two copies it keeps that of
 * `generation2`, which adds the VIN or the position. It updates the records in place.
 */
export function mergeRecords(generation1: CardRecords, generation2: CardRecords): CardRecords {
  return {
    vehicleUses: mergeLists(generation1.vehicleUses, generation2.vehicleUses, VEHICLE_USES),
    places: mergeLists(generation1.places, generation2.places, PLACES),
    events: mergeLists(generation1.events, generation2.events, EVENTS),
    conditions: mergeLists(generation1.conditions, generation2.conditions, CONDITIONS),
  };
}
