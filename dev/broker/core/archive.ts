import { indexFrom } from './sorted';

/** Deals or finished orders, in time order and by position. */
export class Archive<Item extends { ticket: string; position_id: string }> {
  readonly all: Item[] = [];
  private readonly byPosition = new Map<string, Item[]>();

  constructor(private readonly timeOf: (item: Item) => number) {}

  add(item: Item): void {
    const time = this.timeOf(item);
    this.all.splice(this.all.findLastIndex((other) => this.timeOf(other) <= time) + 1, 0, item);
    const siblings = this.byPosition.get(item.position_id);
    if (siblings) siblings.push(item);
    else this.byPosition.set(item.position_id, [item]);
  }

  load(items: Item[]): void {
    for (const item of items.toSorted((a, b) => this.timeOf(a) - this.timeOf(b))) this.add(item);
  }

  between(from: number, to: number): Item[] {
    return this.all.slice(indexFrom(this.all, this.timeOf, from), indexFrom(this.all, this.timeOf, to));
  }

  ofPosition(positionId: string): Item[] {
    return this.byPosition.get(positionId) ?? [];
  }
}
