import {MANIFEST_FILE_NAME, parseManifest, type BackupRecord} from './backup/manifest';
import {MAX_ARCHIVE_BYTES, MAX_NAME_LENGTH} from './limits';
import type {ArchiveErrorCode, ManifestErrorCode} from './types';
import {extractEntry, findUnsupportedFeature} from './zip/extractEntry';
import {readDirectory, type ZipEntry} from './zip/readDirectory';

/** Directories, and the metadata that macOS and Windows add. */
const SKIPPED_PATH_PATTERN =
  /\/$|(^|\/)__MACOSX\/|(^|\/)(\._[^/]*|\.DS_Store|Thumbs\.db|desktop\.ini)$/i;

export interface OpenedArchive {
  bytes: Uint8Array;
  /** Without the manifest and the skipped entries. Never empty. */
  entries: ZipEntry[];
  /** Empty unless the archive is a backup with a readable manifest. */
  backupRecords: BackupRecord[];
  manifestErrorCode: ManifestErrorCode | null;
}

export type ArchiveResult =
  {archive: OpenedArchive; errorCode?: never} | {archive?: never; errorCode: ArchiveErrorCode};

export function getEntryName({path}: ZipEntry): string {
  return path.slice(path.lastIndexOf('/') + 1).slice(0, MAX_NAME_LENGTH);
}

function readManifest(
  archive: Uint8Array,
  manifestEntry: ZipEntry | undefined,
): Pick<OpenedArchive, 'backupRecords' | 'manifestErrorCode'> {
  if (!manifestEntry) {
    return {backupRecords: [], manifestErrorCode: null};
  }
  const {bytes} = extractEntry(archive, manifestEntry);
  if (!bytes) {
    return {backupRecords: [], manifestErrorCode: 'unreadableManifest'};
  }
  const {records = [], errorCode = null} = parseManifest(bytes);
  return {backupRecords: records, manifestErrorCode: errorCode};
}

/** Lists the files to import from a ZIP archive, or gives the reason why none can be imported. */
export function openArchive(bytes: Uint8Array): ArchiveResult {
  if (bytes.length > MAX_ARCHIVE_BYTES) {
    return {errorCode: 'archiveTooLarge'};
  }
  const directory = readDirectory(bytes);
  if (!directory.entries) {
    return {errorCode: directory.errorCode};
  }
  const fileEntries = directory.entries.filter(entry => !SKIPPED_PATH_PATTERN.test(entry.path));
  const manifestEntry = fileEntries.find(entry => getEntryName(entry) === MANIFEST_FILE_NAME);
  const entries = fileEntries.filter(entry => entry !== manifestEntry);
  if (entries.length === 0) {
    return {errorCode: 'emptyArchive'};
  }
  const unsupportedFeature = findUnsupportedFeature(entries[0]);
  if (unsupportedFeature && entries.every(findUnsupportedFeature)) {
    return {errorCode: unsupportedFeature};
  }
  return {archive: {bytes, entries, ...readManifest(bytes, manifestEntry)}};
}
