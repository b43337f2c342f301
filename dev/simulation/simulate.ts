import { brokerTimeOf, DAY, HOUR, MINUTE } from '../broker/core/clock';
import { TradeRefusal } from '../broker/core/records';
import * as app from './actors/app';
import * as market from './actors/market';
import * as mishaps from './actors/mishaps';
import { openWeek } from './actors/openings';
import * as trader from './actors/trader';
import type { Counts } from './coverage';
import { Violation, type Check } from './referee/violation';
import { World, type Trace } from './world';

export const DAYS_A_SEED = 7;

const ACTIONS: [weight: number, act: (world: World) => void][] = [
  [30, market.burst],
  [4, market.gap],
  [1.5, market.breakQuote],
  [3, ({ engine }) => engine.terminal?.watch.beat()],
  [15, trader.open],
  [6, trader.close],
  [1, trader.closeBy],
  [2, trader.moveStops],
  [3, trader.placeOrder],
  [0.5, trader.cancelOrder],
  [1.5, trader.moveCash],
  [0.5, trader.rollOver],
  [3, app.editRules],
  [1.5, app.useControls],
  [5, app.tryToUnlock],
  [6, app.createPlan],
  [0.5, app.cancelPlan],
  [5, mishaps.troubleOrders],
  [3, mishaps.troubleTerminal],
  [0.5, mishaps.blockTrading],
  [1, mishaps.loseFeed],
  [0.7, mishaps.loseDatabase],
  [0.3, mishaps.stopEngine],
];

async function act(world: World): Promise<void> {
  world.pass(world.dice.duration(2, world.dice.chance(0.05) ? 5 * MINUTE : 5_000));
  // The feed looks a symbol's conversion up through a promise.
  await Promise.resolve();
  world.settle();
  const action = world.dice.weighted(ACTIONS);
  world.note('action', action.name);
  try {
    action(world);
  } catch (error) {
    if (!(error instanceof TradeRefusal)) throw error;
  }
  world.settle();
}

/** The hour that the broker's clock repeats falls on a Sunday morning, when these symbols do not trade. */
const isNearRepeatedHour = (time: number) =>
  brokerTimeOf(time + 2 * HOUR) - brokerTimeOf(time - 2 * HOUR) < 4 * HOUR;

/** A short, crowded spell of trading before `end`, or across the next reset. */
async function runSession(world: World, end: number): Promise<void> {
  const { dice } = world;
  const atReset = world.referee.rulebook.day.end - dice.duration(100, 2 * MINUTE);
  const start = dice.chance(0.3) ? atReset : dice.whole(world.now, end);
  world.pass(Math.max(start - world.now, 0));
  while (isNearRepeatedHour(world.now)) world.pass(HOUR);
  for (let left = dice.duration(1, 40); left > 0; left--) await act(world);
}

interface Failure {
  /** Null if something threw, rather than a check failing. */
  check: Check | null;
  message: string;
}

/** One account for `DAYS_A_SEED` days. */
export async function simulate(seed: number, counts: Counts, trace?: Trace): Promise<Failure | null> {
  const world = new World(seed, counts, trace);
  const { scenario } = world;
  try {
    world.count(`${scenario.kind}_account`);
    market.tickAll(world);
    world.engine.start();
    world.settle();
    app.saveRules(world, scenario.rules);
    openWeek(world);
    for (let day = 1; day <= DAYS_A_SEED; day++) {
      const end = scenario.startsAt + day * DAY;
      // Quiet days carry positions, plans and locks beyond the deals that the guard holds.
      if (world.dice.chance(0.5)) await runSession(world, end);
      world.pass(Math.max(end - world.now, 0));
    }
    return null;
  } catch (error) {
    if (error instanceof Violation) return { check: error.check, message: error.message };
    return { check: null, message: String((error as Error).stack) };
  }
}
