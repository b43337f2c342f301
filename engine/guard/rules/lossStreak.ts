import type { CloseReason } from '../../../domain/closeReason';
import type { Rules } from '../../../domain/rules';
import { DEFAULT_RESET, tradingDayAt, type DayReset, type TradingDay } from '../../../domain/tradingDay';
import { compareTickets } from '../../ledger/deals';
import type { ClosedTrade } from '../account/dealWindow';
import { positionKey } from '../account/holding';
import type { GuardState } from '../state';

const LOCK_REASONS: CloseReason[] = ['locked', 'daily_loss', 'daily_profit', 'overall_loss'];

export interface Streak {
  losses: number;
  /** The last streak to reach the count. Its cooldown may be over already. */
  completed: { losses: number; until: number; lastTrade: ClosedTrade } | null;
}

/** Not always 24 hours earlier, and asking the zone is too slow for every snapshot. */
const earlierStarts = new WeakMap<TradingDay, number>();

function startOfDayBefore(day: TradingDay, reset: DayReset): number {
  const start = earlierStarts.get(day) ?? tradingDayAt(day.start - 1, reset).start;
  earlierStarts.set(day, start);
  return start;
}

/** Counts from the deals each time, so trades made while we were away count like any others. */
export function lossStreak(
  { deals, book, memory, now }: GuardState,
  rules: Rules | null,
  day: TradingDay,
): Streak {
  const streak: Streak = { losses: 0, completed: null };
  const counted = memory.streakCountedTo;
  // Yesterday's last streak may still be cooling down.
  let countFrom = Math.max(counted.time, startOfDayBefore(day, rules ?? DEFAULT_RESET));
  let lastTime = 0;

  for (const trade of deals.closedTrades()) {
    if (trade.time < countFrom || LOCK_REASONS.includes(trade.reason)) continue;
    if (compareTickets(trade.ticket, counted.ticket) <= 0) continue;
    if (trade.isLatest && !book.isOver(positionKey(trade.positionId, trade.side))) continue;

    if (trade.result === 'win' || (lastTime < day.start && trade.time >= day.start)) streak.losses = 0;
    if (trade.result === 'loss') streak.losses += 1;
    lastTime = trade.time;
    if (rules?.streakCount && streak.losses >= rules.streakCount) {
      countFrom = Math.min(trade.time, now) + rules.cooldownMinutes * 60_000;
      streak.completed = { losses: streak.losses, until: countFrom, lastTrade: trade };
      streak.losses = 0;
    }
  }
  if (lastTime < day.start) streak.losses = 0;
  return streak;
}
