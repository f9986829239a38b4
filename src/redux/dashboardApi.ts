import {loadDashboard} from '../database/views/loadDashboard';
import {loadLatestTimeline} from '../database/views/loadLatestTimeline';
import {loadWarningContext} from '../database/views/loadWarningContext';
import {api, createQueryFunction} from './api';

export const dashboardApi = api.injectEndpoints({
  endpoints: build => ({
    getDashboard: build.query({
      queryFn: createQueryFunction(loadDashboard),
      providesTags: ['CardData'],
      structuralSharing: false,
    }),
    getWarningContext: build.query({
      queryFn: createQueryFunction(loadWarningContext),
      providesTags: ['CardData'],
      structuralSharing: false,
    }),
    getLatestTimeline: build.query({
      queryFn: createQueryFunction(loadLatestTimeline),
      providesTags: ['CardData'],
      structuralSharing: false,
    }),
  }),
});

export const {useGetDashboardQuery, useGetWarningContextQuery, useGetLatestTimelineQuery} =
  dashboardApi;
