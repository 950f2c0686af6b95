import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, Switch, View } from 'react-native';
import { createStore } from 'zustand/vanilla';

import type { MenuProps, SheetFrameProps, SystemServices } from '@/lib/services/system/types';

export interface FakeSystemServices extends SystemServices {
  setOnline: (isOnline: boolean) => void;
  copiedTexts: string[];
  sharedUrls: string[];
  /** Includes `app-settings:` for the system settings. */
  openedUrls: string[];
}

/** A long press on the element with the test id `long-press-menu` opens a `longPress` menu. */
function FakeMenu({ trigger, label, actions, children }: MenuProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const openMenu = (): void => setIsOpen(true);
  return (
    <View>
      {trigger === 'press' ? (
        <Pressable
          role="button"
          aria-label={label}
          disabled={actions.length === 0}
          onPress={openMenu}
        >
          {children}
        </Pressable>
      ) : (
        <Pressable testID="long-press-menu" accessible={false} onLongPress={openMenu}>
          {children}
        </Pressable>
      )}
      {isOpen &&
        actions.map((action) => (
          <Pressable
            key={action.title}
            role="menuitem"
            aria-label={action.title}
            aria-selected={action.isSelected}
            disabled={action.isDisabled}
            onPress={() => {
              setIsOpen(false);
              action.onSelect();
            }}
          />
        ))}
    </View>
  );
}

function FakeSheetFrame({ children }: SheetFrameProps): ReactNode {
  return children;
}

export function createFakeSystemServices(): FakeSystemServices {
  const secrets = new Map<string, string>();
  const connectivity = createStore<boolean>(() => true);
  const copiedTexts: string[] = [];
  const sharedUrls: string[] = [];
  const openedUrls: string[] = [];
  return {
    copiedTexts,
    sharedUrls,
    openedUrls,
    setOnline: connectivity.setState,
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    watchConnectivity: (listener) => {
      listener(connectivity.getState());
      return connectivity.subscribe(listener);
    },
    copyText: async (text) => void copiedTexts.push(text),
    shareUrl: async (url) => void sharedUrls.push(url),
    openUrl: async (url) => void openedUrls.push(url),
    openSystemSettings: async () => void openedUrls.push('app-settings:'),
    Menu: FakeMenu,
    SystemSwitch: Switch,
    sheetOptions: { compact: { presentation: 'modal' }, full: { presentation: 'modal' } },
    SheetFrame: FakeSheetFrame,
  };
}
