import { larger, percentOf, smaller, type Decimal, type DecimalLike } from '../decimal';
import type { FirmDailyRule, FirmOverallRule } from './schema';

export interface FirmFloor {
  /** The equity at which the firm fails the account. */
  floor: Decimal;
  /** The loss that the firm allows. */
  allowance: Decimal;
}

export interface DayStart {
  balance: Decimal;
  equity: Decimal;
  /** Today's deposits less payouts. They move the daily floor with them, being no profit or loss. */
  cashFlow: Decimal;
}

/** Null when the rule needs a starting balance and there is none. */
export function dailyFloor(rule: FirmDailyRule, initial: Decimal | null, start: DayStart): FirmFloor | null {
  const values = {
    initial,
    balance: start.balance,
    equity: start.equity,
    higher: larger(start.balance, start.equity),
  };
  const base = values[rule.base];
  if (!base) return null;
  const allowance = percentOf(base, rule.pct);
  return { floor: values[rule.anchor].plus(start.cashFlow).minus(allowance), allowance };
}

export function overallFloor(rule: FirmOverallRule, initial: Decimal, highest: Decimal): FirmFloor {
  const peak = rule.trail === 'none' ? initial : larger(initial, highest);
  const allowance = percentOf(rule.base === 'peak' ? peak : initial, rule.pct);
  const floor = peak.minus(allowance);
  return { floor: rule.stopsAtInitial ? smaller(floor, initial) : floor, allowance };
}

/** The equity at which Holdline closes, so that `marginPct` of the allowance is left for slippage and costs. */
export const closeLevelOf = ({ floor, allowance }: FirmFloor, marginPct: DecimalLike): Decimal =>
  floor.plus(percentOf(allowance, marginPct));
