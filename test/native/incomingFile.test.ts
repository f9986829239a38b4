import {flushPromises} from './mockFileLibraries';
import {createCacheDirectory} from '../../src/services/native/cacheDirectory';
import {createIncomingFile} from '../../src/services/native/incomingFile';
import {copyFile, listPaths, readFile, storedFiles, unlink} from './fakeFileSystem';

const CONTENT_URI = 'content://provider/document/card%231.ddd';
const INCOMING_PATH = '/app/cache/incoming';
const CONTENT = Uint8Array.of(0x50, 0x4b, 3, 4, 0, 255);

function receiveFile(uri: string, size: number | null) {
  return createIncomingFile({uri, name: 'card.ddd', size}, createCacheDirectory('incoming'));
}

beforeEach(() => {
  storedFiles.set(CONTENT_URI, Buffer.from(CONTENT));
});

test('gives the size and header of a provider file without copying or reading it all', async () => {
  const file = receiveFile(CONTENT_URI, CONTENT.length);
  expect(await file.getSizeBytes()).toBe(6);
  expect(await file.readHeader(4)).toEqual(CONTENT.slice(0, 4));
  expect(copyFile).not.toHaveBeenCalled();
  expect(readFile).not.toHaveBeenCalled();
});

test.each([null, 0, CONTENT.length])('reads a provider file of reported size %s', async size => {
  const file = receiveFile(CONTENT_URI, size);
  expect(await file.getSizeBytes()).toBe(6);
  expect(await file.readBytes()).toEqual(CONTENT);
});

test.each([null, CONTENT.length])('release leaves only the original, for size %s', async size => {
  await receiveFile(CONTENT_URI, size).release();
  expect([...storedFiles.keys()]).toEqual([CONTENT_URI]);
});

test('moves an iOS copy whose name has URI characters to a generated name', async () => {
  storedFiles.set('/app/tmp/Inbox/José #1? 100%.ddd', Buffer.from(CONTENT));
  const file = receiveFile('file:///app/tmp/Inbox/Jos%C3%A9%20%231%3F%20100%25.ddd', 6);
  expect(await file.readBytes()).toEqual(CONTENT);
  expect(listPaths('/app')).toEqual([expect.stringMatching(/incoming\/[0-9a-f-]{36}$/)]);
});

test.each([0, 2])('returns a short header for a file of %i bytes', async sizeBytes => {
  storedFiles.set(CONTENT_URI, Buffer.alloc(sizeBytes));
  expect(await receiveFile(CONTENT_URI, sizeBytes).readHeader(4)).toHaveLength(sizeBytes);
});

test('reports a failed copy from each reader', async () => {
  const file = receiveFile('content://provider/revoked', null);
  await flushPromises();
  await expect(file.getSizeBytes()).rejects.toThrow('ENOENT');
  await expect(file.readHeader(4)).rejects.toThrow('ENOENT');
  await expect(file.readBytes()).rejects.toThrow('ENOENT');
});

test('release deletes a partial copy', async () => {
  copyFile.mockImplementationOnce(async (_uri, path) => {
    storedFiles.set(path, Buffer.alloc(1));
    throw new Error('ENOSPC (No space left on device)');
  });
  await receiveFile(CONTENT_URI, null).release();
  expect(listPaths(INCOMING_PATH)).toEqual([]);
});

test('release resolves if the copy cannot be deleted', async () => {
  const file = receiveFile(CONTENT_URI, null);
  await file.getSizeBytes();
  unlink.mockRejectedValueOnce(new Error('EIO'));
  await expect(file.release()).resolves.toBeUndefined();
});

test('deletes the copies of the previous launch, but not the launch file', async () => {
  storedFiles.set(`${INCOMING_PATH}/leftover`, Buffer.alloc(1));
  const file = receiveFile(CONTENT_URI, null);
  await flushPromises();
  expect(storedFiles.has(`${INCOMING_PATH}/leftover`)).toBe(false);
  expect(await file.readBytes()).toEqual(CONTENT);
});
