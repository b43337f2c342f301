import { setTimeout as sleep } from 'node:timers/promises';
import {
  eventCodes,
  isFlat,
  perTrade,
  retcodesOf,
  untilEvent,
  untilFloating,
  untilHolding,
  untilRealized,
  untilTrades,
} from './steps';

const quotes = (...bids) => bids.map((bid) => ({ bid, ask: bid }));

/** Flattens once the engine shows `count` positions, and answers the broker's state when it is flat. */
async function flatten(account, count) {
  await untilHolding(account, count);
  await account.act('flatten');
  return account.sim.until(isFlat);
}

export function closingScenarios(scenario) {
  scenario('a partial close that fills but answers 10031 is not repeated', async ({ connect }) => {
    const account = await connect();
    const positionId = await account.sim.open('EURUSD', 'buy', 1);
    await untilHolding(account, 1);
    const levels = [{ kind: 'tp', trigger: 10, triggerUnit: 'pips', closePct: 50 }];
    await account.trader.post('/plans', {
      accountId: account.id,
      symbol: 'EURUSD',
      side: 'buy',
      positionId,
      levels,
    });
    await account.sim.faults({ loseReplies: 1, lostRetcode: 10031, positionLagMs: 1_000 });
    await account.sim.tick('EURUSD', 1.101);
    await untilRealized(account, 50);
    await sleep(4_000);
    expect(await account.sim.state()).toMatchObject({
      positions: [{ volume: 0.5 }],
      requests: [{ retcode: 10031 }],
    });
  });

  scenario('the daily limit closes everything and locks, with a latency', async ({ connect }) => {
    const account = await connect({ rules: { dailyLossLimit: 100 } });
    await account.sim.open('EURUSD', 'buy', 1);
    await account.sim.order('EURUSD', 'buy_limit', 1, 1.05);
    await account.sim.tick('EURUSD', 1.0991);
    expect((await untilFloating(account, -90)).lockState).toBe('active');

    await account.sim.tick('EURUSD', 1.09899);
    const { requests } = await account.sim.until((now) => isFlat(now) && now.orders.length === 0);
    expect(requests.find(({ action }) => action === 1)).toMatchObject({ volume: 1, retcode: 10009 });
    expect((await untilRealized(account, -101)).lockState).toBe('paused_daily');
    expect((await untilEvent(account, 'daily_loss_breach')).latencyMs).toEqual(expect.any(Number));
  });

  scenario(
    'a cap of 1 % closes only the position that reaches it, even on one tick in a burst',
    async ({ connect }) => {
      const account = await connect({ rules: { perTradeMax: 1, perTradeMode: 'pct' } });
      await account.sim.open('EURUSD', 'buy', 1);
      const small = await account.sim.open('EURUSD', 'buy', 0.5);
      await untilHolding(account, 2);
      await account.sim.ticks('EURUSD', quotes(1.0995, 0, 1.099, 1.0999));
      expect(await untilTrades(account, 1)).toMatchObject([{ closeReason: 'per_trade', volume: '1' }]);
      expect((await account.sim.state()).positions).toMatchObject([{ ticket: small }]);
    },
  );

  scenario('a flatten leaves no positions, not merely no net exposure', async ({ connect }) => {
    const account = await connect();
    await account.sim.open('EURUSD', 'buy', 1);
    await account.sim.open('EURUSD', 'sell', 0.4);
    expect(retcodesOf(await flatten(account, 2))).toEqual([10009, 10009]);
  });

  scenario(
    "a close answered with no deal and no price is booked at its deal's price",
    async ({ connect }) => {
      const account = await connect({ rules: { dailyLossLimit: 500, ...perTrade(100) } });
      await account.sim.open('EURUSD', 'buy', 1);
      await account.sim.faults({ lateFillMs: 1_000 });
      await account.sim.tick('EURUSD', 1.099);
      expect((await untilRealized(account, -100)).lockState).toBe('active');
      expect(await untilTrades(account, 1)).toMatchObject([
        { filledClose: '1.099', closeReason: 'per_trade' },
      ]);
      expect(retcodesOf(await account.sim.state())).toEqual([10009]);
    },
  );

  for (const lag of ['positionLagMs', 'dealLagMs']) {
    scenario(`a loss counts once under ${lag}`, async ({ connect }) => {
      const account = await connect({ rules: { dailyLossLimit: 100 } });
      const ticket = await account.sim.open('EURUSD', 'buy', 1);
      await account.sim.tick('EURUSD', 1.0994);
      await untilFloating(account, -60);
      await account.sim.faults({ [lag]: 1_000 });
      await account.sim.close(ticket);
      await account.sim.tick('EURUSD', 1.0993);
      await sleep(1_200);
      expect(await untilRealized(account, -60)).toMatchObject({ lockState: 'active', positions: [] });
    });
  }

  scenario("the broker's stop beating our frozen close is one trade and no alarm", async ({ connect }) => {
    const account = await connect({ rules: { ...perTrade(100), streakCount: 2, cooldownMinutes: 30 } });
    await account.sim.open('EURUSD', 'buy', 1, { sl: 1.0989 });
    await account.sim.faults({ refuseNext: [10029], positionLagMs: 1_500, dealLagMs: 1_500 });
    await account.sim.tick('EURUSD', 1.099);
    await account.sim.until(({ requests }) => requests.length > 0);
    await account.sim.tick('EURUSD', 1.0989);

    await untilTrades(account, 1);
    expect(await account.read()).toMatchObject({ lockState: 'active', day: { consecutiveLosses: 1 } });
    expect(retcodesOf(await account.sim.state())[0]).toBe(10029);
    expect(await eventCodes(account)).not.toContain('close_failing');
  });

  scenario(
    'each symbol is closed with the filling that it takes, at the first attempt',
    async ({ connect }) => {
      const symbols = [
        { name: 'AUDUSD', filling_mode: 1, bid: 0.66, ask: 0.66 },
        { name: 'NZDUSD', filling_mode: 2, bid: 0.6, ask: 0.6 },
        { name: 'USDCAD', filling_mode: 0, trade_exemode: 1, bid: 1.4, ask: 1.4 },
      ];
      const account = await connect({ broker: { symbols } });
      for (const { name } of symbols) await account.sim.open(name, 'buy', 1);
      expect(retcodesOf(await flatten(account, 3))).toEqual([10009, 10009, 10009]);
    },
  );

  scenario('requotes and a refusal are retried until the position is closed', async ({ connect }) => {
    const account = await connect();
    await account.sim.open('EURUSD', 'sell', 1);
    await account.sim.faults({ refuseNext: [10004, 10020, 10018] });
    expect(retcodesOf(await flatten(account, 1))).toEqual([10004, 10020, 10018, 10009]);
  });

  scenario('partial fills and the volume limit never make a close ask for too much', async ({ connect }) => {
    const symbols = [{ name: 'AUDUSD', volume_max: 0.08, bid: 0.66, ask: 0.66 }];
    const account = await connect({ broker: { symbols, netting: true } });
    for (const volume of [0.08, 0.04]) await account.sim.open('AUDUSD', 'buy', volume);
    await account.until(({ positions }) => positions[0]?.volume === '0.12');
    await account.sim.faults({ fillRatio: 0.5 });
    const { requests } = await flatten(account, 1);
    expect(requests.map(({ volume }) => volume)).toEqual([0.08, 0.08, 0.04, 0.02, 0.01]);
  });

  scenario('a slow fill holds up no other close', async ({ connect }) => {
    const account = await connect({ rules: perTrade(100) });
    await account.sim.open('EURUSD', 'buy', 1);
    await account.sim.open('GBPUSD', 'buy', 1);
    await account.sim.faults({ fillDelayMs: 25_000 });
    await account.sim.tick('EURUSD', 1.099);
    await account.sim.until(({ requests }) => requests.length === 1);

    await account.sim.faults({});
    await account.sim.tick('GBPUSD', 1.269);
    const state = await account.sim.until(({ positions }) => positions.length === 1);
    expect([state.positions[0].symbol, ...retcodesOf(state)]).toEqual(['EURUSD', null, 10009]);
  });

  scenario('under FIFO a flatten takes the oldest first', async ({ connect }) => {
    const account = await connect({ broker: { fifo: true } });
    const tickets = [];
    for (const volume of [0.1, 1, 0.5]) tickets.push(await account.sim.open('EURUSD', 'buy', volume));
    await account.sim.tick('EURUSD', 1.099);
    const { requests } = await flatten(account, 3);
    expect(requests).toMatchObject(tickets.map((position) => ({ position, retcode: 10009 })));
  });

  scenario('200 positions close with one request each', async ({ connect }) => {
    const account = await connect({ rules: { dailyLossLimit: 200 } });
    await Promise.all(Array.from({ length: 200 }, () => account.sim.open('EURUSD', 'buy', 0.01)));
    await untilHolding(account, 200);
    await account.sim.tick('EURUSD', 1.099);
    expect((await untilRealized(account, -200)).positions).toEqual([]);
    expect(retcodesOf(await account.sim.state())).toEqual(Array(200).fill(10009));
    await untilTrades(account, 200);
  });
}
