import {screen} from '@testing-library/react-native';
import {createDays} from '../card/fixtures';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import {importThroughPicker} from '../support/importFlow';
import {createIncomingFile} from '../support/incomingFile';
import {openTab, pressControl, renderApp} from '../support/renderApp';

async function importTwentyEightDays() {
  const phone = await renderApp({now: '2026-03-29T18:00:00Z'});
  const bytes = buildCardFile({format: 'gen2v1', days: createDays(28)});
  await importThroughPicker(phone, [createIncomingFile('card.ddd', bytes)], 'Import DDD file');
}

describe('acceptance check 2: import a second-generation file', () => {
  it('shows the holder and 28 days in the summary', async () => {
    await importTwentyEightDays();

    expect(screen.getByText('Marta Costa')).toBeOnTheScreen();
    expect(screen.getByLabelText('28 days found')).toBeOnTheScreen();
  });

  it('marks those 28 days in the calendar', async () => {
    await importTwentyEightDays();

    await pressControl('Open Dashboard');
    await openTab('Calendar');

    expect(await screen.findAllByTestId('calendar-day-with-data')).toHaveLength(28);
  });
});
