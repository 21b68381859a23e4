import { systemEndpoints } from '@kaurimi/core/api/system';
import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { AccountScope } from './accountScope';

const RETRY_INTERVAL_MS = 2_000;

/** Probes an unreachable server, and resumes the queue and the queries once it answers. */
export function useConnectionRecovery({ api, cache, queue }: AccountScope): void {
  useEffect(() => {
    const isReachable = () => api.connectivity.getState().isReachable;
    let isProbing = false;
    let needsRefetch = false;

    async function recoverConnection(): Promise<void> {
      if (!isReachable() && !isProbing) {
        isProbing = true;
        // The client records the outcome in `api.connectivity`.
        await api.call(systemEndpoints.getHealth, {}).catch(() => {});
        isProbing = false;
      }
      if (!isReachable()) return;
      if (needsRefetch) void cache.refetchQueries();
      needsRefetch = false;
      await queue.flush();
    }

    const retryTimer = setInterval(() => void recoverConnection(), RETRY_INTERVAL_MS);
    const unsubscribeConnectivity = api.connectivity.subscribe((state) => {
      needsRefetch ||= !state.isReachable;
    });
    const unsubscribeNetInfo = NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) api.connectivity.setState({ isReachable: false });
      else void recoverConnection();
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') return;
      needsRefetch = true;
      void recoverConnection();
    });
    return () => {
      clearInterval(retryTimer);
      unsubscribeConnectivity();
      unsubscribeNetInfo();
      appStateSubscription.remove();
    };
  }, [api, cache, queue]);
}
