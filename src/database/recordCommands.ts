/**
 * Every download repeats most records of the previous one, so records are upserted by natural key.
 * The outcome does not depend on the order of import: a closed record beats an open one, then the
 * later download wins, and a field that only the second generation records is never cleared.
 */
import type {CardEvent, CardRecords, Place, SpecificCondition, VehicleUse} from '../card/types';
import type {SqlCommand} from '../services/types';
import type {EpochMinute} from '../timeline/types';

export interface RecordSource {
  holderId: string;
  cardRank: number;
  sourceEndTime: EpochMinute;
}

/** For each record, the number of earlier records that have the same time. */
function getWriteIndexes(records: {timeSeconds: number}[]): number[] {
  let writeIndex = 0;
  return records.map((record, index) => {
    writeIndex = records[index - 1]?.timeSeconds === record.timeSeconds ? writeIndex + 1 : 0;
    return writeIndex;
  });
}

function createVehicleCommands(uses: VehicleUse[], source: RecordSource): SqlCommand[] {
  const {holderId, cardRank, sourceEndTime} = source;
  const upsert: SqlCommand = {
    sql: `INSERT INTO vehicle_uses (card_holder_id, card_rank, source_end_time, first_use_seconds,
      occurrence_index, last_use_seconds, odometer_begin_km, odometer_end_km, registration,
      registration_nation) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
      ON CONFLICT DO UPDATE SET source_end_time = excluded.source_end_time,
        last_use_seconds = excluded.last_use_seconds,
        odometer_begin_km = excluded.odometer_begin_km, odometer_end_km = excluded.odometer_end_km,
        registration = excluded.registration, registration_nation = excluded.registration_nation
      WHERE (excluded.last_use_seconds IS NOT NULL, excluded.source_end_time)
        >= (last_use_seconds IS NOT NULL, source_end_time)`,
    parameterRows: uses.map(use => [
      holderId,
      cardRank,
      sourceEndTime,
      use.firstUseSeconds,
      use.occurrenceIndex,
      use.lastUseSeconds,
      use.odometerBeginKm,
      use.odometerEndKm,
      use.registration,
      use.registrationNation,
    ]),
  };
  const updateVin: SqlCommand = {
    sql: `UPDATE vehicle_uses SET vin = ?
      WHERE card_holder_id = ? AND card_rank = ? AND first_use_seconds = ? AND occurrence_index = ?`,
    parameterRows: uses
      .filter(use => use.vin !== null)
      .map(use => [use.vin, holderId, cardRank, use.firstUseSeconds, use.occurrenceIndex]),
  };
  return [upsert, updateVin];
}

function createPlaceCommand(places: Place[], {holderId, cardRank}: RecordSource): SqlCommand {
  const writeIndexes = getWriteIndexes(places);
  return {
    sql: `INSERT INTO places (card_holder_id, card_rank, time_seconds, type, country,
      occurrence_index, write_index, country_left, region_code, latitude, longitude, odometer_km)
      VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
      ON CONFLICT DO UPDATE SET write_index = MAX(write_index, excluded.write_index),
        latitude = COALESCE(latitude, excluded.latitude),
        longitude = COALESCE(longitude, excluded.longitude)`,
    parameterRows: places.map((place, index) => [
      holderId,
      cardRank,
      place.timeSeconds,
      place.type,
      place.country ?? '',
      place.occurrenceIndex,
      writeIndexes[index],
      place.countryLeft,
      place.regionCode,
      place.latitude,
      place.longitude,
      place.odometerKm,
    ]),
  };
}

function createEventCommand(events: CardEvent[], source: RecordSource): SqlCommand {
  return {
    sql: `INSERT INTO card_events (card_holder_id, card_rank, source_end_time, begin_seconds, kind,
      code, occurrence_index, end_seconds, vehicle_registration) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
      ON CONFLICT DO UPDATE SET source_end_time = excluded.source_end_time,
        end_seconds = excluded.end_seconds, vehicle_registration = excluded.vehicle_registration
      WHERE (excluded.end_seconds IS NOT NULL, excluded.source_end_time)
        >= (end_seconds IS NOT NULL, source_end_time)`,
    parameterRows: events.map(event => [
      source.holderId,
      source.cardRank,
      source.sourceEndTime,
      event.beginSeconds,
      event.kind,
      event.code,
      event.occurrenceIndex,
      event.endSeconds,
      event.vehicleRegistration,
    ]),
  };
}

function createConditionCommand(conditions: SpecificCondition[], source: RecordSource): SqlCommand {
  const writeIndexes = getWriteIndexes(conditions);
  return {
    sql: `INSERT INTO specific_conditions (card_holder_id, card_rank, time_seconds, type,
      occurrence_index, write_index) VALUES (?, ?, ?, ?, ?, ?)
      ON CONFLICT DO UPDATE SET write_index = MAX(write_index, excluded.write_index)`,
    parameterRows: conditions.map((condition, index) => [
      source.holderId,
      source.cardRank,
      condition.timeSeconds,
      condition.type,
      condition.occurrenceIndex,
      writeIndexes[index],
    ]),
  };
}

export function createRecordCommands(records: CardRecords, source: RecordSource): SqlCommand[] {
  return [
    ...createVehicleCommands(records.vehicleUses, source),
    createPlaceCommand(records.places, source),
    createEventCommand(records.events, source),
    createConditionCommand(records.conditions, source),
  ];
}
