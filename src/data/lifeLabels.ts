// The words for a die's life that Pulse, Archive and Die detail share.
import type { DieLife, DieSnapshot } from '../domain/dieLife';
import type { Reading } from '../domain/records';
import type { DisplayState } from '../theme/stateAppearance';
import { formatCount, formatInteger } from '../utils/numberFormat';
import { joinNameParts } from '../utils/text';
import {
  formatAge,
  formatCoarseDuration,
  formatShortTimestamp,
  formatUpcomingTime,
} from '../utils/timeFormat';
import { STATE_LABELS, WINDOW_LABELS } from './labels';

const WORN_OUT_WARNING = 'May be worn out. Read the counter.';
export const CLOCK_WARNING = 'Check the device clock';
export const OVERDUE_WARNING = 'Reading overdue';

export function getDisplayState(life: DieLife): DisplayState {
  return life.risk === 'healthy' && life.mayBeWornOut
    ? 'unverified'
    : life.risk;
}

export function getReadingWarning(life: DieLife): string | undefined {
  if (life.isClockBehind) {
    return CLOCK_WARNING;
  }
  return life.isOverdue ? OVERDUE_WARNING : undefined;
}

/** Returns "about 11:40", "due now", "3 days of running" or WORN_OUT_WARNING. */
export function formatRunOutEstimate(
  life: DieLife,
  now: Date,
  timePrefix = 'about',
): string {
  if (life.mayBeWornOut) {
    return WORN_OUT_WARNING;
  }
  if (life.runOutMs === null) {
    return `${formatCoarseDuration(life.runningMin)} of running`;
  }
  return life.runOutMs <= now.getTime()
    ? 'due now'
    : `${timePrefix} ${formatUpcomingTime(life.runOutMs, now)}`;
}

/** Returns "read 25 min ago" or "no reading yet". */
export function formatReadingAge(
  readings: readonly Reading[],
  now: Date,
): string {
  const latest = readings.at(-1);
  return latest ? `read ${formatAge(latest.takenAt, now)}` : 'no reading yet';
}

/** Returns "last reading 248,100 (09:20)" or "no reading yet". */
export function formatLastReading(
  readings: readonly Reading[],
  now: Date,
): string {
  const latest = readings.at(-1);
  return latest
    ? `last reading ${formatInteger(latest.counter)} (${formatShortTimestamp(latest.takenAt, now)})`
    : 'no reading yet';
}

/** Returns the accessible name of an active die's row. */
export function formatDieSummary({ die, station, life }: DieSnapshot): string {
  return joinNameParts(
    die.code,
    STATE_LABELS[getDisplayState(life)],
    `${formatCount(life.remaining, 'stroke')} left`,
    WINDOW_LABELS[life.window],
    station.name,
    getReadingWarning(life),
    life.mayBeWornOut && WORN_OUT_WARNING,
  );
}
