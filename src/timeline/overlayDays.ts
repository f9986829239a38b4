import {appendCardDay, appendSegment} from './segments';
import {MINUTES_PER_DAY} from './time';
import type {Segment, SegmentSource, StoredDay} from './types';

const PRIORITY_BY_SOURCE: Record<SegmentSource, number> = {
  tachograph: 3,
  manualEntry: 2,
  cardOut: 1,
  gap: 0,
};

function getDaySegments(day: StoredDay): Segment[] {
  const segments: Segment[] = [];
  appendCardDay(segments, day);
  return segments;
}

/**
 * Appends one UTC day that several cards of one holder recorded. At each minute an inserted card
 * wins over a manual entry, and that over unknown time; on a tie the newer card wins.
 */
export function appendOverlaidDays(segments: Segment[], copies: StoredDay[]): void {
  const layers = [...copies].sort((a, b) => b.cardRank - a.cardRank).map(getDaySegments);
  let time = copies[0].epochDay * MINUTES_PER_DAY;
  const dayEndTime = time + MINUTES_PER_DAY;
  while (time < dayEndTime) {
    const candidates = layers.map(layer => layer[0]);
    const winner = candidates.reduce((best, candidate) =>
      PRIORITY_BY_SOURCE[candidate.source] > PRIORITY_BY_SOURCE[best.source] ? candidate : best,
    );
    const endTime = Math.min(...candidates.map(candidate => candidate.endTime));
    appendSegment(segments, winner, time, endTime);
    for (const layer of layers) {
      if (layer[0].endTime === endTime) {
        layer.shift();
      }
    }
    time = endTime;
  }
}
