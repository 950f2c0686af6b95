import { Appearance, StyleSheet } from 'react-native';
import { create } from 'zustand';

import { darkPalette, lightPalette, type Palette } from '@/constants/theme';

// One listener serves every component. `useColorScheme` would add one for each text and icon.
const useIsDark = create<boolean>(() => Appearance.getColorScheme() === 'dark');
Appearance.addChangeListener(({ colorScheme }) => useIsDark.setState(colorScheme === 'dark'));

export function usePalette(): Palette {
  return useIsDark() ? darkPalette : lightPalette;
}

/** Returns a hook that selects the styles of the current colour scheme. */
export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (palette: Palette) => Styles,
): () => Styles {
  const lightStyles = StyleSheet.create(buildStyles(lightPalette));
  const darkStyles = StyleSheet.create(buildStyles(darkPalette));
  return function useStyles() {
    return useIsDark() ? darkStyles : lightStyles;
  };
}
