import type { LossLimitKind } from '../../../domain/account';
import { dec, larger, type Decimal } from '../../../domain/decimal';
import {
  closeLevelOf,
  dailyFloor,
  overallFloor,
  type DayStart,
  type FirmFloor,
} from '../../../domain/firm/floors';
import type { FirmRules } from '../../../domain/firm/schema';
import { limitInMoney, type LimitMode, type Rules } from '../../../domain/rules';
import type { DayFigures } from '../account/day';
import { peakOf } from '../firm/peaks';
import type { Peaks } from '../memory';

export interface LossLevel {
  kind: LossLimitKind;
  /** The equity at which everything closes. */
  closeAt: Decimal;
  /** The limit itself: the firm's floor, or `closeAt` again for the trader's own. */
  floor: Decimal;
  /** What may be lost before `closeAt`. */
  allowance: Decimal;
}

/** The rules as levels of equity and money, worked out once so that a tick only compares. */
export interface Limits {
  rules: Rules;
  figures: DayFigures;
  initialBalance: Decimal | null;
  peak: Decimal | null;
  losses: Partial<Record<LossLimitKind, LossLevel>>;
  /** Highest first. */
  nearestLosses: LossLevel[];
  /** The equity at which the day's P&L is zero. */
  breakEven: Decimal;
  profitAt: Decimal | null;
  /** The P&L, below zero, at which a position closes. */
  perTradePnl: Decimal | null;
}

export function firmLevels(
  firm: FirmRules,
  initial: Decimal | null,
  start: DayStart | null,
  peak: Decimal | null,
) {
  const levels: LossLevel[] = [];
  const add = (kind: LossLimitKind, found: FirmFloor | null) => {
    if (!found || found.allowance.lte(0)) return;
    const closeAt = closeLevelOf(found, firm.marginPct);
    levels.push({
      kind,
      closeAt,
      floor: found.floor,
      allowance: found.floor.plus(found.allowance).minus(closeAt),
    });
  };
  add('firm_overall', firm.overall && initial && peak && overallFloor(firm.overall, initial, peak));
  add('firm_daily', firm.daily && start && dailyFloor(firm.daily, initial, start));
  return levels;
}

export function limitsOf(
  rules: Rules,
  figures: DayFigures,
  startBalance: string | null,
  peaks: Peaks,
): Limits {
  const { day, start, isStartAwaited } = figures;
  const { firm } = rules;
  const inMoney = (limit: string | null, mode: LimitMode) => {
    if (limit === null || (mode === 'pct' && isStartAwaited)) return null;
    const amount = limitInMoney(limit, mode, start.equity);
    // A percentage of an empty account is no limit.
    return amount.gt(0) ? amount : null;
  };
  const initialBalance = startBalance === null ? null : dec(startBalance);
  const peak =
    initialBalance && firm?.overall
      ? larger(initialBalance, peakOf(figures, peaks, firm.overall.trail))
      : null;
  const breakEven = figures.bookedBalance.minus(figures.realized);

  // Until the opening equity is estimated it reads as the balance, which could put a floor on it far too high.
  const lacksAnchor =
    firm?.daily?.anchor === 'equity' && (day.correctedEquity ?? day.openingFloating) === null;
  const lacksBase = firm?.daily?.base === 'equity' && isStartAwaited;
  const levels = firm
    ? firmLevels(firm, initialBalance, day.rebuilt && !lacksAnchor && !lacksBase ? start : null, peak)
    : [];
  const allowance = day.rebuilt && inMoney(rules.dailyLossLimit, rules.dailyLossMode);
  if (allowance) {
    const closeAt = breakEven.minus(allowance);
    levels.push({ kind: 'own_daily', closeAt, floor: closeAt, allowance });
  }

  return {
    rules,
    figures,
    initialBalance,
    peak,
    losses: Object.fromEntries(levels.map((level) => [level.kind, level])),
    nearestLosses: levels.sort((a, b) => b.closeAt.comparedTo(a.closeAt) ?? 0),
    breakEven,
    profitAt:
      day.rebuilt && rules.dailyProfitTarget !== null ? breakEven.plus(rules.dailyProfitTarget) : null,
    perTradePnl: inMoney(rules.perTradeMax, rules.perTradeMode)?.negated() ?? null,
  };
}
