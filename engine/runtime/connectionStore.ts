import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { DatabaseError } from 'pg';
import type { Database } from '../../db/client';
import { DISCONNECTED, handedTo } from '../../db/fleet';
import { accounts, credentials, ONE_TRADER_INDEX } from '../../db/schema/accounts';
import { brokerServers } from '../../db/schema/fleet';
import type { ConnectFailure } from '../../domain/account';
import { ClaimLost, isClaim, isOursOrOrphan, mayRunOn, type Claim, type Claimant } from '../fleet/claims';
import type { SealedCredential } from './keyring';

/** How an account's status and password are stored as it connects, fails and disconnects. */

export async function findAccount(db: Database, accountId: string) {
  const [account] = await db
    .select({
      ...getTableColumns(accounts),
      credential: { keyId: credentials.keyId, sealedPassword: credentials.sealedPassword },
      isInCatalogue: sql<boolean>`${brokerServers.name} is not null`,
      serverClock: brokerServers.clock,
    })
    .from(accounts)
    .leftJoin(credentials, eq(credentials.accountId, accounts.id))
    .leftJoin(brokerServers, eq(brokerServers.name, accounts.server))
    .where(eq(accounts.id, accountId));
  return account;
}

export type StoredAccount = NonNullable<Awaited<ReturnType<typeof findAccount>>>;

/** Null if another engine has it. One that was connected stays so, and is resumed if we crash meanwhile. */
export async function claimToConnect(
  db: Database,
  claimant: Claimant,
  accountId: string,
): Promise<Claim | null> {
  const [claim] = await db
    .update(accounts)
    .set({
      ...handedTo(claimant.engineId),
      status: sql`case ${accounts.status} when 'connected' then 'connected' else 'connecting' end`,
      failureReason: null,
    })
    .where(and(eq(accounts.id, accountId), isOursOrOrphan(db, claimant), mayRunOn(db, claimant.engineId)))
    .returning({ accountId: accounts.id, epoch: accounts.epoch });
  return claim ?? null;
}

/**
 * Stores a password that has proved right. False if another connection can already trade this login: a unique
 * index decides that, so of two engines that ask at once exactly one is let in.
 */
export async function admit(
  db: Database,
  claim: Claim,
  credential: SealedCredential,
  canTrade: boolean,
): Promise<boolean> {
  try {
    await db.transaction(async (tx) => {
      const { rowCount } = await tx
        .update(accounts)
        .set({ status: 'connected', canTrade })
        .where(isClaim(claim));
      if (rowCount === 0) throw new ClaimLost();
      await tx
        .insert(credentials)
        .values({ accountId: claim.accountId, ...credential })
        .onConflictDoUpdate({ target: credentials.accountId, set: credential });
    });
    return true;
  } catch (error) {
    const { cause } = error as Error;
    if (cause instanceof DatabaseError && cause.constraint === ONE_TRADER_INDEX) return false;
    throw error;
  }
}

export async function markFailed(db: Database, claim: Claim, failureReason: ConnectFailure): Promise<void> {
  await db.transaction(async (tx) => {
    const { rowCount } = await tx
      .update(accounts)
      .set({ ...handedTo(null), status: 'failed', failureReason, canTrade: false })
      .where(isClaim(claim));
    if (rowCount === 1) await tx.delete(credentials).where(eq(credentials.accountId, claim.accountId));
  });
}

/** False if another engine has the account. */
export async function markDisconnected(
  db: Database,
  claimant: Claimant,
  accountId: string,
): Promise<boolean> {
  const { rowCount } = await db
    .update(accounts)
    .set(DISCONNECTED)
    .where(and(eq(accounts.id, accountId), isOursOrOrphan(db, claimant)));
  return rowCount === 1;
}
