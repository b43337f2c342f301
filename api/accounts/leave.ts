import { and, eq, ne } from 'drizzle-orm';
import { DISCONNECTED, engineWithRoom } from '../../db/fleet';
import { accounts } from '../../db/schema/accounts';
import type { ApiContext } from '../context';
import { ApiError } from '../http/errors';
import { notifyAccountChanged } from '../notices';
import type { OwnedAccount } from './store';

/** Leaving never depends on an engine. One that is away finds the newer epoch, or no row, and stops. */

const LEAVE_DEADLINE_MS = 5_000;

export async function disconnectAccount({ db, engines }: ApiContext, account: OwnedAccount): Promise<void> {
  // Any engine can drop the outstanding closes of an account whose own engine is gone.
  const engineUrl = account.engineUrl ?? (await engineWithRoom(db, account.userId));
  if (engineUrl) {
    await engines
      .call({ ...account, engineUrl }, (engine, ref) => engine.disconnect.mutate(ref), LEAVE_DEADLINE_MS)
      .catch((error: unknown) => {
        if (!(error instanceof ApiError && error.status === 503)) throw error;
      });
  }
  await db
    .update(accounts)
    .set(DISCONNECTED)
    .where(and(eq(accounts.id, account.id), ne(accounts.status, 'disconnected')));
  await notifyAccountChanged(db, account);
}

/** Follows the deletion of an account's row, which takes its credential and history with it. */
export async function stopDeletedAccount({ engines }: ApiContext, account: OwnedAccount): Promise<void> {
  await engines
    .call(account, (engine, ref) => engine.forget.mutate(ref), LEAVE_DEADLINE_MS)
    .catch(() => null);
}

export async function deleteAccount(context: ApiContext, account: OwnedAccount): Promise<void> {
  await context.db.delete(accounts).where(eq(accounts.id, account.id));
  await stopDeletedAccount(context, account);
  await notifyAccountChanged(context.db, account);
}
