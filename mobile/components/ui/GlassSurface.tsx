import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

interface GlassSurfaceProps extends ViewProps {
  /** The colour on systems without Liquid Glass. */
  solidFill: string;
}

export function GlassSurface({ solidFill, style, ...props }: GlassSurfaceProps): ReactElement {
  if (isLiquidGlassAvailable()) return <GlassView {...props} style={style} />;
  return <View {...props} style={[{ backgroundColor: solidFill }, style]} />;
}
