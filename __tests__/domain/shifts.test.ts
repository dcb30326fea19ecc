import fc from 'fast-check';
import {
  getCurrentShift,
  getNextShift,
  getPreviousShift,
} from '../../src/domain/shiftCalendar';
import { suggestShift } from '../../src/domain/shiftPattern';
import { shiftsArbitrary, timeArbitrary } from '../../test/arbitraries';

it('makes getPreviousShift the inverse of getNextShift', () => {
  const property = fc.property(
    shiftsArbitrary,
    timeArbitrary,
    (shifts, time) => {
      const period = getCurrentShift(shifts, time.getTime());

      expect(getPreviousShift(shifts, getNextShift(shifts, period)).endMs).toBe(
        period.endMs,
      );
    },
  );
  fc.assert(property, { numRuns: 1_000 });
});

it('keeps periods disjoint when one ends in the hour that daylight saving skips', () => {
  const shifts = [
    { start: '20:30', lengthMin: 360 },
    { start: '03:00', lengthMin: 360 },
  ];
  const nightShift = getCurrentShift(
    shifts,
    Date.parse('2027-03-28T00:00:00Z'),
  );

  expect(getNextShift(shifts, nightShift).startMs).toBe(nightShift.endMs);
});

it('suggests a new shift in the first gap', () => {
  expect(suggestShift([{ start: '06:00', lengthMin: 1_200 }])).toEqual({
    start: '02:00',
    lengthMin: 240,
  });
});
