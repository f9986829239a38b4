import {getHourTicks} from '../../src/timeline/hourTicks';
import {getRangePeriod} from '../../src/timeline/localDates';

/** Each tick as its label and the hours elapsed since the start of the day. */
function listTicks(date: string, timeZone: string, stepHours: number) {
  const period = getRangePeriod({firstDate: date, lastDate: date}, timeZone);
  return getHourTicks(period, timeZone, stepHours).map(
    ({time, hour}) => `${hour}@${(time - period.startTime) / 60}`,
  );
}

describe('getHourTicks', () => {
  it.each([
    ['a day of 24 hours', '2026-06-23', 'Europe/Madrid', '0@0 6@6 12@12 18@18 24@24'],
    ['a day of 23 hours', '2026-03-29', 'Europe/Madrid', '0@0 6@5 12@11 18@17 24@23'],
    ['a day of 25 hours', '2026-10-25', 'Europe/Madrid', '0@0 6@7 12@13 18@19 24@25'],
    ['a half-hour zone', '2026-06-23', 'Asia/Kolkata', '0@0 6@6 12@12 18@18 24@24'],
    ['a day that starts at 01:00', '2026-03-29', 'Asia/Beirut', '6@5 12@11 18@17 24@23'],
  ])('follows the wall clock in %s', (_, date, timeZone, expectedTicks) => {
    expect(listTicks(date, timeZone, 6).join(' ')).toBe(expectedTicks);
  });

  it('repeats the hour that the clock repeats', () => {
    expect(listTicks('2026-10-25', 'Europe/Madrid', 1).slice(2, 5)).toEqual(['2@2', '2@3', '3@4']);
  });
});
