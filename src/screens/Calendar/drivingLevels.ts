import {MAX_CONTINUOUS_DRIVING_MINUTES, MAX_DAILY_DRIVING_MINUTES} from '../../rules/limits';
import type {Theme} from '../../theme/ThemeProvider';
import {applyOpacity, type ColorName} from '../../theme/tokens';

/** The inclusive upper bound of each level but the last. */
export const LEVEL_BOUNDS_MINUTES = [
  MAX_CONTINUOUS_DRIVING_MINUTES,
  8 * 60,
  MAX_DAILY_DRIVING_MINUTES,
];

export interface CellColors {
  backgroundColor: string;
  textColor: ColorName;
}

export function getDrivingLevel(drivingMinutes: number): number {
  return LEVEL_BOUNDS_MINUTES.filter(boundMinutes => drivingMinutes > boundMinutes).length;
}

/** One entry per level. More driving has more contrast with the card, in both themes. */
export function listLevelColors({colors, isDark}: Theme): CellColors[] {
  return [
    {backgroundColor: applyOpacity(colors.driving, 0.16), textColor: 'text'},
    {backgroundColor: applyOpacity(colors.driving, 0.4), textColor: 'text'},
    {backgroundColor: isDark ? colors.button : colors.driving, textColor: 'onStrong'},
    isDark
      ? {backgroundColor: colors.accent, textColor: 'background'}
      : {backgroundColor: colors.button, textColor: 'onStrong'},
  ];
}
