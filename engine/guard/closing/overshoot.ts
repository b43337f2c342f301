import { inDealOrder, isEntry, sideOfDeal } from '../../ledger/deals';
import { markOfDeal } from '../../ledger/magic';
import type { GuardState } from '../state';
import type { Closer } from './closer';

/** A netting position that shrinks while our close is on its way can be reversed by it. Nobody wanted that trade. */
export function closeOvershoots({ book, deals }: GuardState, closer: Closer): void {
  if (!book.snapshot?.netting) return;
  for (const holding of book.holdings) {
    if (holding.notes.intents.some((intent) => intent.source === 'rule')) continue;
    const entry = deals.of(holding.position.id).filter(isEntry).sort(inDealOrder).at(-1);
    const mark = entry && sideOfDeal(entry) === holding.side && markOfDeal(entry);
    if (mark) closer.close(holding, 'rule', mark);
  }
}
