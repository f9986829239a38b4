import type {IncomingFile} from '../../src/services/types';
import type {FakePhone} from './fakeServices';
import {flushUpdates, pressControl} from './renderApp';

/** Presses `buttonName`, by default the tab bar's Import button, and picks `files`. */
export async function importThroughPicker(
  phone: FakePhone,
  files: IncomingFile[],
  buttonName = 'Import',
): Promise<void> {
  phone.services.filePicker.pickFiles.mockResolvedValueOnce(files);
  await pressControl(buttonName);
  await flushUpdates();
}
