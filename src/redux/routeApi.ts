import {loadRoute, type RouteArguments, type RouteView} from '../database/views/loadRoute';
import {api, createQueryFunction} from './api';

export const {useGetRouteQuery} = api.injectEndpoints({
  endpoints: build => ({
    getRoute: build.query<RouteView, RouteArguments>({
      queryFn: createQueryFunction(loadRoute),
      providesTags: ['CardData'],
      structuralSharing: false,
    }),
  }),
});
