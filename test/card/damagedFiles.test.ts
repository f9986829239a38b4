import {FILE_ID} from '../../src/card/blocks';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import {encodeInteger} from '../support/cardBuilder/encodeFields';
import type {CardOptions} from '../support/cardBuilder/types';
import {
  createDay,
  createDays,
  DAY_RECORD_BYTES,
  findBlockOffset,
  findDayOffset,
  getDayIndexes,
  listIndexes,
  parseBuiltCard,
  parseCard,
  parseEditedCard,
} from './fixtures';

const GENERATION_1_CARD: CardOptions = {format: 'gen1', days: createDays(10)};
const SMART_CARD: CardOptions = {days: createDays(10), vehicleUses: [{}], events: [{}]};
const CORRUPT_ACTIVITIES = {causes: ['corruptRecord'], missingParts: ['activities']};

function parseCutCard(options: CardOptions, byteCount: number) {
  return parseCard(buildCardFile(options).subarray(0, byteCount));
}

/** Overwrites 16-bit fields, each given as [file offset, value]. */
function parseCorruptCard(options: CardOptions, ...fields: [number, number][]) {
  const bytes = buildCardFile(options);
  fields.forEach(([offset, value]) => bytes.set(encodeInteger(value, 2), offset));
  return parseCard(bytes);
}

describe('a truncated file', () => {
  test('keeps the days before the cut, and ends the last at its last word', () => {
    const card = parseCutCard(GENERATION_1_CARD, findDayOffset(GENERATION_1_CARD, 4) + 1);
    expect(card.days.map(day => day.endMinute)).toEqual([1440, 1440, 1440, 720]);
    expect(card.damage).toEqual({
      causes: ['truncatedFile'],
      missingParts: ['activities', 'vehicles', 'places', 'conditions'],
    });
  });

  test('keeps the newest days of a wrapped buffer', () => {
    const options = {...GENERATION_1_CARD, bufferOffset: 13_776 - 3 * DAY_RECORD_BYTES - 4};
    const card = parseCutCard(options, findDayOffset(options, 100));
    expect(getDayIndexes(card)).toEqual([4, 5, 6, 7, 8, 9]);
    expect(card.days.at(-1)?.endMinute).toBe(720);
  });

  test('keeps the days that neither pointer leads to', () => {
    const options = {...GENERATION_1_CARD, bufferOffset: 13_776 - 3 * DAY_RECORD_BYTES};
    expect(getDayIndexes(parseCutCard(options, findDayOffset(options, 2)))).toEqual([3, 4]);
  });

  test('is partial if it ends between two blocks, before a mandatory file', () => {
    const byteCount = findBlockOffset(GENERATION_1_CARD, FILE_ID.specificConditions);
    expect(parseCutCard(GENERATION_1_CARD, byteCount).damage).toEqual({
      causes: ['truncatedFile'],
      missingParts: ['conditions'],
    });
  });

  test('is partial if a version 2 card lacks its border crossings', () => {
    const byteCount = findBlockOffset(SMART_CARD, FILE_ID.borderCrossings, 2);
    expect(parseCutCard(SMART_CARD, byteCount).damage?.missingParts).toEqual(['places']);
  });

  test('lacks no part if only the last signature is cut', () => {
    expect(parseCutCard(SMART_CARD, -1).damage).toEqual({
      causes: ['truncatedFile'],
      missingParts: [],
    });
  });

  test('keeps the complete records of the file that is cut', () => {
    const options: CardOptions = {format: 'gen1', vehicleUses: [{}, {}, {}]};
    const byteCount = findBlockOffset(options, FILE_ID.vehiclesUsed) + 7 + 2 * 31 + 20;
    expect(parseCutCard(options, byteCount).vehicleUses).toHaveLength(2);
  });

  test('gives all days if only the second application is cut', () => {
    const byteCount = findBlockOffset(SMART_CARD, FILE_ID.driverActivity, 2) + 100;
    const card = parseCutCard(SMART_CARD, byteCount);
    expect(card.days).toEqual(parseBuiltCard(SMART_CARD).days);
    expect(card.damage?.causes).toEqual(['truncatedFile']);
  });
});

