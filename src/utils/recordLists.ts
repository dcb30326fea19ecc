interface Identified {
  id: string;
}

export function getById<Item extends Identified>(
  items: readonly Item[],
  id: string,
): Item {
  const match = items.find((item) => item.id === id);
  if (!match) {
    throw new RangeError(`None of ${items.length} items has the id ${id}`);
  }
  return match;
}

export function excludeById<Item extends Identified>(
  items: readonly Item[],
  id: string | null | undefined,
): Item[] {
  return items.filter((item) => item.id !== id);
}

export function updateById<Item extends Identified>(
  items: readonly Item[],
  id: string,
  fields: Partial<Item>,
): Item[] {
  return items.map((item) => (item.id === id ? { ...item, ...fields } : item));
}

/** Groups into a Map, because imported ids are not safe as object keys. */
export function groupByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}

/** Returns the `items` that `otherItems` does not contain, in linear time. */
export function listMissing<Item>(
  items: readonly Item[],
  otherItems: readonly Item[],
): Item[] {
  const others = new Set(otherItems);
  return items.filter((item) => !others.has(item));
}
