/** Runs netinfo's own JavaScript layer over a mock of its native module. */
import {flushPromises} from './mockFileLibraries';
import {DeviceEventEmitter} from 'react-native';
import {createNetworkMonitor} from '../../src/services/native/networkMonitor';

jest.mock('@react-native-community/netinfo', () => {
  require('react-native').NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    // iOS reports no isInternetReachable, which is what makes netinfo send its own request.
    getCurrentState: async () => ({type: 'wifi', isConnected: true, details: {}}),
  };
  return jest.requireActual('@react-native-community/netinfo');
});

const fetchMock = jest.spyOn(globalThis, 'fetch').mockReturnValue(new Promise(() => {}));

function emitConnectionChange(isConnected: boolean | null) {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {type: 'other', isConnected});
}

async function subscribeToNetwork() {
  const listener = jest.fn();
  const unsubscribe = createNetworkMonitor().subscribe(listener);
  await flushPromises();
  return {listener, unsubscribe};
}

test('reports the current state', async () => {
  const {listener} = await subscribeToNetwork();
  expect(listener).toHaveBeenLastCalledWith(true);
});

test.each([false, null])('reports isConnected %s as offline', async isConnected => {
  const {listener} = await subscribeToNetwork();
  emitConnectionChange(isConnected);
  expect(listener).toHaveBeenLastCalledWith(false);
});

test('reports nothing after unsubscribing', async () => {
  const {listener, unsubscribe} = await subscribeToNetwork();
  unsubscribe();
  emitConnectionChange(false);
  expect(listener).not.toHaveBeenCalledWith(false);
});

test('sends no reachability request', async () => {
  await subscribeToNetwork();
  emitConnectionChange(true);
  expect(fetchMock).not.toHaveBeenCalled();
});
