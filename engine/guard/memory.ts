import type { BlindReason, LockKind, TradeBlock } from '../../domain/account';
import type { GuardReason } from '../../domain/closeReason';
import type { Side } from '../../domain/market';
import type { ExitPlan } from '../../domain/plans/schema';
import type { RuleSet } from '../../domain/rules';
import { DEFAULT_RESET, tradingDayAt, type TradingDay } from '../../domain/tradingDay';
import type { CloseMark } from '../ledger/magic';

/** What a guard must know after a restart and the broker cannot tell it. Plain JSON; amounts are strings. */
export interface GuardMemory {
  format: 1;
  guardedSince: number;
  ruleSet: RuleSet | null;
  day: DayMemory;
  locks: Partial<Record<LockKind, StoredLock>>;
  /** Set while a streak, self or manual pause lasts. */
  kept: KeptExposure | null;
  overallLiftedAt: number;
  /** Trades up to here belong to a streak that has had its cooldown. */
  streakCountedTo: { time: number; ticket: string };
  /** By `positionKey`. */
  positions: Record<string, PositionNotes>;
  /** Pending orders to cancel, by ticket. */
  cancels: Record<string, 'lock' | 'flatten'>;
  flattening: { reason: GuardReason; since: number; keys: string[] } | null;
  plans: PlanMemory[];
  peaks: Peaks;
  firstDeposit: string | null;
  /** Before today; null until the history has been imported. */
  daysTraded: number | null;
  /** What the trader has been told and must not be told again. */
  told: {
    blind: { reason: BlindReason; since: number } | null;
    tradeBlock: TradeBlock | null;
    closeFailing: boolean;
    expertTrading: boolean;
  };
}

export interface DayMemory extends TradingDay {
  /** The balance at `start`: the broker's balance less today's deals. */
  openingBalance: string | null;
  /** Whether the broker's history has been read for this day. Until then the day's P&L is unknown. */
  rebuilt: boolean;
  /** Floating P&L at `start`; null until it has been seen or estimated. */
  openingFloating: string | null;
  openingSeen: boolean;
  correctedBalance: string | null;
  correctedEquity: string | null;
  requests: number;
  warned: string[];
}

export interface StoredLock {
  since: number;
  until: number | null;
  /** For a lock that closes everything: why, the next reset, and the positions that were open at the breach. */
  breach?: { reason: GuardReason; resetAt: number; keys: string[] };
  losses?: number;
}

/** What was there before a pause, and so may stay. */
export interface KeptExposure {
  /** Whatever the broker stamped in this span came before the pause, though we heard of it later. */
  unseen: [from: number, to: number];
  /** The close that set the pause off. What was ordered after it is new, even if we heard of both together. */
  cause?: { time: number; order: string };
  positions: Record<string, string>;
  orders: Record<string, { symbol: string; side: Side; volume: string; filled: string }>;
}

/** "This position down to `target` lots", until the broker shows it. */
export interface CloseIntent {
  source: 'lock' | 'rule' | 'plan';
  target: string;
  mark: CloseMark;
  decidedPrice: string;
  /** Of the holding for which it was decided. */
  heldSince: number;
}

/** A close that we sent and whose deals have not all come. */
export interface Receipt {
  magic: string;
  volume: string;
  decidedPrice: string;
  sentAt: number;
  filledAt: number | null;
  /** When it was answered with an unknown outcome. */
  lostAt?: number;
}

export interface PositionNotes {
  positionId: string;
  side: Side;
  /** The broker's time of the position's last change when we first saw it. */
  heldSince: number;
  lowest: number;
  highest: number;
  watched: [from: number, to: number][];
  intents: CloseIntent[];
  receipts: Receipt[];
  /** The stops that we asked for last, and the trader's own stop that they replaced. */
  backstop?: { prices: string[]; traderStop: string | null };
  toldOfFifo?: boolean;
}

export interface PlanMemory {
  plan: ExitPlan;
  /** While pending: positions that it must not take. */
  passedOver: string[];
  /** While pending: set if it was made with no feed or history, when we could not be sure of the open positions. */
  notBefore: number | null;
  progress: PlanProgress | null;
}

export interface PlanProgress {
  /** The broker's time of the position's last change at attachment, and the later deals that were known by then. */
  dealsFrom: number;
  earlierDeals: string[];
  changedAt: number;
  lastVolume: string;
  /** Additions as the positions showed them, which can be before their deals come. */
  addedSeen: string;
  added: string;
  closedByOthers: string;
  reachedLevels: string[];
  /** Why the plan has volume to close; null when it has none. */
  owing: (CloseMark & { everything: boolean }) | null;
  trailStop: string | null;
}

export interface Peaks {
  /** When the trader last corrected the peak; history before that no longer counts. */
  since: number;
  dayEndBalance: string;
  balance: string;
  equity: string;
  /** As the broker's deals last gave them. */
  history: { dayEndBalance: string; balance: string; balanceToday: string };
}

export const freshDay = (period: TradingDay): DayMemory => ({
  ...period,
  openingBalance: null,
  rebuilt: false,
  openingFloating: null,
  openingSeen: false,
  correctedBalance: null,
  correctedEquity: null,
  requests: 0,
  warned: [],
});

export const peaksAt = (peak: string, since: number): Peaks => ({
  since,
  dayEndBalance: peak,
  balance: peak,
  equity: peak,
  history: { dayEndBalance: '0', balance: '0', balanceToday: '0' },
});

export const freshMemory = (now: number): GuardMemory => ({
  format: 1,
  guardedSince: now,
  ruleSet: null,
  day: freshDay(tradingDayAt(now, DEFAULT_RESET)),
  locks: {},
  kept: null,
  overallLiftedAt: 0,
  streakCountedTo: { time: 0, ticket: '0' },
  positions: {},
  cancels: {},
  flattening: null,
  plans: [],
  peaks: peaksAt('0', 0),
  firstDeposit: null,
  daysTraded: null,
  told: { blind: null, tradeBlock: null, closeFailing: false, expertTrading: false },
});
