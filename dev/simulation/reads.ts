import type { GuardInput, GuardRead } from '../../engine/guard/contract';
import type { BrokerClock } from '../../engine/mt5/clock';
import { toDeal, toPastOrder } from '../../engine/mt5/translate';
import { isTradable } from '../broker/prices/priceHistory';
import type { World } from './world';

/** What the terminal's history, or the database, would answer now. */
export function answerRead({ account, referee }: World, clock: BrokerClock, read: GuardRead): GuardInput {
  switch (read.type) {
    case 'history': {
      const since = clock.toBroker(read.since);
      const shown = account.deals.all.filter((deal) => !account.lag.deals.has(deal));
      const recentIds = shown.flatMap((deal) =>
        deal.time_msc >= since && deal.symbol ? deal.position_id : [],
      );
      const ids = new Set([...read.openPositionIds, ...recentIds]);
      const deals = shown.filter((deal) => deal.time_msc >= since || ids.has(deal.position_id));
      const orders = (read.withOrders ? read.openPositionIds : [])
        .flatMap((id) => account.pastOrders.ofPosition(id))
        .map((order) => toPastOrder(order, clock));
      return { type: 'history', deals: deals.map((deal) => toDeal(deal, clock)), orders };
    }
    case 'prices': {
      const quotes = read.symbols.flatMap((symbol) => {
        const earlier = account.instrument(symbol).tape.ticks(0, clock.toBroker(read.at), Infinity);
        const quote = earlier.findLast(({ bid, ask }) => isTradable(bid, ask));
        return quote ? { ...quote, symbol, time: clock.toUtc(quote.time) } : [];
      });
      return { type: 'prices', at: read.at, quotes };
    }
    case 'summary': {
      const { reset, before } = read.request;
      const summary = {
        firstDeposit: String(account.terms.balance),
        peakBalance: String(referee.books.highestBalanceBefore(before)),
        peakDayEndBalance: String(referee.books.highestDayEndBalance(reset, before)),
        daysTraded: 0,
      };
      return { ...read, summary };
    }
  }
}
