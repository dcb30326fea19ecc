import type { LineRecords } from '../src/domain/backupFormat';
import {
  type Change,
  DEFAULT_SETTINGS,
  type Die,
  type DieSetup,
  type FloorNote,
  type Reading,
  type Station,
} from '../src/domain/records';
import type { ChangeRequest } from '../src/stores/ChangeStore';
import { groupByKey } from '../src/utils/recordLists';

/** Returns the timestamp of `clockTime` in Berlin on a winter `date`. */
export function getTimestamp(clockTime: string, date = '2027-01-12') {
  return new Date(`${date}T${clockTime}+01:00`).toISOString();
}

/** Two hours before the end of the 06:00–14:00 shift. */
export const NOW = getTimestamp('12:00');

let idCount = 0;

function createId() {
  idCount += 1;
  return `id-${idCount}`;
}

export function createStation(overrides: Partial<Station> = {}): Station {
  return {
    id: 'heading',
    name: 'Heading',
    strokesPerMin: 100,
    utilisationPct: 50,
    createdAt: '2026-01-01T00:00:00.000Z',
    ...overrides,
  };
}

/** The default conditions give a combined wear factor of exactly 1. */
export function createDieSetup(overrides: Partial<DieSetup> = {}): DieSetup {
  return {
    code: 'A1',
    stationId: 'heading',
    material: '1022',
    wireHardnessHRC: 20,
    nominalStrokes: 500_000,
    tonnage: 100,
    ratedTonnage: 100,
    dieHardnessHRC: 60,
    lubeGrade: 3,
    temperatureC: 50,
    ...overrides,
  };
}

/** The id defaults to the code, and a `retiredAt` makes the die retired. */
export function createDie(overrides: Partial<Die> = {}) {
  return {
    id: overrides.code ?? 'A1',
    ...createDieSetup(),
    status: overrides.retiredAt ? 'retired' : 'active',
    createdAt: getTimestamp('06:00'),
    retiredAt: null,
    ...overrides,
  } as Die;
}

export function createReading(overrides: Partial<Reading> = {}): Reading {
  return {
    id: createId(),
    dieId: 'A1',
    counter: 0,
    takenAt: NOW,
    wearFactor: 1,
    segmentStart: false,
    ...overrides,
  };
}

export function createChange(overrides: Partial<Change> = {}): Change {
  return {
    id: createId(),
    dieId: 'A1',
    newDieId: null,
    reason: 'worn',
    setter: 'J. Doe',
    downtimeMin: 25,
    achievedEq: 475_000,
    achievedPct: 95,
    changedAt: NOW,
    ...overrides,
  };
}

export function createChangeRequest(
  overrides: Partial<ChangeRequest> = {},
): ChangeRequest {
  return {
    dieId: 'C1',
    reason: 'worn',
    setter: 'J. Doe',
    downtimeMin: 25,
    time: null,
    finalCounter: null,
    newDie: createDieSetup({ code: 'C2' }),
    ...overrides,
  };
}

export function createNote(overrides: Partial<FloorNote> = {}): FloorNote {
  return {
    id: createId(),
    text: 'Coil changed',
    author: '',
    createdAt: NOW,
    ...overrides,
  };
}

export type LineOverrides = Partial<LineRecords> & { readings?: Reading[] };

export function createLine({
  readings = [],
  ...overrides
}: LineOverrides = {}): LineRecords {
  return {
    settings: DEFAULT_SETTINGS,
    stations: [createStation()],
    dies: [],
    readingsByDieId: groupByKey(readings, (reading) => reading.dieId),
    changes: [],
    notes: [],
    ...overrides,
  };
}

/**
 * One die in each state: H1 at 20% and W1 at 75% on Trimming, and on Heading C1
 * at 92%, which replaced R1 at 95%.
 */
export function createMixedLine() {
  const changedAt = getTimestamp('06:00', '2027-01-05');
  return {
    stations: [
      createStation(),
      createStation({ id: 'trimming', name: 'Trimming' }),
    ],
    dies: [
      createDie({ code: 'H1', stationId: 'trimming' }),
      createDie({ code: 'W1', stationId: 'trimming' }),
      createDie({ code: 'C1', createdAt: changedAt }),
      createDie({
        code: 'R1',
        createdAt: getTimestamp('06:00', '2027-01-01'),
        retiredAt: changedAt,
      }),
    ],
    readings: [
      createReading({ dieId: 'H1', counter: 100_000 }),
      createReading({ dieId: 'W1', counter: 375_000 }),
      createReading({ dieId: 'C1', counter: 460_000 }),
      createReading({ dieId: 'R1', counter: 475_000, takenAt: changedAt }),
    ],
    changes: [createChange({ dieId: 'R1', newDieId: 'C1', changedAt })],
  };
}
