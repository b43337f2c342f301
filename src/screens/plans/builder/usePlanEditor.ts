import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch, type FieldPath } from 'react-hook-form';
import type { Position } from '../../../../domain/account';
import { dec } from '../../../../domain/decimal';
import { priceInput } from '../../../../domain/fields';
import { isOpenPlan, LEVEL_KINDS, type ExitPlan, type LevelKind } from '../../../../domain/plans/schema';
import type { FieldProblems } from '../../../../domain/problems';
import { useAccount, usePlans, useServices } from '../../../hooks/data';
import { usePosition } from '../../../hooks/plans/usePosition';
import { useSavePlan } from '../../../hooks/plans/useSavePlan';
import { protectionOf } from '../../../utils/accountStanding';
import { byFormField, problemsAt, readPlanForm, tradeOf, type PlanForm } from './planForm';

export interface EditorStart {
  accountId: string;
  /** The plan being edited, as it stands now. */
  plan?: ExitPlan;
  defaultValues: PlanForm;
}

const typedFieldsOf = (values: PlanForm): FieldPath<PlanForm>[] => [
  'pipSize',
  ...LEVEL_KINDS.flatMap((kind) =>
    values[kind].flatMap((_, row) => [`${kind}.${row}.trigger`, `${kind}.${row}.closePct`] as const),
  ),
  'trailDistancePips',
  'trailActivationPips',
];

/** What no tick changes. */
const factsOf = ({ id, symbol, side, volume, openPrice, digits, pipSize }: Position) => ({
  id,
  symbol,
  side,
  volume,
  openPrice,
  digits,
  pipSize,
});
export type PositionFacts = ReturnType<typeof factsOf>;

function useSymbolDetail(accountId: string, name: string) {
  const { symbols } = useServices();
  return useQuery({
    queryKey: ['symbol', accountId, name],
    queryFn: ({ signal }) => symbols.detail(accountId, name, signal),
    enabled: name !== '',
  });
}

/**
 * The builder's form, and all that follows from it. Problems are worked out on every render rather than by a
 * resolver, since other fields and the moving price change them too.
 */
export function usePlanEditor({ accountId, plan, defaultValues }: EditorStart) {
  const form = useForm({ defaultValues });
  const typed = useWatch({ control: form.control }) as PlanForm;
  const saving = useSavePlan();
  const [submitted, setSubmitted] = useState(false);
  const [refusal, setRefusal] = useState<{ of: string; message: string; problems: FieldProblems }>();

  const edited = plan && isOpenPlan(plan) ? plan : undefined;
  const attached = edited?.status === 'attached' ? edited : undefined;
  const positionId = attached?.positionId ?? typed.positionId;
  const position = usePosition(accountId, positionId, factsOf);
  const values = position ? { ...typed, ...tradeOf(position) } : typed;
  const blind = useAccount(accountId, protectionOf) === 'blind';
  const otherPlans = usePlans(accountId).filter((other) => isOpenPlan(other) && other.id !== plan?.id);
  const symbol = useSymbolDetail(accountId, values.symbol);
  const pipSize =
    priceInput.safeParse(values.pipSize).data ?? symbol.data?.pipSize ?? position?.pipSize ?? null;
  const entry = position && dec(attached?.entryPrice ?? position.openPrice);

  const { levels, input, problems: asTyped } = readPlanForm(values, accountId, attached);
  const onPosition = usePosition(accountId, positionId, ({ currentPrice }) =>
    entry && pipSize
      ? problemsAt({ entry, current: dec(currentPrice), pipSize }, values.side, levels)
      : undefined,
  );
  const known: FieldProblems = { ...(onPosition ?? problemsAt(null, values.side, levels)), ...asTyped };
  if (positionId !== null && !position && !blind) known.positionId = 'unknown_position';
  const refused = refusal?.of === JSON.stringify(values) ? refusal : undefined;
  const problems = { ...refused?.problems, ...known };

  /** Answers what stood in the way, or null once the plan is saved. */
  async function save(): Promise<FieldProblems | null> {
    setSubmitted(true);
    setRefusal(undefined);
    let found = known;
    if (input && Object.keys(known).length === 0) {
      const result = await saving.run(input, edited?.id);
      if (result.ok) return null;
      found = byFormField(result.error.fieldCodes, levels);
      setRefusal({ of: JSON.stringify(values), message: result.message, problems: found });
    }
    const first = typedFieldsOf(values).find((name) => name in found);
    if (first && !found.positionId && !found.symbol) form.setFocus(first);
    return found;
  }

  return {
    ...{ accountId, form, values, levels, problems, submitted, save },
    ...{ edited, attached, otherPlans, positionId, position, symbol, pipSize, entry },
    isFilled: (kind: LevelKind, row: number) =>
      levels.some((level) => level.filled && level.kind === kind && level.row === row),
    busy: saving.busy,
    failure: refused?.message,
    disabledReason: saving.disabledReason,
    disabled: saving.disabledReason !== undefined,
  };
}

export type PlanEditor = ReturnType<typeof usePlanEditor>;
