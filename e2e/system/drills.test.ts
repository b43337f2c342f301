import { once } from 'node:events';
import { WebSocket } from 'ws';
import { httpClient } from '../../dev/clients/http';
import { eventually } from '../support';
import { eventCounts, hasEvents, startFleet, statusOf } from './fleetTools';

jest.setTimeout(120_000);

const LIMIT_100 = { prices: { EURUSD: 1.1 }, rules: { dailyLossLimit: 100 } };
/** One lot bought at 1.1 has lost 110 here. */
const BREACH = 1.0989;

let fleet;
beforeAll(async () => void (fleet = await startFleet()));
afterAll(() => fleet.stop());

async function withOneLot(account, pieces = 1) {
  for (let piece = 0; piece < pieces; piece += 1) await account.sim.open('EURUSD', 'buy', 1 / pieces);
  await account.until(
    ({ positions, protection }) => positions.length === pieces && protection === 'protected',
  );
  return account;
}

async function onEngineOfItsOwn(env) {
  const trader = await fleet.signUp();
  const engine = await fleet.addEngineFor(trader, env);
  return { trader, engine, account: await fleet.connect({ trader, ...LIMIT_100 }) };
}

const flatAtBroker = ({ sim }) => sim.until(({ positions }) => positions.length === 0, 45_000);

/** Answers with a wait for the push about the account's breach. */
async function addPhone({ id, trader }) {
  const token = `ExponentPushToken[${id}]`;
  await trader.put('/me/push-device', { token });
  const pushes = () => httpClient(fleet.pushUrl).get(`/messages?to=${encodeURIComponent(token)}`);
  return () =>
    eventually(async () =>
      expect(await pushes()).toMatchObject([{ title: 'Test account: Daily loss limit reached' }]),
    );
}

/** Each position was closed once, and recorded once, and the lock stands. */
async function expectBreachHandledOnce(account, positions = 1) {
  const { deals } = await flatAtBroker(account);
  expect(deals.filter(({ entry }) => entry === 1)).toHaveLength(positions);
  await eventually(async () => {
    expect((await account.trades()).map(({ closeReason }) => closeReason)).toEqual(
      Array(positions).fill('daily_loss'),
    );
    expect(await eventCounts(account)).toMatchObject({
      daily_loss_breach: 1,
      locked: 1,
      position_closed: positions,
    });
    const { lockState, day } = await account.read();
    expect([lockState, Number(day.realizedPnl)]).toEqual(['paused_daily', -110]);
  });
}

test.concurrent('an engine is killed in the middle of a flatten, and another finishes it', async () => {
  const { trader, engine, account } = await onEngineOfItsOwn();
  const [survivor] = await Promise.all([fleet.addEngineFor(trader), withOneLot(account, 10)]);

  await account.sim.faults({ fillDelayMs: 2_000 });
  await account.sim.tick('EURUSD', BREACH);
  await eventually(async () => (await eventCounts(account)).position_closed > 0);
  await engine.kill();
  await account.sim.faults({});

  expect((await account.sim.state()).positions).not.toEqual([]);
  expect(await account.read()).toMatchObject({ protection: 'blind', lockState: 'paused_daily' });
  await fleet.protectedBy(survivor, account);
  await expectBreachHandledOnce(account, 10);
  expect(await eventCounts(account)).toMatchObject({ protection_lost: 1, protection_restored: 1 });
});

// Windows has no signal that freezes a process.
const freezeTest = process.platform === 'win32' ? test.skip : test.concurrent;

