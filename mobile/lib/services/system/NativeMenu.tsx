import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import ContextMenu, { type ContextMenuAction } from 'react-native-context-menu-view';

import type { MenuAction, MenuProps } from './types';

function convertAction(action: MenuAction): ContextMenuAction {
  // The library's Android menu ignores `selected`.
  const needsCheckMark = Platform.OS === 'android' && action.isSelected;
  return {
    title: needsCheckMark ? `${action.title}  ✓` : action.title,
    systemIcon: action.icon?.symbol,
    destructive: action.isDestructive ?? false,
    disabled: action.isDisabled ?? false,
    selected: action.isSelected ?? false,
  };
}

export function NativeMenu({ trigger, label, actions, style, children }: MenuProps): ReactElement {
  const isDropdown = trigger === 'press';
  return (
    <ContextMenu
      accessible={isDropdown}
      accessibilityRole={isDropdown ? 'button' : undefined}
      accessibilityLabel={label}
      dropdownMenuMode={isDropdown}
      disabled={actions.length === 0}
      actions={actions.map(convertAction)}
      onPress={(event) => actions[event.nativeEvent.index]?.onSelect()}
      style={style}
    >
      {children}
    </ContextMenu>
  );
}
