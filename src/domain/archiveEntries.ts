import { sortedIndexBy } from 'lodash-es';
import { sortByKey } from '../utils/sorting';
import type { DieSnapshot, Risk } from './dieLife';
import { getAchievedPct } from './dieLifecycle';
import type { Change, ChangeReason, Die, RetiredDie } from './records';
import { createNaturalSortKey, createSearchKey } from './textKeys';

export type DieState = Risk | 'retired';
export type ArchiveOrder = 'risk' | 'code' | 'lifeUsed' | 'newest';

/** Precomputed, so that filtering and sorting only compare primitives. */
interface EntryKeys {
  stationId: string;
  codeKey: string;
  /** The search keys of the code and the material, on separate lines. */
  searchKey: string;
  codeSortKey: string;
  createdMs: number;
  usedRatio: number;
}

interface ActiveEntry extends EntryKeys {
  state: Risk;
  die: Die;
  snapshot: DieSnapshot;
}

interface RetiredEntry extends EntryKeys {
  state: 'retired';
  die: RetiredDie;
  achievedPct: number;
  /** Undefined for a die that was retired without a change. */
  reason: ChangeReason | undefined;
}

export type ArchiveEntry = ActiveEntry | RetiredEntry;

function createEntryKeys(die: Die, usedRatio: number): EntryKeys {
  const codeKey = createSearchKey(die.code);
  return {
    stationId: die.stationId,
    codeKey,
    searchKey: [codeKey, createSearchKey(die.material)].join('\n'),
    codeSortKey: createNaturalSortKey(die.code),
    createdMs: Date.parse(die.createdAt),
    usedRatio,
  };
}

export function createActiveEntry(snapshot: DieSnapshot): ArchiveEntry {
  const { die, life } = snapshot;
  const keys = createEntryKeys(die, life.consumedEq / die.nominalStrokes);
  return { state: life.risk, ...keys, die, snapshot };
}

export function createRetiredEntry(
  die: RetiredDie,
  replacingChange: Change | undefined,
): ArchiveEntry {
  const usedRatio = replacingChange
    ? replacingChange.achievedPct / 100
    : die.consumedEq / die.nominalStrokes;
  return {
    state: 'retired',
    ...createEntryKeys(die, usedRatio),
    die,
    achievedPct: getAchievedPct(die, replacingChange),
    reason: replacingChange?.reason,
  };
}

const SORT_KEY_GETTERS: Record<
  Exclude<ArchiveOrder, 'risk'>,
  (entry: ArchiveEntry) => string | number
> = {
  code: (entry) => entry.codeSortKey,
  lifeUsed: (entry) => -entry.usedRatio,
  newest: (entry) => -entry.createdMs,
};

/** Sorts `retiredEntries`, which are given newest retired first. */
export function sortRetiredEntries(
  retiredEntries: readonly ArchiveEntry[],
  order: ArchiveOrder,
): readonly ArchiveEntry[] {
  return order === 'risk'
    ? retiredEntries
    : sortByKey(retiredEntries, SORT_KEY_GETTERS[order]);
}

/**
 * Inserts `activeEntries`, given most urgent first, into `sortedRetiredEntries`.
 * A new reading therefore does not sort the whole history again.
 */
export function mergeActiveEntries(
  activeEntries: readonly ArchiveEntry[],
  sortedRetiredEntries: readonly ArchiveEntry[],
  order: ArchiveOrder,
): ArchiveEntry[] {
  if (order === 'risk') {
    return activeEntries.concat(sortedRetiredEntries);
  }
  const merged = sortedRetiredEntries.slice();
  // Each entry goes before its ties, so reverse insertion keeps ties stable.
  for (const entry of activeEntries.slice().reverse()) {
    const index = sortedIndexBy(merged, entry, SORT_KEY_GETTERS[order]);
    merged.splice(index, 0, entry);
  }
  return merged;
}
