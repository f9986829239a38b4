import './mockFileLibraries';
import {createCacheDirectory} from '../../src/services/native/cacheDirectory';
import {createExportStore} from '../../src/services/native/exportStore';
import {listPaths, storedFiles, writeFile} from './fakeFileSystem';

const EXPORT_PATH = '/app/cache/exports';

function createStore() {
  return createExportStore(createCacheDirectory('exports'));
}

test('writes text as UTF-8', async () => {
  const file = await createStore().writeFile('a.csv', 'text/csv', '\uFEFFŁódź');
  expect(file).toEqual({path: `${EXPORT_PATH}/a.csv`, name: 'a.csv', mimeType: 'text/csv'});
  expect(storedFiles.get(file.path)).toEqual(Buffer.from('\uFEFFŁódź', 'utf8'));
});

test('replaces a file of the same name', async () => {
  const store = createStore();
  await store.writeFile('a.zip', 'application/zip', Uint8Array.of(1, 2, 3));
  const {path} = await store.writeFile('a.zip', 'application/zip', Uint8Array.of(0, 255));
  expect(storedFiles.get(path)).toEqual(Buffer.of(0, 255));
});

test('deletes the exports of the previous launch', async () => {
  storedFiles.set(`${EXPORT_PATH}/old.csv`, Buffer.alloc(1));
  const {path} = await createStore().writeFile('new.csv', 'text/csv', 'x');
  expect(listPaths(EXPORT_PATH)).toEqual([path]);
});

test('deletes every export and can write again', async () => {
  const store = createStore();
  await store.writeFile('a.csv', 'text/csv', 'x');
  await store.deleteAll();
  const {path} = await store.writeFile('b.csv', 'text/csv', 'x');
  expect(listPaths(EXPORT_PATH)).toEqual([path]);
});

test('deleteAll resolves if nothing was exported', async () => {
  await expect(createStore().deleteAll()).resolves.toBeUndefined();
});

test('rejects if the disk is full', async () => {
  writeFile.mockRejectedValueOnce(new Error('write failed: ENOSPC (No space left on device)'));
  await expect(createStore().writeFile('a.csv', 'text/csv', 'x')).rejects.toThrow('ENOSPC');
});
