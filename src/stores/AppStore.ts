import { RecordRepository } from '../services/RecordRepository';
import type { PlatformAdapters } from '../types/PlatformAdapters';
import { ArchiveStore } from './ArchiveStore';
import { BackupStore } from './BackupStore';
import { ChangeStore } from './ChangeStore';
import { ClockStore } from './ClockStore';
import { DieStore } from './DieStore';
import { FeedbackStore } from './FeedbackStore';
import { FloorNoteStore } from './FloorNoteStore';
import { InsightStore } from './InsightStore';
import { LifeStore } from './LifeStore';
import { PreferenceStore } from './PreferenceStore';
import { ReadingStore } from './ReadingStore';
import { RecordStore } from './RecordStore';
import { ShiftStore } from './ShiftStore';
import { StationStore } from './StationStore';

type StoreAdapters = Omit<PlatformAdapters, 'DateTimePicker' | 'hideSplash'>;

/** The root that creates and connects every store. */
export class AppStore {
  readonly feedback = new FeedbackStore();
  readonly clock: ClockStore;
  readonly records: RecordStore;
  readonly preferences: PreferenceStore;
  readonly shifts: ShiftStore;
  readonly life: LifeStore;
  readonly stations: StationStore;
  readonly dies: DieStore;
  readonly readings: ReadingStore;
  readonly changes: ChangeStore;
  readonly notes: FloorNoteStore;
  readonly archive: ArchiveStore;
  readonly insight: InsightStore;
  readonly backup: BackupStore;

  constructor(adapters: StoreAdapters) {
    const { storage, createId, backupFiles } = adapters;
    const clock = new ClockStore(adapters.clock);
    const records = new RecordStore(new RecordRepository(storage, createId));

    this.clock = clock;
    this.records = records;
    this.preferences = new PreferenceStore(records, storage);
    this.shifts = new ShiftStore(records, clock);
    this.life = new LifeStore(records, clock);
    this.stations = new StationStore(records, clock, createId);
    this.dies = new DieStore(records, clock, createId);
    this.readings = new ReadingStore(records, clock, createId);
    this.changes = new ChangeStore(records, clock, createId);
    this.notes = new FloorNoteStore(records, clock, createId, this.shifts);
    this.archive = new ArchiveStore(records, this.life);
    this.insight = new InsightStore(records, clock, this.dies, this.stations);
    this.backup = new BackupStore(
      records,
      clock,
      this.preferences,
      backupFiles,
    );
  }

  /** Loads what Pulse needs. The outcome is in `records.status`. */
  async loadStartupData(): Promise<void> {
    await this.preferences.loadPreferences();
    await this.records.loadCore();
  }
}
