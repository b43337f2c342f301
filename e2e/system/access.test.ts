import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fc from 'fast-check';
import { WebSocket } from 'ws';
import { connectToEngine } from '../../api/engines/connection';
import { httpClient } from '../../dev/clients/http';
import { rulesInputSchema } from '../../domain/rules';
import { clientMessageSchema } from '../../domain/socket';
import { engineRouter } from '../../engine/rpc/router';
import { dumpDatabase } from '../../test/dump';
import { eventually, readUntil, startStack, traderAt } from '../support';
import { badValue, spoiltRequests } from './access/badInput';
import { listRoutes, operationOf, requestFor, send } from './access/routes';

const OPEN_TO_ALL = [
  'GET /health',
  'GET /ready',
  'GET /openapi.json',
  'POST /auth/sign-up',
  'POST /auth/sign-in',
  'POST /auth/code',
  'POST /auth/reset-password',
];

/** Set it higher for a deeper search. */
const BAD_VALUES_A_FIELD = Number(process.env.BAD_VALUES_A_FIELD ?? 8);

let stack;
let routes;
let document;
let victim;

/** An account with one of everything: a closed trade, an open position, a pause, a plan and a drawing. */
async function furnishedAccount() {
  const account = await stack.connect({ prices: { EURUSD: 1.1 }, broker: { password: randomUUID() } });
  const { id: accountId, sim, trader } = account;
  await sim.close(await sim.open('EURUSD', 'buy', 1));
  await sim.open('EURUSD', 'buy', 1);
  const [trade] = await readUntil(account.trades, (trades) => trades.length === 1);
  await account.until(({ positions }) => positions.length === 1);
  await account.act('pause');
  const plan = await trader.post('/plans', {
    accountId,
    symbol: 'EURUSD',
    side: 'sell',
    trailDistancePips: 9,
  });
  const ids = { accountId, planId: plan.id, tradeId: trade.id };
  expect((await send(trader, requestFor('PUT /drawings', ids))).status).toBe(200);
  return { ...account, ids, plan };
}

async function expectVictimUntouched() {
  expect(await victim.read()).toMatchObject({
    label: 'Test account',
    status: 'connected',
    lockState: 'paused_manual',
    rulesVersion: 1,
    startBalance: null,
  });
  expect(await victim.trader.list('/plans')).toEqual([victim.plan]);
  expect(await victim.trader.list('/drawings', { symbol: 'EURUSD' })).toMatchObject([{ version: 1 }]);
  expect((await victim.sim.state()).requests).toEqual([]);
}

beforeAll(async () => {
  [stack, routes] = await Promise.all([startStack({ env: { LOG_LEVEL: 'trace' } }), listRoutes()]);
  victim = await furnishedAccount();
  document = await victim.trader.get('/openapi.json');
});
afterAll(() => stack?.stop());

