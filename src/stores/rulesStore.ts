import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { RuleSet } from '../../domain/rules';

interface RulesState {
  /** Null for an account that is known to have none. */
  byAccount: Record<string, RuleSet | null>;
  put(accountId: string, rules: RuleSet | null): void;
}

export const createRulesStore = () =>
  createStore<RulesState>()((set, get) => ({
    byAccount: {},
    put(accountId, rules) {
      const { byAccount } = get();
      const known = byAccount[accountId];
      // Answers and socket messages can cross, and versions only ever rise.
      if ((rules?.version ?? 0) < (known?.version ?? 0)) return;
      set({ byAccount: { ...byAccount, [accountId]: replaceEqualDeep(known, rules) } });
    },
  }));
