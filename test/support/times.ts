import type {Period} from '../../src/timeline/types';

/** Every instant that a card can record. */
export const ALL_TIME: Period = {startTime: 0, endTime: Math.ceil(2 ** 32 / 60)};

export function parseSeconds(isoTime: string): number {
  return Date.parse(isoTime) / 1000;
}

export function parseTime(isoTime: string): number {
  return parseSeconds(isoTime) / 60;
}
