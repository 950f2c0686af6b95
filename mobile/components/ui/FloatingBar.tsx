import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { FLOATING_SHADOW } from '@/constants/theme';
import { usePalette } from '@/hooks/theme';

import { GlassSurface } from './GlassSurface';

/** A pill of controls above scrolling content. The caller positions it. */
export function FloatingBar({ style, ...props }: ViewProps): ReactElement {
  return (
    <GlassSurface {...props} solidFill={usePalette().raisedSurface} style={[styles.bar, style]} />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 8,
    borderRadius: 32,
    boxShadow: FLOATING_SHADOW,
  },
});
