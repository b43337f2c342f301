import { TIMEFRAME_MS } from '../../../../domain/candles';
import type { Timeframe } from '../../../../domain/market';
import type { Projection } from './projection';
import { barIn } from './series';

/** Smallest first. */
const TIME_UNITS = ['time', 'day', 'month', 'year'] as const;
type TimeUnit = (typeof TIME_UNITS)[number];

export interface TimeTick {
  slot: number;
  /** The largest unit that begins with this bar. */
  unit: TimeUnit;
  wallTime: number;
}

const { M1: MINUTE, H1: HOUR, D1: DAY } = TIMEFRAME_MS;
const USUAL_GAP = 72;
const LEAST_GAP = 52;

/**
 * The user's wall clock at a bar's open, written as if it were UTC. A daily bar opens at the broker's
 * midnight, which is the evening before for half the world, so it goes by its trading day instead.
 */
export function wallTimeOf(time: number, timeframe: Timeframe): number {
  if (timeframe === 'D1') return Math.round(time / DAY) * DAY;
  return time - new Date(time).getTimezoneOffset() * MINUTE;
}

const monthOf = (date: Date): number => date.getUTCFullYear() * 12 + date.getUTCMonth();

/** Ways to cut time into periods, shortest first. The first bar of each period gets a label. */
const PERIODS: { ms: number; indexOf: (date: Date) => number }[] = [
  ...[1, 5, 15, 30].map((minutes) => minutes * MINUTE),
  ...[1, 2, 3, 6, 12, 24].map((hours) => hours * HOUR),
]
  .map((ms) => ({ ms, indexOf: (date: Date) => Math.floor(date.getTime() / ms) }))
  .concat(
    [2, 4, 7, 15].map((days) => ({
      ms: days * DAY,
      indexOf: (date) => monthOf(date) * 31 + Math.floor((date.getUTCDate() - 1) / days),
    })),
    [1, 3].map((months) => ({
      ms: months * 30 * DAY,
      indexOf: (date) => Math.floor(monthOf(date) / months),
    })),
  );

function unitBetween(before: Date, date: Date): TimeUnit {
  if (before.getUTCFullYear() !== date.getUTCFullYear()) return 'year';
  if (before.getUTCMonth() !== date.getUTCMonth()) return 'month';
  return before.getUTCDate() === date.getUTCDate() ? 'time' : 'day';
}

function timeTicksOf({ series, fromSlot, toSlot, slotWidth }: Projection): TimeTick[] {
  const gapMs = (USUAL_GAP / slotWidth) * TIMEFRAME_MS[series.timeframe];
  const indexOf = PERIODS.find(({ ms }) => ms >= gapMs)?.indexOf ?? ((date: Date) => date.getUTCFullYear());
  const ticks: TimeTick[] = [];
  let before: Date | undefined;
  for (let slot = Math.max(fromSlot - 1, series.firstSlot); slot <= toSlot; slot++) {
    const bar = barIn(series, slot);
    if (!bar) break;
    const date = new Date(wallTimeOf(bar.time, series.timeframe));
    if (before && indexOf(before) !== indexOf(date)) {
      const tick = { slot, unit: unitBetween(before, date), wallTime: date.getTime() };
      const last = ticks.at(-1);
      // A closed market can bring two labels together; the larger unit stays.
      if (!last || (slot - last.slot) * slotWidth >= LEAST_GAP) ticks.push(tick);
      else if (TIME_UNITS.indexOf(tick.unit) > TIME_UNITS.indexOf(last.unit)) {
        ticks[ticks.length - 1] = tick;
      }
    }
    before = date;
  }
  return ticks;
}

const PRICE_TICK_GAP = 64;

/** Round prices for the grid, never finer than the symbol is quoted. */
function priceTicksOf({ y, height, prices }: Projection, digits: number): number[] {
  const quotedSteps = (prices[1] - prices[0]) * 10 ** digits;
  return y.ticks(Math.max(1, Math.min(height / PRICE_TICK_GAP, quotedSteps)));
}

/** Where the gridlines and their labels go. */
export const gridOf = (sheet: Projection, digits: number) => ({
  times: timeTicksOf(sheet),
  prices: priceTicksOf(sheet, digits),
});
export type Grid = ReturnType<typeof gridOf>;
