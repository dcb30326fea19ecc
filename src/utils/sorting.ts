/**
 * Returns a copy of `items`, stably sorted by ascending key. Strings compare by
 * code unit, because localeCompare is slow on Hermes for Android. Without a JIT
 * compiler, this is several times faster than lodash's sortBy.
 */
export function sortByKey<Item, Key extends string | number>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Item[] {
  return items
    .map((item) => ({ item, key: getKey(item) }))
    .sort(({ key: firstKey }, { key: secondKey }) => {
      if (firstKey < secondKey) {
        return -1;
      }
      return firstKey > secondKey ? 1 : 0;
    })
    .map(({ item }) => item);
}
