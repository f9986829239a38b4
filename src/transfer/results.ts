import type {FileResult, ImportStatus} from './types';

/** Null for a rejected file. */
export function getResultHolderId(result: FileResult): string | null {
  if (result.status === 'rejected') {
    return null;
  }
  return result.status === 'duplicate' ? result.holderId : result.summary.holderId;
}

export function listResultHolderIds(results: readonly FileResult[]): string[] {
  return [...new Set(results.flatMap(result => getResultHolderId(result) ?? []))];
}

export function countResults(results: readonly FileResult[]): Record<ImportStatus, number> {
  const counts = {imported: 0, partial: 0, duplicate: 0, rejected: 0};
  for (const {status} of results) {
    counts[status] += 1;
  }
  return counts;
}
