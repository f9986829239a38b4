import {createSampleFiles} from '../../dev/samples/createSampleFiles';
import {deleteAllCardHolders, deleteCardHolder} from '../../src/database/cardHolders';
import {importCardFile} from '../../src/transfer/importCardFile';
import {failAtStatement} from '../support/failingDatabase';
import {createImportContext, dumpDatabase, importCard} from '../support/testDatabase';

const [firstCard, secondCard, crewCard] = createSampleFiles(Date.parse('2026-06-25T12:00:00Z')).map(
  sample => sample.bytes,
);

async function createFilledContext() {
  const context = await createImportContext();
  const {holderId} = await importCard(context, firstCard);
  return {context, holderId, rowsBefore: await dumpDatabase(context.database)};
}

describe('an import', () => {
  it('changes nothing when any one of its statements fails', async () => {
    const {context, rowsBefore} = await createFilledContext();

    for (let index = 0; ; index++) {
      const {database, hasFailed} = failAtStatement(context.database, index);
      const result = await importCardFile({...context, database}, 'crew.ddd', crewCard);
      if (!hasFailed()) {
        expect(result.status).toBe('imported');
        break;
      }
      expect(result).toEqual({status: 'rejected', error: {code: 'databaseFailure'}});
      expect(await dumpDatabase(context.database)).toEqual(rowsBefore);
    }
  });

  it('changes nothing and reports a full disk', async () => {
    const {context, rowsBefore} = await createFilledContext();
    const [{page_count}] = await context.database.query<{page_count: number}>('PRAGMA page_count');
    await context.database.query(`PRAGMA max_page_count = ${page_count + 2}`);

    const result = await importCardFile(context, 'second.ddd', secondCard);

    expect(result).toEqual({status: 'rejected', error: {code: 'storageFull'}});
    expect(await dumpDatabase(context.database)).toEqual(rowsBefore);
  });

  it('stores a file once when two imports of it run at the same time', async () => {
    const context = await createImportContext();

    const results = await Promise.all([1, 2].map(() => importCardFile(context, 'a', firstCard)));

    expect(results.map(result => result.status)).toEqual(['imported', 'duplicate']);
  });
});

describe('a deletion', () => {
  it('removes every row of the holder and no other', async () => {
    const {context, rowsBefore} = await createFilledContext();
    const {holderId} = await importCard(context, crewCard);

    await deleteCardHolder(context.database, holderId);

    expect(await dumpDatabase(context.database)).toEqual(rowsBefore);
  });

  it('of all holders empties every table', async () => {
    const {context} = await createFilledContext();
    await importCard(context, crewCard);

    await deleteAllCardHolders(context.database);

    expect(Object.values(await dumpDatabase(context.database)).flat()).toEqual([]);
  });

  it('changes nothing when the cascade fails in any one table', async () => {
    const {context} = await createFilledContext();
    const {database} = context;
    const {holderId} = await importCard(context, crewCard);
    const rowsBefore = await dumpDatabase(database);

    for (const table of Object.keys(rowsBefore)) {
      await database.query(
        `CREATE TRIGGER failure AFTER DELETE ON ${table} BEGIN SELECT RAISE(ABORT, 'injected'); END`,
      );
      await expect(deleteCardHolder(database, holderId)).rejects.toThrow('injected');
      await expect(deleteAllCardHolders(database)).rejects.toThrow('injected');
      await database.query('DROP TRIGGER failure');
      expect(await dumpDatabase(database)).toEqual(rowsBefore);
    }
  });

  it('that starts during an import waits for it and leaves no orphan rows', async () => {
    const {context, holderId} = await createFilledContext();
    const [laterDownload] = createSampleFiles(Date.parse('2026-06-26T12:00:00Z'));

    await Promise.all([
      importCard(context, laterDownload.bytes),
      deleteCardHolder(context.database, holderId),
    ]);

    expect(Object.values(await dumpDatabase(context.database)).flat()).toEqual([]);
  });
});
