/**
 * ActivityChangeInfo (Regulation 2016/799, Annex IC, Appendix 1, 2.1): `scpaattt tttttttt`.
 *
 * s: slot. p: 1 if the card is not inserted. c: crew if p = 0, manual entry if p = 1.
 * aa: activity, without meaning if p = 1 and c = 0. t: minutes since 00:00 UTC.
 */
import type {Activity, Slot} from './types';

export const MINUTES_PER_DAY = 1440;

const SLOT_MASK = 0x8000;
const CREW_MASK = 0x4000;
const CARD_OUT_MASK = 0x2000;
const STATUS_MASK = CREW_MASK | CARD_OUT_MASK;
export const MINUTE_MASK = 0x07ff;
const ACTIVITY_SHIFT = 11;
const ACTIVITY_BY_CODE: readonly Activity[] = ['break', 'availability', 'work', 'driving'];

/** How an activity reached the card. `cardOut` always has the activity `unknown`. */
export type WordSource = 'tachograph' | 'manualEntry' | 'cardOut';

export interface ActivityState {
  activity: Activity;
  source: WordSource;
  /** Null unless the card was inserted. */
  slot: Slot | null;
  isCrew: boolean;
}

function decodeState(word: number): ActivityState {
  const activity = ACTIVITY_BY_CODE[(word >> ACTIVITY_SHIFT) & 0b11];
  const status = word & STATUS_MASK;
  if (status === CARD_OUT_MASK) {
    return {activity: 'unknown', source: 'cardOut', slot: null, isCrew: false};
  }
  if (status === STATUS_MASK) {
    return {activity, source: 'manualEntry', slot: null, isCrew: false};
  }
  const slot = word & SLOT_MASK ? 'coDriver' : 'driver';
  return {activity, source: 'tachograph', slot, isCrew: status === CREW_MASK};
}

/** The five state bits have 32 values, so each state is decoded once. */
const STATE_BY_BITS = Array.from({length: 32}, (_, bits) => decodeState(bits << ACTIVITY_SHIFT));

export function getWordState(word: number): Readonly<ActivityState> {
  return STATE_BY_BITS[word >> ACTIVITY_SHIFT];
}

export function getWordMinute(word: number): number {
  return word & MINUTE_MASK;
}

/** The minutes before `endMinute` that the ascending `words` give an activity other than unknown. */
export function countKnownMinutes(words: readonly number[], endMinute: number): number {
  let knownMinutes = 0;
  let nextMinute = endMinute;
  for (let index = words.length - 1; index >= 0; index--) {
    const word = words[index];
    const minute = word & MINUTE_MASK;
    if ((word & STATUS_MASK) !== CARD_OUT_MASK) {
      knownMinutes += nextMinute - minute;
    }
    nextMinute = minute;
  }
  return knownMinutes;
}
