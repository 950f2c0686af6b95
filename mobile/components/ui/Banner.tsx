import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radii, type Tone, tones } from '@/constants/theme';
import { usePalette } from '@/hooks/theme';

import { Icon } from './Icon';
import { MessageWithAction } from './MessageWithAction';
import { Text } from './Text';

interface BannerProps {
  /** Bold words in front of the message. */
  title?: string;
  message: string;
  icon?: IconName;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({
  title,
  message,
  icon = 'warning',
  tone = 'warning',
  action,
  style,
}: BannerProps): ReactElement {
  const { content, container } = tones[tone];
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: usePalette()[container] }, style]}
    >
      <Icon name={icon} size={18} color={content} />
      <MessageWithAction action={action} actionColor={tone === 'neutral' ? 'accent' : content}>
        <Text variant="label" color={content}>
          {title && <Text variant="label" weight="semibold" color={content}>{`${title} `}</Text>}
          {message}
        </Text>
      </MessageWithAction>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderRadius: radii.input,
  },
});
