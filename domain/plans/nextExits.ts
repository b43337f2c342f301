import { dec } from '../decimal';
import { inFiringOrder, isBetter } from './levels';
import type { ExitPlan } from './schema';
import { movedStopOf } from './trail';

/** What an attached plan closes next if the price gains, and if it loses. */
export function nextExitsOf(
  { side, levels, entryPrice, breakEvenActive }: ExitPlan,
  trailingStop: string | null,
) {
  const waiting = levels.flatMap(({ kind, price, closePct, filled }) =>
    filled || price === null ? [] : [{ kind, at: dec(price), closePct }],
  );
  const [target] = inFiringOrder(waiting, 'tp', side);
  const [stopLevel] = inFiringOrder(waiting, 'sl', side);
  const moved = movedStopOf(
    side,
    trailingStop === null ? null : dec(trailingStop),
    breakEvenActive && entryPrice !== null ? dec(entryPrice) : null,
  );
  const levelComesFirst = !moved || (stopLevel && isBetter(side, stopLevel.at, moved.at));
  return { tp: target, sl: levelComesFirst ? stopLevel : moved };
}
