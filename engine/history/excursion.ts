import type { Extremes, WatchedExtremes } from '../../db/schema/ledger';
import { dec, larger, smaller, ZERO, type Decimal } from '../../domain/decimal';
import type { Deal } from '../broker';
import { inDealOrder } from '../ledger/deals';
import type { LedgerTrade } from '../ledger/trades';
import type { Notes } from './noteStore';

export type Span = [from: number, to: number];

/** The guard learns of an open or a close a moment after it happens; that much is no gap in its watch. */
const UNWATCHED_TOLERANCE_MS = 2_000;

/** From open to flat, or null when the history lacks an opening deal. */
export function lifeOf({ entries: [first], exits, openVolume }: LedgerTrade): Span | null {
  const last = exits.at(-1);
  if (!first || !last || !openVolume.isZero()) return null;
  return exits.some((exit) => exit.deal.time < first.deal.time) ? null : [first.deal.time, last.deal.time];
}

/** The position's open price after each of its deals. On a netting account, an addition moves it. */
export function openPricesOf({ entries, exits }: LedgerTrade): Map<Deal, Decimal> {
  const prices = new Map<Deal, Decimal>();
  let [held, price] = [ZERO, ZERO];
  for (const fill of [...entries, ...exits].sort((a, b) => inDealOrder(a.deal, b.deal))) {
    const { deal, volume } = fill;
    const adds = entries.includes(fill);
    if (adds) {
      price = held.gt(0)
        ? price.times(held).plus(volume.times(deal.price)).div(held.plus(volume))
        : dec(deal.price);
    }
    held = adds ? held.plus(volume) : held.minus(volume);
    prices.set(deal, price);
  }
  return prices;
}

/**
 * A reversed position has a watch for each of its trades: each belongs to the trade that it overlaps most.
 * A trade that was added to can use none, since a watch does not say under which open price it saw an extreme.
 */
export function watchesOf(trade: LedgerTrade, siblings: LedgerTrade[], notes: Notes): WatchedExtremes[] {
  if (trade.entries.some(({ deal }) => deal.order !== trade.entries[0]?.deal.order)) return [];
  const rivals = siblings.filter((other) => other !== trade && other.side === trade.side);
  return notes.seenExtremes.filter(
    (watch) =>
      watch.side === trade.side && rivals.every((rival) => overlapOf(watch, rival) < overlapOf(watch, trade)),
  );
}

function overlapOf({ watched }: WatchedExtremes, { entries, exits, openVolume }: LedgerTrade): number {
  const opened = entries[0]?.deal.time ?? -Infinity;
  const closed = openVolume.gt(0) ? Infinity : (exits.at(-1)?.deal.time ?? Infinity);
  return Math.max(...watched.map(([from, to]) => Math.min(to, closed) - Math.max(from, opened)));
}

/** The parts of a trade's life in which the guard did not see every tick. */
export function unwatchedSpans([opened, closed]: Span, watches: WatchedExtremes[]): Span[] {
  const watched = watches.flatMap((watch) => watch.watched).sort(([a], [b]) => a - b);
  const gaps: Span[] = [];
  let reached = opened;
  for (const [from, to] of watched) {
    gaps.push([reached, Math.min(from, closed)]);
    reached = Math.max(reached, to);
  }
  gaps.push([reached, closed]);
  return gaps.filter(([from, to]) => from < to);
}

interface Evidence {
  life: Span;
  exitGains: Decimal[];
  watches: WatchedExtremes[];
  found: Extremes | undefined;
}

/** The MFE and MAE as price distances, both positive, or null when no price of the trade's life is known. */
export function excursionOf(
  { life, exitGains, watches, found }: Evidence,
  gainAt: (price: string) => Decimal,
) {
  if (watches.length === 0 && !found) return null;
  const seen = [...exitGains, ...watches.flatMap(({ best, worst }) => [best, worst]).map(gainAt)];
  const seenBest = seen.reduce(larger, ZERO);
  const seenWorst = seen.reduce(smaller, ZERO);
  const best = found ? larger(seenBest, gainAt(found.best)) : seenBest;
  const worst = found ? smaller(seenWorst, gainAt(found.worst)) : seenWorst;

  const unwatchedMs = unwatchedSpans(life, watches).reduce((total, [from, to]) => total + to - from, 0);
  const watchedThroughout = watches.length > 0 && unwatchedMs <= UNWATCHED_TOLERANCE_MS;
  return {
    favourable: best,
    adverse: worst.abs(),
    estimated: !watchedThroughout || !best.eq(seenBest) || !worst.eq(seenWorst),
  };
}
