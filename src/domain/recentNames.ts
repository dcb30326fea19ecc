import { uniqBy } from 'lodash-es';
import { createUniquenessKey } from './textKeys';

const RECENT_NAME_COUNT = 4;

/** Returns the first distinct, non-empty `names`, which are given newest first. */
export function listRecentNames(names: string[]): string[] {
  const distinctNames = uniqBy(names.filter(Boolean), createUniquenessKey);
  return distinctNames.slice(0, RECENT_NAME_COUNT);
}
