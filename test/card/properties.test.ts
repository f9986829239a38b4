import fc from 'fast-check';
import {getWordMinute} from '../../src/card/activityWord';
import {FILE_ID} from '../../src/card/blocks';
import {parseCardFile} from '../../src/card/parseCardFile';
import type {CardDay, ParseResult} from '../../src/card/types';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import type {CardOptions} from '../support/cardBuilder/types';
import {createDay, findBlockOffset, parseBuiltCard, parseCard} from './fixtures';

const SEED = 2016;
/** Small, so that random offsets often hit a header or the end of the buffer. */
const BUFFER_BYTES = 1200;

const wordsArbitrary = fc
  .uniqueArray(fc.tuple(fc.nat(1439), fc.nat(31)), {selector: ([minute]) => minute, maxLength: 20})
  .map(changes => changes.sort(([a], [b]) => a - b).map(([minute, bits]) => (bits << 11) | minute));

const cardArbitrary = fc.record({
  format: fc.constantFrom('gen1', 'gen2v1', 'gen2v2'),
  days: fc
    .array(wordsArbitrary, {minLength: 1, maxLength: 20, size: 'max'})
    .map(wordLists => wordLists.map((words, index) => createDay(index, words))),
  bufferBytes: fc.constant(BUFFER_BYTES),
  bufferOffset: fc.nat(BUFFER_BYTES - 1),
  vehicleUses: fc.constant([{}]),
  places: fc.constant([{}]),
  events: fc.constant([{}]),
});

function isValidDay(day: CardDay, index: number, days: CardDay[]) {
  const minutes = day.activityWords.map(getWordMinute);
  return (
    (index === 0 || days[index - 1].epochDay < day.epochDay) &&
    day.knownMinutes >= 0 &&
    day.knownMinutes <= day.endMinute &&
    day.endMinute <= 1440 &&
    minutes.every((minute, wordIndex) => minute < (minutes[wordIndex + 1] ?? 1440))
  );
}

function expectValidResult({card, error}: ParseResult) {
  if (card) {
    expect(card.days.filter((day, index, days) => !isValidDay(day, index, days))).toEqual([]);
  } else {
    expect(['notDriverCard', 'corruptFile']).toContain(error.code);
  }
}

function findBufferStart(options: CardOptions) {
  return findBlockOffset(options, FILE_ID.driverActivity);
}

test('building and parsing returns the same days at any wrap position', () => {
  const property = fc.property(cardArbitrary, options => {
    const {days, damage} = parseBuiltCard(options);
    expect(days).toMatchObject(options.days);
    expect(damage).toBeNull();
  });
  fc.assert(property, {seed: SEED, numRuns: 200});
});

test('any truncation gives valid days or a typed error', () => {
  const property = fc.property(cardArbitrary, fc.nat(), (options, cut) => {
    const bytes = buildCardFile(options);
    expectValidResult(parseCardFile(bytes.subarray(0, cut % bytes.length)));
  });
  fc.assert(property, {seed: SEED, numRuns: 200});
});

test('a cut in the activity buffer is reported, and changes no day before the last', () => {
  const property = fc.property(cardArbitrary, fc.nat(BUFFER_BYTES), (options, cut) => {
    const bytes = buildCardFile(options);
    const {days, damage} = parseCard(bytes.subarray(0, findBufferStart(options) + cut));
    expect(parseCard(bytes).days).toEqual(expect.arrayContaining(days.slice(0, -1)));
    expect(damage?.missingParts).toContain('activities');
  });
  fc.assert(property, {seed: SEED, numRuns: 200});
});

test.each([
  ['the whole file', (_: CardOptions, bytes: Uint8Array) => [0, bytes.length]],
  ['the activity file', (options: CardOptions) => [findBufferStart(options), BUFFER_BYTES]],
])('any mutation of %s gives valid days or a typed error', (_, getRange) => {
  const mutationsArbitrary = fc.array(fc.tuple(fc.nat(), fc.nat(255)), {
    maxLength: 60,
    size: 'max',
  });
  const property = fc.property(cardArbitrary, mutationsArbitrary, (options, mutations) => {
    const bytes = buildCardFile(options);
    const [start, byteCount] = getRange(options, bytes);
    mutations.forEach(([offset, value]) => bytes.set([value], start + (offset % byteCount)));
    expectValidResult(parseCardFile(bytes));
  });
  fc.assert(property, {seed: SEED, numRuns: 200});
});

test('arbitrary bytes give a typed error', () => {
  const property = fc.property(fc.uint8Array({maxLength: 140, size: 'max'}), bytes => {
    expect(['notDriverCard', 'corruptFile']).toContain(parseCardFile(bytes).error?.code);
  });
  fc.assert(property, {seed: SEED, numRuns: 500});
});
