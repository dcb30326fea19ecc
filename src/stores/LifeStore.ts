import {
  compareShallow,
  computed,
  computedStruct,
  type IComputedValue,
  makeObservable,
} from 'mobx';
import {
  calculateDieLife,
  type DieLifeInput,
  type DieSnapshot,
} from '../domain/dieLife';
import { sortByUrgency } from '../domain/dieOrder';
import { calculateLineStatus, type LineStatus } from '../domain/lineStatus';
import {
  type CounterEntry,
  previewReading,
  type ReadingPreview,
} from '../domain/readingRules';
import type { Die } from '../domain/records';
import { getById } from '../utils/recordLists';
import type { ClockStore } from './ClockStore';
import type { RecordStore } from './RecordStore';

function areSnapshotsEqual(first: DieSnapshot, second: DieSnapshot): boolean {
  return (
    first.station === second.station &&
    first.readings === second.readings &&
    compareShallow(first.life, second.life)
  );
}

/** The live remaining life of the active dies. */
export class LifeStore {
  /** One computed value per die: a reading recalculates only its own die. */
  private readonly snapshotByDie = new WeakMap<
    Die,
    IComputedValue<DieSnapshot>
  >();

  constructor(
    private readonly records: RecordStore,
    private readonly clock: ClockStore,
  ) {
    makeObservable(this, {
      snapshots: computed({ equals: compareShallow }),
      lineStatus: computedStruct,
    });
  }

  /** Most urgent first. */
  get snapshots(): DieSnapshot[] {
    return sortByUrgency(
      this.records.activeDies.map((die) => this.getCachedSnapshot(die)),
    );
  }

  get lineStatus(): LineStatus {
    return calculateLineStatus(this.snapshots.map(({ life }) => life));
  }

  /** Throws unless `dieId` is the id of an active die. */
  getSnapshot(dieId: string): DieSnapshot {
    return this.getCachedSnapshot(getById(this.records.activeDies, dieId));
  }

  /** A null `time` means now. */
  previewReading(
    snapshot: DieSnapshot,
    entry: CounterEntry,
    time: Date | null,
  ): ReadingPreview | null {
    const input = { ...snapshot, ...this.getCalendarInput() };
    const change = this.records.history.findInstallingChange(snapshot.die.id);
    return previewReading(input, entry, time ?? input.now, change);
  }

  private getCalendarInput(): Pick<DieLifeInput, 'shifts' | 'now'> {
    return { shifts: this.records.settings.shifts, now: this.clock.getNow() };
  }

  private getCachedSnapshot(die: Die): DieSnapshot {
    let snapshot = this.snapshotByDie.get(die);
    if (!snapshot) {
      snapshot = computed(() => this.calculateSnapshot(die), {
        equals: areSnapshotsEqual,
      });
      this.snapshotByDie.set(die, snapshot);
    }
    return snapshot.get();
  }

  private calculateSnapshot(die: Die): DieSnapshot {
    const dieRecords = {
      die,
      station: getById(this.records.stations, die.stationId),
      readings: this.records.getReadings(die.id),
    };
    const life = calculateDieLife({
      ...dieRecords,
      ...this.getCalendarInput(),
    });
    return { ...dieRecords, life };
  }
}
