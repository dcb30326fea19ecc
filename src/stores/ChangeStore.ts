import { compact } from 'lodash-es';
import { computed, makeObservable } from 'mobx';
import { calculateConsumedEq } from '../domain/consumption';
import {
  appendActiveDie,
  buildActiveDie,
  buildReactivatedDie,
  buildRetiredDie,
} from '../domain/dieLifecycle';
import { getChangeLowerBound, resolveEventTime } from '../domain/eventTime';
import {
  addToMonths,
  listNewestFirst,
  removeFromMonths,
} from '../domain/monthlyRecords';
import { appendReading, type CounterEntry } from '../domain/readingRules';
import { listRecentNames } from '../domain/recentNames';
import type { Change, DieSetup } from '../domain/records';
import { assertNoConflict } from '../domain/UserFacingError';
import type { RecordUpdate } from '../services/storageFormat';
import { excludeById, getById } from '../utils/recordLists';
import type { ClockStore } from './ClockStore';
import type { RecordStore } from './RecordStore';

const RECENT_CHANGE_COUNT = 100;

export interface ChangeRequest extends Pick<
  Change,
  'dieId' | 'reason' | 'setter' | 'downtimeMin'
> {
  /** Null means the moment of saving. */
  time: Date | null;
  finalCounter: CounterEntry | null;
  /** Null when the same die is refitted. */
  newDie: DieSetup | null;
}

/** Records and undoes changes, each as one transaction. */
export class ChangeStore {
  constructor(
    private readonly records: RecordStore,
    private readonly clock: ClockStore,
    private readonly createId: () => string,
  ) {
    makeObservable(this, { recentSetters: computed });
  }

  get recentSetters(): string[] {
    const { changes } = this.records.history;
    return listRecentNames(
      listNewestFirst(changes, RECENT_CHANGE_COUNT).map(({ setter }) => setter),
    );
  }

  recordChange(request: ChangeRequest): Promise<void> {
    return this.records.runHistoryTransaction(() =>
      this.buildChangeUpdate(request),
    );
  }

  /** Returns the later record that rules out undoing `change`, as a message. */
  findUndoConflict({ id, dieId, newDieId }: Change): string | undefined {
    const { history } = this.records;
    if (history.listChanges(dieId).at(-1)?.id !== id) {
      return 'Only a die’s latest change can be undone.';
    }
    if (newDieId === null) {
      return undefined;
    }
    const isReplacementUsed =
      this.records.countReadings(newDieId) > 0 ||
      history.listChanges(newDieId).length > 0;
    return isReplacementUsed
      ? 'The die that replaced it already has a reading or a change.'
      : undefined;
  }

  undoChange(change: Change): Promise<void> {
    return this.records.runHistoryTransaction(async () => {
      assertNoConflict(this.findUndoConflict(change));
      const { activeDies, history } = this.records;
      const changes = removeFromMonths(history.changes, [change]);
      const oldDie = history.findRetiredDie(change.dieId);
      if (change.newDieId === null || !oldDie) {
        return { changes };
      }

      const retiredReplacement = history.findRetiredDie(change.newDieId);
      return {
        changes,
        activeDies: appendActiveDie(
          excludeById(activeDies, change.newDieId),
          buildReactivatedDie(oldDie),
        ),
        retiredDies: removeFromMonths(
          history.retiredDies,
          compact([oldDie, retiredReplacement]),
        ),
        readings: await this.records.loadReadings([oldDie.id]),
        deletedDieId: change.newDieId,
      };
    });
  }

  private buildChangeUpdate(request: ChangeRequest): RecordUpdate {
    const { dieId, reason, setter, downtimeMin, finalCounter } = request;
    const { activeDies, history } = this.records;
    const die = getById(activeDies, dieId);
    const earlierReadings = this.records.getReadings(dieId);
    const previousChange = history.listChanges(dieId).at(-1);
    const changedAt = resolveEventTime(
      request.time,
      getChangeLowerBound(die, earlierReadings, previousChange),
      this.clock.getNow(),
    );

    const readings = finalCounter
      ? appendReading(die, earlierReadings, {
          id: this.createId(),
          ...finalCounter,
          takenAt: changedAt,
        })
      : earlierReadings;
    const newDie =
      request.newDie &&
      buildActiveDie(request.newDie, this.createId(), changedAt);
    const achievedEq = calculateConsumedEq(readings);
    const changes = addToMonths(history.changes, {
      id: this.createId(),
      dieId,
      newDieId: newDie?.id ?? null,
      reason,
      setter,
      downtimeMin,
      achievedEq,
      achievedPct: (achievedEq * 100) / die.nominalStrokes,
      changedAt,
    });

    if (!newDie) {
      return { changes, readings: new Map([[dieId, readings]]) };
    }
    return {
      changes,
      readings: new Map([
        [dieId, readings],
        [newDie.id, []],
      ]),
      activeDies: appendActiveDie(excludeById(activeDies, dieId), newDie),
      retiredDies: addToMonths(
        history.retiredDies,
        buildRetiredDie(die, readings, changedAt),
      ),
    };
  }
}
