import type { Page } from '../../domain/envelopes';
import type { ExitPlan, PlanInput } from '../../domain/plans/schema';
import type { Stores } from '../stores';
import type { Http } from './http';

type PlanQuery = { accountId: string; status?: ExitPlan['status']; cursor?: string | null };

export function createPlanService(http: Http, stores: Stores) {
  async function keep(request: Promise<ExitPlan>): Promise<ExitPlan> {
    const askedAt = Date.now();
    const plan = await request;
    stores.plans.getState().put(plan, askedAt);
    return plan;
  }

  return {
    list: (query: PlanQuery, signal?: AbortSignal) => http.get<Page<ExitPlan>>('/plans', query, { signal }),
    create: (input: PlanInput) => keep(http.post('/plans', input)),
    update: (planId: string, input: PlanInput) => keep(http.put(`/plans/${planId}`, input)),
    cancel: (planId: string) => keep(http.delete(`/plans/${planId}`)),
  };
}
