import { setImmediate as nextTurn } from 'node:timers/promises';

const LONGEST_TURN_MS = 0.2;

/** A `map` that keeps returning to the event loop, so that no tick waits for the whole of it. */
export async function mapInTurns<Item, Result>(
  items: Iterable<Item>,
  map: (item: Item) => Result,
): Promise<Result[]> {
  const results = [];
  let turnStart = performance.now();
  for (const item of items) {
    if (performance.now() - turnStart > LONGEST_TURN_MS) {
      await nextTurn();
      turnStart = performance.now();
    }
    results.push(map(item));
  }
  return results;
}
