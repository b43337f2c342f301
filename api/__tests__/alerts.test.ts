import { randomUUID } from 'node:crypto';
import { recordEvents } from '../../db/events';
import { engines } from '../../db/schema/fleet';
import { ruleSets } from '../../db/schema/guarding';
import { eventually } from '../../dev/clients/eventually';
import { traderAt } from '../../e2e/support/clients';
import { addAccount } from '../../test/fleetRows';
import { housekeeping } from '../housekeeping';
import { startApiAlone } from './apiAlone';

let api;
beforeAll(async () => {
  api = await startApiAlone();
});
afterAll(() => api?.stop());

const BREACH = {
  code: 'daily_loss_breach',
  params: { currency: 'USD', watchOnly: false, pnl: '-101', limit: '100' },
};
const LOCKED = { code: 'locked', params: { kind: 'daily', until: '2027-01-08T23:00:00.000Z' } };
const RESTORED = { code: 'protection_restored', params: { blindMs: 6_000 } };
const lost = (reason = 'feed_lost') => ({ code: 'protection_lost', params: { reason } });

async function addPhone(trader) {
  const token = `ExponentPushToken[${randomUUID()}]`;
  await trader.put('/me/push-device', { token });
  return {
    token,
    pushes: async () => (await api.push.get(`/messages?to=${encodeURIComponent(token)}`)).reverse(),
    isKnown: async () =>
      (await api.query('select from push_devices where push_token = $1', [token])).length === 1,
    meet: (fault = {}) => api.push.post('/faults', { token, ...fault }),
  };
}

/** A trader with a confirmed address, a phone and one account. */
async function alertable(columns = { status: 'disconnected' }) {
  const trader = await api.signUp();
  await api.query('update users set email_confirmed = true where id = $1', [trader.user.id]);
  const phone = await addPhone(trader);
  const account = await addAccount(api.db, { userId: trader.user.id, label: 'Gold 100k', ...columns });
  return {
    trader,
    account,
    phone,
    raise: (...events) =>
      api.db.transaction((tx) =>
        recordEvents(
          tx,
          account.id,
          events.map((event) => ({ at: Date.now(), ...event })),
        ),
      ),
    titles: async () => (await phone.pushes()).map(({ title }) => title),
    subjects: async () => (await api.mailTo(trader.email)).map(({ subject }) => subject).reverse(),
  };
}

/** Waits until every job that is due has run. */
const settle = () =>
  eventually(
    async () => (await api.query('select from graphile_worker.jobs where run_at <= now()')).length === 0,
  );

/** Lets the time pass for which jobs are waiting, once. */
async function skipWaits() {
  await settle();
  await api.query(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())',
  );
  await api.query(`select pg_notify('jobs:insert', '{"count":5}')`);
  await settle();
}

test('a breach and its lock make one push, which opens the account, and one e-mail', async () => {
  const { raise, phone, account, trader } = await alertable();
  const [breach] = await raise(BREACH, LOCKED);
  await settle();

  expect(await phone.pushes()).toMatchObject([
    {
      title: 'Gold 100k: Daily loss limit reached',
      body: expect.stringContaining('−$101.00'),
      data: { accountId: account.id, eventId: breach.id },
      priority: 'high',
    },
  ]);
  expect(await api.mailTo(trader.email)).toMatchObject([
    { subject: 'Gold 100k: Daily loss limit reached', text: expect.stringContaining('−$101.00') },
  ]);
});

test("an alert is in the trader's language and the account's time zone", async () => {
  const { raise, phone, account, trader } = await alertable();
  await trader.patch('/me', { language: 'pt-BR' });
  const ruleSet = { timezone: 'America/Sao_Paulo' };
  await api.db.insert(ruleSets).values({ id: randomUUID(), accountId: account.id, version: 1, ruleSet });
  await raise({ code: 'streak_paused', params: { losses: 3, until: '2027-01-08T15:30:00.000Z' } });
  await settle();

  expect(await phone.pushes()).toMatchObject([
    { title: 'Gold 100k: Pausa após 3 perdas seguidas', body: expect.stringContaining('12:30') },
  ]);
  expect((await api.mailTo(trader.email))[0].text).toContain('Conta: Gold 100k');
});

