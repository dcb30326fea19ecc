import {
  findRolloverStrokes,
  previewReading,
} from '../../src/domain/readingRules';
import { DEFAULT_SETTINGS } from '../../src/domain/records';
import {
  createDie,
  createReading,
  createStation,
  getTimestamp,
  NOW,
} from '../../test/factories';

const now = new Date(NOW);

it.each([
  ['08:00', 24_000],
  ['08:01', null],
])(
  'counts 990,000 at %s to 14,000 at noon as a rollover of %s',
  (time, expectedStrokes) => {
    const previous = createReading({
      counter: 990_000,
      takenAt: getTimestamp(time),
    });

    expect(findRolloverStrokes(createStation(), previous, 14_000, now)).toBe(
      expectedStrokes,
    );
  },
);

it.each([
  [9_000, false],
  [9_001, true],
])(
  'reports %i strokes in an hour at 100 a minute as implausible: %s',
  (counter, expected) => {
    const input = {
      die: createDie(),
      station: createStation(),
      shifts: DEFAULT_SETTINGS.shifts,
      readings: [createReading({ takenAt: getTimestamp('11:00') })],
      now,
    };

    expect(
      previewReading(input, { counter, segmentStart: false }, now)
        .isImplausible,
    ).toBe(expected);
  },
);
