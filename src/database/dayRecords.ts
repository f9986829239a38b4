import type {CardDay} from '../card/types';
import type {SqlCommand, SqlDatabase} from '../services/types';
import type {DayCopy} from '../timeline/mergeDays';
import {getEpochDay} from '../timeline/time';
import type {Period, StoredDay} from '../timeline/types';

export type DayRecord = StoredDay & DayCopy;

type DayRecordRow = Omit<DayRecord, 'activityWords' | 'isSourceDamaged'> & {
  activityWords: string;
  isSourceDamaged: 0 | 1;
};

/** The days of all of a holder's cards that `period` touches, its end included, by date. */
export async function listDayRecords(
  database: SqlDatabase,
  holderId: string,
  period: Period,
): Promise<DayRecord[]> {
  const rows = await database.query<DayRecordRow>(
    `SELECT epoch_day AS epochDay, card_rank AS cardRank, presence_counter AS presenceCounter,
      distance_km AS distanceKm, activity_words AS activityWords, end_minute AS endMinute,
      known_minutes AS knownMinutes, data_end_time AS sourceEndTime,
      damage IS NOT NULL AS isSourceDamaged
    FROM day_records JOIN imported_files ON imported_files.id = source_file_id
    WHERE day_records.card_holder_id = ? AND epoch_day BETWEEN ? AND ?
    ORDER BY epoch_day, card_rank`,
    [holderId, getEpochDay(period.startTime), getEpochDay(period.endTime)],
  );
  return rows.map(row => ({
    ...row,
    activityWords: JSON.parse(row.activityWords),
    isSourceDamaged: row.isSourceDamaged === 1,
  }));
}

export function createDayCommand(
  days: CardDay[],
  {holderId, cardRank, fileId}: {holderId: string; cardRank: number; fileId: string},
): SqlCommand {
  return {
    sql: `INSERT OR REPLACE INTO day_records (card_holder_id, card_rank, source_file_id, epoch_day,
      presence_counter, distance_km, activity_words, end_minute, known_minutes)
      VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    parameterRows: days.map(day => [
      holderId,
      cardRank,
      fileId,
      day.epochDay,
      day.presenceCounter,
      day.distanceKm,
      JSON.stringify(day.activityWords),
      day.endMinute,
      day.knownMinutes,
    ]),
  };
}
