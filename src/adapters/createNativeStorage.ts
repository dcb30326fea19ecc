import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types/KeyValueStorage';

// Names the SQLite file. Changing it detaches installed apps from their data.
const DATABASE_NAME = 'headroom';

export function createNativeStorage(): KeyValueStorage {
  const database = createAsyncStorage(DATABASE_NAME);

  return {
    load: (key) => database.getItem(key),
    save: (key, value) => database.setItem(key, value),
    clear: () => database.clear(),
    getMany: (keys) => database.getMany(keys),
    setMany: (entries) => database.setMany(entries),
    removeMany: (keys) => database.removeMany(keys),
    getAllKeys: () => database.getAllKeys(),
  };
}
