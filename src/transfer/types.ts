import type {CardError} from '../card/types';
import type {DatabaseErrorCode} from '../database/errors';
import type {ForeignFormat} from './fileFormats';
import type {CardImportResult} from './importCardFile';

export type ArchiveErrorCode =
  | 'archiveTooLarge'
  | 'tooManyEntries'
  | 'corruptArchive'
  | 'emptyArchive'
  | 'encryptedArchive'
  | 'unsupportedCompression'
  | 'nestedArchive'
  | 'corruptEntry';

export type ManifestErrorCode = 'unreadableManifest' | 'newerManifest';

export type ImportError =
  | CardError
  | {code: 'foreignFormat'; format: ForeignFormat}
  | {code: ArchiveErrorCode | ManifestErrorCode | DatabaseErrorCode | 'readFailure'};

export interface Rejection {
  status: 'rejected';
  error: ImportError;
}

export type ImportOutcome = Exclude<CardImportResult, {status: 'rejected'}> | Rejection;

export type ImportStatus = ImportOutcome['status'];

/** The outcome for a card file, or for an archive that is rejected as a whole. */
export type FileResult = ImportOutcome & {
  /** Empty if the sending app gives no name. */
  fileName: string;
};
