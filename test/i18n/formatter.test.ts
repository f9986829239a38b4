import {createTestFormatter} from '../support/testFormatter';
import {parseTime} from '../support/times';

const replaceNoBreakSpaces = (text: string) => text.replaceAll('\u00a0', ' ');

describe('formatter', () => {
  it.each([
    [0, '0 min'],
    [45, '45 min'],
    [240, '4 h'],
    [270, '4 h 30 min'],
    [3360, '56 h'],
  ])('formats %i minutes as %s', async (minutes, expected) => {
    const {formatDuration} = await createTestFormatter();

    expect(replaceNoBreakSpaces(formatDuration(minutes))).toBe(expected);
  });

  it('pads the minutes of a compact duration', async () => {
    const {formatCompactDuration} = await createTestFormatter();

    expect(formatCompactDuration(485)).toBe('8h05');
  });

  it.each([
    ['00:05', '12:05 am'],
    ['12:00', '12:00 pm'],
    ['23:59', '11:59 pm'],
  ])('formats %s on the 12-hour clock as %s', async (time, expected) => {
    const {formatTime} = await createTestFormatter({uses24HourClock: false});

    expect(replaceNoBreakSpaces(formatTime(parseTime(`2026-06-25T${time}:00Z`)))).toBe(expected);
  });

  it('skips the missing hour at the start of summer time', async () => {
    const {formatTimeRange} = await createTestFormatter({timeZone: 'Europe/Berlin'});
    const startTime = parseTime('2026-03-29T00:30:00Z');

    expect(formatTimeRange({startTime, endTime: startTime + 60})).toBe('01:30 – 03:30');
  });

  it('ends a range at midnight with 24:00', async () => {
    const {formatTimeRange} = await createTestFormatter();
    const endTime = parseTime('2026-06-26T00:00:00Z');

    expect(formatTimeRange({startTime: endTime - 90, endTime})).toBe('22:30 – 24:00');
  });

  it.each([
    ['2026-06-24', 'yesterday'],
    ['2026-06-26', 'tomorrow'],
    ['2026-07-01', 'Wed'],
    ['2026-07-02', 'Thu 2 Jul'],
    ['2026-06-21', 'Sun 21 Jun'],
    ['2025-12-31', '31 Dec 2025'],
  ])('names %s, seen from 25 June 2026, as %s', async (date, expected) => {
    const {formatRelativeDate} = await createTestFormatter();

    expect(
      formatRelativeDate(parseTime(`${date}T08:00:00Z`), parseTime('2026-06-25T12:00:00Z')),
    ).toBe(expected);
  });

  it.each([
    ['en', '11,406.50'],
    ['de', '11.406,50'],
    ['pl', '11 406,50'],
  ] as const)('uses the separators of %s', async (language, expected) => {
    const {formatNumber} = await createTestFormatter({language});

    expect(replaceNoBreakSpaces(formatNumber(11406.5, 2))).toBe(expected);
  });

  it('declines a Polish month after a day number', async () => {
    const {formatDate} = await createTestFormatter({language: 'pl'});

    expect(formatDate('2026-06-25', 'full')).toContain('25 czerwca 2026');
  });

  it('names a stored country code in the current language', async () => {
    const {formatCountry} = await createTestFormatter({language: 'ro'});

    expect(formatCountry('ES')).toBe('Spania');
  });

  it('shows the code of an event that the regulation does not describe', async () => {
    const {formatEventCode} = await createTestFormatter();

    expect(formatEventCode(0x9a)).toBe('Manufacturer’s code 9A');
  });
});
