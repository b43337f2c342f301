import { eq } from 'drizzle-orm';
import { brokerServers } from '../../db/schema/fleet';
import type { FeedEvent } from '../broker';
import { openBrokerLink, type OpenedBrokerLink } from '../mt5/link';
import type { StoredAccount } from './connectionStore';
import type { EngineContext } from './context';

/**
 * One login at the broker. Its feed is held back until someone listens, so that a password can be proved, and a
 * duplicate refused, before any guard hears of a position.
 */
export class BrokerSession {
  readonly link: OpenedBrokerLink;
  /** Whether the password could trade, even if something else blocks trading for now. */
  canTrade = false;
  private held: FeedEvent[] = [];
  private listener = (event: FeedEvent): void => void this.held.push(event);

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
  }

  listen(listener: (event: FeedEvent) => void): void {
    this.listener = listener;
    for (const event of this.held.splice(0)) listener(event);
  }
}
