import {BottomSheetFlatList, BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {View} from 'react-native';
import type {
  AppServices,
  DateTimePickerProps,
  ExportedFile,
  HandoverResult,
  IncomingFile,
} from '../../src/services/types';
import {FakeTileMap} from './FakeTileMap';
import {NODE_CRYPTO, openSqlJsDatabase} from './testDatabase';

export interface FakeDeviceOptions {
  /** ISO 8601. */
  now?: string;
  timeZone?: string;
  languageTags?: string[];
  isOnline?: boolean;
}

/** Confirm it with `fireEvent(screen.getByTestId('date-time-picker'), 'confirm', date)`. */
function FakeDateTimePicker(props: DateTimePickerProps) {
  return <View testID="date-time-picker" {...props} />;
}

/** A phone in memory. Tests change and inspect it through `device` and the mock functions. */
export async function createFakeServices(options: FakeDeviceOptions = {}) {
  const database = await openSqlJsDatabase();
  const storedItems = new Map<string, string>();
  const inboxListeners = new Set<(files: IncomingFile[]) => void>();
  const networkListeners = new Set<(isOnline: boolean) => void>();
  const pendingInboxFiles: IncomingFile[] = [];

  const device = {
    now: '2026-06-25T12:00:00Z',
    timeZone: 'UTC',
    languageTags: ['en-GB'],
    isOnline: false,
    ...options,
    /** The content of each export by path. For a PDF it is the HTML that was printed. */
    exportedContents: new Map<string, string | Uint8Array>(),
    /** Hands files to the app; they wait if the app has not subscribed yet. */
    openWithApp(files: IncomingFile[]) {
      inboxListeners.forEach(listener => listener(files));
      pendingInboxFiles.push(...(inboxListeners.size === 0 ? files : []));
    },
    setOnline(isOnline: boolean) {
      device.isOnline = isOnline;
      networkListeners.forEach(listener => listener(isOnline));
    },
  };

  async function writeFile(name: string, mimeType: string, content: string | Uint8Array) {
    const path = `/exports/${name}`;
    device.exportedContents.set(path, content);
    return {path, name, mimeType};
  }

  const services = {
    openDatabase: jest.fn(async () => database),
    preferences: {
      getItem: jest.fn(async (key: string) => storedItems.get(key) ?? null),
      setItem: jest.fn(async (key: string, value: string) => {
        storedItems.set(key, value);
      }),
    },
    filePicker: {pickFiles: jest.fn(async (): Promise<IncomingFile[]> => [])},
    fileInbox: {
      subscribe(listener: (files: IncomingFile[]) => void) {
        inboxListeners.add(listener);
        if (pendingInboxFiles.length > 0) {
          listener(pendingInboxFiles.splice(0));
        }
        return () => inboxListeners.delete(listener);
      },
    },
    exportStore: {
      writeFile: jest.fn(writeFile),
      deleteAll: jest.fn(async () => device.exportedContents.clear()),
    },
    pdfRenderer: {
      renderPdf: jest.fn((name: string, html: string) => writeFile(name, 'application/pdf', html)),
    },
    shareSheet: {
      shareFiles: jest.fn(async (_files: ExportedFile[]): Promise<HandoverResult> => 'completed'),
      saveFile: jest.fn(async (_file: ExportedFile): Promise<HandoverResult> => 'completed'),
    },
    crypto: NODE_CRYPTO,
    deviceLocale: {
      getLanguageTags: () => device.languageTags,
      getTimeZone: () => device.timeZone,
      uses24HourClock: () => true,
    },
    clock: {getEpochMilliseconds: () => Date.parse(device.now)},
    network: {
      subscribe(listener: (isOnline: boolean) => void) {
        networkListeners.add(listener);
        listener(device.isOnline);
        return () => networkListeners.delete(listener);
      },
    },
    setNativeAppearance: jest.fn(),
    TileMap: FakeTileMap as AppServices['TileMap'],
    DateTimePicker: FakeDateTimePicker,
    SheetTextInput: BottomSheetTextInput,
    SheetFlatList: BottomSheetFlatList,
  } satisfies AppServices;

  return {services, device, database};
}

export type FakePhone = Awaited<ReturnType<typeof createFakeServices>>;
