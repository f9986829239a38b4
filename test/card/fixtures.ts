import {FILE_ID} from '../../src/card/blocks';
import {parseCardFile} from '../../src/card/parseCardFile';
import type {DriverCard} from '../../src/card/types';
import {buildBlocks} from '../support/cardBuilder/buildBlocks';
import {buildCardFile, joinBlocks} from '../support/cardBuilder/buildCardFile';
import {encodeWord} from '../support/cardBuilder/encodeActivities';
import type {Block, CardOptions, DayInput} from '../support/cardBuilder/types';

/** 2026-03-02. */
export const FIRST_DAY = 20_514;
export const FIRST_SECONDS = FIRST_DAY * 86_400;

/** The length of each record that `createDay` gives by default. */
export const DAY_RECORD_BYTES = 18;

export const SHIFT_WORDS = [
  encodeWord('break', 0),
  encodeWord('driving', 480),
  encodeWord('break', 720),
];

export function createDay(dayIndex: number, activityWords = SHIFT_WORDS): DayInput {
  return {epochDay: FIRST_DAY + dayIndex, activityWords};
}

export function listIndexes(count: number): number[] {
  return Array.from({length: count}, (_, index) => index);
}

export function createDays(count: number): DayInput[] {
  return listIndexes(count).map(index => createDay(index));
}

export function getDayIndexes(card: DriverCard): number[] {
  return card.days.map(day => day.epochDay - FIRST_DAY);
}

export function parseCard(bytes: Uint8Array): DriverCard {
  const {card, error} = parseCardFile(bytes);
  if (!card) {
    throw new Error(`parseCardFile returned the error ${error.code}`);
  }
  return card;
}

export function parseBuiltCard(options: CardOptions): DriverCard {
  return parseCard(buildCardFile(options));
}

function findBlockIndex(blocks: Block[], fileId: number, appendix: number): number {
  return blocks.findIndex(block => block.fileId === fileId && block.appendix === appendix);
}

/** The offset of a block's header in the file that `options` give. */
export function findBlockOffset(options: CardOptions, fileId: number, appendix = 0): number {
  const blocks = buildBlocks(options);
  return joinBlocks(blocks.slice(0, findBlockIndex(blocks, fileId, appendix))).length;
}

/** Parses a card after writing `bytes` at `offset` of one block's value. */
export function parseEditedCard(
  options: CardOptions,
  edit: {fileId: number; appendix?: number; offset: number; bytes: number[]},
): DriverCard {
  const blocks = buildBlocks(options);
  blocks[findBlockIndex(blocks, edit.fileId, edit.appendix ?? 0)].value.set(
    edit.bytes,
    edit.offset,
  );
  return parseCard(joinBlocks(blocks));
}

/** The file offset of a day record of `createDays`, in the first-generation application. */
export function findDayOffset(options: CardOptions, dayIndex: number): number {
  const headerAndPointerBytes = 9;
  const bufferOffset = findBlockOffset(options, FILE_ID.driverActivity) + headerAndPointerBytes;
  return bufferOffset + dayIndex * DAY_RECORD_BYTES;
}
