import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import type { StyleProp, SwitchProps, ViewStyle } from 'react-native';

import type { IconName } from '@/constants/icons';

export interface SecureStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export interface MenuAction {
  title: string;
  /** `symbol` is the SF Symbol that iOS shows in place of the Ionicon `name`. */
  icon?: { name: IconName; symbol: string };
  isDestructive?: boolean;
  isDisabled?: boolean;
  isSelected?: boolean;
  onSelect: () => void;
}

/** Menus cannot be nested: on Android the outer one intercepts every touch. */
export interface MenuProps {
  /** With `press`, the child must not be pressable itself. */
  trigger: 'press' | 'longPress';
  /** The accessibility label of a `press` trigger. */
  label?: string;
  actions: MenuAction[];
  style?: StyleProp<ViewStyle>;
  children: ReactElement;
}

/** A `compact` sheet is as high as its content. A `full` sheet fills the screen. */
type SheetSize = 'compact' | 'full';

export interface SheetFrameProps {
  size: SheetSize;
  children: ReactNode;
}

export interface SystemServices {
  secureStorage: SecureStorage;
  /** Reports the current state and each change. Returns the function that unsubscribes. */
  watchConnectivity: (listener: (isOnline: boolean) => void) => () => void;
  copyText: (text: string) => Promise<void>;
  /** Opens the system share sheet. */
  shareUrl: (url: string) => Promise<void>;
  /** Opens the browser or the mail app. */
  openUrl: (url: string) => Promise<void>;
  openSystemSettings: () => Promise<void>;
  Menu: ComponentType<MenuProps>;
  SystemSwitch: ComponentType<SwitchProps>;
  sheetOptions: Record<SheetSize, NativeStackNavigationOptions>;
  SheetFrame: ComponentType<SheetFrameProps>;
}
