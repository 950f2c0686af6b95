import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/theme';

// Room for an error message and a button below the focused field.
const KEYBOARD_OFFSET = 150;

/** Scrolls the focused field above the keyboard, and clears the home indicator. */
export function FormScrollView({
  contentContainerStyle,
  children,
}: Pick<ScrollViewProps, 'contentContainerStyle' | 'children'>): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + GUTTER;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      contentContainerStyle={[contentContainerStyle, { paddingBottom }]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
