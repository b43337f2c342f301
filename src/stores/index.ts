import { createAccountsStore } from './accountsStore';
import { createConnectionStore } from './connectionStore';
import { createPlansStore } from './plansStore';
import { createRulesStore } from './rulesStore';
import { createSessionStore } from './sessionStore';

export { canEdit, staleReasonOf, type ReadFailure, type StaleReason } from './connectionStore';

const only = <Value>(ids: string[] | null, byAccount: Record<string, Value>) => ({
  byAccount: Object.fromEntries(Object.entries(byAccount).filter(([id]) => ids?.includes(id))),
});

export function createStores() {
  const stores = {
    session: createSessionStore(),
    connection: createConnectionStore(),
    accounts: createAccountsStore(),
    rules: createRulesStore(),
    plans: createPlansStore(),
  };
  // A deleted account takes its rules and plans with it, out of the offline cache too.
  stores.accounts.subscribe(({ ids }, before) => {
    if (ids === before.ids) return;
    stores.rules.setState(({ byAccount }) => only(ids, byAccount));
    stores.plans.setState(({ byAccount }) => only(ids, byAccount));
  });
  return stores;
}

export type Stores = ReturnType<typeof createStores>;

export function resetStores({ session, connection, accounts, rules, plans }: Stores): void {
  session.setState(session.getInitialState());
  connection.setState(({ hasNetwork }) => ({ ...connection.getInitialState(), hasNetwork }));
  accounts.setState(accounts.getInitialState());
  rules.setState(rules.getInitialState());
  plans.setState(plans.getInitialState());
}
