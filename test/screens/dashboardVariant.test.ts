import {getDataAge, getOverviewVariant} from '../../src/components/compliance/overviewVariant';

const DATA_END_TIME = 10_000;
const DRIVING_STATUS = {
  evaluationTime: DATA_END_TIME,
  drivingAllowedMinutes: 90,
  drivingResumeTime: null,
};
const RESTING_STATUS = {
  evaluationTime: DATA_END_TIME,
  drivingAllowedMinutes: 0,
  drivingResumeTime: DATA_END_TIME + 2700,
};

describe('getOverviewVariant', () => {
  it.each([0, 89])(
    'allows driving until a fixed time %i minutes after the data end',
    ageMinutes => {
      expect(getOverviewVariant(DRIVING_STATUS, DATA_END_TIME + ageMinutes)).toEqual({
        kind: 'mayDrive',
        time: DATA_END_TIME + 90,
      });
    },
  );

  it('is outdated from the minute in which the allowed driving ends', () => {
    expect(getOverviewVariant(DRIVING_STATUS, DATA_END_TIME + 90)).toEqual({kind: 'outdated'});
  });

  it('is outdated if the data is ahead of the clock', () => {
    expect(getOverviewVariant(DRIVING_STATUS, DATA_END_TIME - 1)).toEqual({kind: 'outdated'});
  });

  it('gives the resume time if no driving is left', () => {
    expect(getOverviewVariant(RESTING_STATUS, DATA_END_TIME + 60)).toEqual({
      kind: 'mustRest',
      time: DATA_END_TIME + 2700,
    });
  });

  it('is outdated once the resume time is reached', () => {
    const status = {...RESTING_STATUS, drivingResumeTime: DATA_END_TIME + 45};

    expect(getOverviewVariant(status, DATA_END_TIME + 45)).toEqual({kind: 'outdated'});
  });

  it('is outdated after 24 h even if the resume time is still ahead', () => {
    expect(getOverviewVariant(RESTING_STATUS, DATA_END_TIME + 1441)).toEqual({kind: 'outdated'});
  });
});

describe('getDataAge', () => {
  it.each([
    [-1, 'aheadOfClock'],
    [0, 'recent'],
    [1440, 'recent'],
    [1441, 'stale'],
  ])('classifies an age of %i minutes as %s', (ageMinutes, expected) => {
    expect(getDataAge(DATA_END_TIME, DATA_END_TIME + ageMinutes)).toBe(expected);
  });
});
