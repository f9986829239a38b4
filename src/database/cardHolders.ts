import type {CardIdentification} from '../card/types';
import type {SqlCommand, SqlDatabase} from '../services/types';
import {getDriverId} from '../timeline/cardHolder';
import type {CardHolder, EpochMinute} from '../timeline/types';
import {runExclusively} from './writeLock';

interface CardHolderRow extends Omit<CardHolder, 'dataPeriod'> {
  startTime: EpochMinute | null;
  endTime: EpochMinute | null;
}

const SELECT_HOLDERS = `
  SELECT id, label, NULLIF(issuing_nation, '') AS issuingNation,
    last_import_time AS lastImportTime, data_start_time AS startTime, data_end_time AS endTime,
    card_number AS cardNumber, surname, first_names AS firstNames, generation, version,
    issue_seconds AS issueSeconds, expiry_seconds AS expirySeconds
  FROM card_holders JOIN cards ON card_holder_id = id
    AND card_rank = (SELECT MAX(card_rank) FROM cards WHERE card_holder_id = id)`;

function convertRow({startTime, endTime, ...holder}: CardHolderRow): CardHolder {
  const dataPeriod = startTime === null || endTime === null ? null : {startTime, endTime};
  return {...holder, dataPeriod};
}

export async function listCardHolders(database: SqlDatabase): Promise<CardHolder[]> {
  const rows = await database.query<CardHolderRow>(
    `${SELECT_HOLDERS} ORDER BY surname COLLATE NOCASE, first_names COLLATE NOCASE, driver_id`,
  );
  return rows.map(convertRow);
}

export async function findCardHolder(
  database: SqlDatabase,
  holderId: string,
): Promise<CardHolder | null> {
  const rows = await database.query<CardHolderRow>(`${SELECT_HOLDERS} WHERE id = ?`, [holderId]);
  return rows.map(convertRow).at(0) ?? null;
}

/** The id of the holder of this card, or of an earlier or later card of the same driver. */
export async function findCardHolderId(
  database: SqlDatabase,
  {issuingNation, cardNumber}: Pick<CardIdentification, 'issuingNation' | 'cardNumber'>,
): Promise<string | null> {
  const rows = await database.query<{id: string}>(
    'SELECT id FROM card_holders WHERE issuing_nation = ? AND driver_id = ?',
    [issuingNation ?? '', getDriverId(cardNumber)],
  );
  return rows.at(0)?.id ?? null;
}

function executeWrite(database: SqlDatabase, command: SqlCommand): Promise<void> {
  return runExclusively(database, () => database.executeBatch([command]));
}

/** A blank `label` restores the name on the card. */
export function renameCardHolder(
  database: SqlDatabase,
  {holderId, label}: {holderId: string; label: string},
): Promise<void> {
  return executeWrite(database, {
    sql: 'UPDATE card_holders SET label = ? WHERE id = ?',
    parameterRows: [[label.trim() || null, holderId]],
  });
}

/** Foreign keys cascade to every row and original file of the holder. */
export function deleteCardHolder(database: SqlDatabase, holderId: string): Promise<void> {
  return executeWrite(database, {
    sql: 'DELETE FROM card_holders WHERE id = ?',
    parameterRows: [[holderId]],
  });
}

export function deleteAllCardHolders(database: SqlDatabase): Promise<void> {
  return executeWrite(database, {sql: 'DELETE FROM card_holders'});
}
