import fc from 'fast-check';
import moment from 'moment-timezone';
import {
  getLocalDate,
  getMonthRange,
  getPeriodRange,
  getRangePeriod,
  getWeekRange,
} from '../../src/timeline/localDates';
import {GAP_STATE} from '../../src/timeline/segments';
import {getDuration, getEpochDay} from '../../src/timeline/time';
import {summarizeDays, summarizePeriod, sumTotals} from '../../src/timeline/totals';
import type {History} from '../../src/timeline/types';
import {createTimeline, type Entry} from '../rules/scenario';
import {parseTime} from '../support/times';

/** `distancesKm` holds one distance per UTC day from the day of `startText`. */
function createHistory(startText: string, entries: Entry[], distancesKm: number[] = []): History {
  const timeline = createTimeline(parseTime(startText), entries);
  const firstEpochDay = getEpochDay(timeline.dataStartTime);
  const dayCount = getEpochDay(timeline.dataEndTime - 1) - firstEpochDay + 1;
  return {
    timeline,
    distanceKmByEpochDay: new Map(
      distancesKm
        .slice(0, dayCount)
        .map((distanceKm, index) => [firstEpochDay + index, distanceKm]),
    ),
    recordCoverage: {vehicles: [], places: [], positions: []},
    vehicleUses: [],
    places: [],
    events: [],
  };
}

function summarizeAllDays(history: History, timeZone = 'UTC') {
  const {dataStartTime: startTime, dataEndTime: endTime} = history.timeline;
  return summarizeDays(history, getPeriodRange({startTime, endTime}, timeZone), timeZone);
}

describe('break or rest', () => {
  it.each([
    [
      179,
      [
        {break: 60, rest: 0},
        {break: 119, rest: 0},
      ],
    ],
    [
      180,
      [
        {break: 0, rest: 60},
        {break: 0, rest: 120},
      ],
    ],
  ])('categorises %i minutes across midnight by their whole length', (minutes, expectedMinutes) => {
    const history = createHistory('2026-06-23T22:00Z', [
      ['work', 60],
      ['break', minutes],
      ['work', 60],
    ]);

    expect(summarizeAllDays(history).map(day => day.totals.minutes)).toMatchObject(expectedMinutes);
  });

  it('joins a recorded and a manually entered break', () => {
    const history = createHistory('2026-06-23T08:00Z', [
      ['break', 90],
      ['break', 90, {manualEntry: true}],
    ]);

    expect(summarizeAllDays(history)[0].totals.minutes).toMatchObject({break: 0, rest: 180});
  });

  it('does not join breaks across unknown time', () => {
    const history = createHistory('2026-06-23T08:00Z', [
      ['break', 90],
      ['unknown', 300],
      ['break', 90],
    ]);

    expect(summarizeAllDays(history)[0].totals.minutes).toMatchObject({
      break: 180,
      rest: 0,
      unknown: 300,
    });
  });
});

describe('time without records', () => {
  it('counts a gap as unknown time on a day without data', () => {
    const history = createHistory('2026-06-23T00:00Z', [
      ['work', 1440],
      ['unknown', 1440],
      ['work', 60],
    ]);
    Object.assign(history.timeline.segments[1], GAP_STATE);

    expect(summarizeAllDays(history)[1]).toMatchObject({
      hasData: false,
      totals: {minutes: {unknown: 1440}},
    });
  });

  it('counts nothing after the data end', () => {
    const [day] = summarizeAllDays(createHistory('2026-06-23T00:00Z', [['driving', 100]]));

    expect(day.totals.minutes).toMatchObject({driving: 100, unknown: 0});
  });
});

describe('days with a clock change', () => {
  it.each([
    ['2026-03-28T00:00Z', [24, 23, 24]],
    ['2026-10-23T23:00Z', [24, 25, 24]],
  ])('totals the real length of each day from %s', (startText, hourCounts) => {
    const history = createHistory(startText, [['break', 6000]]);

    const days = summarizeAllDays(history, 'Europe/Lisbon').slice(0, 3);

    expect(days.map(day => day.totals.minutes.rest / 60)).toEqual(hourCounts);
  });
});

describe('distance', () => {
  it('shares a UTC day among local days in proportion to driving time', () => {
    const history = createHistory('2026-06-23T19:00Z', [['driving', 240]], [320]);

    const days = summarizeAllDays(history, 'Europe/Madrid');

    expect(days.map(day => day.totals.distanceKm)).toEqual([240, 80]);
  });

  it('keeps the distance of a day without driving', () => {
    const history = createHistory('2026-06-23T00:00Z', [['availability', 1440]], [500]);

    const days = summarizeAllDays(history, 'Europe/Madrid');

    expect(days.map(day => day.totals.distanceKm)).toEqual([500, 0]);
  });
});

describe('totals in any time zone', () => {
  const RUN_OPTIONS = {seed: 561, numRuns: 300};
  /** Each history lasts about two weeks, and so spans clock changes in many zones. */
  const START_DATES = [
    '2026-03-02',
    '2026-03-24',
    '2026-04-01',
    '2026-09-01',
    '2026-09-28',
    '2026-10-22',
  ];
  const entryArbitrary = fc.tuple(
    fc.constantFrom('driving', 'work', 'availability', 'break', 'unknown'),
    fc.integer({min: 1, max: 600}),
  );
  const historyArbitrary = fc
    .tuple(
      fc.constantFrom(...START_DATES),
      fc.array(entryArbitrary, {minLength: 50, maxLength: 90}),
      fc.array(fc.nat(900), {minLength: 40, maxLength: 40}),
    )
    .map(([date, entries, distancesKm]) => createHistory(`${date}T00:00Z`, entries, distancesKm));
  const timeZoneArbitrary = fc.constantFrom(...moment.tz.names());

  it.each([
    ['week', getWeekRange],
    ['month', getMonthRange],
  ])('adds days up to their %s', (_, getRange) => {
    fc.assert(
      fc.property(
        historyArbitrary,
        timeZoneArbitrary,
        fc.nat(20000),
        (history, timeZone, offsetMinutes) => {
          const range = getRange(
            getLocalDate(history.timeline.dataStartTime + offsetMinutes, timeZone),
          );

          expect(sumTotals(summarizeDays(history, range, timeZone))).toEqual(
            summarizePeriod(history, getRangePeriod(range, timeZone)).totals,
          );
        },
      ),
      RUN_OPTIONS,
    );
  });

  it('preserves every recorded minute and kilometre', () => {
    const sumValues = (values: number[]) => values.reduce((sum, value) => sum + value, 0);
    fc.assert(
      fc.property(historyArbitrary, timeZoneArbitrary, (history, timeZone) => {
        const {minutes, distanceKm} = sumTotals(summarizeAllDays(history, timeZone));

        expect(sumValues(Object.values(minutes))).toBe(
          sumValues(history.timeline.segments.map(getDuration)),
        );
        expect(distanceKm).toBe(sumValues([...history.distanceKmByEpochDay.values()]));
      }),
      RUN_OPTIONS,
    );
  });
});
