import { larger, ZERO } from '../../../domain/decimal';
import { HOUR_MS } from '../../../domain/duration';
import { floorParams } from './firmFloors';
import { firmLevels, type LossLevel } from './limits';
import type { AccountRule, Situation } from './verdict';

/** A firm's floor moves up with the balance at the reset, so an open loss that is legal now can fail the account then. */

/** Gold and indices are shut for the hour before midnight in Prague, so the warning must come before that. */
export const RESET_WARNING_MS = 2 * HOUR_MS;
export const RESET_CLOSE_MS = 60_000;

/** The new day's level that the open positions would break, if the reset is at most `withinMs` away. */
export function levelBrokenAtReset(
  { now, limits, equity, floating }: Situation,
  withinMs: number,
): LossLevel | undefined {
  const { rules, figures, initialBalance, peak } = limits;
  if (!rules.firm || now < figures.day.end - withinMs || floating.gte(0)) return undefined;
  const start = { balance: figures.bestBalance, equity, cashFlow: ZERO };
  const levels = firmLevels(rules.firm, initialBalance, start, peak && larger(peak, start.balance));
  return levels.find((level) => equity.lte(level.closeAt));
}

export const resetFloor: AccountRule = (situation) => {
  const level = levelBrokenAtReset(situation, RESET_CLOSE_MS);
  if (!level) return null;
  const params = floorParams(situation, level);
  return { reason: 'daily_loss', event: { code: 'reset_floor_breach', params } };
};
