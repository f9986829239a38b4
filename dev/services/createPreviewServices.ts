import {sha256} from '@noble/hashes/sha2';
import {bytesToHex} from '@noble/hashes/utils';
import {FlatList, TextInput} from 'react-native';
import type {AppServices, NetworkMonitor} from '../../src/services/types';
import {openBrowserDatabase} from './browserDatabase';
import {BrowserDateTimePicker} from './BrowserDateTimePicker';
import {browserExports} from './browserExports';
import {browserFilePicker} from './browserFilePicker';

const browserNetwork: NetworkMonitor = {
  subscribe(listener) {
    const controller = new AbortController();
    for (const eventName of ['online', 'offline']) {
      window.addEventListener(eventName, () => listener(navigator.onLine), controller);
    }
    listener(navigator.onLine);
    return () => controller.abort();
  },
};

export function createPreviewServices(): AppServices {
  return {
    ...browserExports,
    openDatabase: openBrowserDatabase,
    preferences: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
    },
    filePicker: browserFilePicker,
    // No other app can hand a file to a browser tab.
    fileInbox: {subscribe: () => () => {}},
    crypto: {
      computeSha256: bytes => bytesToHex(sha256(bytes)),
      createUuid: () => crypto.randomUUID(),
    },
    deviceLocale: {
      getLanguageTags: () => [...navigator.languages],
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
      uses24HourClock: () => true,
    },
    clock: {getEpochMilliseconds: () => Date.now()},
    network: browserNetwork,
    setNativeAppearance(appearance) {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    TileMap: null,
    DateTimePicker: BrowserDateTimePicker,
    SheetTextInput: TextInput,
    SheetFlatList: FlatList as unknown as AppServices['SheetFlatList'],
  };
}
