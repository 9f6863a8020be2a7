/** The copy of server data on the phone. It is per member, so a shared phone leaks no costs. */
import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { type Query, QueryClient } from '@tanstack/react-query';

import { isRefusal } from '../services/apiErrors';
import { type KeyValueStorage, listStorageKeys } from '../services/devices/storage';

/** Raise it when a response changes shape. The old copy is then downloaded again. */
const CACHE_FORMAT_VERSION = 1;
const CACHE_KEY_PREFIX = 'cache:';
const MAX_AGE_MS = 30 * 24 * 60 * 60 * 1000;

export function getCachePrefix(memberId: string): string {
  return `${CACHE_KEY_PREFIX}v${CACHE_FORMAT_VERSION}:${memberId}`;
}

export async function clearStoredCache(storage: KeyValueStorage): Promise<void> {
  await storage.removeMany(await listStorageKeys(storage, CACHE_KEY_PREFIX));
}

function isSearch({ queryKey }: Query): boolean {
  return Boolean((queryKey[0] as { query?: { search?: string } }).query?.search);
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
    storage: {
      getItem: storage.getItem,
      setItem: storage.setItem,
      removeItem: storage.removeItem,
      entries: async () => {
        const values = await storage.getMany(await listStorageKeys(storage, prefix));
        return Object.entries(values).map(([key, value]): [string, string] => [key, value ?? '']);
      },
    },
  });
  void persister.persisterGc();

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
