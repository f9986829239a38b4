import type {Database} from 'sql.js';
import type {SqlCommand, SqlDatabase, SqlValue} from '../../src/services/types';

function runCommand(sqlite: Database, {sql, parameterRows = [[]]}: SqlCommand): void {
  const statement = sqlite.prepare(sql);
  try {
    parameterRows.forEach(parameters => statement.run(parameters));
  } finally {
    statement.free();
  }
}

/** The app's `SqlDatabase` on sql.js, which is real SQLite compiled to WebAssembly. */
export function wrapSqlJsDatabase(sqlite: Database): SqlDatabase {
  return {
    async query<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = sqlite.prepare(sql, parameters);
      try {
        const columnNames = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          const row: Record<string, SqlValue> = {};
          statement.get().forEach((value, index) => (row[columnNames[index]] = value));
          rows.push(row as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },

    async executeBatch(commands) {
      sqlite.run('BEGIN EXCLUSIVE');
      try {
        commands.forEach(command => runCommand(sqlite, command));
        sqlite.run('COMMIT');
      } catch (error) {
        try {
          sqlite.run('ROLLBACK');
        } catch {
          // SQLite has already rolled back, as it does on a full disk.
        }
        throw error;
      }
    },
  };
}
