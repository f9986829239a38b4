import {FILE_ID} from '../../src/card/blocks';
import {encodeTime} from '../support/cardBuilder/encodeFields';
import type {CardOptions} from '../support/cardBuilder/types';
import {
  createDay,
  createDays,
  DAY_RECORD_BYTES,
  FIRST_DAY,
  FIRST_SECONDS,
  getDayIndexes,
  parseBuiltCard,
  parseEditedCard,
} from './fixtures';

const IMPLAUSIBLE_DATE = {causes: ['implausibleDate'], missingParts: ['activities']};

function parseDays(dayIndexes: number[], options: CardOptions = {}) {
  return parseBuiltCard({days: dayIndexes.map(index => createDay(index)), ...options});
}

function parseWithDate(recordIndex: number, seconds: number) {
  const offset = 8 + recordIndex * DAY_RECORD_BYTES;
  const edit = {fileId: FILE_ID.driverActivity, offset, bytes: encodeTime(seconds)};
  return parseEditedCard({format: 'gen1', days: createDays(4)}, edit);
}

describe('skipped dates', () => {
  test.each([
    ['is not set', -FIRST_DAY],
    ['is before 2005', -8000],
    ['is over 10 years before the median', -3700],
    ['is over 10 years after the median', 3700],
    ['is 3 years ahead', 1095],
    ['is 2 months ahead of the records written after it', 60],
  ])('a date that %s', (_, dayIndex) => {
    const card = parseDays([0, 1, dayIndex, 3, 4]);
    expect([getDayIndexes(card), card.damage]).toEqual([[0, 1, 3, 4], IMPLAUSIBLE_DATE]);
    expect(card.days.at(-1)?.endMinute).toBe(720);
  });

  test('a newest record 3 years ahead', () => {
    const card = parseDays([0, 1, 1095]);
    expect([getDayIndexes(card), card.damage]).toEqual([[0, 1], IMPLAUSIBLE_DATE]);
  });

  test('two records that are each years ahead', () => {
    const card = parseDays([0, 1200, 1, 2900, 2]);
    expect([getDayIndexes(card), card.damage]).toEqual([[0, 1, 2], IMPLAUSIBLE_DATE]);
  });

  test('two records that are years ahead and close to each other', () => {
    expect(getDayIndexes(parseDays([0, 2476, 1, 2491, 2]))).toEqual([0, 1, 2]);
  });

  test('a newest record 2 months ahead, after the expiry of the card', () => {
    const identification = {expirySeconds: FIRST_SECONDS + 10 * 86_400};
    expect(getDayIndexes(parseDays([0, 1, 60], {identification}))).toEqual([0, 1]);
  });

  test('a date off midnight that would replace an earlier day', () => {
    const card = parseWithDate(2, FIRST_SECONDS + 500);
    expect([getDayIndexes(card), card.damage]).toEqual([[0, 1, 3], IMPLAUSIBLE_DATE]);
  });

  test('a newest date off midnight that is days ahead', () => {
    expect(getDayIndexes(parseWithDate(3, FIRST_SECONDS + 9 * 86_400 + 500))).toEqual([0, 1, 2]);
  });

  test('a date that the other application has intact loses no day', () => {
    const card = parseDays([0, 1, 1095], {generation2: {days: createDays(3)}});
    expect(card).toMatchObject({days: parseDays([0, 1, 2]).days, damage: IMPLAUSIBLE_DATE});
  });
});

describe('accepted dates', () => {
  test('one day after an absence of months', () => {
    expect(parseDays([0, 1, 300]).damage).toBeNull();
  });

  test('one day after an absence of years, with a vehicle use on that day', () => {
    const vehicleUses = [{firstUseSeconds: FIRST_SECONDS + 1095 * 86_400 + 3600}];
    expect(parseDays([0, 1, 1095], {vehicleUses}).damage).toBeNull();
  });

  test('two days after an absence of years', () => {
    expect(parseDays([0, 1, 1095, 1096]).damage).toBeNull();
  });

  test('consecutive days after the expiry of the card', () => {
    const identification = {expirySeconds: FIRST_SECONDS - 86_400};
    expect(parseDays([0, 1, 2], {identification}).damage).toBeNull();
  });

  test('a date off midnight that keeps the order', () => {
    const card = parseWithDate(1, FIRST_SECONDS + 86_400 + 500);
    expect([getDayIndexes(card), card.damage]).toEqual([[0, 1, 2, 3], null]);
  });
});
