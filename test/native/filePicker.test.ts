import './mockFileLibraries';
import {createCacheDirectory} from '../../src/services/native/cacheDirectory';
import {createFilePicker} from '../../src/services/native/filePicker';
import {CANCELLATION, pick} from './fakeDocumentPicker';
import {storedFiles} from './fakeFileSystem';

jest.mock('@react-native-documents/picker', () => require('./fakeDocumentPicker'));

function pickFiles() {
  return createFilePicker(createCacheDirectory('incoming')).pickFiles();
}

test('returns every selected file, with or without metadata', async () => {
  storedFiles.set('content://provider/2', Buffer.alloc(5));
  pick.mockResolvedValueOnce([
    {uri: 'content://provider/1', name: 'a.ddd', size: 3, type: null, error: null},
    {uri: 'content://provider/2', name: null, size: null, type: null, error: 'No metadata'},
  ]);
  const files = await pickFiles();
  expect(pick).toHaveBeenCalledWith({type: ['*/*'], allowMultiSelection: true});
  expect(files.map(file => file.name)).toEqual(['a.ddd', null]);
  expect(await Promise.all(files.map(file => file.getSizeBytes()))).toEqual([3, 5]);
});

test('returns no files if the user cancels', async () => {
  pick.mockRejectedValueOnce(CANCELLATION);
  expect(await pickFiles()).toEqual([]);
});

test('rejects if the picker cannot open', async () => {
  const error = Object.assign(new Error('No activity'), {code: 'UNABLE_TO_OPEN_FILE_TYPE'});
  pick.mockRejectedValueOnce(error);
  await expect(pickFiles()).rejects.toBe(error);
});
