import { LRUCache } from 'lru-cache';
import type { Page } from '../../domain/envelopes';
import type { Candle, Quote } from '../../domain/market';
import { refuse, succeed, type Outcome } from '../../domain/refusal';
import type { BrokerLink } from '../broker';
import type { ChartedSymbol } from './candle';
import { createCandleReader, type CandleRange } from './candleReader';
import { createQuoteStreams } from './quoteStreams';

const REMEMBERED_SYMBOLS = 50;

/** What one account's broker gives to charts: candles from its history, and live quotes. */
export function createMarketData(link: BrokerLink) {
  const readCandles = createCandleReader(link.history);
  const { stream, onTicks, close } = createQuoteStreams(link);
  const symbolsAsTyped = new LRUCache<string, ChartedSymbol>({
    max: REMEMBERED_SYMBOLS,
    fetchMethod: async (typed) => (await link.history.findSymbol(typed)) ?? undefined,
  });

  async function candles(input: CandleRange & { symbol: string }): Promise<Outcome<Page<Candle>>> {
    try {
      const symbol = await symbolsAsTyped.fetch(input.symbol);
      return symbol ? succeed(await readCandles(symbol, input)) : refuse('unknown_symbol');
    } catch {
      return refuse('broker_unavailable');
    }
  }

  /** Ends at once if the broker lacks the symbol or cannot be asked. */
  async function* quotes(typed: string, signal: AbortSignal | undefined): AsyncIterable<Quote> {
    const symbol = await symbolsAsTyped.fetch(typed).catch(() => undefined);
    if (symbol) yield* stream(symbol, signal);
  }

  return { onTicks, candles, quotes, close };
}

export type MarketData = ReturnType<typeof createMarketData>;
