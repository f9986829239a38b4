import {MISSING_VALUE, type Formatter} from '../i18n/formatter';
import type {Cell, CellValues, Column} from './types';

export function isChartColumn({type}: Column): boolean {
  return type === 'strip' || type === 'bar';
}

/** `22:10 – 06:30 (+1)` for a period that ends on the next day. */
function formatTimeRange(value: CellValues['timeRange'], formatter: Formatter): string {
  const text = formatter.formatTimeRange(value);
  return value.endDayOffset ? `${text} (+${value.endDayOffset})` : text;
}

/** The text of a cell in a table of the preview or the PDF. A chart has none. */
export function formatCell(cell: Cell, formatter: Formatter): string {
  if (cell.value === null) {
    return MISSING_VALUE;
  }
  switch (cell.type) {
    case 'text':
      return cell.value;
    case 'integer':
      return formatter.formatNumber(cell.value);
    case 'duration':
      return formatter.formatCompactDuration(cell.value);
    case 'distance':
      return formatter.formatDistance(cell.value);
    case 'date':
      return formatter.formatDate(cell.value, 'weekdayDayMonth');
    case 'dateTime':
      return formatter.formatDateTime(cell.value);
    case 'timeRange':
      return formatTimeRange(cell.value, formatter);
    case 'strip':
    case 'bar':
      return '';
  }
}

/** Like `formatCell`, with the long form of a duration. */
export function formatFigure(cell: Cell, formatter: Formatter): string {
  return cell.type === 'duration' && cell.value !== null
    ? formatter.formatDuration(cell.value)
    : formatCell(cell, formatter);
}
