import { text } from 'node:stream/consumers';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { tradeSchema } from '../../../domain/trade';
import { tradeFilterSchema } from '../../../domain/tradeFilter';
import { openLedgers, roundTrip } from '../../../test/ledger';
import { streamTradesAsCsv } from '../csv';
import { selectionOf } from '../selection';
import { readTradedSymbols, readTradePage } from '../store';
import { summariseTrades } from '../summary';

const NOON = Date.UTC(2027, 0, 7, 12);
const HOUR = 3_600_000;

let ledgers;
beforeAll(async () => (ledgers = await openLedgers()));
afterAll(() => ledgers.close());

const select = ({ userId }, filter = {}) => selectionOf(ledgers.db, userId, tradeFilterSchema.parse(filter));
const totalsOf = async (...given) => summariseTrades(ledgers.db, await select(...given));
const cents = (amount) => Math.round(Number(amount) * 100);

async function allPages(selection, limit) {
  const items = [];
  for (let cursor = null; ;) {
    const page = await readTradePage(ledgers.db, selection, cursor, limit);
    items.push(...page.items.map((json) => JSON.parse(json)));
    if (!(cursor = page.nextCursor)) return items;
  }
}

test('under any filter, the pages, totals and curve agree with a plain count', async () => {
  const first = await ledgers.addAccount();
  const accounts = [first, await ledgers.addAccount({ userId: first.userId })];
  await (await ledgers.addAccount()).record(roundTrip(1, NOON));
  // Spread over hours, weeks and years, and often on the edge of a summed period or on another trade's time.
  const moment = fc
    .tuple(fc.constantFrom(1, 12, 512), fc.nat(50), fc.constantFrom(0, 0, -1, 1, 1_234_567))
    .map(([hours, count, extra]) => (976 * 512 - hours * count) * HOUR + extra);
  const symbol = fc.constantFrom('EURUSD', 'XAUUSDm');
  const origin = fc.constantFrom('manual', 'expert');
  const accountId = fc.constantFrom(...accounts.map(({ id }) => id));
  const drawn = fc.sample(
    fc.record({ accountId, symbol, origin, time: moment, cents: fc.integer({ min: -9_999, max: 9_999 }) }),
    { seed: 7, numRuns: 1_200 },
  );
  const made = accounts.flatMap(({ id }) =>
    drawn
      .filter((trade) => trade.accountId === id)
      .map((trade, index) => ({ ...trade, id: String(index + 1) })),
  );
  for (const account of accounts) {
    const deals = made
      .filter((trade) => trade.accountId === account.id)
      .flatMap(({ id, time, symbol, origin, cents }) =>
        roundTrip(id, time, {
          symbol,
          open: { reason: origin === 'expert' ? 3 : 0, commission: '-1' },
          close: { profit: String((cents + 100) / 100) },
        }),
      );
    // Closes first, so that every trade is rebuilt, and many move from one sum to another.
    await account.record(deals.filter(({ entry }) => entry === 1));
    await account.record(deals);
  }

  const filters = fc.record({ accountId, symbol, origin, from: moment, to: moment }, { requiredKeys: [] });
  const check = async ({ from, to, ...equal }) => {
    fc.pre(!(from > to));
    const wanted = made.filter(
      (trade) =>
        !(trade.time < from || trade.time > to) &&
        Object.entries(equal).every(([field, value]) => trade[field] === value),
    );
    const sumUntil = (end) =>
      wanted.filter(({ time }) => time <= end).reduce((sum, trade) => sum + trade.cents, 0);
    const iso = (time) => time && new Date(time).toISOString();
    const selection = await select(first, {
      ...equal,
      symbol: equal.symbol?.toLowerCase(),
      from: iso(from),
      to: iso(to),
    });

    const listed = await allPages(selection, 97);
    const keys = (trades) => trades.map((trade) => `${trade.accountId} ${trade.id}`).sort();
    expect(keys(listed)).toEqual(keys(wanted));
    expect(listed.map(({ closeTime }) => closeTime)).toEqual(
      wanted
        .map(({ time }) => iso(time))
        .sort()
        .reverse(),
    );

    const totals = await summariseTrades(ledgers.db, selection);
    if (wanted.length === 0) return expect(totals).toEqual([]);
    expect(totals).toMatchObject([
      { trades: wanted.length, wins: wanted.filter((trade) => trade.cents > 0).length },
    ]);
    const [{ netPnl, curve }] = totals;
    expect(cents(netPnl)).toBe(sumUntil(Infinity));
    expect(curve.at(-1).pnl).toBe(netPnl);
    expect(curve.map(({ pnl }) => cents(pnl))).toEqual(curve.map(({ time }) => sumUntil(Date.parse(time))));
  };
  await fc.assert(fc.asyncProperty(filters, check), { seed: 11, numRuns: 60, examples: [[{}]] });
});

