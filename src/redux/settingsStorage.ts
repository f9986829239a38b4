import type {AppServices} from '../services/types';
import {getDefaultSettings, type Settings} from './settingsSlice';

export const SETTINGS_KEY = 'settings';

/** Unreadable settings must not lock the user out of the history, so they give the defaults. */
export async function loadSettings({preferences, deviceLocale}: AppServices): Promise<Settings> {
  const defaults = getDefaultSettings(deviceLocale);
  try {
    return {...defaults, ...JSON.parse((await preferences.getItem(SETTINGS_KEY)) ?? '{}')};
  } catch {
    return defaults;
  }
}

export function saveSettings({preferences}: AppServices, settings: Settings): Promise<void> {
  return preferences.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
