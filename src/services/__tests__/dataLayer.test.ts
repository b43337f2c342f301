import { QueryObserver } from '@tanstack/react-query';
import {
  ACCOUNT_ID,
  createFake,
  FAKE_LOGIN,
  fakeAccount,
  fakeFigures,
  fakeId,
  fakePosition,
  fakeRules,
  type Fake,
} from '../../../dev/app/fake';
import { phone } from '../../../test/phone';
import { staleReasonOf } from '../../stores';
import { createDataLayer, type DataLayer } from '../dataLayer';
import { eventsKey } from '../eventService';

let fake: Fake;
let app: DataLayer;
let stop = () => {};

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const staleReason = () => staleReasonOf(app.stores.connection.getState());
const account = (layer = app) => layer.stores.accounts.getState().byId[ACCOUNT_ID];
const nextLaunch = () => createDataLayer(fake.services);

async function launch(given = createFake()) {
  fake = given;
  fake.signIn();
  app = nextLaunch();
  stop = app.start();
  await pass(0);
}

/** The route does its work at once, but the answer takes a second to arrive. */
function answerLate(route: string) {
  const handle = fake.routes[route];
  fake.routes[route] = async (...call) => {
    const answer = structuredClone(handle(...call));
    await new Promise((resolve) => setTimeout(resolve, 1_000));
    return answer;
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  stop();
  jest.useRealTimers();
});

describe('the socket', () => {
  test('retries ever more slowly, then catches up on what it missed', async () => {
    await launch();
    const attempts: number[] = [];
    const { open } = fake.services.realtime;
    fake.services.realtime.open = (...args) => (attempts.push(Date.now()), open(...args));

    fake.socket.setCondition('down');
    fake.tick(ACCOUNT_ID, { equity: '9700' });
    fake.saveRules(ACCOUNT_ID, { dailyLossLimit: '300' });
    fake.setAccounts([...fake.state.accounts, fakeAccount({ id: fakeId() })]);
    await pass(60_000);
    const waits = attempts.slice(1).map((at, index) => at - attempts[index]);
    expect(staleReason()).toBe('reconnecting');
    expect(waits[0]).toBeLessThanOrEqual(1_000);
    expect(waits.at(-1)).toBeGreaterThanOrEqual(5_000);

    fake.tick(ACCOUNT_ID, { equity: '9650' });
    fake.socket.setCondition('up');
    await pass(10_000);
    expect(staleReason()).toBeNull();
    expect(account().equity).toBe('9650');
    expect(app.stores.rules.getState().byAccount[ACCOUNT_ID]).toMatchObject({ version: 2 });
    expect(Object.keys(app.stores.accounts.getState().streamedAt)).toHaveLength(2);
  });

  test('stays live on heartbeats alone, and gives up on a line that has gone silent', async () => {
    await launch();
    await pass(60_000);
    expect(staleReason()).toBeNull();
    fake.socket.setCondition('silent');
    await pass(13_000);
    expect(staleReason()).toBe('reconnecting');
  });

  test('does not trust a line from before the app was suspended', async () => {
    await launch();
    fake.socket.setCondition('silent');
    jest.setSystemTime(Date.now() + 3_600_000);
    await phone.setAppState('active');
    expect(staleReason()).toBe('reconnecting');
  });

  test('watches a symbol once for all who want it, and again after a reconnect', async () => {
    await launch();
    const source = { accountId: ACCOUNT_ID, symbol: 'EURUSD' };
    const stops = [app.sync.watchQuotes(source), app.sync.watchQuotes(source)];
    stops[0]();
    fake.socket.closeAll(1006);
    await pass(500);
    stops[1]();
    expect(fake.socket.received.filter((message) => !('subscribe' in message))).toEqual([
      { watchQuotes: source },
      { watchQuotes: source },
      { unwatchQuotes: source },
    ]);
  });
});

