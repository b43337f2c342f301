import { randomBytes } from 'node:crypto';
import { eventually } from '../support';
import { eventCounts, hasEvents, startFleet, statusOf } from './fleetTools';

jest.setTimeout(120_000);

let fleet;
beforeAll(async () => void (fleet = await startFleet()));
afterAll(() => fleet.stop());

test.concurrent(
  'with no engine alive the account is blind and its owner is told, until the engine is back',
  async () => {
    const trader = await fleet.signUp();
    const engine = await fleet.addEngineFor(trader);
    const [account, deleted] = await Promise.all([fleet.connect({ trader }), fleet.connect({ trader })]);
    await account.act('pause');

    await engine.kill();
    expect(await account.read()).toMatchObject({ protection: 'blind', protectionReason: 'no_engine' });
    await trader.delete(`/accounts/${deleted.id}`);
    expect(await fleet.query('select from credentials where account_id = $1', deleted.id)).toEqual([]);
    await hasEvents(account, { protection_lost: 1 });

    await engine.start();
    expect(await fleet.protectedBy(engine, account)).toMatchObject({ lockState: 'paused_manual' });
    await hasEvents(account, { protection_lost: 1, protection_restored: 1 });
  },
);

test.concurrent(
  'a stopping engine finishes its flatten and frees its accounts, here for one with a newer key',
  async () => {
    const [older, newer] = ['2026', '2027'].map((id) => `${id}:${randomBytes(32).toString('base64url')}`);
    const trader = await fleet.signUp();
    const leaving = await fleet.addEngineFor(trader, { CREDENTIAL_KEYS: `${older},${newer}` });
    const account = await fleet.connect({ trader, prices: { EURUSD: 1.1 }, rules: { dailyLossLimit: 100 } });
    const next = await fleet.addEngineFor(trader, { CREDENTIAL_KEYS: `${newer},${older}` });
    expect(await fleet.query('select key_id from credentials where account_id = $1', account.id)).toEqual([
      { key_id: '2027' },
    ]);

    for (let count = 0; count < 4; count += 1) await account.sim.open('EURUSD', 'buy', 0.25);
    await account.until(({ positions }) => positions.length === 4);
    await account.sim.faults({ fillDelayMs: 500 });
    await account.sim.tick('EURUSD', 1.0989);
    await account.sim.until(({ requests }) => requests.length > 0);
    await leaving.stop();

    expect((await account.sim.state()).positions).toEqual([]);
    expect(await fleet.ownerOf(account)).not.toBe(leaving.env.ENGINE_ID);
    expect(await fleet.protectedBy(next, account)).toMatchObject({ lockState: 'paused_daily' });
    await hasEvents(account, { daily_loss_breach: 1, position_closed: 4 });
  },
);

test.concurrent(
  "a reservation moves the user's accounts off shared engines, and a full one takes no more",
  async () => {
    const account = await fleet.connect();
    const { trader } = account;
    const reserved = await fleet.addEngineFor(trader, { ENGINE_CAPACITY: '1' });
    await fleet.protectedBy(reserved, account);

    const { server, login, password } = await fleet.createBrokerAccount();
    const { body } = await trader.request('POST', '/accounts', {
      server,
      login,
      password,
      label: 'One too many',
    });
    expect(body.error.code).toBe('fleet_full');
    expect(await trader.list('/accounts')).toHaveLength(1);
  },
);

test.concurrent(
  'an engine that was cut off gives an all-clear only where it can see the broker',
  async () => {
    const proxy = await fleet.addDatabaseProxy();
    const trader = await fleet.signUp();
    await fleet.addEngineFor(trader, { DATABASE_URL: proxy.url });
    const offline = await fleet.connect({ trader });
    const online = await fleet.connect({ trader });
    await offline.sim.faults({ offline: true });
    await hasEvents(offline, { protection_lost: 1 });

    proxy.cut();
    await Promise.all([
      hasEvents(offline, { protection_lost: 2 }),
      hasEvents(online, { protection_lost: 1 }),
    ]);
    proxy.restore();
    await hasEvents(online, { protection_restored: 1 });
    expect(await eventCounts(offline)).not.toHaveProperty('protection_restored');

    await offline.sim.faults({});
    await hasEvents(offline, { protection_restored: 1 });
  },
);

test.concurrent(
  'an engine that crashes again and again, each time within its lease, is reported once',
  async () => {
    const trader = await fleet.signUp();
    const engine = await fleet.addEngineFor(trader);
    const account = await fleet.connect({ trader });

    await account.sim.faults({ hangLogin: true });
    await engine.kill();
    await engine.start();
    await hasEvents(account, { protection_lost: 1 });

    await engine.kill();
    await account.sim.faults({});
    await engine.start();
    await hasEvents(account, { protection_lost: 1, protection_restored: 1 });
  },
);

test.concurrent(
  'a password that cannot be decrypted alerts its owner, and the right one mends it',
  async () => {
    const account = await fleet.connect();
    await fleet.query(`update credentials set sealed_password = 'damaged' where account_id = $1`, account.id);
    await fleet.query('update accounts set epoch = epoch + 1 where id = $1', account.id);
    await hasEvents(account, { protection_lost: 1 });
    expect((await account.read()).protection).toBe('blind');

    await account.act('reconnect', { password: account.sim.password });
    await hasEvents(account, { protection_lost: 1, protection_restored: 1 });
  },
);

test.concurrent('of two engines with one id, the older stands down', async () => {
  const trader = await fleet.signUp();
  const older = await fleet.addEngineFor(trader);
  const account = await fleet.connect({ trader });
  const newer = await fleet.addEngineFor(trader, { ENGINE_ID: older.env.ENGINE_ID });

  await eventually(async () => (await statusOf(older, '/ready')) === 503);
  await fleet.protectedBy(newer, account);
  await older.stop();
  expect((await account.read()).protection).toBe('protected');
});
