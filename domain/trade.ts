import { z } from 'zod';
import { CLOSE_REASONS } from './closeReason';
import { decimalText, id, isoTime } from './fields';
import { SIDES } from './market';

/** Who opened the trade: the trader, or an expert advisor. */
export const TRADE_ORIGINS = ['manual', 'expert'] as const;
export type TradeOrigin = (typeof TRADE_ORIGINS)[number];

/** Figures that may come from the broker's history instead of our own watch. */
export const ESTIMATES = ['entrySlippage', 'exitSlippage', 'latency', 'excursion'] as const;
export type Estimate = (typeof ESTIMATES)[number];

/** What is not known is null, never 0. */
const ifKnown = decimalText.nullable();

const tradeLegSchema = z.object({
  ticket: z.string().describe("The closing deal's ticket"),
  time: isoTime,
  volume: decimalText,
  requestedPrice: ifKnown,
  price: decimalText,
  pips: ifKnown,
  profit: decimalText.describe('Before commission and swap'),
  slippagePips: ifKnown,
  slippageEstimated: z.boolean(),
  latencyMs: z.number().nullable(),
  reason: z.enum(CLOSE_REASONS),
  level: z
    .number()
    .nullable()
    .describe("The plan's level, from 1 nearest the entry; 0 is the break-even stop"),
});
export type TradeLeg = z.infer<typeof tradeLegSchema>;

export const tradeSchema = z.object({
  id: z.string().describe('Unique within its account'),
  accountId: id,
  positionId: z.string().describe("MT5's position identifier"),
  symbol: z.string(),
  side: z.enum(SIDES),
  origin: z.enum(TRADE_ORIGINS),
  volume: decimalText,
  currency: z.string(),
  digits: z.number(),
  pipSize: decimalText,
  openTime: isoTime.nullable().describe('Null when the opening deal is older than the history'),
  closeTime: isoTime,
  requestedOpen: ifKnown,
  filledOpen: ifKnown,
  requestedClose: ifKnown,
  filledClose: decimalText.describe('The average of the legs, by volume'),
  pips: ifKnown,
  pnl: decimalText.describe('Net of commission and swap'),
  commission: decimalText.describe('Fees included; a cost is negative'),
  swap: decimalText,
  entrySlippagePips: ifKnown.describe('Positive is adverse'),
  exitSlippagePips: ifKnown.describe('Positive is adverse'),
  slippageCost: ifKnown.describe('The known slippage in money; positive is adverse'),
  latencyMs: z.number().nullable().describe('From order sent to filled, for the last leg'),
  mfePips: ifKnown,
  maePips: ifKnown,
  mfeAmount: ifKnown,
  maeAmount: ifKnown,
  leftBehindPips: ifKnown.describe('From the best price to the exit'),
  leftBehindAmount: ifKnown,
  capturedPct: ifKnown.describe('The share of the MFE that was kept, 0 to 100'),
  closeReason: z.enum(CLOSE_REASONS),
  legs: z.array(tradeLegSchema).describe('Each close, oldest first'),
  estimated: z.array(z.enum(ESTIMATES)),
  forensicsPending: z.boolean().describe("The broker's history is yet to be read for this trade"),
});
export type Trade = z.infer<typeof tradeSchema>;

export const tradeTotalsSchema = z.object({
  currency: z.string(),
  trades: z.number(),
  wins: z.number(),
  losses: z.number(),
  netPnl: decimalText,
  winRatePct: decimalText,
  profitFactor: ifKnown.describe('Null without a losing trade'),
  commission: decimalText,
  swap: decimalText,
  costs: decimalText.describe('Commission and swap; a cost is negative'),
  slippageCost: ifKnown.describe('Positive is adverse'),
  slippageTrades: z.number().describe('Trades whose slippage is known'),
  capturedPct: ifKnown,
  mfeTrades: z.number().describe('Trades whose MFE is known'),
  curve: z.array(z.object({ time: isoTime, pnl: decimalText })).describe('Cumulative net P&L, oldest first'),
});
export type TradeTotals = z.infer<typeof tradeTotalsSchema>;

export const tradedSymbolSchema = z.object({ name: z.string(), trades: z.number() });
export type TradedSymbol = z.infer<typeof tradedSymbolSchema>;

export const durationOf = ({ openTime, closeTime }: Trade): number | null =>
  openTime === null ? null : Date.parse(closeTime) - Date.parse(openTime);
