import { sortBy } from 'lodash-es';
import type { DieSnapshot, Risk } from './dieLife';
import { createNaturalSortKey } from './textKeys';

const RISK_RANKS: Record<Risk, number> = { critical: 0, watch: 1, healthy: 2 };

/** Sorts by risk, then by fewest remaining strokes. */
export function sortByUrgency(
  snapshots: readonly DieSnapshot[],
): DieSnapshot[] {
  return sortBy(
    snapshots,
    ({ life }) => RISK_RANKS[life.risk],
    ({ life }) => life.remaining,
  );
}

/**
 * Returns every die id once, by station and then code, starting at `firstDieId`
 * and wrapping around.
 */
export function listReadingSequence(
  snapshots: readonly DieSnapshot[],
  firstDieId: string,
): string[] {
  const dieIds = sortBy(
    snapshots,
    ({ station }) => createNaturalSortKey(station.name),
    ({ die }) => createNaturalSortKey(die.code),
  ).map(({ die }) => die.id);
  const firstIndex = dieIds.indexOf(firstDieId);
  return [...dieIds.slice(firstIndex), ...dieIds.slice(0, firstIndex)];
}
