import { dec, type Decimal } from '../decimal';
import type { Side } from '../market';
import { isBetter, movedInFavour } from './levels';
import type { ExitPlan } from './schema';

export type TrailSettings = Pick<ExitPlan, 'side' | 'pipSize' | 'trailDistancePips' | 'trailActivationPips'>;

export interface Trail {
  side: Side;
  /** Null if it starts at once. */
  startsAt: Decimal | null;
  /** From the best price to the stop, and so negative. */
  behind: Decimal;
}

export function trailOf(settings: TrailSettings, entry: Decimal): Trail | null {
  const { side, pipSize, trailDistancePips, trailActivationPips } = settings;
  if (trailDistancePips === null) return null;
  const inPrice = (pips: string) => dec(pips).times(pipSize);
  return {
    side,
    startsAt: trailActivationPips === null ? null : movedInFavour(side, entry, inPrice(trailActivationPips)),
    behind: inPrice(trailDistancePips).negated(),
  };
}

/** Where the trailing stop stands after `price`. It is `stop` itself unless it has started or tightened. */
export function trailStopAfter(
  { side, startsAt, behind }: Trail,
  stop: Decimal | null,
  price: Decimal,
): Decimal | null {
  if (!stop && startsAt && isBetter(side, startsAt, price)) return null;
  const followed = movedInFavour(side, price, behind);
  return stop && !isBetter(side, followed, stop) ? stop : followed;
}

export interface MovedStop {
  kind: 'trailing' | 'break_even';
  at: Decimal;
}

/** The tighter of the two stops that close whatever is left. */
export function movedStopOf(
  side: Side,
  trailStop: Decimal | null,
  breakEvenAt: Decimal | null,
): MovedStop | null {
  if (breakEvenAt && (!trailStop || isBetter(side, breakEvenAt, trailStop)))
    return { kind: 'break_even', at: breakEvenAt };
  return trailStop && { kind: 'trailing', at: trailStop };
}
