import type { FeedEvent, Tick } from '../broker';

/** A close leaves when its slice has been judged, so it waits for this many ticks at most. */
const TICKS_PER_SLICE = 4;
const SLICES_PER_PASS = 12;
/** Past this we catch up at once. That stalls our reading of the pipe, and so slows the sender. */
const MOST_WAITING_TICKS = 100_000;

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

/** Returns whether it is complete. */
type Delivery = () => boolean;

const once =
  (task: () => void): Delivery =>
  () => {
    task();
    return true;
  };

/**
 * Hands a feed on in order and, as a rule, at once. A flood of ticks goes a few slices for each pass of the
 * event loop, so that other accounts' ticks get in between.
 */
export class Inbox {
  private readonly waiting: Delivery[] = [];
  private waitingTicks = 0;

  constructor(private readonly deliver: (event: FeedEvent) => void) {}

  receive(event: FeedEvent): void {
    const isLong = event.type === 'ticks' && event.ticks.length > TICKS_PER_SLICE;
    if (!isLong && this.waiting.length === 0) return this.deliver(event);
    const delivery = event.type === 'ticks' ? this.inSlices(event) : once(() => this.deliver(event));
    if (this.waiting.length > 0 || !delivery()) this.enqueue(delivery);
  }

  /** Resolves once all that has been received so far has been delivered. */
  async caughtUp(): Promise<void> {
    if (this.waiting.length > 0) await new Promise<void>((resolve) => this.enqueue(once(resolve)));
  }

  private inSlices(event: FeedEvent & { type: 'ticks' }): Delivery {
    const slices = slicesOf(event.ticks);
    this.waitingTicks += event.ticks.length;
    return () => {
      for (let count = 0; count < SLICES_PER_PASS; count++) {
        const { done, value: ticks } = slices.next();
        if (done) return true;
        this.waitingTicks -= ticks.length;
        this.deliver({ ...event, ticks });
      }
      return false;
    };
  }

  private enqueue(delivery: Delivery): void {
    if (this.waiting.push(delivery) === 1) setImmediate(this.next);
    while (this.waitingTicks > MOST_WAITING_TICKS) this.deliverFirst();
  }

  private deliverFirst(): void {
    if (this.waiting[0]?.()) this.waiting.shift();
  }

  private readonly next = (): void => {
    this.deliverFirst();
    if (this.waiting.length > 0) setImmediate(this.next);
  };
}
