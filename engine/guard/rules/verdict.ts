import type { GuardReason } from '../../../domain/closeReason';
import type { Decimal } from '../../../domain/decimal';
import type { CodedEvent } from '../../../domain/events/catalogue';
import type { Holding } from '../account/holding';
import { hasUnlistedEntry } from '../account/lateNews';
import type { GuardState } from '../state';
import type { Limits } from './limits';

/** All that a rule may look at. */
export interface Situation {
  now: number;
  limits: Limits;
  holdings: Holding[];
  floating: Decimal;
  /** Without credit, and at its best while deals are missing. */
  equity: Decimal;
  /** The parameters that every breach has. */
  account: { currency: string; watchOnly: boolean };
  /** Whether `floating` leaves out a fill. It reads every deal, so ask it last. */
  hasUnlistedEntry(): boolean;
}

export function situationOf(state: GuardState, limits: Limits): Situation {
  const { now, book, currency } = state;
  return {
    now,
    limits,
    holdings: book.holdings,
    floating: book.floating,
    equity: limits.figures.bestBalance.plus(book.floating),
    account: { currency, watchOnly: Boolean(book.snapshot?.tradeBlock) },
    hasUnlistedEntry: () => hasUnlistedEntry(state),
  };
}

/** Close everything and lock. */
export interface Breach {
  reason: Extract<GuardReason, 'daily_loss' | 'daily_profit' | 'overall_loss'>;
  event: CodedEvent;
}

export type AccountRule = (situation: Situation) => Breach | null;
