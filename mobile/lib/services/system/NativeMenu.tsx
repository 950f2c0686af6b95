import { type MenuAction as NativeMenuAction, MenuView } from '@react-native-menu/menu';
import { type ReactElement, useState } from 'react';
import { type AccessibilityProps, Platform, View } from 'react-native';

import type { MenuAction, MenuProps } from './types';

function convertAction(action: MenuAction): NativeMenuAction {
  return {
    id: action.title,
    title: action.title,
    image: Platform.select({ ios: action.icon?.symbol }),
    state: action.isSelected ? 'on' : undefined,
    attributes: { destructive: action.isDestructive, disabled: action.isDisabled },
  };
}

function buildAccessibilityProps({ trigger, label }: MenuProps): AccessibilityProps {
  return trigger === 'press'
    ? { accessible: true, accessibilityRole: 'button', accessibilityLabel: label }
    : {};
}

function EnabledMenu(props: MenuProps): ReactElement {
  const { trigger, actions, style, children } = props;
  // Android reports the selected entry by looking up its index in the current `actions` prop, so
  // that prop must not change while the menu is open.
  const [openActions, setOpenActions] = useState<MenuAction[]>();
  return (
    <MenuView
      {...buildAccessibilityProps(props)}
      shouldOpenOnLongPress={trigger === 'longPress'}
      actions={(openActions ?? actions).map(convertAction)}
      onOpenMenu={Platform.select({ android: () => setOpenActions(actions) })}
      onCloseMenu={() => setOpenActions(undefined)}
      onPressAction={({ nativeEvent }) =>
        actions.find(({ title }) => title === nativeEvent.event)?.onSelect()
      }
      style={style}
    >
      {children}
    </MenuView>
  );
}

export function NativeMenu(props: MenuProps): ReactElement {
  const { trigger, actions, style, children } = props;
  if (actions.length > 0) return <EnabledMenu {...props} />;
  // iOS would open an empty menu.
  return (
    <View {...buildAccessibilityProps(props)} aria-disabled={trigger === 'press'} style={style}>
      {children}
    </View>
  );
}
