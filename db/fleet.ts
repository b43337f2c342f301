import { and, desc, eq, gt, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Queryable } from './client';
import { accounts } from './schema/accounts';
import { engines } from './schema/fleet';

/** An engine that has not renewed its heartbeat for this long counts as dead. */
export const LEASE_MS = 10_000;

/** A condition on a row of `engines`. It goes by the database's clock, so the hosts' clocks need not agree. */
export const engineIsAlive: SQL = gt(engines.heartbeatAt, sql.raw(`now() - interval '${LEASE_MS} ms'`));

/** A condition on a row of `engines`: a user with a reserved engine runs there alone, and nowhere else. */
export const engineMayServe = (userId: SQLWrapper | string): SQL =>
  sql`${engines.reservedForUserId} is not distinct from
    (select reserved_for_user_id from engines reserved where reserved.reserved_for_user_id = ${userId} limit 1)`;

/** Columns of `accounts`. Every change of hands raises the epoch, which voids the former owner's writes. */
export const handedTo = (engineId: string | null) => ({ engineId, epoch: sql`${accounts.epoch} + 1` });

/** Columns of `accounts`. The password stays, for reconnecting. */
export const DISCONNECTED = {
  ...handedTo(null),
  status: 'disconnected',
  failureReason: null,
  canTrade: false,
} as const;

export type Epochs = Record<string, number>;

/** The epoch of each account that the database says is this engine's. */
export async function epochsOf(db: Queryable, engineId: string): Promise<Epochs> {
  const { rows } = await db.execute<{ epochs: Epochs | null }>(
    sql`select json_object_agg(id, epoch) as epochs from accounts where engine_id = ${engineId}`,
  );
  return rows[0]?.epochs ?? {};
}

/** The URL of the emptiest engine that may take the user's next account, preferring one that knows `server`. */
export async function engineWithRoom(db: Queryable, userId: string, server = ''): Promise<string | null> {
  const room = sql`${engines.capacity} - ${db.$count(accounts, eq(accounts.engineId, engines.id))}`;
  const [engine] = await db
    .select({ url: engines.url })
    .from(engines)
    .where(and(engineIsAlive, engineMayServe(userId), gt(room, 0)))
    .orderBy(desc(sql`${server} = any(${engines.servers})`), desc(room))
    .limit(1);
  return engine?.url ?? null;
}
