import {act, screen} from '@testing-library/react-native';
import {State} from 'react-native-gesture-handler';
import {fireGestureHandler, getByGestureTestId} from 'react-native-gesture-handler/jest-utils';
import {MORNING_SHIFT_CARD, openCalendar} from '../support/calendar';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import type {CardOptions} from '../support/cardBuilder/types';
import {importThroughPicker} from '../support/importFlow';
import {createIncomingFile} from '../support/incomingFile';
import {flushUpdates, openTab, pressControl} from '../support/renderApp';

/** Driving on Friday 27 February, rest on Saturday, unknown time on Sunday, driving on Monday. */
const WEEKEND_CARD: CardOptions = {
  startTime: '2026-02-27T08:00Z',
  activities: [
    ['driving', 300],
    ['break', 660 + 1440],
    ['unknown', 1440],
    ['break', 480],
    ['driving', 120],
  ],
};

function getPagerTitle(title: string) {
  return screen.getByRole('button', {name: `${title}. Go to another month`});
}

describe('the month view', () => {
  it('opens on the month of the latest data', async () => {
    await openCalendar(WEEKEND_CARD);

    expect(getPagerTitle('March 2026')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Next month'})).toBeDisabled();
  });

  it('tells driving, unknown time and missing data apart', async () => {
    await openCalendar(WEEKEND_CARD);

    expect(screen.getByLabelText('Sunday 1 March 2026. Unknown time')).toBeOnTheScreen();
    expect(screen.getByLabelText('Monday 2 March 2026. Driving: 2 h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Tuesday 3 March 2026. No data')).toBeOnTheScreen();
  });

  it('names a day of rest and the warnings of a day', async () => {
    await openCalendar(WEEKEND_CARD);

    await pressControl('Previous month');

    expect(screen.getByLabelText('Saturday 28 February 2026. Day of rest')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Friday 27 February 2026. Driving: 5 h. 1 possible infringement'),
    ).toBeOnTheScreen();
  });

  it('totals the month', async () => {
    await openCalendar(WEEKEND_CARD);

    expect(screen.getByLabelText('Driving: 2 h')).toBeOnTheScreen();
    expect(screen.getByLabelText('Unknown: 24 h')).toBeOnTheScreen();
  });

  it('opens a day from the table', async () => {
    await openCalendar(WEEKEND_CARD);
    await pressControl('Table', 'radio');

    await pressControl(/^2 Mar 2026. Driving: 2 h.*Rest: 8 h/);

    expect(screen.getByRole('heading', {name: 'Monday 2 March'})).toBeOnTheScreen();
  });
});

describe('moving between periods', () => {
  it('shows the previous month after a swipe to the right', async () => {
    await openCalendar(WEEKEND_CARD);

    act(() =>
      fireGestureHandler(getByGestureTestId('period-swipe'), [
        {state: State.ACTIVE},
        {state: State.END, translationX: 120},
      ]),
    );
    await flushUpdates();

    expect(getPagerTitle('February 2026')).toBeOnTheScreen();
  });

  it('jumps to a chosen month', async () => {
    await openCalendar(WEEKEND_CARD);

    await pressControl(/Go to another month/);
    await pressControl('February 2026', 'radio');

    expect(getPagerTitle('February 2026')).toBeOnTheScreen();
  });

  it('keeps the grid while the next month loads', async () => {
    const {database} = await openCalendar(WEEKEND_CARD);
    jest.spyOn(database, 'query').mockReturnValue(new Promise(() => {}));

    await pressControl('Previous month');

    expect(screen.getByLabelText(/^Monday 2 March 2026/)).toBeOnTheScreen();
  });

  it('returns to the latest data after an import', async () => {
    const phone = await openCalendar(WEEKEND_CARD);
    await pressControl('Previous month');

    await importThroughPicker(phone, [
      createIncomingFile('new.ddd', buildCardFile(MORNING_SHIFT_CARD)),
    ]);
    await pressControl('Open Dashboard');
    await openTab('Calendar');

    expect(getPagerTitle('June 2026')).toBeOnTheScreen();
  });

  it('shows the latest day in the day view', async () => {
    await openCalendar(WEEKEND_CARD);

    await pressControl('Day', 'radio');

    expect(getPagerTitle('2 Mar 2026')).toBeOnTheScreen();
    expect(screen.getByRole('img', {name: /^Graph of the day. Driving: 2 h/})).toBeOnTheScreen();
  });
});

describe('the week view', () => {
  it('shows driving against 56 h and 90 h', async () => {
    await openCalendar(WEEKEND_CARD);

    await pressControl('Week', 'radio');

    expect(screen.getByLabelText('Driving this week: 2 h of 56 h')).toBeOnTheScreen();
    expect(screen.getByLabelText('With the week before: 7 h of 90 h')).toBeOnTheScreen();
    expect(screen.queryByText('Legal week (UTC)')).not.toBeOnTheScreen();
  });

  it('shows seven strips', async () => {
    await openCalendar(WEEKEND_CARD);

    await pressControl('Week', 'radio');

    expect(screen.getAllByRole('button', {name: /^\w{3} \d Mar\./})).toHaveLength(7);
  });

  it('shows the weekly rest', async () => {
    await openCalendar(WEEKEND_CARD);

    await pressControl('Week', 'radio');

    expect(screen.getByText('Regular weekly rest')).toBeOnTheScreen();
    expect(screen.getByText('Fri 27 Feb, 13:00 – Mon 2 Mar, 08:00')).toBeOnTheScreen();
  });

  it('opens the weekly report', async () => {
    await openCalendar(WEEKEND_CARD);
    await pressControl('Week', 'radio');

    await pressControl('Weekly report');

    expect(await screen.findByRole('heading', {name: 'Weekly summary'})).toBeOnTheScreen();
  });

  it('shows both figures where the legal week differs from the local one', async () => {
    await openCalendar(
      {startTime: '2026-06-21T22:00Z', activities: [['driving', 200]]},
      {timeZone: 'Europe/Madrid'},
    );

    await pressControl('Week', 'radio');

    expect(screen.getByLabelText('Driving this week: 1 h 20 min of 56 h')).toBeOnTheScreen();
    expect(screen.getByText('Legal week (UTC)')).toBeOnTheScreen();
    expect(screen.getByLabelText('Driving: 3 h 20 min')).toBeOnTheScreen();
  });
});
