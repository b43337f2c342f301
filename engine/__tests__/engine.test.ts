import { randomBytes } from 'node:crypto';
import { MessageChannel } from 'node:worker_threads';
import { eq } from 'drizzle-orm';
import { connectToEngine } from '../../api/engines/connection';
import { openDatabase } from '../../db/client';
import { accounts, credentials } from '../../db/schema/accounts';
import { events } from '../../db/schema/guarding';
import { simulatedTerminals } from '../../dev/broker/terminalHost';
import { eventually, readUntil } from '../../dev/clients/eventually';
import { Service } from '../../dev/stack/service';
import { planInputSchema } from '../../domain/plans/schema';
import { rulesInputSchema } from '../../domain/rules';
import { clientsOf } from '../../e2e/support/clients';
import { createTestDatabase } from '../../test/database';
import { startDatabaseProxy } from '../../test/databaseProxy';
import { accountRow, addAccount } from '../../test/fleetRows';
import { Guard } from '../guard/guard';
import { readEngineSettings } from '../settings';
import { startEngine } from '../start';
import { serveStorage } from '../storage/server';

const secret = () => randomBytes(32).toString('base64url');
const dayResetTime = `${(new Date().getUTCHours() + 12) % 24}:00`;
const save = rulesInputSchema.parse({
  dailyLossLimit: 100,
  dailyLossMode: 'money',
  dayResetTime,
  timezone: 'UTC',
});

const toStorage = new MessageChannel();
let database, proxy, db, broker, terminals, running, connection, engine;

beforeAll(async () => {
  database = await createTestDatabase();
  proxy = await startDatabaseProxy(database.url);
  db = openDatabase(database.url, () => undefined, { max: 2 });
  broker = await new Service(
    'broker',
    'dev/processes/broker.ts',
    { SIM_PORT: '0', SIM_LINK_PORT: '0' },
    {},
  ).start();
  terminals = simulatedTerminals(Number(broker.env.SIM_LINK_PORT));
  const settings = readEngineSettings({
    DATABASE_URL: proxy.url,
    LOG_LEVEL: 'silent',
    ENGINE_SECRET: secret(),
    CREDENTIAL_KEYS: `test:${secret()}`,
    ENGINE_PORT: '0',
    ENGINE_METRICS_PORT: '0',
    ENGINE_CAPACITY: '50',
    MT5_SERVERS: 'Holdline-Sim',
  });
  serveStorage(toStorage.port1, settings);
  running = await startEngine(settings, terminals, toStorage.port2);
  connection = connectToEngine(running.url, settings.secret, () => undefined);
  engine = connection.engine;
});

afterAll(async () => {
  connection.close();
  await running.stop();
  toStorage.port1.close();
  await Promise.all([broker.stop(), proxy.close(), db.$client.end()]);
  await database.drop();
});

const openAtBroker = (body) => clientsOf({ brokerUrl: broker.url }).createBrokerAccount(body);

async function accountFor(sim, columns) {
  const { id, userId } = await addAccount(db, { login: sim.login, status: 'connecting', ...columns });
  const ref = { accountId: id, userId };
  const live = async () => (await engine.live.query(ref)).value;
  return {
    id,
    ref,
    sim,
    live,
    until: (test) => readUntil(live, (view) => view && test(view)),
    connect: (password) => engine.connect.mutate({ ...ref, password }),
    stored: async () => ({
      ...(await accountRow(db, id)),
      passwords: await db.$count(credentials, eq(credentials.accountId, id)),
    }),
    eventCodes: async () =>
      (await db.select().from(events).where(eq(events.accountId, id)).orderBy(events.sequence)).map(
        ({ code }) => code,
      ),
  };
}

async function guarded(body) {
  const account = await accountFor(await openAtBroker(body));
  await account.sim.tick('EURUSD', 1.1);
  await account.sim.open('EURUSD', 'buy', 1);
  await account.connect(account.sim.password);
  expect(await engine.saveRules.mutate({ ...account.ref, save })).toMatchObject({ value: { version: 1 } });
  await account.until(({ protection }) => protection === 'protected');
  return account;
}

async function expectGuarding({ sim }) {
  await sim.tick('EURUSD', 1.0989);
  await sim.until(({ positions }) => positions.length === 0);
}

