/** The copy of server data on the phone. It is per member, so a shared phone leaks no costs. */
import {
  experimental_createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import { type Query, QueryClient } from '@tanstack/react-query';

import { isRefusal } from '../services/apiErrors';
import { type KeyValueStorage, listStorageKeys } from '../services/devices/storage';

/** Raise it when a response changes shape. The old copy is then downloaded again. */
const CACHE_FORMAT_VERSION = 1;
const CACHE_KEY_PREFIX = 'cache:';
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** Each sale stores its slip, and all stored queries are read at each start. */
export const MAX_RECORD_COUNT = 500;

export function getCachePrefix(memberId: string): string {
  return `${CACHE_KEY_PREFIX}v${CACHE_FORMAT_VERSION}:${memberId}`;
}

export async function clearStoredCache(storage: KeyValueStorage): Promise<void> {
  await storage.removeMany(await listStorageKeys(storage, CACHE_KEY_PREFIX));
}

function isSearch({ queryKey }: Query): boolean {
  return Boolean((queryKey[0] as { query?: { search?: string } }).query?.search);
}

/** Removes the expired queries, and those about one record but for the newest `MAX_RECORD_COUNT`. */
async function pruneStoredQueries(storage: KeyValueStorage, prefix: string): Promise<void> {
  const texts = await storage.getMany(await listStorageKeys(storage, prefix));
  const queries = Object.entries(texts).flatMap(([key, text]) => {
    if (!text) return [];
    const { queryKey, state } = JSON.parse(text) as PersistedQuery;
    const isRecord = 'path' in (queryKey[0] as object);
    return { key, isRecord, ageMs: Date.now() - state.dataUpdatedAt };
  });
  const expiredQueries = queries.filter(({ ageMs }) => ageMs > MAX_AGE_MS);
  const excessQueries = queries
    .filter(({ isRecord }) => isRecord)
    .sort((first, second) => first.ageMs - second.ageMs)
    .slice(MAX_RECORD_COUNT);
  await storage.removeMany([...expiredQueries, ...excessQueries].map(({ key }) => key));
}

/** Creates a client that stores each query under a key of its own, and reads it back offline. */
export function createQueryClient(storage: KeyValueStorage, memberId: string | null): QueryClient {
  const prefix = `${getCachePrefix(memberId ?? 'anonymous')}:query`;
  const persister = experimental_createQueryPersister({
    prefix,
    maxAge: MAX_AGE_MS,
    // By default, a prefetch would stop at the stored copy.
    refetchOnRestore: 'always',
    filters: { predicate: query => !isSearch(query) },
    storage,
  });
  void pruneStoredQueries(storage, prefix);

  return new QueryClient({
    defaultOptions: {
      queries: {
        persister: persister.persisterFn,
        networkMode: 'offlineFirst',
        retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
      },
      // A write fails at once when offline. Only the outbox holds writes back for later.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
