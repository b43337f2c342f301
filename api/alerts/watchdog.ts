import { and, eq, notExists } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { reportNoEngine } from '../../db/events';
import { engineIsAlive, LEASE_MS } from '../../db/fleet';
import { accounts } from '../../db/schema/accounts';
import { engines } from '../../db/schema/fleet';
import type { ApiContext } from '../context';
import { notifyAccountChanged } from '../notices';
import type { Chore } from '../repeat';

/** A handover between two live engines is over well within this, and is no cause for alarm. */
const GRACE_MS = 3_000;

const withoutEngine = (db: Database) =>
  and(
    eq(accounts.status, 'connected'),
    notExists(
      db
        .select()
        .from(engines)
        .where(and(eq(engines.id, accounts.engineId), engineIsAlive)),
    ),
  );

/**
 * A dead engine cannot say that it is dead, so the API tells the owners of the accounts that it ran. The
 * all-clear comes from whichever engine guards them next.
 */
export function watchdog({ urgentDb: db, metrics }: ApiContext): Chore {
  /** When each account without an engine is to be reported. */
  let due = new Map<string, number>();
  let quietUntil = 0;

  async function findOrphans() {
    try {
      return await db
        .select({ id: accounts.id, userId: accounts.userId })
        .from(accounts)
        .where(withoutEngine(db));
    } catch (error) {
      // After a database outage every heartbeat is old, although the engines kept guarding.
      quietUntil = Date.now() + LEASE_MS;
      throw error;
    }
  }

  async function run() {
    const orphans = await findOrphans();
    metrics.accountsWithoutEngine.set(orphans.length);
    const now = Date.now();
    due = new Map(orphans.map(({ id }) => [id, due.get(id) ?? now + GRACE_MS]));
    if (now < quietUntil) return;

    for (const account of orphans.filter(({ id }) => (due.get(id) ?? now) <= now)) {
      await db.transaction(async (tx) => {
        await reportNoEngine(tx, account.id, withoutEngine(db));
        await notifyAccountChanged(tx, account);
      });
      due.set(account.id, Infinity);
    }
  }
  return { name: 'watch for dead engines', restMs: 1_000, run };
}
