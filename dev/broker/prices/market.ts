import { startOf } from '../core/clock';
import { roundTo } from '../core/rounding';
import { indexFrom } from '../core/sorted';
import { MarketShape, PERIODS, TICK_PERIOD } from './marketShape';
import { joinBars, type Bar, type PriceHistory, type Quote } from './priceHistory';

export const MARKET_SHAPES: Record<string, MarketShape> = {
  EURUSD: new MarketShape({ seed: 11, level: 1.16, volatility: 0.005, spread: 0.00006 }),
  GBPUSD: new MarketShape({ seed: 12, level: 1.33, volatility: 0.0055, spread: 0.00009 }),
  USDJPY: new MarketShape({ seed: 13, level: 152, volatility: 0.006, spread: 0.009 }),
  XAUUSD: new MarketShape({ seed: 14, level: 4_100, volatility: 0.01, spread: 0.18 }),
  NAS100: new MarketShape({ seed: 15, level: 25_000, volatility: 0.012, spread: 1.2 }),
  BTCUSD: new MarketShape({ seed: 16, level: 90_000, volatility: 0.022, spread: 14 }),
};

const FIRST_DAY = Date.UTC(2010, 0, 1);

/** From this time on, prices lie this far from the seeded ones. */
export type Shift = [time: number, offset: number];

/** One symbol of the seeded market as one account sees it: up to now, with the moves made by hand. */
export class MarketFeed implements PriceHistory {
  shifts: Shift[] = [];

  constructor(
    private readonly shape: MarketShape,
    private readonly digits: number,
    private readonly now: () => number,
  ) {}

  quoteAt(at: number): Quote {
    const time = startOf(at, TICK_PERIOD);
    const bid = roundTo(this.shape.at(TICK_PERIOD, time).close + this.offsetAt(time), this.digits);
    return { time, bid, ask: roundTo(bid + this.shape.character.spread, this.digits) };
  }

  /** Spreads a move over the next ticks, in place of what is left of an earlier one. */
  move(by: number, ticks: number): void {
    const now = startOf(this.now(), TICK_PERIOD);
    const offset = this.offsetAt(now);
    this.shifts.length = this.shiftsUpTo(now);
    for (let tick = 1; tick <= ticks; tick++) {
      this.shifts.push([now + tick * TICK_PERIOD, offset + (by * tick) / ticks]);
    }
  }

  ticks(from: number, to: number, limit: number): Quote[] {
    const first = Math.ceil(Math.max(from, FIRST_DAY) / TICK_PERIOD);
    const count = Math.ceil(Math.min(to, this.now() + 1) / TICK_PERIOD) - first;
    return Array.from({ length: Math.min(count, limit) }, (_, index) =>
      this.quoteAt((first + index) * TICK_PERIOD),
    );
  }

  bars(period: number, latest: number, count: number): Bar[] {
    const now = this.now();
    const last = startOf(Math.min(latest, now), period);
    const length = Math.min(count, (last - FIRST_DAY) / period + 1);
    return Array.from({ length }, (_, index) => this.bar(period, last - (length - 1 - index) * period, now));
  }

  /** A bar that is still forming, or that a move cuts through, is put together from its parts. */
  private bar(period: number, time: number, now: number): Bar {
    const lastTick = time + period - TICK_PERIOD;
    if (lastTick > now || this.shiftsUpTo(time) !== this.shiftsUpTo(lastTick)) {
      const finer = PERIODS[PERIODS.indexOf(period) + 1]!;
      const length = Math.floor((Math.min(lastTick, now) - time) / finer) + 1;
      return joinBars(
        time,
        Array.from({ length }, (_, index) => this.bar(finer, time + index * finer, now)),
      );
    }
    const { open, high, low, close } = this.shape.at(period, time);
    const shown = (price: number) => roundTo(price + this.offsetAt(time), this.digits);
    return {
      time,
      open: shown(open),
      high: shown(high),
      low: shown(low),
      close: shown(close),
      ticks: period / TICK_PERIOD,
      spread: this.shape.character.spread,
    };
  }

  private shiftsUpTo(time: number): number {
    return indexFrom(this.shifts, ([from]) => from, time + 1);
  }

  private offsetAt(time: number): number {
    return this.shifts[this.shiftsUpTo(time) - 1]?.[1] ?? 0;
  }
}
