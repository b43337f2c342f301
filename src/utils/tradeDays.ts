import { DateTime } from 'luxon';
import { sumOf } from '../../domain/decimal';
import type { Trade, TradeTotals } from '../../domain/trade';

export type Net = Pick<TradeTotals, 'currency' | 'netPnl'>;

type HistoryRow =
  /** `nets` is null while some of the day's trades may be on a page not yet read. */
  | { kind: 'day'; key: string; day: string; nets: Net[] | null }
  | { kind: 'trade'; key: string; trade: Trade };

const netsOf = (trades: Trade[]): Net[] =>
  [...new Set(trades.map((trade) => trade.currency))].sort().map((currency) => ({
    currency,
    netPnl: sumOf(trades, (trade) => (trade.currency === currency ? trade.pnl : 0)).toString(),
  }));

/** Puts a heading over each day's trades, by the device's calendar. The trades come newest first. */
export function groupByDay(trades: Trade[], hasMore: boolean, dayOf: (at: string) => string): HistoryRow[] {
  const days: { day: string; startsAt: string; trades: Trade[] }[] = [];
  for (const trade of trades) {
    const current = days.at(-1);
    // Comparing ISO times spares a zone lookup for each of thousands of rows.
    if (current && trade.closeTime >= current.startsAt) current.trades.push(trade);
    else {
      const day = dayOf(trade.closeTime);
      days.push({ day, startsAt: DateTime.fromISO(day).toJSDate().toISOString(), trades: [trade] });
    }
  }
  return days.flatMap(({ day, trades: ofDay }, index): HistoryRow[] => [
    { kind: 'day', key: day, day, nets: hasMore && index === days.length - 1 ? null : netsOf(ofDay) },
    ...ofDay.map((trade) => ({ kind: 'trade' as const, key: `${trade.accountId}/${trade.id}`, trade })),
  ]);
}
