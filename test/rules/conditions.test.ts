import type {ConditionType} from '../../src/card/types';
import {extendTimeline} from '../../src/rules/extendTimeline';
import {getComplianceStatus} from '../../src/rules/getComplianceStatus';
import type {Timeline} from '../../src/timeline/types';
import {createCondition, createRestedTimeline, DUTY_START_TIME, findAllWarnings} from './scenario';
import type {Entry} from './scenario';

function createTimelineWith(entries: Entry[], ...records: [ConditionType, number][]): Timeline {
  const conditions = records.map(([type, offset]) =>
    createCondition(type, DUTY_START_TIME + offset),
  );
  return {...createRestedTimeline(...entries), conditions};
}

function getDrivingMinutes(timeline: Timeline) {
  return getComplianceStatus(timeline).weeklyDriving.usedMinutes;
}

describe('Art. 6(5): out of scope', () => {
  test('only the driving between the begin and the end record becomes work', () => {
    const timeline = createTimelineWith(
      [['driving', 200]],
      ['outOfScopeBegin', 50],
      ['outOfScopeEnd', 80],
    );

    expect(getDrivingMinutes(timeline)).toBe(170);
  });

  test('withdrawing the card ends the condition', () => {
    const entries: Entry[] = [
      ['driving', 100],
      ['unknown', 10],
      ['driving', 40],
    ];

    expect(getDrivingMinutes(createTimelineWith(entries, ['outOfScopeBegin', 0]))).toBe(40);
  });

  test('inserting the card ends the condition', () => {
    const entries: Entry[] = [
      ['unknown', 10],
      ['driving', 40],
    ];

    expect(getDrivingMinutes(createTimelineWith(entries, ['outOfScopeBegin', 5]))).toBe(40);
  });

  test('a condition entered in the minute of the insertion stays open', () => {
    const entries: Entry[] = [
      ['unknown', 10],
      ['driving', 40],
    ];

    expect(getDrivingMinutes(createTimelineWith(entries, ['outOfScopeBegin', 10]))).toBe(0);
  });

  test('assumed driving counts although a condition was open at the data end', () => {
    const timeline = createTimelineWith([['driving', 100]], ['outOfScopeBegin', 0]);

    expect(getDrivingMinutes(extendTimeline(timeline, 'driving', DUTY_START_TIME + 130))).toBe(30);
  });
});

describe('Art. 9(1): ferry and train', () => {
  /** The rest from minute 700 to 1380 is lawful only as a ferry rest. */
  function createCrossing(beforeBoarding: Entry): Entry[] {
    return [
      ['work', 690],
      beforeBoarding,
      ['break', 400],
      ['driving', 20],
      ['break', 260],
      ['work', 60],
    ];
  }

  test.each<[string, Entry, [ConditionType, number][], string[]]>([
    ['no record', ['work', 10], [], ['dailyRest']],
    ['an instant inside the rest', ['work', 10], [['ferryInstant', 900]], []],
    ['an instant 60 minutes before the rest', ['work', 10], [['ferryInstant', 640]], []],
    ['an instant 61 minutes before the rest', ['work', 10], [['ferryInstant', 639]], ['dailyRest']],
    ['a begin without an end', ['work', 10], [['ferryBegin', 680]], []],
    ['a begin in the last minute of driving', ['driving', 10], [['ferryBegin', 699]], []],
    ['a begin that driving ends', ['driving', 10], [['ferryBegin', 680]], ['dailyRest']],
    [
      'a begin that withdrawal ends',
      ['work', 10, {manualEntry: true}],
      [['ferryBegin', 680]],
      ['dailyRest'],
    ],
    [
      'an end before the rest',
      ['work', 10],
      [
        ['ferryBegin', 680],
        ['ferryEnd', 700],
      ],
      ['dailyRest'],
    ],
  ])('%s', (_title, beforeBoarding, records, expectedRules) => {
    const timeline = createTimelineWith(createCrossing(beforeBoarding), ...records);

    expect(findAllWarnings(timeline).map(warning => warning.rule)).toEqual(expectedRules);
  });
});
