import { roundTo } from '../../broker/core/rounding';
import { applyTicks, type TickInput } from '../../broker/core/ticks';
import type { World } from '../world';

/** An ordinary tick's move, as a share of the price. Sizes, stops and levels are all drawn to its scale. */
export const TYPICAL_MOVE = 0.0002;
/** It converts the profit of every other symbol that needs converting. */
const CONVERTING_SYMBOL = 'EURUSD';

const symbolsOf = ({ scenario }: World) => [...new Set([...scenario.traded, CONVERTING_SYMBOL])];

export function movedQuote({ account, dice }: World, symbol: string, moves: number): TickInput {
  const { quote, terms } = account.instrument(symbol);
  const bid = roundTo(quote.bid * (1 + moves * TYPICAL_MOVE), terms.digits);
  return { symbol, bid, ask: roundTo(bid * (1 + dice.between(0, 0.3) * TYPICAL_MOVE), terms.digits) };
}

export function tickAll(world: World, moves = 1): void {
  const ticks = symbolsOf(world).map((symbol) => movedQuote(world, symbol, moves * world.dice.bell()));
  applyTicks(world.account, ticks);
}

/** A few moments a millisecond apart, which reach the engine as one message. A deal ends it. */
export function burst(world: World): void {
  const { account, dice, referee } = world;
  const deals = account.deals.all.length;
  world.inOnePoll(() => {
    for (let left = dice.whole(1, 6); left > 0 && world.now + 1 < referee.rulebook.day.end; left--) {
      world.pass(1);
      if (account.deals.all.length > deals) return;
      const moved = symbolsOf(world).filter(() => dice.chance(0.7));
      applyTicks(
        account,
        moved.map((symbol) => movedQuote(world, symbol, 1.5 * dice.bell())),
      );
    }
  });
}

export function gap(world: World): void {
  world.count('gap');
  tickAll(world, 10);
}

/** A zero or crossed quote, which stands for a while before a good one replaces it. */
export function breakQuote(world: World): void {
  const { account, dice } = world;
  const symbol = dice.pick(symbolsOf(world));
  const { bid, ask } = account.instrument(symbol).quote;
  const broken = [
    { bid: 0, ask: 0 },
    { bid: 0, ask },
    { bid: bid * 2, ask: ask / 2 },
    { bid: bid / 2, ask: ask / 4 },
  ];
  world.count('broken_quote');
  applyTicks(account, [{ symbol, ...dice.pick(broken) }]);
  world.engine.terminal?.watch.beat();
  world.settle();
  world.pass(dice.duration(1, 3_000));
  applyTicks(account, [{ symbol, bid, ask }]);
}
