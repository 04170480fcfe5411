import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from './tokens';

export type ColorScheme = 'light' | 'dark';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useColors(): Colors {
  return useContext(ColorSchemeContext) === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** Builds a style sheet once per color scheme, and returns the hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  getStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    light: StyleSheet.create(getStyles(LIGHT_COLORS)),
    dark: StyleSheet.create(getStyles(DARK_COLORS)),
  };
  return function useStyles() {
    return styleSheets[useContext(ColorSchemeContext)];
  };
}
