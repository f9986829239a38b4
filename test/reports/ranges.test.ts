import {getPresetRange, moveRangeEnd, splitRangeByWeek} from '../../src/reports/ranges';

describe('report ranges', () => {
  it.each([
    ['thisWeek', '2026-01-05', '2026-01-11'],
    ['lastWeek', '2025-12-29', '2026-01-04'],
    ['thisMonth', '2026-01-01', '2026-01-31'],
    ['lastMonth', '2025-12-01', '2025-12-31'],
    ['last28Days', '2025-12-11', '2026-01-07'],
    ['roadsideCheck', '2025-11-12', '2026-01-07'],
    ['latestData', '2025-02-17', '2025-03-12'],
  ] as const)('resolves %s on 7 January with data up to March', (preset, firstDate, lastDate) => {
    expect(getPresetRange(preset, '2026-01-07', '2025-03-12')).toEqual({firstDate, lastDate});
  });

  it('splits a range at each Monday', () => {
    expect(splitRangeByWeek({firstDate: '2026-06-21', lastDate: '2026-06-29'})).toEqual([
      {firstDate: '2026-06-21', lastDate: '2026-06-21'},
      {firstDate: '2026-06-22', lastDate: '2026-06-28'},
      {firstDate: '2026-06-29', lastDate: '2026-06-29'},
    ]);
  });

  it('moves the last date when the first is set after it', () => {
    const range = {firstDate: '2026-06-01', lastDate: '2026-06-10'};

    expect(moveRangeEnd(range, 'firstDate', '2026-06-20')).toEqual({
      firstDate: '2026-06-20',
      lastDate: '2026-06-20',
    });
  });
});
