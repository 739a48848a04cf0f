import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';

import { THEMES, type Colors, type Theme } from './colors';

export const ThemeContext = createContext<Theme>(THEMES.dark);

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Returns a hook that gives the style sheet for the current theme. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const darkStyles = StyleSheet.create(createStyles(THEMES.dark.colors));
  const daylightStyles = StyleSheet.create(createStyles(THEMES.daylight.colors));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : daylightStyles;
  };
}
