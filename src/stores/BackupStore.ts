import { noop, sumBy } from 'lodash-es';
import {
  type ParsedBackup,
  type RecordCounts,
  UnreadableBackupError,
} from '../domain/backupFormat';
import { omitStoredTotals } from '../domain/dieLifecycle';
import { listOldestFirst } from '../domain/monthlyRecords';
import { DEFAULT_PREFERENCES } from '../domain/preferences';
import type { Reading } from '../domain/records';
import { UserFacingError } from '../domain/UserFacingError';
import { parseBackup, readBackupText } from '../services/backupReader';
import { buildBackupFile } from '../services/backupWriter';
import { buildFullUpdate } from '../services/documentWrites';
import { UnreadableReadingsError } from '../services/RecordRepository';
import { DocumentTooLargeError } from '../services/storageFormat';
import type {
  BackupFiles,
  ExportOutcome,
  OutputFile,
} from '../types/PlatformAdapters';
import { type ProgressListener, yieldToEventLoop } from '../utils/batches';
import type { ClockStore } from './ClockStore';
import type { PreferenceStore } from './PreferenceStore';
import type { RecordStore } from './RecordStore';

export type ExportMethod = 'shareFile' | 'saveFile';

/** Exports, imports and erases all records. */
export class BackupStore {
  constructor(
    private readonly records: RecordStore,
    private readonly clock: ClockStore,
    private readonly preferences: PreferenceStore,
    private readonly files: BackupFiles,
  ) {}

  /** Resolves to null when some stored records are unreadable. */
  async countRecords(): Promise<RecordCounts | null> {
    if (this.records.status === 'ready') {
      await this.records.loadHistory();
    }
    const { historyStatus, stations, activeDies, history } = this.records;
    if (historyStatus !== 'ready') {
      return null;
    }
    const dies = activeDies.concat(listOldestFirst(history.retiredDies));
    return {
      stations: stations.length,
      dies: dies.length,
      readings: sumBy(dies, (die) => this.records.countReadings(die.id)),
      changes: listOldestFirst(history.changes).length,
      notes: listOldestFirst(history.notes).length,
    };
  }

  async exportRecords(
    method: ExportMethod,
    onProgress: ProgressListener = noop,
  ): Promise<ExportOutcome> {
    await this.records.requireHistory();
    const now = this.clock.getNow();
    const file = await this.records.runExclusive(() =>
      this.buildFile(now, onProgress),
    );
    const outcome = await this.files[method](file);
    if (outcome === 'completed') {
      // The file is delivered even when its date cannot be stored.
      await this.preferences
        .savePreferences({ lastExportAt: now.toISOString() })
        .catch(noop);
    }
    return outcome;
  }

  /** Validates a file that the user picks. Resolves to null on cancel. */
  async pickBackup(
    onProgress: ProgressListener = noop,
  ): Promise<ParsedBackup | null> {
    const file = await this.files.pickFile().catch(() => {
      throw new UnreadableBackupError('The file could not be opened.');
    });
    if (!file) {
      return null;
    }
    onProgress(0);
    await yieldToEventLoop();
    return parseBackup(await readBackupText(file), onProgress);
  }

  async restoreBackup(
    backup: ParsedBackup,
    onProgress: ProgressListener = noop,
  ): Promise<void> {
    try {
      await this.records.replaceAll(
        buildFullUpdate(backup.records),
        onProgress,
      );
    } catch (error) {
      throw error instanceof DocumentTooLargeError
        ? new UnreadableBackupError(error.message)
        : error;
    }
  }

  async eraseAll(): Promise<void> {
    await this.records.eraseAll();
    this.preferences.setValues(DEFAULT_PREFERENCES);
    // If this fails, the system evicts the file from the cache directory.
    await this.files.deleteCachedExport().catch(noop);
  }

  private async loadReadings(
    dieIds: string[],
  ): Promise<Map<string, Reading[]>> {
    try {
      return await this.records.loadReadings(dieIds);
    } catch (error) {
      const die =
        error instanceof UnreadableReadingsError &&
        this.records.history.findRetiredDie(error.dieId);
      throw die
        ? new UserFacingError(
            `The readings of the retired die ${die.code} are damaged. Delete that die to export the rest.`,
          )
        : error;
    }
  }

  private buildFile(
    now: Date,
    onProgress: ProgressListener,
  ): Promise<OutputFile> {
    const { settings, stations, activeDies, history } = this.records;
    const retiredDies = listOldestFirst(history.retiredDies);
    return buildBackupFile(
      {
        settings,
        stations,
        dies: retiredDies.map(omitStoredTotals).concat(activeDies),
        changes: listOldestFirst(history.changes),
        notes: listOldestFirst(history.notes),
        loadReadings: (dieIds) => this.loadReadings(dieIds),
      },
      now,
      onProgress,
    );
  }
}
