import type { OwnedAccount } from '../accounts/store';
import { AccountFeed } from './accountFeed';
import type { Peer } from './peer';
import type { SocketServices } from './services';

/** One feed for each watched account, however many sockets watch it. */
export class AccountFeeds {
  private readonly feeds = new Map<string, AccountFeed>();

  constructor(private readonly services: SocketServices) {}

  /** Returns the way to leave. */
  join(account: OwnedAccount, peer: Peer): () => void {
    const feed = this.feeds.get(account.id) ?? new AccountFeed(this.services, account);
    this.feeds.set(account.id, feed);
    feed.add(peer);
    return () => {
      feed.remove(peer);
      if (feed.hasEnded) this.feeds.delete(account.id);
    };
  }

  refresh(accountId: string): void {
    this.feeds.get(accountId)?.refresh();
  }

  refreshAll(): void {
    for (const feed of this.feeds.values()) feed.refresh();
  }
}
