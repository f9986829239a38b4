import {createSampleFiles} from '../../dev/samples/createSampleFiles';
import {createRandomInteger, type RandomInteger} from '../../dev/samples/random';
import {parseCardFile} from '../../src/card/parseCardFile';
import {SECONDS_PER_DAY} from '../../src/card/primitives';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import type {CardFormat} from '../support/cardBuilder/types';

export const BASE_END_MILLISECONDS = Date.parse('2026-06-25T12:00:00Z');

const BASE_DAY_COUNT = 16;
const FORMATS: CardFormat[] = ['gen1', 'gen2v1', 'gen2v2'];

interface BaseCard {
  bytes: Uint8Array;
  /** The offsets that hold data. Most of a card is empty records, where a mutation shows little. */
  dataOffsets: number[];
  /** The offsets of the four-byte times. */
  timeOffsets: number[];
}

/** The last days of a sample card. Short histories keep a run fast. */
function createBaseCard(sampleBytes: Uint8Array, format: CardFormat): BaseCard {
  const card = parseCardFile(sampleBytes).card!;
  const days = card.days.slice(-BASE_DAY_COUNT);
  const firstSeconds = days[0].epochDay * SECONDS_PER_DAY;
  const bytes = buildCardFile({
    format,
    days,
    bufferOffset: 13500,
    vehicleUses: card.vehicleUses.filter(use => use.firstUseSeconds >= firstSeconds),
    places: card.places.filter(place => place.timeSeconds >= firstSeconds),
    conditions: card.conditions.filter(condition => condition.timeSeconds >= firstSeconds),
    events: card.events.slice(-4),
  });
  const emptyBytes = buildCardFile({
    format,
    days: [],
    identification: {surname: '', firstNames: ''},
  });
  const view = new DataView(bytes.buffer, bytes.byteOffset);
  const offsets = Array.from({length: bytes.length - 4}, (_, offset) => offset);
  return {
    bytes,
    dataOffsets: offsets.filter(offset => bytes[offset] !== emptyBytes[offset]),
    timeOffsets: offsets.filter(
      offset =>
        view.getUint32(offset) >= firstSeconds &&
        view.getUint32(offset) <= BASE_END_MILLISECONDS / 1000,
    ),
  };
}

const BASE_CARDS = createSampleFiles(BASE_END_MILLISECONDS).flatMap(sample =>
  FORMATS.map(format => createBaseCard(sample.bytes, format)),
);

function chooseItem<Item>(items: readonly Item[], getRandomInteger: RandomInteger): Item {
  return items[getRandomInteger(0, items.length - 1)];
}

type Mutation = (bytes: Uint8Array, base: BaseCard, getRandomInteger: RandomInteger) => void;

const MUTATIONS: Mutation[] = [
  function replaceAnyByte(bytes, _base, getRandomInteger) {
    bytes[getRandomInteger(0, bytes.length - 1)] = getRandomInteger(0, 255);
  },
  function flipDataBit(bytes, base, getRandomInteger) {
    bytes[chooseItem(base.dataOffsets, getRandomInteger)] ^= 1 << getRandomInteger(0, 7);
  },
  function fillRange(bytes, base, getRandomInteger) {
    const offset = chooseItem(base.dataOffsets, getRandomInteger);
    bytes.fill(
      chooseItem([0x00, 0xff, 0x80], getRandomInteger),
      offset,
      offset + getRandomInteger(1, 64),
    );
  },
  function copyRange(bytes, base, getRandomInteger) {
    const offset = chooseItem(base.dataOffsets, getRandomInteger);
    bytes.copyWithin(
      chooseItem(base.dataOffsets, getRandomInteger),
      offset,
      offset + getRandomInteger(1, 200),
    );
  },
  function shiftTimeByDays(bytes, base, getRandomInteger) {
    const view = new DataView(bytes.buffer);
    const offset = chooseItem(base.timeOffsets, getRandomInteger);
    const maxDays = chooseItem([30, 3000, 20000], getRandomInteger);
    view.setUint32(
      offset,
      view.getUint32(offset) + getRandomInteger(-maxDays, maxDays) * SECONDS_PER_DAY,
    );
  },
];

/** A generated card with one to four mutations; every tenth is also truncated. */
export function createMutatedCard(seed: number): Uint8Array {
  const getRandomInteger = createRandomInteger(seed);
  const base = chooseItem(BASE_CARDS, getRandomInteger);
  const bytes = base.bytes.slice();
  for (let remainingCount = getRandomInteger(1, 4); remainingCount > 0; remainingCount--) {
    chooseItem(MUTATIONS, getRandomInteger)(bytes, base, getRandomInteger);
  }
  return seed % 10 === 0 ? bytes.slice(0, getRandomInteger(0, bytes.length)) : bytes;
}
