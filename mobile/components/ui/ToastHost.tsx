import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DISPLAY_MILLISECONDS } from '@/constants/durations';
import { FLOATING_SHADOW, GUTTER } from '@/constants/theme';
import { useDialogStore } from '@/hooks/dialogs';
import { createStyles } from '@/hooks/theme';
import { dismissToast, useToastStore } from '@/hooks/toasts';

import { Icon } from './Icon';
import { MessageWithAction } from './MessageWithAction';
import { Overlay } from './Overlay';
import { Text } from './Text';

// Clears the tab bar with the add button, and the chat's input.
const BOTTOM_OFFSET = 140;
const TOP_OFFSET = 6;

export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  const isDialogOpen = useDialogStore((state) => state.dialogs.length > 0);
  const keyboardHeight = useKeyboardState((state) => state.height);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      dismissToast,
      toast.action || toast.isError
        ? DISPLAY_MILLISECONDS.longToast
        : DISPLAY_MILLISECONDS.shortToast,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  // A toast with an action would cover the buttons of a dialog.
  if (!toast || (toast.action && isDialogOpen)) return null;
  const { message, isError, action } = toast;
  // Only an action needs to be within the thumb's reach. At the top, a toast covers no sheet.
  const offset = action
    ? { bottom: Math.max(insets.bottom, keyboardHeight) + BOTTOM_OFFSET }
    : { top: insets.top + TOP_OFFSET };
  const handleAction = (): void => {
    dismissToast();
    action?.onPress();
  };
  return (
    <Overlay isModal={false}>
      <View style={[styles.position, offset, !action && styles.inert]}>
        <Animated.View
          role="status"
          entering={FadeIn.duration(150)}
          style={[styles.toast, action && styles.fullWidth]}
        >
          <Icon
            name={isError ? 'warning' : 'checkmark-circle'}
            size={18}
            color="onInverseSurface"
          />
          <MessageWithAction
            action={action && { ...action, onPress: handleAction }}
            actionColor="inverseAccent"
          >
            <Text variant="label" color="onInverseSurface" numberOfLines={4}>
              {message}
            </Text>
          </MessageWithAction>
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
  fullWidth: { alignSelf: 'stretch' },
  inert: { pointerEvents: 'none' },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 3,
    borderRadius: 24,
    backgroundColor: palette.inverseSurface,
    boxShadow: FLOATING_SHADOW,
  },
}));
