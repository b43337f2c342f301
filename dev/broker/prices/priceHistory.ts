import type { Bar as Candle } from '../../../engine/broker';

/** Times in this folder are the broker's clock, in milliseconds. */

export interface Quote {
  time: number;
  bid: number;
  ask: number;
}

/** Of the bid. */
export interface Bar extends Candle {
  ticks: number;
}

export interface PriceHistory {
  /** The first `limit` ticks from `from` up to but not including `to`. */
  ticks(from: number, to: number, limit: number): Quote[];
  /** The last `count` bars that opened at or before `latest`, oldest first. */
  bars(period: number, latest: number, count: number): Bar[];
}

export const isTradable = (bid: number, ask: number): boolean => bid > 0 && ask >= bid;

export function extendBar(bar: Bar, later: Bar): Bar {
  bar.high = Math.max(bar.high, later.high);
  bar.low = Math.min(bar.low, later.low);
  bar.close = later.close;
  bar.ticks += later.ticks;
  return bar;
}

export const joinBars = (time: number, parts: Bar[]): Bar => ({
  ...parts.map((part) => ({ ...part })).reduce(extendBar),
  time,
});
