import type { Corrections } from '../../../domain/firm/schema';
import type { Refusal } from '../../../domain/refusal';
import { peaksFrom, refuseLooserBasis, type Basis } from '../rules/ruleChanges';
import type { GuardState } from '../state';

export function correctedBasis(state: GuardState, corrections: Corrections): Required<Basis> {
  const { memory, startBalance } = state;
  return {
    startBalance: corrections.startBalance ?? startBalance,
    peaks: corrections.peak === null ? memory.peaks : peaksFrom(state, corrections.peak),
    day: {
      ...memory.day,
      correctedBalance: corrections.dayStartBalance ?? memory.day.correctedBalance,
      correctedEquity: corrections.dayStartEquity ?? memory.day.correctedEquity,
    },
  };
}

/** Takes the figures on the firm's dashboard over our own. */
export function correct(state: GuardState, corrections: Corrections): Refusal | null {
  const basis = correctedBasis(state, corrections);
  const refusal = refuseLooserBasis(state, basis);
  if (refusal) return refusal;
  state.startBalance = basis.startBalance;
  state.memory.peaks = basis.peaks;
  state.memory.day = basis.day;
  return null;
}
