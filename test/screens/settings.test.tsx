import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState, BackHandler, Platform, StatusBar} from 'react-native';
import {buildCardFile} from '../support/cardBuilder/buildCardFile';
import {launchApp, openTab, pressControl, renderApp, type PhoneOptions} from '../support/renderApp';
import {dumpDatabase} from '../support/testDatabase';
import {parseTime} from '../support/times';

/** The time of the last backup shows the clock and zone settings on the Settings screen itself. */
async function openSettings(options: PhoneOptions = {}) {
  const settings = {lastBackupTime: parseTime('2026-06-20T13:30:00Z')};
  const phone = await renderApp({settings, ...options});
  await openTab('Settings');
  return phone;
}

afterEach(() => jest.restoreAllMocks());

describe('display settings', () => {
  it('applies the 12-hour clock at once', async () => {
    await openSettings();

    await pressControl(/Clock/);
    await pressControl('12 h', 'radio');

    expect(screen.getByText(/20 Jun 2026, 1:30 pm/)).toBeOnTheScreen();
  });

  it('applies a time zone that was found by its country', async () => {
    await openSettings();

    await pressControl(/Time zone/);
    fireEvent.changeText(screen.getByLabelText('Search city or country'), 'romania');
    await pressControl(/Bucharest/, 'radio');

    expect(screen.getByText(/20 Jun 2026, 16:30/)).toBeOnTheScreen();
  });

  it('offers UTC', async () => {
    await openSettings({timeZone: 'Europe/Warsaw'});

    await pressControl(/Time zone/);
    await pressControl(/own time/, 'radio');

    expect(screen.getByText(/20 Jun 2026, 13:30/)).toBeOnTheScreen();
  });

  it('follows a change of the device zone when the app returns to the foreground', async () => {
    const {device} = await openSettings({timeZone: 'Europe/Lisbon'});
    const [, handleAppStateChange] = jest.mocked(AppState.addEventListener).mock.calls.at(-1)!;

    device.timeZone = 'Europe/Madrid';
    act(() => handleAppStateChange('active'));

    expect(screen.getByText('Device (Madrid)')).toBeOnTheScreen();
  });

  it('lightens the status bar for the dark appearance', async () => {
    await openSettings();

    await pressControl(/Appearance/);
    await pressControl('Dark', 'radio');

    expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  });

  it('gives the system’s dialogs the chosen appearance', async () => {
    const {services} = await openSettings();

    await pressControl(/Appearance/);
    await pressControl('Dark', 'radio');

    expect(services.setNativeAppearance).toHaveBeenLastCalledWith('dark');
  });

  it('keeps a setting after a restart', async () => {
    const phone = await openSettings();
    await pressControl(/Appearance/);
    await pressControl('Dark', 'radio');

    screen.unmount();
    await launchApp(phone);
    await openTab('Settings');

    expect(screen.getByText('Dark')).toBeOnTheScreen();
  });

  it('says so when a setting could not be saved', async () => {
    const {services} = await openSettings();
    services.preferences.setItem.mockRejectedValue(new Error('disk full'));

    await pressControl(/Clock/);
    await pressControl('12 h', 'radio');

    expect(screen.getByText(/settings could not be saved/)).toBeOnTheScreen();
  });
});

describe('Android back button', () => {
  it('closes an open sheet and stays on the screen', async () => {
    await openSettings();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressControl(/Clock/);
    const [, handleBackPress] = addListener.mock.calls.at(-1)!;

    act(() => expect(handleBackPress()).toBe(true));

    expect(screen.queryByText('12 h')).toBeNull();
    expect(screen.getByText('Distance unit')).toBeOnTheScreen();
  });
});

describe('Delete all data', () => {
  it('removes every row and export, and returns to the empty state', async () => {
    const {database, device} = await openSettings({cards: [buildCardFile()]});
    device.exportedContents.set('/exports/report.csv', 'content');

    await pressControl('Delete all data');
    await pressControl('Delete everything');

    expect(await screen.findByText('No card data yet')).toBeOnTheScreen();
    expect(Object.values(await dumpDatabase(database)).flat()).toEqual([]);
    expect(device.exportedContents.size).toBe(0);
  });

  it('deletes nothing when it is cancelled', async () => {
    const {database} = await openSettings({cards: [buildCardFile()]});

    await pressControl('Delete all data');
    await pressControl('Cancel');

    expect((await dumpDatabase(database)).card_holders).toHaveLength(1);
  });

  it('says so when the deletion fails', async () => {
    const {database} = await openSettings({cards: [buildCardFile()]});
    jest.spyOn(database, 'executeBatch').mockRejectedValue(new Error('disk I/O error'));

    await pressControl('Delete all data');
    await pressControl('Delete everything');

    expect(screen.getByText(/Nothing was deleted/)).toBeOnTheScreen();
  });
});

describe('information screens', () => {
  it('states in the disclaimer what is not checked', async () => {
    await openSettings();

    await pressControl('Disclaimer');

    expect(screen.getByText(/Working time limits/)).toBeOnTheScreen();
  });

  it('credits the map data in About', async () => {
    await openSettings();

    await pressControl('About');

    expect(screen.getByText(/GeoNames/)).toBeOnTheScreen();
  });

  it('shows the text of a licence', async () => {
    await openSettings();
    await pressControl('About');
    await pressControl('Open-source licences');

    await pressControl(/^Manrope/);

    expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
  });
});
