import { dec, sumOf, type Decimal, type DecimalLike } from '../../domain/decimal';
import { directionOf } from '../../domain/market';
import { sideOfDeal } from '../ledger/deals';
import type { Fill } from '../ledger/trades';
import type { Notes } from './noteStore';

const AVERAGE_PRICE_DECIMALS = 10;

/** A fill, with what is known of the order behind it. */
export interface Execution extends Fill {
  requestedPrice: string | null;
  /** As a price distance, positive when adverse to the order. */
  slippage: Decimal | null;
  slippageEstimated: boolean;
  latencyMs: number | null;
  latencyEstimated: boolean;
}

export function executionOf({ deal, volume }: Fill, notes: Notes): Execution {
  const seen = notes.seenFills[deal.ticket];
  const found = notes.foundFills[deal.ticket];
  const { requestedPrice = null, fromTicks = false } = seen ?? found ?? {};
  const latencyMs = seen?.latencyMs ?? found?.latencyMs ?? null;
  const direction = directionOf(sideOfDeal(deal));
  return {
    deal,
    volume,
    requestedPrice,
    slippage: requestedPrice === null ? null : dec(deal.price).minus(requestedPrice).times(direction),
    slippageEstimated: fromTicks,
    latencyMs,
    latencyEstimated: latencyMs !== null && latencyMs !== seen?.latencyMs,
  };
}

export function averageByVolume<Item extends Fill>(
  fills: Item[],
  figure: (fill: Item) => DecimalLike,
): Decimal {
  const [only] = fills;
  if (only && fills.length === 1) return dec(figure(only));
  return sumOf(fills, (fill) => fill.volume.times(figure(fill)))
    .div(sumOf(fills, (fill) => fill.volume))
    .decimalPlaces(AVERAGE_PRICE_DECIMALS);
}

/** The entries, or the exits, of a trade taken as one. Slippage covers the fills for which it is known. */
export function combine(fills: Execution[]) {
  const known = fills.filter((fill) => fill.slippage !== null);
  return {
    price: averageByVolume(fills, (fill) => fill.deal.price),
    requestedPrice:
      known.length === fills.length ? averageByVolume(known, (fill) => fill.requestedPrice ?? 0) : null,
    slippage: known.length > 0 ? averageByVolume(known, (fill) => fill.slippage ?? 0) : null,
    slippageEstimated: known.some((fill) => fill.slippageEstimated),
  };
}

/** Price distance times lots, over the fills whose slippage is known. */
export function slippageTimesLots(fills: Execution[]): Decimal | null {
  const known = fills.flatMap((fill) => fill.slippage?.times(fill.volume) ?? []);
  return known.length > 0 ? sumOf(known, (amount) => amount) : null;
}
