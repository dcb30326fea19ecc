import type { Reading } from './records';

/** Returns the strokes that `reading` adds. The first reading counts from 0. */
export function calculateAddedStrokes(
  reading: Pick<Reading, 'counter' | 'segmentStart' | 'rolloverStrokes'>,
  previousReading: Reading | undefined,
): number {
  return reading.segmentStart
    ? (reading.rolloverStrokes ?? 0)
    : reading.counter - (previousReading?.counter ?? 0);
}

/**
 * Returns the equivalent strokes consumed by `readings`, oldest first. Integer
 * strokes are summed per wear factor before multiplying, so rounding error does
 * not grow with the number of readings.
 */
export function calculateConsumedEq(readings: readonly Reading[]): number {
  const strokesByFactor = new Map<number, number>();
  readings.forEach((reading, index) => {
    const strokes = calculateAddedStrokes(reading, readings[index - 1]);
    const subtotal = strokesByFactor.get(reading.wearFactor) ?? 0;
    strokesByFactor.set(reading.wearFactor, subtotal + strokes);
  });

  let consumedEq = 0;
  strokesByFactor.forEach((strokes, wearFactor) => {
    consumedEq += strokes * wearFactor;
  });
  return consumedEq;
}

export interface ConsumptionStep {
  reading: Reading;
  addedStrokes: number;
  /** The running total, for charts only: it accumulates rounding error. */
  cumulativeEq: number;
}

export function listConsumptionSteps(
  readings: readonly Reading[],
): ConsumptionStep[] {
  let cumulativeEq = 0;
  return readings.map((reading, index) => {
    const addedStrokes = calculateAddedStrokes(reading, readings[index - 1]);
    cumulativeEq += addedStrokes * reading.wearFactor;
    return { reading, addedStrokes, cumulativeEq };
  });
}
