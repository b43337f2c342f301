import type { BrokerHistory } from '../../broker';
import type { BrokerClock } from '../clock';
import { DealHistory } from './deals';
import { PriceHistory } from './prices';
import type { HistorySource } from './source';
import { SymbolCatalogue } from './symbols';

export function createHistory(
  source: HistorySource,
  clock: BrokerClock,
): BrokerHistory & { unsettle(): void } {
  const deals = new DealHistory(source, clock);
  const catalogue = new SymbolCatalogue(source);
  const prices = new PriceHistory(source, clock, catalogue);
  return {
    unsettle: deals.unsettle.bind(deals),
    settled: deals.settled.bind(deals),
    recentDeals: deals.recentDeals.bind(deals),
    countDeals: deals.countDeals.bind(deals),
    deals: deals.deals.bind(deals),
    ordersOfPosition: deals.ordersOfPosition.bind(deals),
    ticks: prices.ticks.bind(prices),
    bars: prices.bars.bind(prices),
    quoteAt: prices.quoteAt.bind(prices),
    symbols: catalogue.symbols.bind(catalogue),
    findSymbol: catalogue.findSymbol.bind(catalogue),
  };
}
