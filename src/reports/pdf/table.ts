/** Lays out the rows of one table, which can span many sections and pages. */
import type {Formatter} from '../../i18n/formatter';
import {formatCell, isChartColumn} from '../formatCell';
import type {Cell, Column, Row, Section} from '../types';
import {renderBar, renderIcon, renderStrip} from './charts';
import {distributeWidths, type WidthDemand} from './columnWidths';
import {EMPTY_BLOCK, escapeHtml, joinBlocks, type Block} from './html';
import {createTextBlock, measureHeight, measureLongestWord, measureWidth} from './measureText';
import {
  BORDER_WIDTH,
  CELL_PADDING,
  CONTENT_WIDTH,
  ICON_ADVANCE,
  ICON_SIZE,
  NOTE_GAP,
  REMARKS_HEIGHT,
  TEXT_STYLES,
  type TextStyleName,
} from './styles';

/** Above and below, or left and right. */
const PADDING = 2 * CELL_PADDING;
const MIN_CHART_WIDTH = 40;
const FULL_CHART_WIDTH = 120;
/** A longer word of a text cell is broken before the figures beside it wrap. */
const MAX_WORD_WIDTH = 140;
/** Separates a left-aligned column from a right-aligned one before it. */
const ALIGNMENT_GAP = 10;

export const MIN_ROW_HEIGHT = TEXT_STYLES.cell.lineHeight + PADDING + BORDER_WIDTH;
export const TABLE_END_HTML = '</tbody></table>';

export interface TableLayout {
  /** Opens the table and holds its header. `TABLE_END_HTML` closes it. */
  start: Block;
  /** The rows of each section, including its total row. */
  rowsBySection: Block[][];
}

interface TextRow extends Row {
  texts: string[];
  isTotal: boolean;
}

function isRightAligned({type}: Column): boolean {
  return type === 'duration' || type === 'distance' || type === 'integer';
}

function getIndent(columns: Column[], index: number): number {
  return index > 0 && isRightAligned(columns[index - 1]) && !isRightAligned(columns[index])
    ? ALIGNMENT_GAP
    : 0;
}

function getStyleName(row: TextRow, column: Column): TextStyleName {
  const isStrong = row.isTotal || column.role === 'figure' || (column.role === 'title' && row.tone);
  return isStrong ? 'strongCell' : 'cell';
}

function getIconWidth(row: Row, column: Column): number {
  return row.category && column.role === 'title' ? ICON_ADVANCE : 0;
}

/** Equal keys give equal cells. Most cells of a long report repeat, and are laid out once. */
function getCellKey(row: TextRow, column: Column, index: number): string {
  const marks = column.role === 'title' ? `${row.category}${row.tone}` : '';
  return `${row.isTotal}${marks}:${row.texts[index]}`;
}

function measureColumn(columns: Column[], index: number, rows: TextRow[]): WidthDemand {
  const column = columns[index];
  const isChart = isChartColumn(column);
  let cellWidth = isChart ? MIN_CHART_WIDTH : ICON_SIZE;
  let fullWidth = isChart ? FULL_CHART_WIDTH : ICON_SIZE;
  const distinctRows = new Map(rows.map(row => [getCellKey(row, column, index), row]));
  for (const row of distinctRows.values()) {
    const text = row.texts[index];
    const styleName = getStyleName(row, column);
    const width = measureWidth(text, styleName);
    const unbrokenWidth =
      column.type === 'text'
        ? Math.min(MAX_WORD_WIDTH, measureLongestWord(text, styleName))
        : width;
    cellWidth = Math.max(cellWidth, unbrokenWidth + getIconWidth(row, column));
    fullWidth = Math.max(fullWidth, width + getIconWidth(row, column));
  }
  const padding = PADDING + getIndent(columns, index);
  return {
    cellWidth: cellWidth + padding,
    headerWidth: measureLongestWord(column.label, 'label') + padding,
    fullWidth: fullWidth + padding,
    isChart,
  };
}

function createRowDetails(row: Row, columnCount: number, remarksLabel: string | null): Block {
  const details = joinBlocks([
    row.notes?.length
      ? createTextBlock(row.notes.join(' '), 'label', CONTENT_WIDTH - PADDING, 'neutral')
      : EMPTY_BLOCK,
    remarksLabel
      ? {
          html: `<p class="remarks label neutral">${escapeHtml(remarksLabel)}</p>`,
          height: REMARKS_HEIGHT + 2 * NOTE_GAP,
        }
      : EMPTY_BLOCK,
  ]);
  return details.html
    ? {
        html: `<tr><td class="detail" colspan="${columnCount}">${details.html}</td></tr>`,
        height: details.height + CELL_PADDING,
      }
    : EMPTY_BLOCK;
}

