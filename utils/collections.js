// Array helpers.

/** Returns the sum of item[propertyName] over items. */
export function sumBy(items, propertyName) {
  return items.reduce((sum, item) => sum + item[propertyName], 0);
}

/** Returns a Map from getKey(item) to the items with that key, in their original order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the first of items for each distinct getKey(item), in their original order. */
export function deduplicateBy(items, getKey) {
  return [...groupBy(items, getKey).values()].map(([firstItem]) => firstItem);
}

/** Returns the entry of options, a list of `{ key, label, icon }`, that has the given key. */
export function findOption(options, key) {
  return options.find((option) => option.key === key);
}

/** Returns a copy of items in ascending order of the string getKey(item). Equal keys keep their order. */
export function sortByKey(items, getKey) {
  return items
    .map((item, index) => ({ item, index, key: getKey(item) }))
    .sort((left, right) => (left.key === right.key ? left.index - right.index : left.key < right.key ? -1 : 1))
    .map(({ item }) => item);
}
