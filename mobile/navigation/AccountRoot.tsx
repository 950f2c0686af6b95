import {
  DefaultTheme,
  type InitialState,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type ReactElement, useState } from 'react';

import { UploadQueueProvider } from '@/components/UploadQueueProvider';
import { darkPalette, type Palette } from '@/constants/theme';
import { useDraftCleanup } from '@/hooks/chatDrafts';
import { useChats } from '@/hooks/chats';
import { dismissDialogs } from '@/hooks/dialogs';
import { useDownloadCleanup } from '@/hooks/downloads';
import { useHubs } from '@/hooks/hubs';
import { useLiveUpdates } from '@/hooks/liveEvents';
import { useThreadPrefetch } from '@/hooks/messages';
import { useProfile } from '@/hooks/profile';
import { usePushNotifications } from '@/hooks/push';
import { useScanRecovery } from '@/hooks/scans';
import { type Account, AccountContext, useSessionEnd, useSessionManager } from '@/hooks/session';
import { usePalette } from '@/hooks/theme';
import { clearThumbnails } from '@/hooks/thumbnails';
import { dismissToast } from '@/hooks/toasts';
import { createOfflineCache } from '@/lib/cache/persistence';
import { createQueryClient } from '@/lib/cache/queryClient';
import { LiveEventSource } from '@/lib/liveEvents';

import { RootNavigator } from './RootNavigator';

function buildNavigationTheme(palette: Palette): Theme {
  return {
    dark: palette === darkPalette,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: palette.accent,
      notification: palette.accent,
      background: palette.background,
      card: palette.background,
      text: palette.foreground,
      border: palette.border,
    },
  };
}

/** Makes Settings, Chats and Hubs available offline even if the user has not opened them. */
function usePreloadForOffline(): void {
  useProfile();
  useHubs();
  useThreadPrefetch(useChats().data);
}

/** Work that lasts as long as the session, whichever screen is open. */
function AccountEffects(): null {
  usePreloadForOffline();
  useLiveUpdates();
  usePushNotifications();
  useDownloadCleanup();
  useDraftCleanup();
  useScanRecovery();
  return null;
}

interface AccountRootProps extends Pick<Account, 'userId' | 'rootFolderId'> {
  initialState?: InitialState;
}

/** Everything that belongs to one signed-in account. It unmounts when the session ends. */
export function AccountRoot({
  userId,
  rootFolderId,
  initialState,
}: AccountRootProps): ReactElement {
  const sessionManager = useSessionManager();
  const theme = buildNavigationTheme(usePalette());
  const [queryClient] = useState(createQueryClient);
  const [offlineCache] = useState(() => createOfflineCache(userId));
  const [account] = useState((): Account => {
    const api = sessionManager.createAccountApi(userId);
    return { userId, rootFolderId, api, liveEvents: new LiveEventSource(api) };
  });

  useSessionEnd(() => {
    dismissDialogs();
    dismissToast();
    clearThumbnails();
    void offlineCache.deleteCache();
  });

  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider client={queryClient} persistOptions={offlineCache.persistOptions}>
        <UploadQueueProvider>
          <NavigationContainer
            theme={theme}
            initialState={initialState}
            documentTitle={{ enabled: false }}
          >
            <RootNavigator />
            <AccountEffects />
          </NavigationContainer>
        </UploadQueueProvider>
      </PersistQueryClientProvider>
    </AccountContext>
  );
}
