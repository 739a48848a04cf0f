/** Returns the integers from 0 to `count` - 1. */
export function createRange(count: number): number[] {
  return Array.from({ length: count }, (_, index) => index);
}

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns each value minus its predecessor. The first value is measured from 0. */
export function getDifferences(cumulativeValues: number[]): number[] {
  return cumulativeValues.map((value, index) => value - (cumulativeValues[index - 1] ?? 0));
}

/** Returns consecutive slices of `chunkSize` items. The last slice may be shorter. */
export function splitIntoChunks<Item>(items: Item[], chunkSize: number): Item[][] {
  return createRange(Math.ceil(items.length / chunkSize)).map((index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

export function groupByKey<Item>(
  items: Item[],
  getKey: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Returns `items[index]`, or throws a RangeError when `index` is out of bounds. */
export function getItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index must be between 0 and ${items.length - 1}, received ${index}`);
  }
  return item;
}
