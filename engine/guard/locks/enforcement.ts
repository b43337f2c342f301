import { ZERO } from '../../../domain/decimal';
import { DealReason, isEntry } from '../../ledger/deals';
import type { CloseMark } from '../../ledger/magic';
import type { Holding } from '../account/holding';
import type { Closer } from '../closing/closer';
import { dropIntent } from '../closing/intents';
import type { GuardState } from '../state';
import { keptVolume, updateKeptExposure } from './keptExposure';
import { markOfBreach } from './locks';

const LOCKED: CloseMark = { reason: 'locked', detail: 0 };

/** On a netting account, whoever added last need not be who opened the position. */
function isExpertsDoing({ deals }: GuardState, { position }: Holding): boolean {
  const lastEntry = deals.of(position.id).findLast(isEntry);
  return lastEntry ? lastEntry.reason === DealReason.Expert : position.byExpert;
}

/** We can only close what an EA opens, which costs the spread each time, so the trader must switch it off. */
function tellOfExpert(state: GuardState, symbol: string): void {
  if (state.memory.told.expertTrading) return;
  state.memory.told.expertTrading = true;
  state.emit({ code: 'expert_trading_while_locked', params: { symbol } });
}

/** Has the closer undo whatever the locks forbid, and withdraws what they no longer do. */
export function enforceLocks(state: GuardState, closer: Closer): void {
  const { locks, kept, cancels } = state.memory;
  const breach = (locks.overall ?? locks.daily)?.breach;
  const caught = new Set(breach?.keys);
  const breachMark = breach && markOfBreach(breach);
  if (kept) updateKeptExposure(state, kept);

  for (const holding of state.book.holdings) {
    const target = breach ? ZERO : kept && keptVolume(state, kept, holding);
    if (breachMark && caught.has(holding.key)) {
      closer.close(holding, 'lock', breachMark);
    } else if (target?.lt(holding.volume)) {
      closer.close(holding, 'lock', LOCKED, target);
      if (isExpertsDoing(state, holding)) tellOfExpert(state, holding.position.symbol);
    } else {
      dropIntent(state, holding.notes, 'lock');
    }
  }

  for (const order of state.book.snapshot?.orders ?? []) {
    if (order.pending && (breach || (kept && !kept.orders[order.ticket]))) {
      cancels[order.ticket] ??= 'lock';
      const lockedSince = Math.min(...Object.values(locks).map((lock) => lock.since));
      if (order.byExpert && order.setupTime >= lockedSince) tellOfExpert(state, order.symbol);
    } else if (cancels[order.ticket] === 'lock') {
      delete cancels[order.ticket];
    }
  }
}
