import type {Formatter} from '../../i18n/formatter';
import type {DaySummary} from '../../timeline/totals';
import type {EpochMinute} from '../../timeline/types';
import type {Column, Report, Section} from '../types';
import {
  addSpaceAbove,
  convertTotalsToFigures,
  createFigurePanel,
  createFooterFactory,
  createHeading,
  createNotes,
  createPageHeader,
  createSignatureLines,
} from './blocks';
import {createDayGraphFactory} from './charts';
import {EMPTY_BLOCK, escapeHtml, joinBlocks, type Block} from './html';
import {paginateFlows, type Flow} from './paginate';
import {INNER_GAP, PAGE_BOTTOM_MARGIN, PAGE_HEIGHT, PAGE_MARGIN, STYLE_SHEET} from './styles';
import {layOutTable, MIN_ROW_HEIGHT, TABLE_END_HTML} from './table';

/** Enough for a year of daily reports. Android abandons a conversion after 30 s. */
export const MAX_PAGE_COUNT = 400;

/** The web view may load nothing and run no script, whatever the text of a card holds. */
const CONTENT_SECURITY_POLICY = "default-src 'none'; style-src 'unsafe-inline'";

function createBlockFlow(block: Block): Flow {
  return {start: block, createContinuedStart: () => block, rows: [], endHtml: ''};
}

function createTableFlows(
  columns: Column[],
  sections: Section[],
  remarksLabel: string | null,
  formatter: Formatter,
): Flow[] {
  const {start: tableStart, rowsBySection} = layOutTable(
    columns,
    sections,
    remarksLabel,
    formatter,
  );
  const totalLabels = formatter.t('totals', {returnObjects: true});
  const continuedLabel = formatter.t('reports.pdf.continued');
  const createDayGraph = createDayGraphFactory(formatter);

  function createDaySummary(day: DaySummary): Block {
    const figures = convertTotalsToFigures(day.totals, totalLabels);
    return joinBlocks([
      addSpaceAbove(createDayGraph(day), 'inner'),
      addSpaceAbove(createFigurePanel(figures, formatter), 'inner'),
    ]);
  }

  return sections.map(({title, subtitle, day, notes = []}, index) => ({
    start: joinBlocks([
      createHeading(title, subtitle),
      day ? createDaySummary(day) : EMPTY_BLOCK,
      createNotes(notes),
      tableStart,
    ]),
    createContinuedStart: () => joinBlocks([createHeading(title, continuedLabel), tableStart]),
    rows: rowsBySection[index],
    endHtml: TABLE_END_HTML,
  }));
}

function listFlows(report: Report, formatter: Formatter): Flow[] {
  const {overview, sections, totals} = report;
  const hasOneSection = overview.repeatsSectionTotals && overview.rows.length === 1;
  const repeatsDayTotals = hasOneSection && sections.at(0)?.day;
  const figures = totals
    ? convertTotalsToFigures(totals, formatter.t('totals', {returnObjects: true}))
    : report.figures;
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
  const widestFooter = createFooterFactory(MAX_PAGE_COUNT, 0, formatter)(MAX_PAGE_COUNT);
  const footerHeight = widestFooter.height + INNER_GAP;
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
  const createFooter = createFooterFactory(pages.length, createdTime, formatter);
  const sections = pages.map(
    (page, index) => `<section class="page">${page}${createFooter(index + 1).html}</section>`,
  );
  return (
    `<!doctype html><html lang="${formatter.languageTag}"><head><meta charset="utf-8">` +
    `<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">` +
    `<title>${escapeHtml(title)}</title><style>${STYLE_SHEET}</style></head>` +
    `<body>${sections.join('')}</body></html>`
  );
}
