import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand';
import type { ExitPlan } from '../../domain/plans/schema';

interface PlansState {
  /** The plans of the last snapshot, and every plan heard of since, whatever became of it. */
  byAccount: Record<string, ExitPlan[]>;
  /** When the socket last spoke of each plan. */
  streamedAt: Record<string, number>;
  /** Takes the answer to a request sent at `askedAt`, unless the socket has overtaken it. */
  put(plan: ExitPlan, askedAt: number): void;
  putStreamed(plan: ExitPlan): void;
  putSnapshot(accountId: string, plans: ExitPlan[]): void;
}

const newestFirst = (a: ExitPlan, b: ExitPlan) => b.createdAt.localeCompare(a.createdAt);

export const createPlansStore = () =>
  createStore<PlansState>()((set, get) => {
    function replaceAll(accountId: string, plans: ExitPlan[]) {
      const { byAccount } = get();
      const sorted = [...plans].sort(newestFirst);
      set({ byAccount: { ...byAccount, [accountId]: replaceEqualDeep(byAccount[accountId], sorted) } });
    }

    function replaceOne(plan: ExitPlan) {
      const others = get().byAccount[plan.accountId]?.filter(({ id }) => id !== plan.id) ?? [];
      replaceAll(plan.accountId, [plan, ...others]);
    }

    return {
      byAccount: {},
      streamedAt: {},
      putSnapshot: replaceAll,
      put(plan, askedAt) {
        if ((get().streamedAt[plan.id] ?? 0) <= askedAt) replaceOne(plan);
      },
      putStreamed(plan) {
        set({ streamedAt: { ...get().streamedAt, [plan.id]: Date.now() } });
        replaceOne(plan);
      },
    };
  });
