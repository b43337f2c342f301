import { dec } from '../../../domain/decimal';
import type { Deal } from '../../broker';
import { inDealOrder, isExit, isReversal, netOfDeal, sideOfDeal } from '../../ledger/deals';
import { closeReasonOf, markOfDeal } from '../../ledger/magic';
import { isFlat, netOfTrade, tradesOfPosition } from '../../ledger/trades';
import { positionKey } from '../account/holding';
import { isOrderedAfter } from '../locks/keptExposure';
import { recoverLock } from '../locks/locks';
import type { PositionNotes } from '../memory';
import type { Plans } from '../plans/plans';
import type { GuardState } from '../state';
import { settleReceipts } from './receipts';

/** What follows once the broker shows a close: its notes, its events and the end of the position's memory. */

/** Matches one of our deals to the request that made it. False if we have no record of sending one. */
function noteFill(state: GuardState, key: string, deal: Deal): boolean {
  const notes = state.memory.positions[key];
  const receipt = notes && settleReceipts(notes, deal, state.resumedAt);
  if (!receipt) return false;
  const filledAt = receipt.filledAt ?? (receipt.sentAt >= state.liveSince ? state.now : null);
  state.out.record().fills.push({
    dealTicket: deal.ticket,
    positionId: deal.positionId,
    requestedPrice: receipt.decidedPrice,
    latencyMs: filledAt === null ? null : filledAt - receipt.sentAt,
  });
  return true;
}

function announceClose(state: GuardState, key: string, deal: Deal): void {
  const trades = tradesOfPosition(state.deals.of(deal.positionId));
  const trade = trades.find(({ exits }) => exits.some((fill) => fill.deal === deal));
  if (!trade) return;
  const partial =
    !isFlat(trade) || trade.exits.at(-1)?.deal !== deal || state.book.holding(key) !== undefined;
  const { positionId, symbol, volume, price } = deal;
  const params = {
    currency: state.currency,
    tradeId: trade.id,
    positionId,
    symbol,
    side: trade.side,
    reason: closeReasonOf(deal),
    volume,
    price,
    // A position closed in one go reads the same here as in the history, entry costs included.
    pnl: (!partial && trade.exits.length === 1 ? netOfTrade(trade) : netOfDeal(deal)).toString(),
    partial,
  };
  state.emit({ code: 'position_closed', params }, { key: `close:${deal.ticket}` });
}

export function takeInExits(state: GuardState, plans: Plans, newDeals: Deal[]): void {
  // A watching connection sees the closes of the one that trades, and must not claim them.
  const canTrade = state.book.snapshot?.tradeBlock !== 'investor_password';
  for (const deal of newDeals.filter(isExit).sort(inDealOrder)) {
    const key = positionKey(deal.positionId, sideOfDeal(deal) === 'buy' ? 'sell' : 'buy');
    const mark = canTrade ? markOfDeal(deal) : null;
    const wasRecorded = mark !== null && noteFill(state, key, deal);
    if (!wasRecorded && deal.time < state.memory.guardedSince) continue;
    if (mark) {
      recoverLock(state, deal, mark);
      plans.onOwnDeal(key, deal, mark, wasRecorded);
    }
    if (mark || closeReasonOf(deal) === 'stop_out') announceClose(state, key, deal);
  }
}

/** Says how long a flatten took. One that ended with its lock, unfinished, says nothing. */
export function announceFlat(state: GuardState): void {
  const { memory, book, now } = state;
  if (!memory.flattening) return;
  const { reason, since, keys } = memory.flattening;
  if (keys.some((key) => book.holding(key)?.notes.intents.length)) return;
  memory.flattening = null;
  if (!book.snapshot?.tradeBlock && !keys.some((key) => book.holding(key))) {
    state.emit({ code: 'flat', params: { reason, tookMs: now - since } });
  }
}

function recordExcursion(
  state: GuardState,
  { positionId, side, lowest, highest, watched }: PositionNotes,
): void {
  const [best, worst] = side === 'buy' ? [highest, lowest] : [lowest, highest];
  const excursion = { positionId, side, best: dec(best).toString(), worst: dec(worst).toString(), watched };
  state.out.record().excursions.push(excursion);
}

/** Until the history is read, our last closes' deals may be to come, or an addition that keeps the position open. */
export function retireClosedPositions(state: GuardState): void {
  if (!state.isHistoryCurrent) return;
  for (const [key, notes] of Object.entries(state.memory.positions)) {
    if (!state.book.isOver(key)) continue;
    recordExcursion(state, notes);
    delete state.memory.positions[key];
  }
}

/** Reversed and back, a position has its old key. What was decided for the first trade must not close the second. */
export function retireReversedPositions(state: GuardState, plans: Plans, newDeals: Deal[]): void {
  const { kept } = state.memory;
  for (const deal of newDeals.filter(isReversal)) {
    const key = positionKey(deal.positionId, sideOfDeal(deal));
    const notes = state.memory.positions[key];
    if (kept && isOrderedAfter(kept.cause, deal.order, deal.time)) delete kept.positions[key];
    if (!notes || notes.heldSince >= deal.time) continue;
    recordExcursion(state, notes);
    notes.heldSince = deal.time;
    notes.lowest = notes.highest = Number(deal.price);
    notes.watched = [[state.now, state.now]];
    notes.intents = notes.intents.filter((intent) => intent.heldSince >= deal.time);
    plans.onReversed(key, deal.time);
    delete kept?.positions[key];
  }
}
