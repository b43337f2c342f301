import { bell, seededRandom } from '../broker/prices/random';

/** Every choice in a run comes from here, so that its seed replays it. */
export class Dice {
  private readonly random: () => number;

  constructor(...keys: number[]) {
    this.random = seededRandom(...keys);
  }

  chance(probability: number): boolean {
    return this.random() < probability;
  }

  between(low: number, high: number): number {
    return low + this.random() * (high - low);
  }

  /** Both ends included. */
  whole(low: number, high: number): number {
    return Math.floor(this.between(low, high + 1));
  }

  /** As likely in each order of magnitude, so that races come up as often as long waits. */
  duration(shortestMs: number, longestMs: number): number {
    return Math.round(shortestMs * (longestMs / shortestMs) ** this.random());
  }

  bell(): number {
    return bell(this.random);
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.whole(0, items.length - 1)]!;
  }

  weighted<Item>(choices: readonly (readonly [weight: number, item: Item])[]): Item {
    let left = this.random() * choices.reduce((total, [weight]) => total + weight, 0);
    return (choices.find(([weight]) => (left -= weight) < 0) ?? choices[0]!)[1];
  }
}
