/** Sizes a table's columns from its content, so that every language and clock format fits. */
import {isChartColumn} from '../formatCell';
import type {Column, Row} from '../types';
import {measureLongestWord, measureWidth} from './measureText';
import {CELL_PADDING, CONTENT_WIDTH, ICON_ADVANCE, ICON_SIZE} from './styles';

const MIN_CHART_WIDTH = 40;
const PREFERRED_CHART_WIDTH = 120;
/** A chart takes this many shares of the spare width; any other column takes one. */
const CHART_GROWTH_WEIGHT = 4;
/** A longer word of a text cell is broken before the figures beside it wrap. */
const MAX_WORD_WIDTH = 140;
/** Separates a left-aligned column from a right-aligned one before it. */
const ALIGNMENT_GAP = 10;

export interface TextRow {
  row: Row;
  /** One per cell. */
  texts: string[];
  isTotal: boolean;
}

export interface ColumnLayout {
  column: Column;
  width: number;
  /** Added to the left padding. */
  indent: number;
  /** Without padding. */
  innerWidth: number;
  /** False if every cell fits on one line. */
  canWrap: boolean;
}

/** The widths, including padding, at which a column's content stops breaking. */
interface WidthDemand {
  /** No figure wraps and no word of a cell is broken. */
  cellWidth: number;
  /** Nor is a word of the header broken. */
  headerWidth: number;
  /** No cell wraps. */
  fullWidth: number;
  isChart: boolean;
}

export function isRightAligned({type}: Column): boolean {
  return type === 'duration' || type === 'distance' || type === 'integer';
}

export function getCellStyle({row, isTotal}: TextRow, {role}: Column): 'cell' | 'strongCell' {
  return isTotal || role === 'figure' || (role === 'title' && row.tone) ? 'strongCell' : 'cell';
}

function measureColumn(
  column: Column,
  index: number,
  rows: TextRow[],
  padding: number,
): WidthDemand {
  const isChart = isChartColumn(column);
  let cellWidth = isChart ? MIN_CHART_WIDTH : ICON_SIZE;
  let fullWidth = cellWidth;
  // Digits are equally wide, so one figure of each length is measured.
  const isFigure = isRightAligned(column) || column.type === 'timeRange';
  const measuredKeys = {cell: new Set<string | number>(), strongCell: new Set<string | number>()};
  for (const row of rows) {
    const text = row.texts[index];
    const style = getCellStyle(row, column);
    const key = isFigure ? text.length : text;
    if (!measuredKeys[style].has(key)) {
      measuredKeys[style].add(key);
      const width = measureWidth(text, style);
      const wordWidth = Math.min(MAX_WORD_WIDTH, measureLongestWord(text, style));
      cellWidth = Math.max(cellWidth, column.type === 'text' ? wordWidth : width);
      fullWidth = Math.max(fullWidth, width);
    }
  }
  const hasIcon = column.role === 'title' && rows.some(({row}) => row.category);
  const extraWidth = padding + (hasIcon ? ICON_ADVANCE : 0);
  return {
    cellWidth: cellWidth + extraWidth,
    headerWidth: measureLongestWord(column.label, 'label') + padding,
    fullWidth: fullWidth + extraWidth,
    isChart,
  };
}

function sumWidths(widths: number[]): number {
  return widths.reduce((sum, width) => sum + width, 0);
}

/** Each level of demand is met for all columns before the next one gets any space. */
function distributeWidths(demands: WidthDemand[]): number[] {
  const levels = [
    demands.map(demand => demand.cellWidth),
    demands.map(demand => demand.headerWidth),
    demands.map(demand => demand.fullWidth),
    demands.map(demand => (demand.isChart ? PREFERRED_CHART_WIDTH : 0)),
    demands.map(
      demand => demand.fullWidth + CONTENT_WIDTH * (demand.isChart ? CHART_GROWTH_WEIGHT : 1),
    ),
  ];
  let widths = demands.map(() => 0);
  for (const level of levels) {
    const growths = level.map((width, index) => Math.max(0, Math.ceil(width) - widths[index]));
    const fraction = Math.min(1, (CONTENT_WIDTH - sumWidths(widths)) / (sumWidths(growths) || 1));
    widths = widths.map((width, index) => width + Math.floor(growths[index] * fraction));
  }
  widths[0] += CONTENT_WIDTH - sumWidths(widths);
  return widths;
}

/** The widths are whole pixels and add up to `CONTENT_WIDTH`. */
export function layOutColumns(columns: Column[], rows: TextRow[]): ColumnLayout[] {
  const indents = columns.map((column, index) =>
    index > 0 && isRightAligned(columns[index - 1]) && !isRightAligned(column) ? ALIGNMENT_GAP : 0,
  );
  const paddings = indents.map(indent => indent + 2 * CELL_PADDING);
  const demands = columns.map((column, index) =>
    measureColumn(column, index, rows, paddings[index]),
  );
  return distributeWidths(demands).map((width, index) => ({
    column: columns[index],
    width,
    indent: indents[index],
    innerWidth: width - paddings[index],
    canWrap: width < demands[index].fullWidth,
  }));
}
