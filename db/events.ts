import { and, eq, type SQL } from 'drizzle-orm';
import { EVENT_TYPE_OF, type CodedEvent, type RiskEvent } from '../domain/events/catalogue';
import { wordEvent } from '../domain/events/wording';
import { newestEvent, queueAlerts, REMIND_AFTER_MS, type StoredEvent } from './alerts';
import type { Queryable, Transaction } from './client';
import { accounts } from './schema/accounts';
import { events } from './schema/guarding';

export type NewEvent = CodedEvent & { at: number; key?: string; latencyMicros?: number | null };

export const NO_ENGINE: CodedEvent = { code: 'protection_lost', params: { reason: 'no_engine' } };

export function toRiskEvent(row: typeof events.$inferSelect): RiskEvent {
  const coded = { code: row.code, params: row.params } as CodedEvent;
  const { title, body } = wordEvent(coded, { language: 'en', timezone: 'UTC' });
  return {
    ...coded,
    id: row.id,
    accountId: row.accountId,
    type: EVENT_TYPE_OF[row.code],
    detail: `${title}. ${body}`,
    at: row.at.toISOString(),
    latencyMs: row.latencyMicros === null ? null : Math.ceil(row.latencyMicros / 1_000),
    latencyMicros: row.latencyMicros,
  };
}

/** Stores the events whose keys are new, queues their alerts in the same transaction, and returns them. */
export async function recordEvents(
  tx: Transaction,
  accountId: string,
  raised: NewEvent[],
): Promise<RiskEvent[]> {
  if (raised.length === 0) return [];
  const rows = await tx
    .insert(events)
    .values(
      raised.map(({ code, params, at, key, latencyMicros }) => ({
        accountId,
        code,
        params,
        key,
        at: new Date(at),
        latencyMicros: latencyMicros == null ? null : Math.ceil(latencyMicros),
      })),
    )
    .onConflictDoNothing({ target: [events.accountId, events.key] })
    .returning();

  await queueAlerts(tx, rows as StoredEvent[]);
  return rows.map(toRiskEvent);
}

/** When the account was reported to have no engine, if nothing has been said of its protection since. */
export async function blindSinceOf(db: Queryable, accountId: string): Promise<number | null> {
  const last = await newestEvent(db, accountId, ['protection_lost', 'protection_restored']);
  return last?.code === 'protection_lost' && last.params.reason === 'no_engine' ? last.at.getTime() : null;
}

/**
 * Reports that no engine runs an account, if its row meets `condition` and that is news. The row's lock makes
 * those who report take turns, so that each sees what the one before has recorded.
 */
export async function reportNoEngine(
  tx: Transaction,
  accountId: string,
  condition: SQL | undefined,
): Promise<void> {
  const [account] = await tx
    .select({ id: accounts.id })
    .from(accounts)
    .where(and(eq(accounts.id, accountId), condition))
    .for('no key update');
  if (!account) return;
  const reportedAt = await blindSinceOf(tx, accountId);
  const at = Date.now();
  if (reportedAt === null || at - reportedAt > REMIND_AFTER_MS) {
    await recordEvents(tx, accountId, [{ ...NO_ENGINE, at }]);
  }
}
