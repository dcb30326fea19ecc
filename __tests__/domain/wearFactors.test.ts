import { calculateConsumedEq } from '../../src/domain/consumption';
import {
  calculateWearFactors,
  findCostliestFactor,
  isOverloaded,
} from '../../src/domain/wearFactors';
import { createDie, createReading } from '../../test/factories';

it.each([
  ['load', { tonnage: 80 }, 0.64],
  ['load', { tonnage: 10 }, 0.25],
  ['lubrication', { lubeGrade: 1 }, 1.6],
  ['lubrication', { lubeGrade: 5 }, 0.85],
  ['hardness', { dieHardnessHRC: 70 }, 1],
  ['hardness', { wireHardnessHRC: 30 }, 1.5],
  ['heat', { temperatureC: 60 }, 1],
  ['heat', { temperatureC: 80 }, 1.2],
  ['heat', { temperatureC: 300 }, 2],
])('calculates %s for %j as %d', (name, conditions, expectedFactor) => {
  expect(calculateWearFactors(createDie(conditions))[name]).toBeCloseTo(
    expectedFactor,
    12,
  );
});

it.each([
  [86.4, false],
  [86.5, true],
])(
  'reports %d t on a die rated 72 t as overloaded: %s',
  (tonnage, expected) => {
    expect(isOverloaded(tonnage, 72)).toBe(expected);
  },
);

it('names no costliest factor when none exceeds 1', () => {
  expect(
    findCostliestFactor(calculateWearFactors(createDie())),
  ).toBeUndefined();
});

it('accumulates no rounding error over 4,000 readings', () => {
  const readings = Array.from({ length: 4_000 }, (_value, index) =>
    createReading({ counter: (index + 1) * 7, wearFactor: 1.1 }),
  );

  expect(calculateConsumedEq(readings)).toBeCloseTo(30_800, 10);
});
