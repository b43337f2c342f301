import type { Page } from '../../domain/envelopes';
import type { Trade, TradedSymbol, TradeTotals } from '../../domain/trade';
import type { TradeFilter } from '../../domain/tradeFilter';
import type { Http } from './http';

const PAGE_TRADES = 100;
const EXPORT_TIMEOUT_MS = 180_000;
const BYTE_ORDER_MARK = '\ufeff';

const inDeviceZone = (filter: TradeFilter) => ({
  ...filter,
  timezone: filter.from || filter.to ? Intl.DateTimeFormat().resolvedOptions().timeZone : undefined,
});

export function createTradeService(http: Http) {
  return {
    list: (filter: TradeFilter, cursor: string | null, signal: AbortSignal) =>
      http.get<Page<Trade>>('/trades', { ...inDeviceZone(filter), cursor, limit: PAGE_TRADES }, { signal }),

    totals: (filter: TradeFilter, signal: AbortSignal) =>
      http.get<Page<TradeTotals>>('/trades/summary', inDeviceZone(filter), { signal }),

    symbols: (accountId: string | undefined, signal: AbortSignal) =>
      http.get<Page<TradedSymbol>>('/trades/symbols', { accountId }, { signal }),

    read: (accountId: string, tradeId: string, signal: AbortSignal) =>
      http.get<Trade>(
        `/accounts/${encodeURIComponent(accountId)}/trades/${encodeURIComponent(tradeId)}`,
        {},
        { signal },
      ),

    async csv(filter: TradeFilter): Promise<string> {
      const text = await http.get<string>('/trades/export', inDeviceZone(filter), {
        timeoutMs: EXPORT_TIMEOUT_MS,
      });
      // Reading the answer as text can drop the mark by which Excel knows UTF-8.
      return BYTE_ORDER_MARK + text.trimStart();
    },
  };
}