freezeTest('an engine frozen past its lease repeats no partial close and obeys no old request', async () => {
  const { trader, engine, account } = await onEngineOfItsOwn();
  const [survivor] = await Promise.all([fleet.addEngineFor(trader), withOneLot(account)]);
  const [{ id: positionId }] = (await account.read()).positions;
  const levels = [{ kind: 'tp', trigger: 10, triggerUnit: 'pips', closePct: 50 }];
  await trader.post('/plans', { accountId: account.id, symbol: 'EURUSD', side: 'buy', positionId, levels });

  process.kill(engine.pid, 'SIGSTOP');
  try {
    // The tick and the request both wait in the frozen engine's sockets.
    await account.sim.tick('EURUSD', 1.101);
    expect((await trader.request('POST', `/accounts/${account.id}/flatten`)).status).toBe(503);
    await fleet.protectedBy(survivor, account);
    await account.sim.tick('EURUSD', 1.1011);
    await account.sim.until(({ positions }) => positions[0].volume === 0.5);
  } finally {
    process.kill(engine.pid, 'SIGCONT');
  }

  await eventually(() => engine.output().includes('claim_lost'));
  expect(await account.sim.state()).toMatchObject({
    positions: [{ volume: 0.5 }],
    requests: [{ volume: 0.5 }],
  });
  expect(await fleet.ownerOf(account)).toBe(survivor.env.ENGINE_ID);
  expect(await eventCounts(account)).toMatchObject({ position_closed: 1 });
});

test.concurrent.each(['cut', 'silence'])(
  'with PostgreSQL away (%s) a breach still closes, and is recorded once it is back',
  async (fault) => {
    const proxy = await fleet.addDatabaseProxy();
    const { engine, account } = await onEngineOfItsOwn({ DATABASE_URL: proxy.url });
    const later = await fleet.connect({ trader: account.trader, ...LIMIT_100 });
    await Promise.all([withOneLot(account), withOneLot(later)]);

    proxy[fault]();
    await account.sim.tick('EURUSD', BREACH);
    await flatAtBroker(account);
    await eventually(async () => (await statusOf(engine, '/ready')) === 503);
    expect(await statusOf(engine, '/health')).toBe(200);
    expect(await account.trades()).toEqual([]);
    await later.sim.tick('EURUSD', BREACH);
    await flatAtBroker(later);

    proxy.restore();
    await expectBreachHandledOnce(account);
    await expectBreachHandledOnce(later);
    await fleet.protectedBy(engine, account);
  },
);

test.concurrent(
  'an engine cut off from PostgreSQL lets go of an account that is no longer its own',
  async () => {
    const proxy = await fleet.addDatabaseProxy();
    const { trader, engine, account: kept } = await onEngineOfItsOwn({ DATABASE_URL: proxy.url });
    const deleted = await fleet.connect({ trader, ...LIMIT_100 });
    await Promise.all([withOneLot(kept), withOneLot(deleted)]);

    proxy.cut();
    await hasEvents(deleted, { protection_lost: 1 });
    await trader.delete(`/accounts/${deleted.id}`);
    await eventually(() => engine.output().includes('claim_lost'));

    for (const { sim } of [deleted, kept]) await sim.tick('EURUSD', BREACH);
    await flatAtBroker(kept);
    expect((await deleted.sim.state()).requests).toEqual([]);
    await engine.kill();
  },
);

test.concurrent(
  'an engine killed before it could record a breach finds the lock again in the deals',
  async () => {
    const proxy = await fleet.addDatabaseProxy();
    const { engine, account } = await onEngineOfItsOwn({ DATABASE_URL: proxy.url });
    await withOneLot(account);

    proxy.cut();
    await account.sim.tick('EURUSD', BREACH);
    await flatAtBroker(account);
    await engine.kill();
    proxy.restore();
    await engine.start();

    await account.until(
      ({ lockState, protection }) => lockState === 'paused_daily' && protection === 'protected',
    );
    await eventually(async () =>
      expect(await account.trades()).toMatchObject([{ closeReason: 'daily_loss' }]),
    );
    expect((await account.events()).filter(({ type }) => type === 'breach')).toHaveLength(1);
  },
);

