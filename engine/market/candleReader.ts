import { randomUUID } from 'node:crypto';
import { TIMEFRAME_MS } from '../../domain/candles';
import type { Page } from '../../domain/envelopes';
import type { Candle, Timeframe } from '../../domain/market';
import type { BrokerHistory } from '../broker';
import { keepBars, keptBars } from './barCache';
import { toCandle, type BidBar, type ChartedSymbol } from './candle';

/** Few enough to parse and word in about a millisecond, on the event loop that also guards accounts. */
const BARS_A_READ = 250;
/** Cached reads end on a grid of this many bars. It is under one read, so each reaches past the next line. */
const GRID_BARS = 240;

export interface CandleRange {
  timeframe: Timeframe;
  before: number | null;
  limit: number;
}

/** Answers each call with one small read at most, so a page may hold fewer candles than `limit`. */
export function createCandleReader(history: BrokerHistory) {
  const readerId = randomUUID();
  let lastRead: Promise<unknown> = Promise.resolve();

  /** One at a time, so that a read which the guard needs never queues behind a crowd of charts. */
  function readInTurn(...request: Parameters<BrokerHistory['bars']>): Promise<BidBar[]> {
    const read = lastRead.then(() => history.bars(...request));
    // Reads that wait behind a failed one fail with it, rather than each sit out its own deadline.
    lastRead = read;
    read.catch(() => {
      if (lastRead === read) lastRead = Promise.resolve();
    });
    return read;
  }

  async function readFinished(symbol: string, timeframe: Timeframe, before: number) {
    const key = [readerId, timeframe, before, symbol].join(' ');
    const kept = keptBars(key);
    if (kept) return kept;
    const bars = await readInTurn(symbol, timeframe, before, BARS_A_READ);
    // A short answer may only mean that the terminal is still downloading.
    if (bars.length === BARS_A_READ) keepBars(key, bars);
    return bars;
  }

  async function read(symbol: string, { timeframe, before, limit }: CandleRange) {
    const gridMs = GRID_BARS * TIMEFRAME_MS[timeframe];
    const gridLine = Math.ceil((before ?? Infinity) / gridMs) * gridMs;
    if (gridLine + 2 * TIMEFRAME_MS[timeframe] < Date.now()) {
      return { asked: BARS_A_READ, bars: await readFinished(symbol, timeframe, gridLine) };
    }
    const asked = Math.min(limit + 1, BARS_A_READ);
    return { asked, bars: await readInTurn(symbol, timeframe, before, asked) };
  }

  return async ({ name, digits }: ChartedSymbol, range: CandleRange): Promise<Page<Candle>> => {
    const { asked, bars } = await read(name, range);
    const inRange = bars.filter((bar) => bar.time < (range.before ?? Infinity));
    const items = inRange.slice(-range.limit).map((bar) => toCandle(bar, digits));
    const hasOlder = inRange.length > items.length || bars.length === asked;
    return { items, nextCursor: hasOlder ? (items[0]?.time ?? null) : null };
  };
}
