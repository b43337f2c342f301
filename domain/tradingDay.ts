import { DateTime, IANAZone } from 'luxon';

export interface DayReset {
  dayResetTime: string;
  timezone: string;
}

export interface TradingDay {
  /** The calendar date, in the rule's zone, that holds most of the day. */
  date: string;
  start: number;
  end: number;
}

export const DEFAULT_RESET: DayReset = { dayResetTime: '00:00', timezone: 'UTC' };

/** The trading day that holds `at`. It lasts 23 or 25 hours when the zone changes its clocks. */
export function tradingDayAt(at: number, { dayResetTime, timezone }: DayReset): TradingDay {
  const [hour = 0, minute = 0] = dayResetTime.split(':').map(Number);
  const local = DateTime.fromMillis(at, { zone: timezone });
  const resetOn = ({ year, month, day }: DateTime) => {
    const reset = DateTime.fromObject({ year, month, day, hour, minute }, { zone: timezone });
    // When clocks go back the time comes twice, and luxon's pick would depend on today's date.
    return Math.min(...reset.getPossibleOffsets().map((candidate) => candidate.toMillis()));
  };

  let date = DateTime.utc(local.year, local.month, local.day);
  let start = resetOn(date);
  while (start > at) {
    date = date.minus({ days: 1 });
    start = resetOn(date);
  }
  const nextDate = date.plus({ days: 1 });
  return { date: (hour < 12 ? date : nextDate).toFormat('yyyy-MM-dd'), start, end: resetOn(nextDate) };
}

/** `17:00`, `9:30`, `17h`, `17.00` or `5 pm`, as `HH:mm`. */
export function readClockTime(text: string): string | null {
  const match = /^(\d{1,2})(?:[:.h](\d{2})(?::00)?|h)?\s*(am|pm)?$/i.exec(text);
  if (!match || /^\d+$/.test(text)) return null;
  const [, hourText, minute = '00', half] = match;
  let hour = Number(hourText);
  if (half) {
    if (hour < 1 || hour > 12) return null;
    hour = (hour % 12) + (half.toLowerCase() === 'pm' ? 12 : 0);
  }
  return hour < 24 && Number(minute) < 60 ? `${String(hour).padStart(2, '0')}:${minute}` : null;
}

/** A named zone in its proper spelling. Abbreviations such as EST are refused: they hide daylight saving. */
export function readTimezone(text: string): string | null {
  const name = text.replace(/\s*\/\s*/g, '/').replace(/\s+/g, '_');
  if (/^(utc|gmt)$/i.test(name)) return 'UTC';
  if (!name.includes('/') || !IANAZone.isValidZone(name)) return null;
  const known = new Intl.DateTimeFormat('en', { timeZone: name }).resolvedOptions().timeZone;
  return known.toLowerCase() === name.toLowerCase() ? known : name;
}
