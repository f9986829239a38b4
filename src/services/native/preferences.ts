import AsyncStorage from '@react-native-async-storage/async-storage';
import type {PreferenceStore} from '../types';

/** The default store is excluded from iOS backups; one from `createAsyncStorage` is not. */
export const preferences: PreferenceStore = AsyncStorage;
