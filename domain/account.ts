import { z } from 'zod';
import { CLOSE_REASONS } from './closeReason';
import { amountInput, choiceInput, decimalText, id, isoTime, optionalInput, textInput } from './fields';
import { SIDES } from './market';
import { problem } from './problems';

export const ACCOUNT_KINDS = ['challenge', 'funded', 'personal'] as const;
export const ACCOUNT_STATUSES = ['connecting', 'connected', 'failed', 'disconnected'] as const;

export const CONNECT_FAILURES = [
  'invalid_credentials',
  'unknown_server',
  'timeout',
  'already_connected',
] as const;
export type ConnectFailure = (typeof CONNECT_FAILURES)[number];

/** Strongest first. */
export const LOCK_KINDS = ['overall', 'daily', 'self', 'streak', 'manual'] as const;
export type LockKind = (typeof LOCK_KINDS)[number];

export const LOCK_STATES = ['active', ...LOCK_KINDS.map((kind) => `paused_${kind}` as const)] as const;
export type LockState = (typeof LOCK_STATES)[number];

export const PROTECTIONS = ['protected', 'no_rules', 'watch_only', 'blind'] as const;
export type Protection = (typeof PROTECTIONS)[number];

export const TRADE_BLOCKS = [
  'investor_password',
  'algo_trading_off',
  'automation_forbidden',
  'trading_disabled',
] as const;
export type TradeBlock = (typeof TRADE_BLOCKS)[number];

export const BLIND_REASONS = [
  'connecting',
  'feed_lost',
  'password_changed',
  'no_engine',
  'not_connected',
] as const;
export type BlindReason = (typeof BLIND_REASONS)[number];

const PROTECTION_REASONS = ['no_rules', ...TRADE_BLOCKS, ...BLIND_REASONS] as const;
export type ProtectionReason = (typeof PROTECTION_REASONS)[number];

const positionSchema = z.object({
  id: z.string().describe("MT5's position identifier"),
  accountId: id,
  symbol: z.string(),
  side: z.enum(SIDES),
  volume: decimalText,
  openPrice: decimalText,
  openTime: isoTime,
  currentPrice: decimalText,
  digits: z.number(),
  pipSize: decimalText.nullable(),
  sl: decimalText.nullable(),
  tp: decimalText.nullable(),
  slIsBackstop: z.boolean(),
  floatingPnl: decimalText,
  guardPrice: decimalText.nullable().describe('Where a rule would close it, if no other symbol moved'),
  planId: id.nullable(),
  trailingActive: z.boolean(),
  trailingStop: decimalText.nullable(),
  closing: z.enum(CLOSE_REASONS).nullable().describe('Why a close is outstanding'),
});
export type Position = z.infer<typeof positionSchema>;

const dayStateSchema = z.object({
  accountId: id,
  tradingDay: z.string().describe('A calendar date, which belongs to no zone'),
  resetsAt: isoTime,
  startBalance: decimalText,
  startEquity: decimalText,
  startEstimated: z.boolean(),
  realizedPnl: decimalText,
  floatingPnl: decimalText,
  consecutiveLosses: z.number(),
  requests: z.number().describe('Trade requests that Holdline has sent today'),
});
export type DayState = z.infer<typeof dayStateSchema>;

const lockSchema = z.object({
  kind: z.enum(LOCK_KINDS),
  cause: z.enum(CLOSE_REASONS).nullable(),
  since: isoTime,
  until: isoTime.nullable(),
  rearmFrom: isoTime.nullable().describe('When the trader may lift an overall lock'),
});
export type Lock = z.infer<typeof lockSchema>;

export const floorsSchema = z.object({
  daily: decimalText.nullable().describe("The firm's daily floor"),
  overall: decimalText.nullable().describe("The firm's overall floor"),
  closeAt: decimalText.nullable().describe('The equity at which Holdline closes everything'),
});
export type Floors = z.infer<typeof floorsSchema>;

