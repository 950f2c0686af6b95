import AsyncStorage from '@react-native-async-storage/async-storage';

import { showToast } from '@/hooks/toasts';
import type { SystemServices } from '@/lib/services/system/types';

import { BrowserMenu } from './BrowserMenu';
import { BrowserSheetFrame, browserSheetOptions } from './BrowserSheet';
import { BrowserSwitch } from './BrowserSwitch';

function watchConnectivity(listener: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  const reportState = (): void => listener(navigator.onLine);
  window.addEventListener('online', reportState, { signal: controller.signal });
  window.addEventListener('offline', reportState, { signal: controller.signal });
  reportState();
  return () => controller.abort();
}

export function createBrowserSystemServices(): SystemServices {
  return {
    secureStorage: AsyncStorage,
    watchConnectivity,
    copyText: (text) => navigator.clipboard.writeText(text),
    shareUrl: async (url) => {
      await navigator.clipboard.writeText(url);
      showToast({ message: 'Link copied. A phone opens its share sheet here.' });
    },
    openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
    openSystemSettings: async () => showToast({ message: 'A phone opens its settings here.' }),
    Menu: BrowserMenu,
    SystemSwitch: BrowserSwitch,
    sheetOptions: { compact: browserSheetOptions, full: browserSheetOptions },
    SheetFrame: BrowserSheetFrame,
  };
}
