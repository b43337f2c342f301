import type { Account } from '../core/account';
import { applyTicks, type TickInput } from '../core/ticks';

/** As many as one poll of a very busy terminal might find. */
const TICKS_A_POLL = 50;
const POLL_MS = 1;

const queues = new WeakMap<Account, Promise<void>>();

async function play(account: Account, ticks: TickInput[]): Promise<void> {
  for (let sent = 0; sent < ticks.length; sent += TICKS_A_POLL) {
    if (sent > 0 && account.positions.size > 0) {
      await new Promise<void>((resume) => account.clock.after(POLL_MS, resume));
    }
    applyTicks(account, ticks.slice(sent, sent + TICKS_A_POLL));
  }
}

/**
 * Plays a batch after those before it, a poll's worth at a time. A close can then arrive while a long batch is
 * still playing, and fill near the tick that caused it rather than hours of market later.
 */
export function playTicks(account: Account, ticks: TickInput[]): Promise<void> {
  // An unknown symbol refuses the whole batch.
  for (const { symbol } of ticks) account.instrument(symbol);
  const played = (queues.get(account) ?? Promise.resolve()).then(() => play(account, ticks));
  queues.set(account, played);
  return played;
}
