import {getComplianceStatus} from '../../src/rules/getComplianceStatus';
import {parseTime} from '../support/times';
import {
  createRestedTimeline,
  createShortDays,
  createTimeline,
  DUTY_START_TIME,
  findAllRests,
  findAllWarnings,
  getDutyPeriod,
  repeatEntries,
} from './scenario';
import type {Entry} from './scenario';

/** Five short days and a weekly rest of `restMinutes` that starts on Friday at 14:00. */
function createWeek(restMinutes: number): Entry[] {
  return [...createShortDays(5), ['break', restMinutes - 960]];
}

/** A week that ends with 24 h of rest on Sunday at 06:00, and so owes 21 h by 9 February. */
const REDUCED_WEEK: Entry[] = [...createShortDays(5), ['work', 1], ['break', 1440]];
const DEADLINE_TIME = parseTime('2026-02-09T00:00Z');

/** A week of exactly seven days whose rests have no more than 2 h to spare. */
const TIGHT_WEEK: Entry[] = [
  ...repeatEntries(5, ['work', 780], ['break', 660]),
  ['work', 180],
  ['break', 2700],
];

describe('Art. 8(6): weekly rest', () => {
  test('a late weekly rest is marked from its due time', () => {
    const timeline = createRestedTimeline(...createShortDays(6), ['work', 100], ['break', 2700]);

    expect(findAllWarnings(timeline)).toMatchObject([
      {
        rule: 'weeklyRestLate',
        dueTime: DUTY_START_TIME + 8640,
        excessPeriod: getDutyPeriod(8640, 8740),
        isProvisional: false,
      },
    ]);
  });

  test('two weeks with only reduced rests are shown on their last minute', () => {
    // The data starts on Monday, so that no regular rest overlaps the two weeks.
    const timeline = createTimeline(parseTime('2026-01-12T00:00Z'), [
      ...REDUCED_WEEK,
      ...REDUCED_WEEK,
      ...createShortDays(4),
    ]);

    expect(findAllWarnings(timeline).filter(({rule}) => rule === 'weeklyRestShort')).toEqual([
      expect.objectContaining({
        cause: 'noRegularRest',
        occurrenceTime: parseTime('2026-01-25T23:59Z'),
        excessPeriod: null,
      }),
    ]);
  });

  test('an additional weekly rest owes nothing', () => {
    const timeline = createRestedTimeline(
      ['work', 60],
      ['break', 1440],
      ['work', 60],
      ['break', 2700],
      ...createWeek(2700),
    );

    expect(findAllRests(timeline)[1]).toMatchObject({
      weeklyKind: 'reduced',
      isAdditional: true,
      compensation: null,
    });
  });
});

describe('Art. 8(6b): compensation', () => {
  test('the status lists an open compensation', () => {
    const status = getComplianceStatus(createRestedTimeline(...REDUCED_WEEK, ['work', 60]));

    expect(status.openCompensations).toEqual([
      {
        reducedRest: getDutyPeriod(7201, 8641),
        owedMinutes: 1260,
        deadlineTime: DEADLINE_TIME,
        safeDeadlineTime: DEADLINE_TIME,
        settledTime: null,
      },
    ]);
  });

  test('the safe deadline of a rest across Monday is one week earlier', () => {
    const timeline = createRestedTimeline(...createShortDays(6), ['break', 1680]);

    expect(getComplianceStatus(timeline).openCompensations).toMatchObject([
      {deadlineTime: parseTime('2026-02-16T00:00Z'), safeDeadlineTime: DEADLINE_TIME},
    ]);
  });

  test('a reduced rest records the end of the rest that repaid it', () => {
    const timeline = createRestedTimeline(...REDUCED_WEEK, ...createWeek(3960));

    expect(findAllRests(timeline).find(rest => rest.compensation)?.compensation).toMatchObject({
      settledTime: timeline.dataEndTime,
    });
  });

  test('a missed deadline gives a warning on its last minute', () => {
    const timeline = createRestedTimeline(...REDUCED_WEEK, ...repeatEntries(4, ...TIGHT_WEEK));

    expect(findAllWarnings(timeline)).toMatchObject([
      {
        rule: 'weeklyRestCompensation',
        occurrenceTime: DEADLINE_TIME - 1,
        reducedRestMinutes: 1440,
        deadlineTime: DEADLINE_TIME,
        actualMinutes: 120,
        limitMinutes: 1260,
      },
    ]);
  });
});
