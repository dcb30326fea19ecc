// The time rules that readings and changes share.
import dayjs from 'dayjs';
import { compact } from 'lodash-es';
import { formatInteger } from '../utils/numberFormat';
import { sortByKey } from '../utils/sorting';
import { formatDayAndTime } from '../utils/timeFormat';
import type { Change, Die, Reading } from './records';
import { UserFacingError } from './UserFacingError';

export class EventTimeError extends UserFacingError {}

/** The record that a new reading or change must not precede. */
interface LowerBound {
  timestamp: string;
  description: string;
}

function createInstallationBound(timestamp: string): LowerBound {
  return { timestamp, description: 'the die’s installation' };
}

/**
 * A first reading is bounded only by `installingChange`: a die that was entered
 * by hand may have been running before its record was created.
 */
export function getReadingLowerBound(
  readings: readonly Reading[],
  installingChange?: Change,
): LowerBound | undefined {
  const latest = readings.at(-1);
  if (!latest) {
    return (
      installingChange && createInstallationBound(installingChange.changedAt)
    );
  }
  return {
    timestamp: latest.takenAt,
    description: `the latest reading of ${formatInteger(latest.counter)}`,
  };
}

export function getChangeLowerBound(
  die: Die,
  readings: readonly Reading[],
  previousChange: Change | undefined,
): LowerBound | undefined {
  const bounds = compact([
    createInstallationBound(die.createdAt),
    previousChange && {
      timestamp: previousChange.changedAt,
      description: 'the previous change',
    },
    getReadingLowerBound(readings),
  ]);
  return sortByKey(bounds, (bound) => bound.timestamp).at(-1);
}

/**
 * Returns the timestamp to store for `chosenTime`, where null means `now`.
 * Throws EventTimeError for a time after `now` or before `lowerBound`.
 */
export function resolveEventTime(
  chosenTime: Date | null,
  lowerBound: LowerBound | undefined,
  now: Date,
): string {
  const time = chosenTime ?? now;
  const boundText =
    lowerBound &&
    `${lowerBound.description} (${formatDayAndTime(lowerBound.timestamp, now)})`;

  if (time > now) {
    const range = boundText ? `between ${boundText} and now` : 'up to now';
    throw new EventTimeError(`That is in the future. Choose a time ${range}.`);
  }
  if (!lowerBound || !dayjs(time).isBefore(lowerBound.timestamp)) {
    return time.toISOString();
  }
  if (dayjs(now).isBefore(lowerBound.timestamp)) {
    throw new EventTimeError(
      `That is before ${boundText}. Check the device clock.`,
    );
  }
  // The picker has no seconds, so the bound's own minute is accepted.
  if (dayjs(lowerBound.timestamp).diff(time, 'minute') === 0) {
    return lowerBound.timestamp;
  }
  throw new EventTimeError(`That is before ${boundText}. Choose a later time.`);
}
