import {SECONDS_PER_DAY} from '../card/primitives';
import type {CardEvent, EpochDay, Place, SpecificCondition, VehicleUse} from '../card/types';
import type {SqlDatabase, SqlValue} from '../services/types';
import {SECONDS_PER_MINUTE} from '../timeline/time';
import type {Period} from '../timeline/types';

/** Each query takes the holder as ?1 and the half-open period, in seconds, as ?2 and ?3. */
function getParameters(holderId: string, {startTime, endTime}: Period): SqlValue[] {
  return [holderId, startTime * SECONDS_PER_MINUTE, endTime * SECONDS_PER_MINUTE];
}

/** The uses that overlap `period`. A record covers one UTC day at most, so an open one ends there. */
export function listVehicleUses(
  database: SqlDatabase,
  holderId: string,
  period: Period,
): Promise<VehicleUse[]> {
  return database.query(
    `SELECT first_use_seconds AS firstUseSeconds, last_use_seconds AS lastUseSeconds,
      odometer_begin_km AS odometerBeginKm, odometer_end_km AS odometerEndKm, registration,
      registration_nation AS registrationNation, vin, occurrence_index AS occurrenceIndex
    FROM vehicle_uses
    WHERE card_holder_id = ?1 AND first_use_seconds < ?3 AND (first_use_seconds >= ?2 OR ?2 <
      COALESCE(last_use_seconds, (first_use_seconds / ${SECONDS_PER_DAY} + 1) * ${SECONDS_PER_DAY}))
    ORDER BY first_use_seconds, card_rank, occurrence_index`,
    getParameters(holderId, period),
  );
}

/** The UTC days in `period` on which a vehicle use with a distance began. */
export async function listDrivenEpochDays(
  database: SqlDatabase,
  holderId: string,
  period: Period,
): Promise<Set<EpochDay>> {
  const rows = await database.query<{epochDay: EpochDay}>(
    `SELECT DISTINCT first_use_seconds / ${SECONDS_PER_DAY} AS epochDay FROM vehicle_uses
    WHERE card_holder_id = ?1 AND first_use_seconds >= ?2 AND first_use_seconds < ?3
      AND odometer_end_km > odometer_begin_km`,
    getParameters(holderId, period),
  );
  return new Set(rows.map(row => row.epochDay));
}

export function listPlaces(
  database: SqlDatabase,
  holderId: string,
  period: Period,
): Promise<Place[]> {
  return database.query(
    `SELECT time_seconds AS timeSeconds, type, NULLIF(country, '') AS country,
      country_left AS countryLeft, region_code AS regionCode, latitude, longitude,
      odometer_km AS odometerKm, occurrence_index AS occurrenceIndex
    FROM places WHERE card_holder_id = ?1 AND time_seconds >= ?2 AND time_seconds < ?3
    ORDER BY time_seconds, card_rank, write_index, type`,
    getParameters(holderId, period),
  );
}

/** The events and faults that begin in `period`. */
export function listEvents(
  database: SqlDatabase,
  holderId: string,
  period: Period,
): Promise<CardEvent[]> {
  return database.query(
    `SELECT kind, code, begin_seconds AS beginSeconds, end_seconds AS endSeconds,
      vehicle_registration AS vehicleRegistration, occurrence_index AS occurrenceIndex
    FROM card_events WHERE card_holder_id = ?1 AND begin_seconds >= ?2 AND begin_seconds < ?3
    ORDER BY begin_seconds, card_rank, kind, code, occurrence_index`,
    getParameters(holderId, period),
  );
}

/** Every condition before the end of `period`: one that began earlier can still be in force. */
export function listConditions(
  database: SqlDatabase,
  holderId: string,
  period: Period,
): Promise<SpecificCondition[]> {
  return database.query(
    `SELECT time_seconds AS timeSeconds, type, occurrence_index AS occurrenceIndex
    FROM specific_conditions WHERE card_holder_id = ? AND time_seconds < ?
    ORDER BY time_seconds, card_rank, write_index, type`,
    [holderId, period.endTime * SECONDS_PER_MINUTE],
  );
}
