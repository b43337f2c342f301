import { readUntil, startStack } from '../support';

let stack;
beforeAll(async () => (stack = await startStack()));
afterAll(() => stack?.stop());

const TRAIL = { trailDistancePips: 2, trailActivationPips: 10 };

const level =
  (kind) =>
  (trigger, closePct, more = {}) => ({ kind, trigger, triggerUnit: 'pips', closePct, ...more });
const [tp, sl] = [level('tp'), level('sl')];
const byPrice = { triggerUnit: 'price' };
const priceAt = (pips) => (11_000 + pips) / 10_000;

/** An account with EURUSD at 1.1, and what a test does to its plans. */
async function desk(options = {}) {
  const account = await stack.connect({ prices: { EURUSD: 1.1 }, ...options });
  const { id: accountId, trader, sim } = account;
  const bodyOf = (plan) => ({ accountId, symbol: 'EURUSD', side: 'buy', ...plan });
  const plans = (query = {}) => trader.list('/plans', { accountId, ...query });
  return {
    ...account,
    bodyOf,
    plans,
    create: (plan) => trader.post('/plans', bodyOf(plan)),
    edit: (id, plan) => trader.put(`/plans/${id}`, bodyOf(plan)),
    newestPlan: async (test) =>
      (
        await readUntil(
          () => plans(),
          ([plan]) => test(plan),
        )
      )[0],
    /** Plays these distances from 1.1 in one batch. */
    move: (...pips) =>
      sim.ticks(
        'EURUSD',
        pips.map(priceAt).map((bid) => ({ bid, ask: bid })),
      ),
    holds: (volume) => account.until(({ positions }) => Number(positions[0]?.volume) === volume),
    seen: (pips) => account.until(({ positions }) => Number(positions[0]?.currentPrice) === priceAt(pips)),
    trade: async () => (await readUntil(account.trades, ({ length }) => length === 1))[0],
    volumesSent: async () => (await sim.state()).requests.map(({ volume }) => volume),
    async open(volume, side = 'buy', symbol = 'EURUSD') {
      const id = String(await sim.open(symbol, side, volume));
      const isNew = (position) => position.id === id;
      return (await account.until(({ positions }) => positions.some(isNew))).positions.find(isNew);
    },
  };
}

async function planned(plan, volume = 1) {
  const account = await desk();
  const { id } = await account.create(plan);
  expect((await account.open(volume, plan.side)).planId).toBe(id);
  return { ...account, planId: id };
}

describe('levels', () => {
  test.concurrent('a full stop closes what a take-profit left', async () => {
    const account = await planned({ levels: [tp(10, 50), sl(20, 100)] }, 0.2);
    await account.move(10);
    await account.holds(0.1);
    await account.move(-20);
    expect(await account.trade()).toMatchObject({ closeReason: 'sl_level', pnl: '-10' });
    expect(await account.volumesSent()).toEqual([0.1, 0.1]);
    expect((await account.newestPlan(({ status }) => status === 'done')).levels).toMatchObject([
      { filled: true },
      { filled: true },
    ]);
  });

  test.concurrent('a share below the volume step rolls on, and no request is for zero', async () => {
    const account = await planned({ side: 'sell', levels: [tp(10, 30), tp(20, 30), tp(30, 40)] }, 0.02);
    await account.move(-10);
    await account.seen(-10);
    expect(await account.volumesSent()).toEqual([]);
    await account.move(-20);
    await account.holds(0.01);
    await account.move(-30);
    expect(await account.trade()).toMatchObject({ closeReason: 'tp_level', pnl: '5' });
    expect(await account.volumesSent()).toEqual([0.01, 0.01]);
  });

  test.concurrent('attach to a gold that the broker calls XAUUSDm, where a pip is still 0.1', async () => {
    const gold = { name: 'XAUUSDm', digits: 3, trade_contract_size: 100, bid: 2650, ask: 2650 };
    const account = await desk({ broker: { symbols: [gold] } });
    const plan = await account.create({ symbol: ' xauusdm', levels: [tp(30, 100)] });
    expect(plan).toMatchObject({ symbol: 'XAUUSDm', pipSize: '0.1' });
    expect((await account.open(0.1, 'buy', 'XAUUSDm')).planId).toBe(plan.id);
    await account.sim.tick('XAUUSDm', 2652.999);
    await account.until(({ positions }) => positions[0].currentPrice === '2652.999');
    await account.sim.tick('XAUUSDm', 2653);
    expect(await account.trade()).toMatchObject({ closeReason: 'tp_level', pips: '30', pnl: '30' });
  });

  test.concurrent("count in the plan's own pip size, if it has one", async () => {
    const account = await planned({ pipSize: '0,001', levels: [tp(2, 100)] });
    expect((await account.newestPlan(({ status }) => status === 'attached')).levels[0].price).toBe('1.102');
  });
});