function convertToTextRows({rows, totalRow}: Section, formatter: Formatter): TextRow[] {
  return [...rows, ...(totalRow ? [totalRow] : [])].map(row => ({
    cells: row.cells,
    category: row.category,
    tone: row.tone,
    notes: row.notes,
    texts: row.cells.map(cell => formatCell(cell, formatter)),
    isTotal: row === totalRow,
  }));
}

function findLargestBar(rows: Row[]): number {
  let largest = 1;
  for (const {cells} of rows) {
    largest = Math.max(largest, cells.find(cell => cell.type === 'bar')?.value ?? 0);
  }
  return largest;
}

/** With `remarksLabel`, a box for handwritten remarks follows each row. */
export function layOutTable(
  columns: Column[],
  sections: Section[],
  remarksLabel: string | null,
  formatter: Formatter,
): TableLayout {
  const textRowsBySection = sections.map(section => convertToTextRows(section, formatter));
  const allRows = textRowsBySection.flat();
  const widths = distributeWidths(
    columns.map((_, index) => measureColumn(columns, index, allRows)),
  );
  const innerWidths = widths.map((width, index) => width - PADDING - getIndent(columns, index));
  const largestBar = findLargestBar(allRows);
  const cellCaches = columns.map(() => new Map<string, Block>());

  function wrapCell(tag: 'th' | 'td', index: number, className: string, html: string): string {
    const alignment = isRightAligned(columns[index]) ? ' right' : '';
    const indent = getIndent(columns, index);
    const style = indent > 0 ? ` style="padding-left:${CELL_PADDING + indent}px"` : '';
    return `<${tag} class="${className}${alignment}"${style}>${html}</${tag}>`;
  }

  function createHeaderCell({label, category}: Column, index: number): Block {
    return {
      html: wrapCell(
        'th',
        index,
        'label',
        (category ? renderIcon(category) : '') + escapeHtml(label),
      ),
      height: measureHeight(label, 'label', innerWidths[index]) + (category ? ICON_SIZE : 0),
    };
  }

  function createTextCell(row: TextRow, index: number): Block {
    const column = columns[index];
    const styleName = getStyleName(row, column);
    const isTitle = column.role === 'title';
    const text = escapeHtml(row.texts[index]);
    const html =
      isTitle && row.category ? `<p class="iconText">${renderIcon(row.category)}${text}</p>` : text;
    const width = innerWidths[index] - getIconWidth(row, column);
    return {
      html: wrapCell(
        'td',
        index,
        isTitle && row.tone ? `${styleName} ${row.tone}` : styleName,
        html,
      ),
      height: measureHeight(row.texts[index], styleName, width),
    };
  }

  function createCell(row: TextRow, cell: Cell, index: number): Block {
    if (cell.value !== null && (cell.type === 'strip' || cell.type === 'bar')) {
      const chart =
        cell.type === 'strip'
          ? renderStrip(cell.value, innerWidths[index])
          : renderBar(cell.value / largestBar, innerWidths[index]);
      return {html: wrapCell('td', index, '', chart), height: TEXT_STYLES.cell.lineHeight};
    }
    const key = getCellKey(row, columns[index], index);
    const block = cellCaches[index].get(key) ?? createTextCell(row, index);
    cellCaches[index].set(key, block);
    return block;
  }

  function createRow(row: TextRow): Block {
    const cells = row.cells.map((cell, index) => createCell(row, cell, index));
    const line = joinCells(cells, row.isTotal ? '<tr class="total">' : '<tr>');
    const details = createRowDetails(row, columns.length, remarksLabel);
    return {html: line.html + details.html, height: line.height + details.height};
  }

  const header = joinCells(columns.map(createHeaderCell), '<tr>');
  const columnsHtml = widths.map(width => `<col style="width:${width}px">`).join('');
  return {
    start: {...header, html: `<table>${columnsHtml}<thead>${header.html}</thead><tbody>`},
    rowsBySection: textRowsBySection.map(rows => rows.map(createRow)),
  };
}

function joinCells(cells: Block[], startTag: string): Block {
  let html = startTag;
  let height = 0;
  for (const cell of cells) {
    html += cell.html;
    height = Math.max(height, cell.height);
  }
  return {html: `${html}</tr>`, height: height + PADDING + BORDER_WIDTH};
}
