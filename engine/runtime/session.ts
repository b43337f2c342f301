import { eq } from 'drizzle-orm';
import { brokerServers } from '../../db/schema/fleet';
import type { FeedEvent, LoginFailure } from '../broker';
import { openBrokerLink } from '../mt5/link';
import type { StoredAccount } from './connectionStore';
import type { EngineContext } from './context';

/**
 * One login at the broker. Its feed is held back until someone listens, so that a password can be proved, and a
 * duplicate refused, before any guard hears of a position.
 */
export class BrokerSession {
  readonly link: ReturnType<typeof openBrokerLink>;
  /** Closing the session ends the wait, as a timeout. */
  readonly firstLogin: Promise<LoginFailure | null>;
  /** Whether the password could trade, even if something else blocks trading for now. */
  canTrade = false;
  private held: FeedEvent[] = [];
  private listener = (event: FeedEvent): void => void this.held.push(event);
  private endLogin?: (failure: LoginFailure) => void;
  private closing?: Promise<void>;

  constructor(
    { db, lanes, log, settings, terminals }: EngineContext,
    { id: accountId, server, login, serverClock }: StoredAccount,
    readonly password: string,
    /** Names the terminal's folder. */
    readonly terminalId = accountId,
  ) {
    const saveClock = (clock: unknown) =>
      void lanes
        .accounts(() => db.update(brokerServers).set({ clock }).where(eq(brokerServers.name, server)))
        .catch((error) => log.warn({ err: error, server }, "Could not store a server's clock"));

    this.link = openBrokerLink({
      accountId: terminalId,
      login: { server, login, password },
      terminals,
      senders: settings.senders,
      pollMs: settings.pollMs,
      serverClock: { stored: serverClock, save: saveClock },
      log: log.child({ accountId }),
      onFeed: (event) => {
        if (event.type === 'snapshot') this.canTrade ||= event.snapshot.tradeBlock !== 'investor_password';
        this.listener(event);
      },
    });
    this.firstLogin = new Promise((resolve, reject) => {
      this.endLogin = resolve;
      this.link.firstLogin.then(resolve, reject);
    });
  }

  listen(listener: (event: FeedEvent) => void): void {
    this.listener = listener;
    for (const event of this.held.splice(0)) listener(event);
  }

  close(): Promise<void> {
    this.endLogin?.('timeout');
    return (this.closing ??= this.link.close());
  }
}
