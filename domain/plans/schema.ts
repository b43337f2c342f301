import { z } from 'zod';
import { ZERO } from '../decimal';
import {
  choiceInput,
  decimalInput,
  decimalText,
  id,
  isoTime,
  optionalInput,
  percentInput,
  priceInput,
  textInput,
} from '../fields';
import { SIDES } from '../market';
import { problem, type ProblemCode } from '../problems';

export const LEVEL_KINDS = ['tp', 'sl'] as const;
export type LevelKind = (typeof LEVEL_KINDS)[number];
const TRIGGER_UNITS = ['price', 'pips'] as const;
export const PLAN_STATUSES = ['pending', 'attached', 'done', 'cancelled'] as const;

export const MAX_LEVELS_OF_A_KIND = 5;
export const MAX_OPEN_PLANS = 250;

const levelDraftSchema = z.object({
  kind: z.enum(LEVEL_KINDS),
  trigger: decimalText.describe('A price, or a distance in pips from the fill'),
  triggerUnit: z.enum(TRIGGER_UNITS),
  closePct: decimalText,
  breakEven: z.boolean().describe('Move the stop to the entry once this level is reached'),
});
export type LevelDraft = z.infer<typeof levelDraftSchema>;

/** A checked plan, as the API hands it to the engine. */
export const planDraftSchema = z.object({
  symbol: z.string(),
  side: z.enum(SIDES),
  positionId: z.string().nullable(),
  pipSize: decimalText.nullable(),
  trailDistancePips: decimalText.nullable(),
  trailActivationPips: decimalText.nullable(),
  levels: z.array(levelDraftSchema),
});
export type PlanDraft = z.infer<typeof planDraftSchema>;

const exitLevelSchema = levelDraftSchema.extend({
  id,
  planId: id,
  order: z.number(),
  filled: z.boolean(),
  price: decimalText.nullable().describe('Known once the plan is attached'),
});
export type ExitLevel = z.infer<typeof exitLevelSchema>;

export const exitPlanSchema = planDraftSchema.extend({
  id,
  accountId: id,
  status: z.enum(PLAN_STATUSES),
  pipSize: decimalText,
  levels: z.array(exitLevelSchema),
  entryPrice: decimalText.nullable(),
  volume: decimalText.nullable().describe('At attachment'),
  breakEvenActive: z.boolean(),
  createdAt: isoTime,
});
export type ExitPlan = z.infer<typeof exitPlanSchema>;

export const OPEN_STATUSES: ExitPlan['status'][] = ['pending', 'attached'];
export const isOpenPlan = (plan: ExitPlan): boolean => OPEN_STATUSES.includes(plan.status);

export const levelInputSchema = z
  .object({
    kind: choiceInput(LEVEL_KINDS),
    trigger: decimalInput('price', (value) => (value.isZero() ? 'not_positive' : null)),
    triggerUnit: choiceInput(TRIGGER_UNITS),
    closePct: percentInput,
    breakEven: z.boolean().default(false),
  })
  .transform((level, context) => {
    if (!level.trigger.startsWith('-')) return level;
    // Traders write a stop both as 20 pips and as -20.
    if (level.triggerUnit === 'pips' && level.kind === 'sl')
      return { ...level, trigger: level.trigger.slice(1) };
    const message = problem(level.triggerUnit === 'pips' ? 'tp_wrong_side' : 'not_positive');
    context.addIssue({ code: 'custom', path: ['trigger'], message });
    return z.NEVER;
  });

/** At 0 the trail starts at the entry, once the spread is made back. */
export const activationInput = decimalInput('price', (pips) => (pips.lt(0) ? 'not_positive' : null));

export const planInputSchema = z
  .object({
    accountId: id,
    symbol: textInput(40),
    side: choiceInput(SIDES),
    positionId: optionalInput(z.union([textInput(20), z.int().transform(String)])),
    pipSize: optionalInput(priceInput).describe('Replaces the pip that is worked out from the symbol'),
    trailDistancePips: optionalInput(priceInput),
    trailActivationPips: optionalInput(activationInput),
    levels: z
      .array(levelInputSchema)
      .max(4 * MAX_LEVELS_OF_A_KIND, problem('too_many_levels'))
      .default([]),
  })
  .superRefine((plan, context) => {
    const report = (message: ProblemCode, ...path: (string | number)[]) =>
      context.addIssue({ code: 'custom', path, message });

    if (plan.trailDistancePips === null) {
      if (plan.trailActivationPips !== null) report('activation_without_trail', 'trailDistancePips');
      if (plan.levels.length === 0) report('empty_plan', 'levels');
    }
    const seen = { tp: { count: 0, pct: ZERO }, sl: { count: 0, pct: ZERO } };
    plan.levels.forEach((level, index) => {
      const total = seen[level.kind];
      total.pct = total.pct.plus(level.closePct);
      if (++total.count > MAX_LEVELS_OF_A_KIND) report('too_many_levels', 'levels', index, 'kind');
      if (total.pct.gt(100)) report(`${level.kind}_sum_over_100`, 'levels', index, 'closePct');
      if (level.breakEven && level.kind !== 'tp') report('break_even_needs_tp', 'levels', index, 'breakEven');
    });
  });
export type PlanInput = z.input<typeof planInputSchema>;
