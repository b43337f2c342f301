import { dec } from '../../../domain/decimal';
import { isSameLevel } from '../../../domain/plans/levels';
import { priceProblems } from '../../../domain/plans/priceProblems';
import { MAX_OPEN_PLANS, type ExitLevel, type ExitPlan, type PlanDraft } from '../../../domain/plans/schema';
import type { FieldProblems } from '../../../domain/problems';
import { refuse, type Refusal } from '../../../domain/refusal';
import type { BrokerSymbol } from '../../broker';
import { justOpened } from '../account/lateNews';
import type { PlanMemory } from '../memory';
import { iso, type GuardState } from '../state';
import type { Plans } from './plans';
import { recordPlan } from './runningPlan';

interface PlanSave {
  type: 'create_plan' | 'edit_plan';
  planId: string;
  draft: PlanDraft;
  symbol: BrokerSymbol;
}

const invalid = (fields: FieldProblems) => refuse('invalid_input', { fields });

const openPlan = ({ memory }: GuardState, planId: string) =>
  memory.plans.find(({ plan }) => plan.id === planId);

/** For each level of the draft, the fired level that it stands for. Null if a fired level is missing. */
function matchFiredLevels(
  stored: PlanMemory | undefined,
  draft: PlanDraft,
): (ExitLevel | undefined)[] | null {
  const unmatched = new Set(
    stored?.plan.levels.filter((level) => stored.progress?.reachedLevels.includes(level.id)),
  );
  const matches = draft.levels.map((level) => {
    const match = [...unmatched].find((fired) => isSameLevel(fired, level));
    if (match) unmatched.delete(match);
    return match;
  });
  return unmatched.size === 0 ? matches : null;
}

export function savePlan(
  state: GuardState,
  plans: Plans,
  { type, planId, draft, symbol }: PlanSave,
): Refusal | null {
  const earlier = openPlan(state, planId);
  if (type === 'edit_plan' && !earlier) return refuse('plan_finished');
  if (!earlier && state.memory.plans.length >= MAX_OPEN_PLANS) return refuse('too_many_plans');

  const attached = earlier?.progress ? earlier.plan : null;
  const positionId = draft.positionId ?? attached?.positionId ?? null;
  const holding = positionId === null ? undefined : state.book.holdingWithId(positionId);
  if (positionId !== null) {
    if (state.blind) return refuse('broker_unavailable');
    if (!holding) return invalid({ positionId: 'unknown_position' });
    const fits = holding.position.symbol === symbol.name && holding.side === draft.side;
    const isItsOwn = plans.on(holding)?.plan.id === planId;
    if (!fits || (attached && !isItsOwn)) return invalid({ positionId: 'position_mismatch' });
    if (plans.on(holding) && !isItsOwn) return invalid({ positionId: 'position_has_plan' });
  }

  const fired = matchFiredLevels(earlier, draft);
  if (!fired) return invalid({ levels: 'filled_level_changed' });
  const pipSize = draft.pipSize ?? symbol.pipSize;
  const prices = holding && {
    entry: dec(attached?.entryPrice ?? holding.position.openPrice),
    current: holding.price,
    pipSize,
  };
  const problems = priceProblems(draft, prices ?? null, (_, index) => fired[index] !== undefined);
  if (Object.keys(problems).length > 0) return invalid(problems);

  const plan: ExitPlan = {
    id: planId,
    accountId: state.accountId,
    status: 'pending',
    entryPrice: null,
    volume: null,
    breakEvenActive: false,
    createdAt: iso(state.now),
    ...earlier?.plan,
    ...draft,
    symbol: symbol.name,
    positionId,
    pipSize,
    levels: draft.levels.map((level, order) => ({
      ...(fired[order] ?? { ...level, id: state.newId(), planId, filled: false, price: null }),
      order,
    })),
  };
  const stored: PlanMemory = {
    plan,
    passedOver: attached
      ? []
      : [...Object.keys(state.memory.positions), ...justOpened(state.deals, state.now)],
    notBefore: state.isHistoryCurrent ? null : state.now,
    progress: earlier?.progress ?? null,
  };
  if (earlier) state.memory.plans = state.memory.plans.map((other) => (other === earlier ? stored : other));
  else state.memory.plans.push(stored);

  if (stored.progress) {
    stored.progress.changedAt = state.now;
    if (plan.trailDistancePips === null) stored.progress.trailStop = null;
    plans.run(stored);
  } else if (holding) {
    plans.attach(stored, holding);
  }
  recordPlan(state, plan);
  return null;
}

export function cancelPlan(state: GuardState, plans: Plans, planId: string): Refusal | null {
  const stored = openPlan(state, planId);
  if (!stored) return refuse('plan_finished');
  plans.finish(stored, 'cancelled');
  return null;
}
