import {screen} from '@testing-library/react-native';
import {listCardHolders} from '../../src/database/cardHolders';
import {importThroughPicker} from '../support/importFlow';
import {createIncomingFile} from '../support/incomingFile';
import {openTab, pressControl, renderApp, type PhoneOptions} from '../support/renderApp';
import {buildDriverFile} from '../transfer/fixtures';

const CARDS = [buildDriverFile(1), buildDriverFile(2)];

async function openBackupScreen(options: PhoneOptions = {cards: CARDS}) {
  const phone = await renderApp(options);
  await openTab('Settings');
  await pressControl(/Back up/);
  return phone;
}

describe('the Backup screen', () => {
  it('has an empty state before the first import', async () => {
    await openBackupScreen({});

    expect(screen.getByText('Nothing to back up yet')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'Create backup'})).toBeNull();
  });

  it('says that the history is on this phone only', async () => {
    await openBackupScreen();

    expect(screen.getByText(/on this phone only/)).toBeOnTheScreen();
  });

  it('counts the files imported after the last backup', async () => {
    const lastBackupTime = Date.parse('2026-06-01T00:00:00Z') / 60_000;

    await openBackupScreen({cards: CARDS, settings: {lastBackupTime}});

    expect(screen.getByText('2 files were imported after the last backup.')).toBeOnTheScreen();
  });

  it('records the time of the backup once it is shared', async () => {
    await openBackupScreen();
    await pressControl('Create backup');

    await pressControl('Share');

    expect(screen.getByText('Today, 12:00')).toBeOnTheScreen();
  });

  it('records no backup if sharing is cancelled', async () => {
    const {services} = await openBackupScreen();
    services.shareSheet.shareFiles.mockResolvedValueOnce('cancelled');
    await pressControl('Create backup');

    await pressControl('Share');
    await pressControl('Close');

    expect(screen.getByText('Not backed up yet')).toBeOnTheScreen();
  });

  it('restores a backup on another phone', async () => {
    const {device} = await openBackupScreen();
    await pressControl('Create backup');
    const bytes = device.exportedContents.get('/exports/Tacholine-backup_2026-06-25.zip');
    screen.unmount();
    const newPhone = await openBackupScreen({});

    const file = createIncomingFile('backup.zip', bytes as Uint8Array);
    await importThroughPicker(newPhone, [file], 'Restore a backup');

    expect(await listCardHolders(newPhone.database)).toHaveLength(CARDS.length);
  });
});
