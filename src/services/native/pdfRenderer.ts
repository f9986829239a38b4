import {moveFile, readDir, stat, TemporaryDirectoryPath, unlink} from 'react-native-fs';
import type {ExportedFile, PdfRenderer} from '../types';
import type {CacheDirectory} from './cacheDirectory';
import {nativeCrypto} from './crypto';
import {ignoreCleanupError} from './fileSystem';

/** A4 in points. The padding and background options apply on iOS only. */
const PAGE_OPTIONS = {
  width: 595,
  height: 842,
  padding: 0,
  bgColor: '#FFFFFF',
  shouldPrintBackgrounds: true,
};
/** iOS never settles if the page fails to load. Android has its own timeout of 30 s. */
export const PDF_TIMEOUT_MILLISECONDS = 60_000;
/** The library writes into TemporaryDirectoryPath, and logs the file name on Android. */
const TEMPORARY_FILE_PREFIX = 'tacholine-pdf-';

/** Runs one conversion at a time: Android rejects a second one, and iOS abandons the first. */
export function createPdfRenderer(directory: CacheDirectory): PdfRenderer {
  let queue: Promise<unknown> = deleteTemporaryPdfs().catch(ignoreCleanupError);
  return {
    renderPdf(name, html) {
      const result = queue.then(() => renderIntoDirectory(name, html, directory));
      queue = Promise.allSettled([result]);
      return result;
    },
  };
}

async function renderIntoDirectory(
  name: string,
  html: string,
  directory: CacheDirectory,
): Promise<ExportedFile> {
  const {generatePDF} = await import('react-native-html-to-pdf');
  const fileName = TEMPORARY_FILE_PREFIX + nativeCrypto.createUuid();
  const {filePath} = await rejectAfterTimeout(generatePDF({...PAGE_OPTIONS, html, fileName}));
  // iOS resolves even if it could not write the file; `stat` then rejects.
  const {size} = await stat(filePath);
  if (size === 0) {
    throw new Error('PDF conversion produced an empty file.');
  }
  const path = await directory.prepareFilePath(name);
  await moveFile(filePath, path);
  return {path, name, mimeType: 'application/pdf'};
}

function rejectAfterTimeout<Result>(conversion: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`PDF conversion timed out after ${PDF_TIMEOUT_MILLISECONDS} ms.`)),
      PDF_TIMEOUT_MILLISECONDS,
    );
    conversion.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Deletes the output of conversions that failed or were interrupted in an earlier launch. */
async function deleteTemporaryPdfs(): Promise<void> {
  const entries = await readDir(TemporaryDirectoryPath);
  const temporaryPdfs = entries.filter(entry => entry.name.startsWith(TEMPORARY_FILE_PREFIX));
  await Promise.all(temporaryPdfs.map(entry => unlink(entry.path)));
}
