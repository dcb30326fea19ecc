import { calculateDieLife } from '../../src/domain/dieLife';
import { DEFAULT_SETTINGS } from '../../src/domain/records';
import {
  createDie,
  createReading,
  createStation,
  getTimestamp,
  NOW,
} from '../../test/factories';
import lifeCases from '../../test/fixtures/life-model.json';

function calculateLife({
  nominalStrokes = 500_000,
  counter = 0,
  now = NOW,
  shifts = DEFAULT_SETTINGS.shifts,
}) {
  return calculateDieLife({
    die: createDie({ nominalStrokes }),
    station: createStation(),
    shifts,
    readings: [createReading({ counter })],
    now: new Date(now),
  });
}

it.each(lifeCases)('$name', ({ input, expected }) => {
  expect(
    calculateDieLife({ ...input, now: new Date(input.now) }),
  ).toMatchObject({
    ...expected,
    wearFactor: expect.closeTo(expected.wearFactor, 12),
    consumedEq: expect.closeTo(expected.consumedEq, 7),
  });
});

it.each([
  [145_000, 29],
  [448_000, 89],
  [570_000, 114],
])('reports %i of 500,000 strokes as %i% used', (counter, expectedPct) => {
  expect(calculateLife({ counter }).usedPct).toBe(expectedPct);
});

it('estimates the run-out time from the rate and utilisation', () => {
  const life = calculateLife({ nominalStrokes: 5_000 });

  expect(life.runOutMs).toBe(Date.parse(getTimestamp('13:40')));
});

it('moves the run-out time past a gap between shifts', () => {
  const life = calculateLife({
    nominalStrokes: 9_000,
    shifts: [{ start: '06:00', lengthMin: 480 }],
  });

  expect(life.runOutMs).toBe(Date.parse(getTimestamp('07:00', '2027-01-13')));
});

it('gives the running time of a die whose window is later', () => {
  expect(calculateLife({})).toMatchObject({
    runOutMs: null,
    runningMin: 10_000,
  });
});

it.each([
  ['05:59', false],
  ['06:00', true],
])(
  'at %s on the day of its 10:40 run-out, an unread die may be worn out: %s',
  (time, expected) => {
    const life = calculateLife({ now: getTimestamp(time, '2027-01-19') });

    expect(life.mayBeWornOut).toBe(expected);
  },
);
