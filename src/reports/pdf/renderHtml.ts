import type {Formatter} from '../../i18n/formatter';
import type {EpochMinute} from '../../timeline/types';
import type {Column, Report, Section} from '../types';
import {
  addSpaceAbove,
  convertTotalsToFigures,
  createFigurePanel,
  createHeading,
  createNotes,
  createPageFooter,
  createPageHeader,
  createSignatureLines,
} from './blocks';
import {createDayGraph, ICON_DEFINITIONS} from './charts';
import {EMPTY_BLOCK, escapeHtml, joinBlocks, type Block} from './html';
import {paginateFlows, type Flow} from './paginate';
import {NOTE_GAP, PAGE_BOTTOM_MARGIN, PAGE_HEIGHT, PAGE_MARGIN, STYLE_SHEET} from './styles';
import {layOutTable, MIN_ROW_HEIGHT, TABLE_END_HTML} from './table';

/** Android abandons a conversion after 30 s. A daily report of one year is within the limit. */
export const MAX_PAGE_COUNT = 400;

/** The web view may load nothing and run no script, whatever the text of a card holds. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

function createBlockFlow(block: Block): Flow {
  return {start: block, continuedStart: block, rows: [], endHtml: ''};
}

function createSectionSummary({day, totals}: Section, formatter: Formatter): Block {
  if (!day || !totals) {
    return EMPTY_BLOCK;
  }
  const figures = convertTotalsToFigures(totals, formatter);
  return joinBlocks([
    addSpaceAbove(createDayGraph(day, formatter), 'inner'),
    addSpaceAbove(createFigurePanel(figures, formatter), 'inner'),
  ]);
}

function createTableFlows(
  columns: Column[],
  sections: Section[],
  remarksLabel: string | null,
  formatter: Formatter,
): Flow[] {
  const {start, rowsBySection} = layOutTable(columns, sections, remarksLabel, formatter);
  const tableStart = joinBlocks([addSpaceAbove({html: ' ', height: 0}, 'inner'), start]);
  return sections.map((section, index) => ({
    start: joinBlocks([
      createHeading(section.title, section.subtitle),
      createSectionSummary(section, formatter),
      createNotes(section.notes ?? []),
      tableStart,
    ]),
    continuedStart: joinBlocks([
      createHeading(section.title, formatter.t('reports.pdf.continued')),
      tableStart,
    ]),
    rows: rowsBySection[index],
    endHtml: TABLE_END_HTML,
  }));
}

function listFlows(report: Report, formatter: Formatter): Flow[] {
  const {overview, sections, totals} = report;
  const hasOneSection = overview.repeatsSectionTotals && overview.rows.length === 1;
  const repeatsDayTotals = hasOneSection && sections.at(0)?.day;
  const figures = totals ? convertTotalsToFigures(totals, formatter) : report.figures;
  const introduction = joinBlocks([
    repeatsDayTotals ? EMPTY_BLOCK : addSpaceAbove(createFigurePanel(figures, formatter), 'block'),
    addSpaceAbove(createNotes(report.notes), 'inner'),
  ]);
  const overviews = hasOneSection || overview.rows.length === 0 ? [] : [overview];
  const remarksLabel = report.requiresSignatures ? formatter.t('reports.pdf.remarks') : null;
  return [
    createBlockFlow(introduction),
    ...createTableFlows(overview.columns, overviews, null, formatter),
    ...createTableFlows(report.columns, sections, remarksLabel, formatter),
    ...(report.requiresSignatures ? [createBlockFlow(createSignatureLines(formatter))] : []),
  ];
}

/**
 * The HTML of each page of `report`, without its footer. Null if there would be more than
 * `maxPageCount`; a report with far too many rows is refused before any layout.
 */
export function layOutPages(
  report: Report,
  formatter: Formatter,
  maxPageCount = MAX_PAGE_COUNT,
): string[] | null {
  const header = createPageHeader(report, formatter);
  const widestFooter = {number: MAX_PAGE_COUNT, total: MAX_PAGE_COUNT, createdTime: 0};
  const footerHeight = createPageFooter(widestFooter, formatter).height + 2 * NOTE_GAP;
  const height = PAGE_HEIGHT - PAGE_MARGIN - header.height - footerHeight - PAGE_BOTTOM_MARGIN;

  const rowCount = report.sections.reduce((sum, section) => sum + section.rows.length, 0);
  if (rowCount * MIN_ROW_HEIGHT > maxPageCount * height) {
    return null;
  }
  const contents = paginateFlows(listFlows(report, formatter), height);
  return contents.length > maxPageCount
    ? null
    : contents.map(content => `${header.html}<main>${content}</main>`);
}

/** Numbers `pages`, which can be those of several card holders, and makes one document of them. */
export function renderHtml(
  {title, pages, createdTime}: {title: string; pages: string[]; createdTime: EpochMinute},
  formatter: Formatter,
): string {
  const sections = pages.map((page, index) => {
    const footer = createPageFooter(
      {number: index + 1, total: pages.length, createdTime},
      formatter,
    );
    return `<section class="page">${page}${footer.html}</section>`;
  });
  return (
    `<!doctype html><html lang="${formatter.languageTag}"><head><meta charset="utf-8">` +
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">` +
    `<title>${escapeHtml(title)}</title><style>${STYLE_SHEET}</style></head>` +
    `<body>${ICON_DEFINITIONS}${sections.join('')}</body></html>`
  );
}
