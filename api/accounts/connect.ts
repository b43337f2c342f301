import { and, eq, ne, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { engineWithRoom } from '../../db/fleet';
import { accounts } from '../../db/schema/accounts';
import { users } from '../../db/schema/users';
import type { Account, connectSchema } from '../../domain/account';
import type { ApiContext } from '../context';
import { ApiError } from '../http/errors';
import { notifyAccountChanged } from '../notices';
import { catalogueSpelling } from '../servers';
import { ownedAccount, ownedAccounts, type OwnedAccount } from './store';
import { toAccount } from './view';

type ConnectRequest = z.output<typeof connectSchema>;

/** The engine gives a login 60 s, and its own verdict should be the one that the trader sees. */
const CONNECT_DEADLINE_MS = 63_000;

const loginKey = (userId: string, { server, login }: { server: string; login: string }) =>
  `${userId} ${server} ${login}`;

async function countAttempt({ limits }: ApiContext, userId: string, key: string): Promise<void> {
  await limits.connectsByUser.count(userId);
  await limits.connectsByLogin.count(key);
}

/** A login that failed or was disconnected keeps its row, and with it its rules, history and locks. */
function placeAccount({ db, settings }: ApiContext, userId: string, request: ConnectRequest) {
  const { server, login, label, kind, startBalance } = request;
  return db.transaction(async (tx) => {
    // One at a time for a user, so that two requests neither pass the limit nor make two rows.
    await tx.select({ id: users.id }).from(users).where(eq(users.id, userId)).for('no key update');

    const sameLogin = and(sql`lower(${accounts.server}) = lower(${server})`, eq(accounts.login, login));
    const [earlier] = await ownedAccounts(tx, userId, and(sameLogin, ne(accounts.status, 'connected')));
    const id = earlier?.id ?? crypto.randomUUID();
    if (earlier) {
      const wasGuarded = earlier.currency !== null;
      await tx
        .update(accounts)
        .set({
          server,
          label,
          kind,
          startBalance: startBalance ?? (wasGuarded ? earlier.startBalance : null),
        })
        .where(eq(accounts.id, id));
    } else {
      const count = await tx.$count(accounts, eq(accounts.userId, userId));
      if (count >= settings.maxAccountsPerUser) throw new ApiError('too_many_accounts');
      await tx
        .insert(accounts)
        .values({ id, userId, server, login, label, kind, startBalance, status: 'connecting' });
    }
    return { account: await ownedAccount(tx, userId, id), isNew: !earlier };
  });
}

async function logIn(context: ApiContext, account: OwnedAccount, password?: string): Promise<Account> {
  const { db, engines, limits } = context;
  const engineUrl = account.engineUrl ?? (await engineWithRoom(db, account.userId, account.server))?.url;
  if (!engineUrl) throw new ApiError('fleet_full');

  const live = await engines.call(
    { ...account, engineUrl },
    (engine, ref) => engine.connect.mutate({ ...ref, password }),
    CONNECT_DEADLINE_MS,
  );
  await limits.connectsByLogin.clear(loginKey(account.userId, account));
  return toAccount(await ownedAccount(db, account.userId, account.id), live);
}

export async function connectAccount(
  context: ApiContext,
  userId: string,
  typed: ConnectRequest,
): Promise<Account> {
  const { db } = context;
  const request = { ...typed, server: await catalogueSpelling(db, typed.server) };
  await countAttempt(context, userId, loginKey(userId, request));

  const { account, isNew } = await placeAccount(context, userId, request);
  try {
    return await logIn(context, account, request.password);
  } catch (error) {
    // An engine marks a login that it tried as failed. One that no engine took leaves nothing behind.
    const untouched = and(
      eq(accounts.id, account.id),
      eq(accounts.status, 'connecting'),
      eq(accounts.epoch, 0),
    );
    if (isNew) await db.delete(accounts).where(untouched);
    throw error;
  } finally {
    await notifyAccountChanged(db, account);
  }
}

export async function reconnectAccount(
  context: ApiContext,
  account: OwnedAccount,
  password?: string,
): Promise<Account> {
  await countAttempt(context, account.userId, loginKey(account.userId, account));
  try {
    return await logIn(context, account, password);
  } finally {
    await notifyAccountChanged(context.db, account);
  }
}
