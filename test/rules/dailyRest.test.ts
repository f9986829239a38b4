import {
  createReducedDays,
  createRestedTimeline,
  DUTY_START_TIME,
  findAllRests,
  findAllWarnings,
  getDutyPeriod,
} from './scenario';
import type {Entry} from './scenario';

function findFirstRest(...entries: Entry[]) {
  return findAllRests(createRestedTimeline(...entries, ['work', 1]))[1];
}

describe('Art. 8(2) to 8(5): daily rest warnings', () => {
  test('a late rest is marked from its latest start to its real start', () => {
    expect(findAllWarnings(createRestedTimeline(['work', 922], ['break', 700]))).toMatchObject([
      {
        cause: 'tooShort',
        article: '8(2)',
        period: getDutyPeriod(0, 1440),
        excessPeriod: getDutyPeriod(900, 922),
        rest: getDutyPeriod(922, 1622),
        isRestCutByWindow: true,
        actualMinutes: 518,
        isProvisional: false,
      },
    ]);
  });

  test('a fourth reduction is marked from the end of the rest to its eleventh hour', () => {
    const timeline = createRestedTimeline(
      ...createReducedDays(3),
      ['work', 600],
      ['break', 600],
      ['work', 300],
    );

    expect(findAllWarnings(timeline)).toMatchObject([
      {
        cause: 'noReductionLeft',
        article: '8(4)',
        earlierReductionCount: 3,
        excessPeriod: getDutyPeriod(5520, 5580),
        isRestCutByWindow: false,
      },
    ]);
  });

  test('duty past the latest rest start at the data end gives a provisional warning', () => {
    expect(findAllWarnings(createRestedTimeline(['work', 901]))).toMatchObject([
      {occurrenceTime: DUTY_START_TIME + 900, rest: null, actualMinutes: 539, isProvisional: true},
    ]);
  });

  test("a crew's warning covers 30 hours", () => {
    const timeline = createRestedTimeline(['availability', 1261, {crew: true}], ['break', 660]);

    expect(findAllWarnings(timeline)).toMatchObject([
      {article: '8(5)', isCrew: true, period: getDutyPeriod(0, 1800)},
    ]);
  });
});

describe('Art. 4(g): classified daily rests', () => {
  test('a long rest is reduced if under 11 h of it lie in the window', () => {
    expect(findFirstRest(['work', 800], ['break', 720])).toMatchObject({
      dailyKind: 'reduced',
      weeklyKind: null,
      reductionNumber: 1,
      durationMinutes: 720,
      minutesInWindow: 640,
      window: getDutyPeriod(0, 1440),
    });
  });

  test('a split rest names its first part', () => {
    expect(
      findFirstRest(['work', 200], ['break', 180], ['work', 200], ['break', 540]),
    ).toMatchObject({
      dailyKind: 'split',
      firstPart: getDutyPeriod(200, 380),
      reductionNumber: null,
    });
  });

  test('a ferry rest excludes its interruption', () => {
    expect(
      findFirstRest(['work', 600], ['break', 200], ['driving', 20], ['break', 460, {ferry: true}]),
    ).toMatchObject({
      dailyKind: 'regular',
      isFerry: true,
      period: getDutyPeriod(600, 1280),
      durationMinutes: 660,
    });
  });

  test('the longest rest of a failed window is insufficient', () => {
    expect(findFirstRest(['work', 800], ['break', 480], ['work', 300])).toMatchObject({
      dailyKind: 'insufficient',
      period: getDutyPeriod(800, 1280),
    });
  });

  test('rests at the ends of the data have their recorded length', () => {
    expect(findAllRests(createRestedTimeline(['work', 600], ['unknown', 700]))).toMatchObject([
      {isStartCut: true, durationMinutes: 2700, weeklyKind: 'regular', window: null},
      {isInProgress: true, durationMinutes: 700, unknownMinutes: 700, weeklyKind: null},
    ]);
  });

  test('a rest in progress is not listed before it is a daily rest', () => {
    expect(findAllRests(createRestedTimeline(['work', 600], ['break', 539]))).toHaveLength(1);
  });
});
