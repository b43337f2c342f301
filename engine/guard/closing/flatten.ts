import { refuse, type Refusal } from '../../../domain/refusal';
import type { GuardState } from '../state';
import type { Closer } from './closer';

/** Closes every position and cancels every pending order. With no feed, those last seen go when it is back. */
export function flatten({ book, memory, now }: GuardState, closer: Closer): Refusal | null {
  if (!book.snapshot) return refuse('broker_unavailable');
  if (book.snapshot.tradeBlock) return refuse('watch_only');
  for (const holding of book.holdings) {
    const isClosingForRule = holding.notes.intents.some((intent) => intent.source === 'rule');
    if (!isClosingForRule) closer.close(holding, 'rule', { reason: 'manual', detail: 0 });
  }
  for (const order of book.snapshot.orders) if (order.pending) memory.cancels[order.ticket] = 'flatten';
  closer.gates.hurry();
  const keys = book.holdings.map((holding) => holding.key);
  if (keys.length > 0) memory.flattening = { reason: 'manual', since: now, ...memory.flattening, keys };
  return null;
}
