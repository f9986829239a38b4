import {readOriginalFile, type ImportedFile} from '../database/importedFiles';
import {createSafeFileName} from '../reports/fileName';
import type {ExportedFile} from '../services/types';
import type {AppThunk} from './store';

const CARD_FILE_MIME_TYPE = 'application/octet-stream';
const EXTENSION_PATTERN = /^(.*)\.([a-z0-9]{1,4})$/i;

/** Keeps the imported name as far as it is safe, and numbers a name that `usedNames` has. */
function createExportName(fileName: string, usedNames: Set<string>): string {
  const [, baseName, extension] = EXTENSION_PATTERN.exec(fileName) ?? [null, fileName, 'ddd'];
  let name = createSafeFileName([baseName], extension);
  for (let copyNumber = 2; usedNames.has(name.toLowerCase()); copyNumber++) {
    name = createSafeFileName([baseName, String(copyNumber)], extension);
  }
  usedNames.add(name.toLowerCase());
  return name;
}

/** Writes `files` to the export directory, byte for byte as they were imported. */
export function exportOriginalFiles(files: ImportedFile[]): AppThunk<Promise<ExportedFile[]>> {
  return async (_dispatch, _getState, {getDatabase, services}) => {
    const database = await getDatabase();
    const usedNames = new Set<string>();
    const exportedFiles: ExportedFile[] = [];
    for (const file of files) {
      const name = createExportName(file.fileName, usedNames);
      const bytes = await readOriginalFile(database, file.id);
      exportedFiles.push(await services.exportStore.writeFile(name, CARD_FILE_MIME_TYPE, bytes));
    }
    return exportedFiles;
  };
}
