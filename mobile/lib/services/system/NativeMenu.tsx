import { type MenuAction as NativeMenuAction, MenuView } from '@react-native-menu/menu';
import type { ReactElement } from 'react';
import { type AccessibilityProps, Platform, View } from 'react-native';

import type { MenuAction, MenuProps } from './types';

function convertAction(action: MenuAction): NativeMenuAction {
  return {
    // An open menu keeps its entries when `actions` changes, so an index could mean another action.
    id: action.title,
    title: action.title,
    image: Platform.select({ ios: action.icon?.symbol }),
    state: action.isSelected ? 'on' : undefined,
    attributes: { destructive: action.isDestructive, disabled: action.isDisabled },
  };
}

export function NativeMenu({ trigger, label, actions, style, children }: MenuProps): ReactElement {
  const buttonProps: AccessibilityProps =
    trigger === 'press'
      ? { accessible: true, accessibilityRole: 'button', accessibilityLabel: label }
      : {};
  // iOS would open an empty menu.
  if (actions.length === 0) {
    return (
      <View {...buttonProps} aria-disabled={trigger === 'press'} style={style}>
        {children}
      </View>
    );
  }
  return (
    <MenuView
      {...buttonProps}
      shouldOpenOnLongPress={trigger === 'longPress'}
      actions={actions.map(convertAction)}
      onPressAction={({ nativeEvent }) =>
        actions.find(({ title }) => title === nativeEvent.event)?.onSelect()
      }
      style={style}
    >
      {children}
    </MenuView>
  );
}
