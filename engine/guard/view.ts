import {
  LOCK_KINDS,
  type AccountLive,
  type DayState,
  type Floors,
  type Lock,
  type LossLimit,
  type Position,
} from '../../domain/account';
import { dec, larger, percentOf, ZERO, type Decimal } from '../../domain/decimal';
import type { DayFigures } from './account/day';
import type { Holding } from './account/holding';
import type { Closer } from './closing/closer';
import { leadingIntent } from './closing/intents';
import { isBackstop } from './firm/backstop';
import type { Plans } from './plans/plans';
import { protectionOf } from './protection';
import { ruleExitsIn, type RuleExit } from './rules/exitPrices';
import type { Judge } from './rules/judge';
import type { Limits } from './rules/limits';
import { lossStreak } from './rules/lossStreak';
import { situationOf, type Situation } from './rules/verdict';
import { iso, type GuardState } from './state';

/** The guard's state as clients see it. */

const text = (value: Decimal | null | undefined) => value?.toString() ?? null;
const cents = (amount: Decimal) => amount.decimalPlaces(2).toString();

export function floorsOf(limits: Limits | null): Floors {
  const shown = (amount: Decimal | undefined) => (amount ? cents(amount) : null);
  return {
    daily: shown(limits?.losses.firm_daily?.floor),
    overall: shown(limits?.losses.firm_overall?.floor),
    closeAt: shown(limits?.nearestLosses[0]?.closeAt),
  };
}

const lossLimitsOf = ({ limits, equity }: Situation): LossLimit[] =>
  limits.nearestLosses.map(({ kind, closeAt, allowance }) => {
    const room = larger(equity.minus(closeAt), ZERO);
    const used = Math.max(allowance.minus(room).toNumber() / allowance.toNumber(), 0);
    return {
      kind,
      closeAt: cents(closeAt),
      allowance: cents(allowance),
      room: cents(room),
      usedPct: Math.round(used * 10_000) / 100,
    };
  });

const locksOf = ({ memory }: GuardState): Lock[] =>
  LOCK_KINDS.flatMap((kind) => {
    const lock = memory.locks[kind];
    if (!lock) return [];
    const until = lock.until === null ? null : iso(lock.until);
    const rearmFrom = kind === 'overall' && lock.breach ? iso(lock.breach.resetAt) : null;
    return [{ kind, cause: lock.breach?.reason ?? null, since: iso(lock.since), until, rearmFrom }];
  });

function dayOf(state: GuardState, { day, start, realized }: DayFigures): DayState {
  const { book, memory } = state;
  const cooling = memory.locks.streak;
  const lossesOfPause = cooling && cooling.since >= day.start ? cooling.losses : undefined;
  return {
    accountId: state.accountId,
    tradingDay: day.date,
    resetsAt: iso(day.end),
    startBalance: start.balance.toString(),
    startEquity: start.equity.toString(),
    startEstimated: !day.openingSeen && day.correctedEquity === null && day.openingFloating !== '0',
    realizedPnl: realized.toString(),
    floatingPnl: book.floating.plus(book.awaited.pnl).toString(),
    consecutiveLosses: lossesOfPause ?? lossStreak(state, memory.ruleSet, day).losses,
    requests: day.requests,
  };
}

function positionOf(state: GuardState, plans: Plans, holding: Holding, exit: RuleExit | null): Position {
  const { position, market, side } = holding;
  const running = plans.on(holding);
  const digits = market.spec?.digits ?? position.openPrice.decimalPlaces() ?? 0;
  const trailingStop = running?.progress.trailStop ?? null;
  return {
    id: position.id,
    accountId: state.accountId,
    symbol: position.symbol,
    side,
    volume: holding.volume.toString(),
    openPrice: position.openPrice.toString(),
    openTime: iso(position.openTime),
    currentPrice: holding.price.toString(),
    digits,
    pipSize: market.spec?.pipSize ?? null,
    sl: text(position.sl),
    tp: text(position.tp),
    slIsBackstop: isBackstop(holding),
    floatingPnl: holding.pnl.toString(),
    guardPrice: text(exit?.price.decimalPlaces(digits)),
    planId: running?.plan.id ?? null,
    trailingActive: trailingStop !== null,
    trailingStop,
    closing: state.book.snapshot?.tradeBlock ? null : (leadingIntent(state, holding)?.mark.reason ?? null),
  };
}

export function viewOf(
  state: GuardState,
  { limits, figures }: Judge,
  closer: Closer,
  plans: Plans,
): AccountLive {
  const { book, memory, deals, startBalance } = state;
  const { snapshot } = book;
  const situation = limits && situationOf(state, limits);
  const ruleExitOf = situation && ruleExitsIn(situation);
  const locks = locksOf(state);
  const targetPct = memory.ruleSet?.firm?.targetPct;
  const notYetBooked = figures?.unexplained.isZero() ? book.awaited.pnl : ZERO;

  return {
    currency: snapshot?.currency ?? null,
    startBalance,
    firstDeposit: memory.firstDeposit,
    balance: text(snapshot?.balance),
    equity: text(snapshot?.balance.plus(snapshot.credit).plus(book.floating).plus(notYetBooked)),
    ...protectionOf(state, closer),
    lockState: locks[0] ? `paused_${locks[0].kind}` : 'active',
    pauseUntil: locks[0]?.until ?? null,
    locks,
    lastTickAt: book.lastTickAt === null ? null : iso(book.lastTickAt),
    rulesVersion: memory.ruleSet?.version ?? null,
    day: figures?.day.rebuilt ? dayOf(state, figures) : null,
    lossLimits: situation ? lossLimitsOf(situation) : [],
    floors: floorsOf(limits),
    peak: text(limits?.peak),
    targetBalance:
      startBalance && targetPct ? cents(dec(startBalance).plus(percentOf(startBalance, targetPct))) : null,
    daysTraded:
      memory.daysTraded === null
        ? null
        : memory.daysTraded + Number(deals.totalsSince(memory.day.start).hasEntries),
    positions: book.holdings.map((holding) =>
      positionOf(state, plans, holding, ruleExitOf && ruleExitOf(holding)),
    ),
    pendingOrders: snapshot?.orders.filter((order) => order.pending).length ?? 0,
  };
}
