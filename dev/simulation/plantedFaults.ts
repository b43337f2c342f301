import type { Check } from './referee/violation';

export interface PlantedFault {
  name: string;
  /** Under engine/guard. */
  file: string;
  replace: string;
  by: string;
  caughtBy: Check;
}

/** At least one for each check that guards the trader's money. */
export const PLANTED_FAULTS: PlantedFault[] = [
  {
    name: "Only a message's last tick is judged",
    file: 'guard.ts',
    replace: 'if (next?.time === tick.time && !moment.includes(next.symbol)) continue;',
    by: 'if (next) continue;',
    caughtBy: 'unanswered',
  },
  {
    name: 'A refused close waits a minute',
    file: 'closing/gates.ts',
    replace: 'const RETRY_MS = 1_000',
    by: 'const RETRY_MS = 60_000',
    caughtBy: 'unanswered',
  },
  {
    name: "The firm's floors have no margin",
    file: 'rules/limits.ts',
    replace: 'closeLevelOf(found, firm.marginPct)',
    by: 'closeLevelOf(found, 0)',
    caughtBy: 'unanswered',
  },
  {
    name: 'A zero quote is believed',
    file: 'account/book.ts',
    replace: 'isUsableQuote(tick)',
    by: 'tick.ask >= tick.bid',
    caughtBy: 'no_cause',
  },
  {
    name: 'A win does not end a streak',
    file: 'rules/lossStreak.ts',
    replace: "trade.result === 'win' ||",
    by: '',
    caughtBy: 'no_cause',
  },
  {
    name: 'A list of positions that lags the deals is believed',
    file: 'account/lateNews.ts',
    replace: 'if (recent.length === 0) return position.volume;',
    by: 'return position.volume;',
    caughtBy: 'added_exposure',
  },
  {
    name: "A level's own close is taken for the trader's, so it fires again",
    file: 'plans/runningPlan.ts',
    replace: 'exits.filter((deal) => !isLevelDeal(deal))',
    by: 'exits',
    caughtBy: 'fired_twice',
  },
  {
    name: 'Resume lifts any lock',
    file: 'locks/lockCommands.ts',
    replace: "kind !== 'manual'",
    by: 'false',
    caughtBy: 'lock_ended_early',
  },
  {
    name: 'A lock is lost in a crash between sending and recording',
    file: 'closing/aftermath.ts',
    replace: 'recoverLock(state, deal, mark);',
    by: '',
    caughtBy: 'lock_ended_early',
  },
  {
    name: 'The trailing stop follows the price back',
    file: 'plans/runningPlan.ts',
    replace: 'trailStopAfter(trail, trailStop, price)',
    by: 'trailStopAfter(trail, null, price)',
    caughtBy: 'trail_loosened',
  },
  {
    name: "The backstop forgets the trader's stop",
    file: 'firm/backstop.ts',
    replace: 'return replaced ? dec(replaced) : null;',
    by: 'return null;',
    caughtBy: 'stop_loosened',
  },
  {
    name: 'A deposit counts as profit',
    file: 'account/dealWindow.ts',
    replace: 'else totals.realized',
    by: 'totals.realized',
    caughtBy: 'wrong_figure',
  },
  {
    name: 'A repeated deal counts twice',
    file: 'account/dealWindow.ts',
    replace: 'if (known && isSame(known, deal)) continue;',
    by: 'if (known) { if (this.totals) addToTotals(this.totals, deal); continue; }',
    caughtBy: 'wrong_figure',
  },
];
