import { sumOf, ZERO, type Decimal } from '../../../domain/decimal';
import { directionOf } from '../../../domain/market';
import { movedInFavour } from '../../../domain/plans/levels';
import type { Holding, Market } from '../account/holding';
import type { Situation } from './verdict';

export interface RuleExit {
  price: Decimal;
  /** The rule's whole allowance, as a distance in price. */
  span: Decimal;
}

/** Gives the prices, on a position's losing side, at which a rule would close it if no other symbol moved. */
export function ruleExitsIn({ limits, equity }: Situation): (holding: Holding) => RuleExit[] {
  const nearest = limits.nearestLosses[0];
  const netLong = new Map<Market, Decimal>();

  return ({ market, side, price, pnl, lossPerPrice }) => {
    const exits: RuleExit[] = [];
    const add = (room: Decimal, allowance: Decimal, costPerPrice: Decimal | null) => {
      if (!costPerPrice?.gt(0)) return;
      const exit = movedInFavour(side, price, room.div(costPerPrice).negated());
      if (exit.gt(0)) exits.push({ price: exit, span: allowance.div(costPerPrice) });
    };
    if (limits.perTradePnl) add(pnl.minus(limits.perTradePnl), limits.perTradePnl.negated(), lossPerPrice);
    if (nearest) {
      const net =
        netLong.get(market) ??
        sumOf(market.held, (held) => held.lossPerPrice?.times(directionOf(held.side)) ?? ZERO);
      netLong.set(market, net);
      add(equity.minus(nearest.closeAt), nearest.allowance, net.times(directionOf(side)));
    }
    return exits;
  };
}
