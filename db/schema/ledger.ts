import { sql } from 'drizzle-orm';
import { bigint, index, integer, jsonb, numeric, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { CLOSE_REASONS } from '../../domain/closeReason';
import { SIDES, type Side } from '../../domain/market';
import { TRADE_ORIGINS, type Estimate, type TradeLeg } from '../../domain/trade';
import { instant } from '../columns';
import { ofAccount } from './accounts';

/** The broker's deals, from which trades and the day are derived. Times are epoch milliseconds. */
export const deals = pgTable(
  'deals',
  {
    accountId: ofAccount(),
    ticket: text().notNull(),
    order: text().notNull(),
    positionId: text().notNull(),
    time: bigint({ mode: 'number' }).notNull(),
    brokerTime: bigint({ mode: 'number' }).notNull(),
    type: integer().notNull(),
    entry: integer().notNull(),
    reason: integer().notNull(),
    magic: text().notNull(),
    symbol: text().notNull(),
    volume: numeric().notNull(),
    price: numeric().notNull(),
    profit: numeric().notNull(),
    commission: numeric().notNull(),
    swap: numeric().notNull(),
    fee: numeric().notNull(),
    comment: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.ticket, table.accountId] }),
    index().on(table.positionId, table.accountId),
    index().on(table.accountId, table.time),
  ],
);

export interface FillFacts {
  requestedPrice: string | null;
  /** The price is the quote at the time of the order, not one that the order named. */
  fromTicks: boolean;
  latencyMs: number | null;
}

/** A trade's best and worst closing price. */
export interface Extremes {
  best: string;
  worst: string;
}

export interface WatchedExtremes extends Extremes {
  side: Side;
  watched: [from: number, to: number][];
}

/** What a position's deals do not say: what the guard saw, and what was found later in the broker's history. */
export const positionNotes = pgTable(
  'position_notes',
  {
    accountId: ofAccount(),
    positionId: text().notNull(),
    seenFills: jsonb().$type<{ [dealTicket: string]: FillFacts }>().notNull(),
    foundFills: jsonb().$type<{ [dealTicket: string]: FillFacts }>().notNull(),
    seenExtremes: jsonb().$type<WatchedExtremes[]>().notNull(),
    foundExtremes: jsonb().$type<{ [tradeId: string]: Extremes }>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.positionId] })],
);

/** Derived from deals and notes, and rebuilt whenever either changes. */
export const trades = pgTable(
  'trades',
  {
    accountId: ofAccount(),
    id: text().notNull(),
    positionId: text().notNull(),
    symbol: text().notNull(),
    side: text({ enum: SIDES }).notNull(),
    origin: text({ enum: TRADE_ORIGINS }).notNull(),
    volume: numeric().notNull(),
    digits: integer().notNull(),
    pipSize: numeric().notNull(),
    openTime: instant(),
    closeTime: instant().notNull(),
    requestedOpen: numeric(),
    filledOpen: numeric(),
    requestedClose: numeric(),
    filledClose: numeric().notNull(),
    pips: numeric(),
    pnl: numeric().notNull(),
    commission: numeric().notNull(),
    swap: numeric().notNull(),
    entrySlippagePips: numeric(),
    exitSlippagePips: numeric(),
    slippageCost: numeric(),
    latencyMs: integer(),
    mfePips: numeric(),
    maePips: numeric(),
    mfeAmount: numeric(),
    maeAmount: numeric(),
    leftBehindPips: numeric(),
    leftBehindAmount: numeric(),
    capturedPct: numeric(),
    closeReason: text({ enum: CLOSE_REASONS }).notNull(),
    legs: jsonb().$type<TradeLeg[]>().notNull(),
    estimated: jsonb().$type<Estimate[]>().notNull(),
    /** Tries left at reading this trade's forensics from the broker; 0 once that is done. */
    lookupsLeft: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.positionId, table.accountId, table.id] }),
    index('trades_by_time').on(table.accountId, table.origin, table.closeTime, table.id),
    index('trades_by_symbol').on(table.accountId, table.symbol, table.origin, table.closeTime, table.id),
    index('trades_to_look_up')
      .on(table.accountId, table.lookupsLeft, table.closeTime)
      .where(sql`lookups_left > 0`),
  ],
);

/** Running sums of `trades` over periods of several lengths, so that totals never read a whole history. */
export const tradeSums = pgTable(
  'trade_sums',
  {
    accountId: ofAccount(),
    hours: integer().notNull(),
    start: instant().notNull(),
    symbol: text().notNull(),
    origin: text({ enum: TRADE_ORIGINS }).notNull(),
    trades: integer().notNull(),
    wins: integer().notNull(),
    losses: integer().notNull(),
    won: numeric().notNull(),
    lost: numeric().notNull(),
    commission: numeric().notNull(),
    swap: numeric().notNull(),
    slippageTrades: integer().notNull(),
    slippageCost: numeric().notNull(),
    mfeTrades: integer().notNull(),
    mfeAmount: numeric().notNull(),
    capturedAmount: numeric().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.hours, table.start, table.symbol, table.origin] }),
  ],
);
