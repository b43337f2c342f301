import { MAX_LOCKOUT_DAYS } from '../../../domain/account';
import { dec } from '../../../domain/decimal';
import { DAY_MS } from '../../../domain/duration';
import { refuse, type Refusal } from '../../../domain/refusal';
import type { Rules } from '../../../domain/rules';
import type { HistorySync } from '../account/historySync';
import { firmOverall } from '../rules/firmFloors';
import { adoptRules, limitsUnder } from '../rules/ruleChanges';
import { situationOf } from '../rules/verdict';
import { iso, type GuardState } from '../state';
import { beginPause, endLock, strongestLock } from './locks';

const lockedUntil = (until: number | null | undefined) =>
  refuse('locked', until ? { until: iso(until) } : {});

export function pause(state: GuardState): null {
  if (state.memory.locks.manual) return null;
  beginPause(state, 'manual', { since: state.now, until: null });
  state.emit({ code: 'locked', params: { kind: 'manual', until: null } });
  return null;
}

export function lockOut(state: GuardState, until: number): Refusal | null {
  const { now } = state;
  const earlier = state.memory.locks.self;
  if (until <= now || until > now + MAX_LOCKOUT_DAYS * DAY_MS) {
    return refuse('invalid_input', { fields: { until: 'lockout_range' } });
  }
  if (earlier?.until && until < earlier.until) return lockedUntil(earlier.until);
  beginPause(state, 'self', { since: earlier?.since ?? now, until });
  state.emit({ code: 'locked', params: { kind: 'self', until: iso(until) } });
  return null;
}

function hasOverallRoom(state: GuardState, rules: Rules): boolean {
  const limits = limitsUnder(state, rules);
  return limits !== null && firmOverall(situationOf(state, limits)) === null;
}

/** Ends a manual pause; or, after its reset, an overall lock that the rules in force no longer call for. */
export function resume(state: GuardState): Refusal | null {
  const { locks, ruleSet } = state.memory;
  const kind = strongestLock(state.memory);
  if (!kind) return null;
  if (kind === 'overall') {
    const resetAt = locks.overall?.breach?.resetAt ?? 0;
    if (state.now < resetAt) return lockedUntil(resetAt);
    if (state.blind || !ruleSet || !hasOverallRoom(state, ruleSet)) return refuse('locked');
  } else if (kind !== 'manual') {
    return lockedUntil(locks[kind]?.until);
  }
  endLock(state, kind);
  return null;
}

/** Lifts an overall lock by spending some of the margin, so that an account the firm still allows can trade. */
export function rearm(state: GuardState, sync: HistorySync, marginPct: string): Refusal | null {
  const { locks, ruleSet } = state.memory;
  const breach = locks.overall?.breach;
  if (!breach || !ruleSet) return refuse('not_locked');
  if (state.now < breach.resetAt) return lockedUntil(breach.resetAt);
  if (state.blind) return refuse('broker_unavailable');

  const withMargin = (rules: Rules): Rules => ({
    ...rules,
    firm: rules.firm && { ...rules.firm, marginPct },
  });
  if (!hasOverallRoom(state, withMargin(ruleSet))) {
    const isSmaller = dec(marginPct).lt(ruleSet.firm?.marginPct ?? 0);
    return refuse('invalid_input', {
      fields: { marginPct: isSmaller ? 'margin_leaves_no_room' : 'margin_not_smaller' },
    });
  }
  const { pending } = ruleSet;
  adoptRules(state, sync, withMargin(ruleSet), pending && { ...pending, rules: withMargin(pending.rules) });
  endLock(state, 'overall');
  return null;
}
