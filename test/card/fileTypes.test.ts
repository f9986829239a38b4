import {FILE_ID} from '../../src/card/blocks';
import {MAX_CARD_FILE_BYTES} from '../../src/card/limits';
import {parseCardFile} from '../../src/card/parseCardFile';
import {buildBlocks} from '../support/cardBuilder/buildBlocks';
import {buildCardFile, joinBlocks} from '../support/cardBuilder/buildCardFile';
import {findBlockOffset, parseBuiltCard, parseCard} from './fixtures';

describe('accepted files', () => {
  test.each([
    ['gen1', 1, 1],
    ['gen2v1', 2, 1],
    ['gen2v2', 2, 2],
  ] as const)('%s is generation %i, version %i', (format, generation, version) => {
    expect(parseBuiltCard({format})).toMatchObject({generation, version, damage: null});
  });

  test('the 76 06 prefix is skipped', () => {
    expect(parseBuiltCard({hasVehicleUnitPrefix: true})).toEqual(parseBuiltCard({}));
  });

  test('the order of the blocks is irrelevant', () => {
    expect(parseCard(joinBlocks(buildBlocks().reverse()))).toEqual(parseBuiltCard({}));
  });

  test('unknown files and appendixes are skipped', () => {
    const value = new Uint8Array(40).fill(5);
    const blocks = [
      {fileId: 0xc209, appendix: 0, value},
      {fileId: FILE_ID.driverActivity, appendix: 0x81, value},
      ...buildBlocks(),
    ];
    expect(parseCard(joinBlocks(blocks))).toEqual(parseBuiltCard({}));
  });

  test('optional files and signatures can be absent', () => {
    const optionalIds = [FILE_ID.icc, FILE_ID.ic, FILE_ID.cardDownload, 0x0521, 0x0507];
    const blocks = buildBlocks().filter(
      ({fileId, appendix}) => appendix % 2 === 0 && !optionalIds.includes(fileId),
    );
    expect(parseCard(joinBlocks(blocks))).toEqual(parseBuiltCard({}));
  });

  test('a download can hold the second-generation application alone', () => {
    const blocks = buildBlocks().filter(block => block.appendix >= 2);
    expect(parseCard(joinBlocks(blocks))).toEqual(parseBuiltCard({}));
  });

  test.each([0x00, 0xff, 0x1a])('trailing padding of byte %i is not damage', byte => {
    const bytes = Uint8Array.from([...buildCardFile(), ...new Array(23).fill(byte)]);
    expect(parseCard(bytes)).toEqual(parseBuiltCard({}));
  });

  test('a view into a larger buffer is read from its own offset', () => {
    const bytes = Uint8Array.from([1, 2, 3, ...buildCardFile()]).subarray(3);
    expect(parseCard(bytes)).toEqual(parseBuiltCard({}));
  });
});

describe('rejected files', () => {
  test.each(['Date;Driver;Distance\n', 'vehicle list', '%PDF-1.7'])('the text %j', text => {
    const {error} = parseCardFile(Buffer.from(text.repeat(50)));
    expect(error).toEqual({code: 'notDriverCard', fileKind: 'other'});
  });

  test('a file of zeros', () => {
    const {error} = parseCardFile(new Uint8Array(MAX_CARD_FILE_BYTES));
    expect(error).toEqual({code: 'notDriverCard', fileKind: 'other'});
  });

  test.each([0x01, 0x21, 0x00, 0x31])('a vehicle unit file of transfer type %i', transferType => {
    const {error} = parseCardFile(Uint8Array.of(0x76, transferType, 0, 0, 0, 0));
    expect(error).toEqual({code: 'notDriverCard', fileKind: 'vehicleUnit'});
  });

  test.each([
    [2, 'workshopCard'],
    [3, 'controlCard'],
    [4, 'companyCard'],
    [9, 'other'],
  ])('card type %i is %s', (cardType, fileKind) => {
    expect(parseCardFile(buildCardFile({cardType})).error).toEqual({
      code: 'notDriverCard',
      fileKind,
    });
  });

  test('an empty file is damaged', () => {
    expect(parseCardFile(new Uint8Array(0)).error).toEqual({code: 'corruptFile'});
  });

  test('every cut before the end of the identification is damaged', () => {
    const bytes = buildCardFile();
    const identificationEnd = findBlockOffset({}, FILE_ID.identification, 1);
    for (let byteCount = 0; byteCount < identificationEnd; byteCount++) {
      expect(parseCardFile(bytes.subarray(0, byteCount)).error).toEqual({code: 'corruptFile'});
    }
    expect(parseCard(bytes.subarray(0, identificationEnd)).days).toEqual([]);
  });

  test('a card without a number is damaged', () => {
    const bytes = buildCardFile({identification: {cardNumber: ''}});
    expect(parseCardFile(bytes).error).toEqual({code: 'corruptFile'});
  });

  test('a file over the size limit', () => {
    const {error} = parseCardFile(new Uint8Array(MAX_CARD_FILE_BYTES + 1));
    expect(error).toEqual({code: 'fileTooLarge'});
  });
});

test('two concatenated downloads are rejected, not mixed', () => {
  const otherCard = buildCardFile({identification: {cardNumber: 'ES00000000000100'}});
  const bytes = new Uint8Array([...buildCardFile({format: 'gen1'}), ...otherCard]);
  expect(parseCardFile(bytes).error).toEqual({code: 'notDriverCard', fileKind: 'joinedDownloads'});
});