test.concurrent(
  'a hung bridge blinds its own account alone, whose breach is answered once it is back',
  async () => {
    const [hung, neighbour] = await Promise.all(
      [1, 2].map(async () => withOneLot(await fleet.connect(LIMIT_100))),
    );

    await hung.sim.faults({ silent: true });
    await Promise.all([hung, neighbour].map(({ sim }) => sim.tick('EURUSD', BREACH)));
    await expectBreachHandledOnce(neighbour);
    await hung.until(({ protectionReason }) => protectionReason === 'feed_lost');
    expect((await neighbour.read()).protection).toBe('protected');

    await hung.sim.faults({});
    await expectBreachHandledOnce(hung);
    expect(await eventCounts(hung)).toMatchObject({ protection_lost: 1, protection_restored: 1 });
  },
);

test.concurrent('neither a flood of ticks nor a client that never reads holds up anyone else', async () => {
  const [flooded, neighbour] = await Promise.all(
    [1, 2].map(async () => withOneLot(await fleet.connect(LIMIT_100))),
  );
  const headers = { authorization: `Bearer ${flooded.trader.token}` };
  const deaf = new WebSocket(`${fleet.apiUrl.replace('http', 'ws')}/api/ws`, { headers }).on(
    'error',
    () => undefined,
  );
  await once(deaf, 'open');
  deaf.send(JSON.stringify({ subscribe: flooded.id }));
  deaf.pause();
  const listener = await flooded.trader.socket(flooded.id);

  const calm = Array.from({ length: 10_000 }, (_, index) => (index % 2 ? 1.1 : 1.1001));
  const flood = (prices) =>
    flooded.sim.ticks(
      'EURUSD',
      prices.map((bid) => ({ bid, ask: bid })),
    );
  await Promise.all([flood(calm), flood(calm), neighbour.sim.tick('EURUSD', BREACH)]);
  await expectBreachHandledOnce(neighbour);

  await flood(calm.with(9_000, BREACH));
  await listener.next(({ event }) => event?.code === 'daily_loss_breach');
  await flatAtBroker(flooded);
  listener.close();
  deaf.terminate();
});

describe('once the others are done', () => {
  test('requests that hold every connection of the API hold up no flatten, and no alert', async () => {
    const [account, breaching] = await Promise.all(
      [1, 2].map(async () => withOneLot(await fleet.connect(LIMIT_100))),
    );
    const alerted = await addPhone(breaching);
    let flood;
    await fleet.whileLocking('drawings', async () => {
      const ask = () => account.trader.request('GET', '/drawings?symbol=EURUSD');
      flood = Promise.all(Array.from({ length: 20 }, ask));
      const waiting = `select from pg_stat_activity where datname = current_database() and wait_event = 'relation'`;
      await eventually(async () => (await fleet.query(waiting)).length >= 8);

      await Promise.all([account.act('flatten'), breaching.sim.tick('EURUSD', BREACH)]);
      await Promise.all([flatAtBroker(account), alerted()]);
    });
    await flood;
  });

  test('with no API at all, a breach is closed and recorded, and its alert waits', async () => {
    const account = await withOneLot(await fleet.connect(LIMIT_100));
    const alerted = await addPhone(account);
    await fleet.api.kill();
    await account.sim.tick('EURUSD', BREACH);
    await flatAtBroker(account);

    await fleet.api.start();
    await expectBreachHandledOnce(account);
    await alerted();
  });

  test('an API without PostgreSQL refuses a flatten for good, signs nobody out, and recovers', async () => {
    const proxy = await fleet.addDatabaseProxy();
    await fleet.api.stop();
    fleet.api.env.DATABASE_URL = proxy.url;
    await fleet.api.start();
    const account = await withOneLot(await fleet.connect(LIMIT_100));
    const alerted = await addPhone(account);

    proxy.cut();
    expect(await account.trader.request('POST', `/accounts/${account.id}/flatten`)).toMatchObject({
      status: 503,
      body: { error: { code: 'storage_unavailable' } },
    });
    expect([await statusOf(fleet.api, '/api/health'), await statusOf(fleet.api, '/api/ready')]).toEqual([
      200, 503,
    ]);

    proxy.restore();
    expect((await account.read()).positions).toHaveLength(1);
    await account.sim.tick('EURUSD', BREACH);
    await expectBreachHandledOnce(account);
    await alerted();
  });
});
