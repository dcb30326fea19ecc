// Converts an update to the documents that store it.
import { union } from 'lodash-es';
import type { LineRecords } from '../domain/backupFormat';
import { buildRetiredDie } from '../domain/dieLifecycle';
import { listNewestFirst, partitionByMonth } from '../domain/monthlyRecords';
import type { Die, Reading } from '../domain/records';
import {
  CORE_COLLECTIONS,
  getDocumentKey,
  HISTORY_COLLECTIONS,
  type Manifest,
  RECENT_NOTE_COUNT,
  type RecordUpdate,
  serializeDocument,
} from './storageFormat';

type DocumentWrite = [key: string, data: unknown];

export function listDocumentWrites(
  manifest: Manifest,
  update: RecordUpdate,
): DocumentWrite[] {
  const writes: DocumentWrite[] = [];
  for (const collection of CORE_COLLECTIONS) {
    if (update[collection]) {
      writes.push([getDocumentKey(manifest, collection), update[collection]]);
    }
  }
  for (const collection of ['readings', ...HISTORY_COLLECTIONS] as const) {
    for (const [partition, data] of update[collection] ?? []) {
      writes.push([getDocumentKey(manifest, collection, partition), data]);
    }
  }
  return writes;
}

export function serializeWrites(
  writes: DocumentWrite[],
): Record<string, string> {
  return Object.fromEntries(
    writes.map(([key, data]) => [key, serializeDocument(data)]),
  );
}

/** Returns `manifest` itself unless `update` writes history. */
export function addUpdatedMonths(
  manifest: Manifest,
  update: RecordUpdate,
): Manifest {
  let result = manifest;
  for (const collection of HISTORY_COLLECTIONS) {
    const updatedMonths = update[collection];
    if (updatedMonths) {
      const months = union(result.months[collection], [
        ...updatedMonths.keys(),
      ]);
      result = {
        ...result,
        months: { ...result.months, [collection]: months.sort() },
      };
    }
  }
  return result;
}

/** Returns the update that writes every document of `records`. */
export function buildFullUpdate(records: LineRecords): RecordUpdate {
  const getReadings = (die: Die): readonly Reading[] =>
    records.readingsByDieId.get(die.id) ?? [];
  const retiredDies = records.dies
    .filter((die) => die.status === 'retired')
    .map((die) => buildRetiredDie(die, getReadings(die), die.retiredAt));
  const notes = partitionByMonth(records.notes);

  return {
    settings: records.settings,
    stations: records.stations,
    activeDies: records.dies.filter((die) => die.status === 'active'),
    recentNotes: listNewestFirst(notes, RECENT_NOTE_COUNT),
    readings: new Map(records.dies.map((die) => [die.id, getReadings(die)])),
    retiredDies: partitionByMonth(retiredDies),
    changes: partitionByMonth(records.changes),
    notes,
  };
}
