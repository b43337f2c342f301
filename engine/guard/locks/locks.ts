import { LOCK_KINDS, type LockKind } from '../../../domain/account';
import { MINUTE_MS } from '../../../domain/duration';
import type { Deal } from '../../broker';
import type { CloseMark } from '../../ledger/magic';
import type { Holding } from '../account/holding';
import type { GuardMemory, KeptExposure, StoredLock } from '../memory';
import type { Breach } from '../rules/verdict';
import { iso, type GuardState } from '../state';
import { exposureNow } from './keptExposure';

export const strongestLock = ({ locks }: GuardMemory): LockKind | undefined =>
  LOCK_KINDS.find((kind) => locks[kind]);

export const lockOfReason = (reason: Breach['reason']) => (reason === 'overall_loss' ? 'overall' : 'daily');

/** A day that was locked for its profit can still reach its loss limit if closes fail, and that is news. */
export function isCoveredByLock({ locks }: GuardMemory, reason: Breach['reason']): boolean {
  if (locks.overall) return true;
  if (reason === 'overall_loss' || !locks.daily) return false;
  return reason === 'daily_profit' || locks.daily.breach?.reason === 'daily_loss';
}

/** Locks the account for a breach. `caught` are the positions that close under the breach's own reason. */
export function beginBreachLock(
  state: GuardState,
  reason: Breach['reason'],
  resetAt: number,
  caught: Holding[],
): void {
  const { memory, now } = state;
  const kind = lockOfReason(reason);
  const earlier = memory.locks[kind];
  const end = Math.max(resetAt, earlier?.until ?? 0);
  const until = kind === 'daily' ? end : null;
  const keys = caught.map((holding) => holding.key);

  memory.locks[kind] = { since: earlier?.since ?? now, until, breach: { reason, resetAt: end, keys } };
  if (keys.length > 0) memory.flattening = { reason, since: now, keys };
  if (!earlier) state.emit({ code: 'locked', params: { kind, until: until === null ? null : iso(until) } });
  state.wakeBy(end);
}

export function beginPause(
  state: GuardState,
  kind: 'self' | 'streak' | 'manual',
  lock: StoredLock,
  cause?: KeptExposure['cause'],
): void {
  state.memory.locks[kind] = lock;
  state.memory.kept ??= exposureNow(state, cause);
  state.wakeBy(lock.until ?? Infinity);
}

export function endLock(state: GuardState, kind: LockKind): void {
  const { memory } = state;
  delete memory.locks[kind];
  const stillLocked = strongestLock(memory) !== undefined;
  if (!memory.locks.self && !memory.locks.streak && !memory.locks.manual) memory.kept = null;
  if (!stillLocked) memory.told.expertTrading = false;
  if (kind === 'overall') memory.overallLiftedAt = state.now;
  state.emit({ code: 'unlocked', params: { kind, stillLocked } });
}

export function endExpiredLocks(state: GuardState): void {
  for (const kind of LOCK_KINDS) {
    if (state.isDue(state.memory.locks[kind]?.until ?? Infinity)) endLock(state, kind);
  }
}

export const markOfBreach = ({ reason, resetAt }: NonNullable<StoredLock['breach']>): CloseMark => ({
  reason,
  detail: Math.ceil(resetAt / MINUTE_MS),
});

/** Puts back a lock whose closes reached the broker but whose record was lost in a crash. */
export function recoverLock(state: GuardState, deal: Deal, { reason, detail }: CloseMark): void {
  if (reason !== 'daily_loss' && reason !== 'daily_profit' && reason !== 'overall_loss') return;
  const { memory, book, now } = state;
  const resetAt = detail * MINUTE_MS;
  const isOver = resetAt <= (reason === 'overall_loss' ? memory.overallLiftedAt : now);
  if (isOver || memory.locks[lockOfReason(reason)]) return;
  state.emit({ code: 'breach_recovered', params: { reason } });
  const caught = book.holdings.filter((holding) => holding.position.openTime <= deal.time);
  beginBreachLock(state, reason, resetAt, caught);
}
