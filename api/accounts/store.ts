import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { engineIsAlive } from '../../db/fleet';
import { accounts, credentials } from '../../db/schema/accounts';
import { engines } from '../../db/schema/fleet';
import { ApiError } from '../http/errors';

/** A user's accounts, oldest first, each with the address of the live engine that runs it. */
export const ownedAccounts = (db: Queryable, userId: string, condition?: SQL) =>
  db
    .select({ ...getTableColumns(accounts), engineUrl: engines.url, credentialRef: credentials.ref })
    .from(accounts)
    .leftJoin(engines, and(eq(engines.id, accounts.engineId), engineIsAlive))
    .leftJoin(credentials, eq(credentials.accountId, accounts.id))
    .where(and(eq(accounts.userId, userId), condition))
    .orderBy(accounts.createdAt, accounts.id);

export type OwnedAccount = Awaited<ReturnType<typeof ownedAccounts>>[number];

/** Another user's account is as absent as one that never was. */
export async function ownedAccount(db: Queryable, userId: string, accountId: string): Promise<OwnedAccount> {
  const [account] = await ownedAccounts(db, userId, eq(accounts.id, accountId));
  if (!account) throw new ApiError('not_found');
  return account;
}

/** A condition on `accounts`, for a list that covers one of the user's accounts or all of them. */
export async function accountScope(db: Queryable, userId: string, accountId: string | null): Promise<SQL> {
  if (accountId === null) return eq(accounts.userId, userId);
  return eq(accounts.id, (await ownedAccount(db, userId, accountId)).id);
}
