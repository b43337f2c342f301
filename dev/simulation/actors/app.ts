import { LEVEL_KINDS, type LevelDraft, type LevelKind } from '../../../domain/plans/schema';
import type { Rules } from '../../../domain/rules';
import { toSymbol } from '../../../engine/mt5/translate';
import { HOUR } from '../../broker/core/clock';
import { directionOf, OrderType } from '../../broker/core/records';
import { symbolInfo } from '../../broker/terminal/views';
import { PIPS } from '../referee/planTrack';
import { RESETS } from '../scenario';
import type { World } from '../world';
import { anyPosition, priceAway } from './trader';

/** What the trader asks of Holdline. */

/** Each changes one thing, so that the referee can tell a looser rule by comparing two numbers. */
function drawEdit({ dice, referee, scenario }: World, rules: Rules): Partial<Rules> {
  const { firm } = rules;
  const scaled = (value: string) => (Number(value) * dice.pick([0.6, 1.5])).toFixed(2);
  const optional = (field: 'perTradeMax' | 'dailyProfitTarget') => {
    const value = rules[field];
    return { [field]: value === null ? scenario.rules[field] : dice.chance(0.2) ? null : scaled(value) };
  };
  const edits: Partial<Rules>[] = [
    { dailyLossLimit: scaled(rules.dailyLossLimit) },
    optional('perTradeMax'),
    optional('dailyProfitTarget'),
    { commitMode: !rules.commitMode },
    { backstop: !rules.backstop },
    { firm: firm && { ...firm, marginPct: dice.pick(['0', '20', '50']) } },
  ];
  // What these mean depends on the deals that the guard has seen.
  if (referee.sight.isClear) {
    edits.push(
      dice.pick(RESETS),
      { streakCount: dice.pick([null, 2, 3, 4]) },
      { firm: firm && { ...firm, daily: firm.daily && { ...firm.daily, pct: `${dice.whole(2, 5)}` } } },
    );
  }
  return dice.pick(edits);
}

export const saveRules = ({ engine }: World, rules: Rules): void =>
  engine.command({ type: 'save_rules', save: { ...rules, startBalance: null } });

export function editRules(world: World): void {
  const { rules } = world.referee.rulebook;
  saveRules(world, rules ? { ...rules, ...drawEdit(world, rules) } : world.scenario.rules);
}

export function useControls({ engine, dice, now }: World): void {
  const lockOut = { type: 'lock_out', until: now + dice.duration(1_000, 30 * HOUR) } as const;
  engine.command(dice.pick([{ type: 'flatten' }, { type: 'pause' }, lockOut]));
}

/** Tried under any lock, since most must refuse it. */
export function tryToUnlock({ engine, dice, referee }: World): void {
  if (!referee.locks.isAnyHeld) return;
  engine.command(
    dice.chance(0.7) ? { type: 'resume' } : { type: 'rearm', marginPct: dice.pick(['0', '10']) },
  );
}

function pipsAway(world: World, symbol: string): string {
  const distance = priceAway(world, symbol, 0.6) - world.account.instrument(symbol).quote.bid;
  return (distance / PIPS[symbol]!).toFixed(1);
}

function drawLevels(world: World, symbol: string, side: number, kind: LevelKind): LevelDraft[] {
  const { dice } = world;
  const shares = dice.pick([[], [100], [50], [50, 50], [30, 30, 40], [10, 25, 33], [20, 20, 20, 20, 20]]);
  const direction = 0.6 * directionOf(side) * (kind === 'tp' ? 1 : -1);
  return shares.map((share) => ({
    kind,
    closePct: `${share}`,
    breakEven: kind === 'tp' && dice.chance(0.2),
    ...(dice.chance(0.8)
      ? { triggerUnit: 'pips', trigger: pipsAway(world, symbol) }
      : { triggerUnit: 'price', trigger: `${priceAway(world, symbol, direction)}` }),
  }));
}

export function createPlan(world: World): void {
  const { account, dice, scenario } = world;
  const position = dice.chance(0.7) ? anyPosition(world) : undefined;
  const symbol = position?.symbol ?? dice.pick(scenario.traded);
  const side = position?.type ?? dice.whole(OrderType.Buy, OrderType.Sell);
  const trails = dice.chance(0.4);
  world.engine.command({
    type: 'create_plan',
    planId: `plan${world.now}`,
    symbol: toSymbol(symbolInfo(account, account.instrument(symbol))),
    draft: {
      symbol,
      side: side === OrderType.Buy ? 'buy' : 'sell',
      positionId: position?.identifier ?? null,
      pipSize: null,
      trailDistancePips: trails ? pipsAway(world, symbol) : null,
      trailActivationPips: trails && dice.chance(0.6) ? pipsAway(world, symbol) : null,
      levels: LEVEL_KINDS.flatMap((kind) => drawLevels(world, symbol, side, kind)),
    },
  });
}

export function cancelPlan({ engine, dice, referee }: World): void {
  const planId = dice.pick(referee.plans.ids);
  if (planId) engine.command({ type: 'cancel_plan', planId });
}
