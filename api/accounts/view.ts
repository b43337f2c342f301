import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/client';
import { accountStates } from '../../db/schema/accounts';
import type { Account, AccountLive, BlindReason } from '../../domain/account';
import type { ApiContext } from '../context';
import type { OwnedAccount } from './store';

/** An engine that takes longer than this over a read is not guarding tick by tick either. */
const READ_DEADLINE_MS = 2_000;

const NOTHING_KNOWN: AccountLive = {
  currency: null,
  startBalance: null,
  firstDeposit: null,
  balance: null,
  equity: null,
  protection: 'blind',
  protectionReason: null,
  lockState: 'active',
  pauseUntil: null,
  locks: [],
  lastTickAt: null,
  rulesVersion: null,
  day: null,
  lossLimits: [],
  floors: { daily: null, overall: null, closeAt: null },
  peak: null,
  targetBalance: null,
  daysTraded: null,
  positions: [],
  pendingOrders: 0,
};

function blindReasonOf({ status }: OwnedAccount, last: AccountLive): BlindReason {
  if (status === 'connected') return 'no_engine';
  if (status === 'connecting') return 'connecting';
  return status === 'failed' && last.protectionReason === 'password_changed'
    ? 'password_changed'
    : 'not_connected';
}

/** The last known view, for when no engine vouches for it. Only its locks move on, as their ends pass. */
export function blinded(account: OwnedAccount, last: AccountLive): AccountLive {
  const locks = last.locks.filter(({ until }) => until === null || Date.parse(until) > Date.now());
  const [strongest] = locks;
  return {
    ...last,
    protection: 'blind',
    protectionReason: blindReasonOf(account, last),
    locks,
    lockState: strongest ? `paused_${strongest.kind}` : 'active',
    pauseUntil: strongest?.until ?? null,
  };
}

export async function storedView(db: Queryable, account: OwnedAccount): Promise<AccountLive> {
  const [stored] = await db
    .select({ live: accountStates.live })
    .from(accountStates)
    .where(eq(accountStates.accountId, account.id));
  return blinded(account, stored?.live ?? NOTHING_KNOWN);
}

export function toAccount(account: OwnedAccount, live: AccountLive): Account {
  return {
    ...live,
    id: account.id,
    userId: account.userId,
    label: account.label,
    server: account.server,
    login: account.login,
    credentialRef: account.credentialRef,
    kind: account.kind,
    status: account.status,
    failureReason: account.failureReason,
    historyImport: account.historyImport,
    createdAt: account.createdAt.toISOString(),
    currency: live.currency ?? account.currency,
    startBalance: live.startBalance ?? account.startBalance,
  };
}

export async function currentAccount({ db, engines }: ApiContext, account: OwnedAccount): Promise<Account> {
  const live = await engines
    .call(account, (engine, ref) => engine.live.query(ref), READ_DEADLINE_MS)
    .catch(() => storedView(db, account));
  return toAccount(account, live);
}
