import { HOUR_MS } from '../../domain/duration';
import type { CodedEvent } from '../../domain/events/catalogue';
import type { Corrections } from '../../domain/firm/schema';
import type { Side } from '../../domain/market';
import type { ExitPlan, PlanDraft } from '../../domain/plans/schema';
import type { Refusal } from '../../domain/refusal';
import type { RuleSet, RulesSave } from '../../domain/rules';
import type { DayReset } from '../../domain/tradingDay';
import type { BrokerSymbol, Deal, FeedEvent, OrderRequest, OrderResult, PastOrder, Tick } from '../broker';

/** What goes into a guard and what comes out. */

/** The guard holds the deals of this long: enough for today and yesterday under any reset. */
export const DEAL_WINDOW_MS = 50 * HOUR_MS;

export interface PricesRequest {
  at: number;
  symbols: string[];
}

export interface SummaryRequest {
  reset: DayReset;
  /** Only deals before this count; the balance was then `balanceThen`. */
  before: number;
  balanceThen: string;
  /** Balances before this are no peak, because the trader has corrected it since. */
  peaksSince: number;
}

export interface HistorySummary {
  /** The account's first deposit, even if it came after `before`. */
  firstDeposit: string | null;
  peakBalance: string | null;
  peakDayEndBalance: string | null;
  /** Trading days on which a position was opened. */
  daysTraded: number;
}

export type GuardCommand =
  | { type: 'save_rules'; save: RulesSave }
  | { type: 'flatten' }
  | { type: 'pause' }
  | { type: 'resume' }
  | { type: 'lock_out'; until: number }
  | { type: 'rearm'; marginPct: string }
  | { type: 'correct'; corrections: Corrections }
  | { type: 'create_plan' | 'edit_plan'; planId: string; draft: PlanDraft; symbol: BrokerSymbol }
  | { type: 'cancel_plan'; planId: string }
  /** The trader ends protection. Locks stay; outstanding closes are dropped. */
  | { type: 'disconnect' };

export type GuardInput =
  | FeedEvent
  | GuardCommand
  | { type: 'clock' }
  | { type: 'order_result'; orderId: number; result: OrderResult }
  | { type: 'history'; deals: Deal[]; orders?: PastOrder[] }
  | { type: 'prices'; at: number; quotes: Tick[] }
  | { type: 'summary'; request: SummaryRequest; summary: HistorySummary }
  /** The background import has stored older deals, so the summary is out of date. */
  | { type: 'history_imported' }
  | { type: 'storage'; reachable: boolean };

/** Each is answered with the input of the same type. Failed reads are retried; `prices` gives up with no quotes. */
export type GuardRead =
  /** `withOrders` asks for the open positions' past orders too. */
  | { type: 'history'; since: number; openPositionIds: string[]; withOrders: boolean }
  | ({ type: 'prices' } & PricesRequest)
  | { type: 'summary'; request: SummaryRequest };

export type GuardEvent = CodedEvent & {
  at: number;
  /** Set where a restart could raise the event again: one account stores each key once. */
  key?: string;
  /** The step's first order answers this event, so it gets that order's reaction time. */
  timed?: boolean;
};

/** What only we know about a deal that we caused. */
interface FillNote {
  dealTicket: string;
  positionId: string;
  requestedPrice: string;
  /** From order sent to filled; null if we were not watching when it filled. */
  latencyMs: number | null;
}

/** A finished position's best and worst closing price, over the spans of time in which we saw every tick. */
interface Excursion {
  positionId: string;
  side: Side;
  best: string;
  worst: string;
  watched: [from: number, to: number][];
}

/** Stored in one transaction, with the guard's `memory()` and `view()`, in the order of the steps. */
export interface GuardRecords {
  events: GuardEvent[];
  deals: Deal[];
  fills: FillNote[];
  excursions: Excursion[];
  ruleSets: RuleSet[];
  plans: ExitPlan[];
}

export interface GuardEffects {
  /** To be sent before anything else is done. */
  orders: { orderId: number; request: OrderRequest }[];
  reads: GuardRead[];
  /** Null when nothing needs storing, as after most ticks. Empty lists mean that only the memory changed. */
  records: GuardRecords | null;
  /** Why a command was not carried out. */
  refusal: Refusal | null;
}
