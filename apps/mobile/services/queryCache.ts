import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { currentSession } from './session.store.ts';

/** Raise it when a cached reply changes shape: the old copy is dropped and fetched again. */
const CACHE_VERSION = '1';

/** Android cannot read back a stored value over 2 MB, and a Hindi letter takes three bytes. */
const MAX_STORED_CHARACTERS = 650_000;
const STORED_PAGES = 2;

type StoredQuery = PersistedClient['clientState']['queries'][number];

const cacheKey = (userId: string) => `cache:${userId}`;

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      // The HTTP client does the retrying. Offline, a call fails at once and cached data stays.
      queries: { retry: false, gcTime: Infinity, networkMode: 'always', refetchOnReconnect: true },
      mutations: { networkMode: 'always' },
    },
  });

const isPaged = (data: unknown): data is { pages: unknown[]; pageParams: unknown[] } =>
  typeof data === 'object' && data !== null && 'pageParams' in data;

/** The last good data of a query, without the error of a refresh that failed since. */
function asStored(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  const kept = isPaged(data)
    ? {
        pages: data.pages.slice(0, STORED_PAGES),
        pageParams: data.pageParams.slice(0, STORED_PAGES),
      }
    : data;
  return {
    ...query,
    state: { ...query.state, data: kept, status: 'success', error: null, fetchFailureReason: null },
  };
}

function serializeNewest({ clientState, ...envelope }: PersistedClient): string {
  let room = MAX_STORED_CHARACTERS;
  const queries = clientState.queries
    .map(asStored)
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .filter((query) => {
      const size = JSON.stringify(query).length;
      if (size > room) return false;
      room -= size;
      return true;
    });
  return JSON.stringify({ ...envelope, clientState: { queries, mutations: [] } });
}

/** Keeps one user's queries on the phone. A query opts out with `meta: { persist: false }`. */
export const persistenceFor = (userId: string) => ({
  buster: CACHE_VERSION,
  maxAge: Infinity,
  dehydrateOptions: {
    shouldDehydrateQuery: ({ state, meta }: Query) =>
      state.data !== undefined && meta?.persist !== false,
  },
  persister: createAsyncStoragePersister({
    key: cacheKey(userId),
    serialize: serializeNewest,
    storage: {
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      // Writes are throttled, and a late one must not bring the cache back after signing out.
      setItem: (key, value) =>
        currentSession()?.user.id === userId ? AsyncStorage.setItem(key, value) : undefined,
    },
  }),
});

export const clearQueryCache = (userId: string) => AsyncStorage.removeItem(cacheKey(userId));
