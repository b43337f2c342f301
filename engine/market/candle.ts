import type { Candle } from '../../domain/market';
import type { Bar } from '../broker';

export type BidBar = Omit<Bar, 'spread'>;

/** A symbol under the broker's own spelling. */
export interface ChartedSymbol {
  name: string;
  digits: number;
}

export const toCandle = (bar: BidBar, digits: number): Candle => ({
  time: new Date(bar.time).toISOString(),
  open: bar.open.toFixed(digits),
  high: bar.high.toFixed(digits),
  low: bar.low.toFixed(digits),
  close: bar.close.toFixed(digits),
});
