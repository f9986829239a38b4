/** Everything that needs a device. `index.js` passes the phone's adapters to `App`. */
import type {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import type {ComponentType} from 'react';
import type {TextInputProps} from 'react-native';
import type {Appearance} from '../theme/ThemeProvider';
import type {TileMapProps} from './tileMap';

export type SqlValue = string | number | null | Uint8Array;

/** One statement. It runs once per row of `parameterRows`, or once if that is omitted. */
export interface SqlCommand {
  sql: string;
  parameterRows?: SqlValue[][];
}

export interface SqlDatabase {
  /** Runs one statement outside a transaction. BLOB columns are returned as `Uint8Array`. */
  query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Runs `commands` in one transaction. On failure it rolls back and rejects with SQLite's message. */
  executeBatch(commands: SqlCommand[]): Promise<void>;
}

export interface PreferenceStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** A file that the user picked or opened with the app. */
export interface IncomingFile {
  /** Null if the sending app gives no name. */
  name: string | null;
  getSizeBytes(): Promise<number>;
  /** Reads the first `byteCount` bytes, or fewer if the file is shorter. */
  readHeader(byteCount: number): Promise<Uint8Array>;
  readBytes(): Promise<Uint8Array>;
  /** Deletes any temporary copy. It never rejects. */
  release(): Promise<void>;
}

export interface FilePicker {
  /** Resolves with no files if the user cancels. */
  pickFiles(): Promise<IncomingFile[]>;
}

/** Files that other apps hand over through "Open with" or the share sheet. */
export interface FileInbox {
  /** Also delivers, once, the files that launched the app. Returns the unsubscribe function. */
  subscribe(listener: (files: IncomingFile[]) => void): () => void;
}

export interface ExportedFile {
  path: string;
  name: string;
  mimeType: string;
}

/** The cache directory for exports, emptied at launch. Each `name` is from `createSafeFileName`. */
export interface ExportStore {
  /** Writes a string as UTF-8. An existing file of that name is replaced. */
  writeFile(name: string, mimeType: string, content: string | Uint8Array): Promise<ExportedFile>;
  /** Deletes every export. */
  deleteAll(): Promise<void>;
}

export interface PdfRenderer {
  /** Prints `html` on A4 pages without margins, into the export directory. */
  renderPdf(name: string, html: string): Promise<ExportedFile>;
}

export type HandoverResult = 'completed' | 'cancelled';

export interface ShareSheet {
  /** Android can report `cancelled` after a completed share, so it is not proof of failure. */
  shareFiles(files: ExportedFile[]): Promise<HandoverResult>;
  /** Opens the system's "save as" dialog. */
  saveFile(file: ExportedFile): Promise<HandoverResult>;
}

export interface Crypto {
  /** Lower-case hexadecimal. */
  computeSha256(bytes: Uint8Array): string;
  createUuid(): string;
}

export interface DeviceLocale {
  /** BCP 47 tags, most preferred first. */
  getLanguageTags(): string[];
  /** The operating system's zone identifier, which the zone database may not know. */
  getTimeZone(): string;
  uses24HourClock(): boolean;
}

export interface Clock {
  getEpochMilliseconds(): number;
}

export interface NetworkMonitor {
  /** Reports the current state, then each change. Returns the unsubscribe function. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: Date;
  /** IANA zone in which the picker shows `value`. */
  timeZone: string;
  uses24HourClock: boolean;
  minimumDate?: Date;
  maximumDate?: Date;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface AppServices {
  openDatabase(): Promise<SqlDatabase>;
  preferences: PreferenceStore;
  filePicker: FilePicker;
  fileInbox: FileInbox;
  exportStore: ExportStore;
  pdfRenderer: PdfRenderer;
  shareSheet: ShareSheet;
  crypto: Crypto;
  deviceLocale: DeviceLocale;
  clock: Clock;
  network: NetworkMonitor;
  /** Gives the system's own dialogs and bars the appearance that the user chose. */
  setNativeAppearance(appearance: Appearance): void;
  /** Null where no tile map can run, as on Android without a Google Maps key. */
  TileMap: ComponentType<TileMapProps> | null;
  /** Open while it is mounted. It calls exactly one of `onConfirm` and `onCancel`. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** The bottom sheet's keyboard-aware and gesture-aware controls, which need a phone. */
  SheetTextInput: ComponentType<TextInputProps>;
  SheetFlatList: typeof BottomSheetFlatList;
}
