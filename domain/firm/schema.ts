import { z } from 'zod';
import {
  amountInput,
  choiceInput,
  decimalInput,
  decimalText,
  optionalInput,
  percentInput,
  textInput,
} from '../fields';

export const DAILY_ANCHORS = ['balance', 'equity', 'higher'] as const;
export const DAILY_BASES = ['initial', ...DAILY_ANCHORS] as const;
export const OVERALL_TRAILS = ['none', 'day_end_balance', 'balance', 'equity'] as const;
export const OVERALL_BASES = ['initial', 'peak'] as const;

export const DEFAULT_MARGIN_PCT = '20';

const dailyRuleSchema = z.object({
  pct: decimalText,
  base: z.enum(DAILY_BASES),
  anchor: z.enum(DAILY_ANCHORS),
});
export type FirmDailyRule = z.infer<typeof dailyRuleSchema>;

const overallRuleSchema = z.object({
  pct: decimalText,
  trail: z.enum(OVERALL_TRAILS),
  base: z.enum(OVERALL_BASES),
  stopsAtInitial: z.boolean(),
  peak: decimalText.nullable().describe("The peak on the firm's dashboard; a new value replaces ours"),
});
export type FirmOverallRule = z.infer<typeof overallRuleSchema>;

export const firmSchema = z.object({
  programme: z.string().nullable(),
  daily: dailyRuleSchema.nullable(),
  overall: overallRuleSchema.nullable(),
  targetPct: decimalText.nullable(),
  marginPct: decimalText,
});
export type FirmRules = z.infer<typeof firmSchema>;

const marginInput = decimalInput('price', (value) => (value.lt(0) || value.gt(90) ? 'margin_range' : null));

export const firmInputSchema = z.object({
  programme: optionalInput(textInput(80)),
  daily: optionalInput(
    z.object({ pct: percentInput, base: choiceInput(DAILY_BASES), anchor: choiceInput(DAILY_ANCHORS) }),
  ),
  overall: optionalInput(
    z.object({
      pct: percentInput,
      trail: choiceInput(OVERALL_TRAILS),
      base: choiceInput(OVERALL_BASES),
      stopsAtInitial: z.boolean().default(false),
      peak: optionalInput(amountInput),
    }),
  ),
  targetPct: optionalInput(percentInput),
  marginPct: marginInput.default(DEFAULT_MARGIN_PCT),
});

export const rearmSchema = z.object({ marginPct: marginInput });

/** Figures that the trader copies from the firm's dashboard. Those left out stay as they are. */
export const correctionsSchema = z.object({
  startBalance: optionalInput(amountInput),
  peak: optionalInput(amountInput),
  dayStartBalance: optionalInput(amountInput),
  dayStartEquity: optionalInput(amountInput),
});
export type Corrections = z.infer<typeof correctionsSchema>;

export const needsStartBalance = (firm: FirmRules | null): boolean =>
  Boolean(firm?.overall) || firm?.daily?.base === 'initial';
