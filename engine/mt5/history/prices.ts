import { MINUTE_MS } from '../../../domain/duration';
import type { Timeframe } from '../../../domain/market';
import { isUsableQuote, type Bar, type Tick } from '../../broker';
import { errorCodeOf } from '../bridge';
import type { BrokerClock } from '../clock';
import { barRecord, terminalRecord, tickRecord } from '../records';
import { denoised } from '../translate';
import { readList, type HistorySource } from './source';
import type { SymbolCatalogue } from './symbols';

const TIMEFRAME_CODES: Record<Timeframe, number> = {
  M1: 1,
  M5: 5,
  M15: 15,
  H1: 16385,
  H4: 16388,
  D1: 16408,
};
const BID_AND_ASK_TICKS = 1;
const QUOTE_LOOK_BACK_MS = 5 * MINUTE_MS;

/** Past ticks and bars. */
export class PriceHistory {
  private readonly source: HistorySource;
  private readonly clock: BrokerClock;
  private readonly catalogue: SymbolCatalogue;

  constructor(source: HistorySource, clock: BrokerClock, catalogue: SymbolCatalogue) {
    this.source = source;
    this.clock = clock;
    this.catalogue = catalogue;
  }

  async ticks(symbol: string, from: number, to: number): Promise<Tick[]> {
    await this.source.value('symbol_select', symbol, true);
    const [first, last] = this.clock.secondsCovering(from, to);
    // The range ends at the very start of its last second.
    const args = [symbol, first, last + 1, BID_AND_ASK_TICKS];
    const ticks = await readList(this.source, { name: 'copy_ticks_range', args }, (row) => {
      const { time_msc, bid, ask } = tickRecord.parse(row);
      return { symbol, time: this.clock.toUtc(time_msc), bid: denoised(bid), ask: denoised(ask) };
    });
    return ticks.filter((tick) => tick.time >= from && tick.time < to && isUsableQuote(tick));
  }

  async bars(symbol: string, timeframe: Timeframe, before: number | null, count: number): Promise<Bar[]> {
    const { point } = await this.catalogue.select(symbol);
    const { maxbars } = terminalRecord.parse(await this.source.value('terminal_info'));
    const start = before === null ? 0 : Math.max(0, Math.floor(this.clock.toBroker(before - 1) / 1000));
    const bars = await readList(
      this.source,
      {
        name: before === null ? 'copy_rates_from_pos' : 'copy_rates_from',
        // Asked for `maxbars` or more, the terminal gives nothing at all.
        args: [symbol, TIMEFRAME_CODES[timeframe], start, Math.min(count, maxbars - 1)],
      },
      (row): Bar => {
        const bar = barRecord.parse(row);
        return {
          time: this.clock.toUtc(bar.time * 1000),
          open: denoised(bar.open),
          high: denoised(bar.high),
          low: denoised(bar.low),
          close: denoised(bar.close),
          spread: denoised(bar.spread * point),
        };
      },
    );
    // Asked for a time before its first bar, it gives that bar.
    return bars.filter(({ time }) => before === null || time < before);
  }

  async quoteAt(symbol: string, at: number): Promise<Tick | null> {
    const ticks = await this.ticks(symbol, at - QUOTE_LOOK_BACK_MS, at + 1).catch((error) => {
      // Many brokers keep bars for longer than ticks.
      if (errorCodeOf(error)) return [];
      throw error;
    });
    return ticks.at(-1) ?? this.quoteFromBars(symbol, at);
  }

  private async quoteFromBars(symbol: string, at: number): Promise<Tick | null> {
    const bar = (await this.bars(symbol, 'M1', at, 1)).at(-1);
    if (!bar) return null;
    // The close of a bar that was still forming lies after `at`.
    const [time, bid] =
      bar.time + MINUTE_MS <= at ? [bar.time + MINUTE_MS - 1, bar.close] : [bar.time, bar.open];
    return { symbol, time, bid, ask: denoised(bid + bar.spread) };
  }
}
