// The stored documents. See docs/storage-and-backup.md.
import { z } from 'zod';
import type { MonthMap } from '../domain/monthlyRecords';
import { preferencesSchema } from '../domain/preferences';
import {
  activeDieSchema,
  type Change,
  changeSchema,
  DEFAULT_SETTINGS,
  type Die,
  type FloorNote,
  type LineSettings,
  noteSchema,
  type Reading,
  readingSchema,
  type RetiredDie,
  SCHEMA_VERSION,
  settingsSchema,
  type Station,
  stationSchema,
  storedRetiredDieSchema,
} from '../domain/records';
import { UserFacingError } from '../domain/UserFacingError';
import { countUtf8Bytes } from '../utils/text';

export const MANIFEST_KEY = 'manifest';
export const PREFERENCES_KEY = 'preferences';
export const RECENT_NOTE_COUNT = 100;
// Android cannot read back a value above 2 MB.
const MAX_DOCUMENT_BYTES = 1.5 * 1024 * 1024;

export const CORE_COLLECTIONS = [
  'settings',
  'stations',
  'activeDies',
  'recentNotes',
] as const;

/** In load order: the index of a retired die needs the die's changes. */
export const HISTORY_COLLECTIONS = ['changes', 'retiredDies', 'notes'] as const;

/** The collections that are loaded at start, one document each. */
export interface CoreRecords {
  settings: LineSettings;
  stations: readonly Station[];
  activeDies: readonly Die[];
  /** A copy of the newest RECENT_NOTE_COUNT notes, newest first. */
  recentNotes: readonly FloorNote[];
}

/** The new content of each document that an action changes. */
export interface RecordUpdate extends Partial<CoreRecords> {
  readings?: ReadonlyMap<string, readonly Reading[]>;
  retiredDies?: MonthMap<RetiredDie>;
  changes?: MonthMap<Change>;
  notes?: MonthMap<FloorNote>;
  /** The die whose readings document is unreferenced after the write. */
  deletedDieId?: string;
}

export const EMPTY_CORE_RECORDS: CoreRecords = {
  settings: DEFAULT_SETTINGS,
  stations: [],
  activeDies: [],
  recentNotes: [],
};

const manifestSchema = z.object({
  generation: z.string().min(1),
  months: z.record(z.enum(HISTORY_COLLECTIONS), z.array(z.string())),
});

export type Manifest = z.infer<typeof manifestSchema>;

export class DocumentTooLargeError extends UserFacingError {}

/** The returned parser throws for a missing or invalid document. */
function createParser<Data>(
  dataSchema: z.ZodType<Data>,
): (text: string | null | undefined) => Data {
  const documentSchema = z.object({
    schemaVersion: z.literal(SCHEMA_VERSION),
    data: dataSchema,
  });
  return (text) => documentSchema.parse(JSON.parse(text ?? 'null')).data;
}

export const documentParsers = {
  manifest: createParser(manifestSchema),
  preferences: createParser(preferencesSchema),
  settings: createParser(settingsSchema),
  stations: createParser(z.array(stationSchema)),
  activeDies: createParser(z.array(activeDieSchema)),
  readings: createParser(z.array(readingSchema)),
  retiredDies: createParser(z.array(storedRetiredDieSchema)),
  changes: createParser(z.array(changeSchema)),
  notes: createParser(z.array(noteSchema)),
};

export function serializeDocument(data: unknown): string {
  const text = JSON.stringify({ schemaVersion: SCHEMA_VERSION, data });
  if (countUtf8Bytes(text) > MAX_DOCUMENT_BYTES) {
    throw new DocumentTooLargeError(
      'One month has more records than this device can store.',
    );
  }
  return text;
}

export function createManifest(generation: string): Manifest {
  return { generation, months: { changes: [], retiredDies: [], notes: [] } };
}

export function getDocumentKey(manifest: Manifest, ...path: string[]): string {
  return [manifest.generation, ...path].join('/');
}
