import {DefaultTheme, type Theme as NavigationTheme} from '@react-navigation/native';
import type {Theme} from '../theme/ThemeProvider';

/** Gives screen transitions the app's colours. The app draws its own headers and tab bar. */
export function createNavigationTheme({isDark, colors}: Theme): NavigationTheme {
  const {accent, background, card, text, border, error} = colors;
  return {
    dark: isDark,
    colors: {primary: accent, background, card, text, border, notification: error},
    fonts: DefaultTheme.fonts,
  };
}
