import type { Account, ConnectFailure, Lock, ProtectionReason } from '../../domain/account';
import { dec } from '../../domain/decimal';

export type AccountTrouble = ProtectionReason | ConnectFailure;

/** What stands between an account and its protection, if anything. */
export function troubleOf({ status, failureReason, protectionReason }: Account): AccountTrouble | null {
  if (protectionReason === 'password_changed') return protectionReason;
  if (status === 'failed') return failureReason ?? 'timeout';
  if (status === 'disconnected') return 'not_connected';
  return status === 'connecting' ? status : protectionReason;
}

/** The status and the live figures arrive apart, so for a moment they can disagree. The worse one counts. */
export const protectionOf = ({ status, protection }: Account) =>
  status === 'connected' ? protection : 'blind';

export const dayPnlOf = ({ day }: Account): string | null =>
  day && dec(day.realizedPnl).plus(day.floatingPnl).toString();

/** When the last of the locks that end by themselves does. */
export function lastLockEnd(locks: Lock[]): number | null {
  const ends = locks.flatMap(({ until }) => (until ? [Date.parse(until)] : []));
  return ends.length > 0 ? Math.max(...ends) : null;
}
