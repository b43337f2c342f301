import { sql } from 'drizzle-orm';
import { accounts } from '../../db/schema/accounts';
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

  /** An engine that is cut off from the database goes on streaming an account that another has taken over. */
  async refreshMoved(): Promise<void> {
    if (this.feeds.size === 0) return;
    const rows = await this.services.db
      .select({ id: accounts.id, epoch: accounts.epoch })
      .from(accounts)
      .where(sql`${accounts.id} = any(${sql.param([...this.feeds.keys()])})`);
    for (const { id, epoch } of rows) if (this.feeds.get(id)?.epoch !== epoch) this.refresh(id);
  }

  refreshAll(): void {
    for (const feed of this.feeds.values()) feed.refresh();
  }
}
