import { dec, type Decimal, type DecimalLike } from '../decimal';
import type { FieldProblems } from '../problems';
import { isBetter, isReached, levelPrice } from './levels';
import type { LevelDraft, PlanDraft } from './schema';

export interface PlanPrices {
  entry: Decimal;
  /** The price at which the position would close now; leave it out to check sides only. */
  current?: Decimal;
  pipSize: DecimalLike;
}

/**
 * What the prices say against a plan. Before there is a fill (`prices` is null), only levels that no entry
 * could satisfy are wrong. Levels that have already fired are passed over.
 */
export function priceProblems(
  { side, levels }: Pick<PlanDraft, 'side' | 'levels'>,
  prices: PlanPrices | null,
  hasFired: (level: LevelDraft, index: number) => boolean = () => false,
): FieldProblems {
  const problems: FieldProblems = {};
  const fixedStops = levels.filter((level) => level.kind === 'sl' && level.triggerUnit === 'price');

  levels.forEach((level, index) => {
    const field = `levels.${index}.trigger`;
    if (!prices) {
      const isFixedTarget = level.kind === 'tp' && level.triggerUnit === 'price';
      if (isFixedTarget && fixedStops.some((stop) => !isBetter(side, dec(level.trigger), stop.trigger))) {
        problems[field] = 'tp_wrong_side';
      }
    } else if (!hasFired(level, index)) {
      const trigger = levelPrice(level, side, prices.entry, prices.pipSize);
      if (isReached(level.kind, side, trigger, prices.entry)) problems[field] = `${level.kind}_wrong_side`;
      else if (trigger.lte(0)) problems[field] = 'too_large';
      else if (prices.current && isReached(level.kind, side, trigger, prices.current))
        problems[field] = 'fires_at_once';
    }
  });
  return problems;
}
