import type { Corrections } from '../../../domain/firm/schema';
import { refuse, succeed, type Outcome } from '../../../domain/refusal';
import type { Rules, RulesPreview, RulesSave } from '../../../domain/rules';
import { dayUnder, estimateOpening } from '../account/day';
import { isClosingWhole } from '../closing/intents';
import { correctedBasis } from '../firm/corrections';
import { lockOfReason } from '../locks/locks';
import type { DayMemory } from '../memory';
import type { GuardState } from '../state';
import { floorsOf } from '../view';
import { newBreach } from './judge';
import { lossStreak } from './lossStreak';
import { perTrade } from './perTrade';
import { checkSave, limitsUnder, refuseLooserBasis, type Basis } from './ruleChanges';
import { situationOf } from './verdict';

/** What a change would do at this moment, by the same rules that would then do it. It changes nothing. */
function previewOf(state: GuardState, rules: Rules, basis: Basis & { day: DayMemory }): RulesPreview {
  const limits = limitsUnder(state, rules, basis);
  const situation = limits && situationOf(state, limits);
  const breach = situation && newBreach(state, situation);
  const wouldPause = (lossStreak(state, rules, basis.day).completed?.until ?? 0) > state.now;
  const wouldClose = state.book.holdings.flatMap((holding) => {
    const reason = breach?.reason ?? (situation && perTrade(situation, holding) && ('per_trade' as const));
    return reason && !isClosingWhole(state, holding) ? [{ positionId: holding.position.id, reason }] : [];
  });

  return {
    dailyLossLimit: limits?.losses.own_daily?.allowance.toString() ?? null,
    perTradeMax: limits?.perTradePnl?.negated().toString() ?? null,
    floors: floorsOf(limits),
    wouldClose,
    wouldLock: breach ? `paused_${lockOfReason(breach.reason)}` : wouldPause ? 'paused_streak' : null,
    deferred: [],
  };
}

export function previewRules(state: GuardState, save: RulesSave): Outcome<RulesPreview> {
  const checked = checkSave(state, save);
  if (!checked.ok) return checked;
  const { rules, deferred, startBalance } = checked.value;
  const day = dayUnder(state, rules);
  estimateOpening(state, day);
  return succeed({ ...previewOf(state, rules, { day, startBalance }), deferred });
}

export function previewCorrections(state: GuardState, corrections: Corrections): Outcome<RulesPreview> {
  const { ruleSet } = state.memory;
  if (!ruleSet) return refuse('no_rules');
  const basis = correctedBasis(state, corrections);
  return refuseLooserBasis(state, basis) ?? succeed(previewOf(state, ruleSet, basis));
}
