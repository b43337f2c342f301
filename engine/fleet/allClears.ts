import { blindSinceOf, recordEvents } from '../../db/events';
import type { AccountRunner } from '../runtime/runner';

/**
 * While an engine has no lease, an API may tell its traders that protection is lost, and their guards never hear
 * of it. Only the engine can say when that is over: its heartbeat may be back well before a broker's feed.
 */
export class AllClears {
  private owed = new Set<AccountRunner>();

  mayBeOwedTo(runners: AccountRunner[]): void {
    this.owed = new Set(runners);
  }

  async give(): Promise<void> {
    const { owed } = this;
    for (const runner of owed) {
      try {
        if (!runner.isRunning || (await giveAllClear(runner))) owed.delete(runner);
      } catch (error) {
        runner.log.warn({ err: error }, 'Could not give an all-clear');
      }
    }
  }
}

/** False if it is too early to tell. */
async function giveAllClear(runner: AccountRunner): Promise<boolean> {
  const { claim, recorder, publisher } = runner;
  if (!runner.checkStorage()) return false;
  const recorded = await recorder.write(async (tx) => {
    const blindSince = await blindSinceOf(tx, claim.accountId);
    if (blindSince === null) return [];
    // The guard's own all-clear may be among the steps that are still to be stored.
    if (recorder.unstoredSteps > 0 || (runner.view()?.protection ?? 'blind') === 'blind') return null;
    // The loss was stamped by another host's clock.
    const at = Math.max(Date.now(), blindSince);
    return recordEvents(tx, claim.accountId, [
      { code: 'protection_restored', params: { blindMs: at - blindSince }, at },
    ]);
  });
  for (const event of recorded ?? []) publisher.publish({ type: 'event', event });
  return recorded !== null;
}
