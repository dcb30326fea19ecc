import type { ArchiveEntry, DieState } from './archiveEntries';
import type { Station } from './records';
import { createSearchKey } from './textKeys';

export const DIE_STATES: readonly DieState[] = [
  'healthy',
  'watch',
  'critical',
  'retired',
];

interface ArchiveQuery {
  searchText: string;
  /** Null selects every station. */
  stationId: string | null;
}

export interface ArchiveMatches {
  entries: ArchiveEntry[];
  countByState: Record<DieState, number>;
}

function includesAllWords(key: string, words: string[]): boolean {
  // An indexed loop: this runs once per die on every keystroke.
  for (let index = 0; index < words.length; index++) {
    if (!key.includes(words[index] as string)) {
      return false;
    }
  }
  return true;
}

/**
 * Returns the `entries` of every state that match `query`, in their given
 * order, except that exact code matches come first.
 */
export function searchArchive(
  entries: readonly ArchiveEntry[],
  stations: readonly Station[],
  { searchText, stationId }: ArchiveQuery,
): ArchiveMatches {
  const words = searchText.split(/\s+/).map(createSearchKey).filter(Boolean);
  const exactCodeKey = words.length > 0 ? words.join('') : null;

  // Words found in a station's name are matched for all of that station's dies.
  const unmatchedWordsByStationId = new Map<string, string[]>();
  for (const station of stations) {
    if (stationId === null || station.id === stationId) {
      const nameKey = createSearchKey(station.name);
      const unmatchedWords = words.filter((word) => !nameKey.includes(word));
      unmatchedWordsByStationId.set(station.id, unmatchedWords);
    }
  }

  const countByState = { healthy: 0, watch: 0, critical: 0, retired: 0 };
  const exactMatches: ArchiveEntry[] = [];
  const otherMatches: ArchiveEntry[] = [];
  entries.forEach((entry) => {
    const unmatchedWords = unmatchedWordsByStationId.get(entry.stationId);
    if (unmatchedWords && includesAllWords(entry.searchKey, unmatchedWords)) {
      countByState[entry.state] += 1;
      const isExact = entry.codeKey === exactCodeKey;
      (isExact ? exactMatches : otherMatches).push(entry);
    }
  });
  return { entries: exactMatches.concat(otherMatches), countByState };
}

/** Keeps the `entries` in any of `states`. Empty `states` keep every entry. */
export function filterByState(
  entries: ArchiveEntry[],
  states: readonly DieState[],
): ArchiveEntry[] {
  return states.length === 0
    ? entries
    : entries.filter((entry) => states.includes(entry.state));
}
