import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '../services/devices/storage';
import { splitIntoChunks } from '../utils/splitIntoChunks';

/** AsyncStorage binds one SQL variable per key, and SQLite allows 999 before Android 12. */
const MAX_KEYS_PER_CALL = 500;

export function createKeyValueStorage(): KeyValueStorage {
  const storage = createAsyncStorage('thaan');
  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: key => storage.removeItem(key),
    getAllKeys: () => storage.getAllKeys(),
    setMany: entries => storage.setMany(entries),

    async getMany(keys) {
      const values = {};
      for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) {
        Object.assign(values, await storage.getMany(chunk));
      }
      return values;
    },

    async removeMany(keys) {
      for (const chunk of splitIntoChunks(keys, MAX_KEYS_PER_CALL)) await storage.removeMany(chunk);
    },
  };
}
