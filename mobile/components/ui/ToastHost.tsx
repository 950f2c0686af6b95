import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FLOATING_SHADOW, GUTTER, MIN_TOUCH_SIZE } from '@/constants/theme';
import { createStyles } from '@/hooks/theme';
import { dismissToast, useToastStore } from '@/hooks/toasts';

import { Icon } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { Touchable } from './Touchable';

const SHORT_DURATION_MILLISECONDS = 3000;
const LONG_DURATION_MILLISECONDS = 7000;
// Clears the tab bar with the add button, and the chat's input.
const BOTTOM_OFFSET = 140;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  const keyboardHeight = useKeyboardState((state) => state.height);
  const bottom = Math.max(useSafeAreaInsets().bottom, keyboardHeight) + BOTTOM_OFFSET;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      dismissToast,
      toast.action || toast.isError ? LONG_DURATION_MILLISECONDS : SHORT_DURATION_MILLISECONDS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { message, isError, action } = toast;
  const handleAction = (): void => {
    dismissToast();
    action?.onPress();
  };
  return (
    <Overlay isModal={false}>
      <View style={[styles.position, { bottom }]}>
        <Animated.View role="status" entering={FadeIn.duration(150)} style={styles.toast}>
          <Icon
            name={isError ? 'warning' : 'checkmark-circle'}
            size={18}
            color="onInverseSurface"
          />
          <Text variant="label" color="onInverseSurface" numberOfLines={4} style={styles.message}>
            {message}
          </Text>
          {action && (
            <Touchable label={action.label} onPress={handleAction} style={styles.action}>
              <Text variant="label" weight="bold" color="inverseAccent">
                {action.label}
              </Text>
            </Touchable>
          )}
        </Animated.View>
      </View>
    </Overlay>
  );
}

const useStyles = createStyles((palette) => ({
  position: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    borderRadius: 24,
    backgroundColor: palette.inverseSurface,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexShrink: 1, minWidth: 0, marginVertical: 14 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
