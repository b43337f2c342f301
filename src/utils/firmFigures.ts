import type { Account, LossLimit } from '../../domain/account';
import { dec, floorToStep, larger, smaller, ZERO, type Decimal } from '../../domain/decimal';
import { FIRMS } from '../../domain/firm/firms';
import {
  closeLevelOf,
  dailyFloor,
  overallFloor,
  type DayStart,
  type FirmFloor,
} from '../../domain/firm/floors';
import type { Preset } from '../../domain/firm/presets';
import type { Corrections, FirmDailyRule, FirmOverallRule } from '../../domain/firm/schema';
import { limitInMoney, type Rules } from '../../domain/rules';

export const programmeName = (preset: Preset) => `${FIRMS[preset.firm].name} ${preset.name}`;

/** The firm's own allowance is ours plus the margin. */
export const firmFloorOf = (floor: string, { allowance, closeAt }: LossLimit): FirmFloor => ({
  floor: dec(floor),
  allowance: dec(allowance).plus(closeAt).minus(floor),
});

/** A margin that gives half of what is left above the floor back to trading, and keeps the other half. */
export function suggestedMargin(level: FirmFloor, equity: string, marginPct: string): Decimal {
  if (closeLevelOf(level, marginPct).lt(equity)) return dec(marginPct);
  const leftPct = dec(equity).minus(level.floor).div(level.allowance).times(100);
  return larger(floorToStep(leftPct.div(2), '0.1'), ZERO);
}

/** How far the balance has come from the start towards the target, from 0 to 100. */
export function targetProgressPct(balance: string, start: string, target: string): number {
  const made = dec(balance).minus(start).div(dec(target).minus(start));
  return smaller(larger(made, ZERO), dec(1)).times(100).toNumber();
}

const decimalOrNull = (text: string | null) => (text === null ? null : dec(text));

/** Today's deposits and payouts are not reported, but they are all that the reported floor has beyond the rule. */
function cashFlowOf({ floors, startBalance }: Account, rule: FirmDailyRule, start: DayStart): Decimal {
  const bare = dailyFloor(rule, decimalOrNull(startBalance), start);
  return bare && floors.daily !== null ? dec(floors.daily).minus(bare.floor) : ZERO;
}

function peakAfter(account: Account, { trail }: FirmOverallRule, corrections: Corrections): Decimal {
  const balance = trail === 'day_end_balance' ? ZERO : dec(account.balance ?? 0);
  if (corrections.peak !== null) return larger(dec(corrections.peak), balance);
  // A peak is never reported below the starting balance, so one that equals it says nothing.
  const reached = dec(account.peak ?? 0).gt(account.startBalance ?? 0) ? dec(account.peak ?? 0) : balance;
  return larger(reached, dec(corrections.dayStartBalance ?? 0));
}

/** Where corrections would put the floors, and whether a limit would then fire. One stray digit could do that. */
export function outlookAfter(account: Account, rules: Rules, corrections: Corrections) {
  const { day, equity, positions } = account;
  const { firm } = rules;
  if (!day || equity === null || !firm) return null;

  const before = { balance: dec(day.startBalance), equity: dec(day.startEquity), cashFlow: ZERO };
  const balance = dec(corrections.dayStartBalance ?? before.balance);
  const start = {
    balance,
    equity: dec(corrections.dayStartEquity ?? before.equity.plus(balance).minus(before.balance)),
    cashFlow: firm.daily ? cashFlowOf(account, firm.daily, before) : ZERO,
  };
  const initial = decimalOrNull(corrections.startBalance ?? account.startBalance);
  const daily = firm.daily && dailyFloor(firm.daily, initial, start);
  const overall =
    firm.overall &&
    initial &&
    overallFloor(firm.overall, initial, peakAfter(account, firm.overall, corrections));

  const dailyLimit = limitInMoney(rules.dailyLossLimit, rules.dailyLossMode, start.equity);
  const cap = rules.perTradeMax && limitInMoney(rules.perTradeMax, rules.perTradeMode, start.equity);
  const fires =
    [daily, overall].some((level) => level && closeLevelOf(level, firm.marginPct).gte(equity)) ||
    dailyLimit.plus(day.realizedPnl).plus(day.floatingPnl).lte(0) ||
    positions.some(({ floatingPnl }) => cap && cap.plus(floatingPnl).lte(0));
  return { daily: daily?.floor, overall: overall?.floor, fires };
}
