/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `parts` of an accessible name. */
export function joinNameParts(
  ...parts: (string | false | undefined)[]
): string {
  return parts.filter(Boolean).join(', ');
}

/** Joins `items` as "a, b and c". */
export function joinList(
  items: readonly string[],
  conjunction: 'and' | 'or',
): string {
  const leadingItems = items.slice(0, -1).join(', ');
  return [leadingItems, items.at(-1)].filter(Boolean).join(` ${conjunction} `);
}

/** Counts code points, as zod's length checks do. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

export function countUtf8Bytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
