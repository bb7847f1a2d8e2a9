/** The equivalent of `Map.groupBy`, which Hermes lacks. */
export function groupBy<Item, Key>(items: Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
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

/** Returns the index of the first entry of `keys` that repeats an earlier one, or -1. */
export function findDuplicateIndex(keys: string[]): number {
  const seenKeys = new Set<string>();
  return keys.findIndex(key => {
    const isDuplicate = seenKeys.has(key);
    seenKeys.add(key);
    return isDuplicate;
  });
}

/** Returns a function that calls `createValue` once for each key. */
export function memoizeByKey<Key, Value extends object>(
  createValue: (key: Key) => Value,
): (key: Key) => Value {
  const valuesByKey = new Map<Key, Value>();
  return key => {
    let value = valuesByKey.get(key);
    if (value === undefined) {
      value = createValue(key);
      valuesByKey.set(key, value);
    }
    return value;
  };
}
