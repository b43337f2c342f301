import type { LossLimit } from '../../domain/account';
import { dec, floorToStep, larger, smaller, ZERO, type Decimal } from '../../domain/decimal';
import { FIRMS } from '../../domain/firm/firms';
import { closeLevelOf, type FirmFloor } from '../../domain/firm/floors';
import type { Preset } from '../../domain/firm/presets';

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
