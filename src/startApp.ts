import type {i18n as I18n} from 'i18next';
import {createI18n} from './i18n/i18n';
import {loadSettings} from './redux/settingsStorage';
import {createAppStore, type AppStore} from './redux/store';
import {createStoreContext} from './redux/storeContext';
import type {AppServices} from './services/types';

export interface AppRuntime {
  store: AppStore;
  i18n: I18n;
}

/** Loads what the first screen needs. */
export async function startApp(services: AppServices): Promise<AppRuntime> {
  const settings = await loadSettings(services);
  const i18n = await createI18n(settings.language);
  return {i18n, store: createAppStore(createStoreContext(services, i18n), settings)};
}
