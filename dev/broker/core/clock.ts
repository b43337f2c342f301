import { IANAZone } from 'luxon';

/** The broker's only source of time, so that it runs as well on a virtual clock. */
export interface Clock {
  /** UTC epoch milliseconds. */
  now(): number;
  /** Fractional milliseconds from any origin, for reaction times. */
  precise(): number;
  after(ms: number, task: () => void): void;
}

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const startOf = (time: number, period: number): number => Math.floor(time / period) * period;

const newYork = IANAZone.create('America/New_York');
const offsetOfHour = new Map<number, number>();

/** The server's wall clock, New York + 7 h, written as an epoch. Asking the zone is slow, so it is asked hourly. */
export function brokerTimeOf(utc: number): number {
  const hour = Math.floor(utc / HOUR);
  let offset = offsetOfHour.get(hour);
  if (offset === undefined) {
    offset = newYork.offset(utc) * MINUTE + 7 * HOUR;
    offsetOfHour.set(hour, offset);
  }
  return utc + offset;
}
