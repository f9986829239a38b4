import {get, set} from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type {SqlDatabase} from '../../src/services/types';
import {wrapSqlJsDatabase} from '../../test/support/sqlJsDatabase';

const STORAGE_KEY = 'database';

/** SQLite in memory, saved to IndexedDB after each batch so that it survives a reload. */
export async function openBrowserDatabase(): Promise<SqlDatabase> {
  const {Database} = await initSqlJs({locateFile: () => wasmUrl});
  const sqlite = new Database(await get<Uint8Array>(STORAGE_KEY));
  const database = wrapSqlJsDatabase(sqlite);
  return {
    query: database.query,
    async executeBatch(commands) {
      await database.executeBatch(commands);
      const bytes = sqlite.export();
      // export() reopens the connection, which resets its pragmas.
      sqlite.run('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
      await set(STORAGE_KEY, bytes);
    },
  };
}
