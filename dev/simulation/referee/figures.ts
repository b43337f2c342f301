import type { AccountLive } from '../../../domain/account';
import type { World } from '../world';
import { POSSIBLY, SURELY } from './rulebook';

const HALF_A_CENT = 0.005;

/** Holds what the guard shows the trader against the broker's books. Call it when it has been shown everything. */
export function checkFigures(world: World, view: AccountLive): void {
  const { books, rulebook, duties } = world.referee;
  const { latest } = books;
  const { opening, day, rules } = rulebook;
  const compare = (name: string, shown: string | number | null | undefined, truth: number, doubt = 0) => {
    if (Math.abs(Number(shown ?? NaN) - truth) <= doubt + HALF_A_CENT) return;
    world.fail('wrong_figure', `${name} reads ${shown}, and is ${truth}`);
  };

  const protection = duties.isTradingBlocked ? 'watch_only' : rules ? 'protected' : 'no_rules';
  if (view.protection !== protection && view.protectionReason !== 'trading_disabled')
    world.fail('wrong_figure', `The account reads ${view.protection}, and is ${protection}`);
  compare('The next reset', Date.parse(view.day?.resetsAt ?? ''), day.end);
  compare('Realized P&L', view.day?.realizedPnl, rulebook.realizedAt(latest));
  compare('Floating P&L', view.day?.floatingPnl, latest.floating, latest.doubt);
  compare('The start balance', view.day?.startBalance, opening.balance);
  compare(
    'The start equity',
    view.day?.startEquity,
    opening.balance + opening.floating,
    rulebook.openingDoubt,
  );
  compare('The number of positions', view.positions.length, latest.holdings.length);

  for (const { trade, pnl, tolerance } of latest.holdings) {
    const shown = view.positions.find(({ id }) => id === trade.position.identifier);
    compare("A position's volume", shown?.volume, trade.position.volume);
    compare("A position's P&L", shown?.floatingPnl, pnl, tolerance);
    if (
      !shown?.closing &&
      (duties.isTradingBlocked ? trade.plan?.possible : trade.plan?.sure)?.duePct !== Infinity &&
      trade.plan?.sure?.isLooserThanTrail(shown!.trailingStop)
    )
      world.fail('trail_loosened', `${trade} trails at ${shown!.trailingStop}`);
  }

  if (view.peak === null) return;
  const [lowest, highest] = [rulebook.peak(SURELY), rulebook.peak(POSSIBLY)];
  compare('The peak', view.peak, (lowest + highest) / 2, (highest - lowest) / 2);
  // Which equity two ticks have confirmed is the guard's call, within those bounds. It may not go back on it.
  rulebook.raisePeaks(SURELY, 0, Number(view.peak));
}
