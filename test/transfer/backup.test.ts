import {strToU8, unzipSync, zipSync} from 'fflate';
import {MAX_CARD_FILE_BYTES} from '../../src/card/limits';
import {listBackupFiles} from '../../src/database/backupFiles';
import {listCardHolders, renameCardHolder} from '../../src/database/cardHolders';
import type {SqlCommand, SqlDatabase} from '../../src/services/types';
import {createBackup} from '../../src/transfer/backup/createBackup';
import {MANIFEST_FILE_NAME} from '../../src/transfer/backup/manifest';
import type {ImportContext} from '../../src/transfer/importCardFile';
import {MAX_ARCHIVE_BYTES} from '../../src/transfer/limits';
import {createImportContext, dumpDatabase, importCard, NODE_CRYPTO} from '../support/testDatabase';
import {
  buildDriverFile,
  buildTruncatedFile,
  createNoise,
  importBytes,
  listOutcomes,
} from './fixtures';

const RESTORE_TIME = '2026-09-01T08:00:00Z';
const LABEL = 'Łukasz "night" 🚚';
const CARD = buildDriverFile(1, {vehicleUses: [{}], places: [{}], events: [{}], conditions: [{}]});

async function createParts({database}: ImportContext): Promise<Uint8Array[]> {
  const parts: Uint8Array[] = [];
  const exportStore = {
    async writeFile(name: string, mimeType: string, content: string | Uint8Array) {
      parts.push(content as Uint8Array);
      return {path: name, name, mimeType};
    },
    deleteAll: async () => {},
  };
  await createBackup({database, exportStore}, {createPartName: number => `${number}.zip`});
  return parts;
}

/** The holder of the first file has LABEL. All files have the same name. */
async function createHistory(files: Uint8Array[]): Promise<ImportContext> {
  const context = await createImportContext();
  const holderIds = [];
  for (const bytes of files) {
    holderIds.push((await importCard(context, bytes, '../Müller #1.TGD')).holderId);
  }
  await renameCardHolder(context.database, {holderId: holderIds[0], label: LABEL});
  return context;
}

async function restoreParts(parts: Uint8Array[]): Promise<ImportContext> {
  const context = await createImportContext(RESTORE_TIME);
  for (const part of parts) {
    await importBytes(part, context);
  }
  return context;
}

/** Every row as sorted text, with natural keys in place of the generated ids. */
async function dumpContent({database}: ImportContext): Promise<string[]> {
  const keys = await database.query<{id: string; key: string}>(
    'SELECT id, driver_id AS key FROM card_holders UNION SELECT id, sha256 FROM imported_files',
  );
  const keyById = new Map(keys.map(({id, key}) => [id, key]));
  function replaceValue(column: string, value: unknown) {
    if (value instanceof Uint8Array) {
      return NODE_CRYPTO.computeSha256(value);
    }
    return column === 'import_index' ? undefined : (keyById.get(value as string) ?? value);
  }
  const rows = Object.values(await dumpDatabase(database)).flat();
  return rows.map(row => JSON.stringify(row, replaceValue)).sort();
}

async function listLabels({database}: ImportContext) {
  return (await listCardHolders(database)).map(holder => holder.label);
}

