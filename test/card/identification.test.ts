import {FILE_ID} from '../../src/card/blocks';
import {DEFAULT_IDENTIFICATION} from '../support/cardBuilder/buildBlocks';
import {parseBuiltCard, parseEditedCard} from './fixtures';

function parseSurname(codePage: number, textBytes: number[]) {
  const bytes = [codePage, ...textBytes, ...new Array(35 - textBytes.length).fill(0x20)];
  const edit = {fileId: FILE_ID.identification, offset: 65, bytes};
  return parseEditedCard({format: 'gen1'}, edit).identification.surname;
}

test('reads the holder, the card number and the validity', () => {
  expect(parseBuiltCard({}).identification).toEqual(DEFAULT_IDENTIFICATION);
});

test('an expiry of all ones is not set', () => {
  const edit = {fileId: FILE_ID.identification, offset: 61, bytes: [0xff, 0xff, 0xff, 0xff]};
  expect(parseEditedCard({format: 'gen1'}, edit).identification.expirySeconds).toBeNull();
});

test.each([
  [1, [0xd1, 0xe9], 'Ñé'],
  [2, [0xa3, 0xf8], 'Łř'],
  [3, [0xa1, 0xf5], 'Ħġ'],
  [5, [0xb8, 0xd2], 'Ив'],
  [7, [0xd0, 0xe1], 'Πα'],
  [9, [0xde, 0xf0], 'Şğ'],
  [13, [0xd0, 0xeb], 'Šė'],
  [15, [0xbc, 0xa8], 'Œš'],
  [16, [0xaa, 0xfe], 'Șț'],
  [80, [0xe9, 0xd7], 'Ив'],
  [85, [0xb7, 0xa4], 'Їє'],
])('decodes code page %i', (codePage, bytes, expected) => {
  expect(parseSurname(codePage, bytes)).toBe(expected);
});

test('an unlisted code page is Latin-1', () => {
  expect(parseSurname(96, [0xd1, 0xe9])).toBe('Ñé');
});

test('a byte that its code page does not assign becomes the replacement character', () => {
  expect(parseSurname(3, [0x41, 0xa5])).toBe('A\ufffd');
});

test('each name has its own code page', () => {
  const identification = {surname: 'Иванов', firstNames: 'Łukasz'};
  expect(parseBuiltCard({identification}).identification).toMatchObject(identification);
});

test('padding of spaces, 00 and FF is trimmed', () => {
  expect(parseSurname(1, [0x20, 0x41, 0x20, 0x42, 0x00, 0xff])).toBe('A B');
});

test('control characters inside a name are removed', () => {
  expect(parseSurname(1, [0x41, 0x00, 0x0a, 0x7f, 0x85, 0x42])).toBe('AB');
});

test('the previous download is the later time of the two applications', () => {
  const card = parseBuiltCard({
    generation1: {previousDownloadSeconds: 1_770_000_500},
    generation2: {previousDownloadSeconds: 1_770_000_000},
  });
  expect(card.previousDownloadSeconds).toBe(1_770_000_500);
});

test('a card that was never downloaded has no previous download', () => {
  expect(parseBuiltCard({}).previousDownloadSeconds).toBeNull();
});
