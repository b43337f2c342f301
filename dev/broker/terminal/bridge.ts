import { z } from 'zod';
import type { Account, AccountListener, Arrival } from '../core/account';
import type { Broker, Session } from '../core/broker';
import { sendOrder, tradeRequestSchema, type SendResult } from '../core/orderSend';
import { Retcode, SERVER_NAME } from '../core/records';
import { passwordDigest, ticket } from '../core/setup';
import { authorizationFailed, invalidParams, LastError, linkTimeout, noLink } from './lastError';
import { HISTORY_READS, LIVE_READS } from './reads';
import { acceptsPassword, isConnected, mayTrade } from './views';
import { Watch } from './watch';

interface RpcRequest {
  id?: number | string;
  method: string;
  params?: unknown;
}

const METHOD_NOT_FOUND = -32601;
const ROWS_A_LINE = 100;
/** Where a terminal goes with a server name that it does not know. */
const FALLBACK_SERVER = 'MetaQuotes-Demo';

const callSchema = z.object({
  name: z.string(),
  args: z.array(z.unknown()).default([]),
  kwargs: z.looseObject({}).default({}),
});
const pathSchema = z.object({ path: z.string() });
const loginSchema = pathSchema.extend({
  login: ticket.optional(),
  password: passwordDigest.prefault(''),
  server: z.string().default(''),
  timeout: z.number().default(60_000),
});
const watchSchema = z.object({ symbols: z.array(z.string()).default([]) });

/** One bridge process with its link to a terminal. Like the real one, it does nothing else while a call blocks. */
export class Bridge {
  private session: Session | null = null;
  private watch: Watch | null = null;
  /** The first is being served. */
  private readonly requests: (RpcRequest & { arrival?: Arrival })[] = [];
  private readonly heldBack: object[] = [];
  private stopWaiting: (() => void) | null = null;

  constructor(
    private readonly broker: Broker,
    private readonly send: (message: object) => void,
    private readonly inTurn = (work: () => void) => work(),
  ) {}

  receive(request: RpcRequest): void {
    const arrival = this.session?.account.arrivalNow();
    if (this.requests.push({ arrival, ...request }) === 1) this.serve(request);
  }

  close(): void {
    this.requests.length = 0;
    this.stopWaiting?.();
    this.attach(null);
  }

  private serve({ method, params = {} }: RpcRequest): void {
    const { session } = this;
    this.once(
      session?.account,
      () => !session?.account.faults.silent,
      () => {
        if (method === 'call' || method === 'list')
          return this.call(callSchema.parse(params), method === 'list');
        if (method === 'journal') {
          return this.reply({ result: this.broker.failedLogins.get(pathSchema.parse(params).path) ?? null });
        }
        if (method !== 'watch' && method !== 'mirror')
          throw new LastError(METHOD_NOT_FOUND, 'Method not found');
        if (!session) throw noLink();
        this.watch ??= new Watch(
          session,
          (name, pushed) => this.push(name, pushed),
          method === 'mirror',
        ).beatEverySecond();
        this.watch.name(watchSchema.parse(params).symbols);
        this.reply({ result: true });
      },
    );
  }

  private call({ name, args, kwargs }: z.output<typeof callSchema>, inLines: boolean): void {
    const { session } = this;
    if (name === 'initialize') return this.initialize(loginSchema.parse({ path: args[0], ...kwargs }));
    if (name === 'shutdown') {
      this.attach(null);
      return this.reply({ result: true });
    }
    if (!session) throw noLink();
    if (name === 'order_send') return this.trade(session, args[0]);

    const { account } = session;
    const read = LIVE_READS[name] ?? HISTORY_READS[name];
    if (!read) throw new LastError(METHOD_NOT_FOUND, `No function ${name}`);
    const hangs = () => name in HISTORY_READS && account.faults.hangHistory;
    this.once(
      account,
      () => !hangs(),
      () => {
        const result = read(session, args, kwargs);
        if (inLines && Array.isArray(result)) this.replyInLines(result);
        else this.reply({ result });
      },
    );
  }

