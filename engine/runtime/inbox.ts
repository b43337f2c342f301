import type { FeedEvent, Tick } from '../broker';

const TICKS_PER_SLICE = 50;
/** Past this we catch up at once. That stalls our reading of the pipe, and so slows the sender. */
const MOST_WAITING_SLICES = 2_000;

/** Ticks of different symbols with one time are judged together, so a slice never ends between them. */
function* slicesOf(ticks: Tick[]): Generator<Tick[]> {
  const together = new Set<string>();
  let slice: Tick[] = [];
  for (const tick of ticks) {
    if (tick.time !== slice.at(-1)?.time || together.has(tick.symbol)) {
      together.clear();
      if (slice.length >= TICKS_PER_SLICE) {
        yield slice;
        slice = [];
      }
    }
    together.add(tick.symbol);
    slice.push(tick);
  }
  yield slice;
}

/**
 * Hands a feed on in order and, as a rule, at once. A flood of ticks goes a slice for each pass of the event
 * loop, so that other accounts' ticks get in between.
 */
export class Inbox {
  private readonly waiting: (() => void)[] = [];

  constructor(private readonly deliver: (event: FeedEvent) => void) {}

  receive(event: FeedEvent): void {
    if (event.type === 'ticks' && event.ticks.length > TICKS_PER_SLICE) {
      const slices = slicesOf(event.ticks);
      if (this.waiting.length === 0) this.deliver({ ...event, ticks: slices.next().value });
      for (const ticks of slices) this.enqueue(() => this.deliver({ ...event, ticks }));
    } else if (this.waiting.length === 0) {
      this.deliver(event);
    } else {
      this.enqueue(() => this.deliver(event));
    }
  }

  /** Resolves once all that has been received so far has been delivered. */
  async caughtUp(): Promise<void> {
    if (this.waiting.length > 0) await new Promise<void>((resolve) => this.enqueue(resolve));
  }

  private enqueue(delivery: () => void): void {
    if (this.waiting.push(delivery) === 1) setImmediate(this.next);
    if (this.waiting.length > MOST_WAITING_SLICES) this.waiting.shift()?.();
  }

  private readonly next = (): void => {
    this.waiting.shift()?.();
    if (this.waiting.length > 0) setImmediate(this.next);
  };
}
