import { z } from 'zod';
import { floorsSchema, LOCK_STATES } from './account';
import { CLOSE_REASONS } from './closeReason';
import { dec, percentOf, type Decimal, type DecimalLike } from './decimal';
import {
  amountInput,
  choiceInput,
  decimalText,
  id,
  isoTime,
  optionalInput,
  spelledInput,
  wholeInput,
} from './fields';
import { firmInputSchema, firmSchema } from './firm/schema';
import { problem } from './problems';
import { DEFAULT_RESET, readClockTime, readTimezone } from './tradingDay';

export const LIMIT_MODES = ['pct', 'money'] as const;
export type LimitMode = (typeof LIMIT_MODES)[number];

export const limitInMoney = (limit: DecimalLike, mode: LimitMode, startEquity: DecimalLike): Decimal =>
  mode === 'pct' ? percentOf(startEquity, limit) : dec(limit);

export const rulesSchema = z.object({
  dailyLossLimit: decimalText,
  dailyLossMode: z.enum(LIMIT_MODES),
  dailyProfitTarget: decimalText.nullable().describe('In money'),
  perTradeMax: decimalText.nullable(),
  perTradeMode: z.enum(LIMIT_MODES),
  streakCount: z.number().nullable(),
  cooldownMinutes: z.number(),
  dayResetTime: z.string(),
  timezone: z.string(),
  firm: firmSchema.nullable(),
  commitMode: z.boolean().describe('Loosening a rule waits for the next reset'),
  backstop: z.boolean().describe('Keep a stop-loss at the broker, just beyond our own exit'),
});
export type Rules = z.infer<typeof rulesSchema>;

export const ruleSetSchema = rulesSchema.extend({
  id,
  accountId: id,
  version: z.number(),
  createdAt: isoTime,
  pending: z
    .object({ rules: rulesSchema, appliesAt: isoTime })
    .nullable()
    .describe('Looser rules that commit mode holds until the next reset'),
});
export type RuleSet = z.infer<typeof ruleSetSchema>;

const MODE_OF = { dailyLossLimit: 'dailyLossMode', perTradeMax: 'perTradeMode' } as const;
const LIMIT_FIELDS = ['dailyLossLimit', 'perTradeMax'] as const;

const ruleFieldsSchema = z
  .object({
    dailyLossLimit: amountInput,
    dailyLossMode: choiceInput(LIMIT_MODES),
    dailyProfitTarget: optionalInput(amountInput),
    perTradeMax: optionalInput(amountInput),
    perTradeMode: optionalInput(choiceInput(LIMIT_MODES)),
    streakCount: optionalInput(wholeInput(2, 20, 'streak_range')),
    cooldownMinutes: wholeInput(0, 1440, 'cooldown_range').default(30),
    dayResetTime: spelledInput(readClockTime, 'invalid_time').default(DEFAULT_RESET.dayResetTime),
    timezone: spelledInput(readTimezone, 'unknown_timezone').default(DEFAULT_RESET.timezone),
    firm: optionalInput(firmInputSchema),
    commitMode: z.boolean().default(false),
    backstop: z.boolean().default(false),
    startBalance: optionalInput(amountInput).describe("Sets the account's starting balance with this save"),
    baseVersion: z
      .int()
      .min(0)
      .optional()
      .describe('Refuse the save unless this is the current version; 0 for none'),
  })
  .superRefine((rules, context) => {
    for (const field of LIMIT_FIELDS) {
      const [limit, mode] = [rules[field], rules[MODE_OF[field]]];
      if (limit === null) continue;
      if (mode === null)
        context.addIssue({ code: 'custom', path: [MODE_OF[field]], message: problem('required') });
      if (mode === 'pct' && dec(limit).gt(100)) {
        context.addIssue({ code: 'custom', path: [field], message: problem('over_100') });
      }
    }
  })
  .transform((rules) => ({ ...rules, perTradeMode: rules.perTradeMode ?? 'money' }));

export type RulesInput = z.input<typeof ruleFieldsSchema>;

/** Reading a number drops its `%`, so "2%" in a money field has to be caught first: it is not 2.00. */
export const rulesInputSchema = z.preprocess((input: RulesInput, context) => {
  const typed: Record<string, unknown> = { ...input };
  const inMoney = LIMIT_FIELDS.filter((field) => {
    const mode = typed[MODE_OF[field]];
    return typeof mode === 'string' && /money/i.test(mode);
  });
  for (const field of [...inMoney, 'dailyProfitTarget']) {
    const text = typed[field];
    if (typeof text === 'string' && text.includes('%')) {
      context.addIssue({ code: 'custom', path: [field], message: problem('percent_in_money') });
    }
  }
  return input;
}, ruleFieldsSchema);

/** A checked save, as the API hands it to the engine. */
export const rulesSaveSchema = rulesSchema.extend({
  startBalance: decimalText.nullable(),
  baseVersion: z.number().optional(),
});
export type RulesSave = z.infer<typeof rulesSaveSchema>;

export const rulesPreviewSchema = z.object({
  dailyLossLimit: decimalText.nullable().describe('In money; null while the equity is unknown'),
  perTradeMax: decimalText.nullable(),
  floors: floorsSchema,
  wouldClose: z.array(z.object({ positionId: z.string(), reason: z.enum(CLOSE_REASONS) })),
  wouldLock: z.enum(LOCK_STATES).nullable(),
  deferred: z.array(z.string()).describe('Fields that commit mode would hold until the next reset'),
});
export type RulesPreview = z.infer<typeof rulesPreviewSchema>;
