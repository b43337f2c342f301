import { planInputSchema, type ExitPlan } from '../../../../domain/plans/schema';
import { ApiError } from '../../../../src/services/apiError';
import { fakeId, minutesFromNow } from '../fixtures';
import { checked, pageFrom, type Routes } from '../routing';
import type { World } from '../world';
import { symbolNamed } from './symbols';

export function planRoutes({ state, account, savePlan }: World): Routes {
  function planWithId(id: string): ExitPlan {
    const found = state.plans.find((plan) => plan.id === id);
    if (!found) throw new ApiError(404, 'not_found');
    return found;
  }

  function planFrom(body: unknown, id: string, createdAt: string): ExitPlan {
    const input = checked(planInputSchema, body);
    const position = account(input.accountId).positions.find((open) => open.id === input.positionId);
    if (input.positionId && !position)
      throw new ApiError(422, 'invalid_input', { positionId: 'unknown_position' });
    return {
      ...input,
      id,
      createdAt,
      status: position ? 'attached' : 'pending',
      pipSize: input.pipSize ?? symbolNamed(input.symbol).pipSize,
      levels: input.levels.map((level, order) => ({
        ...level,
        id: fakeId(),
        planId: id,
        order,
        filled: false,
        price: null,
      })),
      entryPrice: position?.openPrice ?? null,
      volume: position?.volume ?? null,
      breakEvenActive: false,
    };
  }

  return {
    'GET /plans'({ query }) {
      const wanted = ({ accountId, status }: ExitPlan) =>
        accountId === (query.accountId ?? accountId) && status === (query.status ?? status);
      return pageFrom(state.plans.filter(wanted), query);
    },
    'POST /plans': ({ body }) => savePlan(planFrom(body, fakeId(), minutesFromNow(0))),
    'PUT /plans/:id': ({ body }, id) => savePlan(planFrom(body, id, planWithId(id).createdAt)),
    'DELETE /plans/:id': (_call, id) => savePlan({ ...planWithId(id), status: 'cancelled' }),
  };
}
