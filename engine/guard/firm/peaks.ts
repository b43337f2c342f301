import { dec, larger, smaller, sumOf, ZERO, type Decimal, type DecimalLike } from '../../../domain/decimal';
import type { FirmOverallRule } from '../../../domain/firm/schema';
import { balanceChangeOf, inDealOrder } from '../../ledger/deals';
import type { DayFigures } from '../account/day';
import type { Peaks } from '../memory';
import type { GuardState } from '../state';

/**
 * Only what we saw ourselves raises a peak for good. What comes from history is replaced by each reading,
 * so that a history that was incomplete cannot leave the floor too high.
 */

const EQUITY_PEAK_SAVE_MS = 250;

export function peakOf({ day, start }: DayFigures, peaks: Peaks, trail: FirmOverallRule['trail']): Decimal {
  const candidates: DecimalLike[] = [peaks.dayEndBalance, peaks.history.dayEndBalance];
  if (day.rebuilt && day.start >= peaks.since) candidates.push(start.balance);
  if (trail !== 'day_end_balance')
    candidates.push(peaks.balance, peaks.history.balance, peaks.history.balanceToday);
  if (trail === 'equity') candidates.push(peaks.equity);
  return trail === 'none' ? ZERO : candidates.map(dec).reduce(larger);
}

export function raisePeak(state: GuardState, kind: 'dayEndBalance' | 'balance', value: DecimalLike): void {
  const { peaks } = state.memory;
  if (dec(value).lte(peaks[kind])) return;
  peaks[kind] = value.toString();
  state.out.record();
}

/** Each position counts at the worse of its last two ticks, so that one stray quote lifts no floor. */
export function raiseEquityPeak(state: GuardState, { worstBalance }: DayFigures): boolean {
  const { book, memory } = state;
  if (book.ahead) return false;
  if (worstBalance.plus(book.floating).lte(memory.peaks.equity) || book.awaited.expiresAt !== Infinity)
    return false;
  const confirmed = worstBalance.plus(
    sumOf(book.holdings, (holding) => smaller(holding.pnl, holding.earlierPnl)),
  );
  if (confirmed.lte(memory.peaks.equity)) return false;
  memory.peaks.equity = confirmed.toString();
  state.saveEvery(EQUITY_PEAK_SAVE_MS);
  return true;
}

/** Finds the balances that today's deals passed through, which covers time that we did not see. */
export function rebuildTodaysPeak({ deals, memory: { day, peaks } }: GuardState): void {
  if (day.openingBalance === null) return;
  const todays = deals.all().filter((deal) => deal.time >= day.start);
  let balance = dec(day.openingBalance);
  let highest = ZERO;
  for (const deal of todays.sort(inDealOrder)) {
    balance = balance.plus(balanceChangeOf(deal));
    if (deal.time >= peaks.since) highest = larger(highest, balance);
  }
  peaks.history.balanceToday = highest.toString();
}

/** Keeps the peaks of a day that is ending. */
export function closeDaysPeaks(state: GuardState): void {
  const { day, peaks } = state.memory;
  const opening = day.correctedBalance ?? day.openingBalance;
  if (opening !== null && day.rebuilt && day.start >= peaks.since) raisePeak(state, 'dayEndBalance', opening);
  raisePeak(state, 'balance', peaks.history.balanceToday);
}