describe('every route', () => {
  const takesAnId = (request) =>
    request.body?.accountId ||
    operationOf(document, request)?.parameters?.some(({ name }) => name === 'id' || name === 'accountId');

  test('needs a valid token, but for the few that are meant to be open', async () => {
    const revoked = await stack.signUp();
    await revoked.post('/auth/sign-out');
    for (const token of [undefined, 'A'.repeat(43), revoked.token, stack.engine.env.ENGINE_SECRET]) {
      const answered = [];
      for (const route of routes) {
        const { body } = await send(traderAt(stack.apiUrl, token), requestFor(route, victim.ids));
        if (body.error?.code !== 'unauthorized') answered.push(route);
      }
      expect(answered.sort()).toEqual(OPEN_TO_ALL.toSorted());
    }
    expect(routes).toEqual(expect.arrayContaining(['GET /ws', 'POST /accounts/:id/flatten', 'GET /trades']));
    await expectVictimUntouched();
  });

  test("answers 404 alike for another user's id, an unknown one and a malformed one", async () => {
    const { trader: stranger } = await stack.connect();
    const all = (id) => ({ accountId: id, planId: id, tradeId: victim.ids.tradeId });
    const notFound = { status: 404, body: { error: { code: 'not_found', message: expect.any(String) } } };

    for (const ids of [victim.ids, all(randomUUID()), all('17')]) {
      const requests = routes.map((route) => requestFor(route, ids)).filter(takesAnId);
      expect(requests.length).toBeGreaterThan(20);
      for (const request of requests) {
        const { status, body } = await send(stranger, request);
        expect({ request, status, body }).toEqual({ request, ...notFound });
      }
    }
    await expectVictimUntouched();
  });

  test('shows a stranger nothing of anyone else, and lets them change nothing', async () => {
    const telltales = [
      victim.id,
      victim.plan.id,
      victim.trader.user.id,
      victim.trader.email,
      victim.sim.login,
    ];
    for (const route of routes.filter((name) => !name.includes(':'))) {
      const request = requestFor(route, victim.ids);
      delete request.query.accountId;
      const { body } = await send(await stack.signUp(), request);
      const shown =
        request.method === 'GET' ? telltales.filter((text) => JSON.stringify(body).includes(text)) : [];
      expect({ route, shown }).toEqual({ route, shown: [] });
    }
    await expectVictimUntouched();
  });

  test('refuses generated bad input clearly, never with a 5xx', async () => {
    let own = await furnishedAccount();
    const unclear = [];
    for (const route of routes) {
      const valid = requestFor(route, own.ids);
      for (const request of spoiltRequests(valid, operationOf(document, valid), BAD_VALUES_A_FIELD)) {
        const { status, ok, body } = await send(own.trader, request);
        if (!ok && (status >= 500 || !body.error?.message)) unclear.push({ request, status, body });
      }
      if (/^DELETE|sign-out|disconnect/.test(route)) own = await furnishedAccount();
    }
    expect(unclear).toEqual([]);
    expect(
      [stack.api, stack.engine].flatMap((server) => server.output().match(/.*"level":[56]0.*/g) ?? []),
    ).toEqual([]);
  }, 180_000);
});

describe('the socket', () => {
  const refusalOf = async (url, token) =>
    (await once(new WebSocket(url, { headers: token && { authorization: `Bearer ${token}` } }), 'error'))[0]
      .message;

  test("opens only with a token, and an engine's only with the shared secret", async () => {
    const apiSocket = `${stack.apiUrl.replace('http', 'ws')}/api/ws`;
    const refusals = await Promise.all([
      refusalOf(apiSocket),
      refusalOf(apiSocket, 'A'.repeat(43)),
      refusalOf(stack.engine.url),
      refusalOf(stack.engine.url, victim.trader.token),
    ]);
    expect(refusals).toEqual(Array(4).fill('Unexpected server response: 401'));
  });

  test("gives nothing of another user's account, whatever the message", async () => {
    const [own, strange] = await Promise.all([
      victim.trader.socket(victim.id),
      (await stack.signUp()).socket(),
    ]);
    const kinds = clientMessageSchema.options.map(({ shape }) => Object.keys(shape)[0]);
    const messages = kinds.map((kind) =>
      [victim.id, { accountId: victim.id, symbol: 'EURUSD' }]
        .map((target) => ({ [kind]: target }))
        .find((message) => clientMessageSchema.safeParse(message).success),
    );
    const bad = fc
      .sample(fc.oneof(badValue, fc.dictionary(fc.constantFrom(...kinds), badValue)), {
        seed: 9,
        numRuns: 60,
      })
      .filter((message) => JSON.stringify(message).length < 500);

    // In reverse, so that no unsubscribe undoes a subscription that should have been refused.
    for (const message of [...messages.reverse(), ...bad]) strange.send(message);
    const codes = () =>
      strange.messages.filter(({ type }) => type !== 'heartbeat').map(({ error }) => error?.code);
    const refusals = ['not_found', 'not_found', ...bad.map(() => 'unknown_message')];
    await eventually(() => codes().length >= refusals.length);

    await victim.sim.tick('EURUSD', 1.1001);
    await own.next(({ live }) => live?.equity === '10010');
    expect(codes()).toEqual(refusals);
    [own, strange].forEach(({ close }) => close());
  });
});

