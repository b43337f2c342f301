import type { z } from 'zod';
import { sumOf } from '../../../../domain/decimal';
import { percentInput } from '../../../../domain/fields';
import type { Position } from '../../../../domain/account';
import type { Side } from '../../../../domain/market';
import { isSameLevel } from '../../../../domain/plans/levels';
import { priceProblems, type PlanPrices } from '../../../../domain/plans/priceProblems';
import {
  LEVEL_KINDS,
  levelInputSchema,
  planInputSchema,
  type ExitPlan,
  type LevelDraft,
  type LevelKind,
} from '../../../../domain/plans/schema';
import { problemCodeOf, type FieldProblems } from '../../../../domain/problems';
import type { Format } from '../../../utils/format';

type LevelRowValues = Omit<LevelDraft, 'kind'>;

/** Numbers are text, as typed. The levels of each kind are a list of their own. */
export interface PlanForm extends Record<LevelKind, LevelRowValues[]> {
  positionId: string | null;
  symbol: string;
  side: Side;
  pipSize: string;
  trailing: boolean;
  trailDistancePips: string;
  trailActivationPips: string;
}

/** A row that can be read. */
export interface FormLevel extends LevelDraft {
  /** Its place in the list of its kind. */
  row: number;
  /** The attached plan has it already, so if the price is past it, it has fired. */
  running: boolean;
  filled: boolean;
}

export const emptyRow = (triggerUnit: LevelDraft['triggerUnit'] = 'pips'): LevelRowValues => ({
  trigger: '',
  triggerUnit,
  closePct: '',
  breakEven: false,
});

export const tradeOf = ({ id, symbol, side }: Pick<Position, 'id' | 'symbol' | 'side'>) => ({
  positionId: id,
  symbol,
  side,
});

export const emptyForm = (): PlanForm => ({
  positionId: null,
  symbol: '',
  side: 'buy',
  pipSize: '',
  tp: [emptyRow()],
  sl: [emptyRow()],
  trailing: false,
  trailDistancePips: '',
  trailActivationPips: '',
});

export function formOf(plan: ExitPlan, { typed }: Format): PlanForm {
  const rowsOf = (kind: LevelKind) =>
    plan.levels
      .filter((level) => level.kind === kind)
      .map(({ trigger, triggerUnit, closePct, breakEven }) => ({
        trigger: typed(trigger),
        triggerUnit,
        closePct: typed(closePct),
        breakEven,
      }));
  return {
    positionId: plan.positionId,
    symbol: plan.symbol,
    side: plan.side,
    pipSize: typed(plan.pipSize),
    tp: rowsOf('tp'),
    sl: rowsOf('sl'),
    trailing: plan.trailDistancePips !== null,
    trailDistancePips: typed(plan.trailDistancePips),
    trailActivationPips: typed(plan.trailActivationPips),
  };
}

export const totalShareOf = (rows: LevelRowValues[]) =>
  sumOf(rows, ({ closePct }) => percentInput.safeParse(closePct).data ?? 0);

const isEmpty = ({ trigger, closePct, breakEven }: LevelRowValues) =>
  `${trigger}${closePct}`.trim() === '' && !breakEven;

const problemsIn = (error: z.ZodError | undefined, ...within: (string | number)[]): FieldProblems =>
  Object.fromEntries(
    error?.issues.map(({ path, message }) => [[...within, ...path].join('.'), problemCodeOf(message)]) ?? [],
  );

/** The schema and the server count the levels that were sent. The form counts its rows, empty ones too. */
export function byFormField(problems: Record<string, string>, sent: FormLevel[]): FieldProblems {
  const rowOf = (whole: string, index: string) => {
    const level = sent[Number(index)];
    return level ? `${level.kind}.${level.row}` : whole;
  };
  return Object.fromEntries(
    Object.entries(problems).map(([path, code]) => [
      path.replace(/^levels\.(\d+)/, rowOf),
      problemCodeOf(code),
    ]),
  );
}

export const problemsAt = (prices: PlanPrices | null, side: Side, levels: FormLevel[]) =>
  byFormField(
    priceProblems({ side, levels }, prices, (_, index) => levels[index]?.running ?? false),
    levels,
  );

/** Rows are read one by one, so that a half-typed row hides neither the others' problems nor their preview. */
export function readPlanForm(form: PlanForm, accountId: string, attached: ExitPlan | undefined) {
  const levels: FormLevel[] = [];
  const unreadable: FieldProblems = {};
  const unmatched = new Set(attached?.levels);
  for (const kind of LEVEL_KINDS) {
    form[kind].forEach((values, row) => {
      if (isEmpty(values)) return;
      const { data, error } = levelInputSchema.safeParse({ ...values, kind });
      if (!data) return void Object.assign(unreadable, problemsIn(error, kind, row));
      const twin = [...unmatched].find((level) => isSameLevel(level, data));
      if (twin) unmatched.delete(twin);
      levels.push({ ...data, row, running: twin !== undefined, filled: twin?.filled ?? false });
    });
  }

  const { symbol, side, positionId, pipSize, trailing, trailDistancePips, trailActivationPips } = form;
  if (trailing && trailDistancePips.trim() === '') unreadable.trailDistancePips = 'required';
  const trail = trailing && { trailDistancePips, trailActivationPips };
  const { data, error } = planInputSchema.safeParse({
    accountId,
    symbol,
    side,
    positionId,
    pipSize,
    levels,
    ...trail,
  });

  const problems = { ...byFormField(problemsIn(error), levels), ...unreadable };
  // A plan is not empty while something in it is half typed.
  if (Object.keys(unreadable).length > 0) delete problems.levels;
  return { levels, problems, input: data };
}
