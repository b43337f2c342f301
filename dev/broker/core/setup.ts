import { createHash } from 'node:crypto';
import { z } from 'zod';
import { OrderState, Retcode, seconds, type Deal } from './records';

/** What callers hand the broker. Numbers may come as text, and a null or empty cell means "not given". */

function withoutBlanks(record: unknown): unknown {
  if (!record || typeof record !== 'object' || Array.isArray(record)) return record ?? {};
  const given: Record<string, unknown> = { ...record };
  for (const key in given) if (given[key] === null || given[key] === '') given[key] = undefined;
  return given;
}

export const fields = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.preprocess(withoutBlanks, z.object(shape));

export const number = z.coerce.number();
export const text = z.union([z.string(), z.number().transform(String)]);
export const ticket = text.pipe(z.string().trim().regex(/^\d+$/, 'Expected digits'));
/** The broker knows passwords by their digests alone, since it shares a database with Holdline, where none may show. */
export const passwordDigest = text.transform((password) =>
  createHash('sha256').update(password).digest('hex'),
);
const orZero = number.default(0);
const duration = number.min(0).default(0);
const off = z.boolean().default(false);

const symbolSchema = fields({
  name: z.string(),
  description: z.string().optional(),
  path: z.string().optional(),
  digits: number.int().min(0).max(10).optional(),
  point: number.optional(),
  trade_contract_size: number.optional(),
  trade_tick_size: number.optional(),
  trade_tick_value: number.optional(),
  volume_min: number.optional(),
  volume_step: number.optional(),
  volume_max: number.optional(),
  filling_mode: number.default(3),
  trade_exemode: number.default(2),
  trade_calc_mode: number.optional(),
  trade_mode: number.default(4),
  trade_stops_level: orZero,
  trade_freeze_level: orZero,
  swap_long: orZero,
  swap_short: orZero,
  currency_base: z.string().optional(),
  currency_profit: z.string().optional(),
  currency_margin: z.string().optional(),
  bid: orZero,
  ask: orZero,
});
export type PartialSymbol = z.output<typeof symbolSchema>;
export const readSymbol = (record: object): PartialSymbol => symbolSchema.parse(record);

const dealSchema = fields({
  ticket,
  order: ticket.default('0'),
  time: number.optional(),
  time_msc: number.optional(),
  type: number,
  entry: orZero,
  magic: text.default('0'),
  position_id: ticket.default('0'),
  reason: orZero,
  volume: orZero,
  price: orZero,
  commission: orZero,
  swap: orZero,
  profit: orZero,
  fee: orZero,
  symbol: z.string().default(''),
  comment: z.string().default(''),
  external_id: z.string().default(''),
})
  .refine((deal) => (deal.time_msc ?? deal.time) !== undefined, { path: ['time_msc'], message: 'Required' })
  .transform((deal): Deal => {
    const timeMsc = deal.time_msc ?? (deal.time ?? 0) * 1000;
    return { ...deal, time: seconds(timeMsc), time_msc: timeMsc };
  });

export const readDeal = (record: object): Deal => dealSchema.parse(record);

const pastOrderSchema = fields({
  ticket,
  time_setup_msc: number,
  time_done_msc: number,
  type: number,
  state: number.default(OrderState.Filled),
  magic: text.default('0'),
  position_id: ticket.default('0'),
  reason: orZero,
  volume_initial: orZero,
  volume_current: orZero,
  price_open: orZero,
  price_stoplimit: orZero,
  sl: orZero,
  tp: orZero,
  symbol: z.string(),
  comment: z.string().default(''),
});

export const accountSetupSchema = fields({
  login: ticket.transform((digits) => String(BigInt(digits))),
  password: passwordDigest,
  name: z.string().default('Simulated trader'),
  investorPassword: passwordDigest.optional(),
  balance: number,
  credit: orZero,
  currency: z.string().trim().toUpperCase().default('USD'),
  netting: off,
  fifo: off,
  commissionPerLot: orZero.transform(Math.abs),
  leverage: number.positive().default(100),
  /** The margin level that stops positions out. Without it, margin limits nothing. */
  stopOutPct: number.min(0).optional(),
  /** Follows the seeded market, where other accounts' prices move only when told. */
  market: off,
  symbols: z.array(symbolSchema).default([]),
  deals: z.array(dealSchema).default([]),
  pastOrders: z.array(pastOrderSchema).default([]),
});
export type AccountSetup = z.output<typeof accountSetupSchema>;
export type AccountTerms = Omit<AccountSetup, 'deals' | 'pastOrders'>;

export const faultsSchema = fields({
  retcode: number.int().optional(),
  refuseNext: z.array(number.int()).default([]),
  loseReplies: number.int().min(0).default(0),
  lostRetcode: number.int().default(Retcode.Timeout),
  fillRatio: number.min(0).max(1).default(1),
  fillDelayMs: duration,
  lateFillMs: duration,
  slippagePoints: orZero,
  closedSymbols: z.array(z.string()).default([]),
  positionLagMs: duration,
  dealLagMs: duration,
  repeatDeals: off,
  lateHistoryMs: duration,
  hangHistory: off,
  hangLogin: off,
  offline: off,
  silent: off,
  unreadable: off,
  algoTradingOff: off,
  expertsForbidden: off,
  tradingDisabled: off,
});
export type Faults = z.output<typeof faultsSchema>;
