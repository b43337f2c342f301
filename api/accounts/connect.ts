import { setTimeout as sleep } from 'node:timers/promises';
import { and, eq, ne } from 'drizzle-orm';
import { engineWithRoom } from '../../db/fleet';
import { accounts } from '../../db/schema/accounts';
import type { Account, AccountLive } from '../../domain/account';
import type { ApiContext } from '../context';
import { ApiError } from '../http/errors';
import { notifyAccountChanged } from '../notices';
import { catalogueSpelling } from '../servers';
import { placeAccount, unplaceAccount, type ConnectRequest } from './place';
import { ownedAccount, type OwnedAccount } from './store';
import { toAccount } from './view';

/** The engine gives a login 60 s, and its own verdict should be the one that the trader sees. */
const CONNECT_DEADLINE_MS = 63_000;

/** Connects that come together all pick the emptiest engine, which may fill up while another has room. */
const ENGINES_TRIED = 3;
const NEXT_ENGINE_MS = 250;

/** A refused login leaves a failed account, to retry. One that no engine took, or a duplicate, leaves nothing. */
const leavesNothing = (error: unknown) =>
  error instanceof ApiError && error.code === 'already_connected'
    ? ne(accounts.status, 'connected')
    : and(eq(accounts.status, 'connecting'), eq(accounts.epoch, 0));

type Login = Pick<OwnedAccount, 'userId' | 'server' | 'login'>;

const limitKeyOf = ({ userId, server, login }: Login) => `${userId} ${server} ${login}`;

async function countAttempt({ limits }: ApiContext, login: Login): Promise<void> {
  await limits.connectsByUser.count(login.userId);
  await limits.connectsByLogin.count(limitKeyOf(login));
}

async function askAnEngine(
  { db, engines }: ApiContext,
  account: OwnedAccount,
  password?: string,
): Promise<AccountLive> {
  for (let tried = 1; ; tried++) {
    const engineUrl = account.engineUrl ?? (await engineWithRoom(db, account.userId, account.server));
    if (!engineUrl) throw new ApiError('fleet_full');
    try {
      return await engines.call(
        { ...account, engineUrl },
        (engine, ref) => engine.connect.mutate({ ...ref, password }),
        CONNECT_DEADLINE_MS,
      );
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'fleet_full') || tried === ENGINES_TRIED) throw error;
      await sleep(NEXT_ENGINE_MS);
    }
  }
}

async function logIn(context: ApiContext, account: OwnedAccount, password?: string): Promise<Account> {
  const live = await askAnEngine(context, account, password);
  await context.limits.connectsByLogin.clear(limitKeyOf(account));
  return toAccount(await ownedAccount(context.db, account.userId, account.id), live);
}

async function placeAndLogIn(context: ApiContext, userId: string, request: ConnectRequest): Promise<Account> {
  const { db } = context;
  const { account, isNew, isShared } = await placeAccount(context, userId, request);
  const itsRow = eq(accounts.id, account.id);
  try {
    return await logIn(context, account, request.password);
  } catch (error) {
    if (isNew) await unplaceAccount(db, userId, and(itsRow, leavesNothing(error)));
    // The request that made the row was refused and took it away. This one is owed a verdict of its own.
    if (isShared && (await db.$count(accounts, itsRow)) === 0)
      return await placeAndLogIn(context, userId, request);
    throw error;
  } finally {
    await notifyAccountChanged(db, account);
  }
}

export async function connectAccount(
  context: ApiContext,
  userId: string,
  typed: ConnectRequest,
): Promise<Account> {
  const request = { ...typed, server: await catalogueSpelling(context.db, typed.server) };
  await countAttempt(context, { ...request, userId });
  return placeAndLogIn(context, userId, request);
}

export async function reconnectAccount(
  context: ApiContext,
  account: OwnedAccount,
  password?: string,
): Promise<Account> {
  await countAttempt(context, account);
  try {
    return await logIn(context, account, password);
  } finally {
    await notifyAccountChanged(context.db, account);
  }
}