test("every engine call refuses a user who is not the account's owner", async () => {
  const { engine, close } = connectToEngine(
    stack.engine.url,
    stack.engine.env.ENGINE_SECRET,
    () => undefined,
  );
  const input = {
    userId: (await stack.signUp()).user.id,
    ...victim.ids,
    save: rulesInputSchema.parse({ dailyLossLimit: 1, dailyLossMode: 'money' }),
    draft: victim.plan,
    corrections: { startBalance: '5', peak: null, dayStartBalance: null, dayStartEquity: null },
    until: Date.now() + 3_600_000,
    marginPct: '5',
    positionId: '1',
    symbol: 'EURUSD',
    timeframe: 'M1',
    before: null,
    limit: 1,
    engineId: 'another',
    epochs: {},
  };
  try {
    expect(await engine.live.query({ ...input, userId: victim.trader.user.id })).toMatchObject({ ok: true });
    for (const [name, { _def }] of Object.entries(engineRouter._def.procedures)) {
      if (_def.type === 'subscription') {
        expect({ name, ...(await engine[name].subscribe(input).next()) }).toEqual({ name, done: true });
      } else {
        const outcome = await engine[name][_def.type === 'query' ? 'query' : 'mutate'](input);
        expect({ name, ...outcome }).toEqual({ name, ok: false, code: 'not_found' });
      }
    }
  } finally {
    close();
  }
  await expectVictimUntouched();
});

test('no password, token, code or key is in the database, the logs or an answer', async () => {
  const { trader, sim } = victim;
  const wrongPassword = randomUUID();
  const form = { server: sim.server, login: sim.login, password: wrongPassword, label: 'Second' };
  const answers = [
    await trader.request('POST', '/accounts', form),
    await trader.request('POST', '/accounts', { ...form, label: '' }),
    await trader.request('POST', '/auth/sign-in', { email: trader.email, password: wrongPassword }),
    await trader.request('GET', `/accounts?token=${trader.token}`),
    await trader.request('POST', '/auth/code', { email: trader.email }),
  ];
  const inbox = () => httpClient(stack.mailUrl).get(`/messages?to=${trader.email}`);
  const [code] = /\d{6}/.exec((await readUntil(inbox, ({ length }) => length > 0))[0].text);
  // Stopping flushes the logs.
  await Promise.all([stack.api.stop(), stack.engine.stop()]);

  const places = {
    ...(await dumpDatabase(stack.databaseUrl)),
    apiLog: stack.api.output(),
    engineLog: stack.engine.output(),
    answers: JSON.stringify(answers),
  };
  const holding = (test) => Object.keys(places).filter((name) => test(places[name]));
  expect(holding((text) => text.includes(trader.user.id))).toEqual(
    expect.arrayContaining(['sessions', 'apiLog']),
  );

  const { ENGINE_SECRET, CREDENTIAL_KEYS } = stack.engine.env;
  const secrets = [
    sim.password,
    wrongPassword,
    trader.password,
    trader.token,
    ENGINE_SECRET,
    CREDENTIAL_KEYS.split(':')[1],
  ];
  for (const secret of secrets) {
    const spellings = ['utf8', 'hex', 'base64url'].map((encoding) => Buffer.from(secret).toString(encoding));
    expect(holding((text) => spellings.some((spelling) => text.includes(spelling)))).toEqual([]);
  }
  expect(holding((text) => new RegExp(`(?<![\\w.])${code}(?!\\w)`).test(text))).toEqual([]);
});
