import {CONTENT_WIDTH} from './styles';

/** The widths, including padding, at which a column's content stops breaking. */
export interface WidthDemand {
  /** No figure wraps and no word of a cell is broken. */
  cellWidth: number;
  /** Nor is a word of the header broken. */
  headerWidth: number;
  /** No cell wraps. */
  fullWidth: number;
  /** A chart takes most of the space that the other columns leave. */
  isChart: boolean;
}

const CHART_GROWTH_WEIGHT = 4;

function sumWidths(widths: number[]): number {
  return widths.reduce((sum, width) => sum + width, 0);
}

/**
 * Whole-pixel widths that fill `CONTENT_WIDTH`. Each level of demand is met for all columns before
 * the next one gets any space.
 */
export function distributeWidths(demands: WidthDemand[]): number[] {
  const levels = [
    demands.map(demand => demand.cellWidth),
    demands.map(demand => demand.headerWidth),
    demands.map(demand => demand.fullWidth),
    demands.map(
      ({fullWidth, isChart}) => fullWidth + CONTENT_WIDTH * (isChart ? CHART_GROWTH_WEIGHT : 1),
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
