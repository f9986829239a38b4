import {copyFile, moveFile, read, readFile, stat} from 'react-native-fs';
import {toByteArray} from 'react-native-quick-base64';
import type {IncomingFile} from '../types';
import type {CacheDirectory} from './cacheDirectory';
import {nativeCrypto} from './crypto';
import {decodeFileUri, deletePath, FILE_URI_PREFIX, ignoreCleanupError} from './fileSystem';

export interface FileSource {
  /** A `content://` URI on Android; on iOS, the `file://` URI of a copy that the app owns. */
  uri: string;
  name: string | null;
  /** The size that the document provider reports. */
  size?: number | null;
}

interface ReadableFile {
  /** A path or a `content://` URI. */
  location: string;
  sizeBytes: number;
}

/**
 * A provider's file of known size is read in place, so an oversized one is never copied. Any other
 * file goes into `directory` at once, under a generated name. Providers also report size 0 for a
 * file that they have not downloaded yet.
 */
export function createIncomingFile(source: FileSource, directory: CacheDirectory): IncomingFile {
  const {uri, name, size} = source;
  if (size && !uri.startsWith(FILE_URI_PREFIX)) {
    const providerFile = Promise.resolve({location: uri, sizeBytes: size});
    return {name, ...createReaders(providerFile), release: () => Promise.resolve()};
  }
  const copyPath = directory.prepareFilePath(nativeCrypto.createUuid());
  const copy = copyPath.then(path => storeCopy(uri, path));
  // This also marks a failed copy as handled until a reader reports it.
  const copySettled = Promise.allSettled([copy]);
  return {
    name,
    ...createReaders(copy),
    release: () =>
      copySettled
        .then(() => copyPath)
        .then(deletePath)
        .catch(ignoreCleanupError),
  };
}

async function storeCopy(uri: string, path: string): Promise<ReadableFile> {
  if (uri.startsWith(FILE_URI_PREFIX)) {
    await moveFile(decodeFileUri(uri), path);
  } else {
    await copyFile(uri, path);
  }
  const {size} = await stat(path);
  return {location: path, sizeBytes: size};
}

function createReaders(file: Promise<ReadableFile>): Omit<IncomingFile, 'name' | 'release'> {
  return {
    async getSizeBytes() {
      return (await file).sizeBytes;
    },
    async readHeader(byteCount) {
      const {location, sizeBytes} = await file;
      const length = Math.min(byteCount, sizeBytes);
      // `read` rejects at the end of a file on Android, and reads it all for length 0 on iOS.
      if (length === 0) {
        return new Uint8Array(0);
      }
      return toByteArray(await read(location, length, 0, 'base64'));
    },
    async readBytes() {
      return toByteArray(await readFile((await file).location, 'base64'));
    },
  };
}
