import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import {listCardHolders} from '../database/cardHolders';
import {getDatabaseErrorCode, type DatabaseErrorCode} from '../database/errors';
import type {SqlDatabase} from '../services/types';
import type {CardHolder} from '../timeline/types';
import type {StoreContext} from './storeContext';

export interface QueryError {
  code: DatabaseErrorCode;
}

type QueryFunction<Result, Arguments> = (
  args: Arguments,
  queryApi: {extra: unknown},
) => Promise<{data: Result} | {error: QueryError}>;

/** Makes an endpoint's `queryFn` from a function that reads the database. */
export function createQueryFunction<Result, Arguments>(
  run: (database: SqlDatabase, args: Arguments) => Promise<Result>,
): QueryFunction<Result, Arguments> {
  return async (args, {extra}) => {
    try {
      return {data: await run(await (extra as StoreContext).getDatabase(), args)};
    } catch (error) {
      return {error: {code: getDatabaseErrorCode(error)}};
    }
  };
}

/** The same for a write without a result. RTK Query does not accept undefined as data. */
export function createMutationFunction<Arguments>(
  run: (database: SqlDatabase, args: Arguments) => Promise<void>,
): QueryFunction<null, Arguments> {
  return createQueryFunction((database, args) => run(database, args).then(() => null));
}

/** Each feature injects its endpoints. Every query provides `CardData`; every write invalidates it. */
export const api = createApi({
  baseQuery: fakeBaseQuery<QueryError>(),
  tagTypes: ['CardData'],
  endpoints: build => ({
    getCardHolders: build.query<CardHolder[], void>({
      queryFn: createQueryFunction(listCardHolders),
      providesTags: ['CardData'],
    }),
  }),
});

export const {useGetCardHoldersQuery} = api;
