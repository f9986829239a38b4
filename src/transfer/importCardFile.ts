import {parseCardFile} from '../card/parseCardFile';
import type {CardError, DriverCard} from '../card/types';
import {getDatabaseErrorCode, type DatabaseErrorCode} from '../database/errors';
import {findFileBySha256} from '../database/importedFiles';
import {createLabelCommand, storeCard, type StoredCardSummary} from '../database/storeCard';
import {runExclusively} from '../database/writeLock';
import type {AppServices, SqlDatabase} from '../services/types';
import {getCoveredPeriod} from '../timeline/buildTimeline';
import {convertMillisecondsToTime} from '../timeline/time';
import type {EpochMinute, Period} from '../timeline/types';
import type {BackupRecord} from './backup/manifest';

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
  backupRecords: readonly BackupRecord[],
): Promise<CardImportResult> {
  const {card, error} = parseCardFile(bytes);
  if (error) {
    return {status: 'rejected', error};
  }
  const sha256 = crypto.computeSha256(bytes);
  const backupRecord = backupRecords.find(record => record.sha256 === sha256);
  const holderLabel = backupRecord?.holderLabel ?? null;
  const duplicate = await findFileBySha256(database, sha256);
  if (duplicate) {
    if (holderLabel !== null) {
      await database.executeBatch([createLabelCommand(duplicate.holderId, holderLabel)]);
    }
    return {status: 'duplicate', holderId: duplicate.holderId, importTime: duplicate.importTime};
  }

  const currentTime = convertMillisecondsToTime(clock.getEpochMilliseconds());
  const importTime = Math.min(backupRecord?.importTime ?? currentTime, currentTime);
  const stored = await storeCard(
    database,
    card,
    {name: backupRecord?.name ?? name, bytes, sha256, importTime, holderLabel},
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

/**
 * Imports one card file in one transaction. It never rejects: a failure changes nothing. If one of
 * `backupRecords` has the file's SHA-256, it supplies the name, the import time and the label.
 */
export async function importCardFile(
  context: ImportContext,
  name: string,
  bytes: Uint8Array,
  backupRecords: readonly BackupRecord[] = [],
): Promise<CardImportResult> {
  try {
    return await runExclusively(context.database, () =>
      importExclusively(context, name, bytes, backupRecords),
    );
  } catch (error) {
    return {status: 'rejected', error: {code: getDatabaseErrorCode(error)}};
  }
}
