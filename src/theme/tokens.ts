import type {ActivityCategory} from '../timeline/totals';

export const LIGHT_COLORS = {
  background: '#F5F6FA',
  card: '#FFFFFF',
  border: '#E5E9F0',
  text: '#0F172A',
  textMuted: '#5B6779',
  overviewCard: '#152D5E',
  button: '#152D5E',
  /** Text and icons on `overviewCard`, `button` and `dangerButton`. */
  onStrong: '#FFFFFF',
  onStrongMuted: '#C3D0EA',
  onStrongAccent: '#7DB1FF',
  onStrongTrack: '#FFFFFF2E',
  dangerButton: '#C81E1E',
  accent: '#1D56D8',
  accentBackground: '#E3EDFF',
  error: '#C81E1E',
  errorBackground: '#FEF2F2',
  caution: '#92400E',
  cautionBackground: '#FEF3C7',
  success: '#04704E',
  successBackground: '#DCF5EA',
  neutralBackground: '#EBEEF4',
  checkedSegment: '#FFFFFF',
  scrim: '#0B132099',
  shadow: '#0F172A33',
  driving: '#2563EB',
  work: '#D97706',
  availability: '#8B5CF6',
  rest: '#059669',
  unknown: '#7C8BA1',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  background: '#0B1320',
  card: '#1A2438',
  border: '#2E3B52',
  text: '#F8FAFC',
  textMuted: '#9CAABE',
  overviewCard: '#1B3672',
  button: '#2563EB',
  onStrong: '#FFFFFF',
  onStrongMuted: '#C3D0EA',
  onStrongAccent: '#7DB1FF',
  onStrongTrack: '#FFFFFF2E',
  dangerButton: '#C81E1E',
  accent: '#7DB1FF',
  accentBackground: '#1E3150',
  error: '#F87171',
  errorBackground: '#3A1D25',
  caution: '#FCD34D',
  cautionBackground: '#3A2F14',
  success: '#34D399',
  successBackground: '#123A36',
  neutralBackground: '#253149',
  checkedSegment: '#41527A',
  scrim: '#000000A6',
  shadow: '#00000080',
  driving: '#60A5FA',
  work: '#FBBF24',
  availability: '#A78BFA',
  rest: '#34D399',
  unknown: '#7C8BA1',
};

export const CATEGORY_COLORS: Record<ActivityCategory, ColorName> = {
  driving: 'driving',
  work: 'work',
  availability: 'availability',
  break: 'rest',
  rest: 'rest',
  unknown: 'unknown',
};

/** A foreground and a background that have a contrast of at least 4.5:1. */
export const TONES = {
  accent: {foreground: 'accent', background: 'accentBackground'},
  success: {foreground: 'success', background: 'successBackground'},
  caution: {foreground: 'caution', background: 'cautionBackground'},
  error: {foreground: 'error', background: 'errorBackground'},
  neutral: {foreground: 'textMuted', background: 'neutralBackground'},
} as const satisfies Record<string, {foreground: ColorName; background: ColorName}>;

export type Tone = keyof typeof TONES;

/** One file per weight, named after its PostScript name. Never combine with `fontWeight`. */
export const FONTS = {
  medium: 'Manrope-Medium',
  semiBold: 'Manrope-SemiBold',
  bold: 'Manrope-Bold',
  extraBold: 'Manrope-ExtraBold',
} as const;

export const TYPOGRAPHY = {
  display: {fontFamily: FONTS.extraBold, fontSize: 36, lineHeight: 44},
  screenTitle: {fontFamily: FONTS.extraBold, fontSize: 26, lineHeight: 34},
  headline: {fontFamily: FONTS.extraBold, fontSize: 21, lineHeight: 28},
  cardTitle: {fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23},
  bodyStrong: {fontFamily: FONTS.bold, fontSize: 15, lineHeight: 21},
  rowTitle: {fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21},
  body: {fontFamily: FONTS.medium, fontSize: 15, lineHeight: 22},
  captionStrong: {fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18},
  caption: {fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18},
  label: {fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16},
  smallLabel: {fontFamily: FONTS.semiBold, fontSize: 11, lineHeight: 15},
} as const;

export type TextVariant = keyof typeof TYPOGRAPHY;

export const SPACING = {tiny: 4, small: 8, gap: 12, margin: 16, large: 24} as const;
export const RADII = {chip: 8, tile: 10, button: 14, card: 16, sheet: 28} as const;
export const MIN_TOUCH_SIZE = 44;
/** On a tablet, content is centred in a column of this width. */
export const MAX_CONTENT_WIDTH = 680;

/** Adds `opacity` (0 to 1) to a `#RRGGBB` colour. */
export function applyOpacity(color: string, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return color + alpha.toString(16).padStart(2, '0');
}
