import { dec, larger, smaller, sumOf, ZERO, type Decimal } from '../../../domain/decimal';
import type { Side } from '../../../domain/market';
import type { BrokerOrder, Deal, PastOrder } from '../../broker';
import { compareTickets, inDealOrder, isEntry, isExit, isReversal, sideOfDeal } from '../../ledger/deals';
import { exposureBefore } from '../../ledger/exposure';
import { tradesOfPosition } from '../../ledger/trades';
import { positionKey, type Holding } from '../account/holding';
import { addUpTo, hasAllDeals, volumeByDeals } from '../account/lateNews';
import type { KeptExposure } from '../memory';
import type { GuardState } from '../state';

/** A pause stops new trading only: what was there before it stays, and so do the fills of its pending orders. */

/** How far a terminal's lists may be behind the broker. */
const LIST_LAG_MS = 5_000;

const pendingOrders = ({ book }: GuardState) => book.snapshot?.orders.filter((order) => order.pending) ?? [];

const keptOrder = ({ symbol, side, volume }: Pick<BrokerOrder, 'symbol' | 'side' | 'volume'>) => ({
  symbol,
  side,
  volume: volume.toString(),
  filled: '0',
});

/** Tickets tell the fill of an earlier pending order from a new trade, where times cannot. */
export const isOrderedAfter = (cause: KeptExposure['cause'], order: string, time: number): boolean =>
  cause !== undefined && time >= cause.time && compareTickets(order, cause.order) > 0;

/** False once the broker lists the position with the volume that its deals leave. */
function lacksDeals({ book, deals }: GuardState, positionId: string): boolean {
  const holding = book.holdingWithId(positionId);
  return !holding || !addUpTo(deals.of(positionId), holding);
}

/** Part of a reversal only closes the other side. With a deal missing we cannot tell which, so all of it counts. */
function volumeOpenedBy(state: GuardState, entry: Deal): Decimal {
  if (!isReversal(entry) || lacksDeals(state, entry.positionId)) return dec(entry.volume);
  const trade = tradesOfPosition(state.deals.of(entry.positionId)).at(-1);
  return trade?.entries.find((fill) => fill.deal === entry)?.volume ?? dec(entry.volume);
}

/** The part of a position that was ordered before the close that set the pause off, if one did. */
function orderedBefore(
  state: GuardState,
  { position, volume }: Holding,
  cause: KeptExposure['cause'],
): Decimal {
  const own = state.deals.of(position.id);
  const isNewer = (deal: Deal) => isOrderedAfter(cause, deal.order, deal.time);
  const entries = own.filter((deal) => cause && deal.time >= cause.time && isEntry(deal));
  if (!cause || !(entries.some(isNewer) || isOrderedAfter(cause, position.ticket, position.openTime)))
    return volume;
  // A reversal ends all that came before it, even if a later one returns to the same side.
  const reversedAt = Math.max(0, ...entries.filter(isReversal).map((deal) => deal.time));
  const open = reversedAt ? null : exposureBefore(own, cause.time);
  const filled = sumOf(entries, (deal) =>
    isNewer(deal) || deal.time < reversedAt || sideOfDeal(deal) !== position.side
      ? ZERO
      : volumeOpenedBy(state, deal),
  );
  return smaller(volume, filled.plus(open?.side === position.side ? open.volume : ZERO));
}

const earlierOrders = (state: GuardState, cause: KeptExposure['cause']) =>
  pendingOrders(state).filter(({ ticket, setupTime }) => !isOrderedAfter(cause, ticket, setupTime));

export function exposureNow(state: GuardState, cause: KeptExposure['cause']): KeptExposure {
  const { holdings } = state.book;
  return {
    unseen: [state.blind ? 0 : state.now - LIST_LAG_MS, state.now],
    cause,
    positions: Object.fromEntries(
      holdings.map((held) => [held.key, orderedBefore(state, held, cause).toString()]),
    ),
    orders: Object.fromEntries(earlierOrders(state, cause).map((order) => [order.ticket, keptOrder(order)])),
  };
}

export const beganBlind = (kept: KeptExposure): boolean => kept.unseen[0] === 0;

/** An order that was placed before the pause and filled after it, all with no feed, shows only in the history. */
export function keepUnseenOrders({ deals, memory: { kept } }: GuardState, orders: PastOrder[]): void {
  for (const { ticket, setupTime, doneTime } of orders) {
    if (!kept || setupTime > kept.unseen[1] || doneTime <= kept.unseen[1]) continue;
    const fill = deals.all().find((deal) => deal.order === ticket && isEntry(deal));
    if (fill)
      kept.orders[ticket] ??= keptOrder({ ...fill, side: sideOfDeal(fill), volume: dec(fill.volume) });
  }
}

