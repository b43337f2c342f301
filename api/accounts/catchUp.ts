import type { ApiContext } from '../context';
import { ownedAccount } from './store';

const LONGEST_WAIT_MS = 500;

/**
 * An order leaves before its records are stored. An engine gives its view only once they are, so a list of one
 * account that waits for this holds every close that the trader has already seen at the broker.
 */
export async function catchUpWith(
  { db, engines }: ApiContext,
  userId: string,
  accountId: string | null,
): Promise<void> {
  if (accountId === null) return;
  const account = await ownedAccount(db, userId, accountId);
  await engines.call(account, (engine, ref) => engine.live.query(ref), LONGEST_WAIT_MS).catch(() => null);
}
