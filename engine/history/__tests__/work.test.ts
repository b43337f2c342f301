import { asc, eq } from 'drizzle-orm';
import { startHistoryWork } from '..';
import { trades } from '../../../db/schema/ledger';
import { readUntil } from '../../../dev/clients/eventually';
import { dealOf, openLedgers, roundTrip } from '../../../test/ledger';
import { SymbolShelf } from '../context';
import { lookUpNextTrades } from '../forensics';
import { importDeals } from '../importDeals';

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;
const LAST_WEEK = (Math.floor(Date.now() / DAY) - 7) * DAY;
const BAR_MS = { M1: MINUTE, H1: HOUR, D1: DAY };

let ledgers;
beforeAll(async () => (ledgers = await openLedgers()));
afterAll(() => ledgers.close());

/** An account whose broker answers from `past`, which a test may change. Its bars are made of its ticks. */
async function accountWith(given) {
  const past = { deals: [], orders: [], ticks: [], ...given };
  const within = (list, from, to) => list.filter(({ time }) => time >= from && time < to);
  const broker = {
    settled: async () => undefined,
    toUtc: (brokerTime) => brokerTime,
    countDeals: jest.fn(async (from, to) => within(past.deals, from, to).length),
    deals: jest.fn(async (from, to) => within(past.deals, from, to)),
    ordersOfPosition: jest.fn(async () => past.orders),
    ticks: jest.fn(async (_symbol, from, to) => within(past.ticks, from, to)),
    bars: jest.fn(async (_symbol, timeframe, before, count) => {
      const length = BAR_MS[timeframe];
      const starts = new Set(
        past.ticks.map(({ time }) => time - (time % length)).filter((time) => time < before),
      );
      return [...starts].slice(-count).map((time) => {
        const bids = within(past.ticks, time, time + length).map(({ bid }) => bid);
        return { time, high: Math.max(...bids), low: Math.min(...bids), spread: 0.0002 };
      });
    }),
    findSymbol: async () => ({ name: 'EURUSD', digits: 5, pipSize: '0.0001', moneyPerPrice: '100000' }),
  };
  const { db } = ledgers;
  const { id: accountId } = await ledgers.addAccount();
  const context = {
    db,
    accountId,
    broker,
    symbols: new SymbolShelf(broker),
    signal: new AbortController().signal,
    write: jest.fn((work) => db.transaction(work)),
    openPositionIds: () => [],
    onProgress: jest.fn(),
    onTradesChanged: jest.fn(),
    log: { warn: jest.fn() },
  };
  const read = () =>
    db.select().from(trades).where(eq(trades.accountId, accountId)).orderBy(asc(trades.closeTime));
  async function investigated() {
    await importDeals(context);
    while (await lookUpNextTrades(context, () => false, []));
    return read();
  }
  return { past, broker, context, read, investigated };
}

const manyTrades = (count, firstId = 1, start = LAST_WEEK - 400 * DAY) =>
  Array.from({ length: count }, (_, index) => roundTrip(firstId + index, start + index * 7 * HOUR)).flat();
const dealsRead = async ({ deals }) =>
  (await Promise.all(deals.mock.results.map(({ value }) => value))).map((slice) => slice.length);
const tick = (time, bid) => ({ time, bid, ask: bid + 0.0002 });