function addFills(state: GuardState, kept: KeptExposure): void {
  const { deals } = state;
  for (const [ticket, order] of Object.entries(kept.orders)) {
    const fills = deals.all().filter((deal) => deal.order === ticket && isEntry(deal));
    const added = sumOf(fills, (deal) => deal.volume).minus(order.filled);
    if (!fills[0] || added.lte(0)) continue;
    // Meanwhile `keptVolume` allows for the whole order.
    if (fills.some(isReversal) && lacksDeals(state, fills[0].positionId)) continue;
    const key = positionKey(fills[0].positionId, order.side);
    const filledAt = fills[0].time;
    const isReversedSince = deals
      .of(fills[0].positionId)
      .some((deal) => isReversal(deal) && deal.time > filledAt);
    const opened = sumOf(fills, (deal) => volumeOpenedBy(state, deal));
    const stays = smaller(added, opened);
    if (!isReversedSince) kept.positions[key] = stays.plus(kept.positions[key] ?? ZERO).toString();
    order.filled = added.plus(order.filled).toString();
  }
}

/** A netting position can change both before and after a pause begins, and only its deals tell the two apart. */
function keptByDeals(
  { deals }: GuardState,
  kept: KeptExposure,
  { position: { id, side } }: Holding,
): Decimal {
  const own = deals.of(id);
  const since = kept.unseen[1];
  function heldAfter(time: number): Decimal {
    const open = exposureBefore(own, time + 1);
    return open?.side === side ? open.volume : ZERO;
  }
  let stays = heldAfter(since);
  for (const deal of own.filter(({ time }) => time > since).sort(inDealOrder)) {
    const isKeptFill = sideOfDeal(deal) === side && Number(kept.orders[deal.order]?.filled) > 0;
    if (isKeptFill) stays = stays.plus(deal.volume);
    if (isExit(deal)) stays = smaller(stays, heldAfter(deal.time));
  }
  return stays;
}

/** A netting position can shrink and grow again between two looks. What was closed of it stays closed. */
function dropClosedUnseen(state: GuardState, kept: KeptExposure): void {
  for (const holding of state.book.holdings) {
    const { key, position } = holding;
    const allowed = kept.positions[key];
    const entries = state.deals.of(position.id).filter(isEntry);
    if (!allowed || !entries.some(({ time }) => time > kept.unseen[1])) continue;
    if (entries.some(({ order }) => kept.orders[order])) continue;
    if (!state.isHistoryCurrent || lacksDeals(state, position.id)) continue;
    kept.positions[key] = smaller(dec(allowed), keptByDeals(state, kept, holding)).toString();
  }
}

/** Follows the broker: fills of kept orders join what may stay, and what the trader closes cannot be reopened. */
export function updateKeptExposure(state: GuardState, kept: KeptExposure): void {
  const { book, deals } = state;
  const before = JSON.stringify(kept);
  const cameBefore = (time: number) => time >= kept.unseen[0] && time <= kept.unseen[1];
  for (const holding of book.holdings) {
    const { key, heldSince, volume } = holding;
    const allowed = dec(kept.positions[key] ?? ZERO);
    if (volume.lte(allowed)) continue;
    const grewUnseen = () =>
      deals.of(holding.position.id).some((deal) => isEntry(deal) && cameBefore(deal.time));
    // Deals that lack a late close must not raise what we saw for ourselves.
    const wasSeen = allowed.gt(0) && !beganBlind(kept);
    if (!cameBefore(heldSince) && (!grewUnseen() || (wasSeen && !hasAllDeals(state, holding)))) continue;
    const older = cameBefore(heldSince) ? volume : keptByDeals(state, kept, holding);
    const stays = smaller(older, orderedBefore(state, holding, kept.cause));
    if (stays.gt(allowed)) kept.positions[key] = stays.toString();
  }
  for (const order of earlierOrders(state, kept.cause)) {
    if (cameBefore(order.setupTime)) kept.orders[order.ticket] ??= keptOrder(order);
  }
  addFills(state, kept);
  dropClosedUnseen(state, kept);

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
  const mayBeOlder = !state.isHistoryCurrent && beganBlind(kept) && position.openTime <= state.liveSince;
  if (allowed.gte(volume) || mayBeOlder) return volume;

  // Volume that no deal explains yet may be the fill of a kept order that has left the list.
  const unexplained = volume.minus(volumeByDeals(state.deals.of(position.id), position.side) ?? ZERO);
  const maybeFilled = sumOf(Object.entries(kept.orders), ([ticket, order]) => {
    if (order.symbol !== position.symbol || order.side !== position.side) return ZERO;
    const waiting = pendingOrders(state).find((candidate) => candidate.ticket === ticket)?.volume ?? ZERO;
    return larger(dec(order.volume).minus(order.filled).minus(waiting), ZERO);
  });
  return unexplained.isZero() ? allowed : allowed.plus(maybeFilled);
}
