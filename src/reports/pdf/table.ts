/** Lays out the rows of one table, which can span many sections and pages. */
import type {Formatter} from '../../i18n/formatter';
import {formatCell} from '../formatCell';
import type {Column, Row, Section} from '../types';
import {renderBar, renderIcon, renderStrip} from './charts';
import {
  getCellStyle,
  isRightAligned,
  layOutColumns,
  type ColumnLayout,
  type TextRow,
} from './columnWidths';
import {EMPTY_BLOCK, escapeHtml, joinBlocks, type Block} from './html';
import {createTextBlock, measureHeight} from './measureText';
import {
  BORDER_WIDTH,
  CELL_PADDING,
  CONTENT_WIDTH,
  ICON_ADVANCE,
  ICON_SIZE,
  INNER_GAP,
  NOTE_GAP,
  REMARKS_HEIGHT,
  TEXT_STYLES,
} from './styles';

/** Above and below, or left and right. */
const PADDING = 2 * CELL_PADDING;
const LINE_HEIGHT = TEXT_STYLES.cell.lineHeight;

export const MIN_ROW_HEIGHT = LINE_HEIGHT + PADDING + BORDER_WIDTH;
export const TABLE_END_HTML = '</tbody></table>';

export interface TableLayout {
  /** Opens the table and holds its header. `TABLE_END_HTML` closes it. */
  start: Block;
  /** The rows of each section, including its total row. */
  rowsBySection: Block[][];
}

/** What the rows of one table share. */
interface TableContext {
  layouts: ColumnLayout[];
  /** Per column, the rest of a cell's start tag after its own classes. */
  tagEnds: string[];
  largestBar: number;
  remarks: Block;
}

function getTagEnd({column, indent}: ColumnLayout): string {
  const style = indent > 0 ? ` style="padding-left:${CELL_PADDING + indent}px"` : '';
  return `${isRightAligned(column) ? ' right' : ''}"${style}>`;
}

function createTableStart({layouts, tagEnds}: TableContext): Block {
  const columnsHtml = layouts.map(({width}) => `<col style="width:${width}px">`).join('');
  const cells = layouts.map(({column: {label, category}, innerWidth}, index) => ({
    html: `<th class="label${tagEnds[index]}${escapeHtml(label)}${category ? renderIcon(category) : ''}</th>`,
    height: measureHeight(label, 'label', innerWidth) + (category ? ICON_SIZE : 0),
  }));
  return {
    html: `<table>${columnsHtml}<thead><tr>${joinBlocks(cells).html}</tr></thead><tbody>`,
    height: INNER_GAP + Math.max(...cells.map(cell => cell.height)) + PADDING,
  };
}

function renderCell(textRow: TextRow, index: number, context: TableContext): string {
  const {column, innerWidth} = context.layouts[index];
  const {cells, category, tone} = textRow.row;
  const cell = cells[index];
  let className: string = getCellStyle(textRow, column);
  let html = escapeHtml(textRow.texts[index]);
  if (cell.type === 'strip' && cell.value) {
    html = renderStrip(cell.value, innerWidth);
  } else if (cell.type === 'bar') {
    html = renderBar((cell.value ?? 0) / context.largestBar, innerWidth);
  } else if (cell.value === 0) {
    className += ' neutral';
  } else if (column.role === 'title') {
    className += tone ? ` ${tone}` : '';
    html = category ? `<p class="iconText">${renderIcon(category)}${html}</p>` : html;
  }
  return `<td class="${className}${context.tagEnds[index]}${html}</td>`;
}

function measureCell(textRow: TextRow, index: number, {column, innerWidth}: ColumnLayout): number {
  const iconWidth = textRow.row.category && column.role === 'title' ? ICON_ADVANCE : 0;
  return measureHeight(textRow.texts[index], getCellStyle(textRow, column), innerWidth - iconWidth);
}

/** The row's notes and the box for remarks, across all columns. */
function createRowDetails({notes = []}: Row, {layouts, remarks}: TableContext): Block {
  if (notes.length === 0 && remarks === EMPTY_BLOCK) {
    return EMPTY_BLOCK;
  }
  const text = createTextBlock(notes.join(' '), 'label', CONTENT_WIDTH - PADDING, 'neutral');
  return {
    html: `<tr><td class="detail" colspan="${layouts.length}">${text.html}${remarks.html}</td></tr>`,
    height: text.height + remarks.height + CELL_PADDING,
  };
}

function createRow(textRow: TextRow, context: TableContext): Block {
  let html = textRow.isTotal ? '<tr class="total">' : '<tr>';
  let textHeight: number = LINE_HEIGHT;
  for (let index = 0; index < context.layouts.length; index++) {
    html += renderCell(textRow, index, context);
    if (context.layouts[index].canWrap) {
      textHeight = Math.max(textHeight, measureCell(textRow, index, context.layouts[index]));
    }
  }
  const details = createRowDetails(textRow.row, context);
  return {
    html: `${html}</tr>${details.html}`,
    height: textHeight + PADDING + BORDER_WIDTH + details.height,
  };
}

function convertToTextRows({rows, totalRow}: Section, formatter: Formatter): TextRow[] {
  return (totalRow ? [...rows, totalRow] : rows).map(row => ({
    row,
    texts: row.cells.map(cell => formatCell(cell, formatter)),
    isTotal: row === totalRow,
  }));
}

function findLargestBar(columns: Column[], rows: TextRow[]): number {
  const index = columns.findIndex(column => column.type === 'bar');
  return rows.reduce((largest, {row}) => {
    const cell = index < 0 ? null : row.cells[index];
    return cell?.type === 'bar' ? Math.max(largest, cell.value ?? 0) : largest;
  }, 1);
}

/** With `remarksLabel`, a box for handwritten remarks follows each row. */
export function layOutTable(
  columns: Column[],
  sections: Section[],
  remarksLabel: string | null,
  formatter: Formatter,
): TableLayout {
  const textRowsBySection = sections.map(section => convertToTextRows(section, formatter));
  const textRows = textRowsBySection.flat();
  const layouts = layOutColumns(columns, textRows);
  const context: TableContext = {
    layouts,
    tagEnds: layouts.map(getTagEnd),
    largestBar: findLargestBar(columns, textRows),
    remarks: remarksLabel
      ? {
          html: `<p class="remarks label neutral">${escapeHtml(remarksLabel)}</p>`,
          height: REMARKS_HEIGHT + 2 * NOTE_GAP,
        }
      : EMPTY_BLOCK,
  };
  return {
    start: createTableStart(context),
    rowsBySection: textRowsBySection.map(rows => rows.map(row => createRow(row, context))),
  };
}
