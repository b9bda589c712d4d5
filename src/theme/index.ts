import {StyleSheet, useColorScheme} from 'react-native';
import {fonts, radii, sizes, spacing, typography} from './metrics';
import {darkPalette, lightPalette} from './palette';

export type {TextVariant} from './metrics';
export type {ColorName, GradientStop, Tone} from './palette';

const metrics = {fonts, radii, sizes, spacing, typography};

export const lightTheme = {isDark: false, ...metrics, ...lightPalette};
export type Theme = typeof lightTheme;
export const darkTheme: Theme = {isDark: true, ...metrics, ...darkPalette};

/** Returns the theme that matches the system's appearance setting. */
export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}

/** Builds a style sheet once per theme and returns a hook that selects the active one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
