import {zlibSync} from 'fflate';
import type {DriverCard, EpochSecond, PlaceType} from '../card/types';
import type {SqlCommand, SqlDatabase} from '../services/types';
import {getCoveredPeriod} from '../timeline/buildTimeline';
import {getCardRank, getDriverId} from '../timeline/cardHolder';
import {mergeDays} from '../timeline/mergeDays';
import type {EpochMinute} from '../timeline/types';
import {findCardHolderId} from './cardHolders';
import {createDayCommand, listDayRecords} from './dayRecords';
import {createRecordCommands} from './recordCommands';

export interface CardFile {
  name: string;
  bytes: Uint8Array;
  sha256: string;
  importTime: EpochMinute;
  /** The label that a backup holds for the file's card holder. */
  holderLabel: string | null;
}

export interface StoredCardSummary {
  holderId: string;
  newDayCount: number;
  updatedDayCount: number;
}

interface RowIds {
  holderId: string;
  cardRank: number;
  fileId: string;
}

/** A label that the holder already has is kept. */
export function createLabelCommand(holderId: string, label: string): SqlCommand {
  return {
    sql: 'UPDATE card_holders SET label = ? WHERE id = ? AND label IS NULL',
    parameterRows: [[label, holderId]],
  };
}

function createHolderCommands(card: DriverCard, file: CardFile, ids: RowIds): SqlCommand[] {
  const {issuingNation, cardNumber, surname, firstNames, issueSeconds, expirySeconds} =
    card.identification;
  const {holderId, cardRank} = ids;
  const {generation, version} = card;
  return [
    {
      // A file from a backup keeps its importTime, which can precede the stored times.
      sql: `INSERT INTO card_holders (id, issuing_nation, driver_id, created_time, last_import_time)
        VALUES (?1, ?2, ?3, ?4, ?4) ON CONFLICT (id) DO UPDATE SET
          created_time = MIN(created_time, ?4), last_import_time = MAX(last_import_time, ?4)`,
      parameterRows: [[holderId, issuingNation ?? '', getDriverId(cardNumber), file.importTime]],
    },
    {
      // First-generation equipment downloads a smart card as a first-generation file.
      sql: `INSERT INTO cards (card_holder_id, card_rank, card_number, surname, first_names,
        generation, version, issue_seconds, expiry_seconds) VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
        ON CONFLICT DO UPDATE SET generation = MAX(generation, excluded.generation),
          version = MAX(version, excluded.version)`,
      parameterRows: [
        [
          holderId,
          cardRank,
          cardNumber,
          surname,
          firstNames,
          generation,
          version,
          issueSeconds,
          expirySeconds,
        ],
      ],
    },
  ];
}

function findOldestPlaceSeconds(card: DriverCard, types: PlaceType[]): EpochSecond | null {
  return card.places.find(place => types.includes(place.type))?.timeSeconds ?? null;
}

function createFileCommands(card: DriverCard, file: CardFile, ids: RowIds): SqlCommand[] {
  const dataPeriod = getCoveredPeriod(card.days);
  return [
    {
      sql: `INSERT INTO imported_files (id, card_holder_id, file_name, sha256, size_bytes,
        import_time, previous_download_seconds, day_count, damage, data_start_time, data_end_time,
        oldest_vehicle_seconds, oldest_place_seconds, oldest_position_seconds)
        VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      parameterRows: [
        [
          ids.fileId,
          ids.holderId,
          file.name,
          file.sha256,
          file.bytes.length,
          file.importTime,
          card.previousDownloadSeconds,
          card.days.length,
          card.damage && JSON.stringify(card.damage),
          dataPeriod?.startTime ?? null,
          dataPeriod?.endTime ?? null,
          card.vehicleUses.at(0)?.firstUseSeconds ?? null,
          findOldestPlaceSeconds(card, ['begin', 'end']),
          findOldestPlaceSeconds(card, ['position']),
        ],
      ],
    },
    {
      sql: 'INSERT INTO original_files (file_id, zlib_bytes) VALUES (?, ?)',
      parameterRows: [[ids.fileId, zlibSync(file.bytes, {level: 1})]],
    },
    {
      sql: `UPDATE card_holders SET (data_start_time, data_end_time) = (
        SELECT MIN(data_start_time), MAX(data_end_time) FROM imported_files WHERE card_holder_id = ?1
      ) WHERE id = ?1`,
      parameterRows: [[ids.holderId]],
    },
  ];
}

/** Merges `card` into its holder's history in one transaction. Call it inside `runExclusively`. */
export async function storeCard(
  database: SqlDatabase,
  card: DriverCard,
  file: CardFile,
  createId: () => string,
): Promise<StoredCardSummary> {
  const holderId = (await findCardHolderId(database, card.identification)) ?? createId();
  const cardRank = getCardRank(card.identification.cardNumber);
  const ids = {holderId, cardRank, fileId: createId()};

  const dataPeriod = getCoveredPeriod(card.days);
  const sourceEndTime = dataPeriod?.endTime ?? 0;
  const holderDays = dataPeriod ? await listDayRecords(database, holderId, dataPeriod) : [];
  const cardDays = holderDays.filter(day => day.cardRank === cardRank);
  const {daysToStore, ...dayCounts} = mergeDays(cardDays, card.days, {
    sourceEndTime,
    isSourceDamaged: card.damage !== null,
  });

  await database.executeBatch([
    ...createHolderCommands(card, file, ids),
    ...(file.holderLabel === null ? [] : [createLabelCommand(holderId, file.holderLabel)]),
    ...createFileCommands(card, file, ids),
    createDayCommand(daysToStore, ids),
    ...createRecordCommands(card, {holderId, cardRank, sourceEndTime}),
  ]);
  return {holderId, ...dayCounts};
}
