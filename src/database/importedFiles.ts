import {unzlibSync} from 'fflate';
import type {CardDamage, EpochSecond} from '../card/types';
import type {SqlDatabase} from '../services/types';
import type {EpochMinute} from '../timeline/types';
import {readCompressedFile} from './backupFiles';

export interface ImportedFile {
  id: string;
  holderId: string;
  fileName: string;
  sha256: string;
  sizeBytes: number;
  importTime: EpochMinute;
  dayCount: number;
  /** Null if the whole file was read. */
  damage: CardDamage | null;
  /** Both are null if the file holds no day. */
  dataStartTime: EpochMinute | null;
  dataEndTime: EpochMinute | null;
  oldestVehicleSeconds: EpochSecond | null;
  oldestPlaceSeconds: EpochSecond | null;
  oldestPositionSeconds: EpochSecond | null;
}

type ImportedFileRow = Omit<ImportedFile, 'damage'> & {damage: string | null};

async function selectFiles(
  database: SqlDatabase,
  column: 'card_holder_id' | 'sha256',
  value: string,
): Promise<ImportedFile[]> {
  const rows = await database.query<ImportedFileRow>(
    `SELECT id, card_holder_id AS holderId, file_name AS fileName, sha256, size_bytes AS sizeBytes,
      import_time AS importTime, day_count AS dayCount, damage,
      data_start_time AS dataStartTime, data_end_time AS dataEndTime,
      oldest_vehicle_seconds AS oldestVehicleSeconds, oldest_place_seconds AS oldestPlaceSeconds,
      oldest_position_seconds AS oldestPositionSeconds
    FROM imported_files WHERE ${column} = ? ORDER BY import_index`,
    [value],
  );
  return rows.map(row => ({...row, damage: row.damage === null ? null : JSON.parse(row.damage)}));
}

/** In the order of import. */
export function listImportedFiles(
  database: SqlDatabase,
  holderId: string,
): Promise<ImportedFile[]> {
  return selectFiles(database, 'card_holder_id', holderId);
}

export async function findFileBySha256(
  database: SqlDatabase,
  sha256: string,
): Promise<ImportedFile | null> {
  return (await selectFiles(database, 'sha256', sha256)).at(0) ?? null;
}

/** The file byte for byte as it was imported. */
export async function readOriginalFile(database: SqlDatabase, fileId: string): Promise<Uint8Array> {
  return unzlibSync(await readCompressedFile(database, fileId));
}
