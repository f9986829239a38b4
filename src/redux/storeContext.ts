import type {i18n as I18n} from 'i18next';
import {prepareDatabase} from '../database/prepareDatabase';
import type {AppServices, SqlDatabase} from '../services/types';

/** The extra argument of every thunk and endpoint. */
export interface StoreContext {
  services: AppServices;
  i18n: I18n;
  /** Opens and migrates the database once. After a failure, the next call tries again. */
  getDatabase(): Promise<SqlDatabase>;
}

export function createStoreContext(services: AppServices, i18n: I18n): StoreContext {
  let connection: Promise<SqlDatabase> | null = null;

  async function connectDatabase(): Promise<SqlDatabase> {
    const database = await services.openDatabase();
    await prepareDatabase(database);
    return database;
  }

  function getDatabase(): Promise<SqlDatabase> {
    connection ??= connectDatabase().catch(error => {
      connection = null;
      throw error;
    });
    return connection;
  }

  return {services, i18n, getDatabase};
}
