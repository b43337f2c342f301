import { dec, larger, percentOf, sumOf, ZERO, type Decimal } from '../decimal';
import { directionOf, type SymbolDetail } from '../market';
import { inFiringOrder, isReached, levelPrice, volumeOwed, type Tally, type VolumeRules } from './levels';
import { LEVEL_KINDS, type ExitLevel, type LevelKind } from './schema';
import { movedStopOf, trailOf, trailStopAfter, type MovedStop, type TrailSettings } from './trail';

type LadderLevel = Pick<ExitLevel, 'kind' | 'trigger' | 'triggerUnit' | 'closePct' | 'filled'>;

/** A real position, or one that the trader supposes. */
export interface LadderTrade extends Pick<Tally, 'base' | 'held'> {
  entry: Decimal;
  current: Decimal;
  trailStop: Decimal | null;
  breakEvenActive: boolean;
}

interface Close<Level> {
  kind: LevelKind | MovedStop['kind'];
  at: Decimal;
  level?: Level;
  lots: Decimal;
  /** What the volume step kept this level from closing. */
  carried: Decimal;
}

export interface Rung<Level> extends Close<Level> {
  pips: Decimal;
  money: Decimal | null;
}

export interface Ladder<Level> {
  /** Filled levels, then take-profits, then stops, each in the order in which they fire. */
  rungs: Rung<Level>[];
  /** Null once the trail has started. */
  trailStartsAt: Decimal | null;
  /** The trade's result if the price runs straight through the take-profits. */
  reward: Decimal | null;
  /** The same for the stops. Above zero once they lock in a gain. */
  risk: Decimal | null;
  /** Null unless the stops close everything, at a loss. */
  rewardToRisk: Decimal | null;
  lotsWithoutTarget: Decimal;
  lotsWithoutStop: Decimal;
}

function closeInTurn<Level extends LadderLevel>(
  triggers: { at: Decimal; level: Level }[],
  from: Tally,
  rules: VolumeRules,
) {
  const tally = { ...from };
  const closes = triggers.map(({ at, level }): Close<Level> => {
    tally.reachedPct = tally.reachedPct.plus(level.closePct);
    const lots = volumeOwed(tally, rules);
    tally.closedByPlan = tally.closedByPlan.plus(lots);
    tally.held = tally.held.minus(lots);
    const short = larger(percentOf(tally.base, tally.reachedPct).minus(tally.closedByPlan), ZERO);
    return { kind: level.kind, at, level, lots, carried: tally.held.isZero() ? ZERO : short };
  });
  return { closes, tally };
}

/** What each level would close and pay if it filled at its own price, before costs. */
export function ladderOf<Level extends LadderLevel>(
  plan: TrailSettings & { levels: Level[] },
  { entry, current, base, held, ...stops }: LadderTrade,
  symbol: VolumeRules & Pick<SymbolDetail, 'moneyPerPrice'>,
): Ladder<Level> {
  const { side, pipSize } = plan;
  const priced = plan.levels.map((level) => ({
    kind: level.kind,
    at: levelPrice(level, side, entry, pipSize),
    level,
  }));
  const inOrder = (kind: LevelKind, filled: boolean) =>
    inFiringOrder(priced, kind, side).filter(({ level }) => level.filled === filled);

  const trail = trailOf(plan, entry);
  const trailStop = trail && trailStopAfter(trail, stops.trailStop, current);
  const movedStop = movedStopOf(side, trailStop, stops.breakEvenActive ? entry : null);
  const isOvertaken = ({ at }: { at: Decimal }) =>
    movedStop !== null && !isReached('sl', side, at, movedStop.at);

  const untouched = { base, held: base, reachedPct: ZERO, closedByPlan: ZERO };
  const past = closeInTurn(
    LEVEL_KINDS.flatMap((kind) => inOrder(kind, true)),
    untouched,
    symbol,
  );
  const now = { ...past.tally, held };
  const stopLevels = inOrder('sl', false);
  const up = closeInTurn(inOrder('tp', false), now, symbol);
  const down = closeInTurn(
    stopLevels.filter((stop) => !isOvertaken(stop)),
    now,
    symbol,
  );
  if (movedStop) down.closes.push({ ...movedStop, lots: down.tally.held, carried: ZERO });
  const overtaken = stopLevels.filter(isOvertaken).map((stop) => ({ ...stop, lots: ZERO, carried: ZERO }));
  const lotsWithoutStop = movedStop ? ZERO : down.tally.held;

  const moveTo = (at: Decimal) => at.minus(entry).times(directionOf(side));
  const gainOf = ({ at, lots }: Close<Level>) => moveTo(at).times(lots);
  const resultOf = (closes: Close<Level>[]) =>
    closes.length > 0 ? sumOf([...past.closes, ...closes], gainOf) : null;
  const inMoney = (gain: Decimal | null) =>
    gain && symbol.moneyPerPrice ? dec(symbol.moneyPerPrice).times(gain) : null;
  const [best, worst] = [resultOf(up.closes), resultOf(down.closes)];

  return {
    rungs: [...past.closes, ...up.closes, ...down.closes, ...overtaken].map((close) => ({
      ...close,
      pips: moveTo(close.at).div(pipSize),
      money: inMoney(gainOf(close)),
    })),
    trailStartsAt: trailStop ? null : (trail?.startsAt ?? null),
    reward: inMoney(best),
    risk: inMoney(worst),
    rewardToRisk: best?.gt(0) && worst?.lt(0) && lotsWithoutStop.isZero() ? best.div(worst).negated() : null,
    lotsWithoutTarget: up.tally.held,
    lotsWithoutStop,
  };
}
