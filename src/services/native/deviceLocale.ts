import {getLocales, getTimeZone, uses24HourClock} from 'react-native-localize';
import type {DeviceLocale} from '../types';

export const deviceLocale: DeviceLocale = {
  getLanguageTags: () => getLocales().map(locale => locale.languageTag),
  getTimeZone,
  uses24HourClock,
};