describe('the import', () => {
  test('goes in small slices with rising progress, and a second one writes nothing', async () => {
    const { broker, context, read } = await accountWith({ deals: manyTrades(1200) });
    expect(await importDeals(context)).toEqual({ total: 2400, gained: true });
    expect(await read()).toHaveLength(1200);
    expect(Math.max(...(await dealsRead(broker)))).toBeLessThanOrEqual(750);
    const shares = context.onProgress.mock.calls.map(([{ progressPct }]) => progressPct);
    expect(shares.length).toBeGreaterThan(1);
    expect(shares).toEqual(shares.toSorted((a, b) => a - b));

    context.write.mockClear();
    expect(await importDeals(context)).toEqual({ total: 2400, gained: false });
    expect(context.write).not.toHaveBeenCalled();
  });

  test('resumes where it failed, and lists no trade without its opening meanwhile', async () => {
    const { broker, context, read } = await accountWith({ deals: manyTrades(1000) });
    context.write
      .mockImplementationOnce((work) => ledgers.db.transaction(work))
      .mockRejectedValueOnce(new Error('gone'));
    await expect(importDeals(context)).rejects.toThrow('gone');
    const before = await read();
    expect(before.length).toBeGreaterThan(0);
    expect(before.filter(({ openTime }) => !openTime)).toEqual([]);

    broker.deals.mockClear();
    await importDeals(context);
    expect(await read()).toHaveLength(1000);
    expect((await dealsRead(broker)).reduce((a, b) => a + b)).toBeLessThan(2000);
  });

  test('does not go second by second through a change of clocks, where every count is an hour too wide', async () => {
    const deals = Array.from({ length: 400 }, (_, index) => roundTrip(index + 1, LAST_WEEK + index * 2_000));
    const { broker, context, read } = await accountWith({ deals: deals.flat() });
    const exact = broker.countDeals.getMockImplementation();
    broker.countDeals.mockImplementation((from, to) => exact(from, to + HOUR));
    await importDeals(context);
    expect(await read()).toHaveLength(400);
    expect(broker.countDeals.mock.calls.length).toBeGreaterThan(1);
    expect(broker.deals.mock.calls.length).toBeLessThan(10);
  });

  test('is not stopped by half an emoji or a zero byte in a comment', async () => {
    const deals = roundTrip(1, LAST_WEEK, { open: { comment: 'Gold \ud83d' }, close: { comment: 'a\0b' } });
    const { context, read } = await accountWith({ deals });
    await importDeals(context);
    expect(await read()).toMatchObject([{ pnl: '100' }]);
  });

  test('finds history that arrives late, and deals made during downtime', async () => {
    const { past, context, read } = await accountWith({ deals: manyTrades(10) });
    await importDeals(context);
    past.deals.push(...manyTrades(3, 100, LAST_WEEK - 900 * DAY), ...manyTrades(2, 200, LAST_WEEK));
    await importDeals(context);
    expect(await read()).toHaveLength(15);
  });

  test('keeps what the broker has archived, and still finds as many new deals', async () => {
    const { past, context, read } = await accountWith({
      deals: [...manyTrades(2, 1, LAST_WEEK - 900 * DAY), ...manyTrades(5, 10)],
    });
    await importDeals(context);
    past.deals = [...past.deals.slice(4), ...manyTrades(2, 200, LAST_WEEK)];
    await importDeals(context);
    expect(await read()).toHaveLength(9);
  });

  test("corrects every time once the broker's clock offset is known", async () => {
    const { past, context, read } = await accountWith({ deals: manyTrades(400) });
    await importDeals(context);
    past.deals = past.deals.map((deal) => ({ ...deal, time: deal.time + 2 * HOUR }));
    await importDeals(context);
    expect((await read()).map(({ closeTime }) => closeTime.getTime())).toEqual(
      past.deals.filter(({ entry }) => entry === 1).map(({ time }) => time),
    );
  });
});