describe('a corrupt activity buffer', () => {
  const intactDays = parseBuiltCard(GENERATION_1_CARD).days;

  function getLengthOffset(dayIndex: number) {
    return findDayOffset(GENERATION_1_CARD, dayIndex) + 2;
  }

  test.each([0, 7, 14, 2 * DAY_RECORD_BYTES, 0xffff])(
    'the backward link replaces a record length of %i',
    length => {
      const card = parseCorruptCard(GENERATION_1_CARD, [getLengthOffset(4), length]);
      expect(card).toMatchObject({days: intactDays, damage: CORRUPT_ACTIVITIES});
    },
  );

  test('a record is lost if both copies of its length are corrupt', () => {
    const card = parseCorruptCard(
      GENERATION_1_CARD,
      [getLengthOffset(4), 0],
      [getLengthOffset(5) - 2, 0],
    );
    expect(getDayIndexes(card)).toEqual([0, 1, 2, 3, 5, 6, 7, 8, 9]);
  });

  test('a wrong backward link alone is not damage', () => {
    const card = parseCorruptCard(GENERATION_1_CARD, [getLengthOffset(5) - 2, 0xffff]);
    expect(card).toMatchObject({days: intactDays, damage: null});
  });

  test.each([3, 200])('a newest record of length %i is lost', length => {
    const card = parseCorruptCard(GENERATION_1_CARD, [getLengthOffset(9), length]);
    expect([getDayIndexes(card), card.damage]).toEqual([listIndexes(9), CORRUPT_ACTIVITIES]);
  });

  test('an oldest pointer outside the buffer loses no day of an unwrapped buffer', () => {
    const edit = {fileId: FILE_ID.driverActivity, offset: 0, bytes: [0xff, 0xff]};
    const card = parseEditedCard(GENERATION_1_CARD, edit);
    expect(card).toMatchObject({days: intactDays, damage: CORRUPT_ACTIVITIES});
  });

  test('a newest pointer outside the buffer loses only the newest day', () => {
    const edit = {fileId: FILE_ID.driverActivity, offset: 2, bytes: [0xff, 0xff]};
    const card = parseEditedCard(GENERATION_1_CARD, edit);
    expect([getDayIndexes(card), card.damage]).toEqual([listIndexes(9), CORRUPT_ACTIVITIES]);
  });

  test('a wrong newest pointer does not run the newest day to 24:00', () => {
    const edit = {fileId: FILE_ID.driverActivity, offset: 2, bytes: encodeInteger(5000, 2)};
    expect(parseEditedCard(GENERATION_1_CARD, edit).days.at(-1)?.endMinute).toBe(720);
  });

  test('a word with a minute after 24:00 is skipped', () => {
    const card = parseBuiltCard({days: [createDay(0, [0, 0x1800 | 2000]), createDay(1)]});
    expect([card.days[0].activityWords, card.damage]).toEqual([[0], CORRUPT_ACTIVITIES]);
  });

  test('the other application supplies a lost day', () => {
    const card = parseCorruptCard(SMART_CARD, [findDayOffset(SMART_CARD, 9) + 2, 0]);
    expect(card).toMatchObject({days: intactDays, damage: CORRUPT_ACTIVITIES});
  });
});

describe('a corrupt block length', () => {
  test.each([0, 100, 0xfffe])('of %i in one application leaves the other readable', length => {
    const offset = findBlockOffset(SMART_CARD, FILE_ID.identification) + 3;
    expect(parseCorruptCard(SMART_CARD, [offset, length])).toEqual({
      ...parseBuiltCard(SMART_CARD),
      damage: {causes: ['corruptRecord'], missingParts: []},
    });
  });

  test('loses only its own file', () => {
    const offset = findBlockOffset(GENERATION_1_CARD, FILE_ID.events) + 3;
    const card = parseCorruptCard(GENERATION_1_CARD, [offset, 0x4001]);
    expect(getDayIndexes(card)).toEqual(listIndexes(10));
    expect(card.damage).toEqual({causes: ['corruptRecord'], missingParts: ['events']});
  });
});
