import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {AppServices} from '../services/types';
import {isKnownTimeZone} from '../timeline/localDates';
import {convertMillisecondsToTime} from '../timeline/time';
import type {EpochMinute} from '../timeline/types';

export interface DeviceState {
  timeZone: string;
  currentTime: EpochMinute;
  /** True while the latest change of the settings could not be written. */
  hasUnsavedSettings: boolean;
}

const INITIAL_STATE: DeviceState = {timeZone: 'UTC', currentTime: 0, hasUnsavedSettings: false};

/** A zone that the bundled zone database lacks is shown as UTC, under that name. */
export function readDeviceClock(
  services: AppServices,
): Pick<DeviceState, 'timeZone' | 'currentTime'> {
  const timeZone = services.deviceLocale.getTimeZone();
  return {
    timeZone: isKnownTimeZone(timeZone) ? timeZone : 'UTC',
    currentTime: convertMillisecondsToTime(services.clock.getEpochMilliseconds()),
  };
}

export const deviceSlice = createSlice({
  name: 'device',
  initialState: INITIAL_STATE,
  reducers: {
    updateDevice: (state, {payload}: PayloadAction<Partial<DeviceState>>) => {
      Object.assign(state, payload);
    },
  },
});

export const {updateDevice} = deviceSlice.actions;
