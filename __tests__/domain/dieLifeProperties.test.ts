import fc from 'fast-check';
import { calculateDieLife } from '../../src/domain/dieLife';
import { calculateWearFactors } from '../../src/domain/wearFactors';
import {
  dieArbitrary,
  shiftsArbitrary,
  stationArbitrary,
  timeArbitrary,
} from '../../test/arbitraries';
import { createReading } from '../../test/factories';

const RUNS = { numRuns: 2_000 };
const RISKS = ['healthy', 'watch', 'critical'];

/** The model's input at the moment of the die's only reading. */
const inputArbitrary = fc
  .tuple(
    dieArbitrary,
    stationArbitrary,
    shiftsArbitrary,
    timeArbitrary,
    fc.nat(110),
  )
  .map(([die, station, shifts, now, usedPct]) => {
    const wearFactor = calculateWearFactors(die).combined;
    const counter = Math.round(
      (die.nominalStrokes * usedPct) / 100 / wearFactor,
    );
    const reading = createReading({
      counter,
      wearFactor,
      takenAt: now.toISOString(),
    });
    return { die, station, shifts, now, readings: [reading] };
  });

/** Returns W as an exact fraction, straight from the formulas. */
function calculateExactWearFactor(die) {
  const rated = die.ratedTonnage * 10;
  const wire = die.wireHardnessHRC;
  const load = [Math.max(Math.round(die.tonnage * 10), rated / 2), rated];
  const factors = [
    load,
    load,
    [[160, 130, 100, 90, 85][die.lubeGrade - 1], 100],
    [Math.max(2 * wire, 5 * wire - die.dieHardnessHRC), 2 * wire],
    [Math.min(200, 100 + Math.max(0, die.temperatureC - 60)), 100],
  ];
  const [numerator, denominator] = [0, 1].map((index) =>
    factors.reduce((product, factor) => product * BigInt(factor[index]), 1n),
  );
  if (2n * numerator < denominator) {
    return [1n, 2n];
  }
  return numerator > 6n * denominator ? [6n, 1n] : [numerator, denominator];
}

/** Returns the minutes left in this shift and in the next, on a 24-hour day. */
function listShiftMinutes(shifts, now) {
  const nowMin = now.getHours() * 60 + now.getMinutes();
  return [-1, 0, 1, 2]
    .flatMap((day) =>
      shifts.map(({ start, lengthMin }) => {
        const [hours, minutes] = start.split(':').map(Number);
        const startMin = day * 1_440 + hours * 60 + minutes;
        return [Math.max(startMin, nowMin), startMin + lengthMin];
      }),
    )
    .filter(([, endMin]) => endMin > nowMin)
    .sort((first, second) => first[1] - second[1])
    .map(([startMin, endMin]) => endMin - startMin);
}

it('equals exact arithmetic for remaining strokes and used life', () => {
  const property = fc.property(inputArbitrary, (input) => {
    const [numerator, denominator] = calculateExactWearFactor(input.die);
    const nominal = BigInt(input.die.nominalStrokes) * denominator;
    const consumed = BigInt(input.readings[0].counter) * numerator;

    expect(calculateDieLife(input)).toMatchObject({
      remaining: Math.max(0, Number((nominal - consumed) / numerator)),
      usedPct: Number((consumed * 100n) / nominal),
    });
  });
  fc.assert(property, RUNS);
});

it('never improves the risk with time alone', () => {
  const property = fc.property(
    inputArbitrary,
    fc.nat(2_000),
    fc.nat(2_000),
    (input, firstMin, laterMin) => {
      const [earlierRank, laterRank] = [firstMin, firstMin + laterMin].map(
        (minutes) => {
          const now = new Date(input.now.getTime() + minutes * 60_000);
          return RISKS.indexOf(calculateDieLife({ ...input, now }).risk);
        },
      );

      expect(laterRank).toBeGreaterThanOrEqual(earlierRank);
    },
  );
  fc.assert(property, RUNS);
});

it('gives the same result when one reading is split into two', () => {
  const property = fc.property(
    inputArbitrary,
    fc.nat(100),
    (input, splitPct) => {
      const [reading] = input.readings;
      const earlierReading = {
        ...reading,
        counter: Math.floor((reading.counter * splitPct) / 100),
        takenAt: new Date(input.now.getTime() - 3_600_000).toISOString(),
      };

      expect(
        calculateDieLife({ ...input, readings: [earlierReading, reading] }),
      ).toEqual(calculateDieLife(input));
    },
  );
  fc.assert(property, RUNS);
});

it('equals the capacity formula at the moment of a reading', () => {
  const winterInputs = inputArbitrary.filter(({ now }) => now.getMonth() === 0);
  const property = fc.property(winterInputs, (input) => {
    const { remaining, window } = calculateDieLife(input);
    const { strokesPerMin, utilisationPct } = input.station;
    const [thisShiftMin, nextShiftMin] = listShiftMinutes(
      input.shifts,
      input.now,
    );
    const minutesByWindow = {
      thisShift: thisShiftMin,
      nextShift: thisShiftMin + nextShiftMin,
      later: Infinity,
    };
    const expectedWindow = Object.keys(minutesByWindow).find(
      (name) =>
        remaining * 100 <=
        strokesPerMin * utilisationPct * minutesByWindow[name],
    );

    expect(window).toBe(expectedWindow);
  });
  fc.assert(property, RUNS);
});
