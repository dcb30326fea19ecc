import { computed, makeObservable } from 'mobx';
import type { StationFields, StationRate } from '../domain/forms/stationForm';
import { LIMITS } from '../domain/limits';
import { listOldestFirst } from '../domain/monthlyRecords';
import type { Die, Station } from '../domain/records';
import { createNaturalSortKey } from '../domain/textKeys';
import { findStationNameConflict } from '../domain/uniqueness';
import { assertNoConflict, UserFacingError } from '../domain/UserFacingError';
import { formatCount } from '../utils/numberFormat';
import { excludeById, groupByKey, updateById } from '../utils/recordLists';
import { sortByKey } from '../utils/sorting';
import type { ClockStore } from './ClockStore';
import type { RecordStore } from './RecordStore';

export type RateScope = 'newStations' | 'allStations';

/** The stations, and the default rate that prefills new ones. */
export class StationStore {
  constructor(
    private readonly records: RecordStore,
    private readonly clock: ClockStore,
    private readonly createId: () => string,
  ) {
    makeObservable<this, 'diesByStationId'>(this, {
      sortedStations: computed,
      diesByStationId: computed,
    });
  }

  get sortedStations(): Station[] {
    return sortByKey(this.records.stations, ({ name }) =>
      createNaturalSortKey(name),
    );
  }

  get defaultRate(): StationRate {
    const { settings } = this.records;
    return {
      strokesPerMin: settings.defaultStrokesPerMin,
      utilisationPct: settings.defaultUtilisationPct,
    };
  }

  private get diesByStationId(): Map<string, Die[]> {
    const { activeDies, history } = this.records;
    const dies = activeDies.concat(listOldestFirst(history.retiredDies));
    return groupByKey(dies, (die) => die.stationId);
  }

  findStation(stationId: string | null | undefined): Station | undefined {
    return this.records.stations.find((station) => station.id === stationId);
  }

  /** Counts active and retired dies. */
  countDies(stationId: string): number {
    return this.diesByStationId.get(stationId)?.length ?? 0;
  }

  /** Returns the reason why the station cannot be deleted, if any. */
  findDeleteConflict(stationId: string): string | undefined {
    const dieCount = this.countDies(stationId);
    return dieCount > 0
      ? `This station is used by ${formatCount(dieCount, 'die')}, counting retired ones, so it cannot be deleted.`
      : undefined;
  }

  /** Resolves to the id of the new station. */
  async createStation(fields: StationFields): Promise<string> {
    const createdAt = this.clock.getNow().toISOString();
    const station = { id: this.createId(), ...fields, createdAt };
    await this.records.runTransaction(() => {
      const { stations } = this.records;
      if (stations.length >= LIMITS.stations) {
        throw new UserFacingError(
          `The line already has ${LIMITS.stations} stations, which is the limit.`,
        );
      }
      assertNoConflict(findStationNameConflict(fields.name, stations));
      return { stations: [...stations, station] };
    });
    return station.id;
  }

  updateStation(stationId: string, fields: StationFields): Promise<void> {
    return this.records.runTransaction(() => {
      const { stations } = this.records;
      assertNoConflict(
        findStationNameConflict(fields.name, excludeById(stations, stationId)),
      );
      return { stations: updateById(stations, stationId, fields) };
    });
  }

  deleteStation(stationId: string): Promise<void> {
    return this.records.runHistoryTransaction(() => {
      assertNoConflict(this.findDeleteConflict(stationId));
      return { stations: excludeById(this.records.stations, stationId) };
    });
  }

  saveDefaultRate(rate: StationRate, scope: RateScope): Promise<void> {
    return this.records.runTransaction(() => {
      const { settings, stations } = this.records;
      return {
        settings: {
          ...settings,
          defaultStrokesPerMin: rate.strokesPerMin,
          defaultUtilisationPct: rate.utilisationPct,
        },
        stations:
          scope === 'allStations'
            ? stations.map((station) => ({ ...station, ...rate }))
            : undefined,
      };
    });
  }
}
