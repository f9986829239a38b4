import type {SqlDatabase} from '../../services/types';
import type {EpochMinute} from '../../timeline/types';

export interface BackupOverview {
  holderCount: number;
  fileCount: number;
  /** Files imported after `lastBackupTime`; 0 if that is null. */
  newFileCount: number;
  compressedBytes: number;
}

export async function loadBackupOverview(
  database: SqlDatabase,
  {lastBackupTime}: {lastBackupTime: EpochMinute | null},
): Promise<BackupOverview> {
  const [overview] = await database.query<BackupOverview>(
    `SELECT COUNT(DISTINCT card_holder_id) AS holderCount, COUNT(*) AS fileCount,
      TOTAL(import_time > ?) AS newFileCount, TOTAL(length(zlib_bytes)) AS compressedBytes
    FROM imported_files JOIN original_files ON file_id = id`,
    [lastBackupTime],
  );
  return overview;
}
