import { StyleSheet, useColorScheme } from 'react-native';

import { darkPalette, lightPalette, type Palette } from '@/constants/theme';

export function usePalette(): Palette {
  return useColorScheme() === 'dark' ? darkPalette : lightPalette;
}

/** Returns a hook that selects the styles of the current colour scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightPalette));
  const darkStyles = StyleSheet.create(buildStyles(darkPalette));
  return function useStyles() {
    return useColorScheme() === 'dark' ? darkStyles : lightStyles;
  };
}
