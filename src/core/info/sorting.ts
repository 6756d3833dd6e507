type SortKey = string | number;

/** A stable ascending sort on each key in turn. `getKeys` runs once for each item. */
export function sortByKeys<Item>(
  items: readonly Item[],
  getKeys: (item: Item) => SortKey[],
): Item[] {
  return items
    .map((item) => ({ item, keys: getKeys(item) }))
    .sort((first, second) => compareKeys(first.keys, second.keys))
    .map(({ item }) => item);
}

function compareKeys(firstKeys: SortKey[], secondKeys: SortKey[]): number {
  for (let index = 0; index < firstKeys.length; index += 1) {
    const first = firstKeys[index] ?? 0;
    const second = secondKeys[index] ?? 0;
    if (first !== second) return first < second ? -1 : 1;
  }
  return 0;
}
