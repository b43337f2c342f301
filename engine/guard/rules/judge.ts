import { compareTickets } from '../../ledger/deals';
import { figuresOf, type DayFigures } from '../account/day';
import { lacksAClose } from '../account/lateNews';
import type { Closer } from '../closing/closer';
import { isClosingWhole } from '../closing/intents';
import { raiseEquityPeak } from '../firm/peaks';
import { enforceLocks } from '../locks/enforcement';
import { beginBreachLock, beginPause, isCoveredByLock } from '../locks/locks';
import { iso, type GuardState } from '../state';
import { dailyLoss } from './dailyLoss';
import { dailyProfit } from './dailyProfit';
import { firmDaily, firmOverall } from './firmFloors';
import { limitsOf, type Limits } from './limits';
import { lossStreak } from './lossStreak';
import { perTrade } from './perTrade';
import { RESET_CLOSE_MS, RESET_WARNING_MS, resetFloor } from './resetFloor';
import { situationOf, type AccountRule, type Breach, type Situation } from './verdict';
import { warn, warningLevelsOf, type WarningLevel } from './warnings';

/** The gravest first: it names the close. */
const ACCOUNT_RULES: AccountRule[] = [firmOverall, dailyLoss, firmDaily, resetFloor, dailyProfit];

/** The first breach that no lock answers yet. */
export function newBreach(state: GuardState, situation: Situation): Breach | null {
  for (const rule of ACCOUNT_RULES) {
    const breach = rule(situation);
    if (breach && !isCoveredByLock(state.memory, breach.reason)) return breach;
  }
  return null;
}

/** Asks the rules for their verdicts and acts on them. */
export class Judge {
  figures: DayFigures | null = null;
  limits: Limits | null = null;
  private warningLevels: WarningLevel[] = [];

  constructor(
    private readonly state: GuardState,
    private readonly closer: Closer,
  ) {}

  /** Call it when anything but a price has changed. */
  refreshLimits(): void {
    const { memory, startBalance } = this.state;
    this.figures = figuresOf(this.state, memory.day);
    this.limits =
      memory.ruleSet && this.figures && limitsOf(memory.ruleSet, this.figures, startBalance, memory.peaks);
    this.warningLevels = this.limits ? warningLevelsOf(this.limits) : [];
    if (memory.ruleSet?.firm && this.state.isDue(memory.day.end - RESET_WARNING_MS)) {
      this.state.isDue(memory.day.end - RESET_CLOSE_MS);
    }
  }

  judgePrices(): void {
    const { state, closer } = this;
    if (this.limits?.rules.firm?.overall?.trail === 'equity' && raiseEquityPeak(state, this.limits.figures)) {
      this.refreshLimits();
    }
    if (!this.limits) return;
    const situation = situationOf(state, this.limits);

    const breach = newBreach(state, situation);
    if (breach) {
      state.emit(breach.event, { timed: true });
      beginBreachLock(state, breach.reason, state.memory.day.end, state.book.holdings);
      enforceLocks(state, closer);
    }
    for (const holding of situation.holdings) {
      const event = perTrade(situation, holding);
      if (!event || isClosingWhole(state, holding)) continue;
      state.emit(event, { timed: true });
      closer.close(holding, 'rule', { reason: 'per_trade', detail: 0 });
    }
    const { locks } = state.memory;
    if (!locks.daily && !locks.overall) warn(state, situation, this.warningLevels);
  }

  judgeStreak(): void {
    const { state } = this;
    const { memory, now } = state;
    if (!memory.ruleSet?.streakCount) return;
    const { completed } = lossStreak(state, memory.ruleSet, memory.day);
    // Its missing close could be the win that breaks the streak.
    if (!completed || lacksAClose(state)) return;
    const { losses, until, lastTrade } = completed;
    memory.streakCountedTo = { time: until, ticket: lastTrade.ticket };
    state.out.record();
    if (until <= now) return;
    const { time } = lastTrade;
    // The last loss may itself be the fill of an old pending order.
    const order = [lastTrade.order, ...state.book.ordersPlacedBefore(time)].sort(compareTickets).at(-1)!;
    // A streak found in history pauses from now, and leaves what was opened since.
    const wasGuarded = time >= Math.max(state.liveSince, Date.parse(memory.ruleSet.createdAt));
    beginPause(state, 'streak', { since: now, until, losses }, wasGuarded ? { time, order } : undefined);
    state.emit(
      { code: 'streak_paused', params: { losses, until: iso(until) } },
      { key: `streak:${lastTrade.ticket}` },
    );
  }
}
