const LOOK_EVERY_MS = 1_000;
/** By then an API has given up on this engine, and told the trader that the request failed. */
const FROZEN_AFTER_MS = 4_000;
const THAW_MS = 1_000;

/**
 * Notices that this process has stood still, as in a suspended virtual machine. Requests that waited in its
 * sockets meanwhile are stale: a late flatten would close other positions than the trader meant.
 */
export class FreezeWatch {
  private lookedAt = Date.now();
  private thawedAt = -Infinity;
  private readonly timer = setInterval(() => this.hasJustThawed(), LOOK_EVERY_MS);

  hasJustThawed(): boolean {
    const now = Date.now();
    if (now - this.lookedAt > FROZEN_AFTER_MS) this.thawedAt = performance.now();
    this.lookedAt = now;
    return performance.now() - this.thawedAt < THAW_MS;
  }

  stop(): void {
    clearInterval(this.timer);
  }
}
