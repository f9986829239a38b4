export type DatabaseErrorCode = 'newerDatabase' | 'storageFull' | 'databaseFailure';

export class NewerDatabaseError extends Error {
  constructor(storedVersion: number, supportedVersion: number) {
    super(`Schema version ${storedVersion} is newer than supported version ${supportedVersion}`);
  }
}

/** SQLite errors carry no code on the phone, so a full disk is recognised by its message. */
const STORAGE_FULL_PATTERN = /database or disk is full|disk I\/O error/;

export function getDatabaseErrorCode(error: unknown): DatabaseErrorCode {
  if (error instanceof NewerDatabaseError) {
    return 'newerDatabase';
  }
  return STORAGE_FULL_PATTERN.test(String(error)) ? 'storageFull' : 'databaseFailure';
}
