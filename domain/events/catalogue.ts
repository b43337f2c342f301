import { z } from 'zod';
import type { BlindReason, LockKind, LossLimitKind, TradeBlock } from '../account';
import type { CloseReason } from '../closeReason';
import { id, isoTime } from '../fields';
import type { Side } from '../market';

const EVENT_TYPES = [
  'breach',
  'close',
  'pause',
  'resume',
  'disconnect',
  'reconnect',
  'warning',
  'info',
] as const;
export type EventType = (typeof EVENT_TYPES)[number];

interface Money {
  currency: string;
}
interface OnPosition {
  positionId: string;
  symbol: string;
  side: Side;
}
interface Breach extends Money {
  /** Holdline could not trade, so it closed nothing. */
  watchOnly: boolean;
}

/** An event is a code with parameters, so that it can be worded in any language. Amounts are decimal strings. */
export interface EventParams {
  daily_loss_breach: Breach & { pnl: string; limit: string };
  daily_profit_reached: Breach & { pnl: string; target: string };
  per_trade_breach: Breach & OnPosition & { pnl: string; limit: string };
  firm_daily_breach: Breach & { equity: string; closeAt: string; floor: string };
  firm_overall_breach: Breach & { equity: string; closeAt: string; floor: string };
  /** In the last minute before the reset, open positions would have broken the new day's floor. */
  reset_floor_breach: Breach & { equity: string; closeAt: string; floor: string };
  /** Found in the broker's deals: the engine stopped between sending the closes and recording why. */
  breach_recovered: { reason: 'daily_loss' | 'daily_profit' | 'overall_loss' };

  position_closed: Money &
    OnPosition & {
      tradeId: string;
      reason: CloseReason;
      volume: string;
      price: string;
      pnl: string;
      /** Part of the position is still open, so there is no trade to show yet. */
      partial: boolean;
    };
  order_cancelled: { symbol: string; ticket: string };
  flat: { reason: CloseReason; tookMs: number };

  /** One for each attempt. A null `retcode` means that no answer came. */
  close_refused: OnPosition & { retcode: number | null; attempt: number };
  close_unconfirmed: OnPosition & { retcode: number | null; attempt: number };
  cancel_refused: { symbol: string; ticket: string; retcode: number | null; attempt: number };
  close_failing: { symbol: string; retcode: number | null };
  close_blocked_by_fifo: OnPosition;

  locked: { kind: LockKind; until: string | null };
  streak_paused: { losses: number; until: string };
  unlocked: { kind: LockKind; stillLocked: boolean };
  expert_trading_while_locked: { symbol: string };

  protection_lost: { reason: BlindReason };
  protection_restored: { blindMs: number };
  trading_blocked: { reason: TradeBlock };
  trading_restored: Record<string, never>;

  limit_near: Money & { kind: LossLimitKind; usedPct: 50 | 80; room: string };
  reset_floor_near: Money & { equity: string; closeAt: string; floor: string; resetsAt: string };
  requests_near_cap: { requests: number; cap: number };
  rules_loosened: { version: number };

  plan_attached: OnPosition & { planId: string };
  plan_wrong_side: OnPosition & { planId: string; price: string };
  break_even_set: OnPosition & { planId: string; price: string };
  backstop_refused: OnPosition & { retcode: number | null };
}
export type EventCode = keyof EventParams;

/** A code with the parameters that belong to it. */
export type CodedEvent = { [Code in EventCode]: { code: Code; params: EventParams[Code] } }[EventCode];

export const EVENT_TYPE_OF: Record<EventCode, EventType> = {
  daily_loss_breach: 'breach',
  daily_profit_reached: 'breach',
  per_trade_breach: 'breach',
  firm_daily_breach: 'breach',
  firm_overall_breach: 'breach',
  reset_floor_breach: 'breach',
  breach_recovered: 'breach',
  position_closed: 'close',
  order_cancelled: 'info',
  flat: 'info',
  close_refused: 'warning',
  close_unconfirmed: 'warning',
  cancel_refused: 'warning',
  close_failing: 'warning',
  close_blocked_by_fifo: 'warning',
  locked: 'pause',
  streak_paused: 'pause',
  unlocked: 'resume',
  expert_trading_while_locked: 'warning',
  protection_lost: 'disconnect',
  protection_restored: 'reconnect',
  trading_blocked: 'warning',
  trading_restored: 'info',
  limit_near: 'warning',
  reset_floor_near: 'warning',
  requests_near_cap: 'warning',
  rules_loosened: 'info',
  plan_attached: 'info',
  plan_wrong_side: 'warning',
  break_even_set: 'info',
  backstop_refused: 'warning',
};

export const riskEventSchema = z.object({
  id,
  accountId: id,
  type: z.enum(EVENT_TYPES),
  code: z.enum(Object.keys(EVENT_TYPE_OF) as EventCode[]),
  params: z.record(z.string(), z.any()),
  detail: z.string().describe('The event in English'),
  at: isoTime,
  latencyMs: z.number().nullable().describe('From tick received to order sent, rounded up'),
  latencyMicros: z.number().nullable(),
});
export type RiskEvent = Omit<z.infer<typeof riskEventSchema>, 'code' | 'params'> & CodedEvent;
