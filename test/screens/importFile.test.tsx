import {fireEvent, screen} from '@testing-library/react-native';
import {MAX_CARD_FILE_BYTES} from '../../src/card/limits';
import {createDays} from '../card/fixtures';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import {importThroughPicker} from '../support/importFlow';
import {createIncomingFile} from '../support/incomingFile';
import {flushUpdates, pressControl, renderApp, type PhoneOptions} from '../support/renderApp';
import {
  buildDriverFile,
  buildTruncatedFile,
  TEXT_FILE,
  VEHICLE_UNIT_FILE,
} from '../transfer/fixtures';

async function importOneFile(bytes: Uint8Array, options?: PhoneOptions) {
  const phone = await renderApp(options);
  await importThroughPicker(phone, [createIncomingFile('card.ddd', bytes)]);
  return phone;
}

describe('the file picker', () => {
  it('leaves the limits and a button on the screen when it is cancelled', async () => {
    await importThroughPicker(await renderApp(), []);

    expect(screen.getByText('Up to 16 MB and 2,000 files each')).toBeOnTheScreen();
    expect(screen.getByRole('button', {name: 'Choose files'})).toBeEnabled();
  });

  it('opens once on a double tap', async () => {
    const phone = await renderApp();
    await importThroughPicker(phone, []);
    const {pickFiles} = phone.services.filePicker;
    pickFiles.mockClear();
    const button = screen.getByRole('button', {name: 'Choose files'});

    fireEvent.press(button);
    fireEvent.press(button);
    await flushUpdates();

    expect(pickFiles).toHaveBeenCalledTimes(1);
  });

  it('reports that it could not be opened', async () => {
    const {services} = await renderApp();
    services.filePicker.pickFiles.mockRejectedValueOnce(new Error('No activity found'));

    await pressControl('Import');

    expect(screen.getByText(/file picker could not be opened/)).toBeOnTheScreen();
  });
});

describe('importing one file', () => {
  it('shows progress while the file is read', async () => {
    const file = createIncomingFile('card.ddd', TEXT_FILE);

    await importThroughPicker(await renderApp(), [
      {...file, readBytes: () => new Promise(() => {})},
    ]);

    expect(screen.getByRole('progressbar', {name: 'Reading the file…'})).toBeOnTheScreen();
  });

  it('shows the masked number, the generation, the dates and the signature status', async () => {
    await importOneFile(buildCardFile({format: 'gen1', days: createDays(5)}));

    for (const text of [
      '•••• •••• •••• 4201',
      '1st generation',
      '2 Mar – 6 Mar 2026',
      'Not verified',
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('counts the new and updated days of a later download', async () => {
    const cards = [buildCardFile({days: createDays(3)})];

    await importOneFile(buildCardFile({days: createDays(5)}), {cards});

    for (const label of ['5 days found', '2 new', '1 updated']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('says what a partial import lacks, and why', async () => {
    await importOneFile(buildTruncatedFile(1));

    expect(screen.getByRole('heading', {name: 'Card partly imported'})).toBeOnTheScreen();
    expect(screen.getByText(/^Incomplete: .*vehicles/)).toBeOnTheScreen();
    expect(screen.getByText(/The file ends too early/)).toBeOnTheScreen();
  });

  it('returns to the only Dashboard, with the imported holder active', async () => {
    await importOneFile(buildDriverFile(2), {cards: [buildDriverFile(1)]});

    await pressControl('Open Dashboard');

    expect(screen.getByRole('button', {name: /Card holder: Marta Driver2/})).toBeOnTheScreen();
    expect(
      screen.getAllByRole('button', {name: 'Calendar', includeHiddenElements: true}),
    ).toHaveLength(1);
  });

  it.each([
    ['Not a driver card file', /vehicle unit/, VEHICLE_UNIT_FILE],
    ['Not a driver card file', /workshop card/, buildCardFile({cardType: 2})],
    ['File damaged', /Download the card again/, new Uint8Array(0)],
    ['File too large', /up to 2 MB/, new Uint8Array(MAX_CARD_FILE_BYTES + 1)],
  ])('shows "%s" with the message %s', async (title, message, bytes) => {
    await importOneFile(bytes);

    expect(screen.getByRole('heading', {name: title})).toBeOnTheScreen();
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('says that storage is full', async () => {
    const phone = await renderApp();
    await phone.database.query('PRAGMA max_page_count = 1');
    const bytes = buildCardFile({days: createDays(300)});

    await importThroughPicker(phone, [createIncomingFile('card.ddd', bytes)]);

    expect(screen.getByRole('heading', {name: 'Storage is full'})).toBeOnTheScreen();
  });

  it('imports another file from the error sheet', async () => {
    const phone = await importOneFile(TEXT_FILE);
    const file = createIncomingFile('card.ddd', buildDriverFile(1));

    await importThroughPicker(phone, [file], 'Choose another file');

    expect(screen.getByRole('heading', {name: 'Card imported'})).toBeOnTheScreen();
  });
});
