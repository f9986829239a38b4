import {utf8toStringLoose} from '@exodus/bytes/utf8.js';
import {strToU8} from 'fflate';
import type {EpochMinute} from '../../timeline/types';
import {MAX_NAME_LENGTH} from '../limits';
import type {ManifestErrorCode} from '../types';

export const MANIFEST_FILE_NAME = 'tacholine-backup.json';
const MANIFEST_VERSION = 1;

/** What a backup holds about one card file besides its bytes. */
export interface BackupRecord {
  sha256: string;
  name: string;
  importTime: EpochMinute;
  holderLabel: string | null;
}

export type ManifestResult =
  {records: BackupRecord[]; errorCode?: never} | {records?: never; errorCode: ManifestErrorCode};

export function encodeManifest(records: readonly BackupRecord[]): Uint8Array {
  const files = records.map(({sha256, name, importTime, holderLabel}) => ({
    sha256,
    name,
    importTime,
    holderLabel,
  }));
  return strToU8(JSON.stringify({version: MANIFEST_VERSION, files}));
}

function isBackupRecord(value: unknown): value is BackupRecord {
  const {sha256, name, importTime, holderLabel}: Record<string, unknown> = Object(value);
  return (
    typeof sha256 === 'string' &&
    typeof name === 'string' &&
    Number.isSafeInteger(importTime) &&
    Number(importTime) >= 0 &&
    (holderLabel === null || typeof holderLabel === 'string')
  );
}

function normalizeRecord({sha256, name, importTime, holderLabel}: BackupRecord): BackupRecord {
  return {
    sha256,
    name: name.slice(0, MAX_NAME_LENGTH),
    importTime,
    holderLabel: holderLabel?.trim().slice(0, MAX_NAME_LENGTH) || null,
  };
}

/** `bytes` are untrusted. It never throws. */
export function parseManifest(bytes: Uint8Array): ManifestResult {
  try {
    const {version, files}: Record<string, unknown> = JSON.parse(utf8toStringLoose(bytes));
    if (typeof version === 'number' && version > MANIFEST_VERSION) {
      return {errorCode: 'newerManifest'};
    }
    return version === MANIFEST_VERSION && Array.isArray(files) && files.every(isBackupRecord)
      ? {records: files.map(normalizeRecord)}
      : {errorCode: 'unreadableManifest'};
  } catch {
    return {errorCode: 'unreadableManifest'};
  }
}
