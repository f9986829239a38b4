import {CachesDirectoryPath, mkdir} from 'react-native-fs';
import {deletePath, ignoreCleanupError} from './fileSystem';

export interface CacheDirectory {
  /** Returns the path for `fileName`, after creating the directory and deleting any such file. */
  prepareFilePath(fileName: string): Promise<string>;
  deleteContents(): Promise<void>;
}

/** A directory in the app's cache, which no backup includes. It starts empty at each launch. */
export function createCacheDirectory(directoryName: string): CacheDirectory {
  const directoryPath = `${CachesDirectoryPath}/${directoryName}`;
  // Writers wait for this, so it cannot delete a file of the current launch.
  const launchCleanup = deletePath(directoryPath).catch(ignoreCleanupError);
  return {
    async prepareFilePath(fileName) {
      await launchCleanup;
      // The system can clear the cache while the app is running.
      await mkdir(directoryPath);
      const filePath = `${directoryPath}/${fileName}`;
      await deletePath(filePath);
      return filePath;
    },
    async deleteContents() {
      await launchCleanup;
      await deletePath(directoryPath);
    },
  };
}
