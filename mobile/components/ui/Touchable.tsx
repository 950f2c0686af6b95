import type { ReactElement, ReactNode } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { usePalette } from '@/hooks/theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessibility label. */
  label: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** A button that shows a ripple on Android and dims on iOS. */
export function Touchable({ label, style, ...props }: TouchableProps): ReactElement {
  const palette = usePalette();
  const hasRipple = Platform.OS === 'android';
  return (
    <Pressable
      role="button"
      aria-label={label}
      android_ripple={{ color: palette.pressedOverlay, foreground: true }}
      {...props}
      style={({ pressed }) => [style, hasRipple ? styles.rippleMask : pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  rippleMask: { overflow: 'hidden' },
  pressed: { opacity: 0.6 },
});
