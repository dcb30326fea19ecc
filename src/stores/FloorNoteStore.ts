import { computed, makeObservable } from 'mobx';
import type { NoteFields } from '../domain/forms/noteForm';
import {
  addToMonths,
  listNewestFirst,
  type MonthMap,
  removeFromMonths,
} from '../domain/monthlyRecords';
import { listRecentNames } from '../domain/recentNames';
import type { FloorNote } from '../domain/records';
import type { ShiftPeriod } from '../domain/shiftCalendar';
import {
  RECENT_NOTE_COUNT,
  type RecordUpdate,
} from '../services/storageFormat';
import type { ClockStore } from './ClockStore';
import type { RecordStore } from './RecordStore';
import type { ShiftStore } from './ShiftStore';

export class FloorNoteStore {
  constructor(
    private readonly records: RecordStore,
    private readonly clock: ClockStore,
    private readonly createId: () => string,
    private readonly shifts: ShiftStore,
  ) {
    makeObservable(this, {
      allNotes: computed,
      shiftNoteCount: computed,
      handoverNote: computed,
      recentAuthors: computed,
    });
  }

  /** Newest first. Only the recent notes until the history is loaded. */
  get allNotes(): readonly FloorNote[] {
    const { historyStatus, history, recentNotes } = this.records;
    return historyStatus === 'ready'
      ? listNewestFirst(history.notes)
      : recentNotes;
  }

  /** Counts the notes since the most recent shift start, up to RECENT_NOTE_COUNT. */
  get shiftNoteCount(): number {
    const { isBetweenShifts, previousShift, currentShift } = this.shifts;
    const startedShift = isBetweenShifts ? previousShift : currentShift;
    return this.listNotesSince(startedShift).length;
  }

  /** The latest note of this shift or the previous one. */
  get handoverNote(): FloorNote | undefined {
    return this.listNotesSince(this.shifts.previousShift)[0];
  }

  get recentAuthors(): string[] {
    return listRecentNames(this.records.recentNotes.map((note) => note.author));
  }

  addNote(fields: NoteFields): Promise<void> {
    const createdAt = this.clock.getNow().toISOString();
    const note = { id: this.createId(), ...fields, createdAt };
    return this.records.runHistoryTransaction(() =>
      this.buildNoteUpdate(addToMonths(this.records.history.notes, note)),
    );
  }

  deleteNote(note: FloorNote): Promise<void> {
    return this.records.runHistoryTransaction(() =>
      this.buildNoteUpdate(
        removeFromMonths(this.records.history.notes, [note]),
      ),
    );
  }

  private listNotesSince({ startMs }: ShiftPeriod): FloorNote[] {
    const start = new Date(startMs).toISOString();
    return this.records.recentNotes.filter((note) => note.createdAt >= start);
  }

  private buildNoteUpdate(notes: MonthMap<FloorNote>): RecordUpdate {
    const allMonths = new Map([...this.records.history.notes, ...notes]);
    return {
      notes,
      recentNotes: listNewestFirst(allMonths, RECENT_NOTE_COUNT),
    };
  }
}
