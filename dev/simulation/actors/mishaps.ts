import { HOUR } from '../../broker/core/clock';
import { Retcode } from '../../broker/core/records';
import type { Faults } from '../../broker/core/setup';
import type { World } from '../world';

const REFUSALS = [Retcode.Rejected, Retcode.PriceOff, Retcode.Frozen, Retcode.NoMoney, Retcode.InvalidFill];
const TOO_MANY_REQUESTS = 10024;

function inflict(world: World, faults: Partial<Faults>, ms = world.dice.duration(1_000, 20_000)): void {
  const { account } = world;
  const mended = Object.fromEntries(Object.keys(faults).map((name) => [name, undefined]));
  world.note('faults', { ...faults, ms });
  account.setFaults({ ...account.faults, ...faults });
  world.after(ms, () => account.setFaults({ ...account.faults, ...mended }));
}

/** These are counted where a request meets them. */
export function troubleOrders(world: World): void {
  const { dice, scenario } = world;
  const refusing: Partial<Faults>[] = [
    { retcode: dice.pick([...REFUSALS, TOO_MANY_REQUESTS, Retcode.Timeout, Retcode.TradeDisabled]) },
    { closedSymbols: [dice.pick(scenario.traded)] },
  ];
  const filling: Partial<Faults>[] = [
    { refuseNext: Array(dice.whole(1, 5)).fill(dice.chance(0.5) ? Retcode.Requote : dice.pick(REFUSALS)) },
    { loseReplies: dice.whole(1, 3), lostRetcode: dice.pick([Retcode.Timeout, Retcode.NoConnection]) },
    { fillRatio: dice.between(0.6, 0.9) },
    { fillDelayMs: dice.duration(50, 5_000), slippagePoints: dice.whole(0, 20) },
    { lateFillMs: dice.duration(50, 5_000) },
  ];
  if (dice.chance(0.25)) inflict(world, dice.pick(refusing), dice.chance(0.03) ? 90_000 : undefined);
  else inflict(world, dice.pick(filling), dice.duration(10_000, 48 * HOUR));
}

/** A terminal is behind with its deals or with its positions. Behind with both, it would only be slow. */
export function troubleTerminal(world: World): void {
  const { account, dice } = world;
  const { faults, lag } = account;
  if (faults.dealLagMs || faults.positionLagMs || lag.positions || lag.deals.size > 0) return;
  const lagMs = dice.duration(20, 5_000);
  const [happening, fault] = dice.pick([
    ['late_deals', { dealLagMs: lagMs }],
    ['lagging_positions', { positionLagMs: lagMs }],
    ['repeated_deals', { repeatDeals: true }],
  ] as const);
  world.count(happening);
  inflict(world, fault, dice.duration(5_000, HOUR));
}

export function blockTrading(world: World): void {
  world.count('trading_blocked');
  inflict(world, { [world.dice.pick(['algoTradingOff', 'expertsForbidden', 'tradingDisabled'])]: true });
}

export function loseFeed(world: World): void {
  const { dice } = world;
  world.count('lost_feed');
  const ms = dice.duration(100, dice.chance(0.2) ? 12 * HOUR : 20_000);
  inflict(world, { [dice.pick(['offline', 'unreadable'])]: true }, ms);
}

export function loseDatabase(world: World): void {
  world.count('database_outage');
  world.engine.setStorage(false);
  world.after(world.dice.duration(500, 60_000), () => world.engine.setStorage(true));
}

export const stopEngine = ({ engine, dice }: World): void =>
  engine.crash('long_downtime', dice.duration(10_000, 12 * HOUR));
