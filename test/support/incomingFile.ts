import type {IncomingFile} from '../../src/services/types';

export function createIncomingFile(name: string | null, bytes: Uint8Array): IncomingFile {
  return {
    name,
    getSizeBytes: async () => bytes.length,
    readHeader: async byteCount => bytes.slice(0, byteCount),
    readBytes: async () => bytes,
    release: async () => {},
  };
}
