import { dec, larger, smaller, ZERO, type Decimal } from '../../../domain/decimal';
import type { DayStart } from '../../../domain/firm/floors';
import { DEFAULT_RESET, tradingDayAt, type DayReset } from '../../../domain/tradingDay';
import { balanceChangeOf, inDealOrder } from '../../ledger/deals';
import type { PricesRequest } from '../contract';
import { freshDay, type DayMemory } from '../memory';
import type { GuardState } from '../state';
import { estimateFloating, positionsCarriedOver } from './openingEstimate';

/** A step that comes later than this after the reset no longer holds the reset's prices. */
const RESET_SEEN_WITHIN_MS = 5_000;
/** After a reset that we missed, limits that depend on the start equity wait this long for its estimate. */
const ESTIMATE_WAIT_MS = 1_000;

export interface DayFigures {
  day: DayMemory;
  start: DayStart;
  /** `start.equity` is only the balance, and a better figure is about to come. */
  isStartAwaited: boolean;
  realized: Decimal;
  /** The balance that the deals add up to. */
  bookedBalance: Decimal;
  /** What the broker's balance differs from that: deals that we have yet to see. */
  unexplained: Decimal;
  /**
   * Equity less floating P&L, at its highest and lowest. They differ only while deals are missing, since
   * a missing deal could be a trade or a payout. A limit fires when it is reached either way.
   */
  bestBalance: Decimal;
  worstBalance: Decimal;
}

/** Null until the broker has given a balance: unknown is not zero. */
export function figuresOf(state: GuardState, day: DayMemory): DayFigures | null {
  const { book, deals } = state;
  if (!book.snapshot || day.openingBalance === null) return null;
  const { realized, balanceChange, cashDeals } = deals.totalsSince(day.start);
  // What closed before the reset is yesterday's, even while its deal is late.
  const yesterdays = book.awaited.pnlBefore(day.start);
  const bookedBalance = balanceChange.plus(day.openingBalance).plus(yesterdays);

  // An account that was funded today starts its day with that deposit.
  let opening = bookedBalance.minus(balanceChange);
  for (const deal of cashDeals.toSorted(inDealOrder))
    if (opening.lte(0)) opening = opening.plus(balanceChangeOf(deal));
  const balance = dec(day.correctedBalance ?? opening);

  const unexplained = book.snapshot.balance.minus(bookedBalance).plus(yesterdays);
  const awaited = book.awaited.pnl.minus(yesterdays);
  const missing = unexplained.isZero() ? awaited : unexplained.minus(yesterdays);
  return {
    day,
    start: {
      balance,
      equity: dec(day.correctedEquity ?? balance.plus(day.openingFloating ?? ZERO)),
      cashFlow: bookedBalance.minus(realized).minus(opening),
    },
    isStartAwaited:
      (day.correctedEquity ?? day.openingFloating) === null &&
      book.holdings.some(({ position }) => position.openTime < day.start) &&
      !state.isDue(state.liveSince + ESTIMATE_WAIT_MS),
    realized,
    bookedBalance,
    unexplained,
    bestBalance: bookedBalance.plus(larger(awaited, missing)),
    worstBalance: bookedBalance.plus(smaller(awaited, missing)),
  };
}

/** Works the opening balance out backwards from the broker's balance. Returns whether it moved. */
export function anchorDay({ book, deals, memory: { day } }: GuardState): boolean {
  const before = day.openingBalance;
  if (book.snapshot)
    day.openingBalance = book.snapshot.balance.minus(deals.totalsSince(day.start).balanceChange).toString();
  return day.openingBalance !== before;
}

/** Fills in the opening floating P&L of a day whose reset we did not see, or says which prices that takes. */
export function estimateOpening(state: GuardState, day: DayMemory): PricesRequest | null {
  if (day.openingSeen || !day.rebuilt) return null;
  const carried = positionsCarriedOver(state, day.start);
  const quotes = state.pastPrices?.at === day.start ? state.pastPrices.quotes : null;
  if (carried.length === 0) day.openingFloating = '0';
  else if (quotes && (quotes.length > 0 || day.openingFloating === null)) {
    day.openingFloating = estimateFloating(state, carried, quotes).toString();
  }
  const symbols = [...new Set(carried.map((position) => position.symbol))];
  const isPriced = symbols.every((symbol) => quotes?.some((quote) => quote.symbol === symbol));
  return isPriced ? null : { at: day.start, symbols };
}

/** The day that holds this moment under `reset`, carried over from the current one as far as that is known. */
export function dayUnder(state: GuardState, reset: DayReset): DayMemory {
  const { deals, memory, now } = state;
  const period = tradingDayAt(now, reset);
  if (period.start === memory.day.start) return { ...memory.day, ...period };

  const day = freshDay(period);
  if (period.start < memory.day.end) day.requests = memory.day.requests;
  const figures = figuresOf(state, memory.day);
  if (state.blind || !figures) return day;

  const booked = figures.bookedBalance.minus(state.book.awaited.pnlBefore(memory.day.start));
  day.openingBalance = booked.minus(deals.totalsSince(day.start).balanceChange).toString();
  day.rebuilt = memory.day.rebuilt;
  if (period.start >= memory.day.end && now - period.start <= RESET_SEEN_WITHIN_MS) {
    day.openingFloating = state.book.floating.toString();
    day.openingSeen = true;
  }
  return day;
}

export const resetOf = ({ memory: { ruleSet } }: GuardState): DayReset =>
  ruleSet ? { dayResetTime: ruleSet.dayResetTime, timezone: ruleSet.timezone } : DEFAULT_RESET;
