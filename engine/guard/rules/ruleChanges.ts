import { splitByCommitment, type Yardstick } from '../../../domain/commitMode';
import { dec, larger, ZERO } from '../../../domain/decimal';
import { needsStartBalance } from '../../../domain/firm/schema';
import { refuse, succeed, type Outcome, type Refusal } from '../../../domain/refusal';
import type { Rules, RuleSet, RulesSave } from '../../../domain/rules';
import { figuresOf } from '../account/day';
import type { HistorySync } from '../account/historySync';
import { peaksAt, type DayMemory, type Peaks } from '../memory';
import { iso, type GuardState } from '../state';
import { limitsOf, type Limits } from './limits';

/** Other figures than the stored ones, to try rules on. */
export interface Basis {
  day?: DayMemory;
  startBalance?: string | null;
  peaks?: Peaks;
}

/** Peaks that start from the trader's figure. The balance has been at least as high as it is now. */
export function peaksFrom({ book, now }: GuardState, peak: string): Peaks {
  return { ...peaksAt(peak, now), balance: larger(dec(peak), book.snapshot?.balance ?? ZERO).toString() };
}

/** A peak in the rules replaces ours when it is first given or changed, and not on each later save. */
function peaksUnder(state: GuardState, rules: Rules): Peaks {
  const { memory } = state;
  const peak = rules.firm?.overall?.peak;
  return peak && peak !== memory.ruleSet?.firm?.overall?.peak ? peaksFrom(state, peak) : memory.peaks;
}

export function limitsUnder(state: GuardState, rules: Rules, basis: Basis = {}): Limits | null {
  const figures = figuresOf(state, basis.day ?? state.memory.day);
  const peaks = basis.peaks ?? peaksUnder(state, rules);
  return figures && limitsOf(rules, figures, basis.startBalance ?? state.startBalance, peaks);
}

/** Corrected figures must not be a way around commit mode. */
export function refuseLooserBasis(state: GuardState, basis: Basis): Refusal | null {
  const { ruleSet, day } = state.memory;
  if (!ruleSet?.commitMode) return null;
  const [now, then] = [limitsUnder(state, ruleSet), limitsUnder(state, ruleSet, basis)];
  const isAsTight =
    now &&
    then &&
    now.nearestLosses.every(({ kind, closeAt }) => then.losses[kind]?.closeAt.gte(closeAt)) &&
    (!now.perTradePnl || then.perTradePnl?.gte(now.perTradePnl));
  return isAsTight ? null : refuse('committed', { until: iso(day.end) });
}

/** A peak never waits for the reset, when it would wipe out the highs made meanwhile. */
function withPeakOf(wanted: Rules, current: Rules): Rules {
  const [peak, firm] = [wanted.firm?.overall?.peak, current.firm];
  return peak && firm?.overall
    ? { ...current, firm: { ...firm, overall: { ...firm.overall, peak } } }
    : current;
}

interface CheckedSave {
  /** What applies now. */
  rules: Rules;
  pending: RuleSet['pending'];
  deferred: string[];
  startBalance: string | null;
}

export function checkSave(state: GuardState, save: RulesSave): Outcome<CheckedSave> {
  const { startBalance: newStartBalance, baseVersion, ...wanted } = save;
  const { ruleSet, day } = state.memory;
  const startBalance = newStartBalance ?? state.startBalance;
  if (baseVersion !== undefined && baseVersion !== (ruleSet?.version ?? 0)) return refuse('rules_changed');
  if (needsStartBalance(wanted.firm) && startBalance === null) {
    return refuse('invalid_input', { fields: { startBalance: 'needs_start_balance' } });
  }
  if (!ruleSet?.commitMode) return succeed({ rules: wanted, pending: null, deferred: [], startBalance });

  const peaks = peaksUnder(state, wanted);
  const corrects = startBalance !== state.startBalance || peaks !== state.memory.peaks;
  const refusal = corrects ? refuseLooserBasis(state, { startBalance, peaks }) : null;
  if (refusal) return refusal;
  const yardstick: Yardstick = {
    startEquity: figuresOf(state, day)?.start.equity ?? null,
    closeLevelOf: (firm, kind) =>
      limitsUnder(state, { ...ruleSet, firm }, { startBalance })?.losses[`firm_${kind}`]?.closeAt ?? null,
  };
  const { rules, deferred } = splitByCommitment(withPeakOf(wanted, ruleSet), wanted, yardstick);
  const pending = deferred.length > 0 ? { rules: wanted, appliesAt: iso(day.end) } : null;
  return succeed({ rules, pending, deferred, startBalance });
}

/** Makes `rules` the next version. */
export function adoptRules(
  state: GuardState,
  sync: HistorySync,
  rules: Rules,
  pending: RuleSet['pending'],
): RuleSet {
  const { memory, accountId, now } = state;
  const earlier = memory.ruleSet;
  const ruleSet = {
    ...rules,
    id: state.newId(),
    accountId,
    version: (earlier?.version ?? 0) + 1,
    createdAt: iso(now),
    pending,
  };
  memory.peaks = peaksUnder(state, rules);
  memory.ruleSet = ruleSet;
  state.out.record().ruleSets.push(ruleSet);
  if (rules.dayResetTime !== earlier?.dayResetTime || rules.timezone !== earlier.timezone) sync.moveDay();
  return ruleSet;
}

export function saveRules(state: GuardState, sync: HistorySync, save: RulesSave): Refusal | null {
  const checked = checkSave(state, save);
  if (!checked.ok) return checked;
  state.startBalance = checked.value.startBalance;
  adoptRules(state, sync, checked.value.rules, checked.value.pending);
  return null;
}

export function adoptPendingRules(state: GuardState, sync: HistorySync): void {
  const pending = state.memory.ruleSet?.pending;
  if (!pending || !state.isDue(Date.parse(pending.appliesAt))) return;
  const { version } = adoptRules(state, sync, pending.rules, null);
  state.emit({ code: 'rules_loosened', params: { version } });
}
