import {act, screen} from '@testing-library/react-native';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import type {ActivityEntry, CardOptions} from '../support/cardBuilder/types';
import {pressControl, renderApp} from '../support/renderApp';
import {buildShiftCard, SIX_HOUR_SHIFT} from '../support/shiftCards';

/** 10 h of driving. The data ends at 17:30. */
const TEN_HOUR_SHIFT: ActivityEntry[] = [
  ['driving', 270],
  ['break', 45],
  ['driving', 270],
  ['break', 45],
  ['driving', 60],
];

async function renderDashboard(activities: ActivityEntry[], now: string, options?: CardOptions) {
  const phone = await renderApp({cards: [buildShiftCard(activities, options)], now});
  await screen.findByText('Plan rest');
  return phone;
}

describe('the empty home', () => {
  it('explains how to get a card file', async () => {
    await renderApp();

    expect(await screen.findByText(/card reader, a download key/)).toBeOnTheScreen();
  });

  it('opens the file picker', async () => {
    const {services} = await renderApp();

    await pressControl('Import DDD file');

    expect(services.filePicker.pickFiles).toHaveBeenCalledTimes(1);
  });
});

describe('the overview card', () => {
  it('says until when driving is allowed and what follows', async () => {
    await renderDashboard(SIX_HOUR_SHIFT, '2026-06-25T13:30Z');

    expect(screen.getByText('You may drive until')).toBeOnTheScreen();
    expect(screen.getByText('14:15')).toBeOnTheScreen();
    expect(screen.getByText('Then take a 45 min break')).toBeOnTheScreen();
  });

  it('gives the deadlines of the daily and the weekly rest', async () => {
    await renderDashboard(SIX_HOUR_SHIFT, '2026-06-25T12:50Z');

    expect(screen.getByText('Today, 19:00')).toBeOnTheScreen();
    expect(screen.getByText('11 h · or 9 h by 21:00')).toBeOnTheScreen();
    expect(screen.getByText('Wed, 06:00')).toBeOnTheScreen();
  });

  it('states the past once the clock passes the allowed time', async () => {
    const {device} = await renderDashboard(SIX_HOUR_SHIFT, '2026-06-25T14:14Z');

    device.now = '2026-06-25T14:15Z';
    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText('At 12:45 you had 1 h 30 min left')).toBeOnTheScreen();
    expect(screen.queryByText('You may drive until')).toBeNull();
    expect(screen.getByRole('button', {name: 'Import DDD file'})).toBeOnTheScreen();
  });

  it('warns of data that is over 24 h old', async () => {
    await renderDashboard(SIX_HOUR_SHIFT, '2026-06-26T12:46Z');

    expect(screen.getByText('Card data is over 24 hours old')).toBeOnTheScreen();
    expect(screen.getByText(/based on data up to 25 Jun 2026, 12:45/)).toBeOnTheScreen();
  });

  it('gives no permission from data that is ahead of the clock', async () => {
    await renderDashboard(SIX_HOUR_SHIFT, '2026-06-25T10:00Z');

    expect(screen.getByText(/ahead of this phone’s clock/)).toBeOnTheScreen();
    expect(screen.queryByText('You may drive until')).toBeNull();
  });

  it('says when driving may resume if none is left', async () => {
    await renderDashboard(TEN_HOUR_SHIFT, '2026-06-25T17:35Z');

    expect(screen.getByText('You may drive again at')).toBeOnTheScreen();
    expect(screen.getByText('02:30')).toBeOnTheScreen();
    expect(screen.getByText('tomorrow')).toBeOnTheScreen();
  });

  it('says when the allowed driving uses an extension', async () => {
    await renderDashboard([...SIX_HOUR_SHIFT, ['break', 45]], '2026-06-25T13:30Z');

    expect(screen.getByText('This uses a 10 h day. You reach 9 h at 16:30.')).toBeOnTheScreen();
  });

  it('says when the allowed driving uses a reduction', async () => {
    await renderDashboard([['work', 720]], '2026-06-25T18:00Z');

    expect(screen.getByText(/only for a reduced daily rest/)).toBeOnTheScreen();
  });

  it('marks a deadline that the data shows as missed', async () => {
    await renderDashboard([['work', 960]], '2026-06-25T22:05Z');

    expect(screen.getByText('Overdue')).toBeOnTheScreen();
  });

  it('does not call a rest overdue that began in time and is still running', async () => {
    await renderDashboard(
      [
        ['work', 720],
        ['break', 360],
      ],
      '2026-06-26T01:00Z',
      {runningActivity: 'break'},
    );

    expect(screen.getByText('Rest began in time')).toBeOnTheScreen();
    expect(screen.queryByText('Overdue')).toBeNull();
  });

  it('says that a crew’s window depends on the second driver', async () => {
    await renderDashboard([['driving', 120, {crew: true}]], '2026-06-25T08:05Z');

    expect(screen.getByText(/only while the second driver stays/)).toBeOnTheScreen();
  });
});

