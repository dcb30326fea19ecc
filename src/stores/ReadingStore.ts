import { getReadingLowerBound, resolveEventTime } from '../domain/eventTime';
import { appendReading, type CounterEntry } from '../domain/readingRules';
import type { Reading } from '../domain/records';
import { UserFacingError } from '../domain/UserFacingError';
import { getById } from '../utils/recordLists';
import type { ClockStore } from './ClockStore';
import type { RecordStore } from './RecordStore';

/** Adds and deletes readings. Neither action waits for the history. */
export class ReadingStore {
  constructor(
    private readonly records: RecordStore,
    private readonly clock: ClockStore,
    private readonly createId: () => string,
  ) {}

  /** A null `time` means the moment of saving. */
  addReading(
    dieId: string,
    entry: CounterEntry,
    time: Date | null,
  ): Promise<void> {
    return this.records.runTransaction(() => {
      const die = getById(this.records.activeDies, dieId);
      const readings = this.records.getReadings(dieId);
      const takenAt = resolveEventTime(
        time,
        getReadingLowerBound(
          readings,
          this.records.history.findInstallingChange(dieId),
        ),
        this.clock.getNow(),
      );
      const reading = { id: this.createId(), ...entry, takenAt };
      return {
        readings: new Map([[dieId, appendReading(die, readings, reading)]]),
      };
    });
  }

  deleteLatestReading({ id, dieId }: Reading): Promise<void> {
    return this.records.runTransaction(() => {
      const readings = this.records.getReadings(dieId);
      if (readings.at(-1)?.id !== id) {
        throw new UserFacingError('Only the latest reading can be deleted.');
      }
      return { readings: new Map([[dieId, readings.slice(0, -1)]]) };
    });
  }
}
