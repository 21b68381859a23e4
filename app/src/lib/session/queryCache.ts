import { homeEndpoints } from '@kaurimi/core/api/home';
import { DAY_MS } from '@kaurimi/core/rules/duration';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type InfiniteData, type Query, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

export const HOME_QUERY_KEY = [homeEndpoints.get.path, {}];
const STORED_QUERY_MAX_AGE_MS = 14 * DAY_MS;
// Android cannot read an AsyncStorage value above 2 MB, and the whole cache is one value.
const MAX_STORED_PAGE_COUNT = 4;
// Short, because a mutation's variables can hold a PIN.
const MUTATION_RETENTION_MS = 250;

/** The default would drop a query whose last refetch failed, which is exactly when its data is needed. */
function shouldDehydrateQuery({ state, queryKey }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < STORED_QUERY_MAX_AGE_MS;
  return state.data !== undefined && (isRecent || queryKey[0] === HOME_QUERY_KEY[0]);
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function limitStoredPages(data: unknown): unknown {
  if (!isPagedData(data)) return data;
  return {
    pages: data.pages.slice(0, MAX_STORED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_STORED_PAGE_COUNT),
  };
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Reachability and retries are handled by useConnectionRecovery.
      queries: { networkMode: 'always', retry: false, gcTime: Infinity, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always', gcTime: MUTATION_RETENTION_MS },
    },
  });
}

/** One owner's React Query cache, stored on the device. A new app version starts with an empty one. */
export function createQueryCache(ownerId: string) {
  const storageKey = `kaurimi:cache:${ownerId}`;
  let isDeleted = false;
  let runningRefetch: Promise<void> = Promise.resolve();
  let nextRefetch: Promise<void> | null = null;

  const queryClient = createQueryClient();
  const persistOptions = {
    queryClient,
    maxAge: Infinity,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: { shouldDehydrateQuery, serializeData: limitStoredPages },
    persister: createAsyncStoragePersister({
      key: storageKey,
      storage: {
        getItem: (key) => AsyncStorage.getItem(key),
        removeItem: (key) => AsyncStorage.removeItem(key),
        // Writes are throttled, so one can still arrive after deleteStoredCopy().
        setItem: async (key, value) => (isDeleted ? undefined : AsyncStorage.setItem(key, value)),
      },
    }),
  };

  async function refetchActiveQueries(): Promise<void> {
    // A first load that is in flight may predate the change, and invalidation alone would reuse it.
    await queryClient.cancelQueries({ type: 'active' });
    await queryClient.invalidateQueries();
  }

  return {
    queryClient,
    restore: () => persistQueryClientRestore(persistOptions),
    startPersisting: () => persistQueryClientSubscribe(persistOptions),
    async deleteStoredCopy(): Promise<void> {
      isDeleted = true;
      await AsyncStorage.removeItem(storageKey);
    },
    /** Resolves after a refetch that started after this call. Calls made during a refetch share the next one. */
    refetchQueries(): Promise<void> {
      nextRefetch ??= runningRefetch.then(() => {
        nextRefetch = null;
        runningRefetch = refetchActiveQueries();
        return runningRefetch;
      });
      return nextRefetch;
    },
  };
}

export type QueryCache = ReturnType<typeof createQueryCache>;
