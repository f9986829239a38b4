import {strToU8, zipSync} from 'fflate';
import {MAX_CARD_FILE_BYTES} from '../../src/card/limits';
import {listCardHolders} from '../../src/database/cardHolders';
import {importFiles} from '../../src/transfer/importFiles';
import {MAX_ARCHIVE_BYTES} from '../../src/transfer/limits';
import {createIncomingFile} from '../support/incomingFile';
import {createImportContext} from '../support/testDatabase';
import {
  buildDriverFile,
  buildTruncatedFile,
  importBytes,
  listOutcomes,
  TEXT_FILE,
} from './fixtures';

function createSpiedFile(bytes: Uint8Array, sizeBytes = bytes.length) {
  return {
    ...createIncomingFile('card.ddd', bytes),
    getSizeBytes: async () => sizeBytes,
    readBytes: jest.fn(async () => bytes),
    release: jest.fn(async () => {}),
  };
}

describe('importFiles', () => {
  it('gives each file its own result, so that a bad file stops no other', async () => {
    const contents = [buildDriverFile(1), TEXT_FILE, buildDriverFile(1), buildTruncatedFile(2)];
    const files = contents.map(bytes => createIncomingFile('card.ddd', bytes));

    const results = await importFiles(await createImportContext(), files);

    expect(listOutcomes(results)).toEqual(['imported', 'notDriverCard', 'duplicate', 'partial']);
  });

  it('decides by content and not by name', async () => {
    const files = [
      createIncomingFile('card.zip', buildDriverFile(1)),
      createIncomingFile('archive.ddd', zipSync({'readme.txt': buildDriverFile(2)})),
      createIncomingFile(null, buildDriverFile(3)),
    ];

    const results = await importFiles(await createImportContext(), files);

    expect(listOutcomes(results)).toEqual(['imported', 'imported', 'imported']);
  });

  it.each([
    ['fileTooLarge', buildDriverFile(1), MAX_CARD_FILE_BYTES + 1],
    ['archiveTooLarge', zipSync({'a.ddd': buildDriverFile(1)}), MAX_ARCHIVE_BYTES + 1],
  ])('reports %s without reading the file', async (code, bytes, sizeBytes) => {
    const file = createSpiedFile(bytes, sizeBytes);

    const results = await importFiles(await createImportContext(), [file]);

    expect(listOutcomes(results)).toEqual([code]);
    expect(file.readBytes).not.toHaveBeenCalled();
  });

  it.each([
    ['rar', strToU8('Rar!\x1a\x07')],
    ['sevenZip', Uint8Array.of(0x37, 0x7a, 0xbc, 0xaf, 0x27, 0x1c)],
    ['gzip', Uint8Array.of(0x1f, 0x8b, 8, 0)],
    ['pdf', strToU8('%PDF-1.7')],
  ])('names the format of a %s file', async (format, bytes) => {
    expect(await importBytes(bytes)).toMatchObject([{error: {code: 'foreignFormat', format}}]);
  });

  it('reports an empty file as corrupt', async () => {
    expect(listOutcomes(await importBytes(new Uint8Array(0)))).toEqual(['corruptFile']);
  });

  it.each(['getSizeBytes', 'readHeader', 'readBytes'])(
    'reports a read failure and continues if %s rejects',
    async method => {
      const failingFile = {
        ...createSpiedFile(buildDriverFile(1)),
        [method]: () => Promise.reject(new Error('Permission denied')),
      };
      const files = [failingFile, createSpiedFile(buildDriverFile(2))];

      const results = await importFiles(await createImportContext(), files);

      expect(listOutcomes(results)).toEqual(['readFailure', 'imported']);
    },
  );

  it('releases a file before it reads the next one', async () => {
    const files = [1, 2].map(number => createSpiedFile(buildDriverFile(number)));

    await importFiles(await createImportContext(), files);

    expect(files[0].release.mock.invocationCallOrder[0]).toBeLessThan(
      files[1].readBytes.mock.invocationCallOrder[0],
    );
  });

  it('lets a timer run between two files', async () => {
    const events: string[] = [];
    const archive = zipSync({'a.ddd': buildDriverFile(1), 'b.ddd': buildDriverFile(2)});

    await importFiles(await createImportContext(), [createIncomingFile('all.zip', archive)], {
      onResult: ({fileName}) => {
        events.push(fileName);
        setTimeout(() => events.push('timer'), 0);
      },
    });

    expect(events).toEqual(['a.ddd', 'timer', 'b.ddd']);
  });

  describe('cancellation after the first result', () => {
    async function importUntilFirstResult(contents: Uint8Array[]) {
      const context = await createImportContext();
      const controller = new AbortController();
      const files = contents.map(bytes => createSpiedFile(bytes));
      await importFiles(context, files, {
        signal: controller.signal,
        onResult: () => controller.abort(),
      });
      return {files, holders: await listCardHolders(context.database)};
    }

    it('keeps the first file and imports no other', async () => {
      const {holders} = await importUntilFirstResult([buildDriverFile(1), buildDriverFile(2)]);

      expect(holders).toMatchObject([{surname: 'Driver1'}]);
    });

    it('stops inside an archive', async () => {
      const archive = zipSync({'a.ddd': buildDriverFile(1), 'b.ddd': buildDriverFile(2)});

      expect((await importUntilFirstResult([archive])).holders).toHaveLength(1);
    });

    it('releases every file once', async () => {
      const {files} = await importUntilFirstResult([TEXT_FILE, TEXT_FILE, TEXT_FILE]);

      expect(files.map(file => file.release.mock.calls.length)).toEqual([1, 1, 1]);
    });
  });
});
