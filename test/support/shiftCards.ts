/** Cards whose duty starts on Thursday 25 June 2026 at 06:00 UTC. */
import {MINUTES_PER_WEEK} from '../../src/timeline/time';
import {buildCardFile} from './cardBuilder/buildCardFile';
import type {ActivityEntry, CardOptions} from './cardBuilder/types';

/** 6 h of driving, 3 h of them since the last break. The data ends at 12:45. */
export const SIX_HOUR_SHIFT: ActivityEntry[] = [
  ['driving', 180],
  ['break', 45],
  ['driving', 180],
];

/** Five weeks of rest and then `activities`, so that no value lacks history. */
export function buildShiftCard(activities: ActivityEntry[], options?: CardOptions) {
  return buildCardFile({
    startTime: '2026-05-21T06:00:00Z',
    activities: [['break', 5 * MINUTES_PER_WEEK], ...activities],
    ...options,
  });
}