describe('backup and restore', () => {
  const files = [
    CARD,
    buildTruncatedFile(2),
    buildDriverFile(1, {startTime: '2026-05-04T06:00:00Z'}),
  ];

  it('restores every row: days, records, labels, names, import times and original bytes', async () => {
    const original = await createHistory(files);

    const restored = await restoreParts(await createParts(original));

    expect(await dumpContent(restored)).toEqual(await dumpContent(original));
  });

  it('restores the order of import', async () => {
    const {database} = await restoreParts(await createParts(await createHistory(files)));

    const hashes = (await listBackupFiles(database)).map(file => file.sha256);
    expect(hashes).toEqual(files.map(NODE_CRYPTO.computeSha256));
  });

  it('writes a standard archive with the original bytes under portable names', async () => {
    const [part] = await createParts(await createHistory([CARD]));

    expect(unzipSync(part)).toEqual({
      [MANIFEST_FILE_NAME]: expect.any(Uint8Array),
      '0001_Muller-1.ddd': CARD,
    });
  });

  it('splits a large history into parts that restore it in reverse order', async () => {
    const largeFiles = Array.from({length: 9}, (_, index) => {
      const bytes = createNoise(MAX_CARD_FILE_BYTES, index);
      bytes.set(buildDriverFile(index));
      return bytes;
    });
    const original = await createHistory(largeFiles);

    const parts = await createParts(original);

    expect(parts.map(part => part.length <= MAX_ARCHIVE_BYTES)).toEqual([true, true]);
    expect(await dumpContent(await restoreParts(parts.reverse()))).toEqual(
      await dumpContent(original),
    );
  });

  it('keeps a label that was set after the backup', async () => {
    const context = await createHistory([CARD]);
    const [part] = await createParts(context);
    const [{id}] = await listCardHolders(context.database);
    await renameCardHolder(context.database, {holderId: id, label: 'Day shift'});

    await importBytes(part, context);

    expect(await listLabels(context)).toEqual(['Day shift']);
  });

  it('restores the label of a holder whose file is already imported', async () => {
    const [part] = await createParts(await createHistory([CARD]));
    const context = await restoreParts([CARD]);

    await importBytes(part, context);

    expect(await listLabels(context)).toEqual([LABEL]);
  });

  it('leaves the database unchanged whichever statement of a restore fails', async () => {
    const [part] = await createParts(await createHistory([CARD]));
    const probe = await createImportContext();
    const batchSpy = jest.spyOn(probe.database, 'executeBatch');
    await importBytes(part, probe);
    const context = await restoreParts([buildDriverFile(1, {format: 'gen1'})]);
    const initialRows = await dumpDatabase(context.database);
    const failingCommand: SqlCommand = {sql: 'INSERT INTO missing_table VALUES (1)'};
    expect(batchSpy).toHaveBeenCalledTimes(1);

    for (const failingIndex of batchSpy.mock.calls[0][0].keys()) {
      const database: SqlDatabase = {
        query: context.database.query,
        executeBatch: commands =>
          context.database.executeBatch(
            commands.map((command, index) => (index === failingIndex ? failingCommand : command)),
          ),
      };
      expect(listOutcomes(await importBytes(part, {...context, database}))).toEqual([
        'databaseFailure',
      ]);
      expect(await dumpDatabase(context.database)).toEqual(initialRows);
    }
  });
});

describe('an untrusted manifest', () => {
  const record = {
    sha256: NODE_CRYPTO.computeSha256(CARD),
    name: 'a',
    importTime: 0,
    holderLabel: null,
  };

  function buildBackup(manifest: string): Uint8Array {
    return zipSync({[MANIFEST_FILE_NAME]: strToU8(manifest), 'card.ddd': CARD});
  }

  function encodeRecord(fields: object): string {
    return JSON.stringify({version: 1, files: [{...record, ...fields}]});
  }

  it.each([
    ['unreadableManifest', '{"version":1,'],
    ['unreadableManifest', 'null'],
    ['unreadableManifest', '{"version":1,"files":[null]}'],
    ['unreadableManifest', encodeRecord({holderLabel: {}})],
    ['unreadableManifest', encodeRecord({importTime: -1})],
    ['newerManifest', '{"version":2}'],
  ])('reports %s and still imports the card file (case %#)', async (code, manifest) => {
    expect(listOutcomes(await importBytes(buildBackup(manifest)))).toEqual([code, 'imported']);
  });

  it('limits an import time to the current time', async () => {
    const {database} = await restoreParts([buildBackup(encodeRecord({importTime: 2 ** 50}))]);

    expect(await listBackupFiles(database)).toMatchObject([
      {importTime: Date.parse(RESTORE_TIME) / 60_000},
    ]);
  });

  it('ignores a blank label', async () => {
    const context = await restoreParts([buildBackup(encodeRecord({holderLabel: '  '}))]);

    expect(await listLabels(context)).toEqual([null]);
  });
});
