import type { AccountLive } from '../../../domain/account';

const FRAME_MS = 16;
const ACCOUNTS_PER_FRAME = 2;

/**
 * Keeps only the newest figures of each account and hands over a few accounts a frame, in turn. One
 * market move reaches every account at once, and drawing them all in the same frame would drop the next.
 */
export function createLiveQueue(apply: (accountId: string, live: AccountLive) => void) {
  const waiting = new Map<string, AccountLive>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function handOver() {
    for (const [accountId, live] of [...waiting].slice(0, ACCOUNTS_PER_FRAME)) {
      waiting.delete(accountId);
      apply(accountId, live);
    }
    timer = waiting.size > 0 ? setTimeout(handOver, FRAME_MS) : undefined;
  }

  return {
    add(accountId: string, live: AccountLive) {
      waiting.set(accountId, live);
      timer ??= setTimeout(handOver, FRAME_MS);
    },
    forget: (accountId: string) => waiting.delete(accountId),
    clear() {
      waiting.clear();
      clearTimeout(timer);
      timer = undefined;
    },
  };
}