describe('connecting', () => {
  test.concurrent(
    'of two connections made while the broker had trading disabled, one stays once it is enabled',
    async () => {
      const sim = await openAtBroker();
      await sim.faults({ tradingDisabled: true });
      const both = await Promise.all([accountFor(sim), accountFor(sim)]);
      for (const { connect } of both) expect(await connect(sim.password)).toMatchObject({ ok: true });

      await sim.faults({});
      await eventually(async () => {
        const rows = await Promise.all(both.map(({ stored }) => stored()));
        expect(rows.map(({ failureReason }) => failureReason).sort()).toEqual(['already_connected', null]);
      });
    },
  );

  test.concurrent(
    'a password changed at the broker ends the retries, and a new one brings the rules back',
    async () => {
      const account = await guarded();
      await account.sim.post('/password', { password: 'changed' });

      expect(await readUntil(account.stored, ({ status }) => status === 'failed')).toMatchObject({
        engineId: null,
        passwords: 0,
      });
      expect(await account.connect()).toMatchObject({ code: 'password_needed' });
      expect(await account.connect('changed')).toMatchObject({ value: { rulesVersion: 1 } });
      await expectGuarding(account);
    },
  );

  test.concurrent(
    'a refusal leaves a failed account with no password and no terminal, which a retry reuses',
    async () => {
      const sim = await openAtBroker();
      const [account, lost] = await Promise.all([
        accountFor(sim),
        accountFor(sim, { server: 'Nowhere-Live' }),
      ]);

      expect(await lost.connect(sim.password)).toMatchObject({ code: 'unknown_server' });
      expect(await lost.stored()).toMatchObject({
        status: 'failed',
        failureReason: 'unknown_server',
        passwords: 0,
      });
      expect(await account.connect('wrong')).toMatchObject({ code: 'invalid_credentials' });
      expect(await account.stored()).toMatchObject({ status: 'failed', engineId: null, passwords: 0 });
      expect(await terminals.accountIds()).not.toContain(account.id);

      expect(await account.connect(sim.password)).toMatchObject({ value: { protection: 'no_rules' } });
      expect(await account.stored()).toMatchObject({
        status: 'connected',
        failureReason: null,
        passwords: 1,
      });
    },
  );

  test.concurrent(
    'of connections that race to trade one login, one is let in; an investor may watch beside it',
    async () => {
      const sim = await openAtBroker({ investorPassword: 'look-only' });
      const [guesser, investor, ...racers] = await Promise.all([1, 2, 3, 4, 5].map(() => accountFor(sim)));

      const outcomes = await Promise.all(racers.map(({ connect }) => connect(sim.password)));

      expect(outcomes.map(({ code }) => code).sort()).toEqual([
        'already_connected',
        'already_connected',
        undefined,
      ]);
      expect(
        (await Promise.all(racers.map(({ stored }) => stored()))).map(({ passwords }) => passwords).sort(),
      ).toEqual([0, 0, 1]);
      expect(await guesser.connect('wrong')).toMatchObject({ code: 'invalid_credentials' });
      expect(await investor.connect('look-only')).toMatchObject({ value: { protection: 'watch_only' } });
    },
  );

  test.concurrent('a duplicate is refused before its own rules can close anything', async () => {
    const strict = await guarded();
    await engine.disconnect.mutate(strict.ref);
    const other = await accountFor(strict.sim);
    await other.connect(strict.sim.password);
    await strict.sim.tick('EURUSD', 1.09);

    expect(await strict.connect()).toMatchObject({ code: 'already_connected' });
    expect((await strict.sim.state()).requests).toEqual([]);
    expect(await strict.stored()).toMatchObject({ status: 'disconnected', passwords: 1 });
  });

  test.concurrent(
    'a refused new password leaves a working connection, or a stored password, as it was',
    async () => {
      const account = await guarded();
      const { epoch } = await account.stored();
      expect(await account.connect('wrong')).toMatchObject({ code: 'invalid_credentials' });
      expect(await account.stored()).toMatchObject({ status: 'connected', epoch, passwords: 1 });
      expect(await account.live()).toMatchObject({ protection: 'protected' });

      await engine.disconnect.mutate(account.ref);
      expect(await account.connect('wrong')).toMatchObject({ code: 'invalid_credentials' });
      expect(await account.connect()).toMatchObject({ value: { rulesVersion: 1 } });
      await expectGuarding(account);
    },
  );

  test.concurrent(
    "a running account changes between the investor's password and the trader's, keeping its rules",
    async () => {
      const account = await guarded({ investorPassword: 'look-only' });
      expect(await account.connect('look-only')).toMatchObject({ value: { protection: 'watch_only' } });
      expect(await account.stored()).toMatchObject({ canTrade: false });

      expect(await account.connect(account.sim.password)).toMatchObject({ value: { rulesVersion: 1 } });
      await expectGuarding(account);
    },
  );

  test.concurrent(
    'an account deleted without a word to its engine stops, and loses its terminal',
    async () => {
      const account = await guarded();
      await db.delete(accounts).where(eq(accounts.id, account.id));

      await eventually(async () => expect(await terminals.accountIds()).not.toContain(account.id));
      expect(await account.live()).toBeUndefined();
    },
  );
});

