import dayjs from 'dayjs';
import { sumBy } from 'lodash-es';
import type { LineRecords } from '../domain/backupFormat';
import { calculateDieLife } from '../domain/dieLife';
import { LIMITS } from '../domain/limits';
import { type Die, type Reading, SCHEMA_VERSION } from '../domain/records';
import { UserFacingError } from '../domain/UserFacingError';
import type { OutputFile } from '../types/PlatformAdapters';
import { processInBatches, type ProgressListener } from '../utils/batches';
import { getById } from '../utils/recordLists';
import { countUtf8Bytes } from '../utils/text';
import { KEYS_PER_BATCH } from './RecordRepository';

const RECORDS_PER_CHUNK = 2_000;
const DIE_PROGRESS_SHARE = 0.95;

interface BackupSource extends Omit<LineRecords, 'readingsByDieId'> {
  loadReadings: (dieIds: string[]) => Promise<Map<string, Reading[]>>;
}

/** Appends `items` to `chunks`, the text between a JSON array's brackets. */
function appendItems(chunks: string[], items: unknown[]): void {
  if (items.length > 0) {
    const separator = chunks.length > 0 ? ',' : '';
    chunks.push(separator + JSON.stringify(items).slice(1, -1));
  }
}

async function serializeItems(items: readonly unknown[]): Promise<string[]> {
  const chunks: string[] = [];
  await processInBatches(items, RECORDS_PER_CHUNK, (batch) =>
    appendItems(chunks, batch),
  );
  return chunks;
}

function wrapArrayProperty(name: string, chunks: string[]): string[] {
  return [`,"${name}":[`, ...chunks, ']'];
}

/** Builds the file in chunks, and holds only one batch of readings at a time. */
export async function buildBackupFile(
  source: BackupSource,
  now: Date,
  onProgress: ProgressListener,
): Promise<OutputFile> {
  const { settings, stations } = source;
  const dieChunks: string[] = [];
  const readingChunks: string[] = [];

  const serializeDies = async (dies: Die[]): Promise<void> => {
    const readingsByDieId = await source.loadReadings(dies.map(({ id }) => id));
    const exportedDies = dies.map((die) => {
      const { consumedEq, remaining, risk, window } = calculateDieLife({
        die,
        station: getById(stations, die.stationId),
        shifts: settings.shifts,
        readings: readingsByDieId.get(die.id) ?? [],
        now,
      });
      return { ...die, consumedEq, remaining, risk, window };
    });
    appendItems(dieChunks, exportedDies);
    appendItems(readingChunks, [...readingsByDieId.values()].flat());
  };
  await processInBatches(
    source.dies,
    KEYS_PER_BATCH,
    serializeDies,
    (fraction) => onProgress(fraction * DIE_PROGRESS_SHARE),
  );

  const chunks = [
    `{"schemaVersion":${SCHEMA_VERSION},"exportedAt":"${now.toISOString()}"`,
    ...wrapArrayProperty('stations', await serializeItems(stations)),
    ...wrapArrayProperty('dies', dieChunks),
    ...wrapArrayProperty('readings', readingChunks),
    ...wrapArrayProperty('changes', await serializeItems(source.changes)),
    ...wrapArrayProperty('notes', await serializeItems(source.notes)),
    `,"settings":${JSON.stringify(settings)}}`,
  ];
  if (sumBy(chunks, countUtf8Bytes) > LIMITS.backupBytes) {
    throw new UserFacingError(
      `The backup would pass the ${LIMITS.backupBytes / 1e6} MB that can be imported. Delete old retired dies first.`,
    );
  }
  onProgress(1);
  const name = `headroom-backup-${dayjs(now).format('YYYY-MM-DD-HHmm')}.json`;
  return { name, chunks };
}
