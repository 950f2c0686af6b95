import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SheetFrameProps, SystemServices } from './types';

export const nativeSheetOptions: SystemServices['sheetOptions'] = {
  compact: {
    presentation: 'formSheet',
    sheetAllowedDetents: 'fitToContents',
    sheetGrabberVisible: true,
    sheetCornerRadius: Platform.select({ android: 28 }),
  },
  full: { presentation: 'modal', animation: Platform.select({ android: 'slide_from_bottom' }) },
};

export function NativeSheetFrame({ size, children }: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  // iOS presents a modal below the status bar. On Android it covers the whole screen.
  const paddingTop = Platform.OS === 'android' ? insets.top : 0;
  return (
    // iOS stretches a scroll view that is a direct child of a form sheet over the whole sheet.
    <View collapsable={false} style={size === 'full' && [styles.fullSheet, { paddingTop }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ fullSheet: { flex: 1 } });
