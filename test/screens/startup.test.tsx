import {screen} from '@testing-library/react-native';
import {createPhone, launchApp, pressControl} from '../support/renderApp';
import {openSqlJsDatabase} from '../support/testDatabase';

describe('start-up', () => {
  it('asks for an update when the database is from a newer version', async () => {
    const phone = await createPhone();
    await phone.database.query('PRAGMA user_version = 99');

    await launchApp(phone);

    expect(await screen.findByText('Update Tacholine')).toBeOnTheScreen();
  });

  it('shows an error when the database file is corrupt', async () => {
    const phone = await createPhone();
    phone.services.openDatabase.mockResolvedValue(
      await openSqlJsDatabase(new Uint8Array(4096).fill(7)),
    );

    await launchApp(phone);

    expect(await screen.findByText('Your data could not be opened')).toBeOnTheScreen();
  });

  it('opens the database on a retry after a failure', async () => {
    const phone = await createPhone();
    phone.services.openDatabase.mockRejectedValueOnce(new Error('unable to open database file'));
    await launchApp(phone);

    await pressControl('Try again');

    expect(await screen.findByText('No card data yet')).toBeOnTheScreen();
  });

  it('starts with the default settings when the stored ones are unreadable', async () => {
    const phone = await createPhone();
    phone.services.preferences.getItem.mockResolvedValue('{broken');

    await launchApp(phone);

    expect(await screen.findByRole('button', {name: 'I understand'})).toBeOnTheScreen();
  });

  it('shows an error with a retry when a screen fails to render', async () => {
    const phone = await createPhone();
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const subscribe = jest.spyOn(phone.services.fileInbox, 'subscribe').mockImplementation(() => {
      throw new Error('injected');
    });
    await launchApp(phone);
    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();

    subscribe.mockRestore();
    await pressControl('Try again');

    expect(await screen.findByText('No card data yet')).toBeOnTheScreen();
    consoleError.mockRestore();
  });
});
