import type { Position, Protection } from '../../../../domain/account';
import type { ExitPlan } from '../../../../domain/plans/schema';

/** A price that matters to an open position. */
export type PositionLevel = { price: string } & (
  | { kind: 'guard' | 'trailing' | 'sl' | 'backstop' | 'tp' | 'breakEven' }
  | { kind: 'entry'; position: Position }
  | { kind: 'planTp' | 'planSl'; closePct: string }
);

/** Most important first, which decides whose label shows when there is no room for all. */
const KINDS = ['guard', 'trailing', 'entry', 'sl', 'tp', 'planSl', 'planTp', 'breakEven', 'backstop'];
const AT_THE_BROKER = ['entry', 'sl', 'tp', 'backstop'];

function levelsOfPosition(position: Position, plan: ExitPlan | undefined): PositionLevel[] {
  const single = [
    ['guard', position.guardPrice],
    ['trailing', position.trailingStop],
    [position.slIsBackstop ? 'backstop' : 'sl', position.sl],
    ['tp', position.tp],
    ['breakEven', plan?.breakEvenActive ? plan.entryPrice : null],
  ] as const;
  return [
    { kind: 'entry', price: position.openPrice, position },
    ...single.flatMap(([kind, price]) => (price === null ? [] : { kind, price })),
    ...(plan?.levels ?? []).flatMap(({ kind, price, closePct, filled }): PositionLevel[] =>
      filled || price === null ? [] : [{ kind: kind === 'tp' ? 'planTp' : 'planSl', price, closePct }],
    ),
  ];
}

/**
 * Positions that share a line, as all do at the daily limit, get it once. While Holdline cannot close, its
 * own lines are left out: they would promise what will not happen.
 */
export function levelsOf(positions: Position[], plans: ExitPlan[], protection: Protection): PositionLevel[] {
  const canClose = protection === 'protected' || protection === 'no_rules';
  const levels = new Map<string, PositionLevel>();
  for (const position of positions) {
    const plan = plans.find(({ id }) => id === position.planId);
    for (const level of levelsOfPosition(position, plan)) {
      levels.set(`${level.kind} ${level.kind === 'entry' ? position.id : level.price}`, level);
    }
  }
  return [...levels.values()]
    .filter(({ kind }) => canClose || AT_THE_BROKER.includes(kind))
    .sort((a, b) => KINDS.indexOf(a.kind) - KINDS.indexOf(b.kind));
}
