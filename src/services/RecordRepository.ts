import { chunk, noop } from 'lodash-es';
import type { Reading } from '../domain/records';
import type { KeyValueStorage } from '../types/KeyValueStorage';
import {
  processInBatches,
  type ProgressListener,
  yieldToEventLoop,
} from '../utils/batches';
import {
  addUpdatedMonths,
  listDocumentWrites,
  serializeWrites,
} from './documentWrites';
import {
  CORE_COLLECTIONS,
  type CoreRecords,
  createManifest,
  documentParsers,
  EMPTY_CORE_RECORDS,
  getDocumentKey,
  HISTORY_COLLECTIONS,
  type Manifest,
  MANIFEST_KEY,
  PREFERENCES_KEY,
  type RecordUpdate,
  serializeDocument,
} from './storageFormat';

// SQLite on Android binds at most 999 parameters in one statement.
export const KEYS_PER_BATCH = 200;

function isRecordKey(key: string): boolean {
  return key !== MANIFEST_KEY && key !== PREFERENCES_KEY;
}

export class UnreadableReadingsError extends Error {
  constructor(readonly dieId: string) {
    super(`The readings document of dieId ${dieId} is missing or invalid`);
  }
}

function parseReadings(
  dieId: string,
  text: string | null | undefined,
): Reading[] {
  try {
    return documentParsers.readings(text);
  } catch {
    throw new UnreadableReadingsError(dieId);
  }
}

export function assertStationsExist({
  activeDies,
  stations,
}: Pick<CoreRecords, 'activeDies' | 'stations'>): void {
  for (const { id, stationId } of activeDies) {
    if (!stations.some((station) => station.id === stationId)) {
      throw new Error(`Die ${id} has the unknown stationId ${stationId}`);
    }
  }
}

/** Reads and writes the line's documents. The caller runs one write at a time. */
export class RecordRepository {
  private manifest: Manifest;
  /** Storage is known to hold no records, so `manifest` is not stored yet. */
  private isEmpty = false;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly createId: () => string,
  ) {
    this.manifest = createManifest(createId());
  }

  /** Loads what Pulse needs. Rejects for any missing or invalid document. */
  async loadCore(): Promise<RecordUpdate> {
    const manifestText = await this.storage.load(MANIFEST_KEY);
    this.isEmpty =
      manifestText === null &&
      !(await this.storage.getAllKeys()).some(isRecordKey);
    if (this.isEmpty) {
      return EMPTY_CORE_RECORDS;
    }

    this.manifest = documentParsers.manifest(manifestText);
    const [settings, stations, activeDies, recentNotes] =
      await this.loadDocuments(CORE_COLLECTIONS.map((name) => [name]));
    const core = {
      settings: documentParsers.settings(settings),
      stations: documentParsers.stations(stations),
      activeDies: documentParsers.activeDies(activeDies),
      recentNotes: documentParsers.notes(recentNotes),
    };
    assertStationsExist(core);
    const dieIds = core.activeDies.map((die) => die.id);
    return { ...core, readings: await this.loadReadings(dieIds) };
  }

  /** Loads the readings of at most LIMITS.activeDies dies in one batch. */
  async loadReadings(dieIds: string[]): Promise<Map<string, Reading[]>> {
    const texts = await this.loadDocuments(
      dieIds.map((dieId) => ['readings', dieId]),
    );
    return new Map(
      dieIds.map((dieId, index) => [dieId, parseReadings(dieId, texts[index])]),
    );
  }

  /** Passes each history document to `onDocument`, newest month first. */
  async loadHistory(onDocument: (update: RecordUpdate) => void): Promise<void> {
    const { manifest } = this;
    for (const collection of HISTORY_COLLECTIONS) {
      for (const month of manifest.months[collection].slice().reverse()) {
        const key = getDocumentKey(manifest, collection, month);
        const data = documentParsers[collection](await this.storage.load(key));
        onDocument({ [collection]: new Map([[month, data]]) });
        await yieldToEventLoop();
      }
    }
  }

  /** Writes `update` in one transaction. */
  async commitUpdate(update: RecordUpdate): Promise<void> {
    const manifest = addUpdatedMonths(this.manifest, update);
    const writes = listDocumentWrites(
      manifest,
      this.isEmpty ? { ...EMPTY_CORE_RECORDS, ...update } : update,
    );
    if (this.isEmpty || manifest !== this.manifest) {
      writes.push([MANIFEST_KEY, manifest]);
    }
    await this.storage.setMany(serializeWrites(writes));
    this.manifest = manifest;
    this.isEmpty = false;

    if (update.deletedDieId !== undefined) {
      const key = getDocumentKey(manifest, 'readings', update.deletedDieId);
      // The update is committed. A key that remains is never read.
      await this.storage.removeMany([key]).catch(noop);
    }
  }

  /** Writes `update` as a new generation, and switches the manifest last. */
  async replaceAll(
    update: RecordUpdate,
    onProgress: ProgressListener,
  ): Promise<void> {
    const manifest = addUpdatedMonths(createManifest(this.createId()), update);
    // Serializing first refuses an oversized document before any write.
    const batches: Record<string, string>[] = [];
    await processInBatches(
      listDocumentWrites(manifest, update),
      KEYS_PER_BATCH,
      (writes) => {
        batches.push(serializeWrites(writes));
      },
    );

    // Records without a manifest would make an interrupted import unreadable.
    if (this.isEmpty) {
      await this.commitUpdate({});
    }
    try {
      for (const [index, entries] of batches.entries()) {
        await this.storage.setMany(entries);
        onProgress((index + 1) / batches.length);
      }
      await this.storage.save(MANIFEST_KEY, serializeDocument(manifest));
      this.manifest = manifest;
    } finally {
      // Keys that remain are never read, and the next import removes them.
      await this.removeUnusedGenerations().catch(noop);
    }
  }

  async eraseAll(): Promise<void> {
    await this.storage.clear();
    this.manifest = createManifest(this.createId());
    this.isEmpty = true;
  }

  private async loadDocuments(paths: string[][]): Promise<(string | null)[]> {
    if (paths.length === 0) {
      return [];
    }
    const keys = paths.map((path) => getDocumentKey(this.manifest, ...path));
    const textByKey = await this.storage.getMany(keys);
    return keys.map((key) => textByKey[key] ?? null);
  }

  /** Trusts only the stored manifest, and rejects when that is unreadable. */
  private async removeUnusedGenerations(): Promise<void> {
    const { generation } = documentParsers.manifest(
      await this.storage.load(MANIFEST_KEY),
    );
    const unusedKeys = (await this.storage.getAllKeys()).filter(
      (key) => isRecordKey(key) && !key.startsWith(`${generation}/`),
    );
    for (const keys of chunk(unusedKeys, KEYS_PER_BATCH)) {
      await this.storage.removeMany(keys);
    }
  }
}
