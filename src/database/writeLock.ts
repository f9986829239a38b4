import type {SqlDatabase} from '../services/types';

const lastWriteByDatabase = new WeakMap<SqlDatabase, Promise<unknown>>();

/**
 * Runs `write` after every earlier write to `database` has settled. An import reads before it
 * writes its batch, and no deletion or other import may come in between.
 */
export function runExclusively<Result>(
  database: SqlDatabase,
  write: () => Promise<Result>,
): Promise<Result> {
  const previousWrite = lastWriteByDatabase.get(database) ?? Promise.resolve();
  const currentWrite = previousWrite.then(write, write);
  lastWriteByDatabase.set(database, currentWrite);
  return currentWrite;
}
