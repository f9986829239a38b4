import {getLegalWeeks} from '../../src/rules/getLegalWeeks';
import {parseTime} from '../support/times';
import {
  createFullDays,
  createRestedTimeline,
  findAllWarnings,
  getDutyPeriod,
  repeatEntries,
} from './scenario';
import type {Entry} from './scenario';

const EXTENDED_DAY: Entry[] = [
  ...repeatEntries(2, ['driving', 270], ['break', 45]),
  ['driving', 60],
  ['break', 750],
];
const TWO_FULL_WEEKS: Entry[] = [...createFullDays(5), ['break', 2880], ...createFullDays(6)];

describe('Art. 6(1): daily driving', () => {
  test('the third extension of a week is marked from its 541st minute', () => {
    const timeline = createRestedTimeline(...repeatEntries(3, ...EXTENDED_DAY));

    expect(findAllWarnings(timeline)).toMatchObject([
      {
        rule: 'dailyDriving',
        period: getDutyPeriod(2880, 3570),
        excessPeriod: getDutyPeriod(3510, 3570),
        limitMinutes: 540,
        earlierExtensionCount: 2,
        isProvisional: false,
      },
    ]);
  });
});

describe('Art. 6(2) and 6(3): weekly and fortnightly driving', () => {
  test('a fortnight warning gives both weeks and is provisional until the second one ends', () => {
    expect(findAllWarnings(createRestedTimeline(...TWO_FULL_WEEKS))).toMatchObject([
      {
        rule: 'fortnightDriving',
        occurrenceTime: parseTime('2026-01-24T06:00Z'),
        firstWeekMinutes: 2700,
        secondWeekMinutes: 3240,
        isProvisional: true,
      },
    ]);
  });

  test('a legal week is whole even if the period covers one minute of it', () => {
    const mondayTime = parseTime('2026-01-19T00:00Z');
    const period = {startTime: mondayTime - 1, endTime: mondayTime + 1};

    expect(getLegalWeeks(createRestedTimeline(...TWO_FULL_WEEKS), period)).toEqual([
      {
        period: {startTime: parseTime('2026-01-12T00:00Z'), endTime: mondayTime},
        drivingMinutes: 2700,
        fortnightDrivingMinutes: 2700,
      },
      {
        period: {startTime: mondayTime, endTime: parseTime('2026-01-26T00:00Z')},
        drivingMinutes: 3240,
        fortnightDrivingMinutes: 5940,
      },
    ]);
  });
});
