import { TIMEFRAME_MS } from '../../../../domain/candles';
import type { Page } from '../../../../domain/envelopes';
import type { Candle, Timeframe } from '../../../../domain/market';

/** A candle in plain numbers, which only ever become pixels. */
export type Bar = Record<keyof Candle, number>;

/**
 * Bars stand in numbered slots, side by side, so a weekend takes no room. A bar keeps its slot for good:
 * older ones get lower numbers, and so nothing on screen moves when they arrive.
 */
export interface Series {
  timeframe: Timeframe;
  bars: Bar[];
  firstSlot: number;
  /** Where older bars are asked for; null at the start of the broker's history. */
  olderCursor: string | null;
}

const toBar = ({ time, open, high, low, close }: Candle): Bar => ({
  time: Date.parse(time),
  open: Number(open),
  high: Number(high),
  low: Number(low),
  close: Number(close),
});

export const seriesOf = (timeframe: Timeframe, page: Page<Candle>): Series => ({
  timeframe,
  bars: page.items.map(toBar),
  firstSlot: 1 - page.items.length,
  olderCursor: page.nextCursor,
});

export const lastSlotOf = (series: Series): number => series.firstSlot + series.bars.length - 1;

export const barIn = (series: Series, slot: number): Bar | undefined => series.bars[slot - series.firstSlot];

export const barsBetween = (series: Series, fromSlot: number, toSlot: number): Bar[] =>
  series.bars.slice(Math.max(0, fromSlot - series.firstSlot), Math.max(0, toSlot - series.firstSlot + 1));

function countOpenedBy(bars: Bar[], time: number): number {
  let [low, high] = [0, bars.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((bars[middle]?.time ?? Infinity) <= time) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Before the loaded bars, closed hours are taken to be as frequent as among them. */
function endsOf({ bars, timeframe }: Series) {
  const firstTime = bars[0]?.time ?? 0;
  const lastTime = bars.at(-1)?.time ?? 0;
  const barMs = TIMEFRAME_MS[timeframe];
  return { firstTime, lastTime, barMs, pastBarMs: (lastTime - firstTime) / (bars.length - 1) || barMs };
}

/** The slot of the bar that holds `time`, or of the last one before it while the market was closed. */
export function slotAt(series: Series, time: number): number {
  const { firstTime, lastTime, barMs, pastBarMs } = endsOf(series);
  if (time < firstTime) return series.firstSlot - Math.max(1, Math.round((firstTime - time) / pastBarMs));
  if (time > lastTime) return lastSlotOf(series) + Math.floor((time - lastTime) / barMs);
  return series.firstSlot + countOpenedBy(series.bars, time) - 1;
}

export function timeOfSlot(series: Series, slot: number): number {
  const { firstTime, lastTime, barMs, pastBarMs } = endsOf(series);
  if (slot < series.firstSlot) return Math.round(firstTime - (series.firstSlot - slot) * pastBarMs);
  return barIn(series, slot)?.time ?? lastTime + (slot - lastSlotOf(series)) * barMs;
}

export function withOlder(series: Series, page: Page<Candle>): Series {
  const firstTime = series.bars[0]?.time ?? Infinity;
  const older = page.items.map(toBar).filter((bar) => bar.time < firstTime);
  return {
    ...series,
    bars: older.concat(series.bars),
    firstSlot: series.firstSlot - older.length,
    olderCursor: older.length > 0 ? page.nextCursor : null,
  };
}

/**
 * The broker's newest bars replace ours, except a live one that its history has not reached yet. Null if they
 * share no bar with ours, which would leave a hole.
 */
export function withLatest(series: Series, page: Page<Candle>): Series | null {
  const latest = page.items.map(toBar);
  const joinTime = latest[0]?.time ?? -Infinity;
  const join = countOpenedBy(series.bars, joinTime) - 1;
  if (series.bars[join]?.time !== joinTime) return null;
  const endTime = (latest.at(-1)?.time ?? joinTime) + TIMEFRAME_MS[series.timeframe];
  const live = series.bars.slice(join).filter(({ time }) => time >= endTime);
  return { ...series, bars: series.bars.slice(0, join).concat(latest, live) };
}

/** Folds live minutes in. A new bar is timed from the last, since H4 and D1 follow the broker's midnight. */
export function withMinutes(series: Series, minutes: Candle[]): Series {
  const barMs = TIMEFRAME_MS[series.timeframe];
  const bars = series.bars.slice();
  for (const minute of minutes.map(toBar)) {
    const last = bars.at(-1);
    if (!last || minute.time < last.time) continue;
    const time = minute.time - ((minute.time - last.time) % barMs);
    if (time > last.time) bars.push({ ...minute, time });
    else {
      const [high, low] = [Math.max(last.high, minute.high), Math.min(last.low, minute.low)];
      bars[bars.length - 1] = { ...last, high, low, close: minute.close };
    }
  }
  return { ...series, bars };
}
