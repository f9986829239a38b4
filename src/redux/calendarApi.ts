import {
  loadMonth,
  loadWeek,
  type CalendarArguments,
  type CalendarPeriod,
  type CalendarWeek,
} from '../database/views/loadCalendar';
import {loadDay, type DayArguments, type DayView} from '../database/views/loadDay';
import {api, createQueryFunction} from './api';

export const calendarApi = api.injectEndpoints({
  endpoints: build => ({
    getMonth: build.query<CalendarPeriod, CalendarArguments>({
      queryFn: createQueryFunction(loadMonth),
      providesTags: ['CardData'],
      structuralSharing: false,
    }),
    getWeek: build.query<CalendarWeek, CalendarArguments>({
      queryFn: createQueryFunction(loadWeek),
      providesTags: ['CardData'],
      structuralSharing: false,
    }),
    getDay: build.query<DayView, DayArguments>({
      queryFn: createQueryFunction(loadDay),
      providesTags: ['CardData'],
      structuralSharing: false,
    }),
  }),
});

export const {useGetMonthQuery, useGetWeekQuery, useGetDayQuery} = calendarApi;

/**
 * Keeps the previous period's result while the next one loads, so that paging shows no skeleton.
 * Use it only below `HolderGate`, whose remount discards the result of another card holder.
 */
export function retainPreviousResult<Query extends {data?: unknown}>(
  query: Query,
): Omit<Query, 'currentData'> & {currentData: Query['data']} {
  return {...query, currentData: query.data};
}