test('a listed trade has exactly the published fields', async () => {
  const account = await ledgers.addAccount();
  await account.record([...roundTrip(1, NOON), roundTrip(2, NOON)[1]]);
  const listed = await allPages(await select(account), 1);
  expect(tradeSchema.array().length(2).parse(listed)).toEqual(listed);
});

test('totals follow their definitions, and currencies are never added', async () => {
  const dollars = await ledgers.addAccount();
  const euros = await ledgers.addAccount({ userId: dollars.userId, currency: 'EUR' });
  const win = roundTrip(1, NOON, { close: { price: '1.103', profit: '300', commission: '-7', swap: '-3' } });
  const loss = roundTrip(2, NOON + HOUR, { close: { price: '1.099', profit: '-100' } });
  const even = roundTrip(3, NOON + 2 * HOUR, { symbol: 'GBPUSD', close: { price: '1.1', profit: '0' } });
  const best = (positionId, price) => ({ positionId, side: 'buy', best: price, worst: '1.1', watched: [] });
  await dollars.record([...win, ...loss, ...even], {
    fills: [{ positionId: '2', dealTicket: loss[1].ticket, requestedPrice: '1.0992', latencyMs: 9 }],
    excursions: [best('1', '1.104'), best('2', '1.101')],
  });
  await euros.record(roundTrip(1, NOON));

  expect(await totalsOf(dollars)).toMatchObject([
    {
      currency: 'USD',
      trades: 3,
      wins: 1,
      losses: 1,
      netPnl: '190',
      winRatePct: '33.3',
      profitFactor: '2.9',
      costs: '-10',
      slippageCost: '20',
      slippageTrades: 1,
      capturedPct: '60',
      mfeTrades: 2,
      curve: [{ pnl: '290' }, { pnl: '190' }, { pnl: '190' }],
    },
    { currency: 'EUR', trades: 1, netPnl: '100', profitFactor: null, slippageCost: null, capturedPct: null },
  ]);
  expect(await readTradedSymbols(ledgers.db, await select(dollars))).toEqual([
    { name: 'EURUSD', trades: 3 },
    { name: 'GBPUSD', trades: 1 },
  ]);
});

test('the CSV holds every trade, with labels as text, losses as numbers and unknowns empty', async () => {
  const account = await ledgers.addAccount({ label: '=SUM(1,2) "ação"' });
  const losses = Array.from({ length: 520 }, (_, index) =>
    roundTrip(index + 1, NOON - index, { symbol: '@ES', close: { profit: '-12.5' } }),
  );
  await account.record(losses.flat());

  const rows = parse(await text(streamTradesAsCsv(ledgers.db, await select(account))), {
    columns: true,
    bom: true,
  });
  expect(rows.map(({ id }) => Number(id))).toEqual(losses.map((_, index) => index + 1));
  expect(rows[0]).toMatchObject({
    account: `'=SUM(1,2) "ação"`,
    symbol: "'@ES",
    pnl: '-12.5',
    closeTime: '2027-01-07T12:00:00.000Z',
    mfePips: '',
  });
});
