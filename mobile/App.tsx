import type { InitialState } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DialogHost } from '@/components/ui/DialogHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useDeviceStateSync } from '@/hooks/connectivity';
import { useDialogStore } from '@/hooks/dialogs';
import { useLanguageSync } from '@/hooks/language';
import { ServicesContext } from '@/hooks/services';
import { SessionContext, useSessionManager } from '@/hooks/session';
import { createStyles } from '@/hooks/theme';
import { SessionManager } from '@/lib/auth/sessionManager';
import { createQueryClient } from '@/lib/cache/queryClient';
import type { Services } from '@/lib/services/types';
import { AccountRoot } from '@/navigation/AccountRoot';
import { SignInScreen } from '@/screens/signIn/SignInScreen';

interface AppProps {
  services: Services;
  /** The screens that are open after sign-in. Defaults to the Drive tab. */
  initialState?: InitialState;
}

function SessionSwitch({ initialState }: Pick<AppProps, 'initialState'>): ReactElement | null {
  const sessionManager = useSessionManager();
  const { isRestored, session } = useStore(sessionManager.store);
  const [signInQueryClient] = useState(createQueryClient);
  useDeviceStateSync();
  useLanguageSync();
  useEffect(() => {
    void sessionManager.restoreSession().then(hideSplashScreen);
  }, [sessionManager]);

  if (!isRestored) return null;
  if (session) {
    const { userId, rootFolderId } = session;
    return (
      <AccountRoot
        key={userId}
        userId={userId}
        rootFolderId={rootFolderId}
        initialState={initialState}
      />
    );
  }
  return (
    <QueryClientProvider client={signInQueryClient}>
      <SignInScreen />
    </QueryClientProvider>
  );
}

export function App({ services, initialState }: AppProps): ReactElement {
  const styles = useStyles();
  const [sessionManager] = useState(() => new SessionManager(services, services.secureStorage));
  const hasDialog = useDialogStore((state) => state.dialogs.length > 0);
  return (
    <ServicesContext value={services}>
      <SessionContext value={sessionManager}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <View aria-hidden={hasDialog} collapsable={false} style={styles.content}>
                <SessionSwitch initialState={initialState} />
              </View>
              <DialogHost />
              <ToastHost />
              <StatusBar />
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </SessionContext>
    </ServicesContext>
  );
}

const useStyles = createStyles((palette) => ({
  content: { flex: 1, backgroundColor: palette.background },
}));
