import {flushPromises} from './mockFileLibraries';
import {Linking} from 'react-native';
import {createCacheDirectory} from '../../src/services/native/cacheDirectory';
import {createFileInbox} from '../../src/services/native/fileInbox';
import type {FileInbox, IncomingFile} from '../../src/services/types';
import {storedFiles} from './fakeFileSystem';

function createInboxUrl(id: string, ...names: string[]) {
  const files = names.map(name => ({uri: `content://mail/${encodeURIComponent(name)}`, name}));
  return `tacholine://inbox?${encodeURIComponent(JSON.stringify({id, files}))}`;
}

function launchWithUrl(url: string | null) {
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  return createFileInbox(createCacheDirectory('incoming'));
}

function emitUrl(url: string) {
  const [, handler] = jest.mocked(Linking.addEventListener).mock.calls[0];
  handler({url});
}

async function subscribeTo(inbox: FileInbox) {
  const deliveries: IncomingFile[][] = [];
  const unsubscribe = inbox.subscribe(files => deliveries.push(files));
  await flushPromises();
  const getNames = () => deliveries.map(files => files.map(file => file.name));
  return {deliveries, getNames, unsubscribe};
}

test('delivers the launch file only once', async () => {
  const url = createInboxUrl('1', 'a.ddd');
  const inbox = launchWithUrl(url);
  const first = await subscribeTo(inbox);
  first.unsubscribe();
  emitUrl(url);
  const second = await subscribeTo(inbox);
  expect(first.getNames()).toEqual([['a.ddd']]);
  expect(second.getNames()).toEqual([]);
});

test('delivers several shared files together while the app is running', async () => {
  const {getNames} = await subscribeTo(launchWithUrl(null));
  emitUrl(createInboxUrl('1', 'a #1?.ddd', '100%.zip'));
  expect(getNames()).toEqual([['a #1?.ddd', '100%.zip']]);
});

test('delivers a file again if the user opens it again', async () => {
  const {getNames} = await subscribeTo(launchWithUrl(createInboxUrl('1', 'a.ddd')));
  emitUrl(createInboxUrl('2', 'a.ddd'));
  expect(getNames()).toEqual([['a.ddd'], ['a.ddd']]);
});

test('delivers the launch file of a new activity in the same runtime', async () => {
  const inbox = launchWithUrl(null);
  (await subscribeTo(inbox)).unsubscribe();
  jest.mocked(Linking.getInitialURL).mockResolvedValue(createInboxUrl('1', 'a.ddd'));
  expect((await subscribeTo(inbox)).getNames()).toEqual([['a.ddd']]);
});

test('holds a file for the next subscriber', async () => {
  const inbox = launchWithUrl(null);
  const first = await subscribeTo(inbox);
  first.unsubscribe();
  emitUrl(createInboxUrl('1', 'a.ddd'));
  expect((await subscribeTo(inbox)).getNames()).toEqual([['a.ddd']]);
  expect(first.getNames()).toEqual([]);
});

test('copies the launch file before its grant expires', async () => {
  storedFiles.set('content://mail/a.ddd', Buffer.of(1, 2));
  const inbox = launchWithUrl(createInboxUrl('1', 'a.ddd'));
  await flushPromises();
  storedFiles.delete('content://mail/a.ddd');
  const {deliveries} = await subscribeTo(inbox);
  expect(await deliveries[0][0].readBytes()).toEqual(Uint8Array.of(1, 2));
});

test('delivers a file that could not be copied, and rejects when it is read', async () => {
  const {deliveries} = await subscribeTo(launchWithUrl(createInboxUrl('1', 'missing.ddd')));
  await expect(deliveries[0][0].getSizeBytes()).rejects.toThrow('ENOENT');
});

test('ignores a URL that is not a delivery', async () => {
  expect((await subscribeTo(launchWithUrl('file:///app/other'))).deliveries).toEqual([]);
});

test('keeps listening if the launch URL cannot be read', async () => {
  jest.mocked(Linking.getInitialURL).mockRejectedValue(new Error('Could not get the initial URL'));
  const {getNames} = await subscribeTo(createFileInbox(createCacheDirectory('incoming')));
  emitUrl(createInboxUrl('1', 'a.ddd'));
  expect(getNames()).toEqual([['a.ddd']]);
});
