import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';
import {listCardHolders} from '../database/cardHolders';
import {getDatabaseErrorCode, type DatabaseErrorCode} from '../database/errors';
import type {SqlDatabase} from '../services/types';
import type {CardHolder} from '../timeline/types';
import type {StoreContext} from './storeContext';

export interface QueryError {
  code: DatabaseErrorCode;
}

/** Makes an endpoint's `queryFn` from a function that reads or writes the database. */
export function createQueryFunction<Result, Arguments>(
  run: (database: SqlDatabase, args: Arguments) => Promise<Result>,
): (args: Arguments, queryApi: {extra: unknown}) => Promise<{data: Result} | {error: QueryError}> {
  return async (args, {extra}) => {
    try {
      return {data: await run(await (extra as StoreContext).getDatabase(), args)};
    } catch (error) {
      return {error: {code: getDatabaseErrorCode(error)}};
    }
  };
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
