/** The parts of a page other than tables and charts. */
import type {Formatter} from '../../i18n/formatter';
import {ACTIVITY_CATEGORIES, type ActivityCategory, type Totals} from '../../timeline/totals';
import type {EpochMinute} from '../../timeline/types';
import {formatFigure} from '../formatCell';
import type {Figure, Note, Report} from '../types';
import {LOGO, LOGO_SIZE, renderIcon} from './charts';
import {EMPTY_BLOCK, escapeHtml, joinBlocks, type Block} from './html';
import {createTextBlock, measureHeight} from './measureText';
import {
  BLOCK_GAP,
  BORDER_WIDTH,
  CONTENT_WIDTH,
  FIGURE_PADDING,
  ICON_ADVANCE,
  INNER_GAP,
  NOTE_GAP,
  NOTE_INDENT,
  SIGNATURE_HEIGHT,
} from './styles';

const HEADER_TITLE_WIDTH = 330;
const HEADER_HOLDER_WIDTH = 300;
const FOOTER_DISCLAIMER_WIDTH = 470;
const FOOTER_PAGE_WIDTH = 215;
const HEADING_WIDTH = 290;
const SIGNATURE_WIDTH = 320;

/** Places blocks side by side. Each comes with its width. */
function arrangeInLine(tag: string, parts: [block: Block, width: number][]): Block {
  const html = parts.map(([block, width]) => `<div style="width:${width}px">${block.html}</div>`);
  return {
    html: `<${tag} class="line">${html.join('')}</${tag}>`,
    height: Math.max(...parts.map(([block]) => block.height)),
  };
}

/** Adds the space that separates two sections (`block`) or two parts of one (`inner`). */
export function addSpaceAbove(block: Block, spacing: 'block' | 'inner'): Block {
  const height = block.height + (spacing === 'block' ? BLOCK_GAP : INNER_GAP);
  return block.html ? {html: `<div class="${spacing}">${block.html}</div>`, height} : EMPTY_BLOCK;
}

export function createPageHeader(report: Report, formatter: Formatter): Block {
  const {t, timeZone, formatDateRange} = formatter;
  const title = joinBlocks([
    createTextBlock(report.title, 'title', HEADER_TITLE_WIDTH),
    createTextBlock(formatDateRange(report.range), 'body', HEADER_TITLE_WIDTH),
  ]);
  const holder = joinBlocks([
    createTextBlock(report.holderName, 'heading', HEADER_HOLDER_WIDTH, 'right'),
    ...[
      t('reports.pdf.cardNumber', {number: report.maskedCardNumber}),
      t('reports.timeZone', {timeZone}),
    ].map(text => createTextBlock(text, 'label', HEADER_HOLDER_WIDTH, 'right neutral')),
  ]);
  const {html, height} = arrangeInLine('header', [
    [{html: LOGO, height: LOGO_SIZE}, LOGO_SIZE],
    [title, HEADER_TITLE_WIDTH],
    [holder, HEADER_HOLDER_WIDTH],
  ]);
  return {html, height: height + BLOCK_GAP + 2 * BORDER_WIDTH};
}

/** Returns the function that creates the footer of a page. Page numbers start at 1. */
export function createFooterFactory(
  pageCount: number,
  createdTime: EpochMinute,
  {t, formatDateTime}: Formatter,
): (pageNumber: number) => Block {
  const disclaimer = createTextBlock(
    t('disclaimer.short'),
    'label',
    FOOTER_DISCLAIMER_WIDTH,
    'neutral',
  );
  const createdText = t('reports.pdf.created', {time: formatDateTime(createdTime)});
  const created = createTextBlock(createdText, 'label', FOOTER_PAGE_WIDTH, 'right neutral');
  return pageNumber => {
    const pageText = t('reports.pdf.page', {number: pageNumber, total: pageCount});
    const page = createTextBlock(pageText, 'strongCell', FOOTER_PAGE_WIDTH, 'right');
    const {html, height} = arrangeInLine('footer', [
      [disclaimer, FOOTER_DISCLAIMER_WIDTH],
      [joinBlocks([page, created]), FOOTER_PAGE_WIDTH],
    ]);
    return {html, height: height + NOTE_GAP + BORDER_WIDTH};
  };
}

export function createHeading(title: string, subtitle = ''): Block {
  const subtitleWidth = CONTENT_WIDTH - HEADING_WIDTH - BLOCK_GAP;
  const heading = subtitle
    ? arrangeInLine('div', [
        [createTextBlock(title, 'heading', HEADING_WIDTH), HEADING_WIDTH],
        [createTextBlock(subtitle, 'body', subtitleWidth, 'right neutral'), subtitleWidth],
      ])
    : createTextBlock(title, 'heading', CONTENT_WIDTH);
  return addSpaceAbove(heading, 'block');
}

/** Each activity's total and the distance. Unknown time appears only if there is some. */
export function convertTotalsToFigures(
  totals: Totals,
  labels: Record<ActivityCategory | 'distance', string>,
): Figure[] {
  const categories = ACTIVITY_CATEGORIES.filter(
    category => category !== 'unknown' || totals.minutes.unknown > 0,
  );
  return [
    ...categories.map((category): Figure => ({
      label: labels[category],
      category,
      cell: {type: 'duration', value: totals.minutes[category]},
    })),
    {label: labels.distance, cell: {type: 'distance', value: totals.distanceKm}},
  ];
}

export function createFigurePanel(figures: Figure[], formatter: Formatter): Block {
  if (figures.length === 0) {
    return EMPTY_BLOCK;
  }
  const width = (CONTENT_WIDTH - 2 * BORDER_WIDTH) / figures.length - FIGURE_PADDING;
  const tiles = figures.map(({label, cell, category}) =>
    joinBlocks([
      category
        ? {
            html: `<p class="label neutral iconText">${renderIcon(category)}${escapeHtml(label)}</p>`,
            height: measureHeight(label, 'label', width - ICON_ADVANCE),
          }
        : createTextBlock(label, 'label', width, 'neutral'),
      createTextBlock(formatFigure(cell, formatter), 'heading', width),
    ]),
  );
  return {
    html: `<div class="figures">${tiles.map(tile => `<div>${tile.html}</div>`).join('')}</div>`,
    height: Math.max(...tiles.map(tile => tile.height)) + 2 * (FIGURE_PADDING + BORDER_WIDTH),
  };
}

export function createNotes(notes: Note[]): Block {
  return joinBlocks(
    notes.map(({text, tone}) => {
      const block = createTextBlock(text, 'cell', CONTENT_WIDTH - NOTE_INDENT, `note ${tone}`);
      return {...block, height: block.height + NOTE_GAP};
    }),
  );
}

export function createSignatureLines({t}: Formatter): Block {
  const lines = (['driver', 'operator'] as const).map((signer): [Block, number] => {
    const label = t(`reports.pdf.signatures.${signer}`);
    const block = createTextBlock(label, 'body', SIGNATURE_WIDTH, 'signature');
    return [{...block, height: block.height + SIGNATURE_HEIGHT + BORDER_WIDTH}, SIGNATURE_WIDTH];
  });
  return addSpaceAbove(arrangeInLine('div', lines), 'block');
}
