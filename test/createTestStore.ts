import { AppStore } from '../src/stores/AppStore';
import { createLine, type LineOverrides, NOW } from './factories';
import { FakeBackupFiles } from './FakeBackupFiles';
import { FakeClock } from './FakeClock';
import { InMemoryStorage } from './InMemoryStorage';
import { seedStorage } from './seedStorage';

/** Without `line`, the storage is that of a fresh install. */
export async function createStorage(line?: LineOverrides) {
  const storage = new InMemoryStorage();
  if (line) {
    await seedStorage(storage, createLine(line));
  }
  return storage;
}

export function createFakeAdapters(storage: InMemoryStorage) {
  let idCount = 0;
  return {
    storage,
    clock: new FakeClock(new Date(NOW)),
    backupFiles: new FakeBackupFiles(),
    createId: () => `created-${++idCount}`,
  };
}

/** Starts the stores from `storage`, without loading the history. */
export async function startStore(storage: InMemoryStorage) {
  const adapters = createFakeAdapters(storage);
  const store = new AppStore(adapters);
  await store.loadStartupData();
  return { store, ...adapters };
}

export type TestStore = Awaited<ReturnType<typeof startStore>>;

export async function createTestStore(line?: LineOverrides) {
  const context = await startStore(await createStorage(line));
  await context.store.records.loadHistory();
  return context;
}

/** Returns every record of `store`, as its parsed backup file. */
export async function exportRecords({ store, backupFiles }: TestStore) {
  await store.backup.exportRecords('shareFile');
  return JSON.parse(backupFiles.getSharedText());
}

export async function importRecords(
  { store, backupFiles }: TestStore,
  text: string,
) {
  backupFiles.pickedText = text;
  await store.backup.restoreBackup((await store.backup.pickBackup())!);
}

/** Returns the records that a restart from a copy of `storage` finds. */
export async function readStoredRecords(storage: InMemoryStorage) {
  return exportRecords(await startStore(new InMemoryStorage(storage.values)));
}
