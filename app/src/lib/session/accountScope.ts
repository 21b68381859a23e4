import { useStore } from 'zustand';

import { ApiClient } from '@/lib/api/apiClient';
import { createRequiredContext } from '@/lib/createRequiredContext';
import { ActionQueue } from '@/lib/queue/actionQueue';
import { createActionStorage } from '@/lib/queue/actionStorage';
import type { AppServices } from '@/services/types';

import { createQueryCache, type QueryCache } from './queryCache';
import type { StoredSession } from './sessionStore';

/** Everything that belongs to one signed-in owner. Nothing in it is shared with another owner. */
export interface AccountScope {
  session: StoredSession;
  api: ApiClient;
  cache: QueryCache;
  queue: ActionQueue;
  /** Deletes the cache and the token. Queued actions stay, and sync if the same owner signs in again. */
  closeSession(): Promise<void>;
}

export function createAccountScope(
  services: AppServices,
  session: StoredSession,
  endSession: () => Promise<void>,
): AccountScope {
  const cache = createQueryCache(session.ownerId);
  let isClosed = false;

  async function closeSession(): Promise<void> {
    // A late 401 for this token must not end a session that started afterwards.
    if (isClosed) return;
    isClosed = true;
    await Promise.all([endSession(), cache.deleteStoredCopy()]);
  }

  const api = new ApiClient(services, { token: session.token, onUnauthenticated: () => void closeSession() });
  const queue = new ActionQueue(api, createActionStorage(session.ownerId), cache.refetchQueries);
  return { session, api, cache, queue, closeSession };
}

export const [AccountScopeContext, useAccountScope] =
  createRequiredContext<AccountScope>('AccountScopeContext');

export function useIsServerReachable(): boolean {
  return useStore(useAccountScope().api.connectivity, (state) => state.isReachable);
}
