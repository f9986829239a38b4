import {unzlibSync, Zip, ZipPassThrough, type ZipInputFile} from 'fflate';
import {listBackupFiles, readCompressedFile, type BackupFile} from '../../database/backupFiles';
import {createSafeFileName} from '../../reports/fileName';
import type {ExportedFile, ExportStore, SqlDatabase} from '../../services/types';
import {yieldToEventLoop} from '../../services/yieldToEventLoop';
import {computeCrc32} from '../zip/crc32';
import {DEFLATE_METHOD} from '../zip/extractEntry';
import {encodeManifest, MANIFEST_FILE_NAME} from './manifest';
import {planParts} from './planParts';

/** A zlib stream is a DEFLATE stream between this header and trailer (RFC 1950). */
const ZLIB_HEADER_BYTES = 2;
const ZLIB_TRAILER_BYTES = 4;

export interface BackupOptions {
  /** Must return a result of `createSafeFileName`. `partNumber` starts at 1. */
  createPartName(partNumber: number, partCount: number): string;
  /** `fraction` is the share of the files that have been packed, from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

/** A portable name that `importIndex` makes unique. The manifest holds the exact original name. */
function createEntryName({name, importIndex}: BackupFile): string {
  return createSafeFileName(
    [String(importIndex).padStart(4, '0'), name.replace(/\.\w+$/, '')],
    'ddd',
  );
}

function addManifest(zip: Zip, files: BackupFile[]): void {
  const entry = new ZipPassThrough(MANIFEST_FILE_NAME);
  zip.add(entry);
  entry.push(encodeManifest(files), true);
}

/** Copies the stored DEFLATE stream, so that the entry has the size that `planParts` counted. */
function addCardFile(zip: Zip, file: BackupFile, zlibBytes: Uint8Array): void {
  const bytes = unzlibSync(zlibBytes);
  const entry: ZipInputFile = {
    filename: createEntryName(file),
    size: bytes.length,
    crc: computeCrc32(bytes),
    compression: DEFLATE_METHOD,
  };
  zip.add(entry);
  entry.ondata?.(null, zlibBytes.slice(ZLIB_HEADER_BYTES, -ZLIB_TRAILER_BYTES), true);
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(chunks.reduce((sum, chunk) => sum + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

async function buildPart(
  database: SqlDatabase,
  files: BackupFile[],
  onFilePacked: () => void,
): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    chunks.push(chunk);
  });
  addManifest(zip, files);
  for (const file of files) {
    await yieldToEventLoop();
    addCardFile(zip, file, await readCompressedFile(database, file.id));
    onFilePacked();
  }
  zip.end();
  return concatenateChunks(chunks);
}

/** Writes every imported file into self-contained ZIP parts, with one part in memory at a time. */
export async function createBackup(
  {database, exportStore}: {database: SqlDatabase; exportStore: ExportStore},
  {createPartName, onProgress}: BackupOptions,
): Promise<ExportedFile[]> {
  const files = await listBackupFiles(database);
  const parts = planParts(files);
  const exportedFiles: ExportedFile[] = [];
  let packedCount = 0;
  function reportPackedFile(): void {
    packedCount += 1;
    onProgress?.(packedCount / files.length);
  }
  for (const [index, part] of parts.entries()) {
    const name = createPartName(index + 1, parts.length);
    const bytes = await buildPart(database, part, reportPackedFile);
    exportedFiles.push(await exportStore.writeFile(name, 'application/zip', bytes));
  }
  return exportedFiles;
}
