import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type EnhancedStore,
  type Middleware,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {changeLanguage} from '../i18n/i18n';
import {api} from './api';
import {deviceSlice, readDeviceClock, updateDevice} from './deviceSlice';
import {importSlice} from './importSlice';
import {settingsSlice, updateSettings, type Settings} from './settingsSlice';
import {saveSettings} from './settingsStorage';
import type {StoreContext} from './storeContext';

const rootReducer = combineSlices(api, deviceSlice, importSlice, settingsSlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, StoreContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, StoreContext, UnknownAction>;
export type AppStore = EnhancedStore<RootState> & {dispatch: AppDispatch};

/** Saves each change of the settings, and applies a change of language. */
function createSettingsMiddleware({services, i18n}: StoreContext): Middleware {
  const {startListening, middleware} = createListenerMiddleware<RootState>();
  startListening({
    actionCreator: updateSettings,
    effect: async (_action, {getState, dispatch}) => {
      try {
        await saveSettings(services, getState().settings);
        dispatch(updateDevice({hasUnsavedSettings: false}));
      } catch {
        dispatch(updateDevice({hasUnsavedSettings: true}));
      }
    },
  });
  startListening({
    predicate: (_action, state, previousState) =>
      state.settings.language !== previousState.settings.language,
    effect: (_action, {getState}) => changeLanguage(i18n, getState().settings.language),
  });
  return middleware;
}

export function createAppStore(context: StoreContext, settings: Settings): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState: {
      settings,
      device: {...deviceSlice.getInitialState(), ...readDeviceClock(context.services)},
    },
    // Actions carry personal data, which no browser extension or debugger should record.
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        // Both development checks walk every cached segment on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware, createSettingsMiddleware(context)),
  });
}
