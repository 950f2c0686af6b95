import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePalette } from '@/hooks/theme';

import { ControlFillContext } from './controlFill';

interface ScreenProps {
  /** Uses the background of cards and form groups. */
  isGrouped?: boolean;
  children: ReactNode;
}

/** The root of a screen. It clears the status bar; the content handles the bottom inset. */
export function Screen({ isGrouped, children }: ScreenProps): ReactElement {
  const palette = usePalette();
  const paddingTop = useSafeAreaInsets().top;
  const backgroundColor = isGrouped ? palette.groupedBackground : palette.background;
  return (
    <ControlFillContext value={isGrouped ? 'surface' : 'controlFill'}>
      <View style={[styles.screen, { backgroundColor, paddingTop }]}>{children}</View>
    </ControlFillContext>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
