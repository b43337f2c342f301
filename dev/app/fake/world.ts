import { accountLiveSchema, type Account, type AccountLive } from '../../../domain/account';
import type { User } from '../../../domain/auth';
import type { RiskEvent } from '../../../domain/events/catalogue';
import type { ExitPlan } from '../../../domain/plans/schema';
import type { RuleSet } from '../../../domain/rules';
import type { ServerMessage } from '../../../domain/socket';
import { ApiError } from '../../../src/services/apiError';
import { createEmitter } from './emitter';
import { FAKE_LOGIN, fakeAccount, fakeEvent, fakeRules, fakeUser, type EventDraft } from './fixtures';

export interface FakeState {
  user: User;
  password: string;
  accounts: Account[];
  /** The current rule set of each account that has one. */
  rules: RuleSet[];
  plans: ExitPlan[];
  /** Newest first. */
  events: RiskEvent[];
}

/** What the fake server knows, and the changes to it that a real one would publish. */
export function createWorld({ accounts = [fakeAccount()], ...given }: Partial<FakeState>) {
  const state: FakeState = {
    user: fakeUser(),
    password: FAKE_LOGIN.password,
    accounts,
    rules: accounts.filter((account) => account.rulesVersion).map(({ id }) => fakeRules({ accountId: id })),
    plans: [],
    events: [],
    ...given,
  };

  const findAccount = (id: unknown) => state.accounts.find((account) => account.id === id);
  const rulesOf = (id: string) => state.rules.find(({ accountId }) => accountId === id) ?? null;

  function account(id: unknown): Account {
    const found = findAccount(id);
    if (!found) throw new ApiError(404, 'not_found');
    return found;
  }

  const snapshotOf = (accountId: string): ServerMessage => ({
    type: 'snapshot',
    accountId,
    account: account(accountId),
    rules: rulesOf(accountId),
    plans: state.plans.filter(
      (plan) => plan.accountId === accountId && ['pending', 'attached'].includes(plan.status),
    ),
  });

  const socket = createEmitter((message) =>
    'subscribe' in message && findAccount(message.subscribe) ? snapshotOf(message.subscribe) : undefined,
  );

  return {
    state,
    socket,
    account,
    rulesOf,

    /** Changes what the engine works out, as a tick or a command would. */
    tick(accountId: string, changes: Partial<AccountLive>): Account {
      const changed = Object.assign(account(accountId), changes);
      socket.emit({ type: 'live', accountId, live: accountLiveSchema.parse(changed) });
      return changed;
    },

    changeAccount(accountId: string, changes: Partial<Account>): Account {
      const changed = Object.assign(account(accountId), changes);
      socket.emit(snapshotOf(accountId));
      return changed;
    },

    setAccounts(next: Account[]) {
      state.accounts = next;
      socket.emit({ type: 'accounts_changed' });
    },

    /** Writes the next version, as a save from any client would. */
    saveRules(accountId: string, changes: Partial<RuleSet>): RuleSet {
      const before = rulesOf(accountId);
      const rules = fakeRules({ ...before, ...changes, accountId, version: (before?.version ?? 0) + 1 });
      state.rules = [...state.rules.filter((other) => other !== before), rules];
      socket.emit({ type: 'rules', accountId, rules });
      return rules;
    },

    savePlan(plan: ExitPlan): ExitPlan {
      state.plans = [plan, ...state.plans.filter(({ id }) => id !== plan.id)];
      socket.emit({ type: 'plan', accountId: plan.accountId, plan });
      return plan;
    },

    raise(draft: EventDraft) {
      const event = fakeEvent(draft);
      state.events = [event, ...state.events];
      socket.emit({ type: 'event', accountId: event.accountId, event });
    },
  };
}

export type World = ReturnType<typeof createWorld>;
