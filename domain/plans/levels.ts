import { dec, floorToStep, percentOf, smaller, ZERO, type Decimal, type DecimalLike } from '../decimal';
import { directionOf, type Side, type SymbolSpec } from '../market';
import type { LevelDraft, LevelKind } from './schema';

export type VolumeRules = Pick<SymbolSpec, 'volumeMin' | 'volumeStep'>;

/** `price` moved by `distance` in the trade's favour; against it when negative. */
export const movedInFavour = (side: Side, price: Decimal, distance: DecimalLike): Decimal =>
  side === 'buy' ? price.plus(distance) : price.minus(distance);

/** Whether a position would close for more at `price` than at `other`. */
export const isBetter = (side: Side, price: Decimal, other: DecimalLike): boolean =>
  side === 'buy' ? price.gt(other) : price.lt(other);

/** An edit sends levels without ids, so this is how one is recognised. */
export const isSameLevel = (a: LevelDraft, b: LevelDraft): boolean =>
  a.kind === b.kind &&
  a.triggerUnit === b.triggerUnit &&
  dec(a.trigger).eq(b.trigger) &&
  dec(a.closePct).eq(b.closePct);

export function levelPrice(
  level: Pick<LevelDraft, 'kind' | 'trigger' | 'triggerUnit'>,
  side: Side,
  entry: Decimal,
  pipSize: DecimalLike,
): Decimal {
  if (level.triggerUnit === 'price') return dec(level.trigger);
  const distance = dec(level.trigger).times(pipSize);
  return movedInFavour(side, entry, level.kind === 'tp' ? distance : distance.negated());
}

export const isReached = (kind: LevelKind, side: Side, trigger: Decimal, price: Decimal): boolean =>
  kind === 'tp' ? !isBetter(side, trigger, price) : !isBetter(side, price, trigger);

/** The levels of one kind in the order in which a moving price meets them. */
export function inFiringOrder<Level extends { kind: LevelKind; at: Decimal }>(
  levels: Level[],
  kind: LevelKind,
  side: Side,
): Level[] {
  const outwards = directionOf(side) * (kind === 'tp' ? 1 : -1);
  return levels
    .filter((level) => level.kind === kind)
    .sort((a, b) => outwards * (a.at.comparedTo(b.at) ?? 0));
}

/** The most of `wanted` that a broker takes from `held`: whole steps, and neither part below the minimum. */
export function closableVolume(
  wanted: Decimal,
  held: Decimal,
  { volumeMin, volumeStep }: VolumeRules,
): Decimal {
  if (wanted.gte(held)) return held;
  const volume = floorToStep(smaller(wanted, held.minus(volumeMin)), volumeStep);
  return volume.gte(volumeMin) ? volume : ZERO;
}

export interface Tally {
  /** The volume at attachment. */
  base: Decimal;
  /** The percentages of every level reached so far. */
  reachedPct: Decimal;
  closedByPlan: Decimal;
  /** What is open now, after the trader's own closes and additions. */
  held: Decimal;
}

/** What the reached levels still have to close. A share too small to trade stays in the tally for the next level. */
export const volumeOwed = ({ base, reachedPct, closedByPlan, held }: Tally, rules: VolumeRules): Decimal =>
  reachedPct.gte(100) ? held : closableVolume(percentOf(base, reachedPct).minus(closedByPlan), held, rules);
