import {createContext, useContext, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, useColorScheme} from 'react-native';
import {DARK_COLORS, LIGHT_COLORS, type Colors} from './tokens';

export type Appearance = 'system' | 'light' | 'dark';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const LIGHT_THEME: Theme = {isDark: false, colors: LIGHT_COLORS};
const DARK_THEME: Theme = {isDark: true, colors: DARK_COLORS};

const ThemeContext = createContext(LIGHT_THEME);

interface Props {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({appearance, children}: Props): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ThemeContext value={scheme === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Creates a hook that returns the style sheet for the current theme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  defineStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(defineStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(defineStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
