import { and, desc, eq, exists, inArray, isNull, lt, not, notInArray, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/client';
import { engineIsAlive, engineMayServe, handedTo } from '../../db/fleet';
import { accounts, credentials } from '../../db/schema/accounts';
import { engines } from '../../db/schema/fleet';

/** Who runs which account. */

export interface Claim {
  accountId: string;
  epoch: number;
}

export interface NewClaim extends Claim {
  /** When the last owner was last heard from. Null if it handed the account over in good order. */
  abandonedAt: Date | null;
}

export class ClaimLost extends Error {
  constructor() {
    super('The account has been deleted, or has passed to another engine');
  }
}

export interface Claimant {
  engineId: string;
  /** Whether it may take a dead engine's accounts, as well as those that have none. */
  mayTakeOver: boolean;
}

const claimColumns = { accountId: accounts.id, epoch: accounts.epoch };

export const isClaim = ({ accountId, epoch }: Claim) =>
  and(eq(accounts.id, accountId), eq(accounts.epoch, epoch));

/**
 * The dead engine's row stays locked until we commit. If it wakes meanwhile, its heartbeat waits for us, and it
 * then reads the new epochs; if its heartbeat came first, we leave it alone.
 */
function isOrphan(db: Database, { mayTakeOver }: Claimant): SQL | undefined {
  const dead = db
    .select({ id: engines.id })
    .from(engines)
    .where(not(engineIsAlive))
    .for('share', { skipLocked: true });
  return or(isNull(accounts.engineId), mayTakeOver ? inArray(accounts.engineId, dead) : undefined);
}

export const isOursOrOrphan = (db: Database, claimant: Claimant) =>
  or(eq(accounts.engineId, claimant.engineId), isOrphan(db, claimant));

export const mayRunOn = (db: Database, engineId: string): SQL =>
  exists(
    db
      .select({ id: engines.id })
      .from(engines)
      .where(and(eq(engines.id, engineId), engineMayServe(accounts.userId))),
  );

interface Wanted {
  room: number;
  servers: string[];
  keyIds: string[];
  /** Ours in the database but not running here, as after a restart. They come first. */
  strayIds: string[];
  exceptIds: string[];
}

export function claimAccounts(db: Database, claimant: Claimant, wanted: Wanted): Promise<NewClaim[]> {
  const isStray = and(eq(accounts.engineId, claimant.engineId), inArray(accounts.id, wanted.strayIds));
  const chosen = db.$with('chosen').as(
    db
      .select({ id: accounts.id, abandonedAt: engines.heartbeatAt })
      .from(accounts)
      .innerJoin(credentials, eq(credentials.accountId, accounts.id))
      .leftJoin(engines, eq(engines.id, accounts.engineId))
      .where(
        and(
          eq(accounts.status, 'connected'),
          or(isStray, isOrphan(db, claimant)),
          notInArray(accounts.id, wanted.exceptIds),
          inArray(accounts.server, wanted.servers),
          inArray(credentials.keyId, wanted.keyIds),
          mayRunOn(db, claimant.engineId),
        ),
      )
      .orderBy(desc(sql`(${isStray}) is true`), desc(accounts.canTrade), accounts.createdAt)
      .limit(wanted.room)
      .for('update', { of: accounts, skipLocked: true }),
  );
  return db
    .with(chosen)
    .update(accounts)
    .set(handedTo(claimant.engineId))
    .from(chosen)
    .where(eq(accounts.id, chosen.id))
    .returning({ ...claimColumns, abandonedAt: chosen.abandonedAt });
}

export async function releaseClaims(db: Database, claims: Claim[]): Promise<void> {
  if (claims.length > 0)
    await db
      .update(accounts)
      .set(handedTo(null))
      .where(or(...claims.map(isClaim)));
}

/** Accounts that run here although a reservation, made since, says that they must not. */
export function misplacedClaims(db: Database, engineId: string): Promise<Claim[]> {
  return db
    .select(claimColumns)
    .from(accounts)
    .where(and(eq(accounts.engineId, engineId), not(mayRunOn(db, engineId))));
}

/** Ends connects that a crash cut short. A new account gets a moment for its API to reach an engine. */
export async function endAbandonedConnects(db: Database, claimant: Claimant): Promise<void> {
  const wasDisconnected = exists(db.select().from(credentials).where(eq(credentials.accountId, accounts.id)));
  await db
    .update(accounts)
    .set({
      ...handedTo(null),
      status: sql`case when ${wasDisconnected} then 'disconnected' else 'failed' end`,
      failureReason: sql`case when not ${wasDisconnected} then 'timeout' end`,
    })
    .where(
      and(
        eq(accounts.status, 'connecting'),
        isOrphan(db, claimant),
        lt(accounts.createdAt, sql`now() - interval '10 s'`),
      ),
    );
}

/** Those of `ids` that some engine runs, or should. */
export async function stillGuarded(db: Database, ids: string[]): Promise<Set<string>> {
  const found = await db
    .select({ id: accounts.id })
    .from(accounts)
    .where(and(inArray(accounts.id, ids), inArray(accounts.status, ['connecting', 'connected'])));
  return new Set(found.map(({ id }) => id));
}
