import { DateTime } from 'luxon';
import type { DayReset } from '../../../domain/tradingDay';
import { DAY } from '../../broker/core/clock';

export interface Day {
  start: number;
  end: number;
}

const resets = new Map<string, number>();

function resetOn(epochDay: number, { dayResetTime, timezone }: DayReset): number {
  const key = `${epochDay} ${dayResetTime} ${timezone}`;
  if (!resets.has(key)) {
    const date = new Date(epochDay * DAY).toISOString().slice(0, 10);
    resets.set(key, DateTime.fromISO(`${date}T${dayResetTime}`, { zone: timezone }).toMillis());
  }
  return resets.get(key)!;
}

export function dayAt(time: number, reset: DayReset): Day {
  let epochDay = Math.floor(time / DAY) + 1;
  while (resetOn(epochDay, reset) > time) epochDay--;
  return { start: resetOn(epochDay, reset), end: resetOn(epochDay + 1, reset) };
}
