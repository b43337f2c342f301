import { sql } from 'drizzle-orm';
import { Client } from 'pg';
import type { Queryable } from '../db/client';
import type { UserUpdate } from '../domain/socket';
import { pause, type Chore } from './repeat';

/** How one copy of the API tells every copy, itself included, of a change that a user's sockets must hear. */

export type Notice =
  | Exclude<UserUpdate, { type: 'accounts_changed' }>
  | { type: 'account_changed'; accountId: string }
  | { type: 'signed_out' };

const CHANNEL = 'holdline_notices';
const CHECK_EVERY_MS = 1_000;
const PATIENCE_MS = 5_000;

/** Inside a transaction, the notice leaves only with the commit. */
export async function notifyUser(db: Queryable, userId: string, notice: Notice): Promise<void> {
  await db.execute(sql`select pg_notify(${CHANNEL}, ${JSON.stringify({ userId, notice })})`);
}

export const notifyAccountChanged = (db: Queryable, account: { id: string; userId: string }) =>
  notifyUser(db, account.userId, { type: 'account_changed', accountId: account.id });

export interface NoticeListener {
  onNotice(userId: string, notice: Notice): void;
  onNoticesMissed(): void;
}

export function listeningForNotices(databaseUrl: string, listener: NoticeListener): Chore {
  async function run(signal: AbortSignal) {
    const client = new Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: PATIENCE_MS,
      query_timeout: PATIENCE_MS,
    });
    // The next check meets the same fault, and also finds a connection that died in silence.
    client.on('error', () => undefined);
    client.on('notification', ({ payload = '' }) => {
      const { userId, notice } = JSON.parse(payload) as { userId: string; notice: Notice };
      listener.onNotice(userId, notice);
    });
    try {
      await client.connect();
      await client.query(`listen ${CHANNEL}`);
      listener.onNoticesMissed();
      while (!signal.aborted) {
        await client.query('select');
        await pause(CHECK_EVERY_MS, signal);
      }
    } finally {
      await client.end();
    }
  }
  return { name: 'listen for notices', restMs: CHECK_EVERY_MS, run };
}
