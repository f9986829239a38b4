import {screen} from '@testing-library/react-native';
import type {ActivityEntry, CardOptions} from '../support/cardBuilder/types';
import {pressControl, renderApp} from '../support/renderApp';
import {buildShiftCard} from '../support/shiftCards';

const LATE_BREAK: ActivityEntry[] = [
  ['driving', 300],
  ['break', 45],
];

async function openWarning(title: RegExp, activities: ActivityEntry[], options?: CardOptions) {
  await renderApp({cards: [buildShiftCard(activities, options)], now: '2026-06-27T12:00Z'});
  await pressControl(title);
}

describe('the warning sheet', () => {
  it('explains a possible infringement with its seriousness and article', async () => {
    await openWarning(/Break taken 30\smin late/, LATE_BREAK);

    expect(screen.getByText('Possible infringement')).toBeOnTheScreen();
    expect(screen.getByText(/You drove 5 h without a full break/)).toBeOnTheScreen();
    expect(screen.getByText('Serious')).toBeOnTheScreen();
    expect(screen.getByText('Article 7')).toBeOnTheScreen();
  });

  it('charts the period', async () => {
    await openWarning(/Break taken/, LATE_BREAK);

    expect(await screen.findByRole('img', {name: /Thu 25 Jun, 06:00 – 11:00/})).toBeOnTheScreen();
  });

  it('mentions unknown time in the period', async () => {
    await openWarning(/Break taken/, [['driving', 10], ['unknown', 10], ...LATE_BREAK]);

    expect(screen.getByText(/Unknown time in this period: 10 min/)).toBeOnTheScreen();
  });

  it.each([
    ['overlaps the period', '2026-06-25T07:00Z', 1],
    ['ended before the period', '2026-06-25T05:30Z', 0],
  ])('handles an unclosed card session that %s', async (_name, end, expectedCount) => {
    const beginSeconds = Date.parse('2026-06-25T05:00Z') / 1000;
    await openWarning(/Break taken/, LATE_BREAK, {
      events: [{kind: 'event', code: 0x06, beginSeconds, endSeconds: Date.parse(end) / 1000}],
    });
    await screen.findByRole('img', {name: /Activities of the period/});

    expect(screen.queryAllByText(/card session not closed/)).toHaveLength(expectedCount);
  });

  it('marks a value that later data can worsen as provisional', async () => {
    await openWarning(/Break taken/, [['driving', 300]]);

    expect(screen.getByText(/This value is provisional/)).toBeOnTheScreen();
  });

  it('opens the day of the warning', async () => {
    await openWarning(/Break taken/, LATE_BREAK);

    await pressControl('Open this day');

    expect(await screen.findByRole('heading', {name: /Thursday 25 June/})).toBeOnTheScreen();
  });
});
