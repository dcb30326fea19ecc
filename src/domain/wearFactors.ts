import { clamp, maxBy } from 'lodash-es';
import { isAtMost } from './tolerance';

export const MIN_WEAR_FACTOR = 0.5;
export const MAX_WEAR_FACTOR = 6;
export const FACTOR_NAMES = [
  'load',
  'lubrication',
  'hardness',
  'heat',
] as const;

const OVERLOAD_RATIO = 1.2;
const LUBRICATION_FACTORS = { 1: 1.6, 2: 1.3, 3: 1, 4: 0.9, 5: 0.85 };

export type FactorName = (typeof FACTOR_NAMES)[number];

export interface WearConditions {
  tonnage: number;
  ratedTonnage: number;
  lubeGrade: keyof typeof LUBRICATION_FACTORS;
  dieHardnessHRC: number;
  wireHardnessHRC: number;
  temperatureC: number;
}

interface WearFactors extends Record<FactorName, number> {
  /** The product of the four factors. */
  product: number;
  /** W: `product`, clamped to MIN_WEAR_FACTOR..MAX_WEAR_FACTOR. */
  combined: number;
}

export function calculateWearFactors(conditions: WearConditions): WearFactors {
  const loadRatio = conditions.tonnage / conditions.ratedTonnage;
  const hardnessRatio = conditions.dieHardnessHRC / conditions.wireHardnessHRC;

  const load = Math.max(0.5, loadRatio) ** 2;
  const lubrication = LUBRICATION_FACTORS[conditions.lubeGrade];
  const hardness = clamp(1 + (3 - hardnessRatio) * 0.5, 1, 3);
  const heat = clamp(1 + (conditions.temperatureC - 60) / 100, 1, 2);
  const product = load * lubrication * hardness * heat;
  const combined = clamp(product, MIN_WEAR_FACTOR, MAX_WEAR_FACTOR);

  return { load, lubrication, hardness, heat, product, combined };
}

export function isOverloaded(tonnage: number, ratedTonnage: number): boolean {
  return !isAtMost(tonnage, ratedTonnage * OVERLOAD_RATIO);
}

/** Returns the largest factor above 1, if any. */
export function findCostliestFactor(
  factors: WearFactors,
): FactorName | undefined {
  const adverseNames = FACTOR_NAMES.filter((name) => factors[name] > 1);
  return maxBy(adverseNames, (name) => factors[name]);
}
