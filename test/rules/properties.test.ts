/** PROPERTY_RUN_COUNT raises the number of random histories for a longer search. */
import fc from 'fast-check';
import {buildActivityIndex} from '../../src/rules/activityIndex';
import {checkRules} from '../../src/rules/checkRules';
import {evaluatePeriod} from '../../src/rules/evaluatePeriod';
import {getEvaluationPeriod} from '../../src/rules/evaluationPeriod';
import {extendTimeline} from '../../src/rules/extendTimeline';
import {getComplianceStatus} from '../../src/rules/getComplianceStatus';
import {getLegalWeeks} from '../../src/rules/getLegalWeeks';
import {planSchedule} from '../../src/rules/planSchedule';
import {getWarningId} from '../../src/rules/warningDraft';
import {clipPeriods, containsTime, getDuration} from '../../src/timeline/time';
import type {Period, Timeline} from '../../src/timeline/types';
import {createTimelineArbitrary} from './arbitraries';
import {findAllWarnings, getDataPeriod} from './scenario';

const runCount = Number(process.env.PROPERTY_RUN_COUNT ?? 200);
const recentHistory = createTimelineArbitrary(35);
const longHistory = createTimelineArbitrary(200);

function assertProperty<T>(property: fc.IProperty<T>, runShare = 1) {
  fc.assert(property, {seed: 561, endOnFailure: true, numRuns: Math.ceil(runCount * runShare)});
}

function findAddedWarnings(before: Timeline, after: Timeline) {
  const existingIds = findAllWarnings(before).map(warning => warning.id);
  return findAllWarnings(after).filter(warning => !existingIds.includes(warning.id));
}

function loadPart(timeline: Timeline, period: Period): Timeline {
  return {...timeline, segments: clipPeriods(timeline.segments, getEvaluationPeriod(period))};
}

function getAllowedMinutesAfterRest(timeline: Timeline, endTime: number) {
  return getComplianceStatus(extendTimeline(timeline, 'break', endTime)).drivingAllowedMinutes;
}

test('driving for the allowed time adds no warning', () => {
  assertProperty(
    fc.property(recentHistory, timeline => {
      const endTime = timeline.dataEndTime + getComplianceStatus(timeline).drivingAllowedMinutes;

      expect(findAddedWarnings(timeline, extendTimeline(timeline, 'driving', endTime))).toEqual([]);
    }),
  );
});

test('driving is allowed at the resume time and at no earlier time', () => {
  assertProperty(
    fc.property(recentHistory, fc.nat(), (timeline, offset) => {
      const resumeTime = getComplianceStatus(timeline).drivingResumeTime;
      fc.pre(resumeTime !== null);
      const earlierTime = resumeTime - 1 - (offset % (resumeTime - timeline.dataEndTime));

      expect(getAllowedMinutesAfterRest(timeline, resumeTime)).toBeGreaterThan(0);
      expect(getAllowedMinutesAfterRest(timeline, resumeTime - 1)).toBe(0);
      expect(getAllowedMinutesAfterRest(timeline, earlierTime)).toBe(0);
    }),
    0.25,
  );
});

test('a planned schedule covers the driving and adds no warning', () => {
  const drivingMinutesArbitrary = fc.integer({min: 1, max: 3600});
  assertProperty(
    fc.property(
      recentHistory,
      fc.nat(900),
      drivingMinutesArbitrary,
      (timeline, delayMinutes, drivingMinutes) => {
        const startTime = timeline.dataEndTime + delayMinutes;
        const {steps, arrivalTime} = planSchedule(timeline, {startTime, drivingMinutes});

        let planned = extendTimeline(timeline, 'break', startTime);
        let drivenMinutes = 0;
        for (const {kind, period} of steps) {
          expect(period.startTime).toBe(planned.dataEndTime);
          planned = extendTimeline(planned, kind === 'drive' ? 'driving' : 'break', period.endTime);
          drivenMinutes += kind === 'drive' ? getDuration(period) : 0;
        }
        expect([drivenMinutes, arrivalTime]).toEqual([drivingMinutes, planned.dataEndTime]);
        expect(findAddedWarnings(timeline, planned)).toEqual([]);
      },
    ),
    0.25,
  );
});

test('neither the viewed period nor the loaded part changes a result', () => {
  assertProperty(
    fc.property(
      longHistory,
      fc.nat(),
      fc.integer({min: 1, max: 20000}),
      (timeline, offset, length) => {
        const data = getDataPeriod(timeline);
        const startTime = data.startTime + (offset % getDuration(data));
        const period = {startTime, endTime: startTime + length};
        const part = loadPart(timeline, period);
        const whole = evaluatePeriod(timeline, data);
        const occursInPeriod = (item: {occurrenceTime: number}) =>
          containsTime(period, item.occurrenceTime);

        expect(evaluatePeriod(part, period)).toEqual({
          warnings: whole.warnings.filter(occursInPeriod),
          notices: whole.notices.filter(occursInPeriod),
          rests: whole.rests.filter(rest => clipPeriods([rest.period], period).length > 0),
        });
        expect(getLegalWeeks(part, period)).toEqual(getLegalWeeks(timeline, period));
      },
    ),
    0.15,
  );
});

test('the loaded part does not change the status', () => {
  assertProperty(
    fc.property(longHistory, timeline => {
      const {dataEndTime} = timeline;
      const part = loadPart(timeline, {startTime: dataEndTime, endTime: dataEndTime});

      expect(getComplianceStatus(part)).toEqual(getComplianceStatus(timeline));
    }),
    0.1,
  );
});

test('evaluating by month finds the warnings of one evaluation of the whole history', () => {
  assertProperty(
    fc.property(longHistory, timeline => {
      const data = getDataPeriod(timeline);
      const expectedIds = checkRules(buildActivityIndex(timeline, data), data).map(getWarningId);

      expect(findAllWarnings(timeline).map(getWarningId).sort()).toEqual(expectedIds.sort());
    }),
    0.15,
  );
});
