import type {IncomingFile} from '../services/types';
import {importFiles} from '../transfer/importFiles';
import {listResultHolderIds} from '../transfer/results';
import {api} from './api';
import {
  addResult,
  finishBatch,
  increaseFileCount,
  markBatchCancelling,
  setCurrentFileName,
  setPickerStatus,
  startBatch,
} from './importSlice';
import {updateSettings} from './settingsSlice';
import type {AppThunk} from './store';
import type {StoreContext} from './storeContext';

/** The parts of a running batch that cannot be kept in the store. */
interface RunningBatch {
  queuedFiles: IncomingFile[];
  controller: AbortController;
  completion: Promise<void>;
}

const runningBatchByContext = new WeakMap<StoreContext, RunningBatch>();

function activateImportedHolder(): AppThunk {
  return (dispatch, getState) => {
    const {results} = getState().import;
    const holderIds = listResultHolderIds(results);
    if (holderIds.length === 1 && results.some(result => 'summary' in result)) {
      dispatch(updateSettings({activeCardHolderId: holderIds[0]}));
    }
  };
}

/** Imports `queuedFiles`, including those that are appended meanwhile. */
function drainQueue(queuedFiles: IncomingFile[], signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    try {
      const importContext = {...context.services, database: await context.getDatabase()};
      while (queuedFiles.length > 0) {
        await importFiles(importContext, queuedFiles.splice(0), {
          signal,
          onFileStart: fileName => dispatch(setCurrentFileName(fileName)),
          onArchiveOpen: resultCount => dispatch(increaseFileCount(resultCount - 1)),
          onResult: result => dispatch(addResult(result)),
        });
      }
    } finally {
      runningBatchByContext.delete(context);
      dispatch(api.util.invalidateTags(['CardData']));
      dispatch(activateImportedHolder());
      dispatch(finishBatch());
    }
  };
}

/** Starts a batch, or appends `files` to the running one. Resolves when that batch has ended. */
export function enqueueFiles(files: IncomingFile[]): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const batch = runningBatchByContext.get(context);
    if (batch?.controller.signal.aborted) {
      await batch.completion;
      return dispatch(enqueueFiles(files));
    }
    if (batch) {
      batch.queuedFiles.push(...files);
      dispatch(increaseFileCount(files.length));
      return batch.completion;
    }
    const queuedFiles = [...files];
    const controller = new AbortController();
    dispatch(startBatch(files.length));
    const completion = dispatch(drainQueue(queuedFiles, controller.signal));
    runningBatchByContext.set(context, {queuedFiles, controller, completion});
    return completion;
  };
}

/** Opens the file picker and imports its files, unless a picker or a batch is already active. */
export function pickAndImportFiles(): AppThunk<Promise<void>> {
  return async (dispatch, getState, {services}) => {
    const {pickerStatus, batchStatus} = getState().import;
    if (pickerStatus === 'open' || batchStatus !== 'idle') {
      return;
    }
    dispatch(setPickerStatus('open'));
    const files = await services.filePicker.pickFiles().catch(() => null);
    dispatch(setPickerStatus(files ? 'closed' : 'failed'));
    if (files && files.length > 0) {
      await dispatch(enqueueFiles(files));
    }
  };
}

/** Resolves when the running batch, if any, has stopped. The files imported so far are kept. */
export function cancelImport(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, context) => {
    const batch = runningBatchByContext.get(context);
    if (batch) {
      batch.controller.abort();
      dispatch(markBatchCancelling());
      await batch.completion;
    }
  };
}
