import type { Queryable } from '../../db/client';
import type { AccountLive } from '../../domain/account';
import { isOpenPlan } from '../../domain/plans/schema';
import type { AccountUpdate, ServerMessage } from '../../domain/socket';
import type { OwnedAccount } from '../accounts/store';
import { toAccount } from '../accounts/view';
import { openPlans } from '../plans';
import { currentRules } from '../rules';

export type Snapshot = Extract<ServerMessage, { type: 'snapshot' }>;

export async function readSnapshot(
  db: Queryable,
  account: OwnedAccount,
  live: AccountLive,
): Promise<Snapshot> {
  const [rules, plans] = await Promise.all([currentRules(db, account.id), openPlans(db, account.id)]);
  return { type: 'snapshot', accountId: account.id, account: toAccount(account, live), rules, plans };
}

/** Keeps a snapshot current, so that a client who joins later starts exactly where the others are. */
export function updated(snapshot: Snapshot, update: AccountUpdate): Snapshot {
  const { account, plans } = snapshot;
  switch (update.type) {
    case 'live':
      return { ...snapshot, account: { ...account, ...update.live } };
    case 'import':
      return { ...snapshot, account: { ...account, historyImport: update.historyImport } };
    case 'rules':
      return { ...snapshot, rules: update.rules };
    case 'plan': {
      const open = [update.plan, ...plans.filter(({ id }) => id !== update.plan.id)].filter(isOpenPlan);
      return { ...snapshot, plans: open.sort((a, b) => b.createdAt.localeCompare(a.createdAt)) };
    }
    default:
      return snapshot;
  }
}
