import {loadReport, type ReportArguments} from '../database/views/loadReport';
import type {Formatter} from '../i18n/formatter';
import {buildReport} from '../reports/buildReport';
import {createSafeFileName} from '../reports/fileName';
import {layOutPages, MAX_PAGE_COUNT, renderHtml} from '../reports/pdf/renderHtml';
import {createCsvTables, renderCsv, type CsvTables} from '../reports/renderCsv';
import type {Report, ReportSource, ReportType} from '../reports/types';
import type {ExportedFile, SqlDatabase} from '../services/types';
import {getDisplayName} from '../timeline/cardHolder';
import type {CardHolder, DateRange} from '../timeline/types';
import {api, createQueryFunction} from './api';
import type {AppThunk} from './store';

const reportsApi = api.injectEndpoints({
  endpoints: build => ({
    getReportSource: build.query<ReportSource | null, ReportArguments>({
      queryFn: createQueryFunction(loadReport),
      providesTags: ['CardData'],
      structuralSharing: false,
      // A range of several years holds tens of thousands of segments.
      keepUnusedDataFor: 0,
    }),
  }),
});

export const {useGetReportSourceQuery} = reportsApi;

export interface ReportRequest {
  type: ReportType;
  /** At least one. Each must have data in `range`. */
  holders: CardHolder[];
  range: DateRange;
  formatter: Formatter;
}

/** The PDF would have more than `MAX_PAGE_COUNT` pages. */
export class PageLimitError extends Error {}

/** An export calls it for one holder at a time, so that only one history is in memory. */
async function createReport(
  database: SqlDatabase,
  {id: holderId}: CardHolder,
  {type, range, formatter}: ReportRequest,
): Promise<Report> {
  const source = await loadReport(database, {holderId, range, timeZone: formatter.timeZone});
  if (!source) {
    throw new Error(`Holder ${holderId} has no data from ${range.firstDate} to ${range.lastDate}`);
  }
  return buildReport(type, source, formatter);
}

function createFileName(
  {type, holders, range, formatter}: ReportRequest,
  extension: string,
): string {
  const {t} = formatter;
  const subject = holders.length === 1 ? getDisplayName(holders[0]) : t('reports.scopes.all');
  const dates = new Set([range.firstDate, range.lastDate]);
  return createSafeFileName([t(`reports.types.${type}.title`), subject, ...dates], extension);
}

/** Rejects with `PageLimitError` at the first holder whose pages pass the limit. */
export function exportReportPdf(request: ReportRequest): AppThunk<Promise<ExportedFile>> {
  return async (_dispatch, getState, {services, getDatabase}) => {
    const {type, holders, formatter} = request;
    const pages: string[] = [];
    for (const holder of holders) {
      const report = await createReport(await getDatabase(), holder, request);
      const holderPages = layOutPages(report, formatter, MAX_PAGE_COUNT - pages.length);
      if (!holderPages) {
        throw new PageLimitError(`The ${type} report has more than ${MAX_PAGE_COUNT} pages`);
      }
      pages.push(...holderPages);
    }
    const title = formatter.t(`reports.types.${type}.title`);
    const html = renderHtml({title, pages, createdTime: getState().device.currentTime}, formatter);
    return services.pdfRenderer.renderPdf(createFileName(request, 'pdf'), html);
  };
}

export function exportReportCsv(request: ReportRequest): AppThunk<Promise<ExportedFile>> {
  return async (_dispatch, _getState, {services, getDatabase}) => {
    const tablesByHolder: CsvTables[] = [];
    for (const holder of request.holders) {
      const report = await createReport(await getDatabase(), holder, request);
      tablesByHolder.push(createCsvTables(report, request.formatter));
    }
    const csv = renderCsv(tablesByHolder, request.formatter);
    return services.exportStore.writeFile(createFileName(request, 'csv'), 'text/csv', csv);
  };
}
