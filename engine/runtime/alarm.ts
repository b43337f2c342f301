/** Timers follow the monotonic clock, so a long sleep would miss a correction of the wall clock. */
const LONGEST_SLEEP_MS = 10_000;

/** One timer for a moment that keeps moving. It is set after every tick, and only an earlier moment costs. */
export class Alarm {
  private due = Infinity;
  private wakesAt = Infinity;
  private timer: NodeJS.Timeout | undefined;

  constructor(private readonly ring: () => void) {}

  set(due: number, now: number): void {
    this.due = due;
    if (due >= this.wakesAt) return;
    clearTimeout(this.timer);
    this.wakesAt = Math.min(due, now + LONGEST_SLEEP_MS);
    this.timer = setTimeout(this.wake, Math.max(1, this.wakesAt - now));
  }

  cancel(): void {
    clearTimeout(this.timer);
  }

  private readonly wake = (): void => {
    const now = Date.now();
    this.wakesAt = Infinity;
    if (now >= this.due) this.ring();
    else this.set(this.due, now);
  };
}
