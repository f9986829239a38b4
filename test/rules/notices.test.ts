import {evaluatePeriod} from '../../src/rules/evaluatePeriod';
import {
  createRestedTimeline,
  createShortDays,
  DUTY_START_TIME,
  getDataPeriod,
  getDutyPeriod,
} from './scenario';
import type {Entry} from './scenario';

function findNotices(...entries: Entry[]) {
  const timeline = createRestedTimeline(...entries);
  return evaluatePeriod(timeline, getDataPeriod(timeline)).notices;
}

test('a required break that needs unknown time gets a notice', () => {
  expect(
    findNotices(['driving', 200], ['break', 30], ['unknown', 15], ['driving', 71]),
  ).toMatchObject([
    {
      kind: 'break',
      period: getDutyPeriod(200, 245),
      occurrenceTime: DUTY_START_TIME + 230,
      unknownMinutes: 15,
    },
  ]);
});

test('a break that was not required gets no notice', () => {
  expect(findNotices(['driving', 200], ['unknown', 45], ['driving', 70])).toEqual([]);
});

test('the unknown first part of a split break gets a notice', () => {
  expect(
    findNotices(
      ['driving', 100],
      ['unknown', 15],
      ['driving', 100],
      ['break', 30],
      ['driving', 100],
    ),
  ).toMatchObject([{kind: 'break', period: getDutyPeriod(100, 115)}]);
});

test('a night without the card gets one notice, for the daily rest', () => {
  expect(findNotices(['driving', 200], ['unknown', 800], ['driving', 200])).toMatchObject([
    {kind: 'dailyRest', unknownMinutes: 800},
  ]);
});

test('a rest that is long enough without its unknown time gets no notice', () => {
  expect(findNotices(['driving', 200], ['break', 660], ['unknown', 100], ['driving', 200])).toEqual(
    [],
  );
});

test('a weekend without the card gets a notice for the weekly rest', () => {
  expect(findNotices(...createShortDays(5), ['unknown', 2880], ['work', 60])).toMatchObject([
    {kind: 'weeklyRest', unknownMinutes: 2880},
  ]);
});
