import type {KeyValueStorage} from '../../../src/services';

/** Each previewed device has its own part of `localStorage`. */
export function createStorage(deviceName: string): KeyValueStorage {
  const prefix = `${encodeURIComponent(deviceName)}/`;
  const read = (key: string) => localStorage.getItem(prefix + key);

  return {
    getItem: async key => read(key),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, read(key)])),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async key => localStorage.removeItem(prefix + key),
  };
}
