import { LEASE_MS } from '../../db/fleet';
import type { Claimant } from './claims';

/** We stop trusting the lease this long before another engine may act on its end. */
const MARGIN_MS = 2_000;

/**
 * Whether this engine can be sure that its accounts are still its own. It goes by the wall clock, which unlike
 * the monotonic one also counts the time that a virtual machine was suspended.
 */
export class Lease {
  private heldUntil = 0;
  private heldSince = 0;

  constructor(private readonly engineId: string) {}

  isHeld(now = Date.now()): boolean {
    return now < this.heldUntil;
  }

  /** After an outage every heartbeat is stale, so the others get one lease to show that they are alive. */
  get claimant(): Claimant {
    return { engineId: this.engineId, mayTakeOver: this.isHeld() && Date.now() - this.heldSince >= LEASE_MS };
  }

  /** Counted from before the heartbeat was sent: its answer may have waited out a freeze. */
  renew(sentAt: number): void {
    if (!this.isHeld()) this.heldSince = Date.now();
    this.heldUntil = sentAt + LEASE_MS - MARGIN_MS;
  }

  lose(): void {
    this.heldUntil = 0;
  }
}
