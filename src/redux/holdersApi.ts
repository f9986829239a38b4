import {deleteCardHolder, renameCardHolder} from '../database/cardHolders';
import {listImportedFiles, type ImportedFile} from '../database/importedFiles';
import {countRecentWarnings} from '../database/views/countRecentWarnings';
import {api, createMutationFunction, createQueryFunction} from './api';

const ONE_DAY_SECONDS = 24 * 60 * 60;

export const holdersApi = api.injectEndpoints({
  endpoints: build => ({
    getRecentWarningCounts: build.query<Record<string, number>, void>({
      queryFn: createQueryFunction(countRecentWarnings),
      providesTags: ['CardData'],
      // The counts are small, slow to compute for many holders, and change only with the data.
      keepUnusedDataFor: ONE_DAY_SECONDS,
    }),
    getImportedFiles: build.query<ImportedFile[], string>({
      queryFn: createQueryFunction(listImportedFiles),
      providesTags: ['CardData'],
    }),
    renameCardHolder: build.mutation<null, {holderId: string; label: string}>({
      queryFn: createMutationFunction(renameCardHolder),
      invalidatesTags: ['CardData'],
    }),
    deleteCardHolder: build.mutation<null, string>({
      queryFn: createMutationFunction(deleteCardHolder),
      invalidatesTags: ['CardData'],
    }),
  }),
});

export const {
  useGetRecentWarningCountsQuery,
  useGetImportedFilesQuery,
  useRenameCardHolderMutation,
  useDeleteCardHolderMutation,
} = holdersApi;