describe('a password that no key opens', () => {
  test('is not held by an engine that cannot use it, and the trader can enter it again', async () => {
    const credential = { keyId: 'test', sealedPassword: randomBytes(40).toString('base64') };
    const account = await accountFor(await openAtBroker(), { status: 'connected', credential });
    await readUntil(account.stored, ({ epoch, engineId }) => epoch > 0 && engineId === null);

    expect(await account.connect()).toMatchObject({ code: 'password_needed' });
    expect(await account.connect(account.sim.password)).toMatchObject({ value: { protection: 'no_rules' } });
  });
});

describe('faults', () => {
  afterEach(() => jest.restoreAllMocks());

  test('a guard that throws stops showing as protected, says so, restarts, and troubles no other', async () => {
    const [faulty, neighbour] = await Promise.all([guarded(), guarded()]);
    const { step } = Guard.prototype;
    jest.spyOn(Guard.prototype, 'step').mockImplementation(function (input, now) {
      if (input.ticks?.some(({ bid }) => bid === 1.10013)) throw new Error('A planted fault');
      return step.call(this, input, now);
    });

    await faulty.sim.ticks(
      'EURUSD',
      [1.10013, 1.1].map((bid) => ({ bid, ask: bid })),
    );
    await readUntil(faulty.live, (live) => live === undefined);
    await expectGuarding(neighbour);

    await faulty.until(({ protection }) => protection === 'protected');
    await eventually(async () =>
      expect(await faulty.eventCodes()).toEqual(['protection_lost', 'protection_restored']),
    );
    await expectGuarding(faulty);
  });

  test('after a suspension it limits losses, but closes nothing in part until its epochs are confirmed', async () => {
    const [planned, losing] = await Promise.all([guarded(), guarded()]);
    const [{ id: positionId }] = (await planned.live()).positions;
    const levels = [{ kind: 'tp', trigger: 10, triggerUnit: 'pips', closePct: 50 }];
    const draft = planInputSchema.parse({
      ...planned.ref,
      symbol: 'EURUSD',
      side: 'buy',
      positionId,
      levels,
    });
    expect(await engine.createPlan.mutate({ ...planned.ref, draft })).toMatchObject({
      value: { status: 'attached' },
    });

    proxy.silence();
    const { now } = Date;
    const wallClock = jest.spyOn(Date, 'now').mockImplementation(() => now() + 9_000);
    try {
      await planned.sim.tick('EURUSD', 1.101);
      await planned.until(({ equity }) => Number(equity) === 10_100);
      await expectGuarding(losing);
      expect((await planned.sim.state()).requests).toEqual([]);
    } finally {
      wallClock.mockRestore();
      proxy.restore();
    }
    await planned.sim.until(({ positions }) => positions[0].volume === 0.5);
  });

  test('without PostgreSQL an edit is refused and changes nothing, while a flatten goes through', async () => {
    const account = await guarded();
    const metrics = async () => (await fetch(`${running.metricsUrl}/metrics`)).text();
    await account.sim.faults({ retcode: 10006 });
    proxy.cut();
    await readUntil(metrics, (text) => text.includes('holdline_lease_held 0'));

    expect(await engine.saveRules.mutate({ ...account.ref, save })).toMatchObject({
      code: 'storage_unavailable',
    });
    expect(await engine.flatten.mutate(account.ref)).toMatchObject({ value: { rulesVersion: 1 } });
    expect(await metrics()).toContain('holdline_closes_outstanding 1');
    await account.sim.faults({});
    await account.sim.until(({ positions }) => positions.length === 0);

    proxy.restore();
    await readUntil(account.eventCodes, (codes) => codes.includes('position_closed'));
    expect(await metrics()).toMatch(/holdline_reaction_seconds_count [1-9]/);
  });
});
