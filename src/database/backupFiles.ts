import type {SqlDatabase} from '../services/types';
import type {EpochMinute} from '../timeline/types';

export interface BackupFile {
  id: string;
  importIndex: number;
  holderId: string;
  holderLabel: string | null;
  name: string;
  sha256: string;
  importTime: EpochMinute;
  /** The length of what `readCompressedFile` returns. */
  compressedBytes: number;
}

/** The files of all holders, in the order of import. */
export function listBackupFiles(database: SqlDatabase): Promise<BackupFile[]> {
  return database.query<BackupFile>(
    `SELECT imported_files.id, import_index AS importIndex, card_holder_id AS holderId,
      label AS holderLabel, file_name AS name, sha256, import_time AS importTime,
      length(zlib_bytes) AS compressedBytes
    FROM imported_files JOIN card_holders ON card_holders.id = card_holder_id
      JOIN original_files ON file_id = imported_files.id
    ORDER BY import_index`,
  );
}

/** The original file as the zlib stream in which it is stored. */
export async function readCompressedFile(
  database: SqlDatabase,
  fileId: string,
): Promise<Uint8Array> {
  const [row] = await database.query<{zlibBytes: Uint8Array}>(
    'SELECT zlib_bytes AS zlibBytes FROM original_files WHERE file_id = ?',
    [fileId],
  );
  if (!row) {
    throw new Error(`No original file is stored for fileId ${fileId}`);
  }
  return row.zlibBytes;
}
