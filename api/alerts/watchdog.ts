import { and, eq, notExists, type SQL } from 'drizzle-orm';
import { REMIND_AFTER_MS } from '../../db/alerts';
import type { Database } from '../../db/client';
import { blindSinceOf, recordEvents } from '../../db/events';
import { engineIsAlive, LEASE_MS } from '../../db/fleet';
import { accounts } from '../../db/schema/accounts';
import { engines } from '../../db/schema/fleet';
import type { CodedEvent } from '../../domain/events/catalogue';
import type { ApiContext } from '../context';
import { notifyAccountChanged } from '../notices';
import type { Chore } from '../repeat';

/** A handover between two live engines is over well within this, and is no cause for alarm. */
const GRACE_MS = 3_000;

interface Orphan {
  since: number;
  epoch: number;
  reported: boolean;
}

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

/** The row lock makes copies of the API take turns, so that each sees what the one before has recorded. */
function record(
  db: Database,
  accountId: string,
  condition: SQL | undefined,
  eventAfter: (blindMs: number | null) => CodedEvent | null,
): Promise<void> {
  return db.transaction(async (tx) => {
    const [account] = await tx
      .select({ id: accounts.id, userId: accounts.userId })
      .from(accounts)
      .where(and(eq(accounts.id, accountId), condition))
      .for('no key update');
    if (!account) return;

    const blindSince = await blindSinceOf(tx, accountId);
    const at = Date.now();
    const event = eventAfter(blindSince === null ? null : at - blindSince);
    if (!event) return;
    await recordEvents(tx, accountId, [{ ...event, at }]);
    await notifyAccountChanged(tx, account);
  });
}

const recordLoss = (db: Database, accountId: string) =>
  record(db, accountId, withoutEngine(db), (blindMs) =>
    blindMs === null || blindMs > REMIND_AFTER_MS
      ? { code: 'protection_lost', params: { reason: 'no_engine' } }
      : null,
  );

/** A new owner gives its own all-clear. An engine that merely woke up, at the same epoch, knows of no loss. */
const recordReturn = (db: Database, accountId: string, epoch: number) =>
  record(db, accountId, eq(accounts.epoch, epoch), (blindMs) =>
    blindMs === null ? null : { code: 'protection_restored', params: { blindMs } },
  );

/** A dead engine cannot say that it is dead, so the API tells the owners of the accounts that it ran. */
export function watchdog({ db, metrics }: Pick<ApiContext, 'db' | 'metrics'>): Chore {
  const orphans = new Map<string, Orphan>();
  let quietUntil = 0;

  async function findEpochs(): Promise<Map<string, number>> {
    try {
      const rows = await db
        .select({ id: accounts.id, epoch: accounts.epoch })
        .from(accounts)
        .where(withoutEngine(db));
      return new Map(rows.map(({ id, epoch }) => [id, epoch]));
    } catch (error) {
      // After a database outage every heartbeat is old, although the engines kept guarding.
      quietUntil = Date.now() + LEASE_MS;
      throw error;
    }
  }

  async function run() {
    const epochs = await findEpochs();
    metrics.accountsWithoutEngine.set(epochs.size);

    for (const [accountId, { epoch, reported }] of orphans) {
      if (epochs.has(accountId)) continue;
      if (reported) await recordReturn(db, accountId, epoch);
      orphans.delete(accountId);
    }

    const now = Date.now();
    for (const [accountId, epoch] of epochs) {
      const orphan = orphans.get(accountId) ?? { since: now, epoch, reported: false };
      orphans.set(accountId, orphan);
      if (orphan.reported || now < Math.max(orphan.since + GRACE_MS, quietUntil)) continue;
      await recordLoss(db, accountId);
      orphan.reported = true;
    }
  }
  return { name: 'watch for dead engines', restMs: 1_000, run };
}
