import { readUntil, startStack } from '../support';

let stack;
beforeAll(async () => (stack = await startStack()));
afterAll(() => stack?.stop());

const EURUSD = { prices: { EURUSD: 1.1 } };

test.concurrent.each([
  ['a wrong password', { password: 'not it' }, 'invalid_credentials', /invalid credentials/i],
  ['an unknown server', { server: 'Nowhere-Live' }, 'unknown_server', /unknown server/i],
])(
  'connecting with %s fails with the reason, and a retry reuses the account',
  async (_case, mistake, code, words) => {
    const [trader, { login, password }] = await Promise.all([stack.signUp(), stack.createBrokerAccount()]);
    const form = { server: ' holdline-SIM ', login, password, label: 'Challenge' };

    const refused = await trader.request('POST', '/accounts', { ...form, ...mistake });
    expect(refused).toMatchObject({
      status: 422,
      body: { error: { code, message: expect.stringMatching(words) } },
    });
    const [failed] = await trader.list('/accounts');
    expect(failed).toMatchObject({ status: 'failed', failureReason: code, credentialRef: null });

    await trader.post('/accounts', form);
    expect(await trader.list('/accounts')).toMatchObject([
      { id: failed.id, status: 'connected', protection: 'no_rules' },
    ]);
  },
);

test.concurrent(
  'a daily limit of 100 holds at −90; at −101 it closes everything, locks, and cannot be resumed',
  async () => {
    const account = await stack.connect({ ...EURUSD, rules: { dailyLossLimit: 100 } });
    const { sim, trader, id } = account;
    const socket = await trader.socket(id);
    await sim.open('EURUSD', 'buy', 0.6);
    await sim.open('EURUSD', 'buy', 0.4);
    await sim.order('EURUSD', 'buy_limit', 1, 1.05);

    await sim.tick('EURUSD', 1.0991);
    await socket.next(({ live }) => Number(live?.day.floatingPnl) === -90);
    expect((await sim.state()).requests).toEqual([]);

    await sim.tick('EURUSD', 1.09899);
    const flat = await sim.until(({ positions, orders }) => positions.length + orders.length === 0);
    expect(flat.balance).toBe(9899);
    const { event } = await socket.next((message) => message.event?.type === 'breach');
    expect(event).toMatchObject({ code: 'daily_loss_breach', latencyMs: expect.any(Number) });
    expect(await account.events()).toContainEqual(event);
    const { live } = await socket.next((message) => message.live?.lockState === 'paused_daily');
    expect(live.pauseUntil).toBe(live.day.resetsAt);

    const resume = await trader.request('POST', `/accounts/${id}/resume`);
    expect(resume).toMatchObject({
      status: 409,
      body: { error: { code: 'locked', message: expect.stringContaining(live.pauseUntil) } },
    });
    expect((await account.read()).lockState).toBe('paused_daily');
    socket.close();
  },
);

test.concurrent(
  'three losing trades start a cooldown of 30 minutes, which an instant re-entry does not beat',
  async () => {
    const account = await stack.connect({ ...EURUSD, rules: { streakCount: 3, cooldownMinutes: 30 } });
    const { sim, trader, id } = account;
    for (const [losses, price] of [1.0999, 1.0998, 1.0997].entries()) {
      const before = await account.until(({ day }) => day.consecutiveLosses === losses);
      expect(before.lockState).toBe('active');
      const ticket = await sim.open('EURUSD', 'buy', 1);
      await sim.tick('EURUSD', price);
      await sim.close(ticket);
    }
    await sim.open('EURUSD', 'buy', 2);

    const { pauseUntil } = await account.until(({ lockState }) => lockState === 'paused_streak');
    const [reentry, last] = await readUntil(account.trades, (trades) => trades.length === 4);
    expect(reentry.closeReason).toBe('locked');
    const started = Date.parse(pauseUntil) - 30 * 60_000;
    expect(started).toBeGreaterThanOrEqual(Date.parse(last.closeTime));
    expect(started).toBeLessThanOrEqual(Date.now());
    expect((await trader.request('POST', `/accounts/${id}/resume`)).status).toBe(409);
  },
);

test.concurrent('a cap of 1 % of 10,000 closes the position that reaches −100, and no other', async () => {
  const account = await stack.connect({ ...EURUSD, rules: { perTradeMax: 1, perTradeMode: 'pct' } });
  const { sim } = account;
  await sim.open('EURUSD', 'buy', 1);
  const smaller = await sim.open('EURUSD', 'buy', 0.5);
  await sim.tick('EURUSD', 1.09901);
  await account.until(({ day }) => Number(day.floatingPnl) === -148.5);
  await sim.tick('EURUSD', 1.099);

  const trades = await readUntil(account.trades, ({ length }) => length > 0);
  expect(trades).toMatchObject([{ closeReason: 'per_trade', pnl: '-100', requestedClose: '1.099' }]);
  const after = await account.until(({ positions }) => positions.length === 1);
  expect(after).toMatchObject({ lockState: 'active', positions: [{ id: smaller }] });
});

test.concurrent('a rule saved on one client reaches another, and governs the next tick', async () => {
  const account = await stack.connect(EURUSD);
  const { sim, trader, id } = account;
  const otherClient = await trader.socket(id);
  await sim.open('EURUSD', 'buy', 1);

  const saved = await account.setRules({ dailyLossLimit: 50 });
  await sim.tick('EURUSD', 1.0995);
  const { rules } = await otherClient.next(
    (message) => message.type === 'rules' && message.rules.version === 2,
  );
  expect(rules).toEqual(saved);
  expect((await sim.until(({ positions }) => positions.length === 0)).balance).toBe(9950);
  otherClient.close();
});

test.concurrent('an invalid rule names its field, and the old version stays in force', async () => {
  const { trader, id } = await stack.connect();
  const path = `/accounts/${id}/rules`;
  const refused = await trader.request('PUT', path, { dailyLossLimit: 101, dailyLossMode: 'pct' });
  expect([refused.status, Object.keys(refused.body.error.fields)]).toEqual([422, ['dailyLossLimit']]);
  expect(await trader.get(path)).toMatchObject({ version: 1, dailyLossLimit: '5000' });
});
