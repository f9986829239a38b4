import {createHash, randomUUID} from 'node:crypto';
import initSqlJs from 'sql.js';
import {prepareDatabase} from '../../src/database/prepareDatabase';
import type {Crypto, SqlDatabase} from '../../src/services/types';
import {
  importCardFile,
  type ImportContext,
  type ImportSummary,
} from '../../src/transfer/importCardFile';
import {wrapSqlJsDatabase} from './sqlJsDatabase';

export const NODE_CRYPTO: Crypto = {
  computeSha256: bytes => createHash('sha256').update(bytes).digest('hex'),
  createUuid: () => randomUUID(),
};

/** An in-memory database without a schema, or one opened from `bytes`. */
export async function openSqlJsDatabase(bytes?: Uint8Array): Promise<SqlDatabase> {
  const {Database} = await initSqlJs();
  return wrapSqlJsDatabase(new Database(bytes));
}

/** A migrated, empty database with what an import needs. */
export async function createImportContext(now = '2026-06-25T12:00:00Z'): Promise<ImportContext> {
  const database = await openSqlJsDatabase();
  await prepareDatabase(database);
  return {database, crypto: NODE_CRYPTO, clock: {getEpochMilliseconds: () => Date.parse(now)}};
}

/** Imports a file that must be accepted. */
export async function importCard(
  context: ImportContext,
  bytes: Uint8Array,
  name = 'card.ddd',
): Promise<ImportSummary> {
  const result = await importCardFile(context, name, bytes);
  if (!('summary' in result)) {
    throw new Error(`Import of ${name} failed: ${JSON.stringify(result)}`);
  }
  return result.summary;
}

/** Every row of every table, for comparing the database before and after an operation. */
export async function dumpDatabase(database: SqlDatabase): Promise<Record<string, unknown[]>> {
  const tables = await database.query<{name: string}>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const entries = tables.map(async ({name}) => [
    name,
    await database.query(`SELECT * FROM ${name}`),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}
