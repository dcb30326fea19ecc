import { createAtom } from 'mobx';
import {
  type ArchiveEntry,
  createRetiredEntry,
} from '../domain/archiveEntries';
import { findReplacingChange } from '../domain/dieLifecycle';
import type { MonthMap } from '../domain/monthlyRecords';
import type { Change, FloorNote, RetiredDie } from '../domain/records';
import type { RecordUpdate } from '../services/storageFormat';
import { excludeById, listMissing } from '../utils/recordLists';
import { sortByKey } from '../utils/sorting';

/**
 * Holds retired dies, changes and notes with their lookup tables. These are
 * plain maps behind two atoms, because observing each record is too slow for
 * years of history. An update costs only as much as the months that it writes.
 */
export class HistoryIndex {
  private readonly dieAtom = createAtom('retired dies and changes');
  private readonly noteAtom = createAtom('notes');
  private readonly retiredDiesByMonth = new Map<
    string,
    readonly RetiredDie[]
  >();
  private readonly changesByMonth = new Map<string, readonly Change[]>();
  private readonly notesByMonth = new Map<string, readonly FloorNote[]>();
  private readonly archiveEntriesByMonth = new Map<string, ArchiveEntry[]>();
  private readonly retiredDieById = new Map<string, RetiredDie>();
  private readonly changesByDieId = new Map<string, Change[]>();
  private readonly changeByNewDieId = new Map<string | null, Change>();

  get retiredDies(): MonthMap<RetiredDie> {
    this.dieAtom.reportObserved();
    return this.retiredDiesByMonth;
  }

  get archiveEntries(): MonthMap<ArchiveEntry> {
    this.dieAtom.reportObserved();
    return this.archiveEntriesByMonth;
  }

  get changes(): MonthMap<Change> {
    this.dieAtom.reportObserved();
    return this.changesByMonth;
  }

  get notes(): MonthMap<FloorNote> {
    this.noteAtom.reportObserved();
    return this.notesByMonth;
  }

  findRetiredDie(dieId: string): RetiredDie | undefined {
    this.dieAtom.reportObserved();
    return this.retiredDieById.get(dieId);
  }

  /** Returns the changes of the die `dieId`, oldest first. */
  listChanges(dieId: string): readonly Change[] {
    this.dieAtom.reportObserved();
    return this.changesByDieId.get(dieId) ?? [];
  }

  findInstallingChange(dieId: string): Change | undefined {
    this.dieAtom.reportObserved();
    return this.changeByNewDieId.get(dieId);
  }

  applyUpdate({ changes, retiredDies, notes }: RecordUpdate): void {
    changes?.forEach((records, month) => this.setChanges(month, records));
    retiredDies?.forEach((records, month) =>
      this.setRetiredDies(month, records),
    );
    notes?.forEach((records, month) => this.notesByMonth.set(month, records));
    if (changes || retiredDies) {
      this.dieAtom.reportChanged();
    }
    if (notes) {
      this.noteAtom.reportChanged();
    }
  }

  private setChanges(month: string, changes: readonly Change[]): void {
    const earlierChanges = this.changesByMonth.get(month) ?? [];
    for (const { id, dieId, newDieId } of listMissing(
      earlierChanges,
      changes,
    )) {
      this.changesByDieId.set(dieId, excludeById(this.listChanges(dieId), id));
      this.changeByNewDieId.delete(newDieId);
    }
    for (const change of listMissing(changes, earlierChanges)) {
      const dieChanges = [...this.listChanges(change.dieId), change];
      this.changesByDieId.set(
        change.dieId,
        sortByKey(dieChanges, ({ changedAt }) => changedAt),
      );
      this.changeByNewDieId.set(change.newDieId, change);
    }
    this.changesByMonth.set(month, changes);
  }

  private setRetiredDies(month: string, dies: readonly RetiredDie[]): void {
    const earlierEntries = this.archiveEntriesByMonth.get(month) ?? [];
    const entryByDie = new Map(
      earlierEntries.map((entry) => [entry.die, entry]),
    );
    const entries = dies.map(
      (die) =>
        entryByDie.get(die) ??
        createRetiredEntry(die, findReplacingChange(this.listChanges(die.id))),
    );

    earlierEntries.forEach(({ die }) => this.retiredDieById.delete(die.id));
    dies.forEach((die) => this.retiredDieById.set(die.id, die));
    this.retiredDiesByMonth.set(month, dies);
    this.archiveEntriesByMonth.set(month, entries);
  }
}
