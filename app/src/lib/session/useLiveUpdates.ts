import { LIVE_UNAUTHENTICATED_CLOSE_CODE, systemEndpoints } from '@kaurimi/core/api/system';
import { useEffect } from 'react';

import { useServices } from '@/services/context';

import { useAccountScope, useIsServerReachable } from './accountScope';

const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Refetches the queries on screen whenever the server reports a change in the family. */
export function useLiveUpdates(isEnabled: boolean): void {
  const { apiUrl, createWebSocket } = useServices();
  const { session, cache } = useAccountScope();
  const isReachable = useIsServerReachable();

  useEffect(() => {
    if (!isEnabled || !isReachable) return;
    const url = apiUrl.replace(/^http/i, 'ws') + systemEndpoints.subscribe.path;
    let socket: WebSocket;
    let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
    let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;

    function connectSocket(): void {
      socket = createWebSocket ? createWebSocket(url) : new WebSocket(url);
      socket.onopen = () => socket.send(session.token);
      socket.onmessage = () => {
        reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
        void cache.refetchQueries();
      };
      socket.onclose = ({ code }) => {
        // The refetch shows whether the server is gone or the session was revoked.
        const wasSubscribed = reconnectDelayMs === MIN_RECONNECT_DELAY_MS;
        if (wasSubscribed || code === LIVE_UNAUTHENTICATED_CLOSE_CODE) void cache.refetchQueries();
        // Jitter spreads out the reconnections that follow a server restart.
        reconnectTimer = setTimeout(connectSocket, reconnectDelayMs * (1 + Math.random()));
        reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
      };
    }

    connectSocket();
    return () => {
      clearTimeout(reconnectTimer);
      socket.onclose = null;
      socket.close();
    };
  }, [apiUrl, cache, createWebSocket, isEnabled, isReachable, session.token]);
}
