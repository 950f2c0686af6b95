import type { ReactElement } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/theme';

/** A scrolling column of cards that clears the home indicator. */
export function ScrollContent({ contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 8 },
});
