import type { Corrections } from '../../../domain/firm/schema';
import type { Refusal } from '../../../domain/refusal';
import { peaksAt } from '../memory';
import { refuseLooserBasis } from '../rules/ruleChanges';
import type { GuardState } from '../state';

/** Takes the figures on the firm's dashboard over our own. */
export function correct(state: GuardState, corrections: Corrections): Refusal | null {
  const { memory, now } = state;
  const basis = {
    startBalance: corrections.startBalance ?? state.startBalance,
    peaks: corrections.peak === null ? memory.peaks : peaksAt(corrections.peak, now),
    day: {
      ...memory.day,
      correctedBalance: corrections.dayStartBalance ?? memory.day.correctedBalance,
      correctedEquity: corrections.dayStartEquity ?? memory.day.correctedEquity,
    },
  };
  const refusal = refuseLooserBasis(state, basis);
  if (refusal) return refusal;
  state.startBalance = basis.startBalance;
  memory.peaks = basis.peaks;
  memory.day = basis.day;
  return null;
}