  private replyInLines(all: unknown[], linesSent = 0): void {
    const rows = all.slice(linesSent * ROWS_A_LINE, (linesSent + 1) * ROWS_A_LINE);
    if (rows.length === 0) return this.reply({ result: linesSent });
    this.inTurn(() => {
      this.send({ jsonrpc: '2.0', method: 'rows', params: { rows } });
      this.replyInLines(all, linesSent + 1);
    });
  }

  private trade(session: Session, fields: unknown): void {
    const request = tradeRequestSchema.parse(fields);
    const barred = isConnected(session) ? Retcode.TradeDisabled : Retcode.NoConnection;
    const extras = { bid: 0, ask: 0, comment: '', request_id: 0, retcode_external: 0, request };
    const answer = (result: SendResult) => this.reply({ result: Object.assign(extras, result) });
    const arrival = this.requests[0]?.arrival;
    this.inTurn(() =>
      sendOrder(session.account, request, answer, mayTrade(session) ? undefined : barred, arrival),
    );
  }

  private initialize({ path, login, password, server, timeout }: z.output<typeof loginSchema>): void {
    const { accounts, sessions, failedLogins, clock } = this.broker;
    const finish = () => {
      const session = sessions.get(path);
      if (!session) throw authorizationFailed();
      this.attach(session);
      this.reply({ result: true });
    };
    if (login === undefined) return finish();

    const account = server === SERVER_NAME ? accounts.get(login) : undefined;
    const answers = () => !account?.faults.hangLogin && !account?.faults.silent;
    const logIn = () => {
      failedLogins.delete(path);
      if (!answers() || account?.faults.offline) throw linkTimeout();
      if (!account || !acceptsPassword(account, password)) {
        failedLogins.set(path, server === SERVER_NAME ? server : FALLBACK_SERVER);
        throw authorizationFailed();
      }
      const running = sessions.get(path);
      const session = { path, account, password, since: clock.now() };
      sessions.set(path, running?.account === account ? Object.assign(running, session) : session);
      account.settle();
      finish();
    };
    this.once(account, answers, logIn, timeout);
  }

  private attach(session: Session | null): void {
    if (session === this.session) return;
    this.watch?.stop();
    this.watch = null;
    this.session = session;
  }

  /** Blocks until a change to the account makes `ready` true, or `patienceMs` is up, and then does the work. */
  private once(
    account: Account | undefined,
    ready: () => boolean,
    work: () => void,
    patienceMs?: number,
  ): void {
    if (!account || ready()) return this.attempt(work);
    const listener: AccountListener = { settled: () => ready() && proceed() };
    const stopWaiting = () => account.listeners.delete(listener);
    const proceed = () => stopWaiting() && this.attempt(work);
    account.listeners.add(listener);
    this.stopWaiting = stopWaiting;
    if (patienceMs !== undefined) account.clock.after(patienceMs, proceed);
  }

  private attempt(work: () => void): void {
    try {
      work();
    } catch (thrown) {
      const error = thrown instanceof z.ZodError ? invalidParams() : thrown;
      if (!(error instanceof LastError)) throw error;
      this.reply({ error: { code: error.code, message: error.message } });
    }
  }

  private reply(outcome: { result: unknown } | { error: { code: number; message: string } }): void {
    const request = this.requests[0];
    if (!request) return;
    if (request.id !== undefined) this.send({ jsonrpc: '2.0', id: request.id, ...outcome });
    for (let held = this.heldBack.shift(); held; held = this.heldBack.shift()) this.send(held);
    this.requests.shift();
    if (this.requests[0]) this.serve(this.requests[0]);
  }

  private push(method: string, params: object): void {
    const message = { jsonrpc: '2.0', method, params };
    if (this.requests.length === 0) this.send(message);
    else if (method !== 'heartbeat') this.heldBack.push(message);
  }
}
