import {fireEvent, screen} from '@testing-library/react-native';
import type {ActivityEntry, CardOptions} from '../support/cardBuilder/types';
import {flushUpdates, pressControl, renderApp} from '../support/renderApp';
import {buildShiftCard, SIX_HOUR_SHIFT} from '../support/shiftCards';

async function openPlanner(
  now: string,
  activities: ActivityEntry[] = SIX_HOUR_SHIFT,
  options?: CardOptions,
) {
  await renderApp({cards: [buildShiftCard(activities, options)], now});
  await pressControl('Plan rest');
  await screen.findByRole('switch');
}

async function assumeDriving() {
  fireEvent(screen.getByRole('switch'), 'valueChange', true);
  await flushUpdates();
}

async function confirmPicker(isoText: string) {
  fireEvent(screen.getByTestId('date-time-picker'), 'confirm', new Date(isoText));
  await flushUpdates();
}

describe('the requirements', () => {
  it('gives the next break, daily rest and weekly rest from the latest activity', async () => {
    await openPlanner('2026-06-25T12:50Z');

    expect(screen.getByText('Today, 14:15')).toBeOnTheScreen();
    expect(screen.getByText('11 h · or 9 h by 21:00')).toBeOnTheScreen();
    expect(screen.getByText('45 h · or 24 h reduced')).toBeOnTheScreen();
  });

  it('requires 30 minutes after a first part of 15', async () => {
    await openPlanner('2026-06-25T09:00Z', [
      ['driving', 60],
      ['break', 15],
      ['driving', 60],
    ]);

    expect(screen.getByText('30 min · the first 15 min are taken')).toBeOnTheScreen();
  });

  it('names a limit that comes before the next break', async () => {
    await openPlanner('2026-06-25T13:30Z', [...SIX_HOUR_SHIFT, ['break', 45]]);

    expect(
      screen.getByText('Another limit comes first. Stop driving by: today, 17:30'),
    ).toBeOnTheScreen();
  });

  it('says that outdated times are no permission to drive', async () => {
    await openPlanner('2026-06-25T18:00Z');

    expect(screen.getByText('At 12:45 you had 1 h 30 min left')).toBeOnTheScreen();
    expect(screen.getByText(/do not say whether you may drive now/)).toBeOnTheScreen();
  });
});

describe('"Assume I’m driving now"', () => {
  it('starts on the card’s last activity', async () => {
    await openPlanner('2026-06-25T13:45Z', SIX_HOUR_SHIFT, {runningActivity: 'driving'});

    await assumeDriving();

    expect(screen.getByRole('radio', {name: 'Driving'})).toBeChecked();
  });

  it.each([
    ['Driving', 'Today, 14:15'],
    ['Other work', 'Today, 15:15'],
    ['Rest', 'Today, 18:15'],
  ])('counts the hour since the data end as %s', async (activity, expectedBreakTime) => {
    await openPlanner('2026-06-25T13:45Z');
    await assumeDriving();

    await pressControl(activity, 'radio');

    expect(screen.getByText(expectedBreakTime)).toBeOnTheScreen();
  });

  it('still warns of stale data', async () => {
    await openPlanner('2026-07-20T12:00Z');

    await assumeDriving();

    expect(screen.getByText(/holds only if you did nothing else/)).toBeOnTheScreen();
  });
});

describe('the planned stretch', () => {
  it('projects the warning of driving without a stop', async () => {
    await openPlanner('2026-06-25T12:50Z');

    await pressControl('2 h', 'radio');

    expect(screen.getByText('Break taken 30 min late')).toBeOnTheScreen();
  });

  it('schedules the break and gives the arrival', async () => {
    await openPlanner('2026-06-25T12:50Z');

    await pressControl('2 h', 'radio');

    expect(screen.getByText('Break 45 min')).toBeOnTheScreen();
    expect(screen.getByText('Arrival: today, 15:30')).toBeOnTheScreen();
  });

  it('projects no warning for a stretch within the limits', async () => {
    await openPlanner('2026-06-25T12:50Z');
    await pressControl('2 h', 'radio');

    await pressControl('Less driving');
    await pressControl('Less driving');

    expect(screen.getByText('Arrival: today, 14:15')).toBeOnTheScreen();
    expect(screen.queryByText('If you drive it without stopping')).toBeNull();
  });

  it('marks the day changes of a long schedule', async () => {
    await openPlanner('2026-06-25T12:50Z');

    await pressControl('18 h', 'radio');

    expect(screen.getByRole('heading', {name: 'Friday 26 June 2026'})).toBeOnTheScreen();
  });

  it('starts at the chosen date and time', async () => {
    await openPlanner('2026-06-25T12:50Z');

    await pressControl(/^Start/);
    await confirmPicker('2026-06-26T12:50Z');
    await confirmPicker('2026-06-26T07:00Z');

    expect(screen.getByText('Arrival: tomorrow, 11:30')).toBeOnTheScreen();
  });

  it('keeps the start if the time picker is cancelled', async () => {
    await openPlanner('2026-06-25T12:50Z');
    await pressControl(/^Start/);
    await confirmPicker('2026-06-26T12:50Z');

    fireEvent(screen.getByTestId('date-time-picker'), 'cancel');

    expect(screen.getByText('Today, 12:45')).toBeOnTheScreen();
  });
});
