import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { MAX_BAR_FONT_SCALE, radii, type Tone, tones } from '@/constants/theme';
import { usePalette } from '@/hooks/theme';

import { Icon } from './Icon';
import { Text } from './Text';

export interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'accent', icon }: BadgeProps): ReactElement {
  const { content, container } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[container] }]}>
      {icon && <Icon name={icon} size={13} color={content} />}
      <Text
        weight="semibold"
        color={content}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 4,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, fontSize: 12, lineHeight: 16 },
});
