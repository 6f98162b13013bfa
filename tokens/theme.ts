import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './colors';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Builds a style sheet for each colour scheme and returns a hook that selects the current one. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(build: (colors: Colors) => Styles) {
  const lightStyles = StyleSheet.create(build(lightColors));
  const darkStyles = StyleSheet.create(build(darkColors));
  return function useStyles(): Styles {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
