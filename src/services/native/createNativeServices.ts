import {BottomSheetFlatList, BottomSheetTextInput} from '@gorhom/bottom-sheet';
import {Appearance, Platform} from 'react-native';
import type {AppServices} from '../types';
import {AndroidDateTimePicker} from './AndroidDateTimePicker';
import {createCacheDirectory} from './cacheDirectory';
import {nativeCrypto} from './crypto';
import {deviceLocale} from './deviceLocale';
import {createExportStore} from './exportStore';
import {createFileInbox} from './fileInbox';
import {createFilePicker} from './filePicker';
import {IosDateTimePicker} from './IosDateTimePicker';
import {createNetworkMonitor} from './networkMonitor';
import {createPdfRenderer} from './pdfRenderer';
import {preferences} from './preferences';
import {selectTileMap} from './selectTileMap';
import {shareSheet} from './shareSheet';
import {createDatabaseOpener} from './sqlDatabase';

/** Call it once per launch: it deletes the temporary files of the previous one. */
export function createNativeServices(): AppServices {
  const incomingDirectory = createCacheDirectory('incoming');
  const exportDirectory = createCacheDirectory('exports');
  return {
    openDatabase: createDatabaseOpener(),
    preferences,
    filePicker: createFilePicker(incomingDirectory),
    fileInbox: createFileInbox(incomingDirectory),
    exportStore: createExportStore(exportDirectory),
    pdfRenderer: createPdfRenderer(exportDirectory),
    shareSheet,
    crypto: nativeCrypto,
    deviceLocale,
    clock: {getEpochMilliseconds: () => Date.now()},
    network: createNetworkMonitor(),
    setNativeAppearance: appearance =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    TileMap: selectTileMap(),
    DateTimePicker: Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    SheetTextInput: BottomSheetTextInput,
    SheetFlatList: BottomSheetFlatList,
  };
}
