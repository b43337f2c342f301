/** A tick that trips one account usually trips others, whose copies of it are still on their way in. */
const QUIET_AFTER_ORDER_MS = 5;
const LONGEST_HOLD_MS = 50;
/** An engine that is swamped makes few passes. One piece for each would leave its records ever further behind. */
const OVERDUE_MS = 250;

/**
 * Everything that can wait (recording, publishing, logging) takes its turn here. One piece runs for each pass
 * of the event loop, so a tick that is waiting on a socket is never behind more than one of them.
 */
export class Background {
  private readonly waiting: { since: number; proceed: () => void }[] = [];
  private quietUntil = 0;

  turn(): Promise<void> {
    return new Promise((proceed) => {
      if (this.waiting.push({ since: performance.now(), proceed }) === 1) setImmediate(this.next);
    });
  }

  orderSent(at: number): void {
    this.quietUntil = at + QUIET_AFTER_ORDER_MS;
  }

  private readonly next = (): void => {
    const [first] = this.waiting;
    if (!first) return;
    const holdMs = Math.min(this.quietUntil, first.since + LONGEST_HOLD_MS) - performance.now();
    if (holdMs > 0) return void setTimeout(this.next, Math.ceil(holdMs));
    const overdueBefore = performance.now() - OVERDUE_MS;
    do this.waiting.shift()?.proceed();
    while (this.waiting[0] && this.waiting[0].since < overdueBefore);
    if (this.waiting.length > 0) setImmediate(this.next);
  };
}
