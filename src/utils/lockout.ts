import { DateTime } from 'luxon';
import { MAX_LOCKOUT_DAYS } from '../../domain/account';

export const LOCKOUT_LENGTHS = ['hour', 'fourHours', 'reset', 'week', 'custom'] as const;

export interface LockoutChoice {
  length: (typeof LOCKOUT_LENGTHS)[number];
  /** For a custom length: `YYYY-MM-DD` and `HH:mm`, in the device's zone. */
  date: string;
  time: string;
}

const DURATIONS = { hour: { hours: 1 }, fourHours: { hours: 4 }, week: { weeks: 1 } };

function endOf({ length, date, time }: LockoutChoice, resetsAt: string | undefined, now: DateTime) {
  if (length === 'custom') return DateTime.fromFormat(`${date} ${time}`, 'yyyy-MM-dd HH:mm');
  return length === 'reset' ? DateTime.fromISO(resetsAt ?? '') : now.plus(DURATIONS[length]);
}

/** When the chosen lockout would end, or null if that is not a time that the server would take. */
export function lockoutEnd(
  choice: LockoutChoice,
  resetsAt: string | undefined,
  nowMs: number,
): string | null {
  const now = DateTime.fromMillis(nowMs);
  const end = endOf(choice, resetsAt, now);
  return end > now && end <= now.plus({ hours: 24 * MAX_LOCKOUT_DAYS }) ? end.toUTC().toISO() : null;
}
