import { eventually, startStack, traderAt } from '../../e2e/support';
import { dumpDatabase } from '../../test/dump';

let stack;
beforeAll(async () => {
  stack = await startStack();
});
afterAll(() => stack?.stop());

const formOf = ({ server, login, password }, changes = {}) => ({
  server,
  login,
  password,
  label: 'Challenge',
  ...changes,
});

const trailingPlan = (accountId, changes = {}) => ({
  accountId,
  symbol: 'EURUSD',
  side: 'sell',
  trailDistancePips: 5,
  ...changes,
});

async function tablesHolding(text) {
  const dump = await dumpDatabase(stack.databaseUrl);
  return Object.keys(dump).filter((table) => dump[table].includes(text));
}

async function breachedAccount(options = {}) {
  const account = await stack.connect({
    prices: { EURUSD: 1.1 },
    rules: { dailyLossLimit: 100 },
    ...options,
  });
  await account.sim.open('EURUSD', 'buy', 1);
  await account.sim.tick('EURUSD', 1.09899);
  await eventually(async () => (await account.trades()).length === 1);
  return account;
}

describe('connecting', () => {
  test('a wrong password leaves a failed account, which the retry reuses', async () => {
    const [trader, sim] = await Promise.all([stack.signUp(), stack.createBrokerAccount()]);

    const refused = await trader.request('POST', '/accounts', formOf(sim, { password: 'not it' }));
    expect(refused.status).toBe(422);
    expect(refused.body.error.message).toContain('invalid credentials');
    const [failed] = await trader.list('/accounts');
    expect(failed).toMatchObject({
      status: 'failed',
      failureReason: 'invalid_credentials',
      credentialRef: null,
      protection: 'blind',
    });

    const typed = {
      server: ' holdline - SIM ',
      login: Number(sim.login),
      label: 'Second',
      startBalance: 10000,
    };
    expect(await trader.post('/accounts', formOf(sim, typed))).toMatchObject({
      id: failed.id,
      server: 'Holdline-Sim',
      label: 'Second',
      status: 'connected',
      failureReason: null,
      credentialRef: expect.any(String),
      protection: 'no_rules',
      balance: '10000',
      startBalance: '10000',
    });
    expect(await trader.list('/accounts')).toHaveLength(1);
  });

  test('an unknown server and a broker that does not answer each give their own reason', async () => {
    const [trader, sim] = await Promise.all([stack.signUp(), stack.createBrokerAccount()]);
    const unknown = await trader.request('POST', '/accounts', formOf(sim, { server: 'Nobody-Live' }));
    await sim.faults({ offline: true });
    const silent = await trader.request('POST', '/accounts', formOf(sim));

    expect([unknown.status, silent.status]).toEqual([422, 422]);
    expect(unknown.body.error.message).toContain('unknown server');
    expect(silent.body.error.message).toContain('timeout');
    expect(await trader.list('/accounts')).toMatchObject([
      { server: 'Holdline-Sim', failureReason: 'timeout' },
    ]);
  });

  test("a mistyped login's failed account goes to one corrected request, never to two", async () => {
    const [trader, ...sims] = await Promise.all([
      stack.signUp(),
      stack.createBrokerAccount(),
      stack.createBrokerAccount(),
    ]);
    await trader.request('POST', '/accounts', formOf(sims[0], { login: '1' }));
    const connected = await Promise.all(sims.map((sim) => trader.post('/accounts', formOf(sim))));

    expect(connected.map(({ login }) => login)).toEqual(sims.map(({ login }) => login));
    expect(await trader.list('/accounts')).toMatchObject([{ status: 'connected' }, { status: 'connected' }]);
  });

  test("guesses at one login's password stop after ten", async () => {
    const [trader, sim] = await Promise.all([stack.signUp(), stack.createBrokerAccount()]);
    const statuses = [];
    for (let guess = 0; guess < 11; guess++) {
      statuses.push(
        (await trader.request('POST', '/accounts', formOf(sim, { password: `guess ${guess}` }))).status,
      );
    }
    expect(statuses).toEqual([...Array(10).fill(422), 429]);
  });

  test('a second trading connection is refused only once its password has proved right', async () => {
    const [{ sim, trader }, other] = await Promise.all([stack.connect(), stack.signUp()]);
    expect((await other.request('POST', '/accounts', formOf(sim, { password: 'a guess' }))).status).toBe(422);
    expect((await other.request('POST', '/accounts', formOf(sim))).status).toBe(409);

    expect((await trader.request('POST', '/accounts', formOf(sim))).status).toBe(409);
    expect(await trader.list('/accounts')).toHaveLength(1);
  });

  test('a duplicate sent several times at once is refused alike each time, and leaves nothing', async () => {
    const { sim, trader } = await stack.connect();
    const send = async () => (await trader.request('POST', '/accounts', formOf(sim))).body.error.code;

    expect(await Promise.all([send(), send(), send()])).toEqual(Array(3).fill('already_connected'));
    expect(await trader.list('/accounts')).toMatchObject([{ status: 'connected' }]);
  });

  test('limits on accounts and on connects are refused clearly, and never stop a flatten', async () => {
    const strict = await stack.addApi({
      MAX_ACCOUNTS_PER_USER: '1',
      CONNECT_RATE_LIMIT: '1',
      IP_RATE_LIMIT: '1',
    });
    const account = await stack.connect({ prices: { EURUSD: 1.1 } });
    await account.sim.open('EURUSD', 'buy', 1);
    const trader = traderAt(strict.url, account.trader.token);
    const form = formOf(await stack.createBrokerAccount());
    const guess = () =>
      trader.request('POST', '/auth/sign-in', { email: account.trader.email, password: 'x' });

    expect((await trader.request('POST', '/accounts', form)).body.error.code).toBe('too_many_accounts');
    expect((await trader.request('POST', '/accounts', form)).status).toBe(429);
    expect([(await guess()).status, (await guess()).status]).toEqual([401, 429]);

    await Promise.all(Array.from({ length: 30 }, () => trader.post(`/accounts/${account.id}/flatten`)));
    await account.sim.until(({ positions }) => positions.length === 0);
    await strict.stop();
  });
});

