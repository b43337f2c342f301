import type { MarketFeed } from '../prices/market';
import { isTradable, type PriceHistory, type Quote } from '../prices/priceHistory';
import { Tape } from '../prices/tape';
import { OrderType } from './records';
import type { SymbolTerms } from './symbols';

/** One symbol on one account. */
export class Instrument {
  /** The last tick that could be traded on. Before any, the price in the symbol's record. */
  quote: Quote;
  /** The last tick as it came, even if empty or crossed. */
  latest: Quote;
  market: MarketFeed | null = null;
  readonly tape = new Tape();

  constructor(
    readonly terms: SymbolTerms,
    time: number,
  ) {
    const { bid, ask } = terms;
    this.quote = this.latest = isTradable(bid, ask) ? { time, bid, ask } : { time: 0, bid: 0, ask: 0 };
  }

  get priced(): boolean {
    return this.quote.bid > 0;
  }

  get history(): PriceHistory {
    return this.market ?? this.tape;
  }

  /** What a deal of this side trades at. */
  priceFor(side: number): number {
    return side === OrderType.Buy ? this.quote.ask : this.quote.bid;
  }
}
