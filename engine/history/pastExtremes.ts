import type { Extremes, WatchedExtremes } from '../../db/schema/ledger';
import { larger, smaller, type Decimal } from '../../domain/decimal';
import type { LedgerTrade } from '../ledger/trades';
import { openPricesOf, unwatchedSpans, type Span } from './excursion';
import { averageByVolume } from './execution';
import type { PastPrices } from './pastPrices';

/**
 * A trade's best and worst closing price while the guard was not watching. Prices from before an addition move
 * as far as the entry did, so that averaging down does not make a trade look as if it had been ahead.
 */
export async function pastExtremes(
  trade: LedgerTrade,
  [, closed]: Span,
  watches: WatchedExtremes[],
  prices: PastPrices,
): Promise<Extremes | null> {
  const { entries, side } = trade;
  const entry = averageByVolume(entries, ({ deal }) => deal.price);
  const openPrices = openPricesOf(trade);
  const reached: Decimal[] = [];
  for (const [index, { deal }] of entries.entries()) {
    const untilNext: Span = [deal.time, entries[index + 1]?.deal.time ?? closed];
    const range = await prices.range(unwatchedSpans(untilNext, watches), side);
    if (range.length === 0 && watches.length === 0) {
      // If the broker has a tick from just before and none within, the price stood still.
      const standing = await prices.quotedAt(deal.time, side === 'buy' ? 'sell' : 'buy');
      if (standing !== null) range.push(standing);
    }
    const shift = entry.minus(openPrices.get(deal) ?? entry);
    reached.push(...range.map((price) => shift.plus(price)));
  }
  if (reached.length === 0) return null;
  const [high, low] = [reached.reduce(larger).toString(), reached.reduce(smaller).toString()];
  return side === 'buy' ? { best: high, worst: low } : { best: low, worst: high };
}
