import { dec, larger, smaller, sumOf, ZERO, type Decimal } from '../../../domain/decimal';
import type { Side } from '../../../domain/market';
import type { BrokerOrder } from '../../broker';
import { isEntry } from '../../ledger/deals';
import { positionKey, type Holding } from '../account/holding';
import { volumeByDeals } from '../account/lateNews';
import type { KeptExposure } from '../memory';
import type { GuardState } from '../state';

/** A pause stops new trading only: what was there before it stays, and so do the fills of its pending orders. */

/** How far a terminal's lists may be behind the broker. */
const LIST_LAG_MS = 5_000;

const pendingOrders = ({ book }: GuardState) => book.snapshot?.orders.filter((order) => order.pending) ?? [];

const keptOrder = ({ symbol, side, volume }: BrokerOrder) => ({
  symbol,
  side,
  volume: volume.toString(),
  filled: '0',
});

export function exposureNow(state: GuardState): KeptExposure {
  return {
    unseen: [state.blind ? 0 : state.now - LIST_LAG_MS, state.now],
    positions: Object.fromEntries(state.book.holdings.map(({ key, volume }) => [key, volume.toString()])),
    orders: Object.fromEntries(pendingOrders(state).map((order) => [order.ticket, keptOrder(order)])),
  };
}

function addFills({ deals }: GuardState, kept: KeptExposure): void {
  for (const [ticket, order] of Object.entries(kept.orders)) {
    const fills = deals.all().filter((deal) => deal.order === ticket && isEntry(deal));
    const added = sumOf(fills, (deal) => deal.volume).minus(order.filled);
    if (!fills[0] || added.lte(0)) continue;
    const key = positionKey(fills[0].positionId, order.side);
    kept.positions[key] = added.plus(kept.positions[key] ?? ZERO).toString();
    order.filled = added.plus(order.filled).toString();
  }
}

/** Follows the broker: fills of kept orders join what may stay, and what the trader closes cannot be reopened. */
export function updateKeptExposure(state: GuardState, kept: KeptExposure): void {
  const { book, deals } = state;
  const before = JSON.stringify(kept);
  const cameBefore = (time: number) => time >= kept.unseen[0] && time < kept.unseen[1];
  for (const { key, heldSince, volume } of book.holdings) {
    if (cameBefore(heldSince))
      kept.positions[key] = larger(volume, dec(kept.positions[key] ?? ZERO)).toString();
  }
  for (const order of pendingOrders(state)) {
    if (cameBefore(order.setupTime)) kept.orders[order.ticket] ??= keptOrder(order);
  }
  addFills(state, kept);

  for (const [key, allowed] of Object.entries(kept.positions)) {
    const held = book.holding(key)?.volume ?? ZERO;
    if (held.gte(allowed) || book.awaited.has(key)) continue;
    const [positionId, side] = key.split(':') as [string, Side];
    const open = larger(held, volumeByDeals(deals.of(positionId), side) ?? ZERO);
    kept.positions[key] = smaller(open, dec(allowed)).toString();
  }
  if (JSON.stringify(kept) !== before) state.out.record();
}

/** How much of a position may stay. */
export function keptVolume(
  state: GuardState,
  kept: KeptExposure,
  { key, position, volume }: Holding,
): Decimal {
  const allowed = dec(kept.positions[key] ?? ZERO);
  if (allowed.gte(volume)) return volume;

  // Volume that no deal explains yet may be the fill of a kept order that has left the list.
  const unexplained = volume.minus(volumeByDeals(state.deals.of(position.id), position.side) ?? ZERO);
  const maybeFilled = sumOf(Object.entries(kept.orders), ([ticket, order]) => {
    if (order.symbol !== position.symbol || order.side !== position.side) return ZERO;
    const waiting = pendingOrders(state).find((candidate) => candidate.ticket === ticket)?.volume ?? ZERO;
    return larger(dec(order.volume).minus(order.filled).minus(waiting), ZERO);
  });
  return unexplained.isZero() ? allowed : allowed.plus(maybeFilled);
}
