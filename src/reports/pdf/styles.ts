/** The PDF's dimensions, in CSS pixels, and the style sheet that the height estimates rely on. */
import {LIGHT_COLORS as COLORS, TONES} from '../../theme/tokens';

/** A4 is 793.7 by 1122.5. A block as tall as the page would be followed by a blank page on iOS. */
const PAGE_WIDTH = 793;
export const PAGE_HEIGHT = 1110;
export const PAGE_MARGIN = 48;
export const PAGE_BOTTOM_MARGIN = 28;
export const CONTENT_WIDTH = PAGE_WIDTH - 2 * PAGE_MARGIN;
export const BLOCK_GAP = 14;
export const INNER_GAP = 8;
export const BORDER_WIDTH = 1;
export const CELL_PADDING = 3;
export const ICON_SIZE = 12;
/** An icon and the space after it. */
export const ICON_ADVANCE = 17;
export const FIGURE_PADDING = 8;
export const NOTE_INDENT = 10;
export const NOTE_GAP = 4;
export const REMARKS_HEIGHT = 52;
export const SIGNATURE_HEIGHT = 56;

export interface TextStyle {
  fontSize: number;
  lineHeight: number;
  isBold: boolean;
}

/** Each name is also a CSS class. */
export const TEXT_STYLES = {
  title: {fontSize: 20, lineHeight: 26, isBold: true},
  heading: {fontSize: 13, lineHeight: 18, isBold: true},
  body: {fontSize: 11, lineHeight: 15, isBold: false},
  cell: {fontSize: 10, lineHeight: 13, isBold: false},
  strongCell: {fontSize: 10, lineHeight: 13, isBold: true},
  label: {fontSize: 9, lineHeight: 12, isBold: false},
} as const satisfies Record<string, TextStyle>;

export type TextStyleName = keyof typeof TEXT_STYLES;

const TEXT_RULES = Object.entries(TEXT_STYLES).map(
  ([name, {fontSize, lineHeight, isBold}]) =>
    `.${name}{font-size:${fontSize}px;line-height:${lineHeight}px;font-weight:${isBold ? 700 : 400}}`,
);

const TONE_RULES = Object.entries(TONES).map(
  ([tone, {foreground}]) => `.${tone}{color:${COLORS[foreground]}}`,
);

// iOS prints CSS backgrounds only from version 16.4, so nothing that carries meaning is one.
// `contain` shortens Chromium's printing of a long report.
export const STYLE_SHEET = `
@page{size:A4;margin:0}
*{box-sizing:border-box;margin:0;padding:0}
html{-webkit-text-size-adjust:none;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{font-family:-apple-system,Roboto,Helvetica,Arial,sans-serif;color:${COLORS.text};
font-variant-numeric:tabular-nums;overflow-wrap:break-word}
svg{display:block;flex:none}
.page{contain:strict;position:relative;width:${PAGE_WIDTH}px;height:${PAGE_HEIGHT}px;padding:${PAGE_MARGIN}px}
.page+.page{page-break-before:always}
header{display:flex;justify-content:space-between;padding-bottom:${BLOCK_GAP}px;
border-bottom:${2 * BORDER_WIDTH}px solid ${COLORS.overviewCard}}
header .title{color:${COLORS.overviewCard}}
footer{position:absolute;left:${PAGE_MARGIN}px;right:${PAGE_MARGIN}px;bottom:${PAGE_BOTTOM_MARGIN}px;
display:flex;justify-content:space-between;padding-top:${NOTE_GAP}px;
border-top:${BORDER_WIDTH}px solid ${COLORS.border}}
.block{padding-top:${BLOCK_GAP}px}
.inner{padding-top:${INNER_GAP}px}
.line{display:flex;justify-content:space-between;align-items:flex-start}
.figures{display:flex;border:${BORDER_WIDTH}px solid ${COLORS.border};border-radius:10px;
background:${COLORS.background}}
.figures>div{flex:1;min-width:0;padding:${FIGURE_PADDING}px 0 ${FIGURE_PADDING}px ${FIGURE_PADDING}px;
display:flex;flex-direction:column;justify-content:space-between}
.iconText{padding-left:${ICON_ADVANCE}px}
.iconText svg{float:left;margin-left:-${ICON_ADVANCE}px}
.icon{fill:none;stroke-width:2.2;stroke-linecap:round;stroke-linejoin:round}
.note{margin-top:${NOTE_GAP}px;padding-left:${NOTE_INDENT - 2}px;border-left:2px solid}
table{margin-top:${INNER_GAP}px;width:${CONTENT_WIDTH}px;table-layout:fixed;border-spacing:0}
th,td{padding:${CELL_PADDING}px;text-align:left;vertical-align:top}
th{vertical-align:bottom;color:${COLORS.textMuted}}
th.right .icon{margin-left:auto}
td{border-top:${BORDER_WIDTH}px solid ${COLORS.border}}
thead+tbody tr:first-child td,.total td{border-top-color:${COLORS.overviewCard}}
.total td{background:${COLORS.background}}
td.detail{border-top:0;padding-top:0}
.right{text-align:right}
.remarks{height:${REMARKS_HEIGHT}px;margin:${NOTE_GAP}px 0;padding:${NOTE_GAP}px;border-radius:6px;
border:${BORDER_WIDTH}px solid ${COLORS.unknown}}
.signature{margin-top:${SIGNATURE_HEIGHT}px;border-top:${BORDER_WIDTH}px solid ${COLORS.text}}
${[...TEXT_RULES, ...TONE_RULES].join('\n')}`;
