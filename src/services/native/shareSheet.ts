import {saveDocuments} from '@react-native-documents/picker';
import type {ExportedFile, HandoverResult, ShareSheet} from '../types';
import {encodeFileUri} from './fileSystem';
import {isPickerCancellation} from './pickerCancellation';

export const shareSheet: ShareSheet = {shareFiles, saveFile};

async function shareFiles(files: ExportedFile[]): Promise<HandoverResult> {
  // Without an item, the library's promise never settles on iOS.
  if (files.length === 0) {
    throw new Error('shareFiles requires at least one file.');
  }
  const {default: Share} = await import('react-native-share');
  const urls = files.map(file => encodeFileUri(file.path));
  // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept, and derives the type.
  const content = files.length === 1 ? {url: urls[0], type: files[0].mimeType} : {urls};
  const {success} = await Share.open({...content, failOnCancel: false});
  return success ? 'completed' : 'cancelled';
}

async function saveFile(file: ExportedFile): Promise<HandoverResult> {
  try {
    const [savedDocument] = await saveDocuments({
      sourceUris: [encodeFileUri(file.path)],
      fileName: file.name,
      mimeType: file.mimeType,
      // iOS moves the source by default.
      copy: true,
    });
    // Android resolves with `error` set if it could not write the destination.
    if (savedDocument.error) {
      throw new Error(`saveDocuments failed: ${savedDocument.error}`);
    }
    return 'completed';
  } catch (error) {
    if (isPickerCancellation(error)) {
      return 'cancelled';
    }
    throw error;
  }
}
