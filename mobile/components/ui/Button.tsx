import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';
import { type ColorName, DISABLED_OPACITY, MIN_TOUCH_SIZE, radii } from '@/constants/theme';
import { usePalette } from '@/hooks/theme';

import { useControlFill } from './controlFill';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'foreground',
  plain: 'accent',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  style,
}: ButtonProps): ReactElement {
  const fills = { primary: usePalette().accent, secondary: useControlFill(), plain: undefined };
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => void onPress()}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        { backgroundColor: fills[variant] },
        style,
      ]}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />
      )}
      <Text
        variant={isCompact ? 'label' : 'body'}
        weight="semibold"
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 22,
    paddingVertical: 4,
    borderRadius: radii.pill,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: 16 },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
