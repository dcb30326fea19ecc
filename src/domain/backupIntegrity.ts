// The rules of a backup that span several records.
import { formatInteger } from '../utils/numberFormat';
import { type LineRecords, UnreadableBackupError } from './backupFormat';
import { calculateAddedStrokes } from './consumption';
import { LIMITS } from './limits';
import type { Die, Reading, Shift } from './records';
import { findShiftConflict } from './shiftPattern';
import { createUniquenessKey } from './textKeys';

function assertWithinLimit(count: number, limit: number, noun: string): void {
  if (count > limit) {
    throw new UnreadableBackupError(
      `It has ${formatInteger(count)} ${noun}. The limit is ${formatInteger(limit)}.`,
    );
  }
}

function assertUnique(
  values: string[],
  description: string,
  getKey: (value: string) => string = String,
): void {
  const keys = new Set<string>();
  for (const value of values) {
    const key = getKey(value);
    if (keys.has(key)) {
      throw new UnreadableBackupError(
        `It has a duplicate ${description}: “${value}”.`,
      );
    }
    keys.add(key);
  }
}

function assertUniqueIds(
  records: readonly { id: string }[],
  noun: string,
): void {
  assertUnique(
    records.map((record) => record.id),
    `${noun} id`,
  );
}

function assertReferencesExist(
  referencedIds: string[],
  records: readonly { id: string }[],
  description: string,
): void {
  const ids = new Set(records.map((record) => record.id));
  const missingId = referencedIds.find((id) => !ids.has(id));
  if (missingId !== undefined) {
    throw new UnreadableBackupError(
      `${description} “${missingId}”, which is missing from the file.`,
    );
  }
}

function assertValidReadings(die: Die, readings: readonly Reading[]): void {
  assertWithinLimit(
    readings.length,
    LIMITS.readingsPerDie,
    `readings for die ${die.code}`,
  );
  const decreasedReading = readings.find(
    (reading, index) => calculateAddedStrokes(reading, readings[index - 1]) < 0,
  );
  if (decreasedReading) {
    throw new UnreadableBackupError(
      `The counter of die ${die.code} falls to ${formatInteger(decreasedReading.counter)} without a rollover.`,
    );
  }
}

function assertDisjointShifts(shifts: readonly Shift[]): void {
  shifts.forEach((shift, index) => {
    const conflict = findShiftConflict(shift, shifts.slice(index + 1));
    if (conflict) {
      throw new UnreadableBackupError(`The shift ${conflict}`);
    }
  });
}

/** Throws UnreadableBackupError for the first rule that `records` break. */
export function assertBackupIntegrity(records: LineRecords): void {
  const { settings, stations, dies, readingsByDieId, changes, notes } = records;
  const activeDies = dies.filter((die) => die.status === 'active');

  assertWithinLimit(stations.length, LIMITS.stations, 'stations');
  assertWithinLimit(activeDies.length, LIMITS.activeDies, 'active dies');
  assertDisjointShifts(settings.shifts);

  assertUniqueIds(stations, 'station');
  assertUniqueIds(dies, 'die');
  assertUniqueIds([...readingsByDieId.values()].flat(), 'reading');
  assertUniqueIds(changes, 'change');
  assertUniqueIds(notes, 'note');

  const stationNames = stations.map((station) => station.name);
  const activeCodes = activeDies.map((die) => die.code);
  assertUnique(stationNames, 'station name', createUniquenessKey);
  assertUnique(activeCodes, 'active die code', createUniquenessKey);

  const stationIds = dies.map((die) => die.stationId);
  const readDieIds = [...readingsByDieId.keys()];
  const changedDieIds = changes.map((change) => change.dieId);
  assertReferencesExist(stationIds, stations, 'A die refers to station');
  assertReferencesExist(readDieIds, dies, 'A reading refers to die');
  assertReferencesExist(changedDieIds, dies, 'A change refers to die');

  for (const die of dies) {
    assertValidReadings(die, readingsByDieId.get(die.id) ?? []);
  }
}
