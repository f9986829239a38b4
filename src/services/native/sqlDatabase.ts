import {DocumentDirectoryPath, mkdir} from 'react-native-fs';
import {NitroSQLite, open} from 'react-native-nitro-sqlite';
import type {
  BatchQueryCommand,
  NitroSQLiteConnection,
  QueryResultRow,
  SQLiteValue,
} from 'react-native-nitro-sqlite';
import type {SqlCommand, SqlDatabase, SqlValue} from '../types';

/** `location` is relative to the directory that react-native-fs calls DocumentDirectoryPath. */
const CONNECTION_OPTIONS = {name: 'tacholine.sqlite', location: 'database'};

/** nitro-sqlite allows one connection per name, so every call of the opener shares one. */
export function createDatabaseOpener(): () => Promise<SqlDatabase> {
  let database: SqlDatabase | undefined;
  return async () => {
    await mkdir(`${DocumentDirectoryPath}/${CONNECTION_OPTIONS.location}`, {
      NSURLIsExcludedFromBackupKey: true,
    });
    database ??= wrapConnection(openConnection());
    return database;
  };
}

function openConnection(): NitroSQLiteConnection {
  try {
    return open(CONNECTION_OPTIONS);
  } catch (error) {
    if (!(error instanceof Error && error.message.includes('already open'))) {
      throw error;
    }
    // The native connection survives a reload of the JavaScript runtime.
    NitroSQLite.native.close(CONNECTION_OPTIONS.name);
    return open(CONNECTION_OPTIONS);
  }
}

function wrapConnection(connection: NitroSQLiteConnection): SqlDatabase {
  return {
    async query<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]> {
      const result = await connection.executeAsync(sql, parameters?.map(encodeValue));
      return result.rows._array.map(decodeRow) as Row[];
    },
    // `transaction()` would replace SQLITE_FULL with the error of its own failed ROLLBACK.
    async executeBatch(commands) {
      const batch = commands
        .filter(command => command.parameterRows?.length !== 0)
        .map(encodeCommand);
      // nitro-sqlite rejects a batch without statements.
      if (batch.length > 0) {
        await connection.executeBatchAsync(batch);
      }
    },
  };
}

function encodeCommand({sql, parameterRows}: SqlCommand): BatchQueryCommand {
  return parameterRows
    ? {query: sql, params: parameterRows.map(row => row.map(encodeValue))}
    : {query: sql};
}

/** A BLOB is bound as a whole ArrayBuffer, so a view is copied into a buffer of its own size. */
function encodeValue(value: SqlValue): SQLiteValue {
  return value instanceof Uint8Array ? new Uint8Array(value).buffer : value;
}

function decodeRow(row: QueryResultRow): Record<string, unknown> {
  const decodedRow: Record<string, unknown> = {};
  for (const [column, value] of Object.entries(row)) {
    decodedRow[column] = value instanceof ArrayBuffer ? new Uint8Array(value) : value;
  }
  return decodedRow;
}
