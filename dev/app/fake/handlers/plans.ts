import type { Position } from '../../../../domain/account';
import { dec } from '../../../../domain/decimal';
import { levelPrice } from '../../../../domain/plans/levels';
import { priceProblems } from '../../../../domain/plans/priceProblems';
import { isOpenPlan, planInputSchema, type ExitPlan } from '../../../../domain/plans/schema';
import type { FieldProblems } from '../../../../domain/problems';
import { ApiError } from '../../../../src/services/apiError';
import { fakeId, minutesFromNow } from '../fixtures';
import { checked, pageFrom, type Routes } from '../routing';
import type { World } from '../world';
import { symbolNamed } from './symbols';

const invalid = (fields: FieldProblems) => new ApiError(422, 'invalid_input', fields);

/** The plan that an engine would make of this input, given the account's open positions. */
export function fakePlan(body: unknown, positions: Position[], earlier?: ExitPlan): ExitPlan {
  const input = checked(planInputSchema, body);
  const { id, createdAt, breakEvenActive } = earlier ?? {
    id: fakeId(),
    createdAt: minutesFromNow(0),
    breakEvenActive: false,
  };
  const symbol = symbolNamed(input.symbol);
  const pipSize = input.pipSize ?? symbol.pipSize;
  const position = positions.find((open) => open.id === input.positionId);
  if (input.positionId && !position) throw invalid({ positionId: 'unknown_position' });

  const prices = position && { entry: dec(position.openPrice), current: dec(position.currentPrice), pipSize };
  const levels = input.levels.map((level, order) => ({
    ...level,
    id: fakeId(),
    planId: id,
    order,
    filled:
      earlier?.levels.some((old) => old.filled && old.kind === level.kind && old.trigger === level.trigger) ??
      false,
    price: prices ? levelPrice(level, input.side, prices.entry, pipSize).toString() : null,
  }));
  const problems = priceProblems(input, prices ?? null, (_, index) => levels[index]?.filled ?? false);
  if (Object.keys(problems).length > 0) throw invalid(problems);

  return {
    ...input,
    ...{ id, createdAt, breakEvenActive, pipSize, levels },
    symbol: symbol.name,
    status: position ? 'attached' : 'pending',
    entryPrice: position?.openPrice ?? null,
    volume: earlier?.volume ?? position?.volume ?? null,
  };
}

export function planRoutes({ state, savePlan }: World): Routes {
  function openPlan(id: string): ExitPlan {
    const found = state.plans.find((plan) => plan.id === id);
    if (!found) throw new ApiError(404, 'not_found');
    if (!isOpenPlan(found)) throw new ApiError(409, 'plan_finished');
    return found;
  }

  function save(body: unknown, earlier?: ExitPlan): ExitPlan {
    const plan = fakePlan(
      body,
      state.accounts.flatMap(({ positions }) => positions),
      earlier,
    );
    const holdsItsPosition = (other: ExitPlan) =>
      other !== earlier && other.status === 'attached' && other.positionId === plan.positionId;
    if (state.plans.some(holdsItsPosition)) throw invalid({ positionId: 'position_has_plan' });
    return savePlan(plan);
  }

  return {
    'GET /plans'({ query }) {
      const wanted = ({ accountId, status }: ExitPlan) =>
        accountId === (query.accountId ?? accountId) && status === (query.status ?? status);
      return pageFrom(state.plans.filter(wanted), query);
    },
    'POST /plans': ({ body }) => save(body),
    'PUT /plans/:id': ({ body }, id) => save(body, openPlan(id)),
    'DELETE /plans/:id': (_call, id) => savePlan({ ...openPlan(id), status: 'cancelled' }),
  };
}
