import type { BrokerHistory } from '../../broker';
import type { Attachment } from '../attachment';
import type { BrokerClock } from '../clock';
import { DealHistory } from './deals';
import { PriceHistory } from './prices';
import { HistoryReader } from './reader';
import { SymbolCatalogue } from './symbols';

export function createHistory(
  attachment: Attachment,
  clock: BrokerClock,
  onDealsSlow: (slow: boolean) => void,
): BrokerHistory & { unsettle(): void } {
  const reader = new HistoryReader(attachment, onDealsSlow);
  const deals = new DealHistory(reader, clock);
  const catalogue = new SymbolCatalogue(reader);
  const prices = new PriceHistory(reader, clock, catalogue);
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
