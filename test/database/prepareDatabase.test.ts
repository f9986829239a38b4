import {NewerDatabaseError} from '../../src/database/errors';
import {MIGRATIONS} from '../../src/database/migrations';
import {prepareDatabase} from '../../src/database/prepareDatabase';
import type {SqlDatabase} from '../../src/services/types';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import {
  createImportContext,
  dumpDatabase,
  importCard,
  openSqlJsDatabase,
} from '../support/testDatabase';

async function readSchemaVersion(database: SqlDatabase) {
  const [row] = await database.query<{user_version: number}>('PRAGMA user_version');
  return row.user_version;
}

describe('prepareDatabase', () => {
  it('migrates an empty database to the current schema version', async () => {
    const database = await openSqlJsDatabase();

    await prepareDatabase(database);

    expect(await readSchemaVersion(database)).toBe(MIGRATIONS.length);
  });

  it('applies only the pending migration and keeps the stored rows', async () => {
    const context = await createImportContext();
    await importCard(context, buildCardFile());
    const rowsBefore = await dumpDatabase(context.database);

    await prepareDatabase(context.database, [...MIGRATIONS, ['CREATE TABLE notes (text)']]);

    expect(await dumpDatabase(context.database)).toEqual({...rowsBefore, notes: []});
  });

  it('rolls back a migration that fails', async () => {
    const {database} = await createImportContext();

    const migration = ['CREATE TABLE notes (text)', 'SELECT * FROM missing_table'];
    await expect(prepareDatabase(database, [...MIGRATIONS, migration])).rejects.toThrow();

    expect(await readSchemaVersion(database)).toBe(MIGRATIONS.length);
    expect(await dumpDatabase(database)).not.toHaveProperty('notes');
  });

  it('rejects a newer schema version without changing it', async () => {
    const database = await openSqlJsDatabase();
    await database.query('PRAGMA user_version = 99');

    await expect(prepareDatabase(database)).rejects.toThrow(NewerDatabaseError);

    expect(await readSchemaVersion(database)).toBe(99);
    expect(await dumpDatabase(database)).toEqual({});
  });
});
