import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {chooseLanguage, type Language} from '../i18n/languages';
import type {DeviceLocale} from '../services/types';
import type {Appearance} from '../theme/ThemeProvider';
import type {EpochMinute} from '../timeline/types';

export interface Settings {
  language: Language;
  /** Null follows the device's zone. */
  fixedTimeZone: string | null;
  uses24HourClock: boolean;
  appearance: Appearance;
  isDisclaimerAccepted: boolean;
  activeCardHolderId: string | null;
  lastBackupTime: EpochMinute | null;
}

const INITIAL_SETTINGS: Settings = {
  language: 'en',
  fixedTimeZone: null,
  uses24HourClock: true,
  appearance: 'system',
  isDisclaimerAccepted: false,
  activeCardHolderId: null,
  lastBackupTime: null,
};

export function getDefaultSettings(deviceLocale: DeviceLocale): Settings {
  return {
    ...INITIAL_SETTINGS,
    language: chooseLanguage(deviceLocale.getLanguageTags()),
    uses24HourClock: deviceLocale.uses24HourClock(),
  };
}

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: INITIAL_SETTINGS,
  reducers: {
    updateSettings: (settings, {payload}: PayloadAction<Partial<Settings>>) => ({
      ...settings,
      ...payload,
    }),
  },
});

export const {updateSettings} = settingsSlice.actions;
