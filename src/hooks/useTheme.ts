import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { COLOR_SCHEMES, type Colors, type ColorScheme } from '../constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useColors(): Colors {
  return COLOR_SCHEMES[useContext(ColorSchemeContext)];
}

/** Returns a hook that gives the style sheet of the active colour scheme. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  createStyles: (colors: Colors) => Styles,
): () => Styles {
  const styleSheets = {
    dark: StyleSheet.create(createStyles(COLOR_SCHEMES.dark)),
    light: StyleSheet.create(createStyles(COLOR_SCHEMES.light)),
  };
  return function useStyles() {
    return styleSheets[useContext(ColorSchemeContext)];
  };
}
