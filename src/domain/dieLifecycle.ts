import { findLast, omit } from 'lodash-es';
import { calculateConsumedEq } from './consumption';
import { LIMITS } from './limits';
import type { Change, Die, DieSetup, Reading, RetiredDie } from './records';
import { calculateWholePct, roundDown } from './tolerance';
import { findCodeConflict } from './uniqueness';
import { assertNoConflict } from './UserFacingError';

export function buildActiveDie(
  setup: DieSetup,
  id: string,
  createdAt: string,
): Die {
  return { ...setup, id, status: 'active', createdAt, retiredAt: null };
}

export function buildRetiredDie(
  die: Die,
  readings: readonly Reading[],
  retiredAt: string,
): RetiredDie {
  return {
    ...die,
    status: 'retired',
    retiredAt,
    consumedEq: calculateConsumedEq(readings),
    readingCount: readings.length,
  };
}

export function omitStoredTotals(die: RetiredDie): Die {
  return omit(die, 'consumedEq', 'readingCount');
}

export function buildReactivatedDie(die: RetiredDie): Die {
  return buildActiveDie(omitStoredTotals(die), die.id, die.createdAt);
}

/** Returns the reason why a die with `code` cannot join `activeDies`, if any. */
function findActivationConflict(
  code: string,
  activeDies: readonly Die[],
): string | undefined {
  return activeDies.length >= LIMITS.activeDies
    ? `The line already has ${LIMITS.activeDies} active dies, which is the limit. Retire one first.`
    : findCodeConflict(code, activeDies);
}

export function appendActiveDie(activeDies: readonly Die[], die: Die): Die[] {
  assertNoConflict(findActivationConflict(die.code, activeDies));
  return [...activeDies, die];
}

/** Returns the change among a die's `changes` that installed its successor. */
export function findReplacingChange(
  changes: readonly Change[],
): Change | undefined {
  return findLast(changes, (change) => change.newDieId !== null);
}

/** Returns the achieved life of `die` in percent, rounded down. */
export function getAchievedPct(
  die: RetiredDie,
  replacingChange: Change | undefined,
): number {
  return replacingChange
    ? roundDown(replacingChange.achievedPct)
    : calculateWholePct(die.consumedEq, die.nominalStrokes);
}
