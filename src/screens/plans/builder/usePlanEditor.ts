import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch, type FieldPath } from 'react-hook-form';
import { dec } from '../../../../domain/decimal';
import { priceInput } from '../../../../domain/fields';
import { isOpenPlan, LEVEL_KINDS, type ExitPlan, type LevelKind } from '../../../../domain/plans/schema';
import type { FieldProblems } from '../../../../domain/problems';
import { useAccount, usePlans, useServices } from '../../../hooks/data';
import { useSavePlan } from '../../../hooks/plans/useSavePlan';
import { byFormField, readPlanForm, tradeOf, type PlanForm } from './planForm';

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
  const position = useAccount(accountId, ({ positions }) => positions.find(({ id }) => id === positionId));
  const values = position ? { ...typed, ...tradeOf(position) } : typed;
  const otherPlans = usePlans(accountId).filter((other) => isOpenPlan(other) && other.id !== plan?.id);
  const symbol = useSymbolDetail(accountId, values.symbol);
  const pipSize =
    priceInput.safeParse(values.pipSize).data ?? symbol.data?.pipSize ?? position?.pipSize ?? null;
  const prices =
    position && pipSize
      ? {
          entry: dec(attached?.entryPrice ?? position.openPrice),
          current: dec(position.currentPrice),
          pipSize,
        }
      : null;

  const { levels, input, ...read } = readPlanForm(values, { accountId, attached, prices });
  const refused = refusal?.of === JSON.stringify(values) ? refusal : undefined;
  const problems = { ...refused?.problems, ...read.problems };
  if (positionId !== null && !position) problems.positionId = 'unknown_position';

  /** Answers what stood in the way, or null once the plan is saved. */
  async function save(): Promise<FieldProblems | null> {
    setSubmitted(true);
    setRefusal(undefined);
    let found = problems;
    if (input) {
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
    ...{ edited, attached, otherPlans, positionId, position, symbol, pipSize, prices },
    isFilled: (kind: LevelKind, row: number) =>
      levels.some((level) => level.filled && level.kind === kind && level.row === row),
    busy: saving.busy,
    failure: refused?.message,
    disabledReason: saving.disabledReason,
    disabled: saving.disabledReason !== undefined,
  };
}

export type PlanEditor = ReturnType<typeof usePlanEditor>;
