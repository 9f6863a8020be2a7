/** Stand-ins that the browser can do better than memory can. */
import type { FilePicker } from '../../src/services/devices/files';
import type { KeyValueStorage } from '../../src/services/devices/storage';
import { createFakeStorage } from '../fakes/storage';

/** Survives a reload, as a phone's storage survives a restart. */
export function createBrowserStorage(prefix: string): KeyValueStorage {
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

export const browserFilePicker: FilePicker = {
  pickFile: kind =>
    new Promise(resolve => {
      const input = document.createElement('input');
      input.type = 'file';
      input.accept = kind === 'image' ? 'image/*' : '.csv,.tsv,.txt,.xlsx';
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { name: file.name, byteCount: file.size, formPart: file } : null);
      };
      input.click();
    }),
};
