import {getWordState} from '../../src/card/activityWord';
import {FILE_ID} from '../../src/card/blocks';
import {encodeWord} from '../support/cardBuilder/encodeActivities';
import {
  createDay,
  createDays,
  FIRST_DAY,
  getDayIndexes,
  parseBuiltCard,
  parseEditedCard,
  SHIFT_WORDS,
} from './fixtures';

function parseCompleteDay(words: number[]) {
  return parseBuiltCard({days: [createDay(0, words), createDay(1)]}).days[0];
}

describe('activity words', () => {
  test.each([
    [0x0000, {activity: 'break', source: 'tachograph', slot: 'driver', isCrew: false}],
    [0x1800, {activity: 'driving', source: 'tachograph', slot: 'driver', isCrew: false}],
    [0xc800, {activity: 'availability', source: 'tachograph', slot: 'coDriver', isCrew: true}],
    [0x7000, {activity: 'work', source: 'manualEntry', slot: null, isCrew: false}],
    [0x3800, {activity: 'unknown', source: 'cardOut', slot: null, isCrew: false}],
  ])('word %i', (word, expected) => {
    expect(getWordState(word)).toEqual(expected);
  });

  test('the word 0000 is rest, not padding', () => {
    expect(parseCompleteDay([0x0000])).toMatchObject({activityWords: [0], knownMinutes: 1440});
  });

  test('unknown time and time before the first word are not known minutes', () => {
    const words = [encodeWord('work', 60), encodeWord('unknown', 100), encodeWord('break', 1400)];
    expect(parseCompleteDay(words).knownMinutes).toBe(80);
  });

  test('of two words with one minute, the later counts', () => {
    const words = [encodeWord('break', 0), encodeWord('work', 300), encodeWord('driving', 300)];
    expect(parseCompleteDay(words).activityWords).toEqual([words[0], words[2]]);
  });

  test('a word that goes back in time overrides from its own minute onward', () => {
    const lateWord = encodeWord('work', 470);
    expect(parseCompleteDay([...SHIFT_WORDS, lateWord]).activityWords).toEqual([0, lateWord]);
  });
});

describe('day records', () => {
  test('decodes the bytes of a record', () => {
    const bytes = [0, 0, 0, 16, 0x69, 0xa4, 0xd3, 0x00, 0x06, 0x27, 0x11, 0x23, 0, 0, 0x19, 0xe0];
    const edit = {fileId: FILE_ID.driverActivity, offset: 4, bytes};
    expect(parseEditedCard({format: 'gen1', days: []}, edit).days).toEqual([
      {
        epochDay: FIRST_DAY,
        presenceCounter: 627,
        distanceKm: 4387,
        activityWords: [0x0000, 0x19e0],
        endMinute: 480,
        knownMinutes: 480,
      },
    ]);
  });

  test('only the newest day ends at its last word', () => {
    const {days} = parseBuiltCard({days: createDays(2)});
    expect(days.map(day => day.endMinute)).toEqual([1440, 720]);
  });

  test('an unused card has no days and no damage', () => {
    expect(parseBuiltCard({days: []})).toMatchObject({days: [], damage: null});
  });

  test('a record without words has no known minutes', () => {
    expect(parseCompleteDay([])).toMatchObject({activityWords: [], knownMinutes: 0});
  });

  test('a header can straddle the end of the buffer', () => {
    const card = parseBuiltCard({days: createDays(3), bufferBytes: 12_488, bufferOffset: 12_465});
    expect(card).toEqual(parseBuiltCard({days: createDays(3)}));
  });

  test('a full buffer holds the newest days, and its stale bytes are ignored', () => {
    const card = parseBuiltCard({days: createDays(10), bufferBytes: 70});
    expect([getDayIndexes(card), card.damage]).toEqual([[7, 8, 9], null]);
  });

  test('of a repeated date, the record written last counts', () => {
    const days = [...createDays(3), createDay(0, [encodeWord('unknown', 0)]), createDay(3)];
    const card = parseBuiltCard({days});
    expect([getDayIndexes(card), card.days[0].knownMinutes]).toEqual([[0, 1, 2, 3], 0]);
  });
});

describe('the two applications', () => {
  const fragment = [encodeWord('unknown', 0), encodeWord('work', 1000)];

  test('the days are the union of both', () => {
    const card = parseBuiltCard({
      generation1: {days: [createDay(2), createDay(3)]},
      generation2: {days: [createDay(0), createDay(3)]},
    });
    expect(getDayIndexes(card)).toEqual([0, 2, 3]);
  });

  test('the copy with the most known minutes is kept', () => {
    const {days} = parseBuiltCard({
      generation1: {days: [createDay(0, fragment), createDay(1), createDay(2)]},
      generation2: {days: [createDay(0), createDay(1, fragment), createDay(2)]},
    });
    expect(days.map(day => day.activityWords)).toEqual([SHIFT_WORDS, SHIFT_WORDS, SHIFT_WORDS]);
  });

  test('the first generation wins a tie', () => {
    const {days} = parseBuiltCard({
      generation1: {days: [{...createDay(0), presenceCounter: 11}]},
      generation2: {days: [{...createDay(0), presenceCounter: 22}]},
    });
    expect(days[0].presenceCounter).toBe(11);
  });

  test('the newest day is compared up to the last word of each copy', () => {
    const {days} = parseBuiltCard({
      generation1: {days: [createDay(0, SHIFT_WORDS.slice(0, 2))]},
      generation2: {days: [createDay(0)]},
    });
    expect(days[0].endMinute).toBe(720);
  });

  test('the last day of the application that fell behind is complete', () => {
    const {days} = parseBuiltCard({
      generation1: {days: [createDay(5)]},
      generation2: {days: [createDay(0)]},
    });
    expect(days.map(day => day.endMinute)).toEqual([1440, 720]);
  });
});
