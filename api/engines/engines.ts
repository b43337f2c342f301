import type { Logger } from 'pino';
import type { Outcome } from '../../domain/refusal';
import type { AccountRef } from '../../engine/rpc/service';
import { within } from '../../server/within';
import type { OwnedAccount } from '../accounts/store';
import { ApiError, valueOrThrow } from '../http/errors';
import { connectToEngine, type EngineClient, type EngineConnection } from './connection';

type Target = Pick<OwnedAccount, 'id' | 'userId' | 'status' | 'engineUrl'>;
type Use<Result> = (engine: EngineClient, ref: AccountRef) => Result;
export type EngineCall<Value> = Use<Promise<Outcome<Value>>>;

const CALL_DEADLINE_MS = 15_000;
const COMPLAIN_EVERY_MS = 60_000;

/** The way to each account's engine, over one shared connection an engine. */
export class Engines {
  private readonly connections = new Map<string, EngineConnection>();
  private readonly complainedAt = new Map<string, number>();

  constructor(
    private readonly secret: string,
    private readonly log: Logger,
  ) {}

  /** Gives the call's value, or throws its refusal as an `ApiError`. */
  async call<Value>(account: Target, ask: EngineCall<Value>, deadlineMs = CALL_DEADLINE_MS): Promise<Value> {
    const fail = (cause: unknown): never => {
      this.log.warn({ err: cause, accountId: account.id }, 'A call to an engine failed');
      throw new ApiError('engine_unavailable');
    };
    const outcome = await within(deadlineMs, this.reach(account, ask)).catch(fail);
    return valueOrThrow(outcome ?? fail(`No answer in ${deadlineMs} ms`));
  }

  /** A subscription's values. It simply ends when there is no engine, or no more connection to it. */
  async *stream<Value>(account: Target, subscribe: Use<AsyncIterable<Value>>): AsyncGenerator<Value> {
    try {
      yield* this.reach(account, subscribe);
    } catch (error) {
      this.log.debug({ err: error, accountId: account.id }, 'A stream from an engine ended');
    }
  }

  /** For a call that concerns no one account. */
  at(url: string): EngineClient {
    return this.connectionTo(url).engine;
  }

  close(): void {
    for (const connection of this.connections.values()) connection.close();
  }

  private reach<Result>({ id, userId, status, engineUrl }: Target, work: Use<Result>): Result {
    if (engineUrl === null)
      throw new ApiError(status === 'connected' ? 'engine_unavailable' : 'not_connected');
    return work(this.at(engineUrl), { userId, accountId: id });
  }

  private connectionTo(url: string): EngineConnection {
    let connection = this.connections.get(url);
    if (!connection) {
      connection = connectToEngine(url, this.secret, (error) => {
        this.connections.delete(url);
        if (!error || Date.now() - (this.complainedAt.get(url) ?? 0) < COMPLAIN_EVERY_MS) return;
        this.complainedAt.set(url, Date.now());
        this.log.warn({ err: error, url }, 'Cannot reach an engine');
      });
      this.connections.set(url, connection);
    }
    return connection;
  }
}
