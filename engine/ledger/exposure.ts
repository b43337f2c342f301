import { dec, ZERO, type Decimal } from '../../domain/decimal';
import type { Side } from '../../domain/market';
import type { Deal } from '../broker';
import { DealEntry, inDealOrder, isTradeDeal, sideOfDeal } from './deals';

export interface Exposure {
  positionId: string;
  symbol: string;
  side: Side;
  volume: Decimal;
  /** As the broker keeps it: an addition is averaged with what is open then, and a rollover starts afresh. */
  openPrice: Decimal;
}

/** What one position's deals left open just before `time`. Null if nothing, or if its opening deal is missing. */
export function exposureBefore(deals: Deal[], time: number): Exposure | null {
  let open = null as Exposure | null;
  for (const deal of deals.filter((made) => made.time < time && isTradeDeal(made)).sort(inDealOrder)) {
    const { positionId, symbol } = deal;
    const [volume, price, held] = [dec(deal.volume), dec(deal.price), open?.volume ?? ZERO];
    const opened = { positionId, symbol, side: sideOfDeal(deal) };
    if (deal.entry === DealEntry.In) {
      const cost = price.times(volume).plus(held.times(open?.openPrice ?? ZERO));
      open = { ...opened, volume: held.plus(volume), openPrice: open ? cost.div(held.plus(volume)) : price };
    } else if (open && volume.lt(held)) {
      open.volume = held.minus(volume);
    } else {
      const isReversed = open && deal.entry === DealEntry.InOut && volume.gt(held);
      open = isReversed ? { ...opened, volume: volume.minus(held), openPrice: price } : null;
    }
  }
  return open;
}
