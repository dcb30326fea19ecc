import * as idb from 'idb-keyval';
import type { KeyValueStorage } from '../../src/types/KeyValueStorage';

export function createBrowserStorage(databaseName: string): KeyValueStorage {
  const store = idb.createStore(databaseName, 'documents');
  return {
    load: async (key) => (await idb.get<string>(key, store)) ?? null,
    save: (key, value) => idb.set(key, value, store),
    clear: () => idb.clear(store),
    getMany: async (keys) => {
      const values = await idb.getMany<string>(keys, store);
      return Object.fromEntries(
        keys.map((key, index) => [key, values[index] ?? null]),
      );
    },
    setMany: (entries) => idb.setMany(Object.entries(entries), store),
    removeMany: (keys) => idb.delMany(keys, store),
    getAllKeys: () => idb.keys<string>(store),
  };
}
