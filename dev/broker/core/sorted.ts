/** The index of the first item at or after `time`, in a list that is in time order. */
export function indexFrom<Item>(
  items: readonly Item[],
  timeOf: (item: Item) => number,
  time: number,
): number {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (timeOf(items[middle]!) < time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Drops the oldest items in batches, so that a list stays bounded without a shift on every push. */
export function keepLast(items: unknown[], count: number): void {
  if (items.length > count * 1.25) items.splice(0, items.length - count);
}
