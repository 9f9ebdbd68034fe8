import { hide as hideSplashScreen } from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '@/components/ErrorBoundary';
import { ToastHost } from '@/components/ui';
import { useStoredSession } from '@/hooks/auth/useStoredSession';
import { useTokenRevocation } from '@/hooks/auth/useTokenRevocation';
import { AdaptersContext } from '@/hooks/useAdapters';
import { useDeviceEvents } from '@/hooks/useDeviceEvents';
import { erasePersistedQueries } from '@/services/queryClient';
import { selectAccessKey, useSessionStore } from '@/stores/sessionStore';
import type { Adapters } from '@/types/adapters';

import { AccountProvider } from './AccountProvider';
import { NavigationProvider } from './navigation/NavigationProvider';

/** Everything that a screen expects above it. `children` is the root navigator. */
export function AppProviders({
  adapters,
  children,
}: PropsWithChildren<{ adapters: Adapters }>): ReactNode {
  useDeviceEvents(adapters);
  const isRestored = useStoredSession(adapters.secureStorage);
  useTokenRevocation();
  const user = useSessionStore((state) => state.session?.user ?? null);
  const accessKey = useSessionStore(selectAccessKey);

  // Above the error boundary, so that the splash screen never covers its message.
  useEffect(() => {
    if (isRestored) hideSplashScreen();
  }, [isRestored]);

  // Cached data that makes a screen throw would otherwise make it throw again after the restart.
  async function discardCachedData(): Promise<void> {
    if (user) await erasePersistedQueries(user.id);
  }

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AdaptersContext value={adapters}>
          <ErrorBoundary onRestart={discardCachedData}>
            {isRestored && (
              <AccountProvider key={accessKey} user={user}>
                <NavigationProvider>{children}</NavigationProvider>
              </AccountProvider>
            )}
          </ErrorBoundary>
          <ToastHost />
        </AdaptersContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
