import fc from 'fast-check';
import { createDie, createStation } from './factories';

function createTenths(min: number, max: number) {
  return fc
    .integer({ min: min * 10, max: max * 10 })
    .map((tenths) => tenths / 10);
}

export const dieArbitrary = fc
  .record({
    nominalStrokes: fc.oneof(
      fc.integer({ min: 1_000, max: 300_000 }),
      fc.integer({ min: 1, max: 50_000 }).map((thousands) => thousands * 1_000),
    ),
    tonnage: fc.oneof(createTenths(1, 200), fc.constantFrom(60, 80, 90, 100)),
    ratedTonnage: fc.constantFrom(72, 100, 125),
    dieHardnessHRC: fc.integer({ min: 20, max: 70 }),
    wireHardnessHRC: fc.constantFrom(20, 22, 25, 36),
    lubeGrade: fc.constantFrom(1, 2, 3, 4, 5),
    temperatureC: fc.integer({ min: -20, max: 300 }),
  })
  .map((setup) => createDie(setup));

export const stationArbitrary = fc
  .record({
    strokesPerMin: fc.integer({ min: 1, max: 300 }),
    utilisationPct: fc.integer({ min: 1, max: 100 }),
  })
  .map((rate) => createStation(rate));

/** One to six disjoint shifts, with and without gaps. */
export const shiftsArbitrary = fc
  .uniqueArray(fc.tuple(fc.nat(1_439), fc.constantFrom(1, 1, 0.5)), {
    minLength: 1,
    maxLength: 6,
    selector: ([startMin]) => startMin,
  })
  .map((starts) =>
    starts.map(([startMin, share]) => {
      const distances = starts.map(
        ([otherMin]) => (otherMin - startMin + 1_440) % 1_440 || 1_440,
      );
      return {
        start: new Date(startMin * 60_000).toISOString().slice(11, 16),
        lengthMin: Math.ceil(Math.min(...distances) * share),
      };
    }),
  );

/** A whole minute near a winter day or one of the two daylight-saving changes. */
export const timeArbitrary = fc
  .tuple(
    fc.constantFrom('2027-01-12', '2027-03-27', '2027-10-30'),
    fc.nat(2_880),
  )
  .map(([date, minutes]) => new Date(Date.parse(date) + minutes * 60_000));
