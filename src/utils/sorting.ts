/**
 * Returns a copy of `items`, stably sorted by ascending key. Strings compare by
 * code unit, because localeCompare is slow on Hermes for Android.
 */
export function sortByKey<Item, Key extends string | number>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Item[] {
  return items.slice().sort((first, second) => {
    const firstKey = getKey(first);
    const secondKey = getKey(second);
    if (firstKey === secondKey) {
      return 0;
    }
    return firstKey < secondKey ? -1 : 1;
  });
}
