import Papa from 'papaparse';
import {MISSING_VALUE, type Formatter} from '../i18n/formatter';
import {getLocalDate, getLocalMinuteOfDay} from '../timeline/localDates';
import {MINUTES_PER_HOUR} from '../timeline/time';
import type {EpochMinute} from '../timeline/types';
import {isChartColumn} from './formatCell';
import type {Cell, Column, Report, Row} from './types';

const BYTE_ORDER_MARK = '\ufeff';
/** papaparse's own pattern misses a value that has several lines. */
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

interface CsvTable {
  header: string[];
  rows: string[][];
}

/** One card holder's rows. The first table has no totals, so that a spreadsheet can sum it. */
export type CsvTables = [details: CsvTable, overview: CsvTable, notes: CsvTable];

function getSeparators({languageTag}: Formatter): {field: string; decimal: string} {
  return languageTag === 'en' ? {field: ',', decimal: '.'} : {field: ';', decimal: ','};
}

function formatHoursAndMinutes(minutes: number): string {
  const minuteText = String(minutes % MINUTES_PER_HOUR).padStart(2, '0');
  return `${Math.floor(minutes / MINUTES_PER_HOUR)}:${minuteText}`;
}

/** `2026-06-15 08:30`, which spreadsheets read as a date in every locale. */
function formatTimestamp(time: EpochMinute, {timeZone}: Formatter): string {
  const timeText = formatHoursAndMinutes(getLocalMinuteOfDay(time, timeZone)).padStart(5, '0');
  return `${getLocalDate(time, timeZone)} ${timeText}`;
}

function listHeaderFields({type, label}: Column, {t}: Formatter): string[] {
  switch (type) {
    case 'duration':
      return [t('reports.csv.hoursAndMinutes', {label}), t('reports.csv.decimalHours', {label})];
    case 'distance':
      return [`${label} (${t('formats.kilometreUnit')})`];
    case 'timeRange':
      return [t('reports.columns.start'), t('reports.columns.end')];
    case 'strip':
    case 'bar':
      return [];
    default:
      return [label];
  }
}

function listValueFields(cell: Cell, formatter: Formatter): string[] {
  if (cell.value === null) {
    return [MISSING_VALUE];
  }
  switch (cell.type) {
    case 'duration': {
      const hours = (cell.value / MINUTES_PER_HOUR).toFixed(2);
      return [
        formatHoursAndMinutes(cell.value),
        hours.replace('.', getSeparators(formatter).decimal),
      ];
    }
    case 'dateTime':
      return [formatTimestamp(cell.value, formatter)];
    case 'timeRange':
      return [cell.value.startTime, cell.value.endTime].map(time =>
        formatTimestamp(time, formatter),
      );
    default:
      return [String(cell.value)];
  }
}

export function createCsvTables(report: Report, formatter: Formatter): CsvTables {
  const {t} = formatter;
  const holderHeader = [t('reports.columns.holder'), t('card.number')];
  const holderFields = [report.holderName, report.maskedCardNumber];
  const noteLabel = t('reports.columns.notes');

  function createTable(columns: Column[], rows: Row[], hasNotes: boolean): CsvTable {
    const headers = columns.map(column => listHeaderFields(column, formatter));
    function listFields(cell: Cell, index: number): string[] {
      const fields = isChartColumn(columns[index]) ? [] : listValueFields(cell, formatter);
      // A missing value or a total row's blank has one field, but its column can have two.
      return headers[index].map((_, fieldIndex) => fields[fieldIndex] ?? '');
    }
    return {
      header: [...holderHeader, ...headers.flat(), ...(hasNotes ? [noteLabel] : [])],
      rows: rows.map(({cells, notes = []}) => [
        ...holderFields,
        ...cells.flatMap(listFields),
        ...(hasNotes ? [notes.join(' ')] : []),
      ]),
    };
  }

  const {overview, sections} = report;
  const totalRows = overview.totalRow && overview.rows.length > 0 ? [overview.totalRow] : [];
  const notes = [
    `${report.title} · ${formatter.formatDateRange(report.range)}`,
    t('reports.timeZone', {timeZone: formatter.timeZone}),
    ...[...report.notes, ...sections.flatMap(section => section.notes ?? [])].map(
      note => note.text,
    ),
  ];
  return [
    createTable(
      report.columns,
      sections.flatMap(section => section.rows),
      true,
    ),
    createTable(overview.columns, [...overview.rows, ...totalRows], false),
    {header: [...holderHeader, noteLabel], rows: notes.map(text => [...holderFields, text])},
  ];
}

/** Joins the tables of one or more card holders. An empty row follows each table. */
export function renderCsv(tablesByHolder: CsvTables[], formatter: Formatter): string {
  const rows = tablesByHolder[0].flatMap(({header}, tableIndex) => {
    const tableRows = tablesByHolder.flatMap(tables => tables[tableIndex].rows);
    return tableIndex > 0 && tableRows.length === 0 ? [] : [header, ...tableRows, []];
  });
  const text = Papa.unparse([...rows, [formatter.t('disclaimer.short')]], {
    delimiter: getSeparators(formatter).field,
    escapeFormulae: FORMULA_PATTERN,
  });
  return BYTE_ORDER_MARK + text;
}
