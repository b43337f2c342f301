import { DateTime } from 'luxon';
import { readUntil, startStack } from '../support';

let stack;
beforeAll(async () => (stack = await startStack()));
afterAll(() => stack?.stop());

const MINUTE = 60_000;
const REJECTED = 10006;

const connect = (rules, more = {}) => stack.connect({ prices: { EURUSD: 1.1 }, rules, ...more });
const isFlat = ({ positions }) => positions.length === 0;
const tradesOf = (account, count) => readUntil(account.trades, ({ length }) => length === count);

/** Buys a lot at 1.1, and moves the price until it shows `pnl`. */
async function hold(sim, pnl) {
  await sim.tick('EURUSD', 1.1);
  const ticket = await sim.open('EURUSD', 'buy', 1);
  await sim.tick('EURUSD', (110_000 + pnl) / 100_000);
  return ticket;
}
const realize = async (sim, pnl) => sim.close(await hold(sim, pnl));

function pastDeal(ticket, minutesAgo, fields) {
  const inNewYork = DateTime.now().minus({ minutes: minutesAgo }).setZone('America/New_York');
  const time_msc = inNewYork.setZone('UTC', { keepLocalTime: true }).plus({ hours: 7 }).toMillis();
  return { ticket, time_msc, symbol: 'EURUSD', position_id: 1, volume: 1, price: 1.1, ...fields };
}
const BUY_IN = { type: 0, entry: 0 };
const SELL_OUT = { type: 1, entry: 1 };
const deposit = (profit) => pastDeal(1, 9000, { type: 2, profit, symbol: '', position_id: 0, volume: 0 });
const resetMinutesAgo = (minutes) => ({
  dayResetTime: new Date(Date.now() - minutes * MINUTE).toISOString().slice(11, 16),
  timezone: 'UTC',
});

describe("the day's P&L", () => {
  test.concurrent.each([
    ['deposit', 800, { dailyProfitTarget: 1000 }],
    ['payout', -800, { dailyLossLimit: 500, streakCount: 2 }],
  ])('leaves out a %s', async (_kind, amount, rules) => {
    const account = await connect(rules);
    await hold(account.sim, 200);
    await account.sim.deposit(amount);
    expect(await account.until(({ balance }) => Number(balance) === 10_000 + amount)).toMatchObject({
      lockState: 'active',
      day: { realizedPnl: '0', floatingPnl: '200', consecutiveLosses: 0 },
    });
    expect((await account.sim.state()).requests).toEqual([]);
  });

  test.concurrent('counts what was lost before connecting, as soon as there are rules', async () => {
    const sim = await stack.createBrokerAccount();
    await realize(sim, -80);
    await hold(sim, -30);
    const account = await stack.connect({ sim, rules: null });
    expect((await sim.state()).requests).toEqual([]);
    await account.setRules({ dailyLossLimit: 100 });
    expect(await account.until(isFlat)).toMatchObject({ lockState: 'paused_daily', balance: '9890' });
  });

  test.concurrent('starts from the equity at a reset that nobody saw', async () => {
    const deals = [
      deposit(100_000),
      pastDeal(2, 70, BUY_IN),
      pastDeal(3, 60, { ...SELL_OUT, profit: -2000 }),
    ];
    const rules = { dailyLossLimit: 2.5, dailyLossMode: 'pct', ...resetMinutesAgo(120) };
    const account = await connect(rules, { broker: { balance: 98_000, deals } });
    await hold(account.sim, -499);
    expect((await account.until(({ equity }) => equity === '97501')).lockState).toBe('active');
    await account.sim.tick('EURUSD', 1.095);
    expect((await account.sim.until(isFlat)).balance).toBe(97_500);
  });

  test.concurrent(
    "places deals by UTC, not the broker's clock, and a partial close on its own day",
    async () => {
      const deals = [
        deposit(10_260),
        pastDeal(2, 3 * 1440, { ...BUY_IN, volume: 0.7 }),
        pastDeal(3, 90, { ...SELL_OUT, volume: 0.5, profit: -300 }),
        pastDeal(4, 30, { ...SELL_OUT, volume: 0.2, profit: 40 }),
      ];
      const account = await connect({ dailyLossLimit: 100, ...resetMinutesAgo(60) }, { broker: { deals } });
      const { lockState, day } = await account.until((now) => now.day?.realizedPnl === '40');
      expect([lockState, day.startBalance]).toEqual(['active', '9960']);
    },
  );

  test.concurrent('reaching the profit target on one tick locks, though the next falls back', async () => {
    const account = await connect({ dailyProfitTarget: 300 });
    await hold(account.sim, 0);
    await account.sim.ticks(
      'EURUSD',
      [1.102, 0, 1.103, 1.1025].map((bid) => ({ bid, ask: bid })),
    );
    expect(await tradesOf(account, 1)).toMatchObject([
      { closeReason: 'daily_profit', requestedClose: '1.103', pnl: '250' },
    ]);
    expect((await account.read()).lockState).toBe('paused_daily');
  });

  test.concurrent('passing the limit during a silence breaches as soon as the feed is back', async () => {
    const account = await connect({ dailyLossLimit: 100 });
    const { sim } = account;
    await hold(sim, -10);
    await sim.faults({ silent: true });
    await sim.tick('EURUSD', 1.098);
    await account.until(({ protection }) => protection === 'blind');
    await sim.faults({});

    await sim.until(isFlat);
    const events = await readUntil(account.events, (all) => all.some(({ type }) => type === 'close'));
    expect(events.map(({ type }) => type)).toEqual(
      expect.arrayContaining(['disconnect', 'reconnect', 'breach']),
    );
  });
});

