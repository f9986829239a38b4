/** Runs nitro-sqlite's own JavaScript layer over a mock of its native object. */
import './mockFileLibraries';
import type {AppServices} from '../../src/services/types';
import * as fileSystem from './fakeFileSystem';

const DATABASE_NAME = 'tacholine.sqlite';
const mockNativeSqlite = {
  open: jest.fn(),
  close: jest.fn(),
  executeAsync: jest.fn(),
  executeBatchAsync: jest.fn().mockResolvedValue({rowsAffected: 1}),
};
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: {createHybridObject: () => mockNativeSqlite},
}));

/** Loads the library afresh, because it tracks open databases in module state. */
function createDatabaseOpener(): AppServices['openDatabase'] {
  jest.resetModules();
  jest.doMock('react-native-fs', () => fileSystem);
  return require('../../src/services/native/sqlDatabase').createDatabaseOpener();
}

function failNextOpen(message: string) {
  mockNativeSqlite.open.mockImplementationOnce(() => {
    throw new Error(message);
  });
}

describe('opening', () => {
  test('opens the database in a directory that is excluded from backups', async () => {
    await createDatabaseOpener()();
    expect(fileSystem.mkdir).toHaveBeenCalledWith('/app/documents/database', {
      NSURLIsExcludedFromBackupKey: true,
    });
    expect(mockNativeSqlite.open).toHaveBeenCalledWith(DATABASE_NAME, 'database');
  });

  test('shares one connection between calls', async () => {
    const openDatabase = createDatabaseOpener();
    const [first, second] = await Promise.all([openDatabase(), openDatabase()]);
    expect(second).toBe(first);
    expect(mockNativeSqlite.open).toHaveBeenCalledTimes(1);
  });

  test('replaces a native connection that survived a reload', async () => {
    failNextOpen(`Database ${DATABASE_NAME} is already open. There is already a connection.`);
    await createDatabaseOpener()();
    expect(mockNativeSqlite.close).toHaveBeenCalledWith(DATABASE_NAME);
    expect(mockNativeSqlite.open).toHaveBeenCalledTimes(2);
  });

  test('can be retried after a failure', async () => {
    failNextOpen('unable to open database file');
    const openDatabase = createDatabaseOpener();
    await expect(openDatabase()).rejects.toThrow('unable to open database file');
    await expect(openDatabase()).resolves.toHaveProperty('query');
  });
});

describe('query', () => {
  test('returns BLOB columns as bytes', async () => {
    const database = await createDatabaseOpener()();
    const results = [{id: 1, label: null, content: Uint8Array.of(7, 8).buffer}];
    mockNativeSqlite.executeAsync.mockResolvedValueOnce({results, rowsAffected: 0});
    expect(await database.query('SELECT')).toEqual([
      {id: 1, label: null, content: Uint8Array.of(7, 8)},
    ]);
  });

  test('binds only the bytes of a view', async () => {
    const database = await createDatabaseOpener()();
    mockNativeSqlite.executeAsync.mockResolvedValueOnce({results: [], rowsAffected: 0});
    await database.query('SELECT', [Uint8Array.of(1, 2, 3, 4).subarray(1, 3)]);
    const [, , [blob]] = mockNativeSqlite.executeAsync.mock.calls[0];
    expect(blob).toBeInstanceOf(ArrayBuffer);
    expect(new Uint8Array(blob)).toEqual(Uint8Array.of(2, 3));
  });
});

describe('executeBatch', () => {
  test('runs a command once per row, and once if it has no parameterRows', async () => {
    const database = await createDatabaseOpener()();
    await database.executeBatch([
      {sql: 'CREATE'},
      {sql: 'DELETE', parameterRows: []},
      {
        sql: 'INSERT',
        parameterRows: [
          [1, 'a'],
          [null, Uint8Array.of(1)],
        ],
      },
    ]);
    expect(mockNativeSqlite.executeBatchAsync).toHaveBeenCalledWith(DATABASE_NAME, [
      {query: 'CREATE'},
      {
        query: 'INSERT',
        params: [
          [1, 'a'],
          [null, expect.any(ArrayBuffer)],
        ],
      },
    ]);
  });

  test('skips a batch that expands to no statement', async () => {
    const database = await createDatabaseOpener()();
    await database.executeBatch([{sql: 'INSERT', parameterRows: []}]);
    expect(mockNativeSqlite.executeBatchAsync).not.toHaveBeenCalled();
  });

  test("rejects with SQLite's message and stays usable", async () => {
    const database = await createDatabaseOpener()();
    mockNativeSqlite.executeBatchAsync.mockRejectedValueOnce(new Error('database or disk is full'));
    await expect(database.executeBatch([{sql: 'INSERT'}])).rejects.toThrow('disk is full');
    await expect(database.executeBatch([{sql: 'DELETE'}])).resolves.toBeUndefined();
  });
});
