import {parseCardFile} from '../card/parseCardFile';
import type {CardError, DriverCard} from '../card/types';
import {getDatabaseErrorCode, type DatabaseErrorCode} from '../database/errors';
import {findFileBySha256} from '../database/importedFiles';
import {storeCard, type StoredCardSummary} from '../database/storeCard';
import {runExclusively} from '../database/writeLock';
import type {AppServices, SqlDatabase} from '../services/types';
import {getCoveredPeriod} from '../timeline/buildTimeline';
import {convertMillisecondsToTime} from '../timeline/time';
import type {EpochMinute, Period} from '../timeline/types';

export interface ImportContext extends Pick<AppServices, 'crypto' | 'clock'> {
  database: SqlDatabase;
}

export interface ImportSummary
  extends
    StoredCardSummary,
    Pick<DriverCard, 'identification' | 'generation' | 'version' | 'damage'> {
  dayCount: number;
  dataPeriod: Period | null;
}

export type CardImportResult =
  | {status: 'imported' | 'partial'; summary: ImportSummary}
  | {status: 'duplicate'; holderId: string; importTime: EpochMinute}
  | {status: 'rejected'; error: CardError | {code: DatabaseErrorCode}};

async function importExclusively(
  {database, crypto, clock}: ImportContext,
  name: string,
  bytes: Uint8Array,
): Promise<CardImportResult> {
  const {card, error} = parseCardFile(bytes);
  if (error) {
    return {status: 'rejected', error};
  }
  const sha256 = crypto.computeSha256(bytes);
  const duplicate = await findFileBySha256(database, sha256);
  if (duplicate) {
    return {status: 'duplicate', holderId: duplicate.holderId, importTime: duplicate.importTime};
  }

  const importTime = convertMillisecondsToTime(clock.getEpochMilliseconds());
  const stored = await storeCard(
    database,
    card,
    {name, bytes, sha256, importTime},
    crypto.createUuid,
  );
  const {identification, generation, version, damage, days} = card;
  return {
    status: damage ? 'partial' : 'imported',
    summary: {
      ...stored,
      identification,
      generation,
      version,
      damage,
      dayCount: days.length,
      dataPeriod: getCoveredPeriod(days),
    },
  };
}

/** Imports one card file in one transaction. It never rejects: a failure changes nothing. */
export async function importCardFile(
  context: ImportContext,
  name: string,
  bytes: Uint8Array,
): Promise<CardImportResult> {
  try {
    return await runExclusively(context.database, () => importExclusively(context, name, bytes));
  } catch (error) {
    return {status: 'rejected', error: {code: getDatabaseErrorCode(error)}};
  }
}