describe('the compliance panel', () => {
  it('says when a running rest becomes a daily and a weekly rest', async () => {
    await renderDashboard(TEN_HOUR_SHIFT, '2026-06-25T17:35Z', {runningActivity: 'break'});

    expect(screen.getByText('Tomorrow, 04:30')).toBeOnTheScreen();
    expect(screen.getByText('Sat, 14:30')).toBeOnTheScreen();
  });

  it('says that time with the card out is counted as rest', async () => {
    await renderDashboard(TEN_HOUR_SHIFT, '2026-06-25T17:35Z', {runningActivity: 'unknown'});

    expect(screen.getByText('Card out, counted as rest')).toBeOnTheScreen();
  });

  it('separates the extension from the regular daily driving', async () => {
    await renderDashboard(SIX_HOUR_SHIFT, '2026-06-25T12:50Z');

    expect(screen.getByLabelText('Today: 4 h')).toHaveTextContent(/3 h, plus 1 h extension/);
  });

  it('marks a value with too little history as an upper bound', async () => {
    const card = buildCardFile({startTime: '2026-06-25T06:00Z', activities: SIX_HOUR_SHIFT});
    await renderApp({cards: [card], now: '2026-06-25T12:50Z'});

    expect(await screen.findByLabelText('This week: at most 50 h')).toBeOnTheScreen();
  });

  it('shows the start of the legal week in local time', async () => {
    await renderApp({cards: [buildShiftCard(SIX_HOUR_SHIFT)], timeZone: 'Europe/Berlin'});

    expect(await screen.findByText('Mon 22 Jun, 02:00')).toBeOnTheScreen();
  });

  it('shows the compensation owed with its deadline', async () => {
    const day: ActivityEntry[] = [
      ['work', 780],
      ['break', 660],
    ];
    const week = Array.from({length: 5}, () => day).flat();
    await renderDashboard(
      [...week, ['work', 60], ['break', 1440], ...week, ['work', 60]],
      '2026-07-06T08:05Z',
    );

    expect(screen.getByText('Compensation owed: 21 h')).toBeOnTheScreen();
    expect(screen.getByText(/Deadline: Mon 27 Jul, 00:00/)).toBeOnTheScreen();
  });
});

describe('the last 7 days', () => {
  it('opens a day from its bar', async () => {
    await renderDashboard(SIX_HOUR_SHIFT, '2026-06-25T12:50Z');

    await pressControl('Thursday 25 June: 6 h of driving');

    expect(await screen.findByRole('heading', {name: /Thursday 25 June/})).toBeOnTheScreen();
  });
});

describe('a rest at the data end', () => {
  const NIGHT_REST: ActivityEntry[] = [...TEN_HOUR_SHIFT, ['break', 420]];

  it('counts towards the resume time while it is still running', async () => {
    await renderDashboard(NIGHT_REST, '2026-06-26T00:35Z', {runningActivity: 'break'});

    expect(screen.getAllByText('02:30')[0]).toBeOnTheScreen();
  });

  it('starts again from zero when work has interrupted it', async () => {
    await renderDashboard(NIGHT_REST, '2026-06-26T00:35Z', {runningActivity: 'work'});

    expect(screen.getByText('09:31')).toBeOnTheScreen();
  });

  it('is offered as the first part of a split rest only if it is interrupted', async () => {
    await renderDashboard([...SIX_HOUR_SHIFT, ['break', 240]], '2026-06-25T16:50Z', {
      runningActivity: 'break',
    });

    expect(screen.getByText('9 h more, if you interrupt this rest')).toBeOnTheScreen();
  });
});

describe('days that are missing between two downloads', () => {
  it('are named in place of the all-clear', async () => {
    const cards = ['2026-06-01', '2026-06-25'].map(date =>
      buildCardFile({startTime: `${date}T06:00Z`, activities: [['driving', 60]]}),
    );
    await renderApp({cards});

    expect(await screen.findByText(/Days are missing.*2 Jun – 24 Jun 2026/)).toBeOnTheScreen();
    expect(screen.queryByText(/No possible infringement/)).toBeNull();
  });
});