describe('a connected account', () => {
  test.each([
    ['no body', {}],
    ['an empty JSON body', { headers: { 'content-type': 'application/json' } }],
    ['an empty form', { headers: { 'content-type': 'application/x-www-form-urlencoded' }, body: '' }],
    ['an empty object', { headers: { 'content-type': 'application/json' }, body: '{}' }],
  ])('takes commands with %s', async (_, { headers, body }) => {
    const { id, trader } = await stack.connect();
    const send = async (action) => {
      const options = {
        method: 'POST',
        headers: { ...headers, authorization: `Bearer ${trader.token}` },
        body,
      };
      return (await fetch(`${stack.apiUrl}/api/accounts/${id}/${action}`, options)).json();
    };
    expect(await send('pause')).toMatchObject({ lockState: 'paused_manual' });
    expect(await send('resume')).toMatchObject({ lockState: 'active' });
    expect(await send('reconnect')).toMatchObject({ status: 'connected' });
  });

  test('an invalid rule names its field, and the old version stays', async () => {
    const { id, trader, setRules } = await stack.connect({ rules: null });
    expect((await trader.request('GET', `/accounts/${id}/rules`)).body.error.code).toBe('no_rules');
    await setRules({ dailyLossLimit: '250,50' });

    const bad = { dailyLossLimit: 100, dailyLossMode: 'money', streakCount: 1 };
    expect(await trader.request('PUT', `/accounts/${id}/rules`, bad)).toMatchObject({
      status: 422,
      body: { error: { code: 'invalid_input', fields: { streakCount: 'Must be from 2 to 20.' } } },
    });
    expect(await trader.get(`/accounts/${id}/rules`)).toMatchObject({ version: 1, dailyLossLimit: '250.5' });
  });

  test('a breach is worded in the feed, and its lock outlasts a resume and a disconnect', async () => {
    const account = await breachedAccount();
    const breach = (await account.events()).find(({ type }) => type === 'breach');
    expect(breach.detail).toContain("Today's P&L reached −$101.00, against a limit of $100.00.");
    expect(breach.latencyMs).toEqual(expect.any(Number));
    expect((await account.trader.request('POST', `/accounts/${account.id}/resume`)).status).toBe(409);

    const locked = { lockState: 'paused_daily' };
    expect(await account.act('disconnect')).toMatchObject({
      ...locked,
      status: 'disconnected',
      protection: 'blind',
    });
    const flatten = await account.trader.request('POST', `/accounts/${account.id}/flatten`);
    expect(flatten.body.error.code).toBe('not_connected');
    expect(await account.trader.post('/accounts', formOf(account.sim))).toMatchObject({
      ...locked,
      id: account.id,
    });
  });

  test('every list gives each item once, whatever the page size', async () => {
    const first = await breachedAccount();
    const { trader } = first;
    const second = await breachedAccount({ trader });
    await Promise.all([first, second, first].map(({ id }) => trader.post('/plans', trailingPlan(id))));

    for (const path of ['/accounts', '/events', '/plans', `/accounts/${first.id}/symbols`]) {
      await eventually(async () => {
        const whole = await trader.list(path);
        expect(whole.length).toBeGreaterThan(1);
        expect(await trader.list(path, { limit: '1' })).toEqual(whole);
      });
    }
    const times = (await trader.list('/events')).map(({ at }) => at);
    expect(times).toEqual(times.toSorted().reverse());
  });

  test('servers and symbols are found as people type them', async () => {
    const { id, trader } = await stack.connect({ prices: { EURUSD: 1.1 } });
    expect(await trader.list('/servers', { q: 'holdline sim' })).toEqual([{ name: 'Holdline-Sim' }]);
    expect(await trader.list(`/accounts/${id}/symbols`, { q: 'eur/usd' })).toMatchObject([
      { name: 'EURUSD' },
    ]);
    expect((await trader.list(`/accounts/${id}/symbols`, { q: 'usd' }))[0].name).toBe('USDJPY');
    expect(await trader.get(`/accounts/${id}/symbols/EURUSD`)).toMatchObject({
      pipSize: '0.0001',
      bid: '1.1',
    });
  });

  test('a socket gets a snapshot, then changes, and a later one starts from those changes', async () => {
    const { id, trader, sim, setRules } = await stack.connect({ prices: { EURUSD: 1.1 } });
    const early = await trader.socket(id);
    expect(early.messages.find(({ accountId }) => accountId === id)).toMatchObject({
      type: 'snapshot',
      account: { protection: 'protected', positions: [] },
      rules: { version: 1 },
      plans: [],
    });

    await setRules({ dailyLossLimit: 300 });
    const [kept, dropped] = [
      await trader.post('/plans', trailingPlan(id)),
      await trader.post('/plans', trailingPlan(id)),
    ];
    await trader.put(`/plans/${kept.id}`, trailingPlan(id, { trailDistancePips: 7 }));
    await trader.delete(`/plans/${dropped.id}`);
    await sim.open('EURUSD', 'buy', 1);
    await early.next(({ plan }) => plan?.status === 'cancelled');
    await early.next(({ live }) => live?.positions.length === 1);

    const late = await trader.socket(id);
    expect(await late.next(({ type }) => type === 'snapshot')).toMatchObject({
      account: { positions: [{ symbol: 'EURUSD' }] },
      rules: { version: 2 },
      plans: [{ id: kept.id, trailDistancePips: '7' }],
    });
    expect(await trader.list('/plans', { status: 'cancelled' })).toMatchObject([{ id: dropped.id }]);

    early.send({ unsubscribe: id });
    early.send('answered only after the message before it');
    await early.next(({ type }) => type === 'error');
    await trader.patch(`/accounts/${id}`, { label: 'Renamed' });
    await late.next(({ account }) => account?.label === 'Renamed');
    await early.next(({ type }) => type === 'accounts_changed');
    expect(early.messages.filter(({ account }) => account?.label === 'Renamed')).toEqual([]);

    late.send({ watchQuotes: { accountId: id, symbol: 'EURUSD' } });
    await eventually(async () => {
      await sim.tick('EURUSD', 1.1005);
      return late.messages.some(({ quote }) => quote?.bid === '1.10050');
    });
    [early, late].forEach((socket) => socket.close());
  });
});

