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
import { presetNamed, rulesOfPreset } from './firm/presets';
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
const WRONG_UNIT = {
  money: { sign: /%/, message: problem('percent_in_money') },
  pct: { sign: /[$€£¥]/, message: problem('money_in_percent') },
};

const modeInput = choiceInput(LIMIT_MODES);

const ruleFieldsSchema = z
  .object({
    dailyLossLimit: amountInput,
    dailyLossMode: modeInput,
    dailyProfitTarget: optionalInput(amountInput),
    perTradeMax: optionalInput(amountInput),
    perTradeMode: optionalInput(modeInput),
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
  .superRefine(
    (rules, context) => {
      for (const field of LIMIT_FIELDS) {
        const [limit, mode] = [rules[field], rules[MODE_OF[field]]];
        if (limit === null || context.issues.some(({ path }) => path?.[0] === field)) continue;
        if (mode === null)
          context.addIssue({ code: 'custom', path: [MODE_OF[field]], message: problem('required') });
        if (mode === 'pct' && dec(limit).gt(100)) {
          context.addIssue({ code: 'custom', path: [field], message: problem('over_100') });
        }
      }
    },
    // Also when another field is wrong, so that one answer names them all.
    { when: () => true },
  )
  .transform((rules) => ({ ...rules, perTradeMode: rules.perTradeMode ?? 'money' }));

export type RulesInput = z.input<typeof ruleFieldsSchema>;

/** A programme that comes without floors stands for its preset. Beside floors it is only their label. */
function withPreset(input: RulesInput, context: z.RefinementCtx): RulesInput {
  const { programme, daily, overall } = input.firm ?? {};
  if (typeof programme !== 'string' || daily !== undefined || overall !== undefined) return input;
  const preset = presetNamed(programme);
  if (!preset) {
    context.addIssue({ code: 'custom', path: ['firm', 'programme'], message: problem('unknown_programme') });
    return input;
  }
  const { firm, ...own } = rulesOfPreset(preset);
  // The trader's own limit must not be read in the preset's unit.
  const filled = input.dailyLossLimit === undefined && input.dailyLossMode === undefined ? own : preset.reset;
  return { ...filled, ...input, firm: { ...firm, ...input.firm, programme: preset.id } };
}

/** Reading a number drops its unit, so the unit is checked first: "2%" is not 2.00, nor "$100" a whole account. */
export const rulesInputSchema = z.preprocess((input: RulesInput, context) => {
  const typed: Record<string, unknown> = withPreset({ ...input }, context);
  const modes = {
    dailyLossLimit: typed.dailyLossMode,
    perTradeMax: typed.perTradeMode,
    dailyProfitTarget: 'money',
  };
  for (const [field, typedMode] of Object.entries(modes)) {
    const [text, mode] = [typed[field], modeInput.safeParse(typedMode).data];
    if (typeof text !== 'string' || !mode) continue;
    const { sign, message } = WRONG_UNIT[mode];
    if (sign.test(text)) context.addIssue({ code: 'custom', path: [field], message });
    // A percentage written as we write it, such as "2.125", has no thousands.
    if (mode === 'pct' && String(Number(text)) === text.trim()) typed[field] = Number(text);
  }
  return typed;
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
