import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface OverlayProps {
  /** Hides the content below from VoiceOver. */
  isModal: boolean;
  children: ReactNode;
}

/** Draws above every screen. iOS presents sheets above the root view, so it needs a window layer. */
export function Overlay({ isModal, children }: OverlayProps): ReactElement {
  const layer = <View style={styles.layer}>{children}</View>;
  if (Platform.OS !== 'ios') return layer;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={isModal}>
      {layer}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
});
