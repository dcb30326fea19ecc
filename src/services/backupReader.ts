import { get, mapValues, truncate } from 'lodash-es';
import type { z } from 'zod';
import {
  backupEnvelopeSchema,
  type ParsedBackup,
  UnreadableBackupError,
} from '../domain/backupFormat';
import { assertBackupIntegrity } from '../domain/backupIntegrity';
import { LIMITS } from '../domain/limits';
import {
  changeSchema,
  dieSchema,
  noteSchema,
  type Reading,
  readingSchema,
  SCHEMA_VERSION,
  stationSchema,
} from '../domain/records';
import type { PickedFile } from '../types/PlatformAdapters';
import { processInBatches, type ProgressListener } from '../utils/batches';
import { groupByKey } from '../utils/recordLists';
import { sortByKey } from '../utils/sorting';

const RECORDS_PER_BATCH = 2_000;
const MAX_DETAIL_LENGTH = 80;

function parseJson(text: string): unknown {
  // trim() also removes a byte-order mark.
  const json = text.trim();
  if (json === '') {
    throw new UnreadableBackupError('The file is empty.');
  }
  try {
    return JSON.parse(json);
  } catch (error) {
    const detail = truncate((error as SyntaxError).message, {
      length: MAX_DETAIL_LENGTH,
    });
    throw new UnreadableBackupError(
      `The file is not valid JSON. It may be damaged or cut short. (${detail})`,
    );
  }
}

function assertSupportedVersion(json: unknown): void {
  const version: unknown = get(json, 'schemaVersion');
  if (version === undefined) {
    throw new UnreadableBackupError(
      'The file is not a Headroom backup: it has no schemaVersion.',
    );
  }
  if (typeof version === 'number' && version > SCHEMA_VERSION) {
    throw new UnreadableBackupError(
      'It was made by a newer version of Headroom. Update the app first.',
    );
  }
}

/** Parses `input`, or throws an error that names `subject`, field and value. */
function parseOrRefuse<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  subject: string,
): Output {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const path = result.error.issues[0]?.path ?? [];
  if (path.length === 0) {
    throw new UnreadableBackupError(`${subject} is not a record.`);
  }
  const value: unknown = get(input, path);
  throw new UnreadableBackupError(
    value === undefined
      ? `${subject} has no ${path.join('.')}.`
      : `${subject} has an invalid or out-of-range ${path.join('.')}: ${truncate(JSON.stringify(value))}.`,
  );
}

async function parseRecords<Output>(
  schema: z.ZodType<Output>,
  inputs: unknown[],
  noun: string,
  onProgress?: ProgressListener,
): Promise<Output[]> {
  const records: Output[] = [];
  const parseBatch = (batch: unknown[]): void => {
    for (const input of batch) {
      const subject = `${noun} number ${records.length + 1}`;
      records.push(parseOrRefuse(schema, input, subject));
    }
  };
  await processInBatches(inputs, RECORDS_PER_BATCH, parseBatch, onProgress);
  return records;
}

function groupReadings(readings: Reading[]): Map<string, Reading[]> {
  const groups = groupByKey(readings, (reading) => reading.dieId);
  groups.forEach((group, dieId) => {
    groups.set(
      dieId,
      sortByKey(group, (reading) => reading.takenAt),
    );
  });
  return groups;
}

/** Validates all of `text`. Rejects with UnreadableBackupError. */
export async function parseBackup(
  text: string,
  onProgress?: ProgressListener,
): Promise<ParsedBackup> {
  const json = parseJson(text);
  assertSupportedVersion(json);
  const file = parseOrRefuse(backupEnvelopeSchema, json, 'The file');

  const collections = {
    stations: await parseRecords(stationSchema, file.stations, 'Station'),
    dies: await parseRecords(dieSchema, file.dies, 'Die'),
    changes: await parseRecords(changeSchema, file.changes, 'Change'),
    notes: await parseRecords(noteSchema, file.notes, 'Note'),
  };
  const readings = await parseRecords(
    readingSchema,
    file.readings,
    'Reading',
    onProgress,
  );
  const records = {
    ...collections,
    settings: file.settings,
    readingsByDieId: groupReadings(readings),
  };
  assertBackupIntegrity(records);

  return {
    exportedAt: file.exportedAt,
    counts: mapValues({ ...collections, readings }, (list) => list.length),
    records,
  };
}

/** Returns the text of `file` and releases it. Rejects with UnreadableBackupError. */
export async function readBackupText(file: PickedFile): Promise<string> {
  try {
    if (file.sizeBytes > LIMITS.backupBytes) {
      throw new UnreadableBackupError(
        `The file is larger than the limit of ${LIMITS.backupBytes / 1e6} MB.`,
      );
    }
    return await file.readText().catch(() => {
      throw new UnreadableBackupError(
        'The file could not be read as UTF-8 text.',
      );
    });
  } finally {
    await file.release();
  }
}
