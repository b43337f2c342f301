import type { FillFacts } from '../../db/schema/ledger';
import { dec } from '../../domain/decimal';
import type { Deal, PastOrder } from '../broker';
import { DealEntry, DealReason, sideOfDeal } from '../ledger/deals';
import type { PastPrices } from './pastPrices';

const OrderType = { BuyLimit: 2, SellStopLimit: 7 } as const;

const isPending = ({ type }: PastOrder): boolean =>
  type >= OrderType.BuyLimit && type <= OrderType.SellStopLimit;

/** Brokers write the level of their own stop or target into the deal's comment, as in `[sl 1.0990]`. */
const levelInComment = ({ comment }: Deal): string | null =>
  /^\[?(?:sl|tp) (\d+(?:\.\d+)?)/i.exec(comment)?.[1] ?? null;

/** What the broker's records say of a fill that we did not cause. `dealsOfOrder` includes `deal`. */
export async function pastFillFacts(
  deal: Deal,
  order: PastOrder | undefined,
  dealsOfOrder: Deal[],
  prices: PastPrices | undefined,
): Promise<FillFacts> {
  if (deal.entry === DealEntry.OutBy) return { requestedPrice: null, fromTicks: false, latencyMs: null };
  // A pending order's time is spent waiting for its price.
  if (order && isPending(order)) return { requestedPrice: order.price, fromTicks: false, latencyMs: null };

  const latencyMs = order && order.doneTime > order.setupTime ? order.doneTime - order.setupTime : null;
  const named = order?.price ?? null;
  if (deal.reason === DealReason.StopLoss || deal.reason === DealReason.TakeProfit) {
    return { requestedPrice: named ?? levelInComment(deal), fromTicks: false, latencyMs };
  }
  // A market order's price may only echo its fill, which would pass for no slippage.
  if (named !== null && !dealsOfOrder.some(({ price }) => dec(price).eq(named))) {
    return { requestedPrice: named, fromTicks: false, latencyMs };
  }
  const quoted = (await prices?.quotedAt(order?.setupTime ?? deal.time, sideOfDeal(deal))) ?? null;
  return { requestedPrice: quoted, fromTicks: quoted !== null, latencyMs };
}