describe('forensics of what we did not see', () => {
  const CLOSED = LAST_WEEK + 10 * HOUR + 30_000;
  const ticks = [
    tick(CLOSED - 61_000, 1.0997),
    tick(CLOSED - 40_000, 1.1025),
    tick(CLOSED - 20_000, 1.0992),
    tick(CLOSED - 500, 1.1012),
    tick(CLOSED - 10, 1.101),
    tick(CLOSED + 1, 1.2),
  ];

  test.each([
    ['a market order that echoes its fill', {}, { price: '1.101' }, ['2', 80, true]],
    ['a market order that names its price', {}, { price: '1.1014' }, ['4', 80, false]],
    ['an order that took no measurable time', {}, { setupTime: CLOSED }, ['0', null, true]],
    ['a pending order', {}, { type: 3, price: '1.1009' }, ['-1', null, false]],
    ["the broker's target", { reason: 5 }, { price: '1.101' }, ['0', 80, false]],
    ['a stop known only from its comment', { reason: 4, comment: '[sl 1.1015]' }, {}, ['5', 80, false]],
    ['a stop of unknown level', { reason: 4 }, {}, [null, 80, false]],
    ['a close-by', { entry: 3 }, { type: 8 }, [null, null, false]],
  ])('the exit slippage of %s', async (_case, close, order, [slippagePips, latencyMs, slippageEstimated]) => {
    const deals = roundTrip(1, CLOSED, { close });
    const orders = [
      { ticket: deals[1].order, type: 1, setupTime: CLOSED - 80, doneTime: CLOSED, price: null, ...order },
    ];
    const [trade] = await (await accountWith({ deals, orders, ticks })).investigated();
    expect(trade.legs).toMatchObject([{ slippagePips, latencyMs, slippageEstimated }]);
    expect(trade).toMatchObject({ entrySlippagePips: '1', mfePips: '25', maePips: '8', lookupsLeft: 0 });
    expect(trade.estimated).toEqual(expect.arrayContaining(['entrySlippage', 'excursion']));
  });

  test('a sell held for days is read from bars at the ask, without prices from outside its life', async () => {
    const opened = CLOSED - 5 * DAY - 17 * MINUTE;
    const deals = roundTrip(1, CLOSED, {
      open: { type: 1, time: opened },
      close: { type: 0, profit: '-100' },
    });
    const { broker, investigated } = await accountWith({
      deals,
      ticks: [
        tick(opened - 1_000, 1.05),
        tick(opened + 5 * MINUTE, 1.094),
        tick(opened + 2 * DAY, 1.107),
        tick(CLOSED + 1_000, 1.15),
      ],
    });
    expect(await investigated()).toMatchObject([{ mfePips: '58', maePips: '72' }]);
    expect(broker.bars.mock.calls.length).toBeLessThan(10);
    expect(Math.max(...broker.ticks.mock.calls.map(([, from, to]) => to - from))).toBeLessThan(11 * MINUTE);
  });

  test('a trade that averaged down and was never ahead has no MFE, and each leg has its own entry', async () => {
    const [open, close] = roundTrip(1, CLOSED, { close: { price: '1.096', profit: '-150' } });
    const deals = [
      open,
      dealOf({ time: CLOSED - 50_000, type: 1, entry: 1, volume: '0.5', price: '1.0995', profit: '-25' }),
      dealOf({ time: CLOSED - 30_000, volume: '0.5', price: '1.095' }),
      close,
    ];
    const falling = [
      tick(CLOSED - 55_000, 1.0995),
      tick(CLOSED - 35_000, 1.0948),
      tick(CLOSED - 9_000, 1.094),
    ];
    expect(await (await accountWith({ deals, ticks: falling })).investigated()).toMatchObject([
      { pnl: '-175', mfePips: '0', maePips: '52', legs: [{ pips: '-5' }, { pips: '-15' }] },
    ]);
  });

  test.each(['findSymbol', 'ticks'])("the broker's clock is corrected during a call of %s", async (read) => {
    const { past, broker, investigated } = await accountWith({
      deals: roundTrip(1, CLOSED),
      ticks: [tick(CLOSED - 2 * HOUR - 61_000, 1.13), tick(CLOSED - 2 * HOUR - 30_000, 1.15), ...ticks],
    });
    const answer = broker[read];
    broker[read] = (...asked) => {
      const later = (record) => ({ ...record, time: record.time + 2 * HOUR });
      Object.assign(past, { deals: past.deals.map(later), ticks: past.ticks.map(later) });
      Object.assign(broker, { [read]: answer, toUtc: (brokerTime) => brokerTime + 2 * HOUR });
      return answer(...asked);
    };
    expect(await investigated()).toMatchObject([{ entrySlippagePips: '1', mfePips: '25', maePips: '8' }]);
  });

  test('a trade that the trader has opened goes before newer ones', async () => {
    const { context, read } = await accountWith({ deals: manyTrades(3) });
    await importDeals(context);
    expect(await lookUpNextTrades(context, () => false, ['1'])).toEqual({ urgent: true });
    expect((await read()).map(({ lookupsLeft }) => lookupsLeft)).toEqual([0, 3, 3]);
  });

  test('without prices, or without the symbol, figures stay unknown', async () => {
    const deals = [...roundTrip(1, CLOSED - 30 * DAY), ...roundTrip(2, CLOSED, { symbol: 'EURUSD.old' })];
    const unknown = { pips: '10', mfePips: null, entrySlippagePips: null, estimated: [], lookupsLeft: 0 };
    expect(await (await accountWith({ deals, ticks })).investigated()).toMatchObject([unknown, unknown]);
  });

  test('goes newest first, and asks for no ticks from long ago', async () => {
    const { broker, investigated } = await accountWith({ deals: manyTrades(3) });
    await investigated();
    expect(broker.ordersOfPosition.mock.calls.flat()).toEqual(['3', '2', '1']);
    expect(broker.ticks).not.toHaveBeenCalled();
  });

  test('a trade whose read fails waits behind the others; an outage costs no trade a try', async () => {
    const { broker, context, read } = await accountWith({ deals: manyTrades(2) });
    await importDeals(context);
    broker.ordersOfPosition.mockRejectedValueOnce(new Error('offline'));
    broker.countDeals.mockRejectedValueOnce(new Error('offline'));
    await expect(lookUpNextTrades(context, () => false, [])).rejects.toThrow('offline');
    expect(await read()).toMatchObject([{ lookupsLeft: 3 }, { lookupsLeft: 3 }]);

    broker.ordersOfPosition.mockRejectedValueOnce(new Error('no such order'));
    await lookUpNextTrades(context, () => false, []);
    expect(await read()).toMatchObject([{ lookupsLeft: 0 }, { lookupsLeft: 2 }]);
  });
});

test('the background work reports once that it is done, answers a nudge, and stops while a read hangs', async () => {
  const { past, broker, context, read } = await accountWith({ deals: manyTrades(1) });
  let doneAt;
  context.onProgress.mockImplementation(() => (doneAt ??= Date.now()));
  const work = startHistoryWork(context);
  const finished = (count) =>
    readUntil(read, (rows) => rows.filter((row) => row.lookupsLeft === 0).length === count);
  await finished(1);
  expect(context.onProgress).toHaveBeenLastCalledWith({ state: 'done', progressPct: 100, deals: 2 });
  expect(context.onTradesChanged).toHaveBeenCalled();

  // A close so soon after a check is looked up without another.
  const now = jest.spyOn(Date, 'now').mockReturnValue(doneAt);
  past.deals.push(...manyTrades(1, 2, LAST_WEEK));
  await importDeals(context);
  broker.countDeals.mockClear();
  work.nudge();
  await finished(2);
  expect(broker.countDeals).not.toHaveBeenCalled();

  now.mockReturnValue(doneAt + MINUTE);
  past.deals.push(...manyTrades(1, 3, LAST_WEEK + DAY));
  work.nudge();
  await finished(3);

  now.mockRestore();
  await new Promise((asked) => {
    broker.countDeals.mockImplementation(() => new Promise(() => asked()));
    work.nudge();
  });
  await work.stop();
});
