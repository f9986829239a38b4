import {fireEvent, screen} from '@testing-library/react-native';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import {flushUpdates, openTab, pressControl, renderApp} from '../support/renderApp';
import {parseSeconds} from '../support/times';

const startTime = '2026-06-24T06:00:00Z';
const martaCard = buildCardFile({startTime});
const overdueCard = buildCardFile({
  identification: {cardNumber: 'PL00000000000100', firstNames: 'Paweł', surname: 'Woźniak'},
  startTime: '2026-05-04T06:00:00Z',
});
const warnedCard = buildCardFile({
  identification: {
    cardNumber: 'RO00000000000100',
    firstNames: 'Ana',
    surname: 'Popa',
    expirySeconds: parseSeconds('2026-07-16T23:59:59Z'),
  },
  startTime,
  activities: [['driving', 300]],
});

async function openSwitcher() {
  const phone = await renderApp({
    cards: [martaCard, overdueCard, warnedCard],
    timeZone: 'Europe/Warsaw',
  });
  await openTab('Calendar');
  await pressControl(/Card holder: Marta Costa/);
  return phone;
}

async function openMarta(cards = [martaCard]) {
  const phone = await renderApp({cards});
  await openTab('Settings');
  await pressControl(/Card holders/);
  await pressControl(/Marta Costa/);
  return phone;
}

async function renameHolder(label: string) {
  await pressControl('Rename');
  fireEvent.changeText(screen.getByLabelText('Name shown in the app'), label);
  await pressControl('Save');
}

describe('card holder switcher', () => {
  it('lists the most urgent holder first', async () => {
    await openSwitcher();

    const [first, second, third] = screen.getAllByRole('radio');

    expect(first).toHaveTextContent(/Paweł Woźniak.*Download overdue/);
    expect(second).toHaveTextContent(/Ana Popa.*Card expires: 16 Jul 2026/);
    expect(third).toHaveTextContent(/Marta Costa/);
  });

  it('counts the warnings of the last 28 days of data', async () => {
    await openSwitcher();

    expect(await screen.findByText('1 warning in 28 days')).toBeOnTheScreen();
  });

  it('finds a name that is typed without its accents', async () => {
    await openSwitcher();

    fireEvent.changeText(screen.getByLabelText('Search by name'), 'wozniak pawel');

    expect(screen.getByRole('radio')).toHaveTextContent(/Paweł Woźniak/);
  });

  it('makes the chosen holder active', async () => {
    await openSwitcher();

    await pressControl(/Ana Popa/, 'radio');

    expect(screen.getByRole('button', {name: /Card holder: Ana Popa/})).toBeOnTheScreen();
  });

  it('shows nothing of the previous holder while the next one loads', async () => {
    const {database} = await openSwitcher();
    jest.spyOn(database, 'query').mockReturnValue(new Promise(() => {}));

    await pressControl(/Ana Popa/, 'radio');

    expect(screen.queryByTestId('calendar-day-with-data')).toBeNull();
  });
});

describe('card holder screen', () => {
  it('masks the card number', async () => {
    await openMarta();

    expect(screen.getByText('•••• •••• •••• 4201')).toBeOnTheScreen();
  });

  it('shows a new label in the list after going back', async () => {
    await openMarta();

    await renameHolder("Truck 7'; DROP TABLE cards; --");
    await pressControl('Back');

    expect(screen.getByText("Truck 7'; DROP TABLE cards; --")).toBeOnTheScreen();
  });

  it('restores the name on the card for a blank label', async () => {
    await openMarta();
    await renameHolder('Truck 7');

    await renameHolder('  ');

    expect(screen.queryByText('Truck 7')).toBeNull();
  });

  it('keeps the typed label when saving fails', async () => {
    const {database} = await openMarta();
    jest.spyOn(database, 'executeBatch').mockRejectedValue(new Error('database or disk is full'));

    await renameHolder('Truck 7');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Truck 7')).toBeOnTheScreen();
  });

  it('shares an imported file byte for byte', async () => {
    const {services, device} = await openMarta();

    await pressControl('Share file card.ddd');
    await flushUpdates();

    const [[file]] = services.shareSheet.shareFiles.mock.calls[0];
    expect(Buffer.from(device.exportedContents.get(file.path)!).equals(martaCard)).toBe(true);
  });

  it('shares files that have the same name under different names', async () => {
    const {services} = await openMarta([martaCard, buildCardFile({startTime, format: 'gen1'})]);

    await pressControl('Share all files');

    const [files] = services.shareSheet.shareFiles.mock.calls[0];
    expect(files.map(file => file.name)).toEqual(['card.ddd', 'card_2.ddd']);
  });
});
