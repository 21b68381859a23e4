import { systemEndpoints } from '@kaurimi/core/api/system';
import NetInfo from '@react-native-community/netinfo';
import { QueryClientProvider } from '@tanstack/react-query';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/layout/CrashBoundary';
import { ThemeProvider } from '@/design/ThemeProvider';
import { InsecureServerScreen } from '@/features/auth/screens/InsecureServerScreen';
import { isSecureApiUrl } from '@/lib/api/transportSecurity';
import { LocaleProvider } from '@/lib/i18n/LocaleProvider';
import { createQueryClient } from '@/lib/session/queryCache';
import { createSessionStore, SessionStoreContext } from '@/lib/session/sessionStore';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesContext } from '@/services/context';
import type { AppServices } from '@/services/types';

export function createApp(services: AppServices): ComponentType {
  void preventAutoHideAsync();
  // NetInfo would otherwise probe a third-party host. useConnectionRecovery probes the server itself.
  NetInfo.configure({
    reachabilityUrl: services.apiUrl + systemEndpoints.getHealth.path,
    reachabilityShouldRun: () => false,
  });
  const sessionStore = createSessionStore(services);
  const signedOutQueryClient = createQueryClient();
  const isApiUrlAllowed = services.allowPlainHttp || isSecureApiUrl(services.apiUrl);

  return function App() {
    return (
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ServicesContext value={services}>
            <SessionStoreContext value={sessionStore}>
              <ThemeProvider>
                <LocaleProvider>
                  <QueryClientProvider client={signedOutQueryClient}>
                    <CrashBoundary>
                      {isApiUrlAllowed ? <RootNavigator /> : <InsecureServerScreen />}
                    </CrashBoundary>
                  </QueryClientProvider>
                </LocaleProvider>
              </ThemeProvider>
            </SessionStoreContext>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}
