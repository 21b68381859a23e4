import type { Credentials } from '@kaurimi/core/api/auth';
import type { Home } from '@kaurimi/core/api/home';
import { z } from 'zod';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { ApiClient } from '@/lib/api/apiClient';
import { createRequiredContext } from '@/lib/createRequiredContext';
import { logError } from '@/lib/log';
import type { AppServices } from '@/services/types';

import { secureStorage } from './secureStorage';

const SESSION_STORAGE_KEY = 'kaurimi.session';
const SESSION_FORMAT_VERSION = 1;

const storedSessionSchema = z.object({
  version: z.literal(SESSION_FORMAT_VERSION),
  token: z.string(),
  /** Names the cache and the queue: the member id, or the user id when there is no family. */
  ownerId: z.string(),
});
export type StoredSession = z.infer<typeof storedSessionSchema>;

interface SessionState {
  isRestored: boolean;
  session: StoredSession | null;
  /** Seeds the new cache when a user becomes a member. */
  initialHome: Home | undefined;
  /** For the endpoints that need no token. */
  publicApi: ApiClient;
  restoreSession(): Promise<void>;
  startSession(credentials: Credentials, initialHome?: Home): Promise<void>;
  endSession(): Promise<void>;
}

export function createSessionStore(services: AppServices): StoreApi<SessionState> {
  return createStore<SessionState>((set) => ({
    isRestored: false,
    session: null,
    initialHome: undefined,
    publicApi: new ApiClient(services),

    async restoreSession() {
      try {
        const json = await secureStorage.getItem(SESSION_STORAGE_KEY);
        set({ session: json ? storedSessionSchema.parse(JSON.parse(json)) : null });
      } catch (error) {
        logError('Restoring the session', error);
      }
      set({ isRestored: true });
    },

    async startSession({ token, ownerId }, initialHome) {
      const session: StoredSession = { version: SESSION_FORMAT_VERSION, token, ownerId };
      await secureStorage.setItem(SESSION_STORAGE_KEY, JSON.stringify(session));
      set({ session, initialHome });
    },

    async endSession() {
      set({ session: null, initialHome: undefined });
      await secureStorage.removeItem(SESSION_STORAGE_KEY);
    },
  }));
}

export const [SessionStoreContext, useSessionStore] =
  createRequiredContext<StoreApi<SessionState>>('SessionStoreContext');

export function useSession(): SessionState {
  return useStore(useSessionStore());
}
