import { percentOf, type Decimal } from '../../../domain/decimal';
import { iso, type GuardState } from '../state';
import { floorParams } from './firmFloors';
import type { Limits, LossLevel } from './limits';
import { levelBrokenAtReset, RESET_WARNING_MS } from './resetFloor';
import type { Situation } from './verdict';

export interface WarningLevel {
  /** The trader's own daily limit and the firm's share their warnings. */
  name: string;
  level: LossLevel;
  usedPct: 50 | 80;
  equity: Decimal;
}

const nameOf = ({ kind }: LossLevel, usedPct: number) =>
  `${kind === 'firm_overall' ? 'overall' : 'daily'}:${usedPct}`;

/** The warnings not yet given today, the graver first. */
export const warningLevelsOf = ({ nearestLosses, figures }: Limits): WarningLevel[] =>
  ([80, 50] as const).flatMap((usedPct) =>
    nearestLosses
      .filter((level) => !figures.day.warned.includes(nameOf(level, usedPct)))
      .map((level) => {
        const equity = level.closeAt.plus(percentOf(level.allowance, 100 - usedPct));
        return { name: nameOf(level, usedPct), level, usedPct, equity };
      }),
  );

export function warn(state: GuardState, situation: Situation, warningLevels: WarningLevel[]): void {
  for (const { name, level, usedPct, equity } of warningLevels) {
    if (situation.equity.gt(equity) || !state.firstTimeToday(name)) continue;
    // A fall past both makes one warning.
    state.firstTimeToday(nameOf(level, 50));
    const room = situation.equity.minus(level.closeAt).toString();
    state.emit({ code: 'limit_near', params: { currency: state.currency, kind: level.kind, usedPct, room } });
  }

  const broken = levelBrokenAtReset(situation, RESET_WARNING_MS);
  if (broken && state.firstTimeToday('reset')) {
    const params = { ...floorParams(situation, broken), resetsAt: iso(state.memory.day.end) };
    state.emit({ code: 'reset_floor_near', params });
  }
}
