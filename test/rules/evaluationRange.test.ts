import {evaluatePeriod} from '../../src/rules/evaluatePeriod';
import {getEvaluationPeriod} from '../../src/rules/evaluationPeriod';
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
} from './scenario';

function getDayEvaluationPeriod(date: string) {
  const startTime = parseTime(`${date}T00:00Z`);
  return getEvaluationPeriod({startTime, endTime: startTime + 1440});
}

test('a day needs its month, 8 weeks before it and 5 weeks after it', () => {
  expect(getDayEvaluationPeriod('2026-03-10')).toEqual({
    startTime: parseTime('2026-01-04T00:00Z'),
    endTime: parseTime('2026-05-06T00:00Z'),
  });
});

test('a day in the last week of a month also needs the range of the next month', () => {
  expect(getDayEvaluationPeriod('2026-03-26').endTime).toBe(parseTime('2026-06-05T00:00Z'));
});

test('half a year without a weekly rest gives one warning, in its last week', () => {
  const timeline = createRestedTimeline(...createShortDays(180), ['break', 2700]);
  const lastDutyEndTime = DUTY_START_TIME + 179 * 1440 + 480;

  expect(findAllWarnings(timeline).filter(({rule}) => rule === 'weeklyRestLate')).toMatchObject([
    {occurrenceTime: lastDutyEndTime - 7 * 1440, seriousness: 'verySerious', isProvisional: true},
  ]);
});

test('a rest that is longer than the range of a month is listed once, in full', () => {
  const restMinutes = 300 * 1440;
  const timeline = createRestedTimeline(['work', 60], ['unknown', restMinutes], ['work', 60]);

  expect(findAllRests(timeline).slice(1)).toMatchObject([
    {
      period: getDutyPeriod(60, 60 + restMinutes),
      durationMinutes: restMinutes,
      unknownMinutes: restMinutes,
      isStartCut: false,
      isEndCut: false,
    },
  ]);
});

test('a period outside the data has no results', () => {
  const timeline = createRestedTimeline(['driving', 1000]);

  expect(evaluatePeriod(timeline, getDutyPeriod(1000, 5000))).toEqual({
    warnings: [],
    notices: [],
    rests: [],
  });
});

test('a timeline without segments has a status whose values are all incomplete', () => {
  const status = getComplianceStatus(createTimeline(DUTY_START_TIME, []));

  expect(status.drivingAllowedMinutes).toBe(270);
  expect(Object.values(status.incomplete)).not.toContain(false);
});
