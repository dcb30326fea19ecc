import { computedStruct, makeObservable } from 'mobx';
import type { Shift } from '../domain/records';
import {
  getCurrentShift,
  getPreviousShift,
  type ShiftPeriod,
} from '../domain/shiftCalendar';
import { sortShifts } from '../domain/shiftPattern';
import type { ClockStore } from './ClockStore';
import type { RecordStore } from './RecordStore';

/** The shift pattern and the clock's position in it. */
export class ShiftStore {
  constructor(
    private readonly records: RecordStore,
    private readonly clock: ClockStore,
  ) {
    makeObservable(this, {
      currentShift: computedStruct,
      previousShift: computedStruct,
      isBetweenShifts: computedStruct,
    });
  }

  get pattern(): Shift[] {
    return sortShifts(this.records.settings.shifts);
  }

  /** Between shifts, this is the upcoming one. */
  get currentShift(): ShiftPeriod {
    return getCurrentShift(this.pattern, this.clock.getNow().getTime());
  }

  get previousShift(): ShiftPeriod {
    return getPreviousShift(this.pattern, this.currentShift);
  }

  get isBetweenShifts(): boolean {
    return this.clock.getNow().getTime() < this.currentShift.startMs;
  }

  savePattern(shifts: Shift[]): Promise<void> {
    return this.records.runTransaction(() => ({
      settings: { ...this.records.settings, shifts: sortShifts(shifts) },
    }));
  }
}
