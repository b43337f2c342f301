import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { freePort } from '../../dev/stack/ports';
import { httpClient } from '../../dev/clients/http';
import { scripts } from '../../package.json';
import { createTestDatabase } from '../../test/database';
import { dumpDatabase } from '../../test/dump';
import { describeWithMarketData, readRecordedTicks } from '../../test/marketData';
import { eventually, readUntil, traderAt } from '../support';
import { clientsOf } from '../support/clients';

jest.setTimeout(120_000);

function runDevServer(env) {
  const [, ...args] = scripts['dev:server'].split(' ');
  const child = spawn(process.execPath, args, { env: { ...process.env, ...env } });
  const run = { child, output: '', ended: once(child, 'close') };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (run.output += text));
  return run;
}

let database, settings, server, stack;

async function start() {
  server = runDevServer(settings);
  await readUntil(
    async () => server.output,
    (output) => output.includes('Holdline is running'),
    90_000,
  );
}

async function stop(signal) {
  server.child.kill(signal);
  await server.ended;
  await eventually(() => Promise.all([settings.PORT, settings.SIM_PORT].map(freePort)));
}

async function testLogin() {
  const [, email, password] = /Test login +(\S+) \/ (\S+)/.exec(server.output);
  const { token } = await httpClient(stack.apiUrl).post('/api/auth/sign-in', { email, password });
  return traderAt(stack.apiUrl, token);
}

beforeAll(async () => {
  // Only its name is wanted: the first start has to create it.
  database = await createTestDatabase();
  await database.drop();
  const [PORT, SIM_PORT] = await Promise.all([freePort(0), freePort(0)]);
  settings = { DATABASE_URL: database.url, PORT, SIM_PORT };
  stack = clientsOf({ apiUrl: `http://127.0.0.1:${PORT}`, brokerUrl: `http://127.0.0.1:${SIM_PORT}` });
  await start();
});

afterAll(async () => {
  await stop('SIGTERM');
  await database.drop();
});

test('without PostgreSQL, one message says what to set', async () => {
  const run = runDevServer({
    DATABASE_URL: `postgres://holdline:hunter2@127.0.0.1:${await freePort(0)}/none`,
  });
  expect(await run.ended).toEqual([1, null]);
  expect(run.output.trim().split('\n')).toEqual([
    expect.stringContaining('Cannot use PostgreSQL'),
    expect.stringContaining('DATABASE_URL'),
  ]);
  expect(run.output).not.toContain('hunter2');
});

test('the printed test login has three accounts in different states, with weeks of trades', async () => {
  const trader = await testLogin();
  expect(await trader.get('/me')).toMatchObject({ emailConfirmed: true });
  const accounts = await trader.list('/accounts');
  expect(accounts).toMatchObject([
    { kind: 'challenge', protection: 'protected', lockState: 'active', positions: { length: 3 } },
    { kind: 'funded', protection: 'protected', lockState: 'paused_daily', positions: [] },
    { kind: 'personal', protection: 'watch_only', currency: 'EUR' },
  ]);
  const twoWeeksAgo = new Date(Date.now() - 14 * 86_400_000).toISOString();
  for (const { id: accountId } of accounts) {
    await readUntil(
      () => trader.list('/trades', { accountId }),
      (trades) => trades.length > 20 && trades.at(-1).closeTime < twoWeeksAgo,
    );
  }
});

test("no password shows in the database, the simulated broker's part included", async () => {
  const dump = JSON.stringify(await dumpDatabase(database.url));
  expect(dump).toContain('FTMO 100K challenge');
  expect(dump.match(/holdline-demo|demo-trader|demo-investor/g)).toBeNull();
});

describeWithMarketData('the gold ticks of a payrolls release, with no client connected', () => {
  test('close the position on the first tick that reaches the limit', async () => {
    const ticks = readRecordedTicks('xauusd_2014-05-02_nfp.csv.gz');
    const entry = ticks.findIndex(({ time }) => time >= Date.UTC(2014, 4, 2, 12, 25));
    // A lot is 100 ounces, so a thousandth of a dollar in price is a dime.
    const dimesAt = ({ bid }) => Math.round(bid * 1000) - Math.round(ticks[entry].ask * 1000);
    const breach = ticks.findIndex((tick, index) => index > entry && dimesAt(tick) <= -5000);
    expect(new Date(ticks[breach].time).toISOString()).toContain('12:30');

    const account = await stack.connect({ broker: { balance: 100_000 }, rules: { dailyLossLimit: 500 } });
    const { sim } = account;
    async function replay(from, to) {
      for (let at = from; at < to; at += 10_000)
        await sim.ticks('XAUUSD', ticks.slice(at, Math.min(at + 10_000, to)));
    }
    await replay(0, entry + 1);
    await sim.open('XAUUSD', 'buy', 1);
    await replay(entry + 1, breach);
    await account.until(({ day }) => Number(day.floatingPnl) === dimesAt(ticks[breach - 1]) / 10);
    expect((await sim.state()).requests).toEqual([]);

    await replay(breach, breach + 1);
    await sim.until(({ positions }) => positions.length === 0);
    await replay(breach + 1, ticks.length);

    const price = String(ticks[breach].bid);
    expect(await readUntil(account.trades, ({ length }) => length > 0)).toMatchObject([
      {
        closeReason: 'daily_loss',
        requestedClose: price,
        filledClose: price,
        pnl: String(dimesAt(ticks[breach]) / 10),
      },
    ]);
    expect((await account.read()).lockState).toBe('paused_daily');
    expect((await account.events()).filter(({ type }) => type === 'breach')).toMatchObject([
      { latencyMs: expect.any(Number) },
    ]);
    expect((await sim.state()).requests).toMatchObject([{ retcode: 10009, reactionMs: expect.any(Number) }]);
  });
});

test('killed outright, it leaves no server behind, and a second start has lost nothing', async () => {
  const account = await stack.connect({ prices: { EURUSD: 1.1 }, rules: { dailyLossLimit: 100 } });
  const { sim } = account;
  const ticket = await sim.open('EURUSD', 'buy', 2);
  await sim.tick('EURUSD', 1.0997);
  await sim.close(ticket, 1);
  const { balance, positions, deals } = await sim.state();

  await stop('SIGKILL');
  await start();

  expect(server.output).not.toContain('could not');
  expect(await (await testLogin()).list('/accounts')).toHaveLength(3);
  expect(await sim.state()).toMatchObject({ balance, positions, deals });
  await sim.tick('EURUSD', 1.0993);
  expect((await sim.until((now) => now.positions.length === 0)).balance).toBe(9900);
  const candles = await eventually(() => account.trader.get('/candles?symbol=EURUSD&tf=M1'));
  expect(Number(candles.items[0].open)).toBe(1.1);
});
