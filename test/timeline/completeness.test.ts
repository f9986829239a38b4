import {isFortnightComplete} from '../../src/timeline/completeness';
import type {History} from '../../src/timeline/types';

const getWeek = (index: number) => ({startTime: index * 10080, endTime: (index + 1) * 10080});
const history = {timeline: {dataStartTime: 0}, lostPeriods: [getWeek(5)]} as History;

describe('isFortnightComplete', () => {
  it.each([
    ['the first week of the data', 0, false],
    ['a week before lost days', 4, true],
    ['the week after lost days', 6, false],
    ['a later week', 7, true],
  ])('rates %s', (_description, weekIndex, expected) => {
    expect(isFortnightComplete(history, getWeek(weekIndex))).toBe(expected);
  });
});
