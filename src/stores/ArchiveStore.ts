import { sumBy, xor } from 'lodash-es';
import { action, computed, makeObservable, observableRef } from 'mobx';
import {
  type ArchiveEntry,
  type ArchiveOrder,
  createActiveEntry,
  type DieState,
  mergeActiveEntries,
  sortRetiredEntries,
} from '../domain/archiveEntries';
import {
  type ArchiveMatches,
  filterByState,
  searchArchive,
} from '../domain/archiveFilter';
import type { DieSnapshot } from '../domain/dieLife';
import { listNewestFirst } from '../domain/monthlyRecords';
import type { Station } from '../domain/records';
import type { LifeStore } from './LifeStore';
import type { RecordStore } from './RecordStore';

/**
 * The Archive's filters and result. Sorting, searching and filtering by state
 * are separate computed values, so each input repeats only the later stages.
 */
export class ArchiveStore {
  searchText = '';
  selectedStates: readonly DieState[] = [];
  stationId: string | null = null;
  order: ArchiveOrder = 'risk';

  /** Keeps the entries of unchanged dies identical, so their rows skip rendering. */
  private readonly entryBySnapshot = new WeakMap<DieSnapshot, ArchiveEntry>();

  constructor(
    private readonly records: RecordStore,
    private readonly life: LifeStore,
  ) {
    makeObservable<this, 'sortedRetiredEntries' | 'sortedEntries'>(this, {
      searchText: observableRef,
      selectedStates: observableRef,
      stationId: observableRef,
      order: observableRef,
      // The sorted history stays cached while another tab is in front.
      sortedRetiredEntries: computed({ keepAlive: true }),
      sortedEntries: computed,
      selectedStation: computed,
      matches: computed,
      visibleEntries: computed,
      setSearchText: action,
      setStationId: action,
      setOrder: action,
      toggleState: action,
      resetFilters: action,
    });
  }

  private get sortedRetiredEntries(): readonly ArchiveEntry[] {
    const entries = listNewestFirst(this.records.history.archiveEntries);
    return sortRetiredEntries(entries, this.order);
  }

  private get sortedEntries(): ArchiveEntry[] {
    return mergeActiveEntries(
      this.life.snapshots.map((snapshot) => this.getActiveEntry(snapshot)),
      this.sortedRetiredEntries,
      this.order,
    );
  }

  get activeCount(): number {
    return this.records.activeDies.length;
  }

  get retiredCount(): number {
    const months = [...this.records.history.retiredDies.values()];
    return sumBy(months, (dies) => dies.length);
  }

  get totalCount(): number {
    return this.activeCount + this.retiredCount;
  }

  /** Undefined for all stations, also when the chosen one no longer exists. */
  get selectedStation(): Station | undefined {
    return this.records.stations.find(({ id }) => id === this.stationId);
  }

  get isFiltered(): boolean {
    return (
      this.searchText !== '' ||
      this.selectedStates.length > 0 ||
      this.selectedStation !== undefined
    );
  }

  /** The dies of every state that match the search text and the station. */
  get matches(): ArchiveMatches {
    return this.searchStation(this.selectedStation?.id ?? null);
  }

  get visibleEntries(): ArchiveEntry[] {
    return filterByState(this.matches.entries, this.selectedStates);
  }

  /** A null `stationId` searches every station. */
  searchStation(stationId: string | null): ArchiveMatches {
    return searchArchive(this.sortedEntries, this.records.stations, {
      searchText: this.searchText,
      stationId,
    });
  }

  setSearchText(searchText: string): void {
    this.searchText = searchText;
  }

  setStationId(stationId: string | null): void {
    this.stationId = stationId;
  }

  setOrder(order: ArchiveOrder): void {
    this.order = order;
  }

  toggleState(state: DieState): void {
    this.selectedStates = xor(this.selectedStates, [state]);
  }

  /** Clears every filter except the given `overrides`. The order stays. */
  resetFilters(
    overrides: { states?: readonly DieState[]; searchText?: string } = {},
  ): void {
    this.searchText = overrides.searchText ?? '';
    this.selectedStates = overrides.states ?? [];
    this.stationId = null;
  }

  private getActiveEntry(snapshot: DieSnapshot): ArchiveEntry {
    const entry =
      this.entryBySnapshot.get(snapshot) ?? createActiveEntry(snapshot);
    this.entryBySnapshot.set(snapshot, entry);
    return entry;
  }
}
