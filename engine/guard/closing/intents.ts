import { dec } from '../../../domain/decimal';
import type { Holding } from '../account/holding';
import type { CloseIntent, PositionNotes } from '../memory';
import type { GuardState } from '../state';

/** A position has at most one intent from each source, since each source ends its own. */

export const isWhole = (intent: CloseIntent): boolean => intent.target === '0';

/** With no database another engine may own the account, so only full closes that limit a loss go out. */
function canBeSent({ storageReachable, memory: { locks } }: GuardState, intent: CloseIntent): boolean {
  if (storageReachable) return true;
  const reason =
    intent.source === 'lock' ? (locks.overall ?? locks.daily)?.breach?.reason : intent.mark.reason;
  return isWhole(intent) && reason !== undefined && reason !== 'tp_level' && reason !== 'daily_profit';
}

/** Of those that can be sent, the one that closes most; of equals, the earliest. */
export function leadingIntent(state: GuardState, { notes }: Holding): CloseIntent | undefined {
  let leading: CloseIntent | undefined;
  for (const intent of notes.intents) {
    if (canBeSent(state, intent) && (!leading || dec(intent.target).lt(leading.target))) leading = intent;
  }
  return leading;
}

export const isClosingWhole = (state: GuardState, holding: Holding): boolean =>
  leadingIntent(state, holding)?.target === '0';

export function dropIntent(state: GuardState, notes: PositionNotes, source: CloseIntent['source']): void {
  const index = notes.intents.findIndex((intent) => intent.source === source);
  if (index < 0) return;
  notes.intents.splice(index, 1);
  state.out.record();
}
