import { noop } from 'lodash-es';
import {
  makeObservable,
  observableRef,
  observableShallow,
  runInAction,
} from 'mobx';
import type {
  Die,
  FloorNote,
  LineSettings,
  Reading,
  Station,
} from '../domain/records';
import { UserFacingError } from '../domain/UserFacingError';
import {
  assertStationsExist,
  type RecordRepository,
} from '../services/RecordRepository';
import {
  EMPTY_CORE_RECORDS,
  type RecordUpdate,
} from '../services/storageFormat';
import type { ProgressListener } from '../utils/batches';
import { logFailure } from '../utils/logFailure';
import { HistoryIndex } from './HistoryIndex';

export type LoadStatus = 'loading' | 'ready' | 'failed';

type UpdateBuilder = () => RecordUpdate | Promise<RecordUpdate>;

/**
 * The in-memory copy of the stored records, and the only path that writes them.
 * Transactions run one at a time, and memory changes after the write resolves.
 */
export class RecordStore {
  status: LoadStatus = 'loading';
  historyStatus: LoadStatus = 'loading';
  settings: LineSettings = EMPTY_CORE_RECORDS.settings;
  stations: readonly Station[] = [];
  activeDies: readonly Die[] = [];
  recentNotes: readonly FloorNote[] = [];
  /** The readings of the active dies only. */
  readingsByDieId = new Map<string, readonly Reading[]>();
  /** Empty until `historyStatus` is 'ready'. */
  history = new HistoryIndex();

  private historyLoaded: Promise<void> | null = null;
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly repository: RecordRepository) {
    makeObservable(this, {
      status: observableRef,
      historyStatus: observableRef,
      settings: observableRef,
      stations: observableRef,
      activeDies: observableRef,
      recentNotes: observableRef,
      readingsByDieId: observableShallow,
      history: observableRef,
    });
  }

  /** Never rejects: the outcome is in `status`. */
  async loadCore(): Promise<void> {
    const core = await this.runExclusive(() =>
      this.repository.loadCore(),
    ).catch((error) => logFailure('loadCore', error));
    runInAction(() => {
      this.applyUpdate(core ?? {});
      this.status = core ? 'ready' : 'failed';
    });
  }

  /** Loads once, or again after a failure. The outcome is in `historyStatus`. */
  loadHistory(): Promise<void> {
    if (this.historyLoaded === null || this.historyStatus === 'failed') {
      this.historyLoaded = this.readHistory();
    }
    return this.historyLoaded;
  }

  async requireHistory(): Promise<void> {
    await this.loadHistory();
    if (this.historyStatus !== 'ready') {
      throw new UserFacingError(
        'The history could not be read, so nothing was changed.',
      );
    }
  }

  /** Returns the readings of the active die `dieId`, oldest first. */
  getReadings(dieId: string): readonly Reading[] {
    const readings = this.readingsByDieId.get(dieId);
    if (!readings) {
      throw new RangeError(`No active die has the id ${dieId}`);
    }
    return readings;
  }

  /** Returns 0 for a `dieId` that no active or retired die has. */
  countReadings(dieId: string): number {
    return (
      this.history.findRetiredDie(dieId)?.readingCount ??
      this.readingsByDieId.get(dieId)?.length ??
      0
    );
  }

  loadReadings(dieIds: string[]): Promise<Map<string, Reading[]>> {
    return this.repository.loadReadings(dieIds);
  }

  /** Runs `task` after every earlier task, and before every later one. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(task);
    this.queue = result.catch(noop);
    return result;
  }

  /** `buildUpdate` runs in the queue, so it sees the latest records. */
  runTransaction(buildUpdate: UpdateBuilder): Promise<void> {
    return this.runExclusive(async () => {
      const update = await buildUpdate();
      const { activeDies = this.activeDies, stations = this.stations } = update;
      assertStationsExist({ activeDies, stations });
      await this.repository.commitUpdate(update);
      runInAction(() => this.applyUpdate(update));
    });
  }

  /** Waits for history outside the queue, so that readings are not delayed. */
  async runHistoryTransaction(buildUpdate: UpdateBuilder): Promise<void> {
    await this.requireHistory();
    await this.runTransaction(buildUpdate);
  }

  replaceAll(
    update: RecordUpdate,
    onProgress: ProgressListener,
  ): Promise<void> {
    return this.resetRecords(update, () =>
      this.repository.replaceAll(update, onProgress),
    );
  }

  eraseAll(): Promise<void> {
    return this.resetRecords(EMPTY_CORE_RECORDS, () =>
      this.repository.eraseAll(),
    );
  }

  private async readHistory(): Promise<void> {
    runInAction(() => {
      this.historyStatus = 'loading';
    });
    const history = new HistoryIndex();
    try {
      await this.repository.loadHistory((update) =>
        history.applyUpdate(update),
      );
      runInAction(() => {
        this.history = history;
        this.historyStatus = 'ready';
      });
    } catch (error) {
      logFailure('loadHistory', error);
      runInAction(() => {
        this.historyStatus = 'failed';
      });
    }
  }

  private resetRecords(
    update: RecordUpdate,
    writeStorage: () => Promise<void>,
  ): Promise<void> {
    return this.runExclusive(async () => {
      // A load that finished later would publish the replaced history.
      await this.historyLoaded;
      await writeStorage();
      this.historyLoaded = Promise.resolve();
      runInAction(() => {
        this.history = new HistoryIndex();
        this.applyUpdate(update);
        this.status = 'ready';
        this.historyStatus = 'ready';
      });
    });
  }

  private applyUpdate(update: RecordUpdate): void {
    this.settings = update.settings ?? this.settings;
    this.stations = update.stations ?? this.stations;
    this.activeDies = update.activeDies ?? this.activeDies;
    this.recentNotes = update.recentNotes ?? this.recentNotes;
    this.history.applyUpdate(update);

    const activeIds = new Set(this.activeDies.map((die) => die.id));
    update.readings?.forEach((readings, dieId) => {
      if (activeIds.has(dieId)) {
        this.readingsByDieId.set(dieId, readings);
      }
    });
    for (const dieId of [...this.readingsByDieId.keys()]) {
      if (!activeIds.has(dieId)) {
        this.readingsByDieId.delete(dieId);
      }
    }
  }
}
