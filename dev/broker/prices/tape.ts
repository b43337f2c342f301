import { MINUTE, startOf } from '../core/clock';
import { indexFrom, keepLast } from '../core/sorted';
import { extendBar, isTradable, joinBars, type Bar, type PriceHistory, type Quote } from './priceHistory';

const LIVE_TICKS_KEPT = 30_000;
const MINUTES_KEPT = 200_000;
const TICKS_SAVED = 2_000;

export interface SavedTape {
  ticks: Quote[];
  minutes: Bar[];
}

const timeOf = ({ time }: { time: number }) => time;
const byTime = (a: { time: number }, b: { time: number }) => a.time - b.time;

/** The prices that one symbol has been given: its latest ticks, and minute bars that reach further back. */
export class Tape implements PriceHistory {
  // Columns of numbers hold a tick in 24 bytes and give the garbage collector nothing to trace.
  private times: number[] = [];
  private bids: number[] = [];
  private asks: number[] = [];
  private minutes: Bar[] = [];
  private capacity = LIVE_TICKS_KEPT;

  record(time: number, bid: number, ask: number): void {
    this.times.push(time);
    this.bids.push(bid);
    this.asks.push(ask);
    for (const column of [this.times, this.bids, this.asks]) keepLast(column, this.capacity);
    if (!isTradable(bid, ask)) return;

    const minute = startOf(time, MINUTE);
    const bar = { time: minute, open: bid, high: bid, low: bid, close: bid, ticks: 1, spread: ask - bid };
    const forming = this.minutes.at(-1);
    if (forming && forming.time >= minute) extendBar(forming, bar);
    else this.minutes.push(bar);
    keepLast(this.minutes, MINUTES_KEPT);
  }

  /** Adds past prices. Where two bars cover one minute, the one made of more ticks stays. */
  load(past: SavedTape): void {
    const ticks = this.ticks(0, Infinity, Infinity).concat(past.ticks).sort(byTime);
    const known = this.minutes;
    [this.times, this.bids, this.asks, this.minutes] = [[], [], [], []];
    this.capacity = ticks.length + LIVE_TICKS_KEPT;
    for (const { time, bid, ask } of ticks) this.record(time, bid, ask);

    const fullestLast = this.minutes.concat(known, past.minutes).sort((a, b) => a.ticks - b.ticks);
    this.minutes = [...new Map(fullestLast.map((bar) => [bar.time, bar])).values()].sort(byTime);
  }

  save(): SavedTape {
    return { ticks: this.ticks(0, Infinity, Infinity).slice(-TICKS_SAVED), minutes: this.minutes };
  }

  ticks(from: number, to: number, limit: number): Quote[] {
    const first = indexFrom(this.times, Number, from);
    return this.times
      .slice(first, Math.min(indexFrom(this.times, Number, to), first + limit))
      .map((time, index) => ({ time, bid: this.bids[first + index]!, ask: this.asks[first + index]! }));
  }

  bars(period: number, latest: number, count: number): Bar[] {
    const bars: Bar[] = [];
    let end = indexFrom(this.minutes, timeOf, startOf(latest, period) + period);
    while (end > 0 && bars.length < count) {
      const time = startOf(this.minutes[end - 1]!.time, period);
      const start = indexFrom(this.minutes, timeOf, time);
      bars.push(joinBars(time, this.minutes.slice(start, end)));
      end = start;
    }
    return bars.reverse();
  }
}
