import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { type ColorName, fontWeights, typography } from '@/constants/theme';
import { usePalette } from '@/hooks/theme';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof typography;
  color?: ColorName;
  weight?: keyof typeof fontWeights;
  align?: 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'foreground',
  weight,
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        typography[variant],
        { color: palette[color], textAlign: align },
        weight && { fontWeight: fontWeights[weight] },
        style,
      ]}
    />
  );
}
