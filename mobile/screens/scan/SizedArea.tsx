import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Size } from '@/lib/services/scan/types';

interface SizedAreaProps {
  style?: StyleProp<ViewStyle>;
  children: (size: Size) => ReactNode;
}

/** Takes the remaining space and centres content that depends on its size. */
export function SizedArea({ style, children }: SizedAreaProps): ReactElement {
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID="sized-area"
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={[styles.area, style]}
    >
      <View style={styles.content}>{size && size.width > 0 && children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  content: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
