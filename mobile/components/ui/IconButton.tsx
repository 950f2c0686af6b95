import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { type ColorName, DISABLED_OPACITY, MIN_TOUCH_SIZE } from '@/constants/theme';
import { useServices } from '@/hooks/services';
import { usePalette } from '@/hooks/theme';
import type { MenuAction } from '@/lib/services/system/types';

import { useControlFill } from './controlFill';
import { GlassSurface } from './GlassSurface';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

interface IconCircleProps {
  icon: IconName;
  variant?: 'plain' | 'header' | 'filled' | 'accent';
  color?: ColorName;
  tint?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
}

function IconCircle({
  icon,
  variant = 'plain',
  color = 'foreground',
  tint,
  isDisabled,
  isLoading,
}: IconCircleProps): ReactElement {
  const controlFill = useControlFill();
  const fills = { plain: undefined, filled: controlFill, accent: usePalette().accent };
  const contentColor = variant === 'accent' ? 'onAccent' : color;
  const content = isLoading ? (
    <Spinner color={contentColor} />
  ) : (
    <Icon name={icon} color={contentColor} tint={tint} />
  );
  if (variant === 'header') {
    return (
      <GlassSurface solidFill={controlFill} style={styles.circle}>
        <View style={isDisabled && styles.disabled}>{content}</View>
      </GlassSurface>
    );
  }
  return (
    <View
      style={[styles.circle, isDisabled && styles.disabled, { backgroundColor: fills[variant] }]}
    >
      {content}
    </View>
  );
}

interface IconButtonProps extends IconCircleProps {
  label: string;
  onPress: () => void;
}

export function IconButton({ label, onPress, ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={() => void onPress()}
      disabled={props.isDisabled || props.isLoading}
      style={styles.circle}
    >
      <IconCircle {...props} />
    </Touchable>
  );
}

interface MenuButtonProps extends Partial<IconCircleProps> {
  label: string;
  actions: MenuAction[];
}

export function MenuButton({
  label,
  actions,
  icon = 'ellipsis-horizontal',
  ...props
}: MenuButtonProps): ReactElement {
  const { Menu } = useServices();
  return (
    <Menu
      trigger="press"
      label={label}
      actions={props.isDisabled || props.isLoading ? [] : actions}
    >
      <IconCircle icon={icon} {...props} />
    </Menu>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: DISABLED_OPACITY },
});
