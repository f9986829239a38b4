import {strToU8} from 'fflate';
import {writeFile} from 'react-native-fs';
import {fromByteArray} from 'react-native-quick-base64';
import type {ExportStore} from '../types';
import type {CacheDirectory} from './cacheDirectory';

export function createExportStore(directory: CacheDirectory): ExportStore {
  return {
    async writeFile(name, mimeType, content) {
      const bytes = typeof content === 'string' ? strToU8(content) : content;
      const path = await directory.prepareFilePath(name);
      await writeFile(path, fromByteArray(bytes), 'base64');
      return {path, name, mimeType};
    },
    deleteAll: () => directory.deleteContents(),
  };
}
