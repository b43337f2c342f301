import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { build } from 'esbuild';
import fastify, { type FastifyError, type FastifyInstance, type FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Account } from '../core/account';
import type { Broker } from '../core/broker';
import { SERVER_NAME, TradeRefusal } from '../core/records';
import { liveOrders, positionRecord } from '../terminal/views';
import { ACCOUNT_ACTIONS } from './actions';
import { replays, startReplay, TICK_FILE_READERS } from './replay';

/** A history of 200,000 deals is about 60 MB. */
const BODY_LIMIT = 400 * 2 ** 20;

const paramsSchema = z.object({ login: z.string(), target: z.string().default('') });
const stateQuerySchema = z.object({ last: z.coerce.number().positive().optional() });

const refusal = (statusCode: number, message: string) => Object.assign(new Error(message), { statusCode });

const summaryOf = ({ terms, balance, equity }: Account) => ({
  login: terms.login,
  server: SERVER_NAME,
  name: terms.name,
  currency: terms.currency,
  balance,
  equity,
});

/** What the server holds, whatever faults keep from the engine. */
const stateOf = (account: Account, last = Infinity) => ({
  ...summaryOf(account),
  credit: account.credit,
  time_msc: account.time,
  positions: [...account.positions.values()].map((position) => positionRecord(account, position)),
  orders: liveOrders(account),
  deals: account.deals.all.slice(-last),
  requests: account.requests.slice(-last),
  prices: [...account.instruments.values()].map((instrument) => ({
    symbol: instrument.terms.name,
    digits: instrument.terms.digits,
    bid: instrument.quote.bid,
    ask: instrument.quote.ask,
    worth: account.money.worth(instrument, instrument.quote.bid, false),
    market: instrument.market !== null,
  })),
  faults: account.faults,
  replay: replays.get(account) ?? null,
});

export type AccountState = ReturnType<typeof stateOf>;

function describeError(error: FastifyError): [status: number, body: object] {
  if (error instanceof TradeRefusal) {
    return [422, { code: 'refused', retcode: error.retcode, message: error.message }];
  }
  if (error instanceof z.ZodError) {
    const problems = error.issues.slice(0, 5).map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    return [422, { code: 'invalid_input', message: problems.join('; ') }];
  }
  return [error.statusCode ?? 500, { code: 'failed', message: error.message }];
}

function readBodies(app: FastifyInstance): void {
  const readers = {
    ...TICK_FILE_READERS,
    'application/json': (body: Buffer) => JSON.parse(String(body) || '{}'),
  };
  app.removeAllContentTypeParsers();
  for (const [type, read] of Object.entries(readers)) {
    app.addContentTypeParser(type, { parseAs: 'buffer' }, async (_request: FastifyRequest, body: Buffer) => {
      try {
        return read(body);
      } catch (error) {
        throw refusal(400, `The body is not ${type}: ${(error as Error).message}`);
      }
    });
  }
}

function servePage(app: FastifyInstance): void {
  const root = path.resolve('dev', 'broker', 'page');
  app.register(fastifyStatic, { root });
  app.get('/main.js', async (_request, reply) => {
    const { outputFiles } = await build({
      entryPoints: [path.join(root, 'main.ts')],
      bundle: true,
      write: false,
    });
    return reply.type('text/javascript').send(outputFiles[0]!.text);
  });
}

/** The broker's HTTP calls and its page. */
export function createHttpServer(broker: Broker, onOpened?: (account: Account) => void): FastifyInstance {
  const app = fastify({ bodyLimit: BODY_LIMIT, forceCloseConnections: true });
  readBodies(app);
  servePage(app);
  app.setErrorHandler((thrown: FastifyError, _request, reply) => {
    const [status, error] = describeError(thrown);
    return reply.status(status).send({ error });
  });

  const addressed = (request: FastifyRequest) => {
    const { login, target } = paramsSchema.parse(request.params);
    const account = broker.accounts.get(login);
    if (!account) throw refusal(404, `No account ${login}`);
    const renumbered =
      target && [...account.positions.values()].find(({ identifier }) => identifier === target);
    return { account, target: renumbered ? renumbered.ticket : target };
  };

  app.get('/accounts', async () => ({ items: [...broker.accounts.values()].map(summaryOf) }));
  app.post('/accounts', async (request) => {
    const account = broker.openAccount(request.body);
    onOpened?.(account);
    return summaryOf(account);
  });
  app.get('/accounts/:login', async (request) =>
    stateOf(addressed(request).account, stateQuerySchema.parse(request.query).last),
  );
  for (const [route, run] of Object.entries(ACCOUNT_ACTIONS)) {
    app.post(`/accounts/:login/${route}`, async (request) => {
      const { account, target } = addressed(request);
      return (await run(account, request.body, target)) ?? {};
    });
  }
  app.post('/accounts/:login/replay', async (request) =>
    startReplay(addressed(request).account, request.body, request.query),
  );
  app.post('/accounts/:login/replay/stop', async (request) => ({
    stopped: replays.delete(addressed(request).account),
  }));
  return app;
}