describe('trades', () => {
  test.concurrent('the per-trade cap stays armed', async () => {
    const account = await connect({ perTradeMax: 100, perTradeMode: 'money' });
    for (const count of [1, 2]) {
      await hold(account.sim, -100);
      expect((await tradesOf(account, count))[0]).toMatchObject({ closeReason: 'per_trade', pnl: '-100' });
    }
  });

  test.concurrent('a small win that commission turns into a loss completes a streak', async () => {
    const account = await connect({ streakCount: 3 }, { broker: { commissionPerLot: 3.5 } });
    for (const pnl of [-50, -50, 3]) await realize(account.sim, pnl);
    expect((await tradesOf(account, 3))[0].pnl).toBe('-4');
    expect((await account.read()).lockState).toBe('paused_streak');
  });

  test.concurrent("a flatten does not chase a position that the broker's own stop took", async () => {
    const account = await connect({ dailyLossLimit: 100 });
    const { sim } = account;
    for (const sl of [0, 1.0995, 0]) await sim.open('EURUSD', 'buy', 1, { sl });
    await sim.faults({ retcode: REJECTED });
    await sim.tick('EURUSD', 1.0996);
    await sim.until(({ requests }) => requests.length >= 3);
    await sim.tick('EURUSD', 1.0995);
    await account.until(({ positions }) => positions.length === 2);
    await sim.faults({});

    const trades = await tradesOf(account, 3);
    expect(trades.map(({ closeReason }) => closeReason)).toEqual(['daily_loss', 'daily_loss', 'sl_level']);
    const retcodes = (await sim.state()).requests.map(({ retcode }) => retcode);
    expect(retcodes.filter((retcode) => retcode !== REJECTED)).toEqual([10009, 10009]);
  });

  test.concurrent(
    'an order that fills before its cancel arrives is closed too, and so is a new trade',
    async () => {
      const account = await connect({ dailyLossLimit: 100 });
      const { sim } = account;
      await sim.order('EURUSD', 'buy_limit', 1, 1.0985);
      await sim.faults({ retcode: REJECTED });
      await hold(sim, -100);
      await sim.until(({ requests }) => requests.length > 0);
      await sim.tick('EURUSD', 1.0985);
      await sim.faults({});
      await tradesOf(account, 2);

      await sim.open('XAUUSD', 'sell', 0.1);
      expect((await tradesOf(account, 3))[0]).toMatchObject({ symbol: 'XAUUSD', closeReason: 'locked' });
    },
  );

  test.concurrent(
    'a manual pause keeps what was there, refuses what is new, and can be resumed',
    async () => {
      const account = await connect({});
      const { sim } = account;
      const kept = [await hold(sim, 0), await sim.order('EURUSD', 'buy_limit', 1, 1.05)];
      await account.until(({ pendingOrders }) => pendingOrders === 1);
      expect((await account.act('pause')).lockState).toBe('paused_manual');

      await sim.open('GBPUSD', 'buy', 1);
      await sim.order('GBPUSD', 'buy_limit', 1, 1.2);
      const left = await sim.until(({ positions, orders }) => positions.length + orders.length === 2);
      expect([...left.positions, ...left.orders].map(({ ticket }) => ticket)).toEqual(kept);
      expect((await account.act('resume')).lockState).toBe('active');
    },
  );
});

describe('a killed engine', () => {
  test('loses neither the day nor the lock', async () => {
    const account = await connect({ dailyLossLimit: 500 });
    async function restart() {
      await stack.engine.kill();
      await stack.engine.start();
      // Only the new engine can know of this deposit, so no stored view passes for its own.
      await account.sim.deposit(1);
      const { balance } = await account.sim.state();
      return account.until((now) => now.protection === 'protected' && Number(now.balance) === balance);
    }

    await realize(account.sim, -400);
    await restart();
    await hold(account.sim, -100);
    await account.sim.until(isFlat);
    await restart();
    const { lockState } = await account.until(({ day }) => day.realizedPnl === '-500');
    expect(lockState).toBe('paused_daily');
    expect(await tradesOf(account, 2)).toMatchObject([
      { closeReason: 'daily_loss' },
      { closeReason: 'manual' },
    ]);
  });
});
