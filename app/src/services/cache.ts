import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager, type InfiniteData, onlineManager, QueryClient } from '@tanstack/react-query';
import type { PersistedClient, PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { ApiError } from './apiError';
import type { DeviceStorage } from './sessionService';

/** Keeps the stored cache inside the 2 MB that Android allows one value. */
const STORED_PAGES_PER_LIST = 3;

onlineManager.setEventListener((setOnline) => {
  const update = ({ isConnected }: NetworkState): void => setOnline(isConnected !== false);
  void getNetworkStateAsync().then(update);
  const subscription = addNetworkStateListener(update);
  return () => subscription.remove();
});

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
  return () => subscription.remove();
});

const isRefusal = (error: Error): boolean => error instanceof ApiError && (error.status ?? 500) < 500;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 60_000,
        gcTime: Infinity,
        retry: (tries, error) => tries < 1 && !isRefusal(error),
      },
      // Offline, a write fails at once: nothing is queued.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

function newestPages(data: unknown): unknown {
  const list = data as Partial<InfiniteData<unknown>> | null;
  if (!list?.pages) return data;
  return {
    pages: list.pages.slice(0, STORED_PAGES_PER_LIST),
    pageParams: list.pageParams?.slice(0, STORED_PAGES_PER_LIST),
  };
}

function serialize({ clientState, ...stamp }: PersistedClient): string {
  const queries = clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, data: newestPages(query.state.data), status: 'success', error: null },
  }));
  return JSON.stringify({ ...stamp, clientState: { mutations: [], queries } });
}

type CacheOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

export function cacheOptions(storage: DeviceStorage): CacheOptions {
  return {
    persister: createAsyncStoragePersister({ storage, key: 'cache', serialize, throttleTime: 200 }),
    maxAge: Infinity,
    dehydrateOptions: {
      // The default drops a list after one failed refresh, just when it is needed.
      shouldDehydrateQuery: ({ state, meta }) => state.data !== undefined && !meta?.memoryOnly,
    },
  };
}