describe('the stores', () => {
  test('take a burst of ticks as one update, and keep what it left unchanged', async () => {
    const positions = [fakePosition(), fakePosition({ id: '5002' })];
    await launch(createFake({ accounts: [fakeAccount(fakeFigures(positions))] }));
    const before = account();
    const onChange = jest.fn();
    app.stores.accounts.subscribe(onChange);

    for (const floatingPnl of ['-91', '-95', '-100']) {
      fake.tick(ACCOUNT_ID, fakeFigures([{ ...positions[0], floatingPnl }, positions[1]]));
    }
    await pass(100);
    expect(onChange).toHaveBeenCalledTimes(1);
    expect(account().positions[0].floatingPnl).toBe('-100');
    expect(account().positions[1]).toBe(before.positions[1]);
    expect(account().locks).toBe(before.locks);
  });

  test('give each of twenty accounts its turn before the next quarter second', async () => {
    await launch(createFake({ accounts: Array.from({ length: 20 }, () => fakeAccount({ id: fakeId() })) }));
    fake.state.accounts.forEach(({ id }) => fake.tick(id, { equity: '1' }));
    await pass(250);
    const equities = Object.values(app.stores.accounts.getState().byId).map(({ equity }) => equity);
    expect(equities).toEqual(Array(20).fill('1'));
  });

  test('never let a slow answer undo what the socket has said since', async () => {
    await launch();
    ['GET /accounts', 'PUT /accounts/:id/rules', 'POST /plans'].forEach(answerLate);
    void app.sync.refresh();
    void app.services.rules.save(ACCOUNT_ID, { dailyLossLimit: '400', dailyLossMode: 'money' });
    void app.services.plans.create({
      accountId: ACCOUNT_ID,
      symbol: 'EURUSD',
      side: 'buy',
      trailDistancePips: 2,
    });
    await pass(10);
    fake.tick(ACCOUNT_ID, { protection: 'blind', protectionReason: 'feed_lost' });
    fake.saveRules(ACCOUNT_ID, { dailyLossLimit: '250' });
    fake.savePlan({ ...fake.state.plans[0], status: 'attached' });
    await pass(1_000);

    expect(account().protection).toBe('blind');
    expect(app.stores.rules.getState().byAccount[ACCOUNT_ID]).toMatchObject({
      version: 3,
      dailyLossLimit: '250',
    });
    expect(app.stores.plans.getState().byAccount[ACCOUNT_ID]).toMatchObject([{ status: 'attached' }]);
  });

  test('keep an event that arrives while the feed is being read', async () => {
    await launch();
    answerLate('GET /events');
    const queryKey = eventsKey();
    const queryFn = async () => ({
      pages: [await app.services.events.list({ cursor: null })],
      pageParams: [null],
    });
    new QueryObserver(app.queryClient, { queryKey, queryFn }).subscribe(() => {});
    await pass(10);
    fake.raise({ code: 'protection_lost', params: { reason: 'feed_lost' } });
    await pass(1_000);
    expect(app.queryClient.getQueryData(queryKey)).toMatchObject({
      pages: [{ items: [{ code: 'protection_lost' }] }],
    });
  });
});

describe('going stale', () => {
  test.each([
    ['server_error', 'server'],
    ['timeout', 'timeout'],
    ['network', 'unreachable'],
  ] as const)(
    'a read that meets a %s keeps the state, holds edits back, and recovers',
    async (fault, reason) => {
      await launch();
      fake.fail(fault, 'GET');
      await app.sync.refresh();
      expect(staleReason()).toBe(reason);
      expect(account().equity).toBe('9850');
      await expect(app.services.accounts.pause(ACCOUNT_ID)).rejects.toMatchObject({ code: 'offline' });
      expect(fake.account(ACCOUNT_ID).lockState).toBe('active');

      fake.heal();
      await pass(500);
      expect(staleReason()).toBeNull();
    },
  );

  test('the cache is written every few seconds and on leaving, not on every tick', async () => {
    await launch();
    await pass(3_000);
    fake.tick(ACCOUNT_ID, { equity: '9700' });
    await pass(100);
    expect(account(nextLaunch()).equity).toBe('9850');
    await phone.setAppState('background');
    expect(account(nextLaunch()).equity).toBe('9700');
  });

  test('a deleted account leaves nothing in the cache', async () => {
    await launch(createFake({ rules: [fakeRules()] }));
    await app.services.accounts.remove(ACCOUNT_ID);
    await pass(3_000);
    const { accounts, rules } = nextLaunch().stores;
    expect([accounts.getState().ids, rules.getState().byAccount]).toEqual([[], {}]);
  });
});

describe('the session', () => {
  test.each([
    ['a 401', () => (fake.fail('unauthorized'), app.sync.refresh())],
    ['a revoked socket', () => fake.socket.closeAll(4401)],
    [
      'a token that lapsed while the socket was down',
      () => (fake.fail('unauthorized'), fake.socket.setCondition('down')),
    ],
    ['signing out without a network', () => (fake.fail('network'), app.services.auth.signOut())],
  ])('ends on %s, and leaves nothing behind', async (_cause, end) => {
    await launch();
    app.queryClient.setQueryData(['trades'], []);
    await pass(3_000);
    await end();
    await pass(30_000);

    expect(app.stores.session.getState()).toMatchObject({ token: null, user: null });
    expect(account()).toBeUndefined();
    expect(app.queryClient.getQueryCache().getAll()).toEqual([]);
    expect(fake.services.tokenStorage.read()).toBeNull();
    fake.services.tokenStorage.write('another-token');
    expect(account(nextLaunch())).toBeUndefined();

    fake.heal();
    await app.services.auth.signIn(FAKE_LOGIN);
    expect(app.stores.session.getState().user?.email).toBe(FAKE_LOGIN.email);
  });

  test('drops an answer that arrives after signing out', async () => {
    await launch();
    answerLate('POST /accounts/:id/pause');
    const outcome = app.services.accounts.pause(ACCOUNT_ID).catch(({ code }) => code);
    await app.services.auth.signOut();
    await pass(1_000);
    expect(await outcome).toBe('unauthorized');
    expect(account()).toBeUndefined();
  });
});
