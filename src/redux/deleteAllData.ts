import {deleteAllCardHolders} from '../database/cardHolders';
import {api} from './api';
import {resetImport} from './importSlice';
import {cancelImport} from './importThunks';
import {updateSettings} from './settingsSlice';
import type {AppThunk} from './store';

/** Removes every card holder and export. Display settings stay. On a failure no holder is lost. */
export function deleteAllData(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {getDatabase, services}) => {
    await dispatch(cancelImport());
    await services.exportStore.deleteAll();
    await deleteAllCardHolders(await getDatabase());
    dispatch(resetImport());
    dispatch(updateSettings({activeCardHolderId: null, lastBackupTime: null}));
    dispatch(api.util.invalidateTags(['CardData']));
  };
}
