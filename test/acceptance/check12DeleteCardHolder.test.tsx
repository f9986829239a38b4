import {screen} from '@testing-library/react-native';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import {openTab, pressControl, renderApp} from '../support/renderApp';

const threeDayCard = buildCardFile({
  startTime: '2026-06-22T06:00:00Z',
  activities: [
    ['driving', 120],
    ['break', 2880],
  ],
});
const oneDayCard = buildCardFile({
  identification: {cardNumber: 'DE00000000000100', firstNames: 'Eva', surname: 'Weber'},
  startTime: '2026-06-10T06:00:00Z',
  activities: [['driving', 60]],
});

async function deleteActiveHolder() {
  await renderApp({cards: [threeDayCard, oneDayCard]});
  await openTab('Calendar');
  expect(await screen.findAllByTestId('calendar-day-with-data')).toHaveLength(3);
  await openTab('Settings');
  await pressControl(/Card holders/);
  await pressControl(/Marta Costa/);
  await pressControl('Delete card holder');
  await pressControl('Delete');
}

describe('acceptance check 12: delete card holder', () => {
  it('lists only the other holder', async () => {
    await deleteActiveHolder();

    expect(screen.queryByText('Marta Costa')).toBeNull();
    expect(screen.getByText('Eva Weber')).toBeOnTheScreen();
  });

  it('shows the other holder’s days in place of the deleted ones', async () => {
    await deleteActiveHolder();

    await pressControl('Back');
    await openTab('Calendar');

    expect(screen.getByTestId('calendar-day-with-data')).toHaveAccessibleName(/10 June 2026/);
  });
});
