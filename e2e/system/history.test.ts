import { readdirSync, readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import { describeWithMarketData, marketDataPath, readMarketJson } from '../../test/marketData';
import { readUntil, startStack } from '../support';

let stack;
beforeAll(async () => (stack = await startStack()));
afterAll(() => stack?.stop());

const cents = (...amounts) => amounts.reduce((sum, amount) => sum + Math.round(Number(amount) * 100), 0);
const connect = (options) => stack.connect({ prices: { EURUSD: 1.1 }, ...options });
const imported = (account) => account.until(({ historyImport }) => historyImport?.state === 'done', 50_000);
const settledTrades = (account, count = 1) =>
  readUntil(
    account.trades,
    (trades) => trades.length === count && !trades.some((trade) => trade.forensicsPending),
    40_000,
  );

/** Buys, lets the guard see the position, walks the price, and closes by hand at the last one. */
async function trade(account, symbol, volume, prices) {
  const ticket = await account.sim.open(symbol, 'buy', volume);
  await account.until(({ positions }) => positions.length === 1);
  for (const price of prices) await account.sim.tick(symbol, price);
  await account.sim.close(ticket);
  return (await settledTrades(account))[0];
}

describe('a trade that we watch', () => {
  test.concurrent('2 lots, best +40 and exit +13, leave 27 pips and 540 behind', async () => {
    const account = await connect({ broker: { commissionPerLot: 3.5 } });
    expect(await trade(account, 'EURUSD', 2, [1.0994, 1.104, 1.1013])).toMatchObject({
      pips: '13',
      pnl: '246',
      commission: '-14',
      mfePips: '40',
      maePips: '6',
      leftBehindPips: '27',
      leftBehindAmount: '540',
      closeReason: 'manual',
      entrySlippagePips: '0',
      estimated: expect.not.arrayContaining(['excursion']),
    });
    expect((await account.trader.get('/trades/summary')).items).toMatchObject([
      { netPnl: '246', costs: '-14', capturedPct: '32.5' },
    ]);
  });

  test.concurrent('0.10 gold from 2,650 to 2,647 is -30 pips and -30 dollars', async () => {
    const account = await connect({ prices: { XAUUSD: 2650 } });
    expect(await trade(account, 'XAUUSD', 0.1, [2647])).toMatchObject({
      pips: '-30',
      pnl: '-30',
      maePips: '30',
      mfePips: '0',
    });
  });

  test.concurrent('a close that fills at +13 after a best tick of +12 has an MFE of 13', async () => {
    const account = await connect();
    await account.sim.open('EURUSD', 'buy', 1);
    await account.sim.tick('EURUSD', 1.1012);
    await account.until(({ positions }) => positions[0]?.floatingPnl === '120');
    await account.sim.faults({ slippagePoints: -10 });
    await account.act('flatten');
    expect(await settledTrades(account)).toMatchObject([
      { pips: '13', mfePips: '13', capturedPct: '100', exitSlippagePips: '-1' },
    ]);
  });

  test.concurrent("a plan's closes are legs, each with its level, slippage and latency", async () => {
    const account = await connect();
    const levels = [10, 20].map((trigger) => ({ kind: 'tp', trigger, triggerUnit: 'pips', closePct: 50 }));
    await account.trader.post('/plans', { accountId: account.id, symbol: 'EURUSD', side: 'sell', levels });
    await account.sim.open('EURUSD', 'sell', 1, { expert: true });
    await account.until(({ positions }) => positions[0]?.planId);
    await account.sim.faults({ slippagePoints: 5, fillDelayMs: 30 });
    await account.sim.tick('EURUSD', 1.099);
    await account.until(({ positions }) => positions[0]?.volume === '0.5');
    expect(await account.trades()).toEqual([]);
    await account.sim.tick('EURUSD', 1.098);

    const [closed] = await settledTrades(account);
    const leg = {
      reason: 'tp_level',
      slippagePips: '0.5',
      slippageEstimated: false,
      latencyMs: expect.any(Number),
    };
    expect(closed).toMatchObject({
      origin: 'expert',
      pips: '14.5',
      pnl: '145',
      exitSlippagePips: '0.5',
      slippageCost: '5',
      legs: [
        { ...leg, level: 1 },
        { ...leg, level: 2 },
      ],
    });
    expect(await account.trader.get(`/accounts/${account.id}/trades/${closed.id}`)).toEqual(closed);
  });

  test.concurrent('a netting reversal is two trades', async () => {
    const account = await connect({ broker: { netting: true } });
    await account.sim.open('EURUSD', 'buy', 1);
    await account.sim.tick('EURUSD', 1.101);
    await account.sim.open('EURUSD', 'sell', 3);
    await account.sim.tick('EURUSD', 1.1005);
    await account.sim.open('EURUSD', 'buy', 2);
    expect(await settledTrades(account, 2)).toMatchObject([
      { side: 'sell', volume: '2', pnl: '100', mfePips: '5', maePips: '0' },
      { side: 'buy', volume: '1', pnl: '100', mfePips: '10', maePips: '0' },
    ]);
  });
});

describe('past trades', () => {
  // On the broker's clock, UTC+2 in winter: closed on 8 January at 02:30 UTC, which is 7 January in New York.
  const deal = { position_id: 7, symbol: 'EURUSD.old', volume: 1, time_msc: Date.UTC(2026, 0, 8, 4, 30) };
  const deals = [{ ...deal, ticket: 8, type: 1, entry: 1, price: 1.1, profit: -25.5 }];

  test.concurrent('filter by date in the given zone, and export with what is known', async () => {
    const account = await connect({ broker: { deals }, account: { label: '+cmd' } });
    const { trader } = account;
    await imported(account);
    const on = (day, timezone) =>
      trader.list('/trades', { from: day, to: day, timezone, symbol: ' eurusd.OLD ' });
    expect(await on('2026-01-07', 'America/New_York')).toMatchObject([
      { closeTime: '2026-01-08T02:30:00.000Z', openTime: null, pips: null },
    ]);
    expect(await on('2026-01-07', 'UTC')).toEqual([]);
    expect(await trader.request('GET', '/trades?from=2026-01-08&to=2026-01-07')).toMatchObject({
      status: 422,
      body: { error: { fields: { to: 'The end date is before the start date.' } } },
    });

    const csv = await fetch(`${stack.apiUrl}/api/trades/export`, {
      headers: { authorization: `Bearer ${trader.token}` },
    });
    expect(parse(await csv.text(), { columns: true, bom: true })).toMatchObject([
      { account: "'+cmd", pnl: '-25.5', openTime: '' },
    ]);
  });

  test.concurrent('get their forensics out of turn when one is opened', async () => {
    const many = Array.from({ length: 900 }, (_, index) => ({
      ...deals[0],
      ticket: index + 1,
      position_id: index + 1,
      time_msc: deal.time_msc + index * 60_000,
    }));
    const account = await connect({ broker: { deals: many } });
    await imported(account);
    const open = (id) => account.trader.get(`/accounts/${account.id}/trades/${id}`);
    await readUntil(
      () => open(1),
      (oldest) => !oldest.forensicsPending,
    );
    expect(await open(2)).toMatchObject({ forensicsPending: true });
    await account.trader.delete(`/accounts/${account.id}`);
  });

  test.concurrent('arrive even when the terminal downloads them late', async () => {
    const sim = await stack.createBrokerAccount({ deals });
    await sim.faults({ lateHistoryMs: 4_000 });
    expect(await settledTrades(await stack.connect({ sim, rules: null }))).toMatchObject([{ pnl: '-25.5' }]);
  });
});

test("MFE and MAE survive a restart, and take in the broker's ticks from while the engine was down", async () => {
  const account = await connect();
  const ticket = await account.sim.open('EURUSD', 'buy', 1);
  await account.sim.tick('EURUSD', 1.0985);
  await account.until(({ positions }) => positions[0]?.floatingPnl === '-150');
  await stack.engine.stop();
  for (const price of [1.1042, 1.101]) await account.sim.tick('EURUSD', price);
  await account.sim.close(ticket);
  await stack.engine.start();
  expect(await settledTrades(account)).toMatchObject([
    { pips: '10', maePips: '15', mfePips: '42', estimated: expect.arrayContaining(['excursion']) },
  ]);
});

describeWithMarketData('real account histories', () => {
  async function compare(file) {
    const deals = parse(readFileSync(marketDataPath('deals', file)), { columns: true });
    const {
      stated,
      computed,
      positions = [],
    } = readMarketJson('deals', file.replace('.csv', '.expected.json'));
    const balance = stated.final_balance ?? computed.sum_of_all_deals;
    const account = await stack.connect({
      broker: { deals, balance, currency: stated.currency },
      rules: null,
    });
    await imported(account);
    const trades = await account.trades();
    const [totals] = (await account.trader.get('/trades/summary')).items;
    await account.trader.delete(`/accounts/${account.id}`);

    const results = new Map(trades.map(({ id, pnl }) => [id, cents(pnl)]));
    const stillOpen = deals.filter((deal) => deal.symbol && !results.has(deal.position_id));
    const openIds = new Set(stillOpen.map((deal) => Number(deal.position_id)));
    const net =
      cents(stated.net_profit ?? computed.net_profit) -
      cents(...stillOpen.flatMap((deal) => [deal.profit, deal.commission, deal.swap, deal.fee]));
    const wrong = positions.filter(
      ({ position_id: id, profit, commission, swap }) =>
        !openIds.has(id) && results.get(String(id)) !== cents(profit, commission, swap),
    );

    expect({
      file,
      wrong,
      open: openIds.size,
      trades: totals.trades,
      listed: cents(...trades.map(({ pnl }) => pnl)),
      total: cents(totals.netPnl),
    }).toEqual({
      file,
      wrong: [],
      open: computed.positions_open_at_end,
      trades: computed.positions - computed.positions_open_at_end,
      listed: net,
      total: net,
    });
  }

  test("agree with the broker's report to the cent", async () => {
    const files = readdirSync(marketDataPath('deals')).filter((name) => name.endsWith('.csv'));
    expect(files).not.toEqual([]);
    await Promise.all(files.map(compare));
  }, 120_000);
});
