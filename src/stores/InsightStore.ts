import { action, computed, makeObservable, observableRef } from 'mobx';
import {
  calculateInsight,
  getPeriodStart,
  type Insight,
  type PeriodDays,
} from '../domain/insight';
import {
  getMonth,
  listNewestFirst,
  listOldestFirst,
} from '../domain/monthlyRecords';
import type { Change } from '../domain/records';
import type { ClockStore } from './ClockStore';
import type { DieStore } from './DieStore';
import type { RecordStore } from './RecordStore';
import type { StationStore } from './StationStore';

export class InsightStore {
  periodDays: PeriodDays = 30;

  constructor(
    private readonly records: RecordStore,
    private readonly clock: ClockStore,
    private readonly dies: DieStore,
    private readonly stations: StationStore,
  ) {
    makeObservable(this, {
      periodDays: observableRef,
      latestChange: computed,
      report: computed,
      setPeriodDays: action,
    });
  }

  get latestChange(): Change | undefined {
    return listNewestFirst(this.records.history.changes, 1)[0];
  }

  /** Reads only the months of the period, so older records cost nothing. */
  get report(): Insight {
    const now = this.clock.getNow();
    const firstMonth = getMonth(getPeriodStart(this.periodDays, now));
    return calculateInsight({
      changes: listOldestFirst(this.records.history.changes, firstMonth),
      stations: this.stations.sortedStations,
      findDie: (dieId) => this.dies.findDie(dieId),
      periodDays: this.periodDays,
      now,
    });
  }

  setPeriodDays(periodDays: PeriodDays): void {
    this.periodDays = periodDays;
  }
}
