import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {getResultHolderId} from '../transfer/results';
import type {FileResult} from '../transfer/types';
import {holdersApi} from './holdersApi';

export interface ImportState {
  pickerStatus: 'closed' | 'open' | 'failed';
  batchStatus: 'idle' | 'running' | 'cancelling';
  /** The results of the running batch, or else of the latest one. */
  results: FileResult[];
  /** Grows as archives are opened. After a cancellation it exceeds the number of results. */
  fileCount: number;
  currentFileName: string;
  /** True from the end of a batch until the Import screen has shown it. */
  hasUnseenResults: boolean;
}

const INITIAL_STATE: ImportState = {
  pickerStatus: 'closed',
  batchStatus: 'idle',
  results: [],
  fileCount: 0,
  currentFileName: '',
  hasUnseenResults: false,
};

export const importSlice = createSlice({
  name: 'import',
  initialState: INITIAL_STATE,
  reducers: {
    setPickerStatus: (state, {payload}: PayloadAction<ImportState['pickerStatus']>) => {
      state.pickerStatus = payload;
    },
    startBatch: (state, {payload: fileCount}: PayloadAction<number>) => {
      state.batchStatus = 'running';
      state.results = state.hasUnseenResults ? state.results : [];
      state.fileCount = state.results.length + fileCount;
      state.currentFileName = '';
      state.hasUnseenResults = false;
    },
    increaseFileCount: (state, {payload}: PayloadAction<number>) => {
      state.fileCount += payload;
    },
    setCurrentFileName: (state, {payload}: PayloadAction<string>) => {
      state.currentFileName = payload;
    },
    addResult: (state, {payload}: PayloadAction<FileResult>) => {
      state.results.push(payload);
    },
    markBatchCancelling: state => {
      state.batchStatus = 'cancelling';
    },
    finishBatch: state => {
      state.batchStatus = 'idle';
      state.hasUnseenResults = true;
    },
    markResultsSeen: state => {
      state.hasUnseenResults = false;
    },
    /** Discards the results. Await `cancelImport` first. */
    resetImport: () => INITIAL_STATE,
  },
  extraReducers: builder => {
    // The results name their card holders, and nothing of a deleted holder may remain.
    builder.addMatcher(holdersApi.endpoints.deleteCardHolder.matchFulfilled, (state, {meta}) => {
      const holderId = meta.arg.originalArgs;
      const keptResults = state.results.filter(result => getResultHolderId(result) !== holderId);
      state.fileCount -= state.results.length - keptResults.length;
      state.results = keptResults;
    });
  },
});

export const {
  setPickerStatus,
  startBatch,
  increaseFileCount,
  setCurrentFileName,
  addResult,
  markBatchCancelling,
  finishBatch,
  markResultsSeen,
  resetImport,
} = importSlice.actions;