describe('with its engine away', () => {
  test('a frozen engine hangs no read, and nothing shows as protected', async () => {
    const account = await stack.connect();
    const socket = await account.trader.socket(account.id);
    process.kill(stack.engine.pid, 'SIGSTOP');
    try {
      const blind = { protection: 'blind', protectionReason: 'no_engine', balance: '10000' };
      expect(await account.read()).toMatchObject(blind);
      expect((await socket.next(({ live }) => live?.protection === 'blind')).live).toMatchObject(blind);
      expect((await account.trader.request('POST', `/accounts/${account.id}/pause`)).status).toBe(503);
    } finally {
      socket.messages.length = 0;
      process.kill(stack.engine.pid, 'SIGCONT');
    }

    await socket.next(({ account: shown, live }) => (shown ?? live)?.protection === 'protected');
    // A command that was refused must not be carried out later.
    expect(await account.until(({ protection }) => protection === 'protected')).toMatchObject({
      lockState: 'active',
    });
    socket.close();
  });

  test('leaving still works, and a socket follows its account to the next engine', async () => {
    const [followed, disconnected, deleted, ofDeletedUser] = await Promise.all([
      stack.connect(),
      breachedAccount(),
      breachedAccount(),
      breachedAccount(),
    ]);
    expect(await tablesHolding(deleted.id)).toEqual(
      expect.arrayContaining(['credentials', 'events', 'trades']),
    );
    const [socket, deletedSocket] = await Promise.all(
      [followed, deleted].map(({ id, trader }) => trader.socket(id)),
    );
    await stack.engine.kill();

    expect(await disconnected.act('disconnect')).toMatchObject({ status: 'disconnected' });
    await deleted.trader.delete(`/accounts/${deleted.id}`);
    await ofDeletedUser.trader.delete('/me');
    expect(await tablesHolding(deleted.id)).toEqual([]);
    expect(await tablesHolding(ofDeletedUser.id)).toEqual([]);
    expect(await tablesHolding(ofDeletedUser.trader.email)).toEqual([]);
    expect((await deletedSocket.next(({ type }) => type === 'error')).error.code).toBe('not_found');

    await socket.next(({ event }) => event?.params.reason === 'no_engine');
    const newcomer = await stack.signUp();
    const full = await newcomer.request('POST', '/accounts', formOf(await stack.createBrokerAccount()));
    expect(full).toMatchObject({ status: 409, body: { error: { code: 'fleet_full' } } });
    expect(await newcomer.list('/accounts')).toEqual([]);

    await stack.addEngine();
    await socket.next(({ event }) => event?.code === 'protection_restored');
    const shown = () =>
      socket.messages.map(({ account, live }) => (account ?? live)?.protection).filter(Boolean);
    await eventually(() => shown().at(-1) === 'protected');
    const codes = socket.messages.flatMap(({ event }) => event?.code ?? []);
    expect(codes).toEqual(['protection_lost', 'protection_restored']);

    expect(await disconnected.read()).toMatchObject({ status: 'disconnected', protection: 'blind' });
    expect(await disconnected.act('reconnect')).toMatchObject({
      status: 'connected',
      lockState: 'paused_daily',
    });
    [socket, deletedSocket].forEach(({ close }) => close());
  }, 120_000);
});
