import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type SwitchProps, View } from 'react-native';

import { DISABLED_OPACITY } from '@/constants/theme';

export function BrowserSwitch({
  value,
  disabled,
  trackColor,
  onValueChange,
  ...props
}: SwitchProps): ReactElement {
  return (
    <Pressable
      role="switch"
      aria-label={props['aria-label']}
      aria-checked={value}
      disabled={disabled}
      onPress={() => void onValueChange?.(!value)}
      style={[
        styles.track,
        { backgroundColor: trackColor?.[value ? 'true' : 'false'] ?? undefined },
        disabled && styles.disabled,
      ]}
    >
      <View style={[styles.thumb, value && styles.activeThumb]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: 16 },
  disabled: { opacity: DISABLED_OPACITY },
  thumb: { width: 27, height: 27, borderRadius: 14, backgroundColor: '#FFFFFF' },
  activeThumb: { alignSelf: 'flex-end' },
});
