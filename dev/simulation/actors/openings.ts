import { OrderType } from '../../broker/core/records';
import { applyTicks } from '../../broker/core/ticks';
import { closePosition, openPosition } from '../../broker/core/trader';
import type { World } from '../world';
import { movedQuote, TYPICAL_MOVE } from './market';

const SYMBOL = 'EURUSD';
const LEVERAGE = 10;
const LOT = 100_000;

/** Opens large positions, and lifts the price until a sell has lost about `lossPct` of the account. */
function rallyAfter(world: World, sides: number[], lossPct: number): string[] {
  const { account } = world;
  const volume = (LEVERAGE * account.terms.balance) / LOT;
  const tickets = sides.map((type) => openPosition(account, { symbol: SYMBOL, type, volume }).order);
  world.settle();
  world.pass(1_000);
  applyTicks(account, [movedQuote(world, SYMBOL, lossPct / 100 / LEVERAGE / TYPICAL_MOVE)]);
  world.settle();
  world.pass(1_000);
  return tickets;
}

/** Starts some weeks where random trading seldom leads: below the next day's floor, or locked with room to re-arm. */
export function openWeek(world: World): void {
  const { account, scenario } = world;
  const { firm, perTradeMax } = scenario.rules;
  if (!firm || perTradeMax) return;
  if (scenario.kind === 'hedging' && firm.daily && firm.daily.anchor !== 'equity') {
    const [winner] = rallyAfter(world, [OrderType.Buy, OrderType.Sell], 5);
    if (account.positions.has(winner!)) closePosition(account, winner!);
    world.settle();
  } else if (firm.overall && firm.marginPct === '50') {
    rallyAfter(world, [OrderType.Sell], 0.55 * Number(firm.overall.pct));
  }
}
