import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../App';
import {prepareDatabase} from '../../src/database/prepareDatabase';
import type {Settings} from '../../src/redux/settingsSlice';
import {SETTINGS_KEY} from '../../src/redux/settingsStorage';
import {createFakeServices, type FakeDeviceOptions, type FakePhone} from './fakeServices';
import {importCard} from './testDatabase';

export interface PhoneOptions extends FakeDeviceOptions {
  /** Card files that were imported earlier. The holder of the first is the active one. */
  cards?: Uint8Array[];
  /** By default the disclaimer has been accepted. */
  settings?: Partial<Settings>;
}

export async function createPhone({
  cards = [],
  settings,
  ...options
}: PhoneOptions = {}): Promise<FakePhone> {
  const phone = await createFakeServices(options);
  const {database, services} = phone;
  await prepareDatabase(database);
  const holderIds = [];
  for (const bytes of cards) {
    holderIds.push((await importCard({...services, database}, bytes)).holderId);
  }
  const storedSettings = {
    isDisclaimerAccepted: true,
    activeCardHolderId: holderIds[0],
    ...settings,
  };
  await services.preferences.setItem(SETTINGS_KEY, JSON.stringify(storedSettings));
  return phone;
}

/** Lets pending promises, and the renders that they cause, finish. */
export async function flushUpdates(): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Starts the real app. Call it again after `screen.unmount()` for a restart. */
export async function launchApp(phone: FakePhone): Promise<FakePhone> {
  // Real timers, such as the query cache's expiry, would outlive the test.
  jest.useFakeTimers();
  render(<App services={phone.services} />);
  await flushUpdates();
  return phone;
}

export async function renderApp(options?: PhoneOptions): Promise<FakePhone> {
  return launchApp(await createPhone(options));
}

/** Waits for the control with this accessible name and presses it. */
export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' = 'button',
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, {name}));
  await flushUpdates();
}

export function openTab(name: string): Promise<void> {
  return pressControl(name);
}
