import { useMemo } from 'react';
import { isOpenPlan, type ExitPlan } from '../../../domain/plans/schema';
import { useIsAccountLive, usePagedQuery, usePlans, useServices, useSocketMessage } from '../data';

/** A plan never reopens, so whoever says that it has ended is right. On open plans, a live socket is. */
function merge(streamed: ExitPlan[], listed: ExitPlan[], live: boolean): ExitPlan[] {
  const weakestFirst = [...(live ? [] : listed), ...streamed, ...listed.filter((plan) => !isOpenPlan(plan))];
  const byId = new Map(weakestFirst.map((plan) => [plan.id, plan]));
  return [...byId.values()].sort((a, b) => b.createdAt.localeCompare(a.createdAt));
}

/** Open and past plans, newest first. The socket brings the open ones, and the API the rest, a page at a time. */
export function useAccountPlans(accountId: string) {
  const { plans } = useServices();
  const streamed = usePlans(accountId);
  const live = useIsAccountLive(accountId);
  const { items, ...pages } = usePagedQuery({
    queryKey: ['plans', accountId],
    readPage: (cursor, signal) => plans.list({ accountId, cursor }, signal),
    keepOffline: true,
  });
  // A snapshot leaves out the plans that have ended since the list was read.
  useSocketMessage('snapshot', (snapshot) => {
    if (snapshot.accountId === accountId) void pages.refetch();
  });

  return {
    ...pages,
    plans: useMemo(() => merge(streamed, items ?? [], live), [streamed, items, live]),
    listed: items !== undefined,
  };
}
