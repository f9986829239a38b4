import {MAX_CARD_FILE_BYTES} from '../../src/card/limits';
import type {BackupFile} from '../../src/database/backupFiles';
import {encodeManifest} from '../../src/transfer/backup/manifest';
import {planParts} from '../../src/transfer/backup/planParts';
import {BYTES_PER_MEGABYTE, MAX_ARCHIVE_ENTRY_COUNT} from '../../src/transfer/limits';

/** One file per character of `holderIds`. */
function createFiles(holderIds: string, fields: Partial<BackupFile> = {}): BackupFile[] {
  return [...holderIds].map((holderId, importIndex) => ({
    id: String(importIndex),
    importIndex,
    holderId,
    holderLabel: null,
    name: 'card.ddd',
    sha256: '0'.repeat(64),
    importTime: 0,
    compressedBytes: 100,
    ...fields,
  }));
}

function listPartHolders(files: BackupFile[]): string[] {
  return planParts(files).map(part => part.map(file => file.holderId).join(''));
}

describe('planParts', () => {
  it('keeps a small history in one part, in the order of import', () => {
    expect(listPartHolders(createFiles('abab'))).toEqual(['abab']);
  });

  it('splits between holders when the archive size is exceeded', () => {
    const files = createFiles('ababababab', {compressedBytes: 2 * BYTES_PER_MEGABYTE});

    expect(listPartHolders(files)).toEqual(['aaaaa', 'bbbbb']);
  });

  it('leaves one entry of each part for the manifest', () => {
    const parts = planParts(createFiles('a'.repeat(MAX_ARCHIVE_ENTRY_COUNT)));

    expect(parts.map(part => part.length)).toEqual([MAX_ARCHIVE_ENTRY_COUNT - 1, 1]);
  });

  it('keeps each manifest within the size limit of an entry', () => {
    const longText = '運'.repeat(255);
    const parts = planParts(createFiles('a'.repeat(1900), {name: longText, holderLabel: longText}));

    const sizes = parts.map(part => encodeManifest(part).length);
    expect(Math.max(...sizes)).toBeLessThanOrEqual(MAX_CARD_FILE_BYTES);
  });
});