test('an alert exists only with its event: not after a rollback, and not twice for one key', async () => {
  const { raise, account, titles } = await alertable();
  const rolledBack = api.db.transaction(async (tx) => {
    await recordEvents(tx, account.id, [{ ...lost(), at: Date.now() }]);
    throw new Error('Rolled back');
  });
  await expect(rolledBack).rejects.toThrow('Rolled back');
  expect(await raise({ ...BREACH, key: 'today', latencyMicros: 1_200.4 })).toMatchObject([{ latencyMs: 2 }]);
  expect(await raise({ ...BREACH, key: 'today' })).toEqual([]);
  await settle();
  expect(await titles()).toEqual(['Gold 100k: Daily loss limit reached']);
});

test('a close that keeps failing alerts once, and what the trader did alerts never', async () => {
  const { raise, titles } = await alertable();
  const refused = { positionId: '7', symbol: 'XAUUSD', side: 'buy', retcode: 10018 };
  await raise(...[1, 2, 3].map((attempt) => ({ code: 'close_refused', params: { ...refused, attempt } })));
  await raise({ code: 'close_failing', params: { symbol: 'XAUUSD', retcode: 10018 } });
  await raise({ code: 'locked', params: { kind: 'manual', until: null } });
  await raise(lost('not_connected'), RESTORED);
  await skipWaits();
  expect(await titles()).toEqual(['Gold 100k: XAUUSD will not close']);
});

test('a grid that is stopped out alerts once, and another symbol or a later loss alerts again', async () => {
  const { raise, phone } = await alertable();
  const loss = (symbol, secondsAgo) => ({
    code: 'per_trade_breach',
    params: { ...BREACH.params, positionId: randomUUID(), symbol, side: 'buy' },
    at: Date.now() - secondsAgo * 1_000,
  });
  const [first, second, third] = [61, 61, 60].map((secondsAgo) => loss('EURUSD', secondsAgo));
  await raise(first, second);
  await raise(third, loss('XAUUSD', 60), loss('EURUSD', 0));
  await settle();

  const symbols = (await phone.pushes()).map(({ body }) => /[A-Z]{6}/.exec(body)[0]);
  expect(symbols.sort()).toEqual(['EURUSD', 'EURUSD', 'XAUUSD']);
});

test('each channel can be off, and an unconfirmed address gets no alerts', async () => {
  const [noPush, noMail, unconfirmed] = await Promise.all([alertable(), alertable(), alertable()]);
  await noPush.trader.patch('/me', { pushAlerts: false });
  await noMail.trader.patch('/me', { emailAlerts: false });
  await api.query('update users set email_confirmed = false where id = $1', [unconfirmed.trader.user.id]);

  const counts = [noPush, noMail, unconfirmed].map(async ({ raise, titles, subjects }) => {
    await raise(BREACH);
    await settle();
    return { push: (await titles()).length, mail: (await subjects()).length };
  });
  expect(await Promise.all(counts)).toEqual([
    { push: 0, mail: 1 },
    { push: 1, mail: 0 },
    { push: 1, mail: 0 },
  ]);
});

