import { dec, type Decimal, type DecimalLike } from '../../../domain/decimal';
import { directionOf } from '../../../domain/market';
import { movedInFavour } from '../../../domain/plans/levels';
import type { Holding, Market } from '../account/holding';
import type { Situation } from './verdict';

/** Far finer than any quote, and coarse enough to drop a float's noise. */
const DISTANCE_DIGITS = 12;

export interface RuleExit {
  price: Decimal;
  /** The rule's whole allowance, as a distance in price. */
  span: DecimalLike;
}

/**
 * Gives the nearest price, on a position's losing side, at which a rule would close it if no other symbol moved.
 * That is an estimate, made for every view, and no close hangs on it, so its divisions are in floats.
 */
export function ruleExitsIn({ limits, equity }: Situation): (holding: Holding) => RuleExit | null {
  const [nearest] = limits.nearestLosses;
  const account = nearest && {
    room: equity.minus(nearest.closeAt).toNumber(),
    allowance: nearest.allowance.toNumber(),
  };
  const cap = limits.perTradePnl && -limits.perTradePnl.toNumber();
  const netLong = new Map<Market, number>();

  return ({ market, side, price, pnl, lossPerPrice }) => {
    let [distance, span] = [Infinity, 0];
    const consider = (room: number, allowance: number, costPerPrice: number) => {
      if (costPerPrice <= 0 || room / costPerPrice >= distance) return;
      distance = room / costPerPrice;
      span = allowance / costPerPrice;
    };
    if (cap) consider(pnl.toNumber() + cap, cap, lossPerPrice);
    if (account) {
      const net =
        netLong.get(market) ??
        market.held.reduce((sum, held) => sum + held.lossPerPrice * directionOf(held.side), 0);
      netLong.set(market, net);
      consider(account.room, account.allowance, net * directionOf(side));
    }
    if (distance === Infinity) return null;
    const exit = movedInFavour(side, price, dec((-distance).toPrecision(DISTANCE_DIGITS)));
    return exit.gt(0) ? { price: exit, span: span.toPrecision(DISTANCE_DIGITS) } : null;
  };
}
