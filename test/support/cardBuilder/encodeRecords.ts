/** Encoders for the record files, with the capacities of real cards. */
import type {
  CardEvent,
  CardRecords,
  ConditionType,
  EpochSecond,
  NationCode,
  Place,
  PlaceType,
  SpecificCondition,
  VehicleUse,
} from '../../../src/card/types';
import {
  encodeCodePageText,
  encodeCoordinate,
  encodeInteger,
  encodeNation,
  encodeOdometer,
  encodeText,
  encodeTime,
} from './encodeFields';
import type {RecordInputs} from './types';

const DEFAULT_REGISTRATION = 'AA-12-BB';
const DEFAULT_NATION = 'PT';
const GNSS_ACCURACY = 10;
const AUTHENTICATED = 1;

const CODE_BY_CONDITION: Record<ConditionType, number> = {
  outOfScopeBegin: 1,
  outOfScopeEnd: 2,
  ferryInstant: 3,
  ferryBegin: 3,
  ferryEnd: 4,
};
const LOAD_OPERATIONS: PlaceType[] = ['load', 'unload', 'loadUnload'];

/** Fills in the fields that `inputs` leave out; `defaultSeconds` is the time of such a record. */
export function completeRecords(inputs: RecordInputs, defaultSeconds: EpochSecond): CardRecords {
  return {
    vehicleUses: (inputs.vehicleUses ?? []).map(use => ({
      firstUseSeconds: defaultSeconds,
      lastUseSeconds: null,
      odometerBeginKm: 100_000,
      odometerEndKm: null,
      registration: DEFAULT_REGISTRATION,
      registrationNation: DEFAULT_NATION,
      vin: 'XLRTEH4300G000001',
      occurrenceIndex: 0,
      ...use,
    })),
    places: (inputs.places ?? []).map(place => ({
      timeSeconds: defaultSeconds,
      type: 'begin',
      country: DEFAULT_NATION,
      countryLeft: null,
      regionCode: null,
      latitude: null,
      longitude: null,
      odometerKm: null,
      occurrenceIndex: 0,
      ...place,
    })),
    events: (inputs.events ?? []).map(event => ({
      kind: 'event',
      code: event.kind === 'fault' ? 0x35 : 0x08,
      beginSeconds: defaultSeconds,
      endSeconds: null,
      vehicleRegistration: DEFAULT_REGISTRATION,
      occurrenceIndex: 0,
      ...event,
    })),
    conditions: (inputs.conditions ?? []).map(condition => ({
      timeSeconds: defaultSeconds,
      type: 'ferryBegin',
      occurrenceIndex: 0,
      ...condition,
    })),
  };
}

type FileShape = [pointerBytes: number, recordBytes: number, slotCount: number];

/** Writes `records` cyclically, so that only the newest `slotCount` of them remain. */
function encodeRecordFile<T>(
  records: T[],
  [pointerBytes, recordBytes, slotCount]: FileShape,
  encodeRecord: (record: T) => number[],
): Uint8Array {
  const file = new Uint8Array(pointerBytes + recordBytes * slotCount);
  if (pointerBytes > 0) {
    file.set(encodeInteger(Math.max(0, records.length - 1) % slotCount, pointerBytes));
  }
  for (let index = Math.max(0, records.length - slotCount); index < records.length; index++) {
    // A first-generation record is the beginning of the second generation's.
    const bytes = encodeRecord(records[index]).slice(0, recordBytes);
    file.set(bytes, pointerBytes + (index % slotCount) * recordBytes);
  }
  return file;
}

function encodeRegistration(nation: NationCode | null, registration: string | null): number[] {
  return [encodeNation(nation), ...encodeCodePageText(registration ?? '', 14)];
}

function encodeGnssPlace({timeSeconds, latitude, longitude}: Place): number[] {
  return [
    ...encodeTime(timeSeconds),
    GNSS_ACCURACY,
    ...encodeCoordinate(latitude),
    ...encodeCoordinate(longitude),
  ];
}

function filterPlaces(places: Place[], types: PlaceType[]): Place[] {
  return places.filter(place => types.includes(place.type));
}

export function encodeVehicleUses(uses: VehicleUse[], generation: 1 | 2): Uint8Array {
  return encodeRecordFile(uses, [2, generation === 1 ? 31 : 48, 200], use => [
    ...encodeOdometer(use.odometerBeginKm),
    ...encodeOdometer(use.odometerEndKm),
    ...encodeTime(use.firstUseSeconds),
    ...encodeTime(use.lastUseSeconds),
    ...encodeRegistration(use.registrationNation, use.registration),
    ...encodeInteger(0, 2),
    ...encodeText(use.vin ?? '', 17),
  ]);
}

export function encodeEvents(
  events: CardEvent[],
  kind: CardEvent['kind'],
  generation: 1 | 2,
): Uint8Array {
  const eventSlotCount = generation === 1 ? 72 : 132;
  const records = events.filter(event => event.kind === kind);
  return encodeRecordFile(records, [0, 24, kind === 'fault' ? 48 : eventSlotCount], event => [
    event.code,
    ...encodeTime(event.beginSeconds),
    ...encodeTime(event.endSeconds),
    ...encodeRegistration(DEFAULT_NATION, event.vehicleRegistration),
  ]);
}

export function encodeWorkPeriodPlaces(places: Place[], generation: 1 | 2): Uint8Array {
  const shape: FileShape = generation === 1 ? [1, 10, 112] : [2, 21, 112];
  return encodeRecordFile(filterPlaces(places, ['begin', 'end']), shape, place => [
    ...encodeTime(place.timeSeconds),
    place.type === 'begin' ? 0 : 1,
    encodeNation(place.country),
    place.regionCode ?? 0,
    ...encodeOdometer(place.odometerKm),
    ...encodeGnssPlace(place),
  ]);
}

export function encodePositions(places: Place[]): Uint8Array {
  return encodeRecordFile(filterPlaces(places, ['position']), [2, 18, 336], place => [
    ...encodeTime(place.timeSeconds),
    ...encodeGnssPlace(place),
    ...encodeOdometer(place.odometerKm),
  ]);
}

export function encodeBorderCrossings(places: Place[]): Uint8Array {
  return encodeRecordFile(filterPlaces(places, ['border']), [2, 17, 1120], place => [
    encodeNation(place.countryLeft),
    encodeNation(place.country),
    ...encodeGnssPlace(place),
    AUTHENTICATED,
    ...encodeOdometer(place.odometerKm),
  ]);
}

export function encodeLoadOperations(places: Place[]): Uint8Array {
  return encodeRecordFile(filterPlaces(places, LOAD_OPERATIONS), [2, 20, 1624], place => [
    ...encodeTime(place.timeSeconds),
    LOAD_OPERATIONS.indexOf(place.type) + 1,
    ...encodeGnssPlace(place),
    AUTHENTICATED,
    ...encodeOdometer(place.odometerKm),
  ]);
}

/** The first generation has no record for the end of a crossing. */
export function encodeConditions(conditions: SpecificCondition[], generation: 1 | 2): Uint8Array {
  const records = conditions.filter(({type}) => generation === 2 || type !== 'ferryEnd');
  return encodeRecordFile(records, generation === 1 ? [0, 5, 56] : [2, 5, 112], condition => [
    ...encodeTime(condition.timeSeconds),
    CODE_BY_CONDITION[condition.type],
  ]);
}
