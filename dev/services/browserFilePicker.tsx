import type {FilePicker, IncomingFile} from '../../src/services/types';
import {createIncomingFile} from '../../test/support/incomingFile';
import {createSampleFiles} from '../samples/createSampleFiles';
import {showDialog} from './showDialog';

/** The samples stay the same until a reload, so that a second import of one is a duplicate. */
const loadMilliseconds = Date.now();

function wrapBrowserFile(file: File): IncomingFile {
  const readBlob = async (blob: Blob): Promise<Uint8Array> =>
    new Uint8Array(await blob.arrayBuffer());
  return {
    name: file.name,
    getSizeBytes: async () => file.size,
    readHeader: byteCount => readBlob(file.slice(0, byteCount)),
    readBytes: () => readBlob(file),
    release: async () => {},
  };
}

export const browserFilePicker: FilePicker = {
  async pickFiles() {
    const samples = createSampleFiles(loadMilliseconds);
    const sampleFiles = samples.map(sample => createIncomingFile(sample.fileName, sample.bytes));
    const files = await showDialog<IncomingFile[]>('Choose files (preview)', finish => (
      <>
        <input
          type="file"
          multiple
          aria-label="Files from disk"
          onChange={event => finish([...event.target.files!].map(wrapBrowserFile))}
        />
        {samples.map((sample, index) => (
          <button
            key={sample.id}
            type="button"
            name={sample.id}
            onClick={() => finish([sampleFiles[index]])}>
            {sample.title}
          </button>
        ))}
        <button type="button" name="all" onClick={() => finish(sampleFiles)}>
          All sample cards
        </button>
      </>
    ));
    return files ?? [];
  },
};
