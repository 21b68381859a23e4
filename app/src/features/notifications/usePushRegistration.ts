import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAccountScope } from '@/lib/session/accountScope';
import { useHome } from '@/lib/session/useOverview';
import { useServices } from '@/services/context';

import { registerDevice } from './pushRegistration';

/** Registers this device whenever the server becomes reachable, and refetches when a push arrives. */
export function usePushRegistration(): void {
  const { push } = useServices();
  const { api, cache } = useAccountScope();
  const isReachable = useStore(api.connectivity, (state) => state.isReachable);
  // Only members receive notifications, so the permission prompt waits until the user has a family.
  const isMember = useHome().overview !== null;

  useEffect(() => {
    if (push && isMember && isReachable) void registerDevice(push, api);
  }, [api, isMember, isReachable, push]);

  useEffect(() => push?.onReceive(() => void cache.refetchQueries()), [cache, push]);
}
