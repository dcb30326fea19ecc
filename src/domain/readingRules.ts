import { formatInteger } from '../utils/numberFormat';
import { MINUTE_MS } from '../utils/timeUnits';
import { calculateAddedStrokes } from './consumption';
import { calculateDieLife, type DieLife, type DieLifeInput } from './dieLife';
import { getReadingLowerBound } from './eventTime';
import { LIMITS } from './limits';
import type { Change, Die, Reading, Station } from './records';
import { isAtMost } from './tolerance';
import { UserFacingError } from './UserFacingError';
import { calculateWearFactors } from './wearFactors';

const IMPLAUSIBLE_INCREASE_RATIO = 1.5;

export type CounterEntry = Pick<
  Reading,
  'counter' | 'segmentStart' | 'rolloverStrokes'
>;

type NewReading = Omit<Reading, 'dieId' | 'wearFactor'>;

export interface ReadingPreview {
  addedStrokes: number;
  life: DieLife;
  isImplausible: boolean;
}

function buildReading(die: Die, reading: NewReading): Reading {
  const wearFactor = calculateWearFactors(die).combined;
  return { ...reading, dieId: die.id, wearFactor };
}

/** Returns `readings` followed by `newReading` at the die's current factor. */
export function appendReading(
  die: Die,
  readings: readonly Reading[],
  newReading: NewReading,
): Reading[] {
  if (readings.length >= LIMITS.readingsPerDie) {
    throw new UserFacingError(
      `${die.code} already has ${formatInteger(LIMITS.readingsPerDie)} readings, the most that one die can hold.`,
    );
  }
  if (calculateAddedStrokes(newReading, readings.at(-1)) < 0) {
    throw new UserFacingError('The counter is lower than the last reading.');
  }
  return [...readings, buildReading(die, newReading)];
}

/** Returns the strokes that `station` can run from `startTime` to `time`. */
function calculatePlausibleIncrease(
  station: Station,
  startTime: string,
  time: Date,
): number {
  const elapsedMs = time.getTime() - Date.parse(startTime);
  return (station.strokesPerMin * Math.max(0, elapsedMs)) / MINUTE_MS;
}

/**
 * Returns the strokes from `previous` to `counter` past the all-nines maximum,
 * or null when `station` cannot have run that many by `time`.
 */
export function findRolloverStrokes(
  station: Station,
  previous: Reading,
  counter: number,
  time: Date,
): number | null {
  const modulus = 10 ** String(previous.counter).length;
  const strokes = modulus - previous.counter + counter;
  return isAtMost(
    strokes,
    calculatePlausibleIncrease(station, previous.takenAt, time),
  )
    ? strokes
    : null;
}

/** Returns the effect of saving `entry` at `time`, or null for a lower counter. */
export function previewReading(
  input: DieLifeInput,
  entry: CounterEntry,
  time: Date,
  installingChange?: Change,
): ReadingPreview | null {
  const { die, station, readings } = input;
  const previous = readings.at(-1);
  const addedStrokes = calculateAddedStrokes(entry, previous);
  if (addedStrokes < 0) {
    return null;
  }

  const takenAt = time.toISOString();
  const reading = buildReading(die, { ...entry, id: 'preview', takenAt });
  const lowerBound = getReadingLowerBound(readings, installingChange);
  const plausibleIncrease = lowerBound
    ? calculatePlausibleIncrease(station, lowerBound.timestamp, time)
    : Infinity;
  return {
    addedStrokes,
    life: calculateDieLife({ ...input, readings: [...readings, reading] }),
    isImplausible: !isAtMost(
      addedStrokes,
      plausibleIncrease * IMPLAUSIBLE_INCREASE_RATIO,
    ),
  };
}
