import { gzipSync } from 'node:zlib';
import { eventually } from '../../clients/eventually';
import { createHttpServer } from '../server/http';
import { desk, NOON } from './desk';

function served() {
  const table = desk();
  const app = createHttpServer(table.broker);
  async function post(url, payload, type = 'application/json') {
    const reply = await app.inject({ method: 'POST', url, payload, headers: { 'content-type': type } });
    return { status: reply.statusCode, ...reply.json() };
  }
  const bids = (symbol) =>
    table.account
      .instrument(symbol)
      .tape.ticks(0, Infinity, Infinity)
      .map(({ bid }) => bid);
  return { ...table, post, bids };
}

test.each([
  ['/accounts/2/faults', {}, 404, 'No account 2'],
  ['/accounts', { login: 'abc', password: 'x', balance: 1 }, 422, 'login'],
  ['/accounts/1/ticks', { symbol: 'NOPE', ticks: [{ bid: 1, ask: 1 }] }, 422, 'no symbol NOPE'],
  [
    '/accounts/1/ticks',
    { symbol: 'EURUSD', ticks: [{ bid: 1, ask: 1 }, { bid: 'low' }] },
    422,
    'ticks.1.bid',
  ],
  ['/accounts/1/ticks', { symbol: 'EURUSD', ticks: Array(10_001).fill({ bid: 1, ask: 1 }) }, 422, '10000'],
  ['/accounts/1/ticks', '{"symbol":', 400, 'not application/json'],
])('%s refuses bad input by name, and applies none of it', async (url, body, status, words) => {
  const { post, bids } = served();
  expect(await post(url, body)).toMatchObject({ status, error: { message: expect.stringContaining(words) } });
  expect(bids('EURUSD')).toEqual([]);
});

test('faults replace the earlier ones, and an empty body clears them', async () => {
  const { post, account } = served();
  await post('/accounts/1/faults', { retcode: 10018, offline: true });
  await post('/accounts/1/faults', { fillRatio: '0.5', retcode: null });
  expect(account.faults).toMatchObject({ fillRatio: 0.5, offline: false });
  expect(account.faults.retcode).toBeUndefined();
  await post('/accounts/1/faults', '');
  expect(account.faults.fillRatio).toBe(1);
});

test('a close fills in the middle of a long batch, and a later batch waits its turn', async () => {
  const { post, bids, clock, open, send, closing } = served();
  const ticket = open('NAS100', 'buy', 1);
  const prices = Array.from({ length: 120 }, (_, index) => 21_000 - index);
  const batches = [prices, [20_000]].map((batch) =>
    post('/accounts/1/ticks', { symbol: 'NAS100', ticks: batch.map((bid) => ({ bid, ask: bid })) }),
  );
  await eventually(() => bids('NAS100').length > 0);
  expect(send(closing(ticket)).price).toBe(20_951);
  clock.advance(1);
  await Promise.all(batches);
  expect(bids('NAS100')).toEqual([...prices, 20_000]);
});

test('a tick file plays at its own pace, times the speed', async () => {
  const { post, bids, clock } = served();
  const file = gzipSync('time_ms,bid,ask\n0,1280.5,1281\n1000,1275,1277\n1000,1276,1277\n9000,1290,1291\n');
  await post('/accounts/1/replay?symbol=XAUUSD&speed=10&fromCurrentPrice=true', file, 'application/gzip');
  clock.advance(890);
  expect(bids('XAUUSD')).toEqual([2650, 2644.5, 2645.5]);
  clock.advance(10);
  expect(bids('XAUUSD').at(-1)).toBe(2659.5);
});

test("past ticks and bars join the history on the broker's clock, and move no price", async () => {
  const { post, bridge, tick } = served();
  tick('EURUSD', 1.1);
  await post('/accounts/1/history', {
    symbol: 'EURUSD',
    ticks: [{ time: NOON - 30_000, bid: 1.2, ask: 1.2 }],
    bars: [{ time: NOON - 120_000, open: 1.3, high: 1.5, low: 1.25, close: 1.4 }],
  });
  expect(bridge.call('copy_rates_from_pos', ['EURUSD', 5, 0, 10])).toMatchObject([
    { time: NOON / 1000 + 6900, open: 1.3, high: 1.5, low: 1.2, close: 1.2 },
    { time: NOON / 1000 + 7200, close: 1.1 },
  ]);
  expect(bridge.call('symbol_info_tick', ['EURUSD']).bid).toBe(1.1);
});
