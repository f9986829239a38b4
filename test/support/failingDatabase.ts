import type {SqlDatabase} from '../../src/services/types';

/** Wraps `database` so that its statement number `failingIndex`, counted from 0, fails. */
export function failAtStatement(database: SqlDatabase, failingIndex: number) {
  let statementCount = 0;
  const replaceSql = (sql: string) =>
    statementCount++ === failingIndex ? 'SELECT * FROM injected_failure' : sql;
  const failingDatabase: SqlDatabase = {
    query: (sql, parameters) => database.query(replaceSql(sql), parameters),
    executeBatch: commands =>
      database.executeBatch(commands.map(command => ({...command, sql: replaceSql(command.sql)}))),
  };
  return {database: failingDatabase, hasFailed: () => statementCount > failingIndex};
}
