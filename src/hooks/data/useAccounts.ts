import { replaceEqualDeep } from '@tanstack/react-query';
import { useRef } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Account } from '../../../domain/account';
import type { ExitPlan } from '../../../domain/plans/schema';
import type { RuleSet } from '../../../domain/rules';
import { useDataLayer } from '../../contexts/ServicesContext';
import { staleReasonOf } from '../../stores';
import { protectionOf } from '../../utils/accountStanding';

const NONE: never[] = [];

export const useAccountIds = (): string[] =>
  useStore(useDataLayer().stores.accounts, ({ ids }) => ids ?? NONE);

/** False until the list has come from the server or the offline cache. */
export const useAccountsLoaded = () => useStore(useDataLayer().stores.accounts, ({ ids }) => ids !== null);

/**
 * A slice of one account, or undefined if there is no such account. The component is redrawn only when
 * the slice changes; an object or array is compared by its members.
 */
export function useAccount<Slice>(
  id: string | undefined,
  select: (account: Account) => Slice,
): Slice | undefined {
  return useStore(
    useDataLayer().stores.accounts,
    useShallow(({ byId }) => {
      const account = id === undefined ? undefined : byId[id];
      return account && select(account);
    }),
  );
}

const summaryOf = ({ id, label, server, login, kind, status, currency }: Account) => ({
  id,
  label,
  server,
  login,
  kind,
  status,
  currency,
});
export type AccountSummary = ReturnType<typeof summaryOf>;

/** For pickers and lists of accounts, which no tick should redraw. */
export function useAccountSummaries(): AccountSummary[] {
  const last = useRef<AccountSummary[]>(NONE);
  return useStore(useDataLayer().stores.accounts, ({ byId }) => {
    last.current = replaceEqualDeep(last.current, Object.values(byId).map(summaryOf));
    return last.current;
  });
}

const useIsCurrent = () =>
  useStore(useDataLayer().stores.connection, (connection) => staleReasonOf(connection) === null);

/** Whether the account's figures are arriving right now. Otherwise its protection is unknown. */
export function useIsAccountLive(id: string): boolean {
  const streaming = useStore(useDataLayer().stores.accounts, ({ streamedAt }) => id in streamedAt);
  return useIsCurrent() && streaming;
}

/** Whether the app hears from the engine, and the engine from the broker. Otherwise figures are the last known. */
export function useIsAccountInSight(id: string): boolean {
  const blind = useAccount(id, protectionOf) === 'blind';
  return useIsAccountLive(id) && !blind;
}

/** How many accounts are protected, or null unless all of them are live. */
export function useProtectedCount(): number | null {
  const count = useStore(useDataLayer().stores.accounts, ({ byId, streamedAt }) => {
    const accounts = Object.values(byId);
    if (!accounts.every(({ id }) => id in streamedAt)) return null;
    return accounts.filter((account) => protectionOf(account) === 'protected').length;
  });
  return useIsCurrent() ? count : null;
}

/** Null if the account has no rules; undefined while that is not known. */
export const useRules = (accountId: string): RuleSet | null | undefined =>
  useStore(useDataLayer().stores.rules, ({ byAccount }) => byAccount[accountId]);

/** Newest first. Plans that ended while the app was watching are among them. */
export const usePlans = (accountId: string): ExitPlan[] =>
  useStore(useDataLayer().stores.plans, ({ byAccount }) => byAccount[accountId] ?? NONE);