export const LOSS_LIMIT_KINDS = ['own_daily', 'firm_daily', 'firm_overall'] as const;
export type LossLimitKind = (typeof LOSS_LIMIT_KINDS)[number];

const lossLimitSchema = z.object({
  kind: z.enum(LOSS_LIMIT_KINDS),
  closeAt: decimalText.describe('In equity'),
  allowance: decimalText.describe('What may be lost before Holdline closes'),
  room: decimalText.describe('What is left, never below 0'),
  usedPct: z.number().describe('0 to 100'),
});
export type LossLimit = z.infer<typeof lossLimitSchema>;

/** The part of an account that its engine works out. */
export const accountLiveSchema = z.object({
  currency: z.string().nullable(),
  startBalance: decimalText.nullable(),
  firstDeposit: decimalText.nullable(),
  balance: decimalText.nullable(),
  equity: decimalText.nullable(),
  protection: z.enum(PROTECTIONS),
  protectionReason: z.enum(PROTECTION_REASONS).nullable(),
  lockState: z.enum(LOCK_STATES),
  pauseUntil: isoTime.nullable(),
  locks: z.array(lockSchema).describe('Strongest first'),
  lastTickAt: isoTime.nullable(),
  rulesVersion: z.number().nullable(),
  day: dayStateSchema.nullable(),
  lossLimits: z.array(lossLimitSchema).describe('Nearest first'),
  floors: floorsSchema,
  peak: decimalText.nullable(),
  targetBalance: decimalText.nullable().describe("The firm's profit target"),
  daysTraded: z.number().nullable(),
  positions: z.array(positionSchema),
  pendingOrders: z.number(),
});
export type AccountLive = z.infer<typeof accountLiveSchema>;

const historyImportSchema = z.object({
  state: z.enum(['running', 'done']),
  progressPct: z.number(),
  deals: z.number(),
});
export type HistoryImport = z.infer<typeof historyImportSchema>;

export const accountSchema = accountLiveSchema.extend({
  id,
  userId: id,
  label: z.string(),
  server: z.string(),
  login: z.string(),
  credentialRef: z.string().nullable(),
  kind: z.enum(ACCOUNT_KINDS),
  status: z.enum(ACCOUNT_STATUSES),
  failureReason: z.enum(CONNECT_FAILURES).nullable(),
  historyImport: historyImportSchema.nullable(),
  createdAt: isoTime,
});
export type Account = z.infer<typeof accountSchema>;

const label = textInput(60);
const brokerPassword = z
  .string(problem('required'))
  .min(1, problem('required'))
  .max(128, problem('too_long'))
  // It is written into the terminal's ini file, where a line break would start a new setting.
  .refine((password) => !/\p{Cc}/u.test(password), problem('invalid'));

export const connectSchema = z.object({
  server: textInput(100),
  login: z
    .union([z.string().max(40, problem('too_long')), z.number()], problem('required'))
    .transform((login) =>
      String(login)
        .replace(/\s/g, '')
        .replace(/^0+(?=\d)/, ''),
    )
    .pipe(
      z
        .string()
        .min(1, problem('required'))
        .regex(/^\d{1,18}$/, problem('invalid_login')),
    ),
  password: brokerPassword,
  label,
  kind: optionalInput(choiceInput(ACCOUNT_KINDS)).transform((kind) => kind ?? 'personal'),
  startBalance: optionalInput(amountInput),
});
export type ConnectInput = z.input<typeof connectSchema>;

export const reconnectSchema = z.object({ password: brokerPassword.optional() });
export const accountChangesSchema = z.object({ label, kind: choiceInput(ACCOUNT_KINDS) }).partial();

export const MAX_LOCKOUT_DAYS = 31;
export const lockoutSchema = z.object({
  until: z.iso.datetime({ offset: true, error: problem('invalid_date') }),
});
