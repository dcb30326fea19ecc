import { MINUTE_MS } from '../utils/timeUnits';
import type { Shift, Station } from './records';
import {
  getCurrentShift,
  getNextShift,
  type ShiftPeriod,
} from './shiftCalendar';
import { isAtMost } from './tolerance';

export type ChangeWindow = 'thisShift' | 'nextShift' | 'later';

export interface WindowForecast {
  window: ChangeWindow;
  /** The expected run-out time. Null when `window` is 'later'. */
  runOutMs: number | null;
  /** The shift minutes that the remaining strokes last. */
  runningMin: number;
  isOverdue: boolean;
  /** The reading is overdue, and the run-out is in this shift or has passed. */
  mayBeWornOut: boolean;
}

interface ForecastInput {
  remaining: number;
  station: Station;
  shifts: readonly Shift[];
  /** The time at which `remaining` was measured. Not after `nowMs`. */
  measuredMs: number;
  nowMs: number;
}

interface ShiftInstant {
  timeMs: number;
  period: ShiftPeriod;
}

function getEffectiveRate(station: Station): number {
  return (station.strokesPerMin * station.utilisationPct) / 100;
}

/** Returns null when the strokes outlast the shift that ends at `horizonMs`. */
function findRunOut(
  { remaining, station, shifts, measuredMs }: ForecastInput,
  horizonMs: number,
): ShiftInstant | null {
  const strokesPerMs = getEffectiveRate(station) / MINUTE_MS;
  // Skips the iteration when even running without gaps leaves strokes over.
  if (!isAtMost(remaining, (horizonMs - measuredMs) * strokesPerMs)) {
    return null;
  }

  let shiftTimeMs = 0;
  let period = getCurrentShift(shifts, measuredMs);
  while (period.endMs <= horizonMs) {
    shiftTimeMs += period.endMs - Math.max(period.startMs, measuredMs);
    if (isAtMost(remaining, shiftTimeMs * strokesPerMs)) {
      const surplusMs = Math.round(shiftTimeMs - remaining / strokesPerMs);
      return { timeMs: period.endMs - surplusMs, period };
    }
    period = getNextShift(shifts, period);
  }
  return null;
}

/** Returns the last instant at which a reading at `measuredMs` is not overdue. */
function findReadingDeadline(
  shifts: readonly Shift[],
  measuredMs: number,
): ShiftInstant {
  let period = getCurrentShift(shifts, measuredMs);
  let timeMs =
    Math.max(period.startMs, measuredMs) + period.shift.lengthMin * MINUTE_MS;
  while (timeMs >= period.endMs) {
    const overflowMs = timeMs - period.endMs;
    period = getNextShift(shifts, period);
    timeMs = period.startMs + overflowMs;
  }
  return { timeMs, period };
}

/**
 * Counts capacity from `measuredMs`, not from `nowMs`, so the window never
 * moves later while the die runs unread.
 */
export function forecastChangeWindow(input: ForecastInput): WindowForecast {
  const { remaining, station, shifts, measuredMs, nowMs } = input;
  const currentShift = getCurrentShift(shifts, nowMs);
  const deadline = findReadingDeadline(shifts, measuredMs);
  const runOut = findRunOut(input, getNextShift(shifts, currentShift).endMs);

  const isOverdue = nowMs > deadline.timeMs;
  const isDue = runOut !== null && runOut.period.endMs <= currentShift.endMs;
  const forecast = {
    runningMin: remaining / getEffectiveRate(station),
    isOverdue,
    mayBeWornOut: isOverdue && isDue,
  };

  // An overdue die stays 'later' if that was its window at the deadline.
  const isLater =
    runOut === null ||
    (isOverdue &&
      runOut.period.endMs > getNextShift(shifts, deadline.period).endMs);
  if (isLater) {
    return { ...forecast, window: 'later', runOutMs: null };
  }
  return {
    ...forecast,
    window: isDue ? 'thisShift' : 'nextShift',
    runOutMs: remaining === 0 ? measuredMs : runOut.timeMs,
  };
}
