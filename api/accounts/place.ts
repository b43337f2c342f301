import { and, eq, type SQL } from 'drizzle-orm';
import type { z } from 'zod';
import type { Database, Transaction } from '../../db/client';
import { accounts } from '../../db/schema/accounts';
import { users } from '../../db/schema/users';
import type { connectSchema } from '../../domain/account';
import type { ApiContext } from '../context';
import { ApiError } from '../http/errors';
import { currentRules } from '../rules';
import { ownedAccount, ownedAccounts, type OwnedAccount } from './store';

export type ConnectRequest = z.output<typeof connectSchema>;

/** It never got as far as the broker's account, so it has no rules, locks or history. */
const isMereAttempt = (account: OwnedAccount) => account.status === 'failed' && account.currency === null;

/** Another request for the same login is still at work on it, and may yet delete it. */
const isInOtherHands = ({ currency, status, failureReason }: OwnedAccount) =>
  currency === null && (status === 'connecting' || failureReason === 'already_connected');

function rowToReuse(owned: OwnedAccount[], { server, login, label }: ConnectRequest) {
  const onServer = (account: OwnedAccount) => account.server.toLowerCase() === server.toLowerCase();
  const attempts = owned.filter(isMereAttempt);
  return (
    // The same account comes back with its locks, so connecting it anew is no way round them.
    owned.find((account) => account.status !== 'connected' && onServer(account) && account.login === login) ??
    // The server was mistyped, or else the login.
    attempts.find((account) => account.login === login) ??
    attempts.find((account) => onServer(account) && account.label === label)
  );
}

/** One at a time for a user, so that two requests neither pass the limit nor make two rows. */
const takeUsersTurn = (tx: Transaction, userId: string) =>
  tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');

/** In the user's turn too, or the row could go while another request is taking it over. */
export const unplaceAccount = (db: Database, userId: string, which: SQL | undefined) =>
  db.transaction(async (tx) => {
    await takeUsersTurn(tx, userId);
    await tx.delete(accounts).where(and(eq(accounts.userId, userId), which));
  });

/** Finds or makes the row that a connect request is about. */
export function placeAccount({ db, settings }: ApiContext, userId: string, request: ConnectRequest) {
  const { server, login, label, kind, startBalance } = request;
  const fresh = {
    server,
    login,
    label,
    kind,
    startBalance,
    status: 'connecting',
    failureReason: null,
  } as const;

  return db.transaction(async (tx) => {
    await takeUsersTurn(tx, userId);
    const owned = await ownedAccounts(tx, userId);
    const earlier = rowToReuse(owned, request);
    const id = earlier?.id ?? crypto.randomUUID();

    if (earlier) {
      // The floors hang on the starting balance, so a new one would be a way round commit mode.
      const isCommitted = (await currentRules(tx, id))?.commitMode && earlier.startBalance !== null;
      const kept = { server, label, kind, ...(startBalance !== null && !isCommitted && { startBalance }) };
      await tx
        .update(accounts)
        .set(isMereAttempt(earlier) ? fresh : kept)
        .where(eq(accounts.id, id));
    } else if (owned.length < settings.maxAccountsPerUser) {
      await tx.insert(accounts).values({ id, userId, ...fresh });
    } else {
      throw new ApiError('too_many_accounts');
    }
    return {
      account: await ownedAccount(tx, userId, id),
      isNew: !earlier,
      isShared: earlier !== undefined && isInOtherHands(earlier),
    };
  });
}
