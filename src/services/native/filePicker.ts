import {pick, types} from '@react-native-documents/picker';
import type {FilePicker} from '../types';
import type {CacheDirectory} from './cacheDirectory';
import {createIncomingFile} from './incomingFile';
import {isPickerCancellation} from './pickerCancellation';

export function createFilePicker(directory: CacheDirectory): FilePicker {
  return {
    async pickFiles() {
      try {
        // Card files have no MIME type, and Android filters by nothing else.
        const documents = await pick({type: [types.allFiles], allowMultiSelection: true});
        return documents.map(document => createIncomingFile(document, directory));
      } catch (error) {
        if (isPickerCancellation(error)) {
          return [];
        }
        throw error;
      }
    },
  };
}
