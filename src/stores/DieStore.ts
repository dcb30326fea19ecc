import {
  appendActiveDie,
  buildActiveDie,
  buildReactivatedDie,
  buildRetiredDie,
  findReplacingChange,
} from '../domain/dieLifecycle';
import { addToMonths, removeFromMonths } from '../domain/monthlyRecords';
import type { Die, DieSetup } from '../domain/records';
import { findCodeConflict } from '../domain/uniqueness';
import { assertNoConflict, UserFacingError } from '../domain/UserFacingError';
import { excludeById, getById, updateById } from '../utils/recordLists';
import type { ClockStore } from './ClockStore';
import type { RecordStore } from './RecordStore';

export const STATION_LOCKED_MESSAGE =
  'The station is fixed once a die has a recorded change.';

/** Creates, edits, retires and deletes dies. */
export class DieStore {
  constructor(
    private readonly records: RecordStore,
    private readonly clock: ClockStore,
    private readonly createId: () => string,
  ) {}

  findDie(dieId: string): Die | undefined {
    return (
      this.records.history.findRetiredDie(dieId) ??
      this.records.activeDies.find((die) => die.id === dieId)
    );
  }

  isStationLocked(dieId: string): boolean {
    return this.records.history.listChanges(dieId).length > 0;
  }

  /** Resolves to the id of the new die. */
  async createDie(setup: DieSetup): Promise<string> {
    const createdAt = this.clock.getNow().toISOString();
    const die = buildActiveDie(setup, this.createId(), createdAt);
    await this.records.runTransaction(() => ({
      activeDies: appendActiveDie(this.records.activeDies, die),
      readings: new Map([[die.id, []]]),
    }));
    return die.id;
  }

  async updateDie(dieId: string, setup: DieSetup): Promise<void> {
    if (getById(this.records.activeDies, dieId).stationId !== setup.stationId) {
      await this.records.requireHistory();
      if (this.isStationLocked(dieId)) {
        throw new UserFacingError(STATION_LOCKED_MESSAGE);
      }
    }
    await this.records.runTransaction(() => {
      const { activeDies } = this.records;
      assertNoConflict(
        findCodeConflict(setup.code, excludeById(activeDies, dieId)),
      );
      return { activeDies: updateById(activeDies, dieId, setup) };
    });
  }

  retireDie(dieId: string): Promise<void> {
    return this.records.runHistoryTransaction(() => {
      const { activeDies, history } = this.records;
      const retiredDie = buildRetiredDie(
        getById(activeDies, dieId),
        this.records.getReadings(dieId),
        this.clock.getNow().toISOString(),
      );
      return {
        activeDies: excludeById(activeDies, dieId),
        retiredDies: addToMonths(history.retiredDies, retiredDie),
      };
    });
  }

  returnToService(dieId: string): Promise<void> {
    return this.records.runHistoryTransaction(async () => {
      const { activeDies, history } = this.records;
      const die = history.findRetiredDie(dieId);
      if (!die || findReplacingChange(history.listChanges(dieId))) {
        throw new Error(`Die ${dieId} is not retired, or has been replaced`);
      }
      return {
        activeDies: appendActiveDie(activeDies, buildReactivatedDie(die)),
        retiredDies: removeFromMonths(history.retiredDies, [die]),
        readings: await this.records.loadReadings([dieId]),
      };
    });
  }

  /** Counts the records that deleteDie removes with the die `dieId`. */
  async countDependents(
    dieId: string,
  ): Promise<{ readingCount: number; changeCount: number }> {
    await this.records.requireHistory();
    return {
      readingCount: this.records.countReadings(dieId),
      changeCount: this.records.history.listChanges(dieId).length,
    };
  }

  deleteDie(dieId: string): Promise<void> {
    return this.records.runHistoryTransaction(() => {
      const { activeDies, history } = this.records;
      const retiredDie = history.findRetiredDie(dieId);
      return {
        activeDies: excludeById(activeDies, dieId),
        retiredDies:
          retiredDie && removeFromMonths(history.retiredDies, [retiredDie]),
        changes: removeFromMonths(history.changes, history.listChanges(dieId)),
        deletedDieId: dieId,
      };
    });
  }
}
