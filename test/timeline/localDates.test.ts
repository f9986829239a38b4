import {
  addDays,
  addMonths,
  countDaysBetween,
  getIsoWeekNumber,
  getLocalDate,
  getLocalMinuteOfDay,
  getMonthRange,
  getPeriodRange,
  getRangePeriod,
  getUtcOffsetMinutes,
  getWeekRange,
} from '../../src/timeline/localDates';
import {getDuration} from '../../src/timeline/time';
import {parseTime} from '../support/times';

describe('local dates', () => {
  it.each([
    ['2026-06-23T23:30Z', 'Europe/Lisbon', '2026-06-24', 30],
    ['2026-01-23T23:30Z', 'Europe/Lisbon', '2026-01-23', 1410],
    ['2026-06-23T02:00Z', 'America/New_York', '2026-06-22', 1320],
    ['2026-06-23T18:15Z', 'Asia/Kathmandu', '2026-06-24', 0],
  ])('converts %s in %s to %s, minute %i', (isoText, timeZone, date, minuteOfDay) => {
    expect(getLocalDate(parseTime(isoText), timeZone)).toBe(date);
    expect(getLocalMinuteOfDay(parseTime(isoText), timeZone)).toBe(minuteOfDay);
  });

  it.each([
    ['2026-03-29', 'Europe/Lisbon', 23],
    ['2026-10-25', 'Europe/Lisbon', 25],
    ['2026-03-29', 'Asia/Beirut', 23],
    ['2026-04-05', 'Australia/Lord_Howe', 24.5],
    ['2026-03-29', 'UTC', 24],
  ])('gives %s in %s %d hours', (date, timeZone, hourCount) => {
    const period = getRangePeriod({firstDate: date, lastDate: date}, timeZone);

    expect(getDuration(period)).toBe(hourCount * 60);
  });

  it('excludes the date at whose midnight a period ends', () => {
    const period = {
      startTime: parseTime('2026-06-23T10:00Z'),
      endTime: parseTime('2026-06-24T23:00Z'),
    };

    expect(getPeriodRange(period, 'Europe/Lisbon')).toEqual({
      firstDate: '2026-06-23',
      lastDate: '2026-06-24',
    });
  });

  it('rejects an unknown time zone', () => {
    expect(() => getUtcOffsetMinutes(0, 'Europe/Nowhere')).toThrow('Europe/Nowhere');
  });
});

describe('calendar arithmetic', () => {
  it('runs a week from Monday to Sunday', () => {
    expect(getWeekRange('2027-01-03')).toEqual({firstDate: '2026-12-28', lastDate: '2027-01-03'});
  });

  it('numbers a week by the year of its Thursday', () => {
    expect(getIsoWeekNumber('2027-01-03')).toBe(53);
  });

  it('includes the leap day in February', () => {
    expect(getMonthRange('2024-02-10')).toEqual({firstDate: '2024-02-01', lastDate: '2024-02-29'});
  });

  it('adds months without overflowing a shorter month', () => {
    expect(addMonths('2026-01-31', 1)).toBe('2026-02-01');
  });

  it('counts the days that it adds', () => {
    expect(countDaysBetween('2026-01-01', addDays('2026-01-01', -400))).toBe(-400);
  });
});
