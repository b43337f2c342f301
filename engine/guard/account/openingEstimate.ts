import { dec, smaller, sumOf, ZERO, type Decimal } from '../../../domain/decimal';
import { directionOf, type Side } from '../../../domain/market';
import type { Deal, Tick } from '../../broker';
import { isExit } from '../../ledger/deals';
import { exposureBefore } from '../../ledger/exposure';
import type { GuardState } from '../state';

/** Floating P&L at a reset that we did not see, from the deals and the broker's prices at that time. */

interface Carried {
  symbol: string;
  side: Side;
  volume: Decimal;
  openPrice: Decimal;
  laterExits: Deal[];
}

export function positionsCarriedOver({ deals, book }: GuardState, reset: number): Carried[] {
  const carried = new Map<string, Carried>();
  const exitsAfter = (positionId: string) =>
    deals.of(positionId).filter((deal) => deal.time >= reset && isExit(deal));

  for (const positionDeals of deals.positions()) {
    const open = exposureBefore(positionDeals, reset);
    if (open) carried.set(open.positionId, { ...open, laterExits: exitsAfter(open.positionId) });
  }
  // These are older than the broker's history.
  for (const { position, volume } of book.holdings) {
    if (position.openTime >= reset || carried.has(position.id)) continue;
    const laterExits = exitsAfter(position.id);
    carried.set(position.id, {
      ...position,
      volume: volume.plus(sumOf(laterExits, (deal) => deal.volume)),
      laterExits,
    });
  }
  return [...carried.values()];
}

function worthPerLot({ book, deals }: GuardState, { symbol, openPrice, laterExits }: Carried): Decimal {
  const measured = book.worthOf(symbol);
  if (measured) return measured.loss;
  const moved = sumOf(laterExits, (deal) => {
    const open = exposureBefore(deals.of(deal.positionId), deal.time) ?? {
      openPrice,
      volume: dec(deal.volume),
    };
    return open.openPrice
      .minus(deal.price)
      .abs()
      .times(smaller(open.volume, dec(deal.volume)));
  });
  return moved.isZero() ? ZERO : sumOf(laterExits, (deal) => dec(deal.profit).abs()).div(moved);
}

/** A position whose symbol has no quote counts as flat. */
export function estimateFloating(state: GuardState, carried: Carried[], quotes: Tick[]): Decimal {
  const floating = sumOf(carried, (position) => {
    const quote = quotes.find((candidate) => candidate.symbol === position.symbol);
    if (!quote) return ZERO;
    const move = dec(position.side === 'buy' ? quote.bid : quote.ask).minus(position.openPrice);
    return move.times(directionOf(position.side)).times(position.volume).times(worthPerLot(state, position));
  });
  return floating.decimalPlaces(state.book.snapshot?.currencyDigits ?? 2);
}
