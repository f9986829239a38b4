import {MAX_CARD_FILE_BYTES} from '../../card/limits';
import type {BackupFile} from '../../database/backupFiles';
import {MAX_ARCHIVE_BYTES, MAX_ARCHIVE_ENTRY_COUNT} from '../limits';
import {encodeManifest} from './manifest';

/** An upper bound for one entry's two headers, both with its path, and its data descriptor. */
const ENTRY_OVERHEAD_BYTES = 1024;

interface PartSize {
  entryCount: number;
  archiveBytes: number;
  manifestBytes: number;
}

/** The manifest's entry and the end record. */
const EMPTY_PART_SIZE: PartSize = {
  entryCount: 1,
  archiveBytes: ENTRY_OVERHEAD_BYTES,
  manifestBytes: 0,
};

function addFileSize(size: PartSize, file: BackupFile): PartSize {
  const manifestBytes = encodeManifest([file]).length;
  return {
    entryCount: size.entryCount + 1,
    archiveBytes: size.archiveBytes + file.compressedBytes + manifestBytes + ENTRY_OVERHEAD_BYTES,
    manifestBytes: size.manifestBytes + manifestBytes,
  };
}

function isWithinLimits({entryCount, archiveBytes, manifestBytes}: PartSize): boolean {
  return (
    entryCount <= MAX_ARCHIVE_ENTRY_COUNT &&
    archiveBytes <= MAX_ARCHIVE_BYTES &&
    manifestBytes <= MAX_CARD_FILE_BYTES
  );
}

/** One group per holder; a holder whose files exceed a part gets one group per file. */
function groupFiles(files: readonly BackupFile[]): BackupFile[][] {
  const filesByHolderId = new Map<string, BackupFile[]>();
  for (const file of files) {
    const holderFiles = filesByHolderId.get(file.holderId) ?? [];
    holderFiles.push(file);
    filesByHolderId.set(file.holderId, holderFiles);
  }
  return [...filesByHolderId.values()].flatMap(group =>
    isWithinLimits(group.reduce(addFileSize, EMPTY_PART_SIZE))
      ? [group]
      : group.map(file => [file]),
  );
}

/**
 * Divides `files` into parts that the importer accepts, each in the order of import. A holder's
 * files stay in one part, because the later import wins a tie between two copies of a day.
 */
export function planParts(files: readonly BackupFile[]): BackupFile[][] {
  const parts: BackupFile[][] = [];
  let size = EMPTY_PART_SIZE;
  for (const group of groupFiles(files)) {
    size = group.reduce(addFileSize, size);
    if (parts.length === 0 || !isWithinLimits(size)) {
      parts.push([]);
      size = group.reduce(addFileSize, EMPTY_PART_SIZE);
    }
    parts[parts.length - 1].push(...group);
  }
  return parts.map(part => part.sort((first, second) => first.importIndex - second.importIndex));
}
