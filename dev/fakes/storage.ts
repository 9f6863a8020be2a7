import type { KeyValueStorage } from '../../src/services/devices/storage';

/** The part of `Map` that holds the values. */
export interface StorageBackend {
  get: (key: string) => string | null | undefined;
  set: (key: string, value: string) => unknown;
  delete: (key: string) => unknown;
  keys: () => Iterable<string>;
}

export function createFakeStorage(
  backend: StorageBackend = new Map<string, string>(),
): KeyValueStorage {
  const readValue = (key: string): string | null => backend.get(key) ?? null;

  function setMany(entries: Record<string, string>): Promise<void> {
    Object.entries(entries).forEach(([key, value]) => backend.set(key, value));
    return Promise.resolve();
  }

  function removeMany(keys: string[]): Promise<void> {
    keys.forEach(key => backend.delete(key));
    return Promise.resolve();
  }

  return {
    getItem: key => Promise.resolve(readValue(key)),
    setItem: (key, value) => setMany({ [key]: value }),
    removeItem: key => removeMany([key]),
    getAllKeys: () => Promise.resolve([...backend.keys()]),
    getMany: keys => Promise.resolve(Object.fromEntries(keys.map(key => [key, readValue(key)]))),
    setMany,
    removeMany,
  };
}
