import {MAX_CARD_FILE_BYTES} from '../card/limits';
import type {IncomingFile} from '../services/types';
import {yieldToEventLoop} from '../services/yieldToEventLoop';
import {MANIFEST_FILE_NAME} from './backup/manifest';
import {detectFileFormat, FORMAT_HEADER_BYTES} from './fileFormats';
import {importCardFile, type ImportContext} from './importCardFile';
import {MAX_ARCHIVE_BYTES, MAX_NAME_LENGTH} from './limits';
import {getEntryName, openArchive, type OpenedArchive} from './openArchive';
import type {FileResult, ImportError, ImportOutcome, Rejection} from './types';
import {extractEntry} from './zip/extractEntry';
import type {ZipEntry} from './zip/readDirectory';

export interface BatchOptions {
  /** Stops the batch after the current card file. */
  signal?: AbortSignal;
  onFileStart?: (fileName: string) => void;
  /** The current file is an archive, which gives `resultCount` results in place of one. */
  onArchiveOpen?: (resultCount: number) => void;
  onResult?: (result: FileResult) => void;
}

interface Batch extends BatchOptions {
  context: ImportContext;
  addResult(fileName: string, outcome: ImportOutcome): void;
}

type FileContent = {bytes: Uint8Array; isArchive: boolean} | Rejection;

function createRejection(error: ImportError): Rejection {
  return {status: 'rejected', error};
}

/** Reads only the header of a file that is over its limit or has a foreign format. */
async function readContent(file: IncomingFile): Promise<FileContent> {
  try {
    const format = detectFileFormat(await file.readHeader(FORMAT_HEADER_BYTES));
    if (format !== null && format !== 'zip') {
      return createRejection({code: 'foreignFormat', format});
    }
    const isArchive = format === 'zip';
    if ((await file.getSizeBytes()) > (isArchive ? MAX_ARCHIVE_BYTES : MAX_CARD_FILE_BYTES)) {
      return createRejection({code: isArchive ? 'archiveTooLarge' : 'fileTooLarge'});
    }
    return {bytes: await file.readBytes(), isArchive};
  } catch {
    return createRejection({code: 'readFailure'});
  }
}

/** Reports `fileName` and lets the screen update. Resolves with false if the batch is cancelled. */
async function startFile({signal, onFileStart}: Batch, fileName: string): Promise<boolean> {
  if (!signal?.aborted) {
    onFileStart?.(fileName);
    await yieldToEventLoop();
  }
  return !signal?.aborted;
}

async function importEntry(
  context: ImportContext,
  archive: OpenedArchive,
  entry: ZipEntry,
): Promise<ImportOutcome> {
  const {bytes, errorCode} = extractEntry(archive.bytes, entry);
  if (!bytes) {
    return createRejection({code: errorCode});
  }
  const format = detectFileFormat(bytes);
  if (format !== null) {
    return createRejection(
      format === 'zip' ? {code: 'nestedArchive'} : {code: 'foreignFormat', format},
    );
  }
  return importCardFile(context, getEntryName(entry), bytes, archive.backupRecords);
}

async function importArchive(batch: Batch, archiveName: string, bytes: Uint8Array): Promise<void> {
  const {archive, errorCode} = openArchive(bytes);
  if (!archive) {
    batch.addResult(archiveName, createRejection({code: errorCode}));
    return;
  }
  const {entries, manifestErrorCode} = archive;
  batch.onArchiveOpen?.(entries.length + (manifestErrorCode ? 1 : 0));
  if (manifestErrorCode) {
    batch.addResult(MANIFEST_FILE_NAME, createRejection({code: manifestErrorCode}));
  }
  for (const entry of entries) {
    const entryName = getEntryName(entry);
    if (await startFile(batch, entryName)) {
      batch.addResult(entryName, await importEntry(batch.context, archive, entry));
    }
  }
}

async function importFile(batch: Batch, file: IncomingFile): Promise<void> {
  const fileName = (file.name ?? '').slice(0, MAX_NAME_LENGTH);
  if (!(await startFile(batch, fileName))) {
    return;
  }
  const content = await readContent(file);
  if (batch.signal?.aborted) {
    return;
  }
  if ('error' in content) {
    batch.addResult(fileName, content);
  } else if (content.isArchive) {
    await importArchive(batch, fileName, content.bytes);
  } else {
    batch.addResult(fileName, await importCardFile(batch.context, fileName, content.bytes));
  }
}

/**
 * Imports card files and ZIP archives one at a time, each card file in its own transaction, and
 * releases every one of `files`. A file that a cancellation skips has no result.
 */
export async function importFiles(
  context: ImportContext,
  files: readonly IncomingFile[],
  options: BatchOptions = {},
): Promise<FileResult[]> {
  const results: FileResult[] = [];
  function addResult(fileName: string, outcome: ImportOutcome): void {
    const result = {...outcome, fileName};
    results.push(result);
    options.onResult?.(result);
  }
  for (const file of files) {
    await importFile({...options, context, addResult}, file);
    await file.release();
  }
  return results;
}
