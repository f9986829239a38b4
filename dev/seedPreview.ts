import {prepareDatabase} from '../src/database/prepareDatabase';
import {loadSettings, saveSettings} from '../src/redux/settingsStorage';
import type {AppServices} from '../src/services/types';
import {importCardFile} from '../src/transfer/importCardFile';
import {createSampleFiles} from './samples/createSampleFiles';

async function fetchFile(url: string): Promise<{fileName: string; bytes: Uint8Array}> {
  const response = await fetch(url);
  return {fileName: url.split('/').at(-1)!, bytes: new Uint8Array(await response.arrayBuffer())};
}

/**
 * Skips the first launch when the address names cards: `?sample=<id>` imports a generated sample
 * and `?file=<path>` a file that the preview's server provides. Both can be repeated.
 */
export async function seedPreview(services: AppServices, query: URLSearchParams): Promise<void> {
  if (!query.has('sample') && !query.has('file')) {
    return;
  }
  const samples = query.has('sample') ? createSampleFiles(Date.now()) : [];
  const files = [
    ...query.getAll('sample').flatMap(id => samples.filter(sample => sample.id === id)),
    ...(await Promise.all(query.getAll('file').map(fetchFile))),
  ];
  const database = await services.openDatabase();
  await prepareDatabase(database);
  const settings = {...(await loadSettings(services)), isDisclaimerAccepted: true};
  for (const {fileName, bytes} of files) {
    const result = await importCardFile({...services, database}, fileName, bytes);
    settings.activeCardHolderId ??= 'summary' in result ? result.summary.holderId : null;
  }
  await saveSettings(services, settings);
}
