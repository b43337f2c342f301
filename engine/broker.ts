import type { TradeBlock } from '../domain/account';
import type { Decimal } from '../domain/decimal';
import type { Side, SymbolDetail, SymbolSpec, Timeframe } from '../domain/market';

/** The broker as the rest of the engine sees it. Times are UTC epoch milliseconds; tickets are strings. */

/** Prices stay as they came off the wire: most ticks touch no position and need no arithmetic. */
export interface Tick {
  symbol: string;
  time: number;
  bid: number;
  ask: number;
}

export const isUsableQuote = ({ bid, ask }: Pick<Tick, 'bid' | 'ask'>): boolean => bid > 0 && ask >= bid;

export interface Bar {
  time: number;
  open: number;
  high: number;
  low: number;
  close: number;
  /** In price, not points. */
  spread: number;
}

export interface BrokerSymbol extends SymbolSpec {
  /** MT5's `filling_mode` bits, `trade_exemode` and `trade_mode`. */
  fillingModes: number;
  executionMode: number;
  tradeMode: number;
  /** MT5's stops and freeze levels, in price. */
  stopsDistance: string;
  freezeDistance: string;
}

/** What a move of 1.0 pays on one lot, in the account's currency, as `order_calc_profit` measured it. */
export interface SymbolWorth {
  gain: Decimal;
  loss: Decimal;
  /**
   * The quote that converts the profit currency, and its mid price at the measurement. The worth moves with
   * that price, or against it when `inverse`. For USDJPY on a USD account it is USDJPY itself, inverse.
   */
  conversion: { symbol: string; inverse: boolean; rate: number } | null;
}

export interface HeldSymbol {
  symbol: BrokerSymbol;
  worth: SymbolWorth | null;
}

export interface BrokerPosition {
  /** MT5's `identifier`, which outlives changes of `ticket`. */
  id: string;
  ticket: string;
  symbol: string;
  side: Side;
  volume: Decimal;
  openPrice: Decimal;
  openTime: number;
  updateTime: number;
  sl: Decimal | null;
  tp: Decimal | null;
  /** The price at which the broker worked out `profit`. */
  currentPrice: Decimal;
  profit: Decimal;
  swap: Decimal;
  byExpert: boolean;
}

export interface BrokerOrder {
  ticket: string;
  symbol: string;
  side: Side;
  volume: Decimal;
  setupTime: number;
  /** False for a market order that is still being filled. */
  pending: boolean;
  positionId: string | null;
  byExpert: boolean;
}

/** `type`, `entry` and `reason` are MT5's numbers. Amounts are decimal strings, which are small to hold. */
export interface Deal {
  ticket: string;
  order: string;
  positionId: string;
  time: number;
  /** The broker's own clock, kept because a later reading of its offset may correct `time`. */
  brokerTime: number;
  type: number;
  entry: number;
  reason: number;
  magic: string;
  symbol: string;
  volume: string;
  price: string;
  profit: string;
  commission: string;
  swap: string;
  fee: string;
  comment: string;
}

/** Made only from reads that all succeeded, while connected under our own login. */
export interface BrokerSnapshot {
  currency: string;
  currencyDigits: number;
  balance: Decimal;
  credit: Decimal;
  netting: boolean;
  fifo: boolean;
  tradeBlock: TradeBlock | null;
  positions: BrokerPosition[];
  orders: BrokerOrder[];
  /** New or changed since the last snapshot. Repeats are harmless. */
  deals: Deal[];
}

export type OrderRequest =
  | {
      kind: 'close';
      ticket: string;
      symbol: string;
      /** The position's side; the order goes the other way. */
      side: Side;
      volume: number;
      price: number;
      /** MT5's `type_filling`. */
      filling: number;
      magic: string;
      comment: string;
    }
  | { kind: 'cancel'; ticket: string }
  | { kind: 'stops'; ticket: string; symbol: string; sl: number; tp: number };

export interface OrderResult {
  /** Null when no answer came. A request that never left has 10013, MT5's "invalid request". */
  retcode: number | null;
  /** The volume that the broker says it filled, or 0. */
  volume: number;
  /** Whether the answer named a deal. */
  dealt: boolean;
}

export interface PastOrder {
  ticket: string;
  type: number;
  reason: number;
  setupTime: number;
  doneTime: number;
  /** MT5's `price_open`; null for 0. */
  price: string | null;
}

export type LoginFailure = 'invalid_credentials' | 'unknown_server' | 'timeout';

export type FeedEvent =
  /**
   * In time order, and no usable one from before the latest login. Zero and crossed quotes come too, as the
   * broker values positions at them. `receivedAt` is `performance.now()` at the read.
   */
  | { type: 'ticks'; ticks: Tick[]; receivedAt: number }
  /** Comes before the first snapshot that holds the symbol, and again when its record or worth changes. */
  | { type: 'symbols'; symbols: HeldSymbol[] }
  /** The first one after a login or a loss also says that the feed is up. */
  | { type: 'snapshot'; snapshot: BrokerSnapshot; receivedAt: number }
  /** The link retries every 5 s by itself, except after `password_changed`. */
  | { type: 'lost'; reason: 'feed_lost' | 'password_changed' };

/** Reads on the history process. Each has a deadline, and rejects rather than answer "nothing". */
export interface BrokerHistory {
  /**
   * Deals since `since`, and every earlier deal of the positions that they or `openPositionIds` name.
   * It waits for a terminal that is still downloading its history.
   */
  recentDeals(since: number, openPositionIds: string[]): Promise<Deal[]>;
  /** Resolves once the terminal's history has stopped growing after the login. */
  settled(): Promise<void>;
  countDeals(from: number, to: number): Promise<number>;
  /** `from` included, `to` not, here and below. */
  deals(from: number, to: number): Promise<Deal[]>;
  ordersOfPosition(positionId: string): Promise<PastOrder[]>;
  ticks(symbol: string, from: number, to: number): Promise<Tick[]>;
  /** Up to `count` bars that opened before `before`, oldest first; with null, up to the forming bar. */
  bars(symbol: string, timeframe: Timeframe, before: number | null, count: number): Promise<Bar[]>;
  /** The last quote at or before `at`, from ticks or else bars. */
  quoteAt(symbol: string, at: number): Promise<Tick | null>;
  symbols(): Promise<BrokerSymbol[]>;
  /** Finds `xauusd` as `XAUUSDm` too, if only one symbol fits. */
  findSymbol(typedName: string): Promise<(BrokerSymbol & SymbolDetail) | null>;
}

export interface BrokerLink {
  readonly history: BrokerHistory;
  /** Writes the request before it returns, and never rejects. The caller keeps to `senders` at a time. */
  send(request: OrderRequest): Promise<OrderResult>;
  /** Symbols to stream besides those held and their conversions. */
  watchAlso(symbols: string[]): void;
  close(): Promise<void>;
}
