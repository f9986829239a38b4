import {getComplianceStatus} from '../../src/rules/getComplianceStatus';
import {parseTime} from '../support/times';
import {
  createFullDays,
  createReducedDays,
  createRestedTimeline,
  createShortDays,
  createTimeline,
  DUTY_START_TIME,
  repeatEntries,
} from './scenario';
import type {Entry} from './scenario';

function getStatus(...entries: Entry[]) {
  return getComplianceStatus(createRestedTimeline(...entries));
}

const TEN_HOURS: Entry[] = [...repeatEntries(2, ['driving', 270], ['break', 45]), ['driving', 60]];

describe('resume time', () => {
  test.each<[string, Entry[], string, string]>([
    [
      'a full break',
      [
        ['driving', 270],
        ['break', 10],
      ],
      'continuousDriving',
      '2026-01-12T11:15Z',
    ],
    [
      'the second part of a break',
      [
        ['driving', 100],
        ['break', 15],
        ['driving', 170],
      ],
      'continuousDriving',
      '2026-01-12T11:15Z',
    ],
    ['a reduced daily rest', TEN_HOURS, 'dailyDriving', '2026-01-13T02:30Z'],
    [
      'a regular daily rest when no reduction is left',
      [...createReducedDays(3), ['work', 780]],
      'dailyRest',
      '2026-01-16T06:00Z',
    ],
    [
      'the first part of a split rest',
      [...createReducedDays(3), ['work', 700], ['break', 100]],
      'dailyRest',
      '2026-01-15T20:40Z',
    ],
    ['a weekly rest', createShortDays(6), 'weeklyRest', '2026-01-18T14:00Z'],
    [
      'the end of a week of 56 hours',
      [...repeatEntries(2, ...TEN_HOURS, ['break', 750]), ...createFullDays(4)],
      'weeklyDriving',
      '2026-01-19T00:00Z',
    ],
  ])('driving resumes after %s', (_title, entries, drivingLimit, resumeText) => {
    expect(getStatus(...entries)).toMatchObject({
      drivingAllowedMinutes: 0,
      drivingLimit,
      drivingResumeTime: parseTime(resumeText),
    });
  });

  test('there is none while driving is allowed', () => {
    expect(getStatus(['driving', 269]).drivingResumeTime).toBeNull();
  });
});

describe('allowed driving', () => {
  test('it is 0 while ending the rest would make it a fourth reduction', () => {
    expect(getStatus(...createReducedDays(3), ['work', 100], ['break', 600])).toMatchObject({
      drivingAllowedMinutes: 0,
      drivingLimit: 'dailyRest',
      drivingResumeTime: DUTY_START_TIME + 3 * 1440 + 760,
    });
  });

  test('two extensions on both sides of a 7 h rest both count against it', () => {
    const status = getStatus(
      ...TEN_HOURS,
      ['break', 420],
      ...TEN_HOURS,
      ['break', 660],
      ...repeatEntries(2, ['driving', 250], ['break', 45]),
    );

    expect(status).toMatchObject({drivingAllowedMinutes: 40, drivingLimit: 'dailyDriving'});
  });

  test('the regular limits are given beside the outer ones', () => {
    expect(getStatus(...createReducedDays(1), ['driving', 100])).toMatchObject({
      dailyDriving: {usedMinutes: 100, limitMinutes: 600, remainingMinutes: 500},
      regularDailyDrivingRemainingMinutes: 440,
      extensionsLeftCount: 2,
      latestDailyRestStartTime: parseTime('2026-01-13T21:00Z'),
      latestRegularDailyRestStartTime: parseTime('2026-01-13T19:00Z'),
      reductionsLeftCount: 2,
      weekStartTime: parseTime('2026-01-12T00:00Z'),
    });
  });

  test('the current period uses an extension once it is over 9 h', () => {
    expect(getStatus(...TEN_HOURS).extensionsLeftCount).toBe(1);
  });
});

describe('rest in progress', () => {
  test('a rest that began at the data end has no duration yet', () => {
    const timeline = createRestedTimeline(['driving', 100]);
    const startTime = timeline.dataEndTime;

    expect(getComplianceStatus({...timeline, runningActivity: 'break'}).restInProgress).toEqual({
      startTime,
      durationMinutes: 0,
      fullBreakTime: startTime + 45,
      reducedDailyRestTime: startTime + 540,
      regularDailyRestTime: startTime + 660,
      reducedWeeklyRestTime: startTime + 1440,
      regularWeeklyRestTime: startTime + 2700,
    });
  });

  test('a rest that ended at the data end is not in progress', () => {
    const timeline = createRestedTimeline(['driving', 100], ['break', 20]);

    expect(getComplianceStatus({...timeline, runningActivity: 'work'}).restInProgress).toBeNull();
  });

  test('a break in progress is not its own first part', () => {
    expect(getStatus(['driving', 100], ['break', 20]).restInProgress?.fullBreakTime).toBe(
      DUTY_START_TIME + 145,
    );
  });

  test('a rest that started after 13 h of duty cannot become regular', () => {
    expect(getStatus(['work', 781], ['break', 10]).restInProgress).toMatchObject({
      reducedDailyRestTime: DUTY_START_TIME + 1321,
      regularDailyRestTime: null,
    });
  });

  test('the second part of a split rest is regular after 9 h', () => {
    expect(
      getStatus(['work', 100], ['break', 180], ['work', 100], ['break', 10]).restInProgress,
    ).toMatchObject({
      reducedDailyRestTime: null,
      regularDailyRestTime: DUTY_START_TIME + 920,
    });
  });

  test('a ferry rest is prolonged by its interruption', () => {
    expect(
      getStatus(['work', 600], ['break', 200], ['driving', 20], ['break', 10, {ferry: true}])
        .restInProgress,
    ).toMatchObject({
      durationMinutes: 210,
      reducedDailyRestTime: null,
      regularDailyRestTime: DUTY_START_TIME + 1280,
    });
  });
});

describe('incomplete history', () => {
  const FIVE_WEEKS = repeatEntries(5, ...createShortDays(5), ['break', 2880]);

  test('five recorded weeks leave no value incomplete', () => {
    expect(Object.values(getStatus(...FIVE_WEEKS).incomplete)).not.toContain(true);
  });

  test('data from Saturday covers this week but not the fortnight', () => {
    expect(getStatus(['driving', 60]).incomplete).toEqual({
      drivingAllowed: true,
      continuousDriving: false,
      daily: false,
      weeklyDriving: false,
      weeklyRest: false,
      fortnightDriving: true,
      compensation: true,
    });
  });

  test('a short rest at the data start is no recorded daily rest', () => {
    const timeline = createTimeline(parseTime('2026-01-13T00:00Z'), [
      ['break', 360],
      ['driving', 60],
    ]);

    expect(getComplianceStatus(timeline).incomplete).toMatchObject({
      continuousDriving: false,
      daily: true,
      weeklyDriving: true,
      weeklyRest: true,
    });
  });

  test('days that an import lost count like days before the data', () => {
    const timeline = createRestedTimeline(...FIVE_WEEKS, ...createShortDays(3));
    const completeSinceTime = timeline.dataEndTime - 2 * 1440;

    expect(getComplianceStatus({...timeline, completeSinceTime}).incomplete).toMatchObject({
      daily: false,
      weeklyDriving: true,
      weeklyRest: true,
    });
  });
});
