import {extendTimeline} from '../../src/rules/extendTimeline';
import {getComplianceStatus} from '../../src/rules/getComplianceStatus';
import {planSchedule} from '../../src/rules/planSchedule';
import {projectWarnings} from '../../src/rules/projectWarnings';
import {getDuration} from '../../src/timeline/time';
import type {Timeline} from '../../src/timeline/types';
import {parseTime} from '../support/times';
import {
  createReducedDays,
  createRestedTimeline,
  createShortDays,
  DUTY_START_TIME,
} from './scenario';

function planNow(timeline: Timeline, drivingMinutes: number) {
  return planSchedule(timeline, {startTime: timeline.dataEndTime, drivingMinutes});
}

function listSteps(timeline: Timeline, drivingMinutes: number) {
  return planNow(timeline, drivingMinutes).steps.map(
    ({kind, period}) => `${kind} ${getDuration(period)}`,
  );
}

describe('extendTimeline', () => {
  test('assumed driving counts, and the original timeline is unchanged', () => {
    const timeline = createRestedTimeline(['driving', 100]);

    const extended = extendTimeline(timeline, 'driving', DUTY_START_TIME + 160);

    expect(getComplianceStatus(extended).drivingAllowedMinutes).toBe(110);
    expect(timeline).toEqual(createRestedTimeline(['driving', 100]));
  });

  test('a time before the data end changes nothing', () => {
    const timeline = createRestedTimeline(['driving', 100]);

    expect(extendTimeline(timeline, 'driving', DUTY_START_TIME)).toBe(timeline);
  });

  test('a year of rest lifts every limit', () => {
    const timeline = createRestedTimeline(['driving', 900]);

    const extended = extendTimeline(timeline, 'break', timeline.dataEndTime + 365 * 1440);

    expect(getComplianceStatus(extended)).toMatchObject({
      drivingAllowedMinutes: 270,
      extensionsLeftCount: 2,
      reductionsLeftCount: 3,
    });
  });

  test('a crew stays together', () => {
    const timeline = createRestedTimeline(['driving', 100, {crew: true}]);

    const extended = extendTimeline(timeline, 'driving', DUTY_START_TIME + 200);

    expect(getComplianceStatus(extended).isCrew).toBe(true);
  });
});

describe('projectWarnings', () => {
  const timeline = createRestedTimeline(['driving', 200]);

  test('driving past a limit gives a new warning', () => {
    expect(
      projectWarnings(timeline, {startTime: timeline.dataEndTime + 44, drivingMinutes: 100}),
    ).toMatchObject([{rule: 'continuousDriving', actualMinutes: 300}]);
  });

  test('the time until the start counts as a break', () => {
    expect(
      projectWarnings(timeline, {startTime: timeline.dataEndTime + 45, drivingMinutes: 100}),
    ).toEqual([]);
  });

  test('an existing warning is listed only if the plan worsens it', () => {
    const exceeded = createRestedTimeline(['driving', 280]);
    const project = (delayMinutes: number) =>
      projectWarnings(exceeded, {
        startTime: exceeded.dataEndTime + delayMinutes,
        drivingMinutes: 10,
      });

    expect(project(0)).toMatchObject([{actualMinutes: 290}]);
    expect(project(45)).toEqual([]);
  });

  test.each([-1, 1.5, NaN, Infinity])('drivingMinutes %d is rejected', drivingMinutes => {
    expect(() => projectWarnings(timeline, {startTime: 0, drivingMinutes})).toThrow(RangeError);
  });
});

describe('planSchedule', () => {
  test('a long drive uses an extension and a reduction', () => {
    const {steps, arrivalTime} = planNow(createRestedTimeline(), 700);

    expect(steps).toMatchObject([
      {kind: 'drive', reason: 'continuousDriving', usesExtension: false},
      {kind: 'break', totalRestMinutes: 45},
      {kind: 'drive', reason: 'continuousDriving', usesExtension: false},
      {kind: 'break', totalRestMinutes: 45},
      {kind: 'drive', reason: 'dailyDriving', usesExtension: true},
      {kind: 'dailyRest', totalRestMinutes: 540, usesReduction: true},
      {kind: 'drive', reason: 'arrival', usesExtension: false},
    ]);
    expect(arrivalTime).toBe(parseTime('2026-01-13T04:10Z'));
  });

  test('a break in progress is only completed', () => {
    expect(listSteps(createRestedTimeline(['driving', 270], ['break', 20]), 60)).toEqual([
      'break 25',
      'drive 60',
    ]);
  });

  test('the last stint is not a single minute', () => {
    expect(listSteps(createRestedTimeline(), 271)).toEqual(['drive 256', 'break 45', 'drive 15']);
  });

  test('the driver does not set off for a few minutes', () => {
    expect(listSteps(createRestedTimeline(['driving', 265]), 60)).toEqual(['break 45', 'drive 60']);
  });

  test('the daily rest is regular when no reduction is left', () => {
    const timeline = createRestedTimeline(...createReducedDays(3), ['work', 720]);

    expect(listSteps(timeline, 120)).toEqual(['drive 60', 'dailyRest 660', 'drive 60']);
  });

  test('the weekly rest is reduced after a regular one', () => {
    expect(planNow(createRestedTimeline(...createShortDays(6)), 60).steps[0]).toMatchObject({
      kind: 'weeklyRest',
      reason: 'weeklyRest',
      totalRestMinutes: 1440,
      usesReduction: true,
    });
  });

  test('the weekly rest is regular after a reduced one', () => {
    const timeline = createRestedTimeline(
      ...createShortDays(6),
      ['break', 480],
      ...createShortDays(6),
    );

    expect(planNow(timeline, 60).steps[0]).toMatchObject({
      kind: 'weeklyRest',
      totalRestMinutes: 2700,
      usesReduction: false,
    });
  });

  test('no driving needs no steps', () => {
    expect(planNow(createRestedTimeline(), 0)).toEqual({steps: [], arrivalTime: DUTY_START_TIME});
  });
});
