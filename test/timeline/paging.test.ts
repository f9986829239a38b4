import {findAdjacentDate} from '../../src/timeline/paging';

const DATA_RANGE = {firstDate: '2026-01-28', lastDate: '2026-03-03'};

describe('findAdjacentDate', () => {
  it.each([
    ['day', '2026-02-28', 1, '2026-03-01'],
    ['week', '2026-02-11', -1, '2026-02-04'],
    ['month', '2026-01-31', 1, '2026-02-01'],
  ] as const)('moves one %s from %s', (unit, date, direction, expectedDate) => {
    expect(findAdjacentDate(unit, date, direction, DATA_RANGE)).toBe(expectedDate);
  });

  it('stays within the data in a partly covered week', () => {
    expect(findAdjacentDate('week', '2026-02-27', 1, DATA_RANGE)).toBe('2026-03-03');
  });

  it('returns null in the first month of the data', () => {
    expect(findAdjacentDate('month', '2026-01-31', -1, DATA_RANGE)).toBeNull();
  });

  it('returns to the data from a later date', () => {
    expect(findAdjacentDate('day', '2026-03-20', -1, DATA_RANGE)).toBe('2026-03-03');
  });
});