describe('lost protection', () => {
  const ALARM = 'Gold 100k: Protection lost';
  const ALL_CLEAR = 'Gold 100k: Connection restored';

  test('a flapping feed makes one alert and one all-clear, and the next outage its own', async () => {
    const { raise, titles, subjects } = await alertable();
    for (const event of [lost(), RESTORED, lost(), RESTORED, lost(), RESTORED]) await raise(event);
    await settle();
    expect(await titles()).toEqual([ALARM]);

    await skipWaits();
    await raise(lost());
    await settle();
    expect(await titles()).toEqual([ALARM, ALL_CLEAR, ALARM]);
    expect(await subjects()).toEqual([ALARM, ALL_CLEAR, ALARM]);
  });

  test('a changed password always alerts, as does a loss right after the trader reconnects', async () => {
    const { raise, phone } = await alertable();
    for (const event of [lost('not_connected'), RESTORED, lost(), RESTORED, lost('password_changed')]) {
      await raise(event);
      await settle();
    }
    await skipWaits();
    expect(await phone.pushes()).toMatchObject([
      { body: expect.stringContaining('connection to the broker dropped') },
      { body: expect.stringContaining('no longer accepts the password') },
    ]);
  });

  test('mail that is down loses no alert, and sends no all-clear that has ceased to be true', async () => {
    const { raise, titles, subjects } = await alertable();
    await api.mail.post('/faults', { down: true });
    await raise(lost(), RESTORED);
    await skipWaits();
    await raise(lost());
    await settle();
    expect(await titles()).toEqual([ALARM, ALL_CLEAR, ALARM]);
    expect(await subjects()).toEqual([]);

    await api.mail.post('/faults', { down: false });
    await skipWaits();
    expect(await subjects()).toEqual([ALARM, ALARM]);
  });

  test('two copies of the API report a dead engine once', async () => {
    await api.addApi();
    const heartbeatAt = new Date(0);
    await api.db.insert(engines).values({ id: 'dead', url: '', capacity: 1, servers: [], heartbeatAt });
    const { trader, titles } = await alertable({ engineId: 'dead' });
    await eventually(async () => expect(await titles()).toEqual([ALARM]));

    // By the time that a later orphan is reported, both copies have had their turn at the first.
    const later = await alertable({});
    await eventually(async () => expect(await later.titles()).toEqual([ALARM]));
    await skipWaits();

    expect(await trader.list('/events')).toMatchObject([{ type: 'disconnect', ...lost('no_engine') }]);
    expect(await titles()).toEqual([ALARM]);
  });
});

describe('push', () => {
  test('a phone that signed out, or passed to another user, gets nothing more', async () => {
    const { raise, trader, phone } = await alertable();
    const session = async () => traderAt(api.url, (await api.guest.post('/auth/sign-in', trader)).token);
    const [kept, sold] = [await addPhone(await session()), await addPhone(await session())];

    // An alert that is already waiting for its retry is held to the same rule.
    await Promise.all([phone, sold].map(({ meet }) => meet({ ticket: 'MessageRateExceeded' })));
    await raise(BREACH);
    await settle();
    await trader.post('/auth/sign-out');
    await (await api.signUp()).put('/me/push-device', { token: sold.token });
    await Promise.all([phone, sold].map(({ meet }) => meet()));
    await skipWaits();

    expect(await Promise.all([phone, sold, kept].map(async ({ pushes }) => (await pushes()).length))).toEqual(
      [0, 0, 1],
    );
  });

  test.each(['ticket', 'receipt'])('a token that its %s calls dead is dropped', async (stage) => {
    const { raise, phone } = await alertable();
    await phone.meet({ [stage]: 'DeviceNotRegistered' });
    await raise(BREACH);
    await settle();
    expect(await phone.isKnown()).toBe(stage === 'receipt');
    await skipWaits();
    expect(await phone.isKnown()).toBe(false);
  });

  test.each([
    ['a 429', { tooManyRequests: 1 }, 1],
    ['a ticket', { ticket: 'MessageRateExceeded' }, 1],
    ['a receipt', { receipt: 'MessageRateExceeded' }, 2],
  ])('a rate limit in %s only delays it', async (_, fault, accepted) => {
    const { raise, phone } = await alertable();
    await phone.meet(fault);
    await raise(BREACH);
    await settle();
    await phone.meet();
    await skipWaits();
    await skipWaits();
    expect(await phone.pushes()).toHaveLength(accepted);
    expect(await phone.isKnown()).toBe(true);
  });

  test('an alert that a killed API was sending is taken up again', async () => {
    const { raise, titles, account } = await alertable();
    await raise(lost(), RESTORED);
    await settle();
    await api.query(
      `update graphile_worker._private_jobs
       set locked_by = 'killed', locked_at = now() - interval '3 minutes', run_at = now() where key like $1`,
      [`%${account.id}`],
    );
    await housekeeping(api.db).run();
    await eventually(async () => expect(await titles()).toHaveLength(2));
  });
});
