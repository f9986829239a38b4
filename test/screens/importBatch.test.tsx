import {act, screen} from '@testing-library/react-native';
import {zipSync} from 'fflate';
import {listCardHolders} from '../../src/database/cardHolders';
import type {IncomingFile} from '../../src/services/types';
import type {FakePhone} from '../support/fakeServices';
import {importThroughPicker} from '../support/importFlow';
import {createIncomingFile} from '../support/incomingFile';
import {
  createPhone,
  flushUpdates,
  launchApp,
  openTab,
  pressControl,
  renderApp,
} from '../support/renderApp';
import {buildDriverFile, buildTruncatedFile, VEHICLE_UNIT_FILE} from '../transfer/fixtures';

function createDriverFile(driverNumber: number): IncomingFile {
  return createIncomingFile(`driver${driverNumber}.ddd`, buildDriverFile(driverNumber));
}

/** Starts a batch of three files, which waits in the second one until `resumeBatch` is called. */
async function startPausedBatch() {
  const phone = await renderApp();
  let resolveRead: (bytes: Uint8Array) => void;
  const read = new Promise<Uint8Array>(resolve => (resolveRead = resolve));
  const pausedFile = {...createDriverFile(2), readBytes: () => read};
  await importThroughPicker(phone, [createDriverFile(1), pausedFile, createDriverFile(3)]);
  async function resumeBatch() {
    resolveRead(buildDriverFile(2));
    await flushUpdates();
    await flushUpdates();
  }
  return {phone, resumeBatch};
}

async function openWithApp(phone: FakePhone, file: IncomingFile) {
  act(() => phone.device.openWithApp([file]));
  await flushUpdates();
}

async function importMixedArchive() {
  const archive = zipSync({
    'new.ddd': buildDriverFile(2),
    'cut.ddd': buildTruncatedFile(3),
    'old.ddd': buildDriverFile(1),
    'truck.ddd': VEHICLE_UNIT_FILE,
  });
  const phone = await renderApp({cards: [buildDriverFile(1)]});
  await importThroughPicker(phone, [createIncomingFile('june.zip', archive)]);
}

describe('importing many files', () => {
  it('counts the files of each status', async () => {
    await importMixedArchive();

    for (const label of ['1 Imported', '1 Partly imported', '1 Already imported', '1 Rejected']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('lists a rejected file with its reason', async () => {
    await importMixedArchive();

    expect(screen.getByRole('button', {name: /truck\.ddd/})).toHaveTextContent(
      /Not a driver card file.*Rejected.*vehicle unit/,
    );
  });

  it('opens the summary of a listed file', async () => {
    await importMixedArchive();

    await pressControl(/cut\.ddd/);

    expect(screen.getByRole('heading', {name: 'Card partly imported'})).toBeOnTheScreen();
  });

  it('keeps the active holder after a batch with several holders', async () => {
    await importMixedArchive();

    await pressControl('Back');

    expect(screen.getByRole('button', {name: /Card holder: Marta Driver1/})).toBeOnTheScreen();
  });

  it('leads from a batch with several holders to the list of who needs attention', async () => {
    await importMixedArchive();

    await pressControl('Card holders');

    expect(screen.getByText(/Need attention/)).toBeOnTheScreen();
  });

  it('shows which file is being imported', async () => {
    await startPausedBatch();

    expect(screen.getByText('Importing file 2 of 3')).toBeOnTheScreen();
    expect(screen.getByText('driver2.ddd')).toBeOnTheScreen();
  });

  it('says how many files a cancellation left out', async () => {
    const {resumeBatch} = await startPausedBatch();

    await pressControl('Cancel');
    await resumeBatch();

    expect(screen.getByText(/^2 files were not imported/)).toBeOnTheScreen();
  });

  it('shows the files imported before a cancellation on the Dashboard', async () => {
    const {resumeBatch} = await startPausedBatch();
    await pressControl('Cancel');
    await resumeBatch();

    await pressControl('Back');

    expect(screen.getByRole('button', {name: /Card holder: Marta Driver1/})).toBeOnTheScreen();
  });

  it('shows the results, and no picker, to a user who left during the batch', async () => {
    const {phone, resumeBatch} = await startPausedBatch();
    await pressControl('Back');
    await resumeBatch();

    await pressControl('Import');

    expect(screen.getByLabelText('3 Imported')).toBeOnTheScreen();
    expect(phone.services.filePicker.pickFiles).toHaveBeenCalledTimes(1);
  });
});

describe('files from another app', () => {
  it('imports a file that arrives while the app runs', async () => {
    const phone = await renderApp();
    await openTab('Settings');

    await openWithApp(phone, createDriverFile(1));

    expect(screen.getByRole('heading', {name: 'Card imported'})).toBeOnTheScreen();
  });

  it('imports a file that launches the app', async () => {
    const phone = await createPhone();
    phone.device.openWithApp([createDriverFile(1)]);

    await launchApp(phone);

    expect(await screen.findByRole('heading', {name: 'Card imported'})).toBeOnTheScreen();
  });

  it('waits for the disclaimer on a first launch', async () => {
    const phone = await renderApp({settings: {isDisclaimerAccepted: false}});
    await openWithApp(phone, createDriverFile(1));
    expect(await listCardHolders(phone.database)).toEqual([]);

    await pressControl('I understand');

    expect(await screen.findByRole('heading', {name: 'Card imported'})).toBeOnTheScreen();
  });

  it('queues a file that arrives during a batch', async () => {
    const {phone, resumeBatch} = await startPausedBatch();

    await openWithApp(phone, createDriverFile(4));
    await resumeBatch();

    expect(screen.getByLabelText('4 Imported')).toBeOnTheScreen();
  });

  it('imports a file that arrives while a batch is being cancelled', async () => {
    const {phone, resumeBatch} = await startPausedBatch();
    await pressControl('Cancel');

    await openWithApp(phone, createDriverFile(4));
    await resumeBatch();

    expect(await listCardHolders(phone.database)).toMatchObject([
      {surname: 'Driver1'},
      {surname: 'Driver4'},
    ]);
  });
});
