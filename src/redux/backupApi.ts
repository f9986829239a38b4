import {loadBackupOverview, type BackupOverview} from '../database/views/loadBackupOverview';
import type {ExportedFile} from '../services/types';
import type {EpochMinute} from '../timeline/types';
import {createBackup, type BackupOptions} from '../transfer/backup/createBackup';
import {api, createQueryFunction} from './api';
import type {AppThunk} from './store';

export const {useGetBackupOverviewQuery} = api.injectEndpoints({
  endpoints: build => ({
    getBackupOverview: build.query<BackupOverview, {lastBackupTime: EpochMinute | null}>({
      queryFn: createQueryFunction(loadBackupOverview),
      providesTags: ['CardData'],
      structuralSharing: false,
    }),
  }),
});

export function createBackupFiles(options: BackupOptions): AppThunk<Promise<ExportedFile[]>> {
  return async (_dispatch, _getState, {getDatabase, services}) =>
    createBackup({database: await getDatabase(), exportStore: services.exportStore}, options);
}
