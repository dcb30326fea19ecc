import { z } from 'zod';
import {
  type Change,
  type Die,
  type FloorNote,
  type LineSettings,
  type Reading,
  SCHEMA_VERSION,
  settingsSchema,
  type Station,
} from './records';
import { timestampSchema } from './timestampSchema';
import { UserFacingError } from './UserFacingError';

/** The message is the cause that is shown under "Backup not readable". */
export class UnreadableBackupError extends UserFacingError {}

/** The top level of a backup. Its records are validated separately, in batches. */
export const backupEnvelopeSchema = z.object({
  schemaVersion: z.literal(SCHEMA_VERSION),
  exportedAt: timestampSchema,
  stations: z.array(z.unknown()),
  dies: z.array(z.unknown()),
  readings: z.array(z.unknown()),
  changes: z.array(z.unknown()),
  notes: z.array(z.unknown()),
  settings: settingsSchema,
});

export interface LineRecords {
  settings: LineSettings;
  stations: readonly Station[];
  dies: readonly Die[];
  /** Each die's readings, oldest first. A die without readings may be absent. */
  readingsByDieId: ReadonlyMap<string, readonly Reading[]>;
  changes: readonly Change[];
  notes: readonly FloorNote[];
}

export type RecordCounts = Record<
  'stations' | 'dies' | 'readings' | 'changes' | 'notes',
  number
>;

export interface ParsedBackup {
  exportedAt: string;
  counts: RecordCounts;
  records: LineRecords;
}
