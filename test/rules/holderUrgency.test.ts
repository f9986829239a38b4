import {rankHoldersByUrgency} from '../../src/rules/holderUrgency';
import {getReminders} from '../../src/rules/reminders';
import type {CardHolder} from '../../src/timeline/types';
import {parseTime} from '../support/times';

const NOW = parseTime('2026-06-25T12:00:00Z');
const DAY = 1440;

function createHolder(id: string, {dataAgeDays = 1, validityDays = 500} = {}) {
  return {
    id,
    dataPeriod: {startTime: 0, endTime: NOW - dataAgeDays * DAY},
    expirySeconds: (NOW + validityDays * DAY) * 60,
  } as CardHolder;
}

describe('getReminders', () => {
  it('sets the next download 28 days after the data end', () => {
    expect(getReminders(createHolder('a', {dataAgeDays: 3}), NOW).download).toEqual({
      time: NOW + 25 * DAY,
      state: 'distant',
    });
  });

  it.each([
    [61, 'distant'],
    [60, 'near'],
    [-1, 'passed'],
  ])('rates a card that is valid for %i more days as %s', (validityDays, state) => {
    expect(getReminders(createHolder('a', {validityDays}), NOW).expiry?.state).toBe(state);
  });
});

describe('rankHoldersByUrgency', () => {
  it('orders holders by their most urgent concern', () => {
    const holders = [
      createHolder('fine'),
      createHolder('warned'),
      createHolder('expiring', {validityDays: 20}),
      createHolder('due', {dataAgeDays: 25}),
      createHolder('overdue', {dataAgeDays: 29}),
      createHolder('longOverdue', {dataAgeDays: 90}),
    ];

    const ranked = rankHoldersByUrgency(holders, {warned: 2}, NOW);

    expect(ranked.map(entry => entry.holder.id)).toEqual([
      'longOverdue',
      'overdue',
      'due',
      'expiring',
      'warned',
      'fine',
    ]);
  });

  it('puts the holder with more warnings first', () => {
    const ranked = rankHoldersByUrgency([createHolder('a'), createHolder('b')], {a: 1, b: 4}, NOW);

    expect(ranked[0].holder.id).toBe('b');
  });
});
