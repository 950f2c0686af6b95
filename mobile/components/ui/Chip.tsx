import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { DISABLED_OPACITY, MAX_BAR_FONT_SCALE, MIN_TOUCH_SIZE, radii } from '@/constants/theme';
import { useServices } from '@/hooks/services';
import { usePalette } from '@/hooks/theme';
import type { MenuAction } from '@/lib/services/system/types';

import { useControlFill } from './controlFill';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  icon: IconName;
  isSelected?: boolean;
  /** Dims the chip. It stays pressable, so that the caller can give the reason. */
  isUnavailable?: boolean;
}

function Chip({ label, icon, isSelected, isUnavailable }: ChipProps): ReactElement {
  const palette = usePalette();
  const controlFill = useControlFill();
  const color = isSelected ? 'accent' : 'foreground';
  const backgroundColor = isSelected ? palette.accentContainer : controlFill;
  return (
    <View style={styles.touchTarget}>
      <View style={[styles.chip, { backgroundColor }, isUnavailable && styles.unavailable]}>
        <Icon name={icon} size={16} color={color} />
        <Text
          variant="label"
          weight="medium"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.shrinkable}
        >
          {label}
        </Text>
      </View>
    </View>
  );
}

export function ToggleChip({
  onPress,
  ...props
}: ChipProps & { onPress: () => void }): ReactElement {
  return (
    <Touchable
      label={props.label}
      role="switch"
      aria-checked={props.isSelected ?? false}
      onPress={onPress}
      style={[styles.touchTarget, styles.shrinkable]}
    >
      <Chip {...props} />
    </Touchable>
  );
}

interface MenuChipProps extends ChipProps {
  /** The accessibility label. */
  menuLabel: string;
  actions: MenuAction[];
}

export function MenuChip({ menuLabel, actions, ...props }: MenuChipProps): ReactElement {
  const { Menu } = useServices();
  return (
    <Menu trigger="press" label={menuLabel} actions={actions} style={styles.shrinkable}>
      <Chip {...props} />
    </Menu>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', borderRadius: radii.pill },
  chip: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: radii.pill,
  },
  shrinkable: { flexShrink: 1 },
  unavailable: { opacity: DISABLED_OPACITY },
});
