/** Storage that survives a reload, as a phone's survives a restart. */
import * as indexedDb from 'idb-keyval';

import type { KeyValueStorage } from '../../src/services/devices/storage';
import { createFakeStorage } from '../fakes/storage';

const isCacheKey = (key: string): boolean => key.startsWith('cache:');

export function createLocalStorage(prefix: string): KeyValueStorage {
  return createFakeStorage({
    get: key => localStorage.getItem(prefix + key),
    set: (key, value) => localStorage.setItem(prefix + key, value),
    delete: key => localStorage.removeItem(prefix + key),
    keys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  });
}

/**
 * Keeps the copy of server data in IndexedDB, since a large catalogue exceeds localStorage's quota.
 * The rest stays in localStorage, whose writes a reload cannot interrupt.
 */
export function createAppStorage(): KeyValueStorage {
  const local = createLocalStorage('storage/');

  async function getItem(key: string): Promise<string | null> {
    return isCacheKey(key) ? ((await indexedDb.get<string>(key)) ?? null) : local.getItem(key);
  }

  async function getMany(keys: string[]): Promise<Record<string, string | null>> {
    const entries = keys.map(async key => [key, await getItem(key)] as const);
    return Object.fromEntries(await Promise.all(entries));
  }

  async function setMany(values: Record<string, string>): Promise<void> {
    const entries = Object.entries(values);
    const cacheEntries = entries.filter(([key]) => isCacheKey(key));
    if (cacheEntries.length > 0) await indexedDb.setMany(cacheEntries);
    await local.setMany(Object.fromEntries(entries.filter(([key]) => !isCacheKey(key))));
  }

  async function removeMany(keys: string[]): Promise<void> {
    if (keys.some(isCacheKey)) await indexedDb.delMany(keys);
    await local.removeMany(keys);
  }

  return {
    getItem,
    getMany,
    setMany,
    removeMany,
    setItem: (key, value) => setMany({ [key]: value }),
    removeItem: key => removeMany([key]),
    getAllKeys: async () => [...(await local.getAllKeys()), ...(await indexedDb.keys<string>())],
  };
}
