/** Page breaks are decided here, because iOS repeats neither table headers nor footers. */
import {joinBlocks, type Block} from './html';

/** A section that would fit on one page is not started in less than this share of a page. */
const MIN_SPLIT_FRACTION = 0.3;
/** The fewest rows that a page break leaves on either side. */
const MIN_ROW_COUNT = 2;

/** A heading with its table, or a block without rows. */
export interface Flow {
  start: Block;
  /** Replaces `start` on each further page. */
  createContinuedStart: () => Block;
  rows: Block[];
  /** Closes `start` on each page. */
  endHtml: string;
}

function sumHeights(blocks: Block[]): number {
  return blocks.reduce((sum, block) => sum + block.height, 0);
}

function countFittingRows(rows: Block[], firstIndex: number, availableHeight: number): number {
  let endIndex = firstIndex;
  let height = 0;
  while (endIndex < rows.length && height + rows[endIndex].height <= availableHeight) {
    height += rows[endIndex].height;
    endIndex += 1;
  }
  const lastBreakIndex = endIndex < rows.length ? rows.length - MIN_ROW_COUNT : endIndex;
  return Math.min(endIndex, lastBreakIndex) - firstIndex;
}

function needsNewPage({start, rows}: Flow, availableHeight: number, pageHeight: number): boolean {
  const height = start.height + sumHeights(rows);
  if (height <= availableHeight) {
    return false;
  }
  const isKeptWhole = height <= pageHeight && availableHeight < MIN_SPLIT_FRACTION * pageHeight;
  return isKeptWhole || countFittingRows(rows, 0, availableHeight - start.height) < MIN_ROW_COUNT;
}

/** The HTML of each page's content, which is at most `pageHeight` tall. */
export function paginateFlows(flows: Flow[], pageHeight: number): string[] {
  const pages = [''];
  let availableHeight = pageHeight;

  function startPage(): void {
    pages.push('');
    availableHeight = pageHeight;
  }

  for (const flow of flows) {
    if (availableHeight < pageHeight && needsNewPage(flow, availableHeight, pageHeight)) {
      startPage();
    }
    let rowIndex = 0;
    do {
      if (rowIndex > 0) {
        startPage();
      }
      const start = rowIndex === 0 ? flow.start : flow.createContinuedStart();
      const rowCount = Math.max(
        1,
        countFittingRows(flow.rows, rowIndex, availableHeight - start.height),
      );
      const block = joinBlocks([start, ...flow.rows.slice(rowIndex, rowIndex + rowCount)]);
      pages[pages.length - 1] += block.html + flow.endHtml;
      availableHeight -= block.height;
      rowIndex += rowCount;
    } while (rowIndex < flow.rows.length);
  }
  return pages;
}
