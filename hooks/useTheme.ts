import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, DARK_COLORS, LIGHT_COLORS } from '@/constants/colors';

interface Theme {
  colors: Colors;
  isDark: boolean;
}

const LIGHT_THEME: Theme = { colors: LIGHT_COLORS, isDark: false };
const DARK_THEME: Theme = { colors: DARK_COLORS, isDark: true };

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Builds a style sheet once per theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: Colors) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