describe('the trailing stop', () => {
  test.concurrent('leaves the stop level in charge until it activates', async () => {
    const account = await planned({ ...TRAIL, levels: [sl(-20, 100)] });
    await account.move(9, 6);
    expect((await account.seen(6)).positions).toMatchObject([{ trailingActive: false, closing: null }]);
    await account.move(-20);
    expect(await account.trade()).toMatchObject({ closeReason: 'sl_level', pips: '-20' });
  });

  test.concurrent('starts at the entry if its activation is 0', async () => {
    const account = await planned({ ...TRAIL, trailActivationPips: 0 });
    await account.move(0, -2);
    expect(await account.trade()).toMatchObject({ closeReason: 'trailing', pips: '-2' });
  });

  test.concurrent('sees every tick of one poll', async () => {
    const account = await planned(TRAIL);
    await account.move(9, 15, 12);
    expect(await account.trade()).toMatchObject({ closeReason: 'trailing', mfePips: '15' });
  });

  test.concurrent('is gone once an edit leaves it out', async () => {
    const levels = [sl(20, 100)];
    const account = await planned({ ...TRAIL, levels });
    await account.edit(account.planId, { levels });
    await account.move(15, 12);
    expect((await account.seen(12)).positions).toMatchObject([{ trailingActive: false, closing: null }]);
    expect(await account.volumesSent()).toEqual([]);
  });

  test.concurrent('ignores a quote of zero, as do the stop level and the MAE', async () => {
    const account = await planned({ trailDistancePips: 10, levels: [sl(20, 100)] });
    await account.move(-3);
    await account.sim.tick('EURUSD', 0);
    await account.move(1);
    const { positions } = await account.seen(1);
    expect(await account.volumesSent()).toEqual([]);
    await account.sim.close(positions[0].id);
    expect(await account.trade()).toMatchObject({ closeReason: 'manual', maePips: '3' });
  });
});

describe('the API', () => {
  test.concurrent('creates, lists, edits and cancels, and tells the socket each time', async () => {
    const account = await desk();
    const { trader } = account;
    const socket = await trader.socket(account.id);
    const told = async () => (await socket.next(({ type }) => type === 'plan')).plan;

    const first = await account.create({ levels: [tp('12,5', '50 %')] });
    expect(first).toMatchObject({
      status: 'pending',
      levels: [{ trigger: '12.5', closePct: '50', order: 0, filled: false }],
    });
    expect(await told()).toEqual(first);
    const edited = await account.edit(first.id, { side: 'sell', ...TRAIL });
    expect(edited).toMatchObject({ id: first.id, side: 'sell', trailDistancePips: '2', levels: [] });
    expect(await told()).toEqual(edited);
    const cancelled = await trader.delete(`/plans/${first.id}`);
    expect(await told()).toEqual({ ...edited, status: 'cancelled' });
    socket.close();

    const second = await account.create(TRAIL);
    expect(await account.plans({ limit: '1' })).toEqual([second, cancelled]);
    expect(await account.plans({ status: 'pending' })).toEqual([second]);
    expect((await account.open(1, 'sell')).planId).toBeNull();
    expect(await trader.request('PUT', `/plans/${first.id}`, account.bodyOf(TRAIL))).toMatchObject({
      status: 409,
      body: { error: { code: 'plan_finished' } },
    });
  });

  test.concurrent('names the field of each problem, and saves nothing', async () => {
    const account = await desk();
    const { id: positionId } = await account.open(1);
    await account.move(15);
    await account.seen(15);
    const refusals = [
      [{ levels: [tp(20, 50), tp(30, 60)] }, { 'levels.1.closePct': 'tp_sum_over_100' }],
      [{ levels: [1, 2, 3, 4, 5, 6].map((pips) => sl(pips, 10)) }, { 'levels.5.kind': 'too_many_levels' }],
      [{ positionId, levels: [tp(1.09, 50, byPrice)] }, { 'levels.0.trigger': 'tp_wrong_side' }],
      [{ positionId, levels: [sl(1.11, 50, byPrice)] }, { 'levels.0.trigger': 'sl_wrong_side' }],
      [{ positionId, levels: [tp(20, 50), tp(10, 50)] }, { 'levels.1.trigger': 'fires_at_once' }],
      [{ positionId, side: 'sell', ...TRAIL }, { positionId: 'position_mismatch' }],
      [{ symbol: 'NOTHING', ...TRAIL }, { symbol: 'unknown_symbol' }],
    ];
    for (const [plan, fieldCodes] of refusals) {
      const { status, body } = await account.trader.request('POST', '/plans', account.bodyOf(plan));
      expect([status, body.error.fieldCodes]).toEqual([422, fieldCodes]);
    }
    expect(await account.plans()).toEqual([]);
  });
});

describe('after the engine is killed', () => {
  test('a filled level stays filled, the stops keep their place, and a pending plan still attaches', async () => {
    const levels = [tp(10, 50, { breakEven: true }), tp(40, 50)];
    const account = await planned({ levels, trailDistancePips: 8, trailActivationPips: 10 });
    const waiting = await account.create({ side: 'sell', ...TRAIL });
    await account.move(20);
    await readUntil(
      () => account.plans({ status: 'attached' }),
      ([plan]) => plan?.levels[0].filled,
    );

    await stack.engine.kill();
    await account.move(15);
    await stack.engine.start();
    await account.until(({ protection }) => protection === 'protected');
    await account.move(14);
    expect((await account.seen(14)).positions).toMatchObject([{ volume: '0.5', trailingStop: '1.1012' }]);
    expect(await account.plans({ status: 'attached' })).toMatchObject([
      { breakEvenActive: true, levels: [{ filled: true }, { filled: false }] },
    ]);

    await account.move(12);
    expect(await account.trade()).toMatchObject({ closeReason: 'trailing', pnl: '160' });
    expect(await account.volumesSent()).toEqual([0.5, 0.5]);
    expect((await account.open(1, 'sell')).planId).toBe(waiting.id);
  });
});
