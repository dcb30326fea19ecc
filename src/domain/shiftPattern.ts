// The daily pattern in wall-clock minutes, independent of any date.
import { sortByKey } from '../utils/sorting';
import { joinList } from '../utils/text';
import { DAY_MIN, HOUR_MIN } from '../utils/timeUnits';
import type { Shift } from './records';

const SUGGESTED_LENGTH_MIN = 8 * HOUR_MIN;

/** Converts "HH:mm" to minutes since midnight. */
export function parseMinuteOfDay(clockTime: string): number {
  return Number(clockTime.slice(0, 2)) * HOUR_MIN + Number(clockTime.slice(3));
}

function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / HOUR_MIN), minuteOfDay % HOUR_MIN]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Returns the end of `shift` as "HH:mm". */
function getShiftEnd(shift: Shift): string {
  const endMin = parseMinuteOfDay(shift.start) + shift.lengthMin;
  return formatMinuteOfDay(endMin % DAY_MIN);
}

export function formatShiftRange(shift: Shift): string {
  return `${shift.start}–${getShiftEnd(shift)}`;
}

export function sortShifts(shifts: readonly Shift[]): Shift[] {
  return sortByKey(shifts, (shift) => shift.start);
}

function countMinutesBetween(fromTime: string, toTime: string): number {
  const difference = parseMinuteOfDay(toTime) - parseMinuteOfDay(fromTime);
  return (difference + DAY_MIN) % DAY_MIN;
}

function containsTime(shift: Shift, clockTime: string): boolean {
  return countMinutesBetween(shift.start, clockTime) < shift.lengthMin;
}

/** Returns the message that names the `otherShifts` that overlap `shift`. */
export function findShiftConflict(
  shift: Shift,
  otherShifts: readonly Shift[],
): string | undefined {
  const overlapping = otherShifts.filter(
    (other) =>
      containsTime(shift, other.start) || containsTime(other, shift.start),
  );
  if (overlapping.length === 0) {
    return undefined;
  }
  const ranges = joinList(overlapping.map(formatShiftRange), 'and');
  return `${formatShiftRange(shift)} overlaps ${ranges}.`;
}

/** Returns the intervals of the day that no member of `shifts` covers. */
export function listShiftGaps(shifts: readonly Shift[]): Shift[] {
  return shifts
    .map(getShiftEnd)
    .filter((end) => !shifts.some((shift) => containsTime(shift, end)))
    .map((start) => {
      const distances = shifts.map((other) =>
        countMinutesBetween(start, other.start),
      );
      return { start, lengthMin: Math.min(...distances) };
    });
}

/** Returns a shift in the first gap of `shifts` or, without one, at midnight. */
export function suggestShift(shifts: readonly Shift[]): Shift {
  const [gap = { start: '00:00', lengthMin: DAY_MIN }] = listShiftGaps(shifts);
  return { ...gap, lengthMin: Math.min(gap.lengthMin, SUGGESTED_LENGTH_MIN) };
}
