import fc from 'fast-check';
import {deflateSync, Inflate, strToU8, zipSync} from 'fflate';
import {MAX_CARD_FILE_BYTES} from '../../src/card/limits';
import {MAX_ARCHIVE_ENTRY_COUNT} from '../../src/transfer/limits';
import {openArchive} from '../../src/transfer/openArchive';
import {computeCrc32} from '../../src/transfer/zip/crc32';
import {extractEntry} from '../../src/transfer/zip/extractEntry';
import {buildArchive, DATA_DESCRIPTOR_FLAG, encodeIntegers, type EntryInput} from './buildArchive';
import {buildDriverFile, importBytes, listOutcomes, VEHICLE_UNIT_FILE} from './fixtures';

const CARD = buildDriverFile(1);
const CARD_ENTRY = {name: 'card.ddd', content: CARD};
const OTHER_ENTRY = {name: 'other.ddd', content: buildDriverFile(2)};
const EMPTY_CONTENT = new Uint8Array(0);
/** `Müller` in code page 850. */
const LEGACY_NAME = Uint8Array.of(0x4d, 0x81, 0x6c, 0x6c, 0x65, 0x72);

async function getOutcomes(entries: EntryInput[]) {
  return listOutcomes(await importBytes(buildArchive(entries)));
}

function createDirectories(count: number): EntryInput[] {
  return Array.from({length: count}, (_, index) => ({name: `${index}/`, content: EMPTY_CONTENT}));
}

afterEach(() => jest.restoreAllMocks());

describe('computeCrc32', () => {
  it('gives the standard check value', () => {
    expect(computeCrc32(strToU8('123456789'))).toBe(0xcbf43926);
  });
});

describe('archive variants', () => {
  it.each<[string, Partial<EntryInput>]>([
    ['a deflated entry', {}],
    ['a stored entry', {method: 0, data: CARD}],
    ['an entry with a data descriptor', {flags: DATA_DESCRIPTOR_FLAG}],
    ['an entry with ZIP64 sizes', {usesZip64: true}],
    ['an entry whose name is not UTF-8', {name: LEGACY_NAME}],
  ])('imports %s', async (_description, fields) => {
    expect(await getOutcomes([{...CARD_ENTRY, ...fields}])).toEqual(['imported']);
  });

  it('imports an archive that ends with a comment', async () => {
    expect(listOutcomes(await importBytes(buildArchive([CARD_ENTRY], 'June')))).toEqual([
      'imported',
    ]);
  });

  it('imports two entries that have the same name', async () => {
    const entries = [CARD_ENTRY, {...OTHER_ENTRY, name: CARD_ENTRY.name}];

    expect(await getOutcomes(entries)).toEqual(['imported', 'imported']);
  });

  it.each(['June/Müller.ddd', 'June\\Müller.ddd'])('drops the directory of %s', async name => {
    const results = await importBytes(buildArchive([{name, content: CARD}]));

    expect(results).toMatchObject([{fileName: 'Müller.ddd'}]);
  });

  it('prefers the Unicode path field to a legacy name', async () => {
    const value = Buffer.concat([Buffer.of(1, 0, 0, 0, 0), strToU8('Müller')]);
    const extraFields = Buffer.concat([encodeIntegers(2, 0x7075, value.length), value]);

    const results = await importBytes(
      buildArchive([{name: LEGACY_NAME, content: CARD, extraFields}]),
    );

    expect(results).toMatchObject([{fileName: 'Müller'}]);
  });

  it.each([
    'June/',
    '__MACOSX/June/a.ddd',
    'June/._a.ddd',
    '.DS_Store',
    'Thumbs.db',
    'desktop.ini',
  ])('skips %s without a result', async name => {
    expect(await getOutcomes([{name, content: EMPTY_CONTENT}, CARD_ENTRY])).toEqual(['imported']);
  });

  it('accepts exactly the maximum number of entries', async () => {
    const entries = [...createDirectories(MAX_ARCHIVE_ENTRY_COUNT - 1), CARD_ENTRY];

    expect(await getOutcomes(entries)).toEqual(['imported']);
  });
});

describe('rejected archives', () => {
  it.each<[string, EntryInput[]]>([
    ['emptyArchive', []],
    ['emptyArchive', createDirectories(1)],
    ['tooManyEntries', [...createDirectories(MAX_ARCHIVE_ENTRY_COUNT), CARD_ENTRY]],
    ['encryptedArchive', [CARD_ENTRY, OTHER_ENTRY].map(entry => ({...entry, flags: 1}))],
    ['unsupportedCompression', [CARD_ENTRY, OTHER_ENTRY].map(entry => ({...entry, method: 14}))],
  ])('gives the single result %s', async (code, entries) => {
    expect(await getOutcomes(entries)).toEqual([code]);
  });

  it('reports a truncated archive as corrupt', async () => {
    const archive = buildArchive([CARD_ENTRY]).slice(0, -30);

    expect(listOutcomes(await importBytes(archive))).toEqual(['corruptArchive']);
  });
});

describe('rejected entries', () => {
  it.each<[string, string, Partial<EntryInput>]>([
    ['an encrypted entry', 'encryptedArchive', {flags: 1}],
    ['a bzip2 entry', 'unsupportedCompression', {method: 12}],
    ['a nested archive', 'nestedArchive', {content: zipSync({'inner.ddd': CARD})}],
    ['a vehicle unit file', 'notDriverCard', {content: VEHICLE_UNIT_FILE}],
    ['an oversized entry', 'fileTooLarge', {content: new Uint8Array(MAX_CARD_FILE_BYTES + 1)}],
    ['a wrong CRC-32', 'corruptEntry', {crc32: 1}],
    ['a size that is too large', 'corruptEntry', {sizeBytes: CARD.length + 1}],
    ['a size that is too small', 'corruptEntry', {sizeBytes: CARD.length - 1}],
    ['a truncated stream', 'corruptEntry', {data: deflateSync(CARD).slice(0, -20)}],
  ])('rejects %s as %s and imports the next entry', async (_description, code, fields) => {
    expect(await getOutcomes([{...CARD_ENTRY, ...fields}, OTHER_ENTRY])).toEqual([
      code,
      'imported',
    ]);
  });

  it('stops inflating at the size limit if the header understates the size', async () => {
    const content = new Uint8Array(10 * MAX_CARD_FILE_BYTES);
    const archive = buildArchive([{name: 'large.ddd', content, sizeBytes: MAX_CARD_FILE_BYTES}]);
    const pushSpy = jest.spyOn(Inflate.prototype, 'push');

    const results = await importBytes(archive);

    const consumedBytes = pushSpy.mock.calls.reduce((sum, [chunk]) => sum + chunk.length, 0);
    expect(listOutcomes(results)).toEqual(['corruptEntry']);
    expect(consumedBytes).toBeLessThan(archive.length / 9);
  });

  it('never throws or returns altered content after a byte mutation', () => {
    const original = buildArchive([CARD_ENTRY]);
    const offsets = fc.nat(original.length - 1);
    fc.assert(
      fc.property(offsets, fc.nat(255), (offset, value) => {
        const bytes = original.slice().fill(value, offset, offset + 1);
        const entries = openArchive(bytes).archive?.entries ?? [];
        const contents = entries.flatMap(entry => extractEntry(bytes, entry).bytes ?? []);
        expect(contents.every(content => Buffer.compare(content, CARD) === 0)).toBe(true);
      }),
      {seed: 1, numRuns: 500},
    );
  });
});
