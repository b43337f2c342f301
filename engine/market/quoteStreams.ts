import { TIMEFRAME_MS } from '../../domain/candles';
import type { Quote } from '../../domain/market';
import { isUsableQuote, type BrokerLink, type Tick } from '../broker';
import { toCandle, type BidBar, type ChartedSymbol } from './candle';

const QUOTE_GAP_MS = 250;
/** The process that feeds the guard polls each of these too. */
const MAX_WATCHED_SYMBOLS = 12;
/** What waits for a reader that has stalled. */
const MAX_WAITING_MINUTES = 60;

interface Listener {
  /** The last tick that the reader has not seen. */
  tick: Tick | null;
  minutes: BidBar[];
  wake(): void;
}

function addBid(minutes: BidBar[], { time: tickTime, bid }: Tick): void {
  const time = tickTime - (tickTime % TIMEFRAME_MS.M1);
  const minute = minutes.at(-1);
  if (minute?.time === time) {
    minute.high = Math.max(minute.high, bid);
    minute.low = Math.min(minute.low, bid);
    minute.close = bid;
    return;
  }
  minutes.push({ time, open: bid, high: bid, low: bid, close: bid });
  if (minutes.length > MAX_WAITING_MINUTES) minutes.shift();
}

/** Live prices for charts: at most four quotes a second, each with the extremes of the ticks that it skips. */
export function createQuoteStreams(link: Pick<BrokerLink, 'watchAlso'>) {
  const listenersBySymbol = new Map<string, Set<Listener>>();
  let closed = false;

  function join(symbol: string, listener: Listener): () => void {
    const listeners = listenersBySymbol.get(symbol) ?? new Set();
    listenersBySymbol.set(symbol, listeners.add(listener));
    if (listeners.size === 1) link.watchAlso([...listenersBySymbol.keys()]);
    return () => {
      listeners.delete(listener);
      if (listeners.size > 0 || closed) return;
      listenersBySymbol.delete(symbol);
      link.watchAlso([...listenersBySymbol.keys()]);
    };
  }

  async function* stream({ name, digits }: ChartedSymbol, signal?: AbortSignal): AsyncIterable<Quote> {
    const hasRoom = listenersBySymbol.has(name) || listenersBySymbol.size < MAX_WATCHED_SYMBOLS;
    if (closed || !hasRoom) return;
    const listener: Listener = { tick: null, minutes: [], wake: () => undefined };
    const wake = () => listener.wake();
    const leave = join(name, listener);
    signal?.addEventListener('abort', wake);
    try {
      while (!closed && !signal?.aborted) {
        const { tick } = listener;
        if (!tick) {
          await new Promise<void>((resolve) => (listener.wake = resolve));
          continue;
        }
        listener.tick = null;
        yield {
          symbol: name,
          time: new Date(tick.time).toISOString(),
          bid: tick.bid.toFixed(digits),
          ask: tick.ask.toFixed(digits),
          minutes: listener.minutes.splice(0).map((minute) => toCandle(minute, digits)),
        };
        await new Promise((resolve) => setTimeout(resolve, QUOTE_GAP_MS));
      }
    } finally {
      signal?.removeEventListener('abort', wake);
      leave();
    }
  }

  function onTicks(ticks: Tick[]): void {
    if (listenersBySymbol.size === 0) return;
    for (const tick of ticks.filter(isUsableQuote)) {
      listenersBySymbol.get(tick.symbol)?.forEach((listener) => {
        listener.tick = tick;
        addBid(listener.minutes, tick);
        listener.wake();
      });
    }
  }

  function close(): void {
    closed = true;
    listenersBySymbol.forEach((listeners) => listeners.forEach((listener) => listener.wake()));
  }

  return { stream, onTicks, close };
}
