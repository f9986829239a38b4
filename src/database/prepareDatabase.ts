import type {SqlDatabase} from '../services/types';
import {NewerDatabaseError} from './errors';
import {MIGRATIONS} from './migrations';

/**
 * Configures a newly opened connection and applies the pending migrations, each in one
 * transaction. A database of a newer schema version is rejected before anything is written.
 */
export async function prepareDatabase(
  database: SqlDatabase,
  migrations = MIGRATIONS,
): Promise<void> {
  const [{user_version: storedVersion}] = await database.query<{user_version: number}>(
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new NewerDatabaseError(storedVersion, migrations.length);
  }
  // SQLite ignores foreign_keys inside a transaction, so these run outside the batches.
  await database.query('PRAGMA foreign_keys = ON');
  await database.query('PRAGMA secure_delete = ON');
  for (let version = storedVersion; version < migrations.length; version++) {
    const statements = [...migrations[version], `PRAGMA user_version = ${version + 1}`];
    await database.executeBatch(statements.map(sql => ({sql})));
  }
}
