import type { ReactElement } from 'react';
import { type ColorValue, Platform, PlatformColor, View } from 'react-native';
import ContextMenu, { type ContextMenuAction } from 'react-native-context-menu-view';

import type { MenuAction, MenuProps } from './types';

function formatTitle({ title, isSelected }: MenuAction): string {
  // The library's Android menu ignores `selected`.
  return Platform.OS === 'android' && isSelected ? `${title}  ✓` : title;
}

/** Without a colour, the library draws every iOS title in black or white. */
function getTitleColor({ isDisabled, isDestructive }: MenuAction): ColorValue | undefined {
  if (Platform.OS !== 'ios') return undefined;
  if (isDisabled) return PlatformColor('tertiaryLabel');
  return PlatformColor(isDestructive ? 'systemRed' : 'label');
}

function convertAction(action: MenuAction): ContextMenuAction {
  return {
    title: formatTitle(action),
    titleColor: getTitleColor(action) as string | undefined,
    systemIcon: action.icon?.symbol,
    destructive: action.isDestructive ?? false,
    disabled: action.isDisabled ?? false,
    selected: action.isSelected ?? false,
  };
}

export function NativeMenu({ trigger, label, actions, style, children }: MenuProps): ReactElement {
  const isDropdown = trigger === 'press';
  // An open menu keeps its entries when `actions` changes, so an index could mean another action.
  const selectAction = (title: string): void =>
    actions.find((action) => formatTitle(action) === title)?.onSelect();
  return (
    <ContextMenu
      accessible={isDropdown}
      accessibilityRole={isDropdown ? 'button' : undefined}
      accessibilityLabel={label}
      dropdownMenuMode={isDropdown}
      disabled={actions.length === 0}
      actions={actions.map(convertAction)}
      onPress={(event) => selectAction(event.nativeEvent.name)}
      style={style}
    >
      {/* iOS previews only the first native child, so the content must not be flattened. */}
      <View collapsable={false}>{children}</View>
    </ContextMenu>
  );
}
