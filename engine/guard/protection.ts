import type { AccountLive, BlindReason, TradeBlock } from '../../domain/account';
import type { Closer } from './closing/closer';
import { dropIntent } from './closing/intents';
import type { GuardState } from './state';

/** Whether the account is protected, and telling the trader when that changes. */

/** The terminal's own flags, or else the broker's refusal of our closes. */
const tradeBlockOf = ({ book }: GuardState, closer: Closer): TradeBlock | null =>
  book.snapshot?.tradeBlock ?? (closer.gates.isTradingDisabled ? 'trading_disabled' : null);

export function protectionOf(
  state: GuardState,
  closer: Closer,
): Pick<AccountLive, 'protection' | 'protectionReason'> {
  const tradeBlock = tradeBlockOf(state, closer);
  if (state.blind) return { protection: 'blind', protectionReason: state.blind };
  if (tradeBlock) return { protection: 'watch_only', protectionReason: tradeBlock };
  if (!state.memory.ruleSet) return { protection: 'no_rules', protectionReason: 'no_rules' };
  // Without today's deals the daily limits cannot be judged.
  if (!state.memory.day.rebuilt) return { protection: 'blind', protectionReason: 'connecting' };
  return { protection: 'protected', protectionReason: null };
}

/** Closes that were decided while nobody meant us to act must not go off hours later. The rules judge afresh. */
export function dropStaleCloses(state: GuardState): void {
  for (const notes of Object.values(state.memory.positions)) dropIntent(state, notes, 'rule');
  state.memory.cancels = {};
  state.memory.flattening = null;
}

export function goBlind(state: GuardState, reason: BlindReason): null {
  const { told, day, ruleSet } = state.memory;
  state.blind = reason;
  state.liveSince = Infinity;
  state.isHistoryCurrent = false;
  state.book.onFeedLost();
  if (reason === 'not_connected') dropStaleCloses(state);

  const wasEverConnected = ruleSet !== null || day.openingBalance !== null;
  const isNews = !told.blind || (reason !== 'feed_lost' && reason !== told.blind.reason);
  if (wasEverConnected && isNews) {
    told.blind = { reason, since: told.blind?.since ?? state.now };
    state.emit({ code: 'protection_lost', params: { reason } });
  }
  return null;
}

export function goLive(state: GuardState): void {
  const { now, memory } = state;
  state.blind = null;
  state.liveSince = now;
  state.resumedAt = Math.min(state.resumedAt, now);
  if (memory.told.blind)
    state.emit({ code: 'protection_restored', params: { blindMs: now - memory.told.blind.since } });
  memory.told.blind = null;
  state.out.record();
}

export function announceTradeBlock(state: GuardState, closer: Closer): void {
  const { told } = state.memory;
  const reason = tradeBlockOf(state, closer);
  if (reason === told.tradeBlock) return;
  if (told.tradeBlock === 'investor_password') dropStaleCloses(state);
  told.tradeBlock = reason;
  closer.gates.hurry();
  state.emit(
    reason ? { code: 'trading_blocked', params: { reason } } : { code: 'trading_restored', params: {} },
  );
}
