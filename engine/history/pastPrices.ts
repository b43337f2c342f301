import { dec } from '../../domain/decimal';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/duration';
import type { Side, Timeframe } from '../../domain/market';
import { isUsableQuote, type BrokerHistory, type Tick } from '../broker';
import type { Span } from './excursion';

/** Asked for older ticks, a terminal downloads gigabytes, and may run out of memory under its guard. */
const TICK_HISTORY_MS = 92 * DAY_MS;
const QUOTE_LOOKBACKS_MS = [5_000, 10 * MINUTE_MS];

type Frame = [timeframe: Timeframe, lengthMs: number];
const FRAMES: Frame[] = [
  ['D1', DAY_MS],
  ['H1', HOUR_MS],
  ['M1', MINUTE_MS],
];

/** One symbol's past prices, read from the broker in small requests. */
export class PastPrices {
  constructor(
    private readonly broker: BrokerHistory,
    private readonly symbol: string,
    private readonly digits: number,
  ) {}

  /** What an order of `side` would have been quoted at `time`. */
  async quotedAt(time: number, side: Side): Promise<string | null> {
    for (const lookback of QUOTE_LOOKBACKS_MS) {
      const tick = (await this.ticks(time - lookback, time + 1)).at(-1);
      if (tick) return this.text(side === 'buy' ? tick.ask : tick.bid);
    }
    return null;
  }

  /** The lowest and highest price at which a position of `side` could have closed within the spans, if any. */
  async range(spans: Span[], side: Side): Promise<string[]> {
    let prices: number[] = [];
    // A tick that shares the millisecond of the opening fill may have come before it.
    for (const [from, to] of spans)
      prices = prices.concat(await this.closingPrices(from + 1, to, side, FRAMES));
    if (prices.length === 0) return [];
    const high = this.text(prices.reduce((a, b) => Math.max(a, b)));
    const low = this.text(prices.reduce((a, b) => Math.min(a, b)));
    return [low, high];
  }

  /** Takes the longest bars that lie wholly inside the span, and shorter ones, then ticks, for its two ends. */
  private async closingPrices(from: number, to: number, side: Side, frames: Frame[]): Promise<number[]> {
    const [frame, ...shorter] = frames;
    if (!frame) return (await this.ticks(from, to)).map((tick) => (side === 'buy' ? tick.bid : tick.ask));
    const [timeframe, length] = frame;
    if (to - from < 2 * length) return this.closingPrices(from, to, side, shorter);

    const read = await this.broker.bars(this.symbol, timeframe, to, Math.ceil((to - from) / length));
    const bars = read.filter((bar) => bar.time >= from && bar.time + length <= to && bar.low > 0);
    const headEnd = Math.min(from + length, ...bars.map((bar) => bar.time));
    const tailStart = Math.max(to - length, ...bars.map((bar) => bar.time + length));
    return [
      ...(await this.closingPrices(from, headEnd, side, shorter)),
      // Bars show the bid, and a sell closes at the ask.
      ...bars.flatMap(({ high, low, spread }) =>
        side === 'buy' ? [high, low] : [high + spread, low + spread],
      ),
      ...(await this.closingPrices(tailStart, to, side, shorter)),
    ];
  }

  private async ticks(from: number, to: number): Promise<Tick[]> {
    if (from >= to || from < Date.now() - TICK_HISTORY_MS) return [];
    return (await this.broker.ticks(this.symbol, from, to)).filter(isUsableQuote);
  }

  private text(price: number): string {
    return dec(price.toFixed(this.digits)).toString();
  }
}
