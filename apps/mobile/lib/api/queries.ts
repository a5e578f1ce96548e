import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type QueryFilters } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import { useSession } from '@/lib/session';
import type { ApiError } from './error';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    queryMeta: { secret?: boolean; live?: boolean };
  }
}

const KEEP_MS = 7 * 24 * 3_600_000;
/** Android's AsyncStorage cannot read back a value much above 2 MB. */
const MAX_SAVED_CHARACTERS = 900_000;

export const queryClient = new QueryClient({
  defaultOptions: {
    // `always` makes an offline call fail at once with its reason, instead of waiting unseen.
    queries: {
      networkMode: 'always',
      gcTime: KEEP_MS,
      refetchOnReconnect: true,
      retry: (failures, error) => failures < 1 && error.isUnsettled,
      retryDelay: 500,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

const reload = (predicate: QueryFilters['predicate']) =>
  queryClient.invalidateQueries({ predicate }, { cancelRefetch: false });

/**
 * Reloads what open screens show, and marks everything else as out of date. A request already under
 * way may predate the change, so another follows it. Cancelling it instead would leave a slow
 * connection with no answer at all while changes keep coming.
 */
export async function refreshQueries(): Promise<void> {
  const isLive: QueryFilters['predicate'] = (query) => query.meta?.live !== false;
  const underWay = queryClient
    .getQueryCache()
    .findAll({ predicate: isLive, fetchStatus: 'fetching' });
  await reload(isLive);
  if (underWay.length > 0) await reload((query) => underWay.includes(query));
}

/** Keeps the newest answers that fit, each as it was when it last succeeded. */
function serialize(client: PersistedClient): string {
  let room = MAX_SAVED_CHARACTERS;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .map((query) => ({
      ...query,
      state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
    }))
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

export const offlineCache: Omit<PersistQueryClientOptions, 'queryClient'> = {
  persister: createAsyncStoragePersister({
    storage: AsyncStorage,
    key: 'latchway.cache',
    serialize,
  }),
  maxAge: KEEP_MS,
  dehydrateOptions: {
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: (query) => query.state.data !== undefined && !query.meta?.secret,
  },
  hydrateOptions: { defaultOptions: { queries: { gcTime: KEEP_MS } } },
};

// Nothing that a person loaded stays on the device after their session.
useSession.subscribe(({ token }, before) => {
  if (!before.token || token === before.token) return;
  queryClient.clear();
  void offlineCache.persister.removeClient();
});
